import { configureStore } from '@reduxjs/toolkit';
import { feedsSlice } from './slices/feeds';
import { noticesSlice } from './slices/notices';
import { recordsSlice } from './slices/records';
import { runSlice } from './slices/run';
import { stationsSlice } from './slices/stations';
import { environmentSlice } from './slices/environment';

export const store = configureStore({
	reducer: {
		records: recordsSlice.reducer,
		stations: stationsSlice.reducer,
		pollers: feedsSlice.reducer,
		run: runSlice.reducer,
		notices: noticesSlice.reducer,
		environment: environmentSlice.reducer,
	},
	// The development checks walk every record on every poll.
	middleware: (defaults) =>
		defaults({ serializableCheck: false, immutableCheck: false }),
});

export type ConsoleState = ReturnType<typeof store.getState>;
