import { plcKey, refLabel, type StationAddress } from '@plc/fatek';
import type { Records } from '@plc/records';
import { useMemo } from 'react';
import { resolveProfile, useCollection } from './selectors';

type NamingRecords = Pick<
	Records,
	'profiles' | 'watchlists' | 'watchItems' | 'devices'
>;

/** The user's names for one PLC's addresses, by `refLabel`. A device's name wins over a watch item's. */
export function addressNames(
	{ profiles, watchlists, watchItems, devices }: NamingRecords,
	key: string,
): ReadonlyMap<string, string> {
	const isHere = (profileId: string | null) => {
		const profile = resolveProfile(profiles, profileId);
		return !!profile && plcKey(profile) === key;
	};
	const idsHere = new Set(profiles.map(({ id }) => id).filter(isHere));
	const listsHere = new Set(
		watchlists.filter((list) => isHere(list.profileId)).map(({ id }) => id),
	);
	const names = new Map<string, string>();
	for (const { ref, label, watchlistId } of watchItems)
		if (label && listsHere.has(watchlistId)) names.set(refLabel(ref), label);
	for (const { ref, name, profileId } of devices)
		if (ref && idsHere.has(profileId)) names.set(refLabel(ref), name);
	return names;
}

export function useAddressNames(address: StationAddress) {
	const profiles = useCollection('profiles');
	const watchlists = useCollection('watchlists');
	const watchItems = useCollection('watchItems');
	const devices = useCollection('devices');
	const key = plcKey(address);
	return useMemo(
		() => addressNames({ profiles, watchlists, watchItems, devices }, key),
		[profiles, watchlists, watchItems, devices, key],
	);
}
