import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { askInSheet } from './ask-in-sheet';
import { CappedScroll } from './CappedScroll';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { SheetScroll } from './SheetScroll';

type Props = {
	title: string;
	/** Holds an outcome or a confirmation, which a stray tap outside must not throw away. */
	isSticky?: boolean;
	/** Holds typed text, so Back asks before it closes. */
	isDirty?: boolean;
	/** Stays under the title while the content scrolls. */
	pinned?: ReactNode;
	/** What has just happened, kept in view above the footer. */
	feedback?: ReactNode;
	/** Stays in view while the content scrolls. */
	footer: ReactNode;
	onScroll?: () => void;
	onClose(): void;
	children?: ReactNode;
};

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
	title,
	isSticky,
	isDirty,
	pinned,
	onScroll,
	onClose,
	children,
	...own
}: Props) {
	const [isAsking, setIsAsking] = useState(false);
	if (isAsking && !isDirty) setIsAsking(false);
	const leave = () => (isDirty ? setIsAsking(true) : onClose());
	const { feedback, footer } = isAsking
		? askInSheet({
				title: t('discard.title'),
				text: t('discard.text'),
				action: t('discard.action'),
				onConfirm: onClose,
				onKeep: () => setIsAsking(false),
			})
		: own;
	return (
		<Overlay
			name={title}
			at="flex-end"
			onBack={leave}
			onTapOutside={isSticky ? undefined : leave}
		>
			<SheetPanel title={title} onLeave={leave}>
				{pinned && (
					<CappedScroll share={0.25} shrink={1}>
						{pinned}
					</CappedScroll>
				)}
				{children && <SheetScroll onScroll={onScroll}>{children}</SheetScroll>}
				{feedback && (
					<CappedScroll share={0.3} shrink={100}>
						{feedback}
					</CappedScroll>
				)}
				<View style={styles.footer}>{footer}</View>
			</SheetPanel>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	footer: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingTop: measures.rowGap,
	},
});
