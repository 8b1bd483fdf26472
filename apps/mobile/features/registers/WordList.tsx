import {
	refKey,
	refLabel,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { memo, useMemo, type ReactElement } from 'react';
import {
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from 'react-native';
import { measures } from '#/styles/measures';
import { inRows } from '#/ui/in-rows';
import { useColumns } from '#/ui/Layout';
import { useRowsInView } from '#/ui/useRowsInView';
import { useRedrawQueue } from './useRedrawQueue';
import type { TableProps } from './table-props';
import { WordCell } from './WordCell';

const GAP = 4;
/** The title, the PLC's header, the refresh line, the query and the tabs. */
const BARS_HEIGHT = 380;
/** What 32 binary digits need at the usual text size. */
const BINARY_32_WIDTH = 310;

type RowProps = {
	refs: RegisterRef[];
	columns: number;
	top: number;
	height: number;
	renderCell(ref: RegisterRef): ReactElement;
};

const WordRow = memo(function WordRow(props: RowProps) {
	const { refs, columns, top, height, renderCell } = props;
	return (
		<View style={[styles.row, { top, height }]}>
			{refs.map(renderCell)}
			{Array.from({ length: columns - refs.length }, (_, place) => (
				<View key={place} style={styles.blank} />
			))}
		</View>
	);
});

type Props = TableProps & {
	format: ValueFormat;
	/** The format of the user's last write, by `refKey`. */
	writeFormats?: Record<string, ValueFormat>;
};

/** A table of words, in as many columns as their format allows. Only the rows in view are drawn and refreshed. */
export function WordList({
	refs,
	names,
	format,
	writeFormats,
	readings,
	marks,
	hasScreenReader,
	onOpen,
}: Props) {
	const window = useWindowDimensions();
	const { fontScale } = window;
	const isWide = format === 'BIN' && refs.some((ref) => ref.is32);
	const least = isWide ? BINARY_32_WIDTH : measures.tileColumn;
	// With large text a long value takes a second line, so every row has room for one.
	const wraps = least * fontScale > window.width - 2 * measures.gutter;
	const height = Math.ceil(
		Math.max(measures.touch, (wraps ? 68 : 47) * fontScale),
	);
	const pitch = height + GAP;
	const columns = useColumns(least);
	const rows = useMemo(() => inRows(refs, columns), [refs, columns]);
	const { first, end, scrolling } = useRowsInView(
		rows.length,
		pitch,
		window.height - BARS_HEIGHT,
	);
	const queue = useRedrawQueue();
	const renderCell = (ref: RegisterRef) => (
		<WordCell
			key={refKey(ref)}
			{...{ readings, marks, queue, hasScreenReader, onOpen, format }}
			register={ref}
			label={names.get(refLabel(ref))}
			writtenAs={writeFormats?.[refKey(ref)]}
		/>
	);
	return (
		<ScrollView
			{...scrolling}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ height: rows.length * pitch + GAP }}
		>
			{rows.slice(first, end).map((row, place) => (
				<WordRow
					key={first + place}
					refs={row}
					top={(first + place) * pitch + GAP / 2}
					{...{ columns, height, renderCell }}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	row: {
		position: 'absolute',
		left: measures.gutter,
		right: measures.gutter,
		flexDirection: 'row',
		gap: measures.tileGap,
	},
	// The same as a cell's padding and border, or the columns would not line up.
	blank: { flex: 1, paddingHorizontal: 8 },
});
