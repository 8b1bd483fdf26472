import { EMPTY_RECORDS, type Records } from '@plc/records';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A copy of what is safely stored. Edits go through `saveRecords`. */
export const recordsSlice = createSlice({
	name: 'records',
	initialState: EMPTY_RECORDS,
	reducers: {
		// Immer would walk every record of an object that is not frozen yet.
		stored: (_, { payload }: PayloadAction<Records>) =>
			Object.freeze({ ...payload }),
	},
});
