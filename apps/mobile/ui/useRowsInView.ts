import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Drawn beyond each end of the view. */
const SPARE_ROWS = 1;

/**
 * Which rows of a short list of equal rows to draw, from `first` up to `end`.
 * `likelyHeight` serves until the `ScrollView` that gets `scrolling` is laid out.
 */
export function useRowsInView(rowHeight: number, likelyHeight: number) {
	const [topRow, setTopRow] = useState(0);
	const [fitting, setFitting] = useState(
		Math.max(1, Math.ceil(likelyHeight / rowHeight)),
	);
	const scrolling = {
		scrollEventThrottle: 16,
		onScroll: ({ nativeEvent }) =>
			setTopRow(Math.floor(nativeEvent.contentOffset.y / rowHeight)),
		onLayout({ nativeEvent: { layout } }) {
			// A hidden screen measures as zero high.
			if (layout.height > 0) setFitting(Math.ceil(layout.height / rowHeight));
		},
	} satisfies ScrollViewProps;
	return {
		first: Math.max(0, topRow - SPARE_ROWS),
		end: topRow + fitting + 1 + SPARE_ROWS,
		scrolling,
	};
}
