import type { FeedSnapshot } from '@plc/link';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Feeds = Record<string, FeedSnapshot<unknown>>;

/** What each open feed has read. */
export const feedsSlice = createSlice({
	name: 'feeds',
	initialState: {} as Feeds,
	reducers: {
		updated: (
			feeds,
			{
				payload,
			}: PayloadAction<{ id: string; snapshot: FeedSnapshot<unknown> }>,
		) => ({
			...feeds,
			// Frozen, so that Immer does not walk every reading.
			[payload.id]: Object.freeze(payload.snapshot),
		}),
		closed: (feeds, { payload }: PayloadAction<string>) =>
			Object.fromEntries(
				Object.entries(feeds).filter(([id]) => id !== payload),
			),
	},
});
