import { AppState, DeviceEventEmitter } from 'react-native';
import type { AppStateStatus } from 'react-native';

const eventName = (type: string) => `fakeAppState.${type}`;

/** React Native's own mock takes listeners and never calls them. */
export function installAppState(): void {
	AppState.currentState = 'active';
	AppState.addEventListener = (type, listener) =>
		DeviceEventEmitter.addListener(eventName(type), listener);
}

export function setAppState(state: AppStateStatus): void {
	AppState.currentState = state;
	DeviceEventEmitter.emit(eventName('change'), state);
}
