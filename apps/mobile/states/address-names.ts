import { plcKey, refLabel, type StationAddress } from '@plc/fatek';
import type { Records } from '@plc/records';
import { createSelector } from '@reduxjs/toolkit';
import { resolveProfile, useConsoleState } from './selectors';
import type { ConsoleState } from './store';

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

// The table and each sheet ask for the same names, which can come from thousands of devices.
const selectNames = createSelector(
	[
		({ records }: ConsoleState) => records.profiles,
		({ records }: ConsoleState) => records.watchlists,
		({ records }: ConsoleState) => records.watchItems,
		({ records }: ConsoleState) => records.devices,
		(_: ConsoleState, key: string) => key,
	],
	(profiles, watchlists, watchItems, devices, key) =>
		addressNames({ profiles, watchlists, watchItems, devices }, key),
);

export function useAddressNames(address: StationAddress) {
	const key = plcKey(address);
	return useConsoleState((state) => selectNames(state, key));
}
