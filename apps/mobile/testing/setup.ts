// Only the router and the native side are faked: each library's own JavaScript runs.
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { installAppState } from './fake-app-state';
import { nativeNetInfo, resetPhoneNetwork } from './fake-netinfo';
import { resetRouter } from './fake-router';
import { nativeSockets } from './fake-tcp-sockets';

jest.mock('expo-router', () => require('./fake-router'));
jest.mock('expo-router/react-navigation', () => require('./fake-router'));
jest.mock('react-native-worklets', () =>
	require('react-native-worklets/lib/module/mock'),
);
// expo-router's testing library forces this partial mock, in place of the library's own code.
jest.mock('react-native-reanimated/mock', () =>
	jest.requireActual('react-native-reanimated'),
);
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// jest-expo's native module answers undefined.
jest.mock('expo-crypto', () => ({
	randomUUID: require('node:crypto').randomUUID,
}));

Object.defineProperties(NativeModules, {
	TcpSockets: { value: nativeSockets },
	RNCNetInfo: { value: nativeNetInfo },
});
// React records a stack for every element that it makes, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

installAppState();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
	resetPhoneNetwork();
	resetRouter();
	jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
	await require('@react-native-async-storage/async-storage').clear();
});
afterEach(() => nativeSockets.reset());
