import { configureStore } from '@reduxjs/toolkit';
import { discoverySlice } from './slices/discovery';
import { networkSlice } from './slices/network';
import { noticesSlice } from './slices/notices';
import { recordsSlice } from './slices/records';
import { runSlice } from './slices/run';
import { stationsSlice } from './slices/stations';

/** State that changes now and then. Readings change too often for it, and stay in the link. */
export const createStore = () =>
	configureStore({
		reducer: {
			records: recordsSlice.reducer,
			stations: stationsSlice.reducer,
			run: runSlice.reducer,
			notices: noticesSlice.reducer,
			discovery: discoverySlice.reducer,
			network: networkSlice.reducer,
		},
		// The development checks walk every record on every action.
		middleware: (defaults) =>
			defaults({ serializableCheck: false, immutableCheck: false }),
	});

export type ConsoleStore = ReturnType<typeof createStore>;
export type ConsoleState = ReturnType<ConsoleStore['getState']>;
