import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { measures } from '#/styles/measures';
import { HintedScroll } from './HintedScroll';

type Props = {
	/** The most of the window's height that it may take. */
	share: number;
	children: ReactNode;
};

/** Text that stays in view beside a scrolling area, and scrolls itself before it would crowd that out. */
export function CappedScroll({ share, children }: Props) {
	const maxHeight = share * useWindowDimensions().height;
	return (
		<HintedScroll
			style={[styles.area, { maxHeight }]}
			contentContainerStyle={styles.content}
		>
			{children}
		</HintedScroll>
	);
}

const styles = StyleSheet.create({
	area: { flexGrow: 0, flexShrink: 0 },
	content: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingVertical: 4,
	},
});
