import {
	act,
	cleanupAsync,
	fireEvent,
	render,
	screen,
} from '@testing-library/react-native';
import { Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import {
	fireGestureHandler,
	getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { afterModalCloses } from './modal-sequence';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const onClose = jest.fn();
const wrapper = ({ children }) => (
	<SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
		{children}
	</SafeAreaInsetsContext>
);
const sheet = (title, props = {}) => (
	<Sheet key={title} title={title} footer={null} onClose={onClose} {...props} />
);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const dragDown = (translationY) =>
	act(() =>
		fireGestureHandler(getByGestureTestId('sheet-handle'), [{ translationY }]),
	);

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
});
afterEach(async () => {
	// The next test's sheet would wait for this one to close.
	await cleanupAsync();
	pass(1000);
	jest.useRealTimers();
});

it('closes on a long drag of its handle, but asks first if it holds typed text', () => {
	render(sheet('Edit'), { wrapper });
	dragDown(30);
	expect(onClose).not.toHaveBeenCalled();
	dragDown(120);
	expect(onClose).toHaveBeenCalledTimes(1);

	screen.rerender(sheet('Edit', { isDirty: true }));
	dragDown(120);
	expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	expect(onClose).toHaveBeenCalledTimes(1);
});

it('says that its content goes on until the end is in view', () => {
	render(sheet('Run', { children: <View /> }), { wrapper });
	const scroller = screen.UNSAFE_getByType(ScrollView);
	const hint = () =>
		screen.queryByText('Scroll for more', { includeHiddenElements: true });
	fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
	fireEvent(scroller, 'contentSizeChange', 390, 300);
	expect(hint()).toBeNull();
	fireEvent(scroller, 'contentSizeChange', 390, 500);
	expect(hint()).not.toBeNull();
	fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 200 } } });
	expect(hint()).toBeNull();
});

it('focuses a field only once it is shown, when the keyboard can rise', () => {
	const children = (
		<TextField autoFocus label="New value" value="" onChange={() => {}} />
	);
	render(sheet('D5', { children }), { wrapper });
	expect(TextInput.prototype.focus).not.toHaveBeenCalled();
	fireEvent(screen.UNSAFE_getByType(Modal), 'show');
	expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

describe('only on iOS, a closing sheet holds back', () => {
	const isIos = Platform.OS === 'ios';

	it('the next sheet', () => {
		render(sheet('First'), { wrapper });
		screen.rerender(sheet('Second'));
		expect(screen.queryAllByText('Second')).toHaveLength(isIos ? 0 : 1);
		pass(150);
		expect(screen.getByText('Second')).toBeOnTheScreen();
	});

	it('a navigation', () => {
		const navigate = jest.fn();
		render(sheet('First'), { wrapper });
		afterModalCloses(navigate);
		pass(1000);
		screen.rerender(<></>);
		expect(navigate).toHaveBeenCalledTimes(isIos ? 0 : 1);
		pass(150);
		expect(navigate).toHaveBeenCalledTimes(1);
	});
});
