import { isBitType, readingKey, type RegisterRef } from '@plc/fatek';
import type { ReadingsView } from '@plc/link';
import { useEffect, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import { useLatest } from '#/hooks/useLatest';
import { useIsInView } from '#/states/in-view';
import type { Marks } from './marks';
import type { RedrawQueue } from './useRedrawQueue';

function cellAt(
	readings: ReadingsView,
	marks: Marks,
	key: string,
	flagKey: string,
) {
	const flag = readings.get(flagKey);
	return {
		reading: readings.get(key),
		/** A point is forced, or a timer or counter is done. False while that is not known. */
		isFlagged: !!flag && flag.state !== 'failed' && flag.value === 1,
		pulses: marks.pulseCount(key),
		hasJustChanged: marks.hasJustChanged(key),
	};
}

/** All that one lamp or word shows. With a `queue`, a new value waits its turn to be drawn. */
export function useCell(
	readings: ReadingsView,
	marks: Marks,
	ref: RegisterRef,
	queue?: RedrawQueue,
) {
	// Every render reads afresh, so a cell that is given another address never shows the old one's value.
	'use no memo';
	const key = readingKey(ref);
	const flagKey = readingKey(ref, isBitType(ref.type) ? 'forced' : 'done');
	const cell = cellAt(readings, marks, key, flagKey);
	const drawn = useLatest(cell);
	const [, redraw] = useReducer((count: number) => count + 1, 0);
	const isInView = useIsInView();
	useEffect(() => {
		if (!isInView) return;
		let last = drawn.current;
		function onChange() {
			const next = cellAt(readings, marks, key, flagKey);
			if (shallowEqual(last, next)) return;
			// That a value can no longer be trusted never waits.
			if (queue && next.reading?.state === last.reading?.state)
				queue.add(redraw);
			else redraw();
			last = next;
		}
		const stops = [
			readings.subscribe(key, onChange),
			readings.subscribe(flagKey, onChange),
			marks.subscribe(key, onChange),
		];
		onChange();
		return () => stops.forEach((stop) => stop());
	}, [readings, marks, queue, key, flagKey, drawn, isInView]);
	return cell;
}
