import type { Result } from '@plc/fatek';
import {
	openRecordStore,
	readBackup,
	type Backup,
	type HistoryEntry,
	type KeyValueStore,
} from '../src';
import { MemoryStore, type Platform } from './memory-store';
import sampleFile from './sample-backup.json';
import storedFormat1 from './stored-format-1.json';

export function unwrap<T>(result: Result<T, unknown>): T {
	if (result.ok) return result.value;
	throw new Error(`Refused: ${JSON.stringify(result.error)}`);
}

export const SAMPLE_TEXT = JSON.stringify(sampleFile, null, '\t');
const { records, history } = unwrap(readBackup(SAMPLE_TEXT));
export const SAMPLE: Backup = { records, history };

export function first<T>(list: readonly T[]): T {
	if (list[0] === undefined) throw new Error('The list is empty');
	return list[0];
}

/** `count` records like `model`, each with an id and a position of its own. */
export const copiesOf = <T extends { id: string }>(model: T, count: number) =>
	Array.from({ length: count }, (_, index): T => ({
		...model,
		id: `${model.id}/${index}`,
		...('position' in model && { position: index }),
	}));

/** A higher `number` is a later entry. */
export const makeEntry = (
	number: number,
	fields: Partial<HistoryEntry> = {},
): HistoryEntry => ({
	...first(SAMPLE.history),
	id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
	at: new Date(Date.UTC(2027, 1, 1) + number * 1000).toISOString(),
	...fields,
});

/** Entries `count - 1` down to 0. */
export const makeHistory = (count: number, fields?: Partial<HistoryEntry>) =>
	Array.from({ length: count }, (_, index) =>
		makeEntry(count - 1 - index, fields),
	);

/** Every field at its limit, with text made of `character`. */
export const longestFields = (character: string): Partial<HistoryEntry> => ({
	kind: 'status',
	profileName: character.repeat(60),
	host: `${'h'.repeat(63)}.`.repeat(4).slice(0, 253),
	port: 65_535,
	station: 254,
	summary: character.repeat(200),
	ok: false,
	error: character.repeat(120),
	durationMs: Number.MAX_SAFE_INTEGER,
	outcome: 'confirmed',
	before: 2 ** 32 - 1,
	after: 2 ** 32 - 1,
	profileId: 'p'.repeat(64),
	label: character.repeat(60),
	ref: { type: 'R', address: 8070, is32: true },
	format: 'FLOAT',
	written: 2 ** 32 - 1,
});

export const sampleWithHistory = (
	history: HistoryEntry[],
	historyMax = 10_000,
): Backup => ({
	records: {
		...SAMPLE.records,
		preferences: { ...SAMPLE.records.preferences, historyMax },
	},
	history,
});

/** A store, just after a restart, that holds `backup`. */
export async function storeHolding(backup: Backup, store = new MemoryStore()) {
	const recordStore = unwrap(await openRecordStore(store));
	unwrap(await recordStore.importBackup(backup, 'replace'));
	return store.restart();
}

/** All that an app starting on this store would find. */
export async function contentsOf(store: KeyValueStore) {
	const recordStore = unwrap(await openRecordStore(store));
	const { entries, unreadable } = await recordStore.loadHistory();
	return { records: recordStore.records, history: entries, unreadable };
}

/** A store as the release with storage format 1 left it, with every kind of record. */
export const format1Store = (platform?: Platform) =>
	new MemoryStore({ platform }, new Map(Object.entries(storedFormat1)));
