import { plcKey, type StationAddress } from '@plc/fatek';
import { IDLE_STATION, isUnderWay, type StationStatus } from '@plc/link';
import {
	findById,
	type Preferences,
	type Profile,
	type Records,
} from '@plc/records';
import { useSelector } from 'react-redux';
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

export const stationOf = (state: ConsoleState, address: StationAddress) =>
	state.stations[plcKey(address)] ?? IDLE_STATION;

export const useStation = <Key extends keyof StationStatus>(
	address: StationAddress,
	key: Key,
) => useConsoleState((state) => stationOf(state, address)[key]);

export const isBatchRunning = ({ run }: ConsoleState) =>
	run !== null && isUnderWay(run.progress);
