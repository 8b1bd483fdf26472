import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { feedsSlice } from './slices/feeds';
import { noticesSlice } from './slices/notices';
import { recordsSlice } from './slices/records';
import { runSlice } from './slices/run';
import { stationsSlice } from './slices/stations';
import { surroundingsSlice } from './slices/surroundings';

export const store = configureStore({
	reducer: combineSlices(
		recordsSlice,
		stationsSlice,
		feedsSlice,
		runSlice,
		noticesSlice,
		surroundingsSlice,
	),
	// The development checks walk every record on every poll.
	middleware: (defaults) =>
		defaults({ serializableCheck: false, immutableCheck: false }),
});

export type ConsoleState = ReturnType<typeof store.getState>;
