import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { useLatest } from '#/hooks/useLatest';
import { haptics } from '#/services/haptics';
import { watchAppState } from '#/services/lifecycle';
import { useScreenReader } from '#/services/screen-reader';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon } from './Icon';
import { TwoStepButton } from './TwoStepButton';
import { ThemedText } from './ThemedText';

const HOLD_MS = 1500;
const JITTER_MS = 100;
/** Room for a gloved thumb to roll without cancelling. */
const WOBBLE = 40;

type Props = {
	label: string;
	/** What the hold does, such as "Stop Line 1", for the two-step form. */
	action: string;
	/** Turning this on also cancels a hold in progress. */
	disabled: boolean;
	onHeld(): void;
};

/** A screen reader takes over the touch, so its users get two steps instead. */
export function HoldButton(props: Props) {
	return useScreenReader() && !props.disabled ? (
		<TwoStepButton
			action={props.action}
			pauseMs={HOLD_MS}
			onConfirm={props.onHeld}
		/>
	) : (
		<TimedHold {...props} />
	);
}

function TimedHold({ label, disabled, onHeld }: Props) {
	const styles = useStyles();
	const latest = useLatest({ disabled, onHeld });
	const isUnbroken = useRef(false);
	const progress = useSharedValue(0);

	const { gesture, release } = useMemo(() => {
		const release = () => {
			isUnbroken.current = false;
			progress.set(0);
		};
		const gesture = Gesture.LongPress()
			.withTestId('hold')
			.runOnJS(true)
			.minDuration(HOLD_MS)
			.maxDistance(WOBBLE)
			.shouldCancelWhenOutside(true)
			.onBegin(() => {
				if (latest.current.disabled) return;
				isUnbroken.current = true;
				haptics.tick();
				// The bar is information, so it runs even with reduced motion.
				progress.set(
					withTiming(1, {
						duration: HOLD_MS,
						easing: Easing.linear,
						reduceMotion: ReduceMotion.Never,
					}),
				);
			})
			.onStart(({ duration }) => {
				// On iOS a second finger begins again, which shortens the duration but not the timer.
				const isWhole = isUnbroken.current && duration > HOLD_MS - JITTER_MS;
				if (!isWhole || latest.current.disabled) return;
				release();
				haptics.success();
				latest.current.onHeld();
			})
			.onFinalize(release);
		return { gesture, release };
	}, [latest, progress]);

	useEffect(release, [release, disabled]);
	useEffect(() => watchAppState(release), [release]);
	const filled = useAnimatedStyle(() => ({
		width: `${100 * progress.get()}%`,
	}));

	const tone = disabled ? 'muted' : 'onAccent';
	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				collapsable={false}
				role="button"
				aria-label={label}
				aria-disabled={disabled}
				style={[styles.hold, disabled && styles.disabled]}
			>
				<Animated.View style={[styles.fill, filled]} />
				<Icon name="finger-print" tone={tone} size={28} />
				<ThemedText
					kind="title"
					tone={tone}
					maxFontSizeMultiplier={1.2}
					style={styles.label}
				>
					{label}
				</ThemedText>
			</View>
		</GestureDetector>
	);
}

const useStyles = themedStyles((palette) => ({
	hold: {
		minHeight: measures.hold,
		padding: 16,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 12,
		borderRadius: measures.radius,
		overflow: 'hidden',
		backgroundColor: palette.accentFill,
	},
	disabled: { backgroundColor: palette.raised },
	// Wider than any thumb, and edged below so that it shows in bright light.
	fill: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		left: 0,
		borderBottomWidth: 10,
		borderColor: palette.onAccent,
		backgroundColor: palette.accentFillPressed,
	},
	label: { textAlign: 'center' },
}));
