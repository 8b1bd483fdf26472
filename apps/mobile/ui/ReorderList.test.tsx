import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ReorderList } from './ReorderList';

const items = Array.from({ length: 100 }, (_, n) => ({
	id: `${n}`,
	text: `Step ${n}`,
}));

it('draws only the rows in view, and moves one among all of them', () => {
	const onReorder = jest.fn();
	render(<ReorderList items={items} onReorder={onReorder} />);
	expect(screen.getAllByText(/^Step/).length).toBeLessThan(20);

	fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
		nativeEvent: { contentOffset: { y: 5500 } },
	});
	expect(screen.queryByText('Step 0')).toBeNull();
	fireEvent.press(screen.getByLabelText('Move up, Step 50'));
	const [ids] = onReorder.mock.lastCall;
	expect(ids).toHaveLength(100);
	expect(ids.slice(48, 52)).toEqual(['48', '50', '49', '51']);
});
