import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNetwork } from '#/services/network';

/** The device's own addresses. Null until first read. */
export const networkSlice = createSlice({
	name: 'network',
	initialState: null as LocalNetwork | null,
	reducers: {
		changed: (_, { payload }: PayloadAction<LocalNetwork>) => payload,
	},
});
