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
import { doubleTapGuard } from './double-tap';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TwoStepButton } from './TwoStepButton';
import { watchPosition } from './watch-position';

const HOLD_MS = 1500;
const JITTER_MS = 100;
/** Room for a gloved thumb to roll without cancelling. */
const WOBBLE = 40;

type Props = {
	label: string;
	/** What the hold does, such as "Stop Line 1", for the two-step form. */
	action: string;
	/** `machine` is only for Run and Stop. */
	look?: 'main' | 'machine';
	icon?: IconName;
	/** Turning this on also cancels a hold in progress. */
	disabled: boolean;
	onHeld(): void;
};

/** Acts after an unbroken hold. A screen reader takes over the touch, so its users get two steps instead. */
export function HoldButton(props: Props) {
	return useScreenReader() && !props.disabled ? (
		<TwoStepButton
			action={props.action}
			look={props.look ?? 'main'}
			pauseMs={HOLD_MS}
			onConfirm={props.onHeld}
		/>
	) : (
		<TimedHold {...props} />
	);
}

function TimedHold({
	label,
	look = 'main',
	icon = 'timer-outline',
	disabled,
	onHeld,
}: Props) {
	// The compiler takes the gesture's callbacks, which read refs, for part of the render.
	'use no memo';
	const styles = useStyles();
	const latest = useLatest({ disabled, onHeld });
	const view = useRef<View>(null);
	/** Set for as long as a hold is unbroken. */
	const stopWatching = useRef<(() => void) | null>(null);
	const progress = useSharedValue(0);

	const { gesture, release } = useMemo(() => {
		const release = () => {
			stopWatching.current?.();
			stopWatching.current = null;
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
				stopWatching.current ??= watchPosition(view.current, release);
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
				const isWhole = stopWatching.current && duration > HOLD_MS - JITTER_MS;
				if (!isWhole || latest.current.disabled) return;
				release();
				haptics.success();
				latest.current.onHeld();
			})
			.onFinalize(release);
		return { gesture, release };
	}, [latest, progress]);

	useEffect(() => release, [release, disabled]);
	useEffect(() => watchAppState(release), [release]);
	const filled = useAnimatedStyle(() => ({
		width: `${100 * progress.get()}%`,
	}));

	// A second tap cannot complete a hold, so one may begin where the tap that opened it was.
	const liftGuard = () =>
		view.current?.measure((_left, _top, width, height, x, y) => {
			const spot = doubleTapGuard.spot();
			if (
				spot &&
				spot.x >= x &&
				spot.x <= x + width &&
				spot.y >= y &&
				spot.y <= y + height
			)
				doubleTapGuard.guard(null);
		});

	const enabledTone = look === 'main' ? 'onAccent' : 'onMachine';
	const tone = disabled ? 'muted' : enabledTone;
	return (
		<GestureDetector gesture={gesture}>
			<View
				ref={view}
				onLayout={liftGuard}
				accessible
				collapsable={false}
				role="button"
				aria-label={label}
				aria-disabled={disabled}
				style={[styles.hold, styles[look], disabled && styles.disabled]}
			>
				<Animated.View style={[styles.fill, styles[`${look}Fill`], filled]} />
				<Icon name={icon} tone={tone} size={28} />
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
	},
	main: { backgroundColor: palette.accentFill },
	machine: { backgroundColor: palette.machineFill },
	disabled: { backgroundColor: palette.raised },
	// Wider than any thumb, and edged below so that it shows in bright light.
	fill: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		left: 0,
		borderBottomWidth: 10,
	},
	mainFill: {
		borderColor: palette.onAccent,
		backgroundColor: palette.accentFillPressed,
	},
	machineFill: {
		borderColor: palette.onMachine,
		backgroundColor: palette.machineFillPressed,
	},
	label: { textAlign: 'center' },
}));
