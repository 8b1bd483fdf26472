import type { ReactNode } from 'react';
import { View } from 'react-native';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
	/** Read out in place of the content, as one item. */
	name?: string;
	selected?: boolean;
	/** Makes it a tile, with this icon tilted into its corner. */
	cornerIcon?: IconName;
	disabled?: boolean;
	onPress?: () => void;
	children: ReactNode;
};

/** A flat surface for one record or value, which can be pressed as a whole. */
export function Card({
	name,
	selected,
	cornerIcon,
	disabled,
	onPress,
	children,
}: Props) {
	const styles = useStyles();
	const style = [
		styles.card,
		cornerIcon && styles.tile,
		selected && styles.selected,
	];
	const corner = cornerIcon && (
		<Icon name={cornerIcon} size={48} tone="muted" style={styles.cornerIcon} />
	);
	if (!onPress) {
		return (
			<View
				style={style}
				{...(name && { accessible: true, role: 'group', 'aria-label': name })}
			>
				{corner}
				{children}
			</View>
		);
	}
	return (
		<Tappable
			aria-label={name}
			disabled={disabled}
			onPress={onPress}
			style={({ pressed }) => [style, pressed && styles.pressed]}
		>
			{corner}
			{children}
		</Tappable>
	);
}

const useStyles = themedStyles((palette) => ({
	card: {
		flexGrow: 1,
		minHeight: measures.touch,
		justifyContent: 'center',
		gap: 2,
		paddingHorizontal: 12,
		paddingVertical: 10,
		borderRadius: measures.radius,
		borderWidth: 1,
		borderColor: palette.card,
		backgroundColor: palette.card,
		overflow: 'hidden',
	},
	tile: {
		minHeight: 76,
		justifyContent: 'flex-start',
		paddingRight: 36,
		borderColor: palette.raised,
		backgroundColor: palette.raised,
	},
	selected: { borderColor: palette.accent },
	pressed: { backgroundColor: palette.divider },
	cornerIcon: {
		position: 'absolute',
		right: -10,
		bottom: -10,
		opacity: 0.5,
		transform: [{ rotate: '-15deg' }],
	},
}));
