import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLatest } from '#/hooks/useLatest';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { ThemedText } from './ThemedText';

const SLIDE = { duration: 200 };
const RISE = 48;
const DRAG_TO_CLOSE = 80;

type Props = { title: string; onLeave(): void; children: ReactNode };

/** A sheet's surface. It slides up, and is dragged down by its handle or title. */
export function SheetPanel({ title, onLeave, children }: Props) {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const leave = useLatest(onLeave);
	const offset = useSharedValue(RISE);
	useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
	const sliding = useAnimatedStyle(() => ({
		transform: [{ translateY: offset.get() }],
	}));
	const drag = useMemo(
		() =>
			Gesture.Pan()
				.withTestId('sheet-handle')
				.runOnJS(true)
				.onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
				.onEnd(({ translationY }, isReleased) => {
					// A sheet with typed text stays open to ask, so it always slides back.
					offset.set(withTiming(0, SLIDE));
					if (isReleased && translationY > DRAG_TO_CLOSE) leave.current();
				}),
		[leave, offset],
	);
	return (
		<Animated.View
			onAccessibilityEscape={onLeave}
			style={[
				styles.sheet,
				{ paddingBottom: bottom + measures.gutter },
				sliding,
			]}
		>
			<GestureDetector gesture={drag}>
				<View collapsable={false} style={styles.header}>
					<View style={styles.handle} />
					<ThemedText
						role="heading"
						aria-level={2}
						kind="title"
						maxFontSizeMultiplier={1.3}
					>
						{title}
					</ThemedText>
				</View>
			</GestureDetector>
			{children}
		</Animated.View>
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
	header: { paddingHorizontal: measures.gutter, paddingBottom: 4 },
	handle: {
		alignSelf: 'center',
		width: 42,
		height: 3,
		marginVertical: 10,
		borderRadius: 2,
		backgroundColor: palette.outline,
	},
}));
