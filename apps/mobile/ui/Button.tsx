import { ActivityIndicator, Pressable } from 'react-native';
import { useIsSettled } from '#/hooks/double-tap';
import { measures } from '#/styles/measures';
import type { Tone } from '#/styles/palette';
import { themedStyles, usePalette } from '#/styles/theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

type Look = 'main' | 'plain' | 'quiet' | 'danger';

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
	onPress(): void;
};

const TONES: Record<Look, Tone> = {
	main: 'onAccent',
	plain: 'strong',
	quiet: 'accent',
	danger: 'danger',
};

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
	onPress,
}: ButtonProps) {
	const styles = useStyles();
	const palette = usePalette();
	const enabledTone = iconOnly && look === 'quiet' ? 'soft' : TONES[look];
	const tone = disabled ? 'muted' : enabledTone;
	return (
		<Pressable
			role="button"
			aria-label={name ?? label}
			aria-busy={busy}
			disabled={disabled || busy || inert}
			onPress={onPress}
			style={({ pressed }) => [
				styles.button,
				styles[look],
				tall && styles.tall,
				pressed && (look === 'main' ? styles.mainPressed : styles.pressed),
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
		</Pressable>
	);
}

/** For a press that cannot be undone: the second tap of a double tap on what came before is ignored. */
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
	plain: { backgroundColor: palette.divider },
	danger: { backgroundColor: palette.pressed },
	quiet: {},
	mainPressed: { backgroundColor: palette.accentFillPressed },
	pressed: { backgroundColor: palette.pressed, opacity: 0.75 },
	disabled: { backgroundColor: palette.pressed, opacity: 0.6 },
	quietDisabled: { opacity: 0.4 },
}));
