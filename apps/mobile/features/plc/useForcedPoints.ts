import { readingKey, refLabel, widthOf, type RegisterRef } from '@plc/fatek';
import type { Target } from '@plc/link';
import { useCallback } from 'react';
import { useWhileInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { usePolling } from '#/states/usePolling';

export const FORCED_PERIOD_MS = 2000;

/** The addresses among `refs` that the PLC says are forced. With a null period it asks once. */
export function useForcedPoints(
	target: Target | null,
	refs: readonly RegisterRef[],
	periodMs: number | null,
): string[] {
	const { link } = useRuntime();
	const readings = target && link.readings(target);
	const points = refs.filter((ref) => widthOf(ref) === 1);
	usePolling([{ target, reads: points, aspect: 'forced' }], periodMs);
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = refs.map((ref) =>
				readings?.subscribe(readingKey(ref, 'forced'), onChange),
			);
			return () => stops.forEach((stop) => stop?.());
		},
		[readings, refs],
	);
	return useWhileInView(subscribe, () => {
		const forced = points.filter((point) => {
			const flag = readings?.get(readingKey(point, 'forced'));
			return flag?.state === 'live' && flag.value === 1;
		});
		return [...new Set(forced.map(refLabel))];
	});
}
