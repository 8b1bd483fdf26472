import { Platform } from 'react-native';
import { clock } from '#/services/clock';

/** An unmounted modal reports nothing. It closes without animation, within a few frames. */
const CLOSING_MS = 150;

let openModals = 0;
/** Set while the last modal is closing. */
let cancelClosing: (() => void) | null = null;
const waiting = new Set<() => void>();
const openListeners = new Set<() => void>();

function awaitClosing(): void {
	cancelClosing?.();
	cancelClosing = clock.after(CLOSING_MS, () => {
		cancelClosing = null;
		if (openModals > 0) return;
		const actions = [...waiting];
		waiting.clear();
		for (const action of actions) action();
	});
}

/** iOS drops a modal or a navigation that starts while a modal is up, and React Native does not retry. */
export const mustWaitForModal = () =>
	Platform.OS === 'ios' && (openModals > 0 || cancelClosing !== null);

/** Runs `action` as soon as no modal is in its way. Returns a function that cancels it. */
export function afterModalCloses(action: () => void): () => void {
	if (mustWaitForModal()) {
		waiting.add(action);
		awaitClosing();
	} else action();
	return () => void waiting.delete(action);
}

/** Counts a modal as open until the returned function is called. */
export function trackModal(): () => void {
	openModals++;
	for (const listener of openListeners) listener();
	return () => {
		openModals--;
		awaitClosing();
	};
}

export function onModalOpen(listener: () => void): () => void {
	openListeners.add(listener);
	return () => void openListeners.delete(listener);
}
