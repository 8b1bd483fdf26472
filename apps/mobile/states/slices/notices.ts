import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export type Notice = {
	tone: 'ok' | 'warning' | 'danger';
	title: string;
	text?: string;
};

const MOST_SHOWN = 3;

export const noticesSlice = createSlice({
	name: 'notices',
	initialState: [] as (Notice & { id: string })[],
	reducers: {
		raised: {
			prepare: (notice: Notice) => ({ payload: { ...notice, id: nanoid() } }),
			// A success is replaced by any later notice. An error stays until it is dismissed.
			reducer: (notices, { payload }: PayloadAction<Notice & { id: string }>) =>
				[
					...notices.filter(
						(old) =>
							old.tone !== 'ok' &&
							(old.title !== payload.title || old.text !== payload.text),
					),
					payload,
				].slice(-MOST_SHOWN),
		},
		dismissed: (notices, { payload }: PayloadAction<string>) =>
			notices.filter(({ id }) => id !== payload),
	},
});
