import { VALUE_FORMATS, valueRange } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { shorten } from '../text';
import { count, id, ref, text, timestamp, wholeNumber } from './fields';
import { addressFields, isSameAddress, type Profile } from './profile';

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
	/** What was read back, which may not be what was `written`. */
	after: rawValue,
	profileId: id.nullable().default(null),
	/** The user's name for the device or watch item. */
	label: text(LIMITS.nameLength).nullable().default(null),
	// A write's address, format and raw value. Without them there is no Put back.
	ref: ref.nullable().default(null),
	format: z.enum(VALUE_FORMATS).nullable().default(null),
	written: rawValue,
});

export type HistoryEntry = z.output<typeof historyEntrySchema>;

type OptionalField =
	| 'outcome'
	| 'before'
	| 'after'
	| 'profileId'
	| 'label'
	| 'ref'
	| 'format'
	| 'written';
export type LogEntry = Omit<HistoryEntry, OptionalField> &
	Partial<Pick<HistoryEntry, OptionalField>>;

/** Holds across a rename. An entry without a `profileId` goes by its address or name. */
export const isEntryOf = (entry: HistoryEntry, profile: Profile) =>
	entry.profileId === null
		? entry.profileName === profile.name || isSameAddress(entry, profile)
		: entry.profileId === profile.id;

/** A command must not go unrecorded because its text is long. */
export const fitToLimits = (entry: LogEntry): LogEntry => ({
	...entry,
	profileName: shorten(entry.profileName, LIMITS.nameLength),
	summary: shorten(entry.summary, LIMITS.summaryLength),
	label: entry.label && shorten(entry.label, LIMITS.nameLength),
	error: entry.error && shorten(entry.error, LIMITS.errorLength),
	durationMs: Math.max(0, Math.round(entry.durationMs)),
});
