import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measures } from '#/styles/measures';
import { Column, useColumns } from './Layout';

type Props<T> = {
	items: readonly T[];
	keyOf(item: T): string;
	/** Rows redraw when this function's identity changes, so memoise it. */
	render(item: T): ReactElement;
	rowHeight: number;
	leastColumn?: number;
	gap?: number;
	header?: ReactElement;
	empty?: ReactElement;
	/** How far beyond the screen rows are drawn. */
	drawDistance?: number;
	refreshing?: boolean;
	onRefresh?: () => void;
};

/** Draws only what is near the screen. Goes in a `Screen` with `ownScroll`. */
export function LongList<T>({
	items,
	keyOf,
	render,
	rowHeight,
	leastColumn = measures.cardColumn,
	gap = measures.rowGap,
	header,
	empty,
	...rest
}: Props<T>) {
	const columns = useColumns(leastColumn);
	const inset = measures.gutter - gap / 2;
	const cell = { padding: gap / 2, flexGrow: 1 };
	return (
		<LegendList
			{...rest}
			key={columns}
			tabIndex={0}
			data={items}
			extraData={render}
			keyExtractor={keyOf}
			renderItem={({ item }) => <View style={cell}>{render(item)}</View>}
			// A recycled row could show one address's state under another for a frame.
			recycleItems={false}
			maintainVisibleContentPosition={false}
			numColumns={columns}
			estimatedItemSize={rowHeight + gap}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			ListHeaderComponent={
				header && (
					<Column gap={measures.tileGap} style={cell}>
						{header}
					</Column>
				)
			}
			ListEmptyComponent={empty}
			style={styles.list}
			contentContainerStyle={{
				paddingLeft: inset,
				paddingRight: inset,
				paddingBottom: measures.gutter,
			}}
		/>
	);
}

const styles = StyleSheet.create({ list: { flex: 1 } });
