import { refKey, succeed, type RegisterRef } from '@plc/fatek';
import type { z } from 'zod';
import { checkWatchlistLinks } from '../model/references';
import { inOrder, type Records } from '../model/records';
import {
	watchItemSchema,
	watchlistSchema,
	type WatchItem,
} from '../model/watchlist';
import {
	change,
	positionAmong,
	revise,
	upsert,
	without,
	withoutId,
	withValid,
	type Draft,
	type EditResult,
} from './edit';

const itemsOf = (records: Records, watchlistId: string) =>
	records.watchItems.filter((item) => item.watchlistId === watchlistId);

export const saveWatchlist = (
	records: Records,
	draft: z.input<typeof watchlistSchema>,
): EditResult =>
	withValid(watchlistSchema, draft, (watchlist) =>
		change(records, { watchlists: upsert(records.watchlists, watchlist) }),
	);

export const deleteWatchlist = (records: Records, id: string): EditResult =>
	change(records, {
		watchlists: withoutId(records.watchlists, id),
		watchItems: without(records.watchItems, (item) => item.watchlistId === id),
	});

export function saveWatchItem(
	records: Records,
	draft: Draft<z.input<typeof watchItemSchema>, 'position'>,
): EditResult {
	const position = positionAmong(itemsOf(records, draft.watchlistId), draft.id);
	return withValid(watchItemSchema, { ...draft, position }, (item) =>
		change(
			records,
			{ watchItems: upsert(records.watchItems, item) },
			checkWatchlistLinks,
		),
	);
}

/** The items of a watchlist that already show one of `refs`. */
export function findRepeats(
	records: Records,
	watchlistId: string,
	refs: readonly RegisterRef[],
) {
	const keys = new Set(refs.map(refKey));
	return itemsOf(records, watchlistId).filter(({ ref }) =>
		keys.has(refKey(ref)),
	);
}

/** Adds all but the addresses that their list already has, or nothing if they do not all fit. */
export function addWatchItems(
	records: Records,
	drafts: readonly Omit<WatchItem, 'position'>[],
): EditResult {
	let result: EditResult = succeed(records);
	for (const draft of drafts) {
		if (!result.ok) break;
		if (findRepeats(result.value, draft.watchlistId, [draft.ref]).length === 0)
			result = saveWatchItem(result.value, draft);
	}
	return result;
}

export const deleteWatchItem = (records: Records, id: string): EditResult =>
	change(records, { watchItems: withoutId(records.watchItems, id) });

/** Items that `orderedIds` leaves out, such as one added meanwhile, go last. */
export function reorderWatchItems(
	records: Records,
	watchlistId: string,
	orderedIds: readonly string[],
): EditResult {
	const present = inOrder(itemsOf(records, watchlistId)).map(({ id }) => id);
	const order = [...new Set([...orderedIds, ...present])].filter((id) =>
		present.includes(id),
	);
	return change(records, {
		watchItems: revise(records.watchItems, (item) =>
			item.watchlistId === watchlistId
				? { ...item, position: order.indexOf(item.id) }
				: item,
		),
	});
}
