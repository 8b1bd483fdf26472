import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNetwork } from '#/services/network';

export const environmentSlice = createSlice({
	name: 'environment',
	initialState: {
		/** Wall time, to the second, for the ages on screen. */
		now: 0,
		/** Null until first read. */
		network: null as LocalNetwork | null,
	},
	reducers: {
		ticked(state, { payload }: PayloadAction<number>) {
			state.now = payload;
		},
		networkChanged(state, { payload }: PayloadAction<LocalNetwork>) {
			state.network = payload;
		},
	},
});
