import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setAppState } from '#/testing/fake-app-state';
import { clock } from './clock';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { watchAppState } from './lifecycle';
import { useScreenReader } from './screen-reader';

const mockVibrate = jest.fn();
const mockActivate = jest.fn();
const mockDeactivate = jest.fn();

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
	selectionAsync: () => mockVibrate('selection'),
	notificationAsync: (type: string) => mockVibrate(type),
}));
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
	activate: (tag: string) => mockActivate(tag),
	deactivate: (tag: string) => mockDeactivate(tag),
}));

afterEach(() => {
	jest.useRealTimers();
	for (const mock of [mockActivate, mockDeactivate]) mock.mockReset();
});

it('plays haptics, and carries on where they fail', async () => {
	mockVibrate.mockRejectedValue(new Error('No vibrator'));
	await Promise.all([haptics.tick(), haptics.success(), haptics.failure()]);
	expect(mockVibrate.mock.calls.flat()).toEqual([
		'selection',
		'success',
		'error',
	]);
});

it('releases the screen only after holding it, and only its own hold', async () => {
	jest.useFakeTimers();
	mockActivate.mockImplementation(
		() => new Promise((resolve) => setTimeout(resolve, 100)),
	);
	const release = keepAwake();
	keepAwake();
	release();
	await jest.advanceTimersByTimeAsync(99);
	expect(mockDeactivate).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	const [first, second] = mockActivate.mock.calls;
	expect(first).not.toEqual(second);
	expect(mockDeactivate.mock.calls).toEqual([first]);
});

it('carries on where the screen cannot be kept awake', async () => {
	mockActivate.mockRejectedValue(new Error('No activity'));
	mockDeactivate.mockRejectedValue(new Error('No activity'));
	keepAwake()();
	await waitFor(() => expect(mockDeactivate).toHaveBeenCalledTimes(1));
});

it('reports the three app states until stopped', () => {
	const listener = jest.fn();
	const stop = watchAppState(listener);
	for (const state of ['inactive', 'unknown', 'background', 'active'] as const)
		setAppState(state);
	stop();
	setAppState('background');
	expect(listener.mock.calls.flat()).toEqual([
		'inactive',
		'background',
		'active',
	]);
});

it('follows the screen reader', async () => {
	jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
	const { result } = renderHook(useScreenReader);
	await waitFor(() => expect(result.current).toBe(true));
	const [event, onChange] = (AccessibilityInfo.addEventListener as jest.Mock)
		.mock.lastCall;
	expect(event).toBe('screenReaderChanged');
	act(() => onChange(false));
	expect(result.current).toBe(false);
});

it('keeps time apart from the settable clock, and cancels timers', () => {
	jest.useFakeTimers();
	const [kept, cancelled] = [jest.fn(), jest.fn()];
	const start = clock.now();
	clock.after(500, kept);
	clock.after(500, cancelled)();
	jest.setSystemTime(0);
	jest.advanceTimersByTime(500);
	expect([clock.now() - start, clock.wallTime()]).toEqual([500, 500]);
	expect(kept).toHaveBeenCalledTimes(1);
	expect(cancelled).not.toHaveBeenCalled();
});
