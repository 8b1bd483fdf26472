import { ActivityIndicator, View } from 'react-native';
import { haptics } from '#/services/haptics';
import { measures } from '#/styles/measures';
import { themedStyles, usePalette } from '#/styles/theme';
import { Chip } from './Chip';
import { useIsSettled } from './double-tap';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

const TRACK_WIDTH = 52;

export type ToggleProps = {
	label: string;
	hint?: string;
	/** Shows only the switch; the label is still its name. */
	bare?: boolean;
	/** Drawn as a chip, for a `FieldRow` or a `ChipRow`. */
	compact?: boolean;
	value: boolean;
	disabled?: boolean;
	busy?: boolean;
	/** Takes no press, but does not look disabled. */
	inert?: boolean;
	onChange(value: boolean): void;
};

/** Drawn here because the platforms' switches move when touched, before a PLC has agreed. */
export function Toggle({
	label,
	hint,
	bare,
	compact,
	value,
	disabled,
	busy,
	inert,
	onChange,
}: ToggleProps) {
	const styles = useStyles();
	const palette = usePalette();
	function flip() {
		haptics.tick();
		onChange(!value);
	}
	if (compact)
		return (
			<Chip
				role="switch"
				label={label}
				selected={value}
				disabled={disabled || busy}
				onPress={flip}
			/>
		);
	return (
		<Tappable
			role="switch"
			aria-label={label}
			aria-checked={value}
			busy={busy}
			accessibilityHint={hint ?? ''}
			disabled={disabled || inert}
			onPress={flip}
			style={({ pressed }) => [
				styles.row,
				bare && styles.bare,
				(pressed || disabled) && styles.dimmed,
			]}
		>
			{!bare && (
				<Column grow gap={2}>
					<ThemedText kind="action">{label}</ThemedText>
					{!!hint && <ThemedText kind="caption">{hint}</ThemedText>}
				</Column>
			)}
			<View style={[styles.track, value && styles.trackOn]}>
				{busy ? (
					<ActivityIndicator
						aria-hidden
						color={value ? palette.onAccent : palette.muted}
					/>
				) : (
					<View style={[styles.thumb, value && styles.thumbOn]} />
				)}
			</View>
		</Tappable>
	);
}

/** As `GuardedButton`. */
export const GuardedToggle = (props: ToggleProps) => (
	<Toggle {...props} inert={!useIsSettled()} />
);

const useStyles = themedStyles((palette) => ({
	row: {
		minHeight: measures.touch,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12,
	},
	// Stretched, the blank space beside it would switch it too.
	bare: { width: TRACK_WIDTH },
	dimmed: { opacity: 0.5 },
	track: {
		width: TRACK_WIDTH,
		height: 32,
		padding: 3,
		justifyContent: 'center',
		alignItems: 'flex-start',
		borderRadius: 16,
		borderWidth: 2,
		borderColor: palette.outline,
	},
	trackOn: {
		alignItems: 'flex-end',
		borderColor: palette.accent,
		backgroundColor: palette.accentFill,
	},
	thumb: {
		width: 22,
		height: 22,
		borderRadius: 11,
		backgroundColor: palette.outline,
	},
	thumbOn: { backgroundColor: palette.onAccent },
}));
