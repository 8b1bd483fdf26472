import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { withCommas } from '#/i18n/join';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row, useColumns } from './Layout';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

type Props = {
	icon: IconName;
	title: string;
	detail?: string;
	/** The title and detail, unless given. */
	name?: string;
	endIcon?: IconName;
	disabled?: boolean;
	onPress(): void;
	/** Buttons that act on the row without opening it. */
	children?: ReactNode;
};

/** A list row: a boxed icon, a gold title and a grey line. */
export function OpenRow({
	icon,
	title,
	detail,
	name,
	endIcon = 'chevron-forward',
	disabled,
	onPress,
	children,
}: Props) {
	const styles = useStyles();
	const hasRoomForIcon = useWindowDimensions().fontScale < 1.5;
	// In columns, a bare row's buttons would seem to belong to its neighbour.
	const needsCard = useColumns(measures.cardColumn) > 1;
	return (
		<Row gap={0} style={needsCard && styles.card}>
			<Tappable
				aria-label={name ?? withCommas(title, detail)}
				disabled={disabled}
				onPress={onPress}
				style={({ pressed }) => [styles.row, pressed && styles.pressed]}
			>
				{hasRoomForIcon && (
					<View style={styles.box}>
						<Icon name={icon} />
					</View>
				)}
				<Column grow gap={2}>
					<ThemedText kind="rowTitle" tone={disabled ? 'muted' : 'accent'}>
						{title}
					</ThemedText>
					{!!detail && <ThemedText tone="soft">{detail}</ThemedText>}
				</Column>
				{!children && <Icon name={endIcon} />}
			</Tappable>
			{children}
		</Row>
	);
}

const useStyles = themedStyles((palette) => ({
	card: {
		padding: 4,
		borderRadius: measures.radius,
		backgroundColor: palette.card,
	},
	row: {
		flex: 1,
		minWidth: 0,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12,
		padding: 4,
		borderRadius: measures.radius,
	},
	pressed: { backgroundColor: palette.pressed },
	box: {
		width: 52,
		height: 52,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: 12,
		borderWidth: 2,
		borderColor: palette.divider,
	},
}));
