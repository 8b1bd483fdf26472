import { plcKey, readingKey, refLabel, type RegisterRef } from '@plc/fatek';
import { findById, type Device, type Profile } from '@plc/records';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useWhileInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { stationOf, useCollection } from '#/states/selectors';
import { usePolling } from '#/states/usePolling';

export type ZoneFilter = {
	kind: Device['kind'] | '';
	search: string;
	onlyErrors: boolean;
};

const NO_DEVICES: Device[] = [];

/** The devices that pass the filter, and what is read for them from each PLC. */
export function useZoneDevices(
	zoneId: string,
	{ kind, search, onlyErrors }: ZoneFilter,
	periodSec: number,
) {
	const { link, store } = useRuntime();
	const allDevices = useCollection('devices');
	const profiles = useCollection('profiles');
	const inZone = useMemo(
		() => allDevices.filter((device) => device.zoneId === zoneId),
		[allDevices, zoneId],
	);
	const filtered = useMemo(() => {
		const sought = search.trim().toLowerCase();
		return inZone.filter(
			(device) =>
				(!kind || device.kind === kind) &&
				(device.name.toLowerCase().includes(sought) ||
					(device.ref && refLabel(device.ref).toLowerCase() === sought)),
		);
	}, [inZone, kind, search]);
	// Planning the reads of a large zone would hold up the screen's opening, and each typed letter.
	const matching = useDeferredValue(filtered, NO_DEVICES);

	// "Only errors" hides healthy devices but still reads them, or none could ever join the list.
	const polls = useMemo(() => {
		const byPlc = new Map<string, { target: Profile; reads: RegisterRef[] }>();
		for (const { profileId, ref } of matching) {
			const target = findById(profiles, profileId);
			if (!target || !ref) continue;
			const poll = byPlc.get(plcKey(target)) ?? { target, reads: [] };
			poll.reads.push(ref);
			byPlc.set(plcKey(target), poll);
		}
		return [...byPlc.values()];
	}, [matching, profiles]);
	usePolling(polls, periodSec * 1000 || null);

	function hasError({ profileId, ref, presetId }: Device): boolean {
		const profile = findById(profiles, profileId);
		if (!profile) return true;
		if (ref)
			return link.readings(profile).get(readingKey(ref))?.state === 'failed';
		return (
			presetId === null ||
			stationOf(store.getState(), profile).state === 'offline'
		);
	}
	const subscribeToErrors = useCallback(
		(onChange: () => void) => {
			if (!onlyErrors) return () => undefined;
			const stops = polls.flatMap(({ target, reads }) =>
				reads.map((ref) =>
					link.readings(target).subscribe(readingKey(ref), onChange),
				),
			);
			stops.push(store.subscribe(onChange));
			return () => stops.forEach((stop) => stop());
		},
		[link, store, polls, onlyErrors],
	);
	const shown = useWhileInView(subscribeToErrors, () =>
		onlyErrors ? matching.filter(hasError) : matching,
	);

	const used = new Set(inZone.map(({ profileId }) => profileId));
	const targets = profiles.filter(({ id }) => used.has(id));
	return { isEmpty: inZone.length === 0, shown, targets, polls };
}
