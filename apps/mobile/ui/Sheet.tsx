import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { askInSheet } from './ask-in-sheet';
import { CappedScroll } from './CappedScroll';
import { Overlay } from './Overlay';
import { SheetScroll } from './SheetScroll';
import { ThemedText } from './ThemedText';

const OPEN_MS = 200;
const RISE = 48;

type Props = {
	title: string;
	/** Holds an outcome or a confirmation, which a stray tap outside must not throw away. */
	isSticky?: boolean;
	/** Holds typed text, so Back asks before it closes. */
	isDirty?: boolean;
	/** What has just happened, kept in view above the footer. */
	feedback?: ReactNode;
	/** Stays in view while the content scrolls. */
	footer: ReactNode;
	onClose(): void;
	children?: ReactNode;
};

function Panel({
	onEscape,
	children,
}: {
	onEscape(): void;
	children: ReactNode;
}) {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const offset = useSharedValue(RISE);
	useEffect(() => offset.set(withTiming(0, { duration: OPEN_MS })), [offset]);
	const rising = useAnimatedStyle(() => ({
		transform: [{ translateY: offset.get() }],
	}));
	return (
		<Animated.View
			onAccessibilityEscape={onEscape}
			style={[
				styles.sheet,
				{ paddingBottom: bottom + measures.gutter },
				rising,
			]}
		>
			<View style={styles.handle} />
			{children}
		</Animated.View>
	);
}

/** Open for as long as it is mounted. */
export function Sheet({
	title,
	isSticky,
	isDirty,
	onClose,
	children,
	...own
}: Props) {
	const styles = useStyles();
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
			<Panel onEscape={leave}>
				<SheetScroll>
					<ThemedText
						role="heading"
						aria-level={2}
						kind="title"
						tone="strong"
						maxFontSizeMultiplier={1.3}
					>
						{title}
					</ThemedText>
					{children}
				</SheetScroll>
				{feedback && <CappedScroll share={0.3}>{feedback}</CappedScroll>}
				<View style={styles.footer}>{footer}</View>
			</Panel>
		</Overlay>
	);
}

const useStyles = themedStyles((palette) => ({
	sheet: {
		flexShrink: 1,
		alignSelf: 'center',
		width: '100%',
		maxWidth: measures.formWidth,
		borderTopLeftRadius: 16,
		borderTopRightRadius: 16,
		backgroundColor: palette.bar,
	},
	handle: {
		alignSelf: 'center',
		width: 42,
		height: 3,
		marginVertical: 10,
		borderRadius: 2,
		backgroundColor: palette.outline,
	},
	footer: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingTop: measures.rowGap,
	},
}));
