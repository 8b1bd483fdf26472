import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { store } from './store';

function stillOfStore(): typeof store {
	const state = store.getState();
	return { ...store, getState: () => state, subscribe: () => () => undefined };
}

type Props = { isPaused: boolean; children: ReactNode };

/** Spares screens that are wholly out of view any redrawing. The render that shows them again is up to date. */
export function PausableStore({ isPaused, children }: Props) {
	const shown = useMemo(() => (isPaused ? stillOfStore() : store), [isPaused]);
	return <Provider store={shown}>{children}</Provider>;
}
