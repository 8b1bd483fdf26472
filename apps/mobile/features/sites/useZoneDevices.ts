import { plcKey, readingKey, type RegisterRef } from '@plc/fatek';
import { findById, type Device, type Profile } from '@plc/records';
import { useCallback, useMemo, useState } from 'react';
import { useWhileInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { stationOf, useCollection } from '#/states/selectors';
import { usePolling } from '#/states/usePolling';
import { filterDevices, NO_FILTER, type ZoneFilter } from './zone-filter';

/** A large zone is listed and read in parts of this size, as it is scrolled. */
const PAGE_SIZE = 32;

type Listing = { filter: ZoneFilter; limit: number; addedIndex?: number };

function pollsFor(devices: readonly Device[], profiles: Profile[]) {
	const byPlc = new Map<string, { target: Profile; reads: RegisterRef[] }>();
	for (const { profileId, ref } of devices) {
		const target = findById(profiles, profileId);
		if (!target || !ref) continue;
		const poll = byPlc.get(plcKey(target)) ?? { target, reads: [] };
		poll.reads.push(ref);
		byPlc.set(plcKey(target), poll);
	}
	return [...byPlc.values()];
}

/** A zone's filter, the devices that pass it, and what is read for them from each PLC. */
export function useZoneDevices(zoneId: string, periodSec: number) {
	const { link, store } = useRuntime();
	const allDevices = useCollection('devices');
	const profiles = useCollection('profiles');
	const inZone = useMemo(
		() => allDevices.filter((device) => device.zoneId === zoneId),
		[allDevices, zoneId],
	);
	const [{ filter, limit, addedIndex }, setListing] = useState<Listing>({
		filter: NO_FILTER,
		limit: PAGE_SIZE,
	});
	const [count, setCount] = useState(inZone.length);
	if (count !== inZone.length) {
		setCount(inZone.length);
		// A new device is the zone's last, and no filter may hide it.
		setListing(
			inZone.length > count
				? {
						filter: NO_FILTER,
						limit: Math.max(limit, inZone.length),
						addedIndex: inZone.length - 1,
					}
				: { filter, limit },
		);
	}

	const { onlyErrors } = filter;
	const matching = useMemo(
		() => filterDevices(inZone, filter),
		[inZone, filter],
	);
	// "Only errors" hides healthy devices but reads them all, or none could ever join the list.
	const read = useMemo(
		() => (onlyErrors ? matching : matching.slice(0, limit)),
		[matching, onlyErrors, limit],
	);
	const polls = useMemo(() => pollsFor(read, profiles), [read, profiles]);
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
			// One refresh changes many readings at once, and one look at the zone covers them all.
			let isDue = false;
			function lookSoon() {
				if (isDue) return;
				isDue = true;
				void Promise.resolve().then(() => {
					isDue = false;
					onChange();
				});
			}
			const stops = polls.flatMap(({ target, reads }) =>
				reads.map((ref) =>
					link.readings(target).subscribe(readingKey(ref), lookSoon),
				),
			);
			stops.push(store.subscribe(lookSoon));
			return () => stops.forEach((stop) => stop());
		},
		[link, store, polls, onlyErrors],
	);
	const shown = useWhileInView(subscribeToErrors, () =>
		onlyErrors ? read.filter(hasError) : read,
	);

	const targets = useMemo(() => {
		const used = new Set(inZone.map(({ profileId }) => profileId));
		return profiles.filter(({ id }) => used.has(id));
	}, [inZone, profiles]);

	return {
		isEmpty: inZone.length === 0,
		filter,
		setFilter: (next: ZoneFilter) =>
			setListing({ filter: next, limit: PAGE_SIZE }),
		shown,
		showMore() {
			if (read.length < matching.length)
				setListing({ filter, limit: limit + PAGE_SIZE });
		},
		/** Where the device that was just made is, among those shown. */
		addedIndex,
		targets,
		polls,
	};
}
