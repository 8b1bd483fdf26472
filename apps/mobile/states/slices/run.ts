import type { PinnedTarget, RunProgress, RunStep } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type RunPlan = {
	name: string;
	target: PinnedTarget;
	steps: readonly RunStep[];
};

export type RunState = RunPlan & {
	progress: RunProgress;
	/** The notice that says why it ended early. */
	noticeId?: string;
};

/** The batch run under way, or else the last one. */
export const runSlice = createSlice({
	name: 'run',
	initialState: null as RunState | null,
	reducers: {
		progressed: (_, { payload }: PayloadAction<RunState>) => payload,
	},
});
