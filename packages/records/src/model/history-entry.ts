import { valueRange } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { shorten } from '../text';
import { count, id, text, timestamp, wholeNumber } from './fields';
import { addressFields } from './profile';

export const HISTORY_KINDS = [
	'status',
	'read',
	'write',
	'run',
	'stop',
	'batch',
	'test',
] as const;

const rawValue = wholeNumber(valueRange(32, false)).nullable().default(null);

export const historyEntrySchema = z.object({
	id,
	at: timestamp,
	kind: z.enum(HISTORY_KINDS),
	profileName: text(LIMITS.nameLength),
	...addressFields,
	summary: text(LIMITS.summaryLength),
	ok: z.boolean(),
	error: text(LIMITS.errorLength).nullable(),
	durationMs: count,
	outcome: z
		.enum(['confirmed', 'accepted', 'refused', 'notSent', 'unknown'])
		.nullable()
		.default(null),
	before: rawValue,
	after: rawValue,
});

export type HistoryEntry = z.output<typeof historyEntrySchema>;

type ChangeField = 'outcome' | 'before' | 'after';
export type LogEntry = Omit<HistoryEntry, ChangeField> &
	Partial<Pick<HistoryEntry, ChangeField>>;

/** A command must not go unrecorded because its words are long. */
export const fitToLimits = (entry: LogEntry): LogEntry => ({
	...entry,
	profileName: shorten(entry.profileName, LIMITS.nameLength),
	summary: shorten(entry.summary, LIMITS.summaryLength),
	error: entry.error && shorten(entry.error, LIMITS.errorLength),
	durationMs: Math.max(0, Math.round(entry.durationMs)),
});
