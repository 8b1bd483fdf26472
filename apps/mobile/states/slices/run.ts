import type { FixedTarget, RunProgress } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ShownStep } from '#/i18n/run-text';

export type RunPlan = {
	name: string;
	target: FixedTarget;
	steps: readonly ShownStep[];
};

export type RunState = RunPlan & { progress: RunProgress };

/** The batch run under way, or else the last one. */
export const runSlice = createSlice({
	name: 'run',
	initialState: null as RunState | null,
	reducers: {
		progressed: (_, { payload }: PayloadAction<RunState>) => payload,
	},
});
