import { ActivityIndicator } from 'react-native';
import { measures } from '#/styles/measures';
import type { Tone } from '#/styles/palette';
import { themedStyles, usePalette } from '#/styles/theme';
import { useIsSettled } from './double-tap';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** `machine` is only for Run and Stop. */
type Look = 'main' | 'machine' | 'plain' | 'quiet' | 'danger';

export type ButtonProps = {
	label: string;
	/** For screen readers, where the label alone would not say which one. */
	name?: string;
	icon?: IconName;
	/** Shows only the icon; the label is still its name. */
	iconOnly?: boolean;
	look?: Look;
	tall?: boolean;
	disabled?: boolean;
	busy?: boolean;
	/** Takes no press, but does not look disabled. */
	inert?: boolean;
	/** Every quick tap counts, as on Next or an arrow. */
	repeatable?: boolean;
	onPress(): void;
};

const TONES: Record<Look, Tone> = {
	main: 'onAccent',
	machine: 'onMachine',
	plain: 'strong',
	quiet: 'accent',
	danger: 'danger',
};

/** A button with a label, an icon or both. */
export function Button({
	label,
	name,
	icon,
	iconOnly,
	look = iconOnly ? 'quiet' : 'plain',
	tall,
	disabled,
	busy,
	inert,
	repeatable,
	onPress,
}: ButtonProps) {
	const styles = useStyles();
	const palette = usePalette();
	const enabledTone = iconOnly && look === 'quiet' ? 'soft' : TONES[look];
	const isFilled = look === 'main' || look === 'machine';
	const tone = disabled ? 'muted' : enabledTone;
	return (
		<Tappable
			aria-label={name ?? label}
			busy={busy}
			repeatable={repeatable}
			disabled={disabled || inert}
			onPress={onPress}
			style={({ pressed }) => [
				styles.button,
				styles[look],
				tall && styles.tall,
				pressed && styles[isFilled ? (`${look}Pressed` as const) : 'pressed'],
				disabled && (look === 'quiet' ? styles.quietDisabled : styles.disabled),
			]}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={palette[tone]} />
			) : (
				icon && <Icon name={icon} tone={tone} size={iconOnly ? 24 : 20} />
			)}
			{!iconOnly && (
				<ThemedText
					kind={tall ? 'title' : 'action'}
					tone={tone}
					style={styles.label}
				>
					{label}
				</ThemedText>
			)}
		</Tappable>
	);
}

/** For a button that can appear with no tap, under a finger that was aiming at something else. It takes no press at first. */
export const GuardedButton = (props: ButtonProps) => (
	<Button {...props} inert={!useIsSettled()} />
);

const useStyles = themedStyles((palette) => ({
	button: {
		minHeight: measures.touch,
		minWidth: measures.touch,
		maxWidth: '100%',
		paddingHorizontal: 12,
		paddingVertical: 6,
		borderRadius: measures.radius,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 8,
	},
	label: { textAlign: 'center' },
	tall: { minHeight: 64 },
	main: { backgroundColor: palette.accentFill },
	machine: { backgroundColor: palette.machineFill },
	plain: { backgroundColor: palette.divider },
	danger: { backgroundColor: palette.pressed },
	quiet: {},
	mainPressed: { backgroundColor: palette.accentFillPressed },
	machinePressed: { backgroundColor: palette.machineFillPressed },
	pressed: { backgroundColor: palette.pressed, opacity: 0.75 },
	disabled: { backgroundColor: palette.pressed, opacity: 0.6 },
	quietDisabled: { opacity: 0.4 },
}));
