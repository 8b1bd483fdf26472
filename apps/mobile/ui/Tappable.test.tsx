import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Chip } from './Chip';
import { DoubleTapShield } from './DoubleTapShield';
import { OpenRow } from './OpenRow';
import { Toggle } from './Toggle';

const onPress = jest.fn();
const CONTROLS = Object.entries({
	Button: (props) => <Button label="It" onPress={onPress} {...props} />,
	Card: (props) => <Card name="It" onPress={onPress} {...props} />,
	Chip: (props) => <Chip label="It" onPress={onPress} {...props} />,
	OpenRow: (props) => (
		<OpenRow icon="eye" title="It" onPress={onPress} {...props} />
	),
	Toggle: (props) => <Toggle label="It" value onChange={onPress} {...props} />,
});

const tap = (name, pageX = 100, pageY = 100) =>
	fireEvent.press(screen.getByLabelText(name), {
		nativeEvent: { pageX, pageY },
	});
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const shield = () =>
	screen.queryByTestId('double-tap-shield', { includeHiddenElements: true });

beforeEach(() => {
	jest.useFakeTimers();
	onPress.mockClear();
});
afterEach(async () => {
	await act(async () => jest.runOnlyPendingTimers());
	jest.useRealTimers();
});

describe.each(CONTROLS)('%s', (_, Control) => {
	it('says outright that it is enabled and idle again, because Android keeps a state that is left out', () => {
		render(<Control disabled busy />);
		expect(screen.getByLabelText('It')).toBeDisabled();
		screen.rerender(<Control />);
		expect(screen.getByLabelText('It').props.accessibilityState).toMatchObject({
			disabled: false,
			busy: false,
		});
	});

	it('acts once on a double tap, and again half a second later', () => {
		render(<Control />);
		tap('It');
		pass(499);
		tap('It', 110, 92);
		expect(onPress).toHaveBeenCalledTimes(1);
		pass(1);
		tap('It');
		expect(onPress).toHaveBeenCalledTimes(2);
	});
});

it('shields the tapped spot, but not the middle of a neighbour', () => {
	render(
		<>
			<Button label="One" onPress={onPress} />
			<Button label="Other" onPress={onPress} />
			<DoubleTapShield />
		</>,
	);
	tap('One');
	expect(shield()).toHaveStyle({ left: 78, top: 78, width: 44, height: 44 });
	tap('Other', 122);
	expect(onPress).toHaveBeenCalledTimes(2);
	pass(500);
	expect(shield()).toBeNull();
});

it('counts every tap on a repeatable control, and every press that has no place', () => {
	render(
		<>
			<Button repeatable label="Next" onPress={onPress} />
			<Button label="Save" onPress={onPress} />
		</>,
	);
	tap('Next');
	tap('Next');
	tap('Save', 0, 0);
	tap('Save', 0, 0);
	expect(onPress).toHaveBeenCalledTimes(4);
});
