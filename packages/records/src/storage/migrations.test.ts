import { describe, expect, it } from 'vitest';
import { openRecordStore, readBackup, writeBackup } from '..';
import {
	contentsOf,
	first,
	format1Store,
	makeEntry,
	type MemoryStore,
	unwrap,
} from '../../testing';
import stored from '../../testing/stored-format-1.json';
import { SECTIONS } from '../model/records';
import { STORAGE_FORMAT } from './migrations';

const MANIFEST = 'plc-console/manifest';

const formatOf = (store: MemoryStore) =>
	JSON.parse(store.disk.get(MANIFEST) ?? '').version;

it('opens every record and setting that format 1 stored', async () => {
	const { body } = JSON.parse(stored[MANIFEST]);
	const { records, history, unreadable } = await contentsOf(format1Store());
	expect(records.preferences).toEqual(body.preferences);
	expect(unreadable).toBe(0);

	const opened = { ...records, history: [...history].reverse() };
	for (const section of SECTIONS.filter((name) => name !== 'preferences')) {
		const written = body.pages[section].flatMap(([id]: number[]) =>
			JSON.parse(format1Store().disk.get(`plc-console/page/${id}`) ?? ''),
		);
		expect(written).not.toEqual([]);
		expect(opened[section]).toMatchObject(written);
	}
});

// This fails when a schema gains a field without a migration.
it("gives format 1's records every field that the schemas have today", async () => {
	const { records, history } = await contentsOf(format1Store());
	const { text } = writeBackup({ records, history }, new Date(0));
	expect(unwrap(readBackup(text))).toStrictEqual({
		records,
		history,
		unknownFields: [],
	});
	expect(first(history)).toMatchObject({ ref: null, format: null });
});

it('upgrades once, without reading History, and logs after the old entries', async () => {
	const store = format1Store();
	const recordStore = unwrap(await openRecordStore(store));
	expect(formatOf(store)).toBe(STORAGE_FORMAT);
	expect(store.keysRead).not.toContain('plc-console/page/166');

	unwrap(await recordStore.log(makeEntry(0)));
	const restarted = store.restart();
	expect((await contentsOf(restarted)).history).toEqual([
		makeEntry(0),
		...(await contentsOf(format1Store())).history,
	]);
	expect(restarted.writes).toBe(0);
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
	it.each(['kill', 'killAfter', 'fail', 'failFromThen'] as const)(
		'opens whole after a %s at any write of the upgrade',
		async (fault) => {
			const undisturbed = format1Store(platform);
			const expected = await contentsOf(undisturbed);
			expect(undisturbed.writes).toBeGreaterThan(9);
			for (let write = 0; write < undisturbed.writes; write++) {
				const store = format1Store(platform);
				store.plan(fault, write);
				const { records } = unwrap(await openRecordStore(store));
				expect(records).toEqual(expected.records);
				if (formatOf(store) === 1)
					expect(Object.fromEntries(store.disk)).toMatchObject(stored);
				expect(await contentsOf(store.restart())).toEqual(expected);
			}
		},
	);
});

it('finishes an upgrade that failed with the next save', async () => {
	const store = format1Store();
	store.plan('failFromThen');
	const recordStore = unwrap(await openRecordStore(store));
	store.heal();
	unwrap(await recordStore.log(makeEntry(0)));
	expect(formatOf(store)).toBe(STORAGE_FORMAT);
	expect((await contentsOf(store.restart())).records).toEqual(
		recordStore.records,
	);
});
