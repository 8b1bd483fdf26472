import type { RegisterRef } from '@plc/fatek';
import type { ReadingsView } from '@plc/link';
import { useEffect, useState } from 'react';
import { useLatest } from '#/hooks/useLatest';
import { haptics } from '#/services/haptics';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { Marks } from './marks';

/** Points that turn on in one refresh give one tick. */
const TICK_GAP_MS = 40;

/** Marks last as long as the caller, so it must be mounted anew for another PLC. */
export function useMarks(
	readings: ReadingsView,
	refs: readonly RegisterRef[],
	ticksOnPulse: boolean,
): Marks {
	const { clock } = useRuntime();
	const [marks] = useState(() => new Marks(clock));
	const isInView = useIsInView();
	const ticks = useLatest(ticksOnPulse);
	useEffect(() => {
		if (!isInView) return;
		let quietUntil = 0;
		return marks.watch(readings, refs, () => {
			if (!ticks.current || clock.now() < quietUntil) return;
			quietUntil = clock.now() + TICK_GAP_MS;
			haptics.tick();
		});
	}, [marks, readings, refs, isInView, ticks, clock]);
	return marks;
}
