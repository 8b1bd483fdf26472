import type { PollSnapshot } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Feeds = Record<string, PollSnapshot<unknown>>;

/** What each open feed has read. */
export const feedsSlice = createSlice({
	name: 'feeds',
	initialState: {} as Feeds,
	reducers: {
		updated: (
			pollers,
			{
				payload,
			}: PayloadAction<{ id: string; snapshot: PollSnapshot<unknown> }>,
		) => ({
			...pollers,
			// Frozen, so that Immer does not walk every reading.
			[payload.id]: Object.freeze(payload.snapshot),
		}),
		closed: (pollers, { payload }: PayloadAction<string>) =>
			Object.fromEntries(
				Object.entries(pollers).filter(([id]) => id !== payload),
			),
	},
});
