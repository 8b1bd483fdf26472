import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useLatest } from '#/hooks/useLatest';
import { clock } from '#/services/clock';
import { haptics } from '#/services/haptics';
import { repeat } from '#/services/repeat';

const EDGE_SCROLL = { everyMs: 32, by: 16 };

type Drag = {
	from: number;
	/** How far the finger has moved, and how far the list has scrolled under it. */
	distance: number;
	scrolled: number;
};

/** Follows a row that is dragged in a list of equal rows, and scrolls the list while the row is at an edge. */
export function useRowDrag(
	count: number,
	rowHeight: number,
	onMove: (from: number, to: number) => void,
) {
	const scroller = useRef<ScrollView>(null);
	const viewport = useRef({ top: 0, height: Infinity });
	const [drag, setDrag] = useState<Drag | null>(null);
	// A drop can come before the last move has been drawn.
	const newest = useRef(drag);
	const update = (next: Drag | null) => setDrag((newest.current = next));
	const topOf = ({ from, distance, scrolled }: Drag) =>
		Math.max(
			0,
			Math.min(from * rowHeight + distance + scrolled, (count - 1) * rowHeight),
		);
	const slotOf = (row: Drag) => Math.round(topOf(row) / rowHeight);

	const scrollAtEdge = useLatest(() => {
		const row = newest.current;
		if (!row) return;
		const { top, height } = viewport.current;
		const inView = topOf(row) - top;
		let by = 0;
		if (inView < 0) by = -Math.min(EDGE_SCROLL.by, top);
		else if (inView + rowHeight > height) by = EDGE_SCROLL.by;
		if (by === 0) return;
		viewport.current.top += by;
		scroller.current?.scrollTo({ y: top + by, animated: false });
		update({ ...row, scrolled: row.scrolled + by });
	});
	const isDragging = drag !== null;
	useEffect(() => {
		if (isDragging)
			return repeat(clock, EDGE_SCROLL.everyMs, () => scrollAtEdge.current());
	}, [isDragging, scrollAtEdge]);

	const onLayout: ScrollViewProps['onLayout'] = ({ nativeEvent }) => {
		viewport.current.height = nativeEvent.layout.height;
	};
	return {
		scroller,
		onLayout,
		onScrolledTo(top: number) {
			if (!newest.current) viewport.current.top = top;
		},
		dragged: drag && { from: drag.from, to: slotOf(drag), top: topOf(drag) },
		dragBy(from: number, distance: number) {
			if (!newest.current) haptics.tick();
			update({ scrolled: 0, ...newest.current, from, distance });
		},
		drop(isReleased: boolean) {
			const row = newest.current;
			update(null);
			if (row && isReleased && slotOf(row) !== row.from)
				onMove(row.from, slotOf(row));
		},
	};
}
