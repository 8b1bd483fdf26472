import { idsOf, type Records } from '../model/records';

/** An id that no profile has, so that a record shows "No connection". */
const NO_PROFILE = 'lost';
const SITE_OF_LOST_ZONES = 'recovered';

function missingFrom(parents: { id: string }[], wanted: (string | null)[]) {
	const known = idsOf(parents);
	return [...new Set(wanted)].filter(
		(id): id is string => id !== null && !known.has(id),
	);
}

/**
 * Gives a new parent, under the old id, to the records whose parent was lost,
 * so that they stay within reach and a merged backup brings the real one back.
 * None is newly tied to the active profile, which may not be the PLC it was for.
 */
export function adoptOrphans(
	records: Records,
	title: string,
	now: Date,
): Records {
	const { watchlists, watchItems, presets, steps, sites, devices } = records;
	const at = now.toISOString();
	const named = (id: string, index: number) => ({
		id,
		name: `${title} ${index + 1}`,
	});

	const newLists = missingFrom(
		watchlists,
		watchItems.map((item) => item.watchlistId),
	).map((id, index) => ({
		...named(id, index),
		profileId: NO_PROFILE,
		refreshSec: 0 as const,
		createdAt: at,
	}));
	const newPresets = missingFrom(
		presets,
		[...steps, ...devices].map((child) => child.presetId),
	).map((id, index) => {
		const actions = devices.filter((device) => device.presetId === id);
		const profileIds = [...new Set(actions.map((each) => each.profileId))];
		// Only a batch without a profile of its own can have had actions on several.
		const profileId =
			profileIds.length > 1 ? null : (profileIds[0] ?? NO_PROFILE);
		return { ...named(id, index), profileId, updatedAt: at };
	});
	const zones = records.zones.concat(
		missingFrom(
			records.zones,
			devices.map((device) => device.zoneId),
		).map((id, position) => ({
			...named(id, position),
			siteId: SITE_OF_LOST_ZONES,
			position,
		})),
	);
	const newSites = missingFrom(
		sites,
		zones.map((zone) => zone.siteId),
	).map((id, index) => ({ ...named(id, index), note: '' }));

	return {
		...records,
		watchlists: [...watchlists, ...newLists],
		presets: [...presets, ...newPresets],
		sites: [...sites, ...newSites],
		zones,
	};
}
