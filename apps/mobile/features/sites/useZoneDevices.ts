import { refKey, refLabel } from '@plc/fatek';
import { plcKey, ValueSource } from '@plc/link';
import { findById, type Device, type Profile } from '@plc/records';
import { useDeferredValue, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { readingIn, usePollers } from '#/states/poller-hooks';
import { stationOf, useCollection, useConsoleState } from '#/states/selectors';

export type ZoneFilter = {
	kind: Device['kind'] | '';
	search: string;
	onlyErrors: boolean;
};

const NO_DEVICES: Device[] = [];

/** The devices that pass the filter, and a feed for each PLC that they are on. */
export function useZoneDevices(
	zoneId: string,
	{ kind, search, onlyErrors }: ZoneFilter,
	periodSec: number,
) {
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
	const specs = useMemo(() => {
		const byPlc = new Map<string, { target: Profile; devices: Device[] }>();
		for (const device of matching) {
			const target = findById(profiles, device.profileId);
			if (!target) continue;
			const group = byPlc.get(plcKey(target)) ?? { target, devices: [] };
			group.devices.push(device);
			byPlc.set(plcKey(target), group);
		}
		const sources = [...byPlc.values()].map(({ target, devices }) => ({
			target,
			source: new ValueSource(devices.flatMap(({ ref }) => ref ?? [])),
		}));
		return sources.filter(({ source }) => source.keys.length > 0);
	}, [matching, profiles]);
	const pollers = usePollers(specs, periodSec);

	const shown = useConsoleState((state) => {
		if (!onlyErrors) return matching;
		return matching.filter((device) => {
			const profile = findById(profiles, device.profileId);
			if (!profile) return true;
			if (!device.ref)
				return (
					device.presetId === null ||
					stationOf(state, profile).state === 'offline'
				);
			return (
				readingIn(state, pollers.idFor(profile), refKey(device.ref))?.state ===
				'failed'
			);
		});
	}, shallowEqual);

	const used = new Set(inZone.map(({ profileId }) => profileId));
	const targets = profiles.filter(({ id }) => used.has(id));
	return { isEmpty: inZone.length === 0, shown, targets, pollers };
}
