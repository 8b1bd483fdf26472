import {
	readingKey,
	type Aspect,
	type RegisterRef,
	type StationAddress,
} from '@plc/fatek';
import type { Failure } from '@plc/link';
import { useCallback, useMemo } from 'react';
import { useWhileInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';

export type TableState = {
	/** Every address has a value or a failure. */
	isRead: boolean;
	hasValues: boolean;
	isStale: boolean;
	/** The first address's that has one. */
	failure: Failure | null;
};

/** A whole table's readings at a glance. It does not change with their values. */
export function useTableState(
	address: StationAddress,
	refs: readonly RegisterRef[],
	aspect?: Aspect,
): TableState {
	const readings = useRuntime().link.readings(address);
	const keys = useMemo(
		() => refs.map((ref) => readingKey(ref, aspect)),
		[refs, aspect],
	);
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = keys.map((key) => {
				let was = readings.get(key)?.state;
				return readings.subscribe(key, () => {
					const state = readings.get(key)?.state;
					// Otherwise each of 64 new values would go through all 64 again.
					if (state !== 'live' || was !== 'live') onChange();
					was = state;
				});
			});
			return () => stops.forEach((stop) => stop());
		},
		[readings, keys],
	);
	return useWhileInView(subscribe, () => {
		const all = keys.map((key) => readings.get(key));
		const failed = all.find((reading) => reading?.state === 'failed');
		return {
			isRead: all.every(Boolean),
			hasValues: all.some((reading) => reading && reading.state !== 'failed'),
			isStale: all.some((reading) => reading?.state === 'stale'),
			failure: failed?.failure ?? null,
		};
	});
}
