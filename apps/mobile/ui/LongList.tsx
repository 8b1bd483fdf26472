import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import {
	memo,
	useEffect,
	useMemo,
	useRef,
	useState,
	type ReactElement,
} from 'react';
import {
	Platform,
	StyleSheet,
	useWindowDimensions,
	View,
	type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsInView } from '#/hooks/useIsInView';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { measures } from '#/styles/measures';
import { inRows } from './in-rows';
import { Column, useColumns } from './Layout';

type Props<T> = {
	items: readonly T[];
	keyOf(item: T): string;
	render(item: T): ReactElement;
	rowHeight: number;
	/** About what the screen's bars take from the window, if they are taller than usual. */
	barsHeight?: number;
	leastColumn?: number;
	gap?: number;
	header?: ReactElement;
	/** About how high the header is, if it is not one row of controls. */
	headerHeight?: number;
	/** Comes after the last row, and scrolls with it. */
	footer?: ReactElement;
	/** The item at this index is scrolled into view whenever the index changes. */
	followedIndex?: number;
	empty?: ReactElement;
	/** How far beyond the screen rows are drawn. */
	drawDistance?: number;
	/** Gets the distance from the top. */
	onScroll?: (offset: number) => void;
	onPull?: () => Promise<unknown>;
	/** The last rows are near, so it is time to add more. */
	onEndReached?: () => void;
};

const { cardColumn, rowGap } = measures;
/** About what the title bar, the footer and the tab bar take from the window. */
const BARS_HEIGHT = 176;
/** The same with a PLC's header, which is about as high as a control. */
export const BARS_WITH_PLC_HEIGHT = BARS_HEIGHT + measures.touch;
/** With no more than this, a list draws its rows in one pass. */
export const LEAST_DRAW_DISTANCE = 50;
const HEADER_HEIGHT = measures.touch + 2 * rowGap;
const SIDE = measures.tileGap / 2;

/** Keeps the header's fields clear of the keyboard, and of the footer that rides on it. */
const keyboardAware = (props: ScrollViewProps) => (
	<KeyboardAwareScrollView {...props} bottomOffset={2.5 * measures.touch} />
);

const KEYBOARD_PROPS = {
	renderScrollComponent: keyboardAware,
	keyboardShouldPersistTaps: 'handled',
	keyboardDismissMode: 'on-drag',
} as const;

function Rows<T>({
	items,
	keyOf,
	render,
	rowHeight,
	barsHeight = BARS_HEIGHT,
	leastColumn = cardColumn,
	gap = rowGap,
	header,
	headerHeight = HEADER_HEIGHT,
	footer,
	followedIndex,
	empty,
	drawDistance,
	onScroll,
	onPull,
	onEndReached,
}: Props<T> & { isInView: boolean }) {
	const { width, height } = useWindowDimensions();
	const columns = useColumns(leastColumn);
	// The list's own columns would leave the cells of a row at different heights.
	const rows = useMemo(() => inRows(items, columns), [items, columns]);
	const list = useRef<LegendListRef>(null);
	const followedRow =
		followedIndex === undefined
			? undefined
			: Math.min(Math.floor(followedIndex / columns), rows.length - 1);
	const [firstRow] = useState(followedRow);
	useEffect(() => {
		if (followedRow !== undefined && followedRow >= 0)
			void list.current?.scrollToIndex({
				index: followedRow,
				viewPosition: 0.5,
			});
	}, [followedRow]);
	// Only a pull shows the spinner, which on iOS moves the rows.
	const [pull, isPulled] = useSingleFlight(async () => onPull?.());
	// Columns keep their distance, or a value would seem to belong to the address beside it.
	const padding = { paddingVertical: gap / 2, paddingHorizontal: SIDE };
	const inset = measures.gutter - SIDE;
	const cell = { ...padding, width: `${100 / columns}%` } as const;
	function renderRow({ item: row }: { item: T[] }) {
		const cells = row.map((item) => (
			<View key={keyOf(item)} style={cell}>
				{render(item)}
			</View>
		));
		return columns === 1 ? cells : <View style={styles.row}>{cells}</View>;
	}
	return (
		<LegendList
			ref={list}
			tabIndex={0}
			data={rows}
			extraData={renderRow}
			keyExtractor={(row) => row.map(keyOf).join(' ')}
			renderItem={renderRow}
			// A recycled row could show one address's state under another for a frame.
			recycleItems={false}
			showImmediately
			maintainVisibleContentPosition={false}
			// The first draw comes before any layout, and would otherwise fill the whole window.
			estimatedListSize={{
				width,
				height: Math.max(rowHeight, height - barsHeight),
			}}
			estimatedHeaderSize={header && headerHeight}
			estimatedItemSize={rowHeight + gap}
			initialScrollIndex={firstRow && firstRow > 0 ? firstRow : undefined}
			drawDistance={drawDistance}
			onScroll={
				onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))
			}
			refreshing={isPulled}
			onRefresh={onPull && pull}
			onEndReached={onEndReached}
			{...(Platform.OS !== 'web' && KEYBOARD_PROPS)}
			ListHeaderComponent={
				header && (
					<Column
						gap={measures.tileGap}
						style={{ ...padding, paddingTop: rowGap }}
					>
						{header}
					</Column>
				)
			}
			ListFooterComponent={
				footer && (
					<Column gap={measures.tileGap} style={padding}>
						{footer}
					</Column>
				)
			}
			ListEmptyComponent={items.length === 0 ? <View>{empty}</View> : undefined}
			style={styles.list}
			contentContainerStyle={{
				paddingLeft: inset,
				paddingRight: inset,
				paddingBottom: measures.gutter,
			}}
		/>
	);
}

// Hidden rows can measure as zero high, and the list would then mount all of them to fill itself.
const RowsInView = memo(Rows, (_, next) => !next.isInView) as typeof Rows;

/** Draws only what is near the screen. Goes in a `Screen` with `ownScroll`. */
export function LongList<T>(props: Props<T>) {
	return <RowsInView {...props} isInView={useIsInView()} />;
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	row: { flexDirection: 'row' },
});
