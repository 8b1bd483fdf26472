import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

const ROW_HEIGHT = 60;

/**
 * Jest does no layout. LegendList draws no row until it knows its own size,
 * and takes no touch until it knows theirs.
 */
export function layOutLists(): void {
	const { width, height } = Dimensions.get('window');
	const sized = (height: number) => ({
		nativeEvent: { layout: { x: 0, y: 0, width, height } },
	});
	for (const list of screen.UNSAFE_queryAllByType(ScrollView)) {
		fireEvent(list, 'layout', sized(height));
		const rows = list.findAll(
			({ type, props }) => String(type) === 'View' && !!props.onLayout,
		);
		for (const row of rows) fireEvent(row, 'layout', sized(ROW_HEIGHT));
	}
}
