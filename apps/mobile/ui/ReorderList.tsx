import {
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from 'react-native';
import { useIsInView } from '#/hooks/useIsInView';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { ReorderRow } from './ReorderRow';
import { ThemedText } from './ThemedText';
import { useRowDrag } from './useRowDrag';
import { useRowsInView } from './useRowsInView';

type Props = {
	items: { id: string; text: string }[];
	onReorder(ids: string[]): void;
};

/** The title, the hint, the footer and the tabs. */
const BARS_HEIGHT = 240;
/** Two lines of body text, and a card's padding and border. */
const TEXT_HEIGHT = 40;
const CARD_FRAME = 22;

/** Rows put in order by their handles or their arrows. It draws only those in view, and goes in a `Screen` with `ownScroll`. */
export function ReorderList({ items, onReorder }: Props) {
	const isInView = useIsInView();
	const { height, fontScale } = useWindowDimensions();
	const cardHeight =
		Math.max(measures.touch, TEXT_HEIGHT * fontScale) + CARD_FRAME;
	const rowHeight = cardHeight + measures.rowGap;
	const { first, end, scrolling } = useRowsInView(
		items.length,
		rowHeight,
		height - BARS_HEIGHT,
	);

	function move(from: number, to: number) {
		const ids = items.map(({ id }) => id);
		ids.splice(to, 0, ...ids.splice(from, 1));
		onReorder(ids);
	}
	const { scroller, onLayout, onScrolledTo, dragged, dragBy, drop } =
		useRowDrag(items.length, rowHeight, move);

	/** The other rows make room for the dragged one. */
	function topOf(index: number) {
		if (!dragged) return index * rowHeight;
		if (index === dragged.from) return dragged.top;
		const without = index > dragged.from ? index - 1 : index;
		return (without >= dragged.to ? without + 1 : without) * rowHeight;
	}
	const isDrawn = (index: number) =>
		index === dragged?.from || (index >= first && index < end);

	return (
		<>
			<ThemedText tone="muted" style={styles.hint}>
				{t('reorder.hint')}
			</ThemedText>
			<ScrollView
				ref={scroller}
				tabIndex={0}
				{...scrolling}
				onLayout={(event) => {
					onLayout(event);
					scrolling.onLayout(event);
				}}
				onScroll={(event) => {
					onScrolledTo(event.nativeEvent.contentOffset.y);
					scrolling.onScroll(event);
				}}
			>
				<View
					// On iOS gestures can be lost while another tab is open.
					key={String(isInView)}
					style={{ height: items.length * rowHeight }}
				>
					{items.map(
						(item, index) =>
							isDrawn(index) && (
								<View
									key={item.id}
									style={[
										styles.row,
										{ top: topOf(index), height: cardHeight },
										index === dragged?.from && styles.lifted,
									]}
								>
									<ReorderRow
										text={item.text}
										isFirst={index === 0}
										isLast={index === items.length - 1}
										isDragged={index === dragged?.from}
										onStep={(by) => move(index, index + by)}
										onDrag={(distance) => dragBy(index, distance)}
										onDrop={drop}
									/>
								</View>
							),
					)}
				</View>
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({
	hint: { padding: measures.gutter, flexShrink: 0 },
	row: { position: 'absolute', left: measures.gutter, right: measures.gutter },
	lifted: { zIndex: 1 },
});
