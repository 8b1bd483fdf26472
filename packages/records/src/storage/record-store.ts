import { fail, succeed, type Result } from '@plc/fatek';
import type { Backup } from '../backup/file';
import { applyImport, type ImportMode } from '../backup/import';
import type { EditResult } from '../edits/edit';
import { checkUntilFault } from '../model/check';
import {
	fitToLimits,
	historyEntrySchema,
	type LogEntry,
} from '../model/history-entry';
import type { Records } from '../model/records';
import type { RecordProblem } from '../problem';
import { HistoryPages, prunePages, type History } from './history-pages';
import type { KeyValueStore } from './key-value-store';
import type { Page } from './page';
import { PageStore } from './page-store';
import { readRecords, stageRecords } from './record-pages';

type StoreChange = { records: boolean; history: boolean };

/**
 * Everything that the app stores. Calls take effect in the order made, each
 * wholly or not at all, and memory follows only once the store has succeeded.
 * Every save gives the records as they then stand.
 */
export type RecordStore = {
	readonly records: Records;
	/** `edit` gets the records as they stand when its turn comes. */
	update(edit: (records: Records) => EditResult): Promise<EditResult>;
	/** Adds the entry, or replaces the one logged with its id since opening. */
	log(entry: LogEntry): Promise<EditResult>;
	/** Reads the store the first time, and memory after that. */
	loadHistory(): Promise<History>;
	clearHistory(): Promise<EditResult>;
	importBackup(backup: Backup, mode: ImportMode): Promise<EditResult>;
	/** Returns the function that unsubscribes. */
	subscribe(listener: (change: StoreChange) => void): () => void;
};

function createRecordStore(store: PageStore, opened: Records): RecordStore {
	const history = new HistoryPages(store);
	const listeners = new Set<(change: StoreChange) => void>();
	let records = opened;
	let queue: Promise<unknown> = Promise.resolve();

	function inTurn<T>(task: () => T | Promise<T>): Promise<T> {
		const done = queue.then(task);
		// The caller hears of a rejection; the calls behind it carry on.
		queue = done.catch(() => undefined);
		return done;
	}

	async function save(
		next: Records,
		historyPages?: readonly Page[],
	): Promise<EditResult> {
		const old = store.manifest.pages.history;
		const kept = prunePages(historyPages ?? old, next.preferences.historyMax);
		const change = {
			records: next !== records,
			history: kept !== old && kept.length + old.length > 0,
		};
		if (!change.records && !change.history) return succeed(records);

		const staged = stageRecords(store, records, next);
		if (!staged.ok) return staged;
		const { preferences, pages } = staged.value;
		const problem = await store.commit({
			preferences,
			pages: { ...pages, history: kept },
		});
		history.forgetDeadPages();
		if (problem) return fail(problem);

		records = next;
		for (const listener of [...listeners]) listener(change);
		return succeed(next);
	}

	return {
		get records() {
			return records;
		},
		update: (edit) =>
			inTurn(() => {
				const edited = edit(records);
				return edited.ok ? save(edited.value) : edited;
			}),
		log: (entry) =>
			inTurn(async () => {
				const checked = checkUntilFault(historyEntrySchema, fitToLimits(entry));
				return checked.ok
					? save(records, await history.including(checked.value))
					: fail(checked.error.problem);
			}),
		loadHistory: () => inTurn(() => history.load()),
		clearHistory: () => inTurn(() => save(records, [])),
		importBackup: (backup, mode) =>
			inTurn(async () => {
				const merging = mode === 'merge';
				const own = merging ? (await history.load()).entries : [];
				const imported = applyImport({ records, history: own }, backup, mode);
				if (!imported.ok) return imported;
				return save(imported.value.records, [
					...(merging ? history.unreadPages() : []),
					...history.stage([...imported.value.history].reverse()),
				]);
			}),
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}

/** Reads the records but no history, and writes nothing. */
export async function openRecordStore(
	storage: KeyValueStore,
): Promise<Result<RecordStore, RecordProblem>> {
	try {
		const store = await PageStore.open(storage);
		if (!store.ok) return store;
		const records = await readRecords(store.value);
		return records.ok
			? succeed(createRecordStore(store.value, records.value))
			: records;
	} catch {
		return fail({ code: 'storageReadFailed' });
	}
}
