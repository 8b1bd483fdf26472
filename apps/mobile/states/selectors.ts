import {
	IDLE_STATION,
	isUnderWay,
	plcKey,
	type PinnedTarget,
	type PlcAddress,
	type StationStatus,
} from '@plc/link';
import {
	findById,
	type Preferences,
	type Profile,
	type Records,
} from '@plc/records';
import { shallowEqual, useSelector } from 'react-redux';
import { link } from './link';
import type { ConsoleState } from './store';

export const useConsoleState = useSelector.withTypes<ConsoleState>();

export const useCollection = <Key extends keyof Records>(key: Key) =>
	useConsoleState((state) => state.records[key]);

export const usePreference = <Key extends keyof Preferences>(key: Key) =>
	useConsoleState((state) => state.records.preferences[key]);

/** A null id means the active profile. A deleted profile never falls back to it. */
export const resolveProfile = (profiles: Profile[], id: string | null) =>
	id === null
		? profiles.find((profile) => profile.isActive)
		: findById(profiles, id);

export const useProfileFor = (id: string | null) =>
	useConsoleState((state) => resolveProfile(state.records.profiles, id));

export const stationOf = (state: ConsoleState, address: PlcAddress) =>
	state.stations[plcKey(address)] ?? IDLE_STATION;

export const useStation = <Key extends keyof StationStatus>(
	address: PlcAddress,
	key: Key,
) => useConsoleState((state) => stationOf(state, address)[key]);

/** Profiles and the network reach the link before the store, so the store's updates cover this. */
export const useInvalidReason = (target: PinnedTarget) =>
	useConsoleState(() => link.invalidReason(target), shallowEqual);

export const isBatchRunning = ({ run }: ConsoleState) =>
	run !== null && isUnderWay(run.progress);
