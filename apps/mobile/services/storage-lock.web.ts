import type * as Phone from './storage-lock';

/** After a reload, the page before may hold the lock for a moment longer. */
const PATIENCE_MS = 300;

let granted: Promise<void> | null = null;

export const lockStorage: typeof Phone.lockStorage = async (onWaiting) => {
	granted ??= new Promise((resolve) => {
		// The browser releases the lock when the tab closes, however it ends.
		void navigator.locks.request('plc-console', () => {
			resolve();
			return new Promise(() => undefined);
		});
	});
	const timer = setTimeout(onWaiting, PATIENCE_MS);
	await granted;
	clearTimeout(timer);
};
