import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { clock } from '#/services/clock';
import { createDeviceRuntime, deviceRuntime } from '#/states/device-runtime';

const timers = jest.spyOn(clock, 'after');

// Each test is a new launch, without the cost of loading the app again.
beforeEach(() => void Object.assign(deviceRuntime, createDeviceRuntime()));
// The last launch's sockets and timers must not act inside another test.
afterEach(() => {
	deviceRuntime.link.setForeground(false);
	for (const { value: cancel } of timers.mock.results) cancel();
	timers.mockClear();
});

/** The app's real routes. `renderRouter` would turn on fake timers, which stall real sockets. */
export function renderApp() {
	process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
	// Replies and timers update the screens at any moment, so no `act` can cover them.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
	const routes = getMockContext(join(__dirname, '../app'));
	return render(<ExpoRoot context={routes} location="/" />);
}
