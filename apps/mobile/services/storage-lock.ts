/**
 * Resolves once this copy of the app is the only one that uses the storage, and
 * calls `onWaiting` if another is in the way. A phone runs only one copy.
 */
export const lockStorage: (onWaiting: () => void) => Promise<void> = () =>
	Promise.resolve();
