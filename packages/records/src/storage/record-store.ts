import { fail, succeed } from '@plc/fatek';
import { applyImport, type ImportMode } from '../backup/import';
import type { EditResult } from '../edits/edit';
import { checkUntilFault } from '../model/check';
import {
	fitToLimits,
	historyEntrySchema,
	type HistoryEntry,
	type LogEntry,
} from '../model/history-entry';
import type { Backup, Records } from '../model/records';
import type { ViewState } from '../model/view-state';
import { HistoryPages, prunePages, type History } from './history-pages';
import type { KeyValueStore } from './key-value-store';
import { VIEW_KEY } from './keys';
import type { Page } from './page';
import type { PageStore } from './page-store';
import { stageRecords } from './record-pages';

type StoreChange = { records: boolean; history: boolean };

/**
 * Everything that the app stores. Calls take effect in the order made, each
 * wholly or not at all, and memory follows only once the store has succeeded.
 * Every save gives the records as they then stand.
 */
export type RecordStore = {
	readonly records: Records;
	readonly viewState: ViewState;
	/** `edit` gets the records as they stand when its turn comes. */
	update(edit: (records: Records) => EditResult): Promise<EditResult>;
	/**
	 * Adds the entry, or replaces the one logged with its id since opening. A
	 * batch logs with `isRunning` until it ends, for `findInterruptedRun`.
	 */
	log(entry: LogEntry, options?: { isRunning: boolean }): Promise<EditResult>;
	/** The entry of a batch that was running when the app last ended, until it is logged again. */
	findInterruptedRun(): Promise<HistoryEntry | null>;
	/** Reads the store the first time, and memory after that. With `newest`, it reads only that many entries. */
	loadHistory(newest?: number): Promise<History>;
	clearHistory(): Promise<EditResult>;
	importBackup(backup: Backup, mode: ImportMode): Promise<EditResult>;
	/** Takes effect at once, writes one short value, and tells no listener. */
	saveViewState(changes: Partial<ViewState>): void;
	/** Returns the function that unsubscribes. */
	subscribe(listener: (change: StoreChange) => void): () => void;
};

type Opened = {
	storage: KeyValueStore;
	pageStore: PageStore;
	records: Records;
	/** False if the pages do not hold `records` in today's layout. The next save writes them all. */
	isStored: boolean;
	viewState: ViewState;
};

export function createRecordStore(opened: Opened): RecordStore {
	const { storage, pageStore } = opened;
	let { records, isStored, viewState } = opened;
	const history = new HistoryPages(pageStore);
	const listeners = new Set<(change: StoreChange) => void>();
	let interruptedId = pageStore.manifest.runningEntryId;
	let queue: Promise<unknown> = Promise.resolve();

	function inTurn<T>(task: () => T | Promise<T>): Promise<T> {
		const done = queue.then(task);
		// The caller gets the rejection; the calls behind it carry on.
		queue = done.catch(() => undefined);
		return done;
	}

	async function save(
		next: Records,
		historyPages?: readonly Page[],
		runningEntryId = pageStore.manifest.runningEntryId,
	): Promise<EditResult> {
		const old = pageStore.manifest.pages.history;
		const kept = prunePages(historyPages ?? old, next.preferences.historyMax);
		const change = {
			records: next !== records,
			history: kept !== old && kept.length + old.length > 0,
		};
		if (isStored && !change.records && !change.history) return succeed(records);

		const pages = stageRecords(pageStore, isStored ? records : null, next);
		if (!pages) return fail({ code: 'storageFull' });
		const isSaved = await pageStore.commit({
			pages: { ...pages, history: kept },
			runningEntryId,
		});
		history.forgetDeadPages();
		if (!isSaved) return fail({ code: 'storageWriteFailed' });

		records = next;
		isStored = true;
		for (const listener of [...listeners]) listener(change);
		return succeed(next);
	}

	async function log(entry: LogEntry, isRunning = false) {
		const checked = checkUntilFault(historyEntrySchema, fitToLimits(entry));
		if (!checked.ok) return fail(checked.error.problem);
		const { runningEntryId } = pageStore.manifest;
		const otherRun = runningEntryId === entry.id ? null : runningEntryId;
		if (entry.id === interruptedId) interruptedId = null;
		const pages = await history.including(checked.value);
		return save(records, pages, isRunning ? entry.id : otherRun);
	}

	async function importBackup(backup: Backup, mode: ImportMode) {
		const merging = mode === 'merge';
		const own = merging ? (await history.load()).entries : [];
		const imported = applyImport({ records, history: own }, backup, mode);
		if (!imported.ok) return imported;
		const pages = [
			...(merging ? history.unreadPages() : []),
			...history.stage([...imported.value.history].reverse()),
		];
		return save(imported.value.records, pages, null);
	}

	return {
		get records() {
			return records;
		},
		get viewState() {
			return viewState;
		},
		update: (edit) =>
			inTurn(() => {
				const edited = edit(records);
				return edited.ok ? save(edited.value) : edited;
			}),
		log: (entry, options) => inTurn(() => log(entry, options?.isRunning)),
		findInterruptedRun: () =>
			inTurn(() => (interruptedId ? history.find(interruptedId) : null)),
		loadHistory: (newest) => inTurn(() => history.load(newest)),
		clearHistory: () => inTurn(() => save(records, [], null)),
		importBackup: (backup, mode) => inTurn(() => importBackup(backup, mode)),
		saveViewState(changes) {
			const next = { ...viewState, ...changes };
			const text = JSON.stringify(next);
			if (text === JSON.stringify(viewState)) return;
			viewState = next;
			storage.setItem(VIEW_KEY, text).catch(() => undefined);
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
