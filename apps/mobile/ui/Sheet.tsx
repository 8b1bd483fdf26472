import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

const OPEN_MS = 200;
const RISE = 48;

type Props = {
	title: string;
	/** Holds typed text or an outcome, which a stray tap outside must not throw away. */
	isSticky?: boolean;
	/** Stays in view while the content scrolls. */
	footer: ReactNode;
	onClose(): void;
	children?: ReactNode;
};

/** Open for as long as it is mounted. */
export function Sheet({ title, isSticky, footer, onClose, children }: Props) {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const offset = useSharedValue(RISE);
	useEffect(() => offset.set(withTiming(0, { duration: OPEN_MS })), [offset]);
	const rising = useAnimatedStyle(() => ({
		transform: [{ translateY: offset.get() }],
	}));
	return (
		<Overlay
			name={title}
			at="flex-end"
			onBack={onClose}
			onTapOutside={isSticky ? undefined : onClose}
		>
			<Animated.View
				onAccessibilityEscape={onClose}
				style={[
					styles.sheet,
					{ paddingBottom: bottom + measures.gutter },
					rising,
				]}
			>
				<View style={styles.handle} />
				<ScrollView
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					style={styles.scroll}
					contentContainerStyle={styles.content}
				>
					<Txt role="heading" aria-level={2} kind="title" tone="strong">
						{title}
					</Txt>
					{children}
				</ScrollView>
				<View style={styles.footer}>{footer}</View>
			</Animated.View>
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
	scroll: { flexGrow: 0, flexShrink: 1 },
	content: {
		gap: measures.tileGap,
		paddingHorizontal: measures.gutter,
		paddingBottom: 4,
	},
	footer: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingTop: measures.gutter,
	},
}));
