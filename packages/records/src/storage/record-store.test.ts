import { fail, makeRef, succeed } from '@plc/fatek';
import { describe, expect, it, vi } from 'vitest';
import {
	DEFAULT_VIEW_STATE,
	deleteDevice,
	deleteSite,
	EMPTY_RECORDS,
	openRecordStore,
	saveSite,
	setPreferences,
	type Records,
	type Site,
} from '..';
import {
	contentsOf,
	copiesOf,
	first,
	makeEntry,
	makeHistory,
	MemoryStore,
	SAMPLE,
	sampleWithHistory,
	storeHolding,
	unwrap,
} from '../../testing';

const MANIFEST = 'plc-console/manifest';

const addSite = (id: string) => (records: Records) =>
	saveSite(records, { id, name: id, note: '' });

/** About 3 KB as JSON. */
const LARGE_SITE = { id: 'site', name: 'Site', note: '\u0001'.repeat(500) };

const holdingSites = (count: number) => ({
	records: { ...EMPTY_RECORDS, sites: copiesOf(LARGE_SITE, count) },
	history: [],
});

function alter(store: MemoryStore, from: string, to: string) {
	const holders = [...store.disk].filter(([, text]) => text.includes(from));
	const [key, text] = first(holders);
	store.disk.set(key, text.replace(from, to));
	return key;
}

describe('opening', () => {
	it('finds nothing on a fresh install, and writes nothing', async () => {
		const store = new MemoryStore();
		expect(unwrap(await openRecordStore(store)).records).toEqual(EMPTY_RECORDS);
		expect(store.writes).toBe(0);
	});

	it('reads no history until asked, and then reads it once', async () => {
		const store = await storeHolding(sampleWithHistory(makeHistory(1000)));
		const recordStore = unwrap(await openRecordStore(store));
		const read = store.keysRead.map((key) => store.disk.get(key));
		expect(read.join()).not.toContain('Read D0');

		const { entries } = await recordStore.loadHistory();
		expect(entries).toEqual(makeHistory(1000));
		const reads = store.keysRead.length;
		expect(first((await recordStore.loadHistory()).entries)).toBe(
			first(entries),
		);
		expect(store.keysRead).toHaveLength(reads);
	});

	it('reports a newer format, and writes nothing', async () => {
		const store = await storeHolding(SAMPLE);
		store.disk.set(MANIFEST, '{"version":999}');
		expect(await openRecordStore(store)).toEqual(
			fail({ code: 'storageNewer' }),
		);
		expect(store.writes).toBe(0);
	});

	it('reports a store that cannot be read at all', async () => {
		const store = await storeHolding(SAMPLE);
		vi.spyOn(store, 'getItem').mockRejectedValue(new Error('Locked'));
		expect(await openRecordStore(store)).toEqual(
			fail({ code: 'storageReadFailed' }),
		);
	});

	it('works round a damaged page of history, and leaves it alone', async () => {
		const store = await storeHolding(sampleWithHistory(makeHistory(300)));
		const key = alter(store, makeEntry(299).id, 'damaged');
		const damaged = store.disk.get(key);
		const recordStore = unwrap(await openRecordStore(store));
		unwrap(await recordStore.update(addSite('yard')));
		unwrap(await recordStore.log(makeEntry(300)));
		unwrap(await recordStore.importBackup(SAMPLE, 'merge'));

		const { history, unreadable } = await contentsOf(store.restart());
		expect(first(history)).toEqual(makeEntry(300));
		expect(unreadable).toBeGreaterThan(0);
		expect(history.length + unreadable).toBe(302);
		expect(store.disk.get(key)).toBe(damaged);
	});
});

describe('updating', () => {
	it('applies overlapping calls in order, past one that throws', async () => {
		const store = new MemoryStore();
		const recordStore = unwrap(await openRecordStore(store));
		const calls = [
			recordStore.update(addSite('a')),
			recordStore.update(() => {
				throw new Error('A bug in an edit');
			}),
			recordStore.log(makeEntry(0)),
			recordStore.update(addSite('b')),
		];
		expect(recordStore.records.sites).toEqual([]);
		await Promise.allSettled(calls);
		const { records, history } = await contentsOf(store.restart());
		expect(records.sites.map(({ id }) => id)).toEqual(['a', 'b']);
		expect(history).toEqual([makeEntry(0)]);
	});

	it('writes only the collection that changed', async () => {
		const store = await storeHolding(SAMPLE);
		const recordStore = unwrap(await openRecordStore(store));
		const setItem = vi.spyOn(store, 'setItem');
		await recordStore.update((records) => deleteDevice(records, 'gone'));
		await recordStore.update((records) => deleteDevice(records, 'pump'));
		expect(setItem.mock.calls).toEqual([
			[expect.any(String), JSON.stringify(recordStore.records.devices)],
			[MANIFEST, expect.any(String)],
		]);
	});

	it('writes only the pages that changed, and leaves other records as they were', async () => {
		const store = await storeHolding(holdingSites(1000));
		const recordStore = unwrap(await openRecordStore(store));
		const before = recordStore.records;
		unwrap(await recordStore.update(addSite('site/500')));
		expect(store.bytesWritten).toBeLessThan(2 * 256 * 1024);
		expect(recordStore.records.devices).toBe(before.devices);
		expect(
			recordStore.records.sites.filter(
				(site, index) => site !== before.sites[index],
			),
		).toEqual([{ id: 'site/500', name: 'site/500', note: '' }]);
	});

	it('reads back any sequence of edits to a collection of many pages', async () => {
		const store = await storeHolding(holdingSites(400));
		const recordStore = unwrap(await openRecordStore(store));
		for (let turn = 0; turn < 60; turn++) {
			const id = `site/${(turn * 83) % 450}`;
			const edits = [
				addSite(id),
				(records: Records) => deleteSite(records, id),
				(records: Records) => saveSite(records, { ...LARGE_SITE, id }),
			];
			unwrap(await recordStore.update(first(edits.slice(turn % 3))));
			expect((await contentsOf(store)).records).toEqual(recordStore.records);
		}
	});

	it('packs part-full pages before it calls the storage full', async () => {
		const store = await storeHolding(holdingSites(5000));
		const recordStore = unwrap(await openRecordStore(store));
		const withSites = (edit: (sites: Site[]) => Site[]) =>
			recordStore.update((records) =>
				succeed({ ...records, sites: edit(records.sites) }),
			);
		// Empties every other page but for one record, so that none can merge.
		const page = first(
			[...store.disk.values()].filter((text) => text[0] === '['),
		);
		const size = (JSON.parse(page) as Site[]).length;
		unwrap(
			await withSites((sites) =>
				sites.filter((_, index) => index % (2 * size) <= size),
			),
		);
		const added = copiesOf({ ...LARGE_SITE, id: 'more' }, 2000);
		unwrap(await withSites((sites) => [...sites, ...added]));
		expect((await contentsOf(store)).records).toEqual(recordStore.records);
	});

	it('tells listeners what changed, once it is stored', async () => {
		const store = await storeHolding(sampleWithHistory(makeHistory(600)));
		const recordStore = unwrap(await openRecordStore(store));
		const listener = vi.fn();
		const unsubscribe = recordStore.subscribe(listener);
		store.plan('fail');
		await recordStore.update(addSite('refused'));
		await recordStore.update(addSite('yard'));
		await recordStore.log(makeEntry(600));
		await recordStore.update((all) => setPreferences(all, { historyMax: 500 }));
		unsubscribe();
		await recordStore.clearHistory();
		expect(listener.mock.calls.flat()).toEqual([
			{ records: true, history: false },
			{ records: false, history: true },
			{ records: true, history: true },
		]);
	});

	it("spreads a collection over values that Android can read, up to a backup's size", async () => {
		const store = await storeHolding(holdingSites(1000));
		const recordStore = unwrap(await openRecordStore(store));
		expect(recordStore.records).toEqual(holdingSites(1000).records);
		expect(await recordStore.importBackup(holdingSites(6000), 'merge')).toEqual(
			fail({ code: 'storageFull' }),
		);
	});
});

describe('the view state', () => {
	const query = { start: makeRef('X', 8), count: 24, format: 'BIN' } as const;

	it('survives a restart for one short write, and none if it is unchanged', async () => {
		const store = await storeHolding(SAMPLE);
		const recordStore = unwrap(await openRecordStore(store));
		recordStore.saveViewState({ query, isLive: false });
		recordStore.saveViewState({ isLive: false });
		expect(store.writes).toBe(1);
		expect(unwrap(await openRecordStore(store.restart())).viewState).toEqual({
			...DEFAULT_VIEW_STATE,
			query,
			isLive: false,
		});
	});

	it.each([
		['{"tab', {}],
		['{"tab":"sites","query":{"count":900}}', { tab: 'sites' }],
	])('takes its defaults for what is damaged in %s', async (text, kept) => {
		const store = await storeHolding(SAMPLE);
		store.disk.set('plc-console/view', text);
		expect(unwrap(await openRecordStore(store)).viewState).toEqual({
			...DEFAULT_VIEW_STATE,
			...kept,
		});
	});
});
