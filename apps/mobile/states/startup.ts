import { clock } from '#/services/clock';
import { isInBackground, watchAppState } from '#/services/lifecycle';
import { watchNetwork } from '#/services/network';
import { link } from './link';
import { recordsSlice } from './slices/records';
import { environmentSlice } from './slices/environment';
import { store } from './store';
import { openStoredData } from './record-store';

const TICK_MS = 1000;

export const loadRecords = () =>
	openStoredData((records) => {
		link.setProfiles(records.profiles);
		store.dispatch(recordsSlice.actions.stored(records));
	});

/** Keeps the link and the store told of time, network and app state. Returns the way to stop. */
export function followEnvironment(): () => void {
	const { ticked, networkChanged } = environmentSlice.actions;
	const tick = () => store.dispatch(ticked(clock.wallTime()));
	const ticker = setInterval(tick, TICK_MS);

	// Android can rebuild the screens, and report its return before they listen again.
	link.setForeground(!isInBackground());
	const stopAppState = watchAppState((state) => {
		tick();
		// iOS is `inactive` under a notification or a prompt, with the app still running.
		if (state !== 'inactive') link.setForeground(state === 'active');
	});
	const stopNetwork = watchNetwork((network) => {
		const known = store.getState().environment.network;
		if (known && known.ownAddress !== network.ownAddress)
			link.noteNetworkChange();
		store.dispatch(networkChanged(network));
	});

	return () => {
		clearInterval(ticker);
		stopAppState();
		stopNetwork();
	};
}
