import { Children, type ReactNode } from 'react';
import {
	StyleSheet,
	useWindowDimensions,
	View,
	type ViewProps,
} from 'react-native';
import { measures } from '#/styles/measures';
import { stylesBySize } from '#/styles/theme';

type Props = ViewProps & { gap?: number; grow?: boolean };

const columnStyle = stylesBySize((gap) => ({ gap }));
const rowStyle = stylesBySize((columnGap) => ({
	flexDirection: 'row',
	alignItems: 'center',
	rowGap: 4,
	columnGap,
}));
const shareStyle = stylesBySize((flexBasis) => ({
	flexGrow: 1,
	flexShrink: 1,
	flexBasis,
}));

export function Column({ gap = measures.rowGap, grow, style, ...rest }: Props) {
	return (
		<View {...rest} style={[columnStyle(gap), grow && styles.grow, style]} />
	);
}

export function Row({
	gap = measures.rowGap,
	grow,
	wrap,
	spread,
	style,
	...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
	return (
		<View
			{...rest}
			style={[
				rowStyle(gap),
				grow && styles.grow,
				wrap && styles.wrap,
				spread && styles.spread,
				style,
			]}
		/>
	);
}

/** Equal shares of a row, which stack when each would get less than `least`. */
export function EqualColumns({
	least = 100,
	children,
}: {
	least?: number;
	children: ReactNode;
}) {
	const { fontScale } = useWindowDimensions();
	return (
		<View style={styles.shares}>
			{Children.map(
				children,
				(child) =>
					child && <View style={shareStyle(least * fontScale)}>{child}</View>,
			)}
		</View>
	);
}

/** How many columns of at least `least` fit the page, at the user's text size. */
export function useColumns(least: number): number {
	const { width, fontScale } = useWindowDimensions();
	const room =
		Math.min(width, measures.pageWidth) -
		2 * measures.gutter +
		measures.tileGap;
	return Math.max(
		1,
		Math.min(4, Math.floor(room / (least * fontScale + measures.tileGap))),
	);
}

/** Cells of equal width, in as many columns as fit. For a handful; long lists use `LongList`. */
export function Grid({
	least,
	gap,
	children,
}: {
	least: number;
	gap: number;
	children: ReactNode;
}) {
	const width = `${100 / useColumns(least)}%` as const;
	return (
		<View style={[styles.grid, { margin: -gap / 2 }]}>
			{Children.map(
				children,
				(child) =>
					child && <View style={{ width, padding: gap / 2 }}>{child}</View>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	grow: { flex: 1, minWidth: 0 },
	wrap: { flexWrap: 'wrap' },
	spread: { justifyContent: 'space-between' },
	shares: { flexDirection: 'row', flexWrap: 'wrap', gap: measures.tileGap },
	grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
