import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { InViewContext, useIsInView } from '#/hooks/useIsInView';

export { InViewContext, useIsInView };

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
