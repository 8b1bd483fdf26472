import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';

type Props = {
	/** Read out in place of the content. The controls keep their own names. */
	name?: string;
	cornerIcon?: IconName;
	controls: ReactNode;
	children: ReactNode;
};

/** A card with controls of its own: beside the content in a row, and below it in a tile or with large text. */
export function ControlCard({ name, cornerIcon, controls, children }: Props) {
	const { fontScale } = useWindowDimensions();
	const isRow = !cornerIcon && fontScale < 1.3;
	return (
		<Card cornerIcon={cornerIcon}>
			<View style={[styles.parts, isRow && styles.row]}>
				<View
					style={[styles.content, isRow && styles.rowContent]}
					{...(name && { accessible: true, role: 'group', 'aria-label': name })}
				>
					{children}
				</View>
				<View style={isRow ? styles.rowControls : styles.controls}>
					{controls}
				</View>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	parts: {
		flexGrow: 1,
		justifyContent: 'space-between',
		columnGap: 16,
		rowGap: 6,
	},
	row: { flexDirection: 'row', alignItems: 'center' },
	content: { gap: 2 },
	rowContent: { flex: 1 },
	controls: { alignItems: 'flex-start' },
	// Fixed, so that the content keeps its line breaks when the controls change.
	rowControls: { alignItems: 'flex-end', width: 124 },
});
