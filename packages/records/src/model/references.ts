import { LIMITS } from '../limits';
import type { FieldProblem } from '../problem';
import { byId, idsOf, type Records, type Section } from './records';

/** A broken rule between records, and the record that it is blamed on. */
export type BrokenReference = {
	section: Section;
	record: { id: string };
	field: string;
	problem: FieldProblem;
};

/** Finds the first record that makes more than `max` with the same key. */
function findExcess<T>(list: T[], keyOf: (record: T) => string, max = 1) {
	const counts = new Map<string, number>();
	return list.find((record) => {
		const key = keyOf(record);
		const count = (counts.get(key) ?? 0) + 1;
		counts.set(key, count);
		return count > max;
	});
}

const blame = (
	section: Section,
	record: { id: string } | undefined,
	field: string,
	problem: FieldProblem,
): BrokenReference | null =>
	record ? { section, record, field, problem } : null;

export const findDuplicate = (section: Section, list: { id: string }[]) =>
	blame(
		section,
		findExcess(list, (record) => record.id),
		'id',
		{ code: 'duplicateId' },
	);

function findOrphan<Field extends string>(
	section: Section,
	children: ({ id: string } & Record<Field, string | null>)[],
	field: Field,
	parents: { id: string }[],
) {
	const known = idsOf(parents);
	const orphan = children.find((child) => {
		const parentId = child[field];
		return parentId !== null && !known.has(parentId);
	});
	return blame(section, orphan, field, { code: 'missingRecord' });
}

export function checkWatchlistLinks({ watchlists, watchItems }: Records) {
	const max = LIMITS.itemsPerWatchlist;
	const excess = findExcess(watchItems, (item) => item.watchlistId, max);
	return (
		findOrphan('watchItems', watchItems, 'watchlistId', watchlists) ??
		blame('watchItems', excess, 'watchlistId', { code: 'tooManyItems', max })
	);
}

export function checkStepLinks({ presets, steps }: Records) {
	const max = LIMITS.stepsPerPreset;
	const excess = findExcess(steps, (step) => step.presetId, max);
	// Two steps in one place would leave the order of changes to chance.
	const tied = findExcess(steps, (step) => `${step.position} ${step.presetId}`);
	return (
		findOrphan('steps', steps, 'presetId', presets) ??
		blame('steps', excess, 'presetId', { code: 'tooManySteps', max }) ??
		blame('steps', tied, 'position', { code: 'duplicatePosition' })
	);
}

/** An action runs on its own PLC, so its preset may not name another. */
export function checkActionProfiles({ presets, devices }: Records) {
	const presetsById = byId(presets);
	for (const device of devices) {
		const preset = device.presetId && presetsById.get(device.presetId);
		if (preset && preset.profileId && preset.profileId !== device.profileId) {
			return blame('devices', device, 'presetId', {
				code: 'presetOnOtherProfile',
				action: device.name,
				preset: preset.name,
			});
		}
	}
	return null;
}

export function checkSiteLinks(records: Records) {
	const { sites, zones, devices, presets } = records;
	return (
		findOrphan('zones', zones, 'siteId', sites) ??
		findOrphan('devices', devices, 'zoneId', zones) ??
		findOrphan('devices', devices, 'presetId', presets) ??
		checkActionProfiles(records)
	);
}
