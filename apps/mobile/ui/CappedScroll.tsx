import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { measures } from '#/styles/measures';
import { HintedScroll } from './HintedScroll';

type Props = {
	/** The most of the window's height that it may take. */
	share: number;
	/** How readily it gives up height when the room runs out, as `flexShrink`. */
	shrink?: number;
	children: ReactNode;
};

/** Text that stays in view beside a scrolling area, and scrolls itself before it would crowd that out. */
export function CappedScroll({ share, shrink = 0, children }: Props) {
	const maxHeight = share * useWindowDimensions().height;
	return (
		<HintedScroll
			style={{ maxHeight, flexShrink: shrink }}
			contentContainerStyle={styles.content}
		>
			{children}
		</HintedScroll>
	);
}

const styles = StyleSheet.create({
	content: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingVertical: 4,
	},
});
