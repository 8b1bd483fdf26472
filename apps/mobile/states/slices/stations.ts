import type { StationStatus } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Connection state and queue length, by `plcKey`. */
export const stationsSlice = createSlice({
	name: 'stations',
	initialState: {} as Record<string, StationStatus>,
	reducers: {
		changed(
			stations,
			{ payload }: PayloadAction<{ key: string; status: StationStatus }>,
		) {
			stations[payload.key] = payload.status;
		},
	},
});
