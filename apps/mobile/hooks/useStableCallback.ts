import { useCallback } from 'react';
import { useLatest } from './useLatest';

/** An event handler that keeps its identity, so that the controls that get it are not redrawn. */
export function useStableCallback<Args extends unknown[]>(
	handler: (...args: Args) => void,
) {
	const latest = useLatest(handler);
	return useCallback((...args: Args) => latest.current(...args), [latest]);
}
