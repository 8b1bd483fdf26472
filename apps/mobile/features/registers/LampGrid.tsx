import { refKey, refLabel } from '@plc/fatek';
import { useEffect, useRef } from 'react';
import {
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures } from '#/styles/measures';
import { Lamp } from './Lamp';
import { NameLegend } from './NameLegend';
import type { TableProps } from './table-props';

const LEAST_WIDTH = 44;
/** What an address needs at the usual text size. */
const NUMBER_WIDTH = 38;
const LARGEST_CELL = 64;
const LEAST_MARGIN = 4;
const LAMP_GAP = 6;

/** Sixteen lamps to a row on a tablet, eight on a phone, and four where large text needs the room. */
function useLampSizes() {
	const { width, fontScale } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const page = Math.min(width - left - right, measures.pageWidth);
	const least = Math.max(LEAST_WIDTH, NUMBER_WIDTH * fontScale);
	const columns =
		[16, 8].find((count) => count * least <= page - 2 * LEAST_MARGIN) ?? 4;
	const cellWidth = Math.max(
		least,
		(page - 2 * measures.gutter + LAMP_GAP) / columns,
	);
	const side = Math.min(cellWidth, Math.max(least, LARGEST_CELL));
	const lamp = Math.round(side - LAMP_GAP);
	return StyleSheet.create({
		grid: { width: columns * cellWidth },
		cell: {
			width: `${100 / columns}%`,
			height: Math.max(measures.touch, side),
		},
		lamp: { width: lamp, height: lamp },
	});
}

type Props = TableProps & {
	/** Names the addresses. Another range starts at the top. */
	range: string;
};

/** A table of points. */
export function LampGrid({ refs, names, range, ...shared }: Props) {
	const sizes = useLampSizes();
	const scroller = useRef<ScrollView>(null);
	const shownRange = useRef(range);
	useEffect(() => {
		if (shownRange.current !== range)
			scroller.current?.scrollTo({ y: 0, animated: false });
		shownRange.current = range;
	}, [range]);
	const named = refs.map(refLabel).filter((address) => names.has(address));
	return (
		<ScrollView
			ref={scroller}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
		>
			<View style={[styles.grid, sizes.grid]}>
				{refs.map((ref, place) => (
					<Lamp
						// The next range takes over these lamps, except where each holds its spoken name for a while.
						key={shared.hasScreenReader ? refKey(ref) : place}
						{...shared}
						register={ref}
						label={names.get(refLabel(ref))}
						sizes={sizes}
					/>
				))}
			</View>
			{named.length > 0 && <NameLegend addresses={named} names={names} />}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap' },
});
