import { fail, succeed, type Result } from '@plc/fatek';
import { LIMITS } from '../limits';
import type { HistoryEntry } from '../model/history-entry';
import { stepsByPreset, type Records } from '../model/records';
import { readViewState, type ViewState } from '../model/view-state';
import type { RecordProblem } from '../problem';
import { parseJson } from '../text';
import { HistoryPages, prunePages } from './history-pages';
import type { KeyValueStore } from './key-value-store';
import { listPages, MANIFEST_KEY, setAsideKey, VIEW_KEY } from './keys';
import { decodeManifest, EMPTY_MANIFEST, type Manifest } from './manifest';
import { adoptOrphans } from './orphans';
import { checksumOf, countRecords } from './page';
import { PageStore } from './page-store';
import { rebuild } from './rebuild';
import { readRecords, stageRecords } from './record-pages';
import { createRecordStore, type RecordStore } from './record-store';

/** What opening found to be lost. Nothing is written until `recover` is called. */
export type Damage = {
	code: 'storageDamaged';
	isManifestLost: boolean;
	/** How many records of each kind are missing. */
	missing: Partial<Record<keyof Records, number>>;
	/** Pages whose kind cannot be told, because the manifest is lost too. */
	unreadablePages: number;
	/** The names of the batches that are left without steps. */
	emptyBatches: string[];
	/** Sets the damage aside and opens the rest. `title` names the parents that have to be made up. */
	recover(
		title: string,
		now: Date,
	): Promise<Result<RecordStore, RecordProblem>>;
};

export type OpenResult = Result<
	RecordStore,
	{ code: 'storageReadFailed' | 'storageNewer' } | Damage
>;

/** What could be read from a damaged store. */
type Salvage = Pick<Damage, 'missing' | 'unreadablePages'> & {
	records: Records;
	setAside: number[];
	/** Oldest first. Given only if the manifest, which lists its pages, is lost. */
	history?: HistoryEntry[];
};

type Found = {
	storage: KeyValueStore;
	viewState: ViewState;
	manifest: Manifest;
	manifestText: string;
};

async function storeSalvage(found: Found, salvage: Salvage, adopted: Records) {
	const { storage, manifest, manifestText } = found;
	if (salvage.history && manifestText) {
		const name = `manifest-${checksumOf(manifestText)}`;
		await storage.setItem(setAsideKey(name), manifestText);
	}
	for (const id of salvage.setAside) await storage.setItem(setAsideKey(id), '');

	// Every page outlives a failed attempt, and no page's id is used again.
	const { ids, lastId } = await listPages(storage);
	const listed = Object.values(manifest.pages).flat();
	const kept = new Set([...ids, lastId, ...listed.map(([id]) => id)]);
	const pageStore = new PageStore(storage, manifest, manifestText, kept);
	const history = salvage.history
		? new HistoryPages(pageStore).stage(salvage.history)
		: manifest.pages.history;

	// The default retention must not prune what the lost settings kept.
	const { preferences } = adopted;
	const needed = salvage.missing.preferences ? countRecords(history) : 0;
	const historyMax =
		needed > preferences.historyMax
			? LIMITS.historyMax.max
			: preferences.historyMax;
	const records = { ...adopted, preferences: { ...preferences, historyMax } };

	const pages = stageRecords(pageStore, null, records);
	const isSaved =
		pages &&
		(await pageStore.commit({
			pages: { ...pages, history: prunePages(history, historyMax) },
			runningEntryId: manifest.runningEntryId,
		}));
	return isSaved
		? createRecordStore({ ...found, pageStore, records, isStored: true })
		: null;
}

function reportDamage(found: Found, salvage: Salvage): OpenResult {
	const { records, missing, unreadablePages } = salvage;
	const withSteps = new Set(records.steps.map((step) => step.presetId));
	return fail({
		code: 'storageDamaged',
		isManifestLost: salvage.history !== undefined,
		missing,
		unreadablePages,
		emptyBatches: records.presets
			.filter(({ id }) => missing.steps && !withSteps.has(id))
			.map(({ name }) => name),
		async recover(title, now) {
			const adopted = adoptOrphans(records, title, now);
			const recordStore = await storeSalvage(found, salvage, adopted).catch(
				() => null,
			);
			return recordStore
				? succeed(recordStore)
				: fail({ code: 'storageWriteFailed' });
		},
	});
}

async function openPages(found: Found, isFresh = false): Promise<OpenResult> {
	const { storage, manifest, manifestText } = found;
	const text = isFresh ? null : manifestText;
	const pageStore = new PageStore(storage, manifest, text);
	const { records, damaged } = await readRecords(pageStore);
	// Format 1 has no page of preferences, and spreads a batch over any pages.
	const isFormat1 = manifest.preferences !== undefined;
	if (isFormat1) records.steps = stepsByPreset(records.steps).flat();

	if (damaged.length === 0) {
		const isStored = manifest.pages.preferences.length > 0;
		const opened = createRecordStore({
			...found,
			pageStore,
			records,
			isStored,
		});
		// If this fails, the data stays in format 1 until the next save.
		if (isFormat1) await opened.update(succeed);
		return succeed(opened);
	}

	const missing: Damage['missing'] = {};
	const setAside = damaged.map(({ page }) => page[0]);
	for (const { section, page } of damaged)
		missing[section] = (missing[section] ?? 0) + page[1];
	if (isFormat1 && missing.steps) {
		records.steps = [];
		missing.steps = countRecords(manifest.pages.steps);
		setAside.push(...manifest.pages.steps.map(([id]) => id));
	}
	return reportDamage(found, {
		records,
		missing,
		setAside,
		unreadablePages: 0,
	});
}

async function open(storage: KeyValueStore): Promise<OpenResult> {
	const [text, view] = await Promise.all([
		storage.getItem(MANIFEST_KEY),
		storage.getItem(VIEW_KEY).catch(() => null),
	]);
	const found = {
		storage,
		viewState: readViewState(parseJson(view ?? '')),
		manifest: EMPTY_MANIFEST,
		manifestText: text ?? '',
	};
	const manifest = decodeManifest(found.manifestText);
	if (manifest === 'newer') return fail({ code: 'storageNewer' });
	if (manifest !== 'damaged') return openPages({ ...found, manifest });

	const { ids, lastId } = await listPages(storage);
	return text === null && lastId === 0
		? openPages(found, true)
		: reportDamage(found, await rebuild(storage, ids));
}

/** Reads the records but no history. It writes only to finish an upgrade. */
export const openRecordStore = (storage: KeyValueStore): Promise<OpenResult> =>
	open(storage).catch(() => fail({ code: 'storageReadFailed' }));
