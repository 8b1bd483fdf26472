import { EMPTY_RECORDS, type Records } from '@plc/records';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A copy of what is safely stored. Edits go through `saveRecords`. */
export const recordsSlice = createSlice({
	name: 'records',
	initialState: EMPTY_RECORDS,
	reducers: { stored: (_, { payload }: PayloadAction<Records>) => payload },
});
