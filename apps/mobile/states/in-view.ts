import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

/** False on a screen that is in another tab, or under another screen. */
export const InViewContext = createContext(true);

export const useIsInView = () => useContext(InViewContext);

const subscribeToNothing = () => () => undefined;

/**
 * Follows a value from outside React, but only while in view. The render that
 * shows the screen again is up to date. `subscribe` must keep its identity;
 * `get` may build a new flat object or array each time.
 */
export function useWhileInView<T>(
	subscribe: (onChange: () => void) => () => void,
	get: () => T,
): T {
	const last = useRef<T>(undefined);
	return useSyncExternalStore(
		useIsInView() ? subscribe : subscribeToNothing,
		() => {
			const next = get();
			if (!shallowEqual(last.current, next)) last.current = next;
			return last.current as T;
		},
	);
}
