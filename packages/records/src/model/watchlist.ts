import { VALUE_FORMATS } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { count, givenRef, id, name, ref, text, timestamp } from './fields';

export const WATCHLIST_REFRESH_SECONDS = [0, 1, 2, 5] as const;

export const watchlistSchema = z.object({
	id,
	name,
	/** Null means whichever profile is active. */
	profileId: id.nullable(),
	refreshSec: z.literal(WATCHLIST_REFRESH_SECONDS),
	createdAt: timestamp,
});

export const watchItemSchema = z
	.object({
		id,
		watchlistId: id,
		ref,
		label: text(LIMITS.nameLength),
		format: z.enum(VALUE_FORMATS),
		position: count,
	})
	.check(
		givenRef('format', (item) =>
			item.format === 'FLOAT' && !item.ref.is32 ? { code: 'floatWidth' } : null,
		),
	);

export type Watchlist = z.output<typeof watchlistSchema>;
export type WatchItem = z.output<typeof watchItemSchema>;
