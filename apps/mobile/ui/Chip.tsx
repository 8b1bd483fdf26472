import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { BarText, ThemedText } from './ThemedText';

type Props = {
	label: string;
	/** For screen readers, where the label alone would not say which one. */
	name?: string;
	icon?: IconName;
	/** A switch is on or off. A button is a shortcut, or one choice among several. */
	role?: 'button' | 'switch';
	selected?: boolean;
	disabled?: boolean;
	repeatable?: boolean;
	onPress(): void;
};

/** A small rounded control. It takes touches over the full height of its row. */
export function Chip({
	label,
	name = label,
	icon,
	role = 'button',
	selected = false,
	...press
}: Props) {
	const styles = useStyles();
	const tone = selected ? 'accent' : 'text';
	const isSwitch = role === 'switch';
	const mark = selected ? 'checkmark-circle' : 'ellipse-outline';
	const shownIcon = isSwitch ? mark : icon;
	return (
		<Tappable
			{...press}
			role={role}
			aria-label={name}
			{...(isSwitch
				? { 'aria-checked': selected }
				: { 'aria-current': selected, accessibilityState: { selected } })}
			style={({ pressed }) => [
				styles.target,
				(pressed || press.disabled) && styles.dimmed,
			]}
		>
			<View style={[styles.chip, selected && styles.selected]}>
				<BarText>
					{shownIcon && <Icon name={shownIcon} tone={tone} size={16} />}
					<ThemedText kind="label" tone={tone} numberOfLines={1}>
						{label}
					</ThemedText>
				</BarText>
			</View>
		</Tappable>
	);
}

/** Chips on one line, which scrolls sideways when they do not fit. */
export function ChipRow({ children }: { children: ReactNode }) {
	const styles = useStyles();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroll}
			contentContainerStyle={styles.row}
		>
			{children}
		</ScrollView>
	);
}

const useStyles = themedStyles((palette) => ({
	target: {
		minHeight: measures.touch,
		minWidth: measures.touch,
		maxWidth: 280,
		justifyContent: 'center',
	},
	dimmed: { opacity: 0.5 },
	chip: {
		minHeight: 36,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 4,
		paddingHorizontal: 8,
		borderRadius: 18,
		borderWidth: 1,
		borderColor: palette.pressed,
		backgroundColor: palette.pressed,
	},
	selected: { borderColor: palette.accent },
	scroll: { flexGrow: 0 },
	row: { gap: 6, alignItems: 'center' },
}));
