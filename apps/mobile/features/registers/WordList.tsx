import { refKey, refLabel, type ValueFormat } from '@plc/fatek';
import { useWindowDimensions } from 'react-native';
import { measures } from '#/styles/measures';
import { LEAST_DRAW_DISTANCE, LongList } from '#/ui/LongList';
import type { TableProps } from './table-props';
import { WordRow } from './WordRow';

const GAP = 4;
/** The title, the PLC's header, the refresh line, the query and the tabs. */
const BARS_HEIGHT = 380;
/** What 32 binary digits need at the usual text size. */
const BINARY_32_WIDTH = 310;

type Props = TableProps & {
	format: ValueFormat;
	/** The format of the user's last write, by `refKey`. */
	writeFormats?: Record<string, ValueFormat>;
};

/** A table of words, in as many columns as their format allows. */
export function WordList({
	refs,
	names,
	format,
	writeFormats,
	...shared
}: Props) {
	const { width, fontScale } = useWindowDimensions();
	const isWide = format === 'BIN' && refs.some((ref) => ref.is32);
	const least = isWide ? BINARY_32_WIDTH : measures.tileColumn;
	// With large text a long value takes a second line, so every row has room for one.
	const wraps = least * fontScale > width - 2 * measures.gutter;
	const height = Math.ceil(
		Math.max(measures.touch, (wraps ? 68 : 47) * fontScale),
	);
	return (
		<LongList
			items={refs}
			keyOf={refKey}
			leastColumn={least}
			rowHeight={height}
			gap={GAP}
			// Every drawn row costs time at each refresh.
			drawDistance={LEAST_DRAW_DISTANCE}
			barsHeight={BARS_HEIGHT}
			hasFixedRows
			render={(ref) => (
				<WordRow
					{...shared}
					{...{ format, height }}
					register={ref}
					label={names.get(refLabel(ref))}
					writtenAs={writeFormats?.[refKey(ref)]}
				/>
			)}
		/>
	);
}
