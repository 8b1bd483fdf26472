import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { measures } from '#/styles/measures';

type Props = {
	/** The most of the window's height that it may take. */
	share: number;
	children: ReactNode;
};

/** Text that stays in view beside a scrolling area, and scrolls itself before it would crowd that out. */
export function CappedScroll({ share, children }: Props) {
	const maxHeight = share * useWindowDimensions().height;
	return (
		<ScrollView
			persistentScrollbar
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			style={[styles.band, { maxHeight }]}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	band: { flexGrow: 0, flexShrink: 0 },
	content: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingVertical: 4,
	},
});
