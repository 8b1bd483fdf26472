import { clock } from '#/services/clock';
import { isInBackground, watchAppState } from '#/services/lifecycle';
import { watchNetwork } from '#/services/network';
import { watchOwnAddress } from '#/services/own-address';
import { dial } from '#/services/socket';
import { storage } from '#/services/storage';
import { createRuntime, type Runtime } from './runtime';
import { networkSlice } from './slices/network';

export const createDeviceRuntime = () =>
	createRuntime({
		dial,
		clock,
		storage,
		random: Math.random,
		onError: console.error,
	});

/**
 * Made outside React, because Android can rebuild the screens while sockets and
 * a batch live on. Only the root layout imports it; the rest use `useRuntime`.
 */
export const deviceRuntime = createDeviceRuntime();

/** Passes on changes of network and app state. Returns the way to stop. */
export function followDevice({ link, store }: Runtime): () => void {
	// After a rebuild, Android may have reported its return before this listens again.
	link.setForeground(!isInBackground());
	const stopAppState = watchAppState((state) => {
		// iOS is `inactive` under a notification or a prompt, with the app still running.
		if (state !== 'inactive') link.setForeground(state === 'active');
	});
	const stopAddress = watchOwnAddress(() => link.noteNetworkChange());
	const stopNetwork = watchNetwork((network) =>
		store.dispatch(networkSlice.actions.changed(network)),
	);

	return () => {
		stopAppState();
		stopAddress();
		stopNetwork();
	};
}
