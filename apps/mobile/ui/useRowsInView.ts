import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Drawn beyond each end of the view. */
const SPARE_ROWS = 1;

/**
 * Which of `count` equal rows to draw, from `first` up to `end`. `likelyHeight`
 * serves until the `ScrollView` that gets `scrolling` is laid out.
 */
export function useRowsInView(
	count: number,
	rowHeight: number,
	likelyHeight: number,
) {
	// Both are rounded to whole rows, so that most events change nothing.
	const roundUp = (height: number) =>
		Math.max(1, Math.ceil(height / rowHeight)) * rowHeight;
	const [top, setTop] = useState(0);
	const [height, setHeight] = useState(roundUp(likelyHeight));
	const scrolling = {
		scrollEventThrottle: 16,
		onScroll: ({ nativeEvent: { contentOffset } }) =>
			setTop(Math.floor(contentOffset.y / rowHeight) * rowHeight),
		onLayout({ nativeEvent: { layout } }) {
			// A hidden screen measures as zero high.
			if (layout.height > 0) setHeight(roundUp(layout.height));
		},
	} satisfies ScrollViewProps;
	const fitting = Math.round(height / rowHeight);
	// A list that has become shorter may move up with no scroll event.
	const topRow = Math.min(Math.round(top / rowHeight), count - fitting);
	return {
		first: Math.max(0, topRow - SPARE_ROWS),
		end: Math.max(0, topRow) + fitting + 1 + SPARE_ROWS,
		scrolling,
	};
}
