import type { ScanResult } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { networkSlice } from './network';

type ScanStart = { subnet: string; port: number; startedAt: number };

type Scan = ScanStart & {
	/** How many addresses have been tried. */
	checked: number;
	results: ScanResult[];
};

/** The latest scan. It outlives its screen, so that its PLCs can be saved one after another. */
export const discoverySlice = createSlice({
	name: 'discovery',
	initialState: null as Scan | null,
	reducers: {
		started: (_, { payload }: PayloadAction<ScanStart>) => ({
			...payload,
			checked: 0,
			results: [],
		}),
		probed(scan, { payload }: PayloadAction<ScanResult | null>) {
			if (!scan) return;
			scan.checked++;
			if (payload) scan.results.push(payload);
		},
		stationFound(scan, { payload }: PayloadAction<ScanResult>) {
			if (!scan) return;
			scan.results = scan.results.map((old) =>
				old.host === payload.host ? payload : old,
			);
		},
	},
	// On another network, the same addresses are other machines.
	extraReducers: (builder) =>
		builder.addCase(networkSlice.actions.changed, () => null),
});
