import { StyleSheet, View } from 'react-native';
import { measures } from '#/styles/measures';
import { inRows } from '#/ui/in-rows';
import { useColumns } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

type Props = { addresses: string[]; names: ReadonlyMap<string, string> };

/** The user's names for a grid's points, since a lamp has no room for one. */
export function NameLegend({ addresses, names }: Props) {
	const count = useColumns(measures.tileColumn);
	const columns = inRows(addresses, Math.ceil(addresses.length / count));
	// One text for each column is far less to draw than a row for each name.
	return (
		<View aria-hidden style={styles.legend}>
			{columns.map((column, place) => (
				<ThemedText
					key={place}
					kind="caption"
					tone="text"
					style={styles.column}
				>
					{column.flatMap((address, line) => [
						<ThemedText key={line} kind="smallCode" tone="address">
							{`${line > 0 ? '\n' : ''}${address} `}
						</ThemedText>,
						names.get(address),
					])}
				</ThemedText>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	legend: {
		flexDirection: 'row',
		gap: measures.rowGap,
		padding: measures.gutter,
	},
	column: { flex: 1, lineHeight: 22 },
});
