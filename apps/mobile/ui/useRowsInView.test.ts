import { act, renderHook } from '@testing-library/react-native';
import { useRowsInView } from './useRowsInView';

test('the drawn rows follow the view, also when the rows change under it', () => {
	const { result, rerender } = renderHook(
		({ count, rowHeight }) => useRowsInView(count, rowHeight, 500),
		{ initialProps: { count: 64, rowHeight: 50 } },
	);
	const drawn = () => [result.current.first, result.current.end];
	const report = (name, nativeEvent) =>
		act(() => result.current.scrolling[name]({ nativeEvent }));
	expect(drawn()).toEqual([0, 12]);

	report('onLayout', { layout: { height: 190 } });
	report('onScroll', { contentOffset: { y: 2020 } });
	expect(drawn()).toEqual([39, 46]);
	report('onLayout', { layout: { height: 0 } });
	expect(drawn()).toEqual([39, 46]);

	rerender({ count: 64, rowHeight: 100 });
	expect(drawn()).toEqual([19, 24]);
	rerender({ count: 8, rowHeight: 100 });
	expect(drawn()).toEqual([5, 10]);
});
