import { fail } from '@plc/fatek';
import { beforeAll, describe, expect, it } from 'vitest';
import {
	deleteSite,
	EMPTY_RECORDS,
	openRecordStore,
	setPreferences,
	type EditResult,
	type RecordStore,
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
	type Platform,
} from '../../testing';

const other = {
	records: {
		...SAMPLE.records,
		profiles: copiesOf(first(SAMPLE.records.profiles), 2),
	},
	history: makeHistory(150, { summary: 'Read R7' }),
};

type Scenario = {
	name: string;
	freshInstall?: true;
	save(recordStore: RecordStore): Promise<EditResult>;
};

const SCENARIOS: Scenario[] = [
	{
		name: 'an import into a fresh install',
		freshInstall: true,
		save: (recordStore) => recordStore.importBackup(other, 'replace'),
	},
	{
		name: 'Replace all',
		save: (recordStore) => recordStore.importBackup(other, 'replace'),
	},
	{
		name: 'Merge',
		save: (recordStore) => recordStore.importBackup(other, 'merge'),
	},
	{
		name: 'a cascading delete',
		save: (recordStore) =>
			recordStore.update((records) => deleteSite(records, 'plant')),
	},
	{
		name: 'a prune by lowering the retention',
		save: (recordStore) =>
			recordStore.update((records) =>
				setPreferences(records, { historyMax: 500 }),
			),
	},
	{
		name: 'a prune by logging',
		save: (recordStore) => recordStore.log(makeEntry(700)),
	},
	{ name: 'Clear all', save: (recordStore) => recordStore.clearHistory() },
];

/** Runs the save once undisturbed, to learn its writes and its result. */
async function rehearse(platform: Platform, { freshInstall, save }: Scenario) {
	const empty = new MemoryStore({ platform });
	const start = freshInstall
		? empty
		: await storeHolding(sampleWithHistory(makeHistory(700), 700), empty);
	const end = start.restart();
	unwrap(await save(unwrap(await openRecordStore(end))));
	const before = await contentsOf(start);
	const after = await contentsOf(end);
	expect(after).not.toEqual(before);
	return { start, end, before, after };
}

/** The same few values are expected thousands of times. */
const expectedTexts = new WeakMap<object, string>();
function isOneOf(found: unknown, ...expected: object[]) {
	for (const value of expected)
		if (!expectedTexts.has(value))
			expectedTexts.set(value, JSON.stringify(value));
	return expected
		.map((value) => expectedTexts.get(value))
		.includes(JSON.stringify(found));
}

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
	describe.each(SCENARIOS)('$name', (scenario) => {
		let rehearsal;
		beforeAll(async () => {
			rehearsal = await rehearse(platform, scenario);
		});

		it.each(['kill', 'killAfter'] as const)(
			'is wholly old or wholly new after a %s at any write',
			async (fault) => {
				const { start, end, before, after } = rehearsal;
				for (let write = 0; write < end.writes; write++) {
					const store = start.restart();
					store.plan(fault, write);
					await scenario.save(unwrap(await openRecordStore(store)));

					const restarted = store.restart();
					const found = await contentsOf(restarted);
					expect(isOneOf(found, before, after)).toBe(true);

					// The next save clears away whatever the killed one left.
					const recordStore = unwrap(await openRecordStore(restarted));
					const blank = { records: EMPTY_RECORDS, history: [] };
					unwrap(await recordStore.importBackup(blank, 'replace'));
					// The manifest and the preferences.
					expect(restarted.disk.size).toBe(2);
				}
			},
		);

		it.each(['fail', 'failFromThen'] as const)(
			'does what it reports after a %s at any write',
			async (fault) => {
				const { start, end, before, after } = rehearsal;
				for (let write = 0; write < end.writes; write++) {
					const store = start.restart();
					store.plan(fault, write);
					const recordStore = unwrap(await openRecordStore(store));
					const saved = await scenario.save(recordStore);
					if (!saved.ok)
						expect(saved).toEqual(fail({ code: 'storageWriteFailed' }));

					const expected = saved.ok ? after : before;
					expect(recordStore.records).toEqual(expected.records);
					const { entries } = await recordStore.loadHistory();
					expect(isOneOf(entries, expected.history)).toBe(true);
					// Opening again in the same process meets iOS's cache.
					expect(isOneOf(await contentsOf(store), expected)).toBe(true);
					expect(isOneOf(await contentsOf(store.restart()), expected)).toBe(
						true,
					);

					store.heal();
					if (!saved.ok) unwrap(await scenario.save(recordStore));
					expect(isOneOf(await contentsOf(store.restart()), after)).toBe(true);
				}
			},
		);
	});
});

it('never lets a failed save reach the disk with a later write on iOS', async () => {
	const store = await storeHolding(
		SAMPLE,
		new MemoryStore({ platform: 'ios' }),
	);
	const recordStore = unwrap(await openRecordStore(store));
	store.plan('failFromThen');
	await recordStore.update((records) =>
		setPreferences(records, { zoneView: 'grid' }),
	);
	store.heal();
	await store.setItem('another library', 'short');
	const { records } = await contentsOf(store.restart());
	expect(records.preferences.zoneView).toBe('list');
});

it('keeps its manifest on iOS if killed while a long one shrinks', async () => {
	const backup = sampleWithHistory(makeHistory(10_000));
	const store = await storeHolding(
		backup,
		new MemoryStore({ platform: 'ios' }),
	);
	const recordStore = unwrap(await openRecordStore(store));
	store.plan('kill');
	await recordStore.clearHistory();
	expect((await contentsOf(store.restart())).history).toHaveLength(10_000);
});

it('gives back the room of a save that did not fit', async () => {
	const small = new MemoryStore({ totalBytes: 100_000 });
	const store = await storeHolding(SAMPLE, small);
	const disk = new Map(store.disk);
	const recordStore = unwrap(await openRecordStore(store));
	expect(
		await recordStore.importBackup(
			sampleWithHistory(makeHistory(1000)),
			'merge',
		),
	).toEqual(fail({ code: 'storageWriteFailed' }));
	expect(store.disk).toEqual(disk);
	expect((await recordStore.log(makeEntry(1))).ok).toBe(true);
});
