import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, View } from 'react-native';
import type { LongPressGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setAppState } from '#/testing/fake-app-state';
import { doubleTapGuard } from './double-tap';
import { HoldButton } from './HoldButton';

const onHeld = jest.fn();
const button = (disabled = false) => (
	<HoldButton
		label="Hold to stop Line 1"
		action="Stop Line 1"
		disabled={disabled}
		onHeld={onHeld}
	/>
);

async function show({ hasScreenReader }: { hasScreenReader: boolean }) {
	jest
		.mocked(AccessibilityInfo.isScreenReaderEnabled)
		.mockResolvedValue(hasScreenReader);
	render(button());
	await act(async () => {});
}

const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));

function interrupt() {
	act(() => setAppState('inactive'));
	act(() => setAppState('active'));
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
});
const upright = Dimensions.get('window');
afterEach(() => {
	jest.useRealTimers();
	act(() => Dimensions.set({ window: upright }));
});

describe('under a screen reader', () => {
	const step = (name: string) =>
		screen.getByRole('button', { name: `${name}: Stop Line 1` });
	const prepare = () => fireEvent.press(step('Step 1 of 2. Prepare'));
	const confirm = () => fireEvent.press(step('Step 2 of 2. Confirm'));

	beforeEach(() => show({ hasScreenReader: true }));

	it('acts once, on a second press that comes as late as a hold would end', () => {
		confirm();
		prepare();
		pass(1499);
		confirm();
		expect(onHeld).not.toHaveBeenCalled();
		expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

		pass(1);
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
			expect.stringContaining('Confirm with the next button'),
		);
		confirm();
		confirm();
		expect(onHeld).toHaveBeenCalledTimes(1);
	});

	it.each([
		['15 s', () => pass(15_000)],
		['leaving the foreground', interrupt],
		[
			'being disabled for a moment',
			() => {
				screen.rerender(button(true));
				screen.rerender(button(false));
			},
		],
	])('is disarmed by %s', (_, disarm) => {
		prepare();
		pass(1500);
		expect(step('Step 2 of 2. Confirm')).toBeEnabled();
		disarm();
		confirm();
		expect(onHeld).not.toHaveBeenCalled();
	});
});

// `fireGestureHandler` plays a whole gesture, with no way to act in the middle.
const recognise = (stage: 'onBegin' | 'onStart', duration = 0) =>
	act(() =>
		(getByGestureTestId('hold') as LongPressGesture).handlers[stage]?.({
			duration,
		} as never),
	);

it.each([
	[
		'the window turns',
		() =>
			Dimensions.set({
				window: { ...Dimensions.get('window'), width: 844, height: 390 },
			}),
	],
	['the button moves', (place) => (place.y += 40)],
])('drops a hold when %s', async (_, disturb) => {
	await show({ hasScreenReader: false });
	const place = { x: 12, y: 600 };
	jest
		.spyOn(View.prototype, 'measure')
		.mockImplementation((report) => report(0, 0, 366, 96, place.x, place.y));

	recognise('onBegin');
	pass(700);
	act(() => void disturb(place));
	pass(800);
	recognise('onStart', 1500);
	expect(onHeld).not.toHaveBeenCalled();

	recognise('onBegin');
	pass(1500);
	recognise('onStart', 1500);
	expect(onHeld).toHaveBeenCalledTimes(1);
});

it('drops a hold that was interrupted, or that a second finger cut short', async () => {
	await show({ hasScreenReader: false });
	recognise('onBegin');
	interrupt();
	recognise('onStart', 1500);
	recognise('onBegin');
	recognise('onStart', 700);
	expect(onHeld).not.toHaveBeenCalled();

	recognise('onBegin');
	recognise('onStart', 1500);
	expect(onHeld).toHaveBeenCalledTimes(1);
});

it('can be held at once where the last tap was, and leaves any other spot guarded', async () => {
	await show({ hasScreenReader: false });
	jest
		.spyOn(View.prototype, 'measure')
		.mockImplementation((report) => report(0, 0, 366, 96, 12, 600));
	const guardAfterLayout = (spot) => {
		doubleTapGuard.guard(spot);
		fireEvent(screen.getByLabelText('Hold to stop Line 1'), 'layout');
		return doubleTapGuard.spot();
	};
	expect(guardAfterLayout({ x: 200, y: 720 })).toEqual({ x: 200, y: 720 });
	expect(guardAfterLayout({ x: 200, y: 650 })).toBeNull();
});
