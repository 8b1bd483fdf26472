import { ActivityIndicator, Pressable } from 'react-native';
import { measures } from '#/styles/measures';
import type { Tone } from '#/styles/palette';
import { themedStyles, usePalette } from '#/styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

type Look = 'main' | 'plain' | 'quiet' | 'danger';

export type ButtonProps = {
	label: string;
	/** For screen readers, where the label alone would not say which one. */
	name?: string;
	icon?: GlyphName;
	/** Shows only the icon; the label is still its name. */
	iconOnly?: boolean;
	look?: Look;
	tall?: boolean;
	disabled?: boolean;
	busy?: boolean;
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
			disabled={disabled || busy}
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
				icon && <Glyph name={icon} tone={tone} size={iconOnly ? 24 : 20} />
			)}
			{!iconOnly && (
				<Txt kind={tall ? 'title' : 'action'} tone={tone} style={styles.label}>
					{label}
				</Txt>
			)}
		</Pressable>
	);
}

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
	disabled: { backgroundColor: palette.raised, opacity: 0.6 },
	quietDisabled: { opacity: 0.4 },
}));
