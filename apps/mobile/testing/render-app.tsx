import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { deviceRuntime } from '#/states/device-runtime';

// Closes the sockets, whose idle timers would otherwise fire inside another test file.
afterEach(() => deviceRuntime.link.setForeground(false));

/** The app's real routes. `renderRouter` would turn on fake timers, which stall real sockets. */
export function renderApp(location = '/') {
	process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
	// Replies and timers update the screens at any moment, so no `act` can cover them.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
	const routes = getMockContext(join(__dirname, '../app'));
	return render(<ExpoRoot context={routes} location={location} />);
}
