import {
	readingKey,
	type Aspect,
	type PlcStatus,
	type RegisterRef,
	type StationAddress,
} from '@plc/fatek';
import { DETAIL_KEY, STATUS_KEY, type ReadingsView } from '@plc/link';
import { useCallback } from 'react';
import { repeat } from '#/services/repeat';
import { useWhileInView } from './in-view';
import { useRuntime } from './RuntimeProvider';

// These hooks only show what the link holds. `usePolling` makes it read.

type MaybeAddress = StationAddress | null | undefined;

const SAMPLE_MS = 1000;

/** What `select` makes of one PLC's readings, taken again when the one under `key` changes. */
export function useReadings<T>(
	address: MaybeAddress,
	key: string,
	select: (readings: ReadingsView) => T,
): T | undefined {
	const { link } = useRuntime();
	const readings = address ? link.readings(address) : null;
	const subscribe = useCallback(
		(onChange: () => void) =>
			readings?.subscribe(key, onChange) ?? (() => undefined),
		[readings, key],
	);
	return useWhileInView(subscribe, () =>
		readings ? select(readings) : undefined,
	);
}

/** Undefined until the address has been read. */
export function useReading(
	address: MaybeAddress,
	ref: RegisterRef,
	aspect?: Aspect,
) {
	const key = readingKey(ref, aspect);
	return useReadings(address, key, (readings) => readings.get(key));
}

/** Changes with each round trip's time. Most callers want `usePlcState`. */
export const useStatus = (address: MaybeAddress) =>
	useReadings(address, STATUS_KEY, (readings) => readings.status());

export const useDetail = (address: MaybeAddress) =>
	useReadings(address, DETAIL_KEY, (readings) => readings.detail());

export type PlcState = PlcStatus & { isStale: boolean };

/** RUN or STOP and the faults. Undefined while they are not known. */
export const usePlcState = (address: MaybeAddress) =>
	useReadings(address, STATUS_KEY, (readings): PlcState | undefined => {
		const status = readings.status();
		if (!status || status.state === 'failed') return undefined;
		const { running, ladderChecksumError, watchdogError, emergencyStop } =
			status.value;
		const isStale = status.state === 'stale';
		return {
			running,
			ladderChecksumError,
			watchdogError,
			emergencyStop,
			isStale,
		};
	});

/** For what changes with time alone, such as an age: taken each second while in view. */
export function useSampled<T>(get: (wallTime: number) => T): T {
	const { clock } = useRuntime();
	const subscribe = useCallback(
		(onChange: () => void) => repeat(clock, SAMPLE_MS, onChange),
		[clock],
	);
	return useWhileInView(subscribe, () => get(clock.wallTime()));
}
