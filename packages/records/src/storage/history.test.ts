import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
	isEntryOf,
	openRecordStore,
	setPreferences,
	type HistoryEntry,
} from '..';
import {
	contentsOf,
	first,
	longestFields,
	makeEntry,
	makeHistory,
	MemoryStore,
	SAMPLE,
	sampleWithHistory,
	storeHolding,
	unwrap,
} from '../../testing';

it('stays at 500 entries, losing the oldest, when one more is logged', async () => {
	const store = await storeHolding(sampleWithHistory(makeHistory(500), 500));
	const recordStore = unwrap(await openRecordStore(store));
	unwrap(await recordStore.log(makeEntry(500)));
	const expected = makeHistory(501).slice(0, 500);
	expect((await recordStore.loadHistory()).entries).toEqual(expected);
	expect((await contentsOf(store.restart())).history).toEqual(expected);
});

it('shows a change as unknown if the app is killed after sending it', async () => {
	const store = new MemoryStore();
	const recordStore = unwrap(await openRecordStore(store));
	const pending = makeEntry(0, {
		kind: 'write',
		ok: false,
		outcome: 'unknown',
	});
	unwrap(await recordStore.log(pending));
	store.plan('kill');
	await recordStore.log({ ...pending, ok: true, outcome: 'confirmed' });
	expect((await contentsOf(store.restart())).history).toEqual([pending]);
});

it('replaces an entry in its place, pages later', async () => {
	const store = new MemoryStore();
	const recordStore = unwrap(await openRecordStore(store));
	for (const entry of makeHistory(300).reverse()) await recordStore.log(entry);
	const settled = makeEntry(0, longestFields('閥'));
	unwrap(await recordStore.log(settled));
	expect((await contentsOf(store.restart())).history).toEqual([
		...makeHistory(300).slice(0, -1),
		settled,
	]);
});

it('fits long texts and a measured duration to the limits', async () => {
	const recordStore = unwrap(await openRecordStore(new MemoryStore()));
	const long = { summary: '🏭'.repeat(201), error: 'e'.repeat(121) };
	unwrap(await recordStore.log(makeEntry(0, { ...long, durationMs: 13.6 })));
	expect(first((await recordStore.loadHistory()).entries)).toMatchObject({
		summary: `${'🏭'.repeat(199)}…`,
		error: `${'e'.repeat(119)}…`,
		durationMs: 14,
	});
});

it('refuses an entry that a backup could not bring back', async () => {
	const recordStore = unwrap(await openRecordStore(new MemoryStore()));
	expect((await recordStore.log(makeEntry(0, { at: 'today' }))).ok).toBe(false);
});

it.each([
	['usual entries', {}, 150],
	['the longest entries', longestFields('\u0001'), 25],
])('writes at most 64 KB to log among 10,000 %s', async (_, fields, count) => {
	const history = makeHistory(10_000, fields);
	const store = await storeHolding(sampleWithHistory(history));
	const recordStore = unwrap(await openRecordStore(store));
	for (let number = 10_000; number < 10_000 + count; number++) {
		const before = store.bytesWritten;
		unwrap(await recordStore.log(makeEntry(number, fields)));
		expect(store.bytesWritten - before).toBeLessThanOrEqual(64_000);
	}
});

it('behaves as a plain list under any mix of commands', async () => {
	const command = fc.constantFrom(
		...(['log', 'log', 'settle', 'settle', 'restart', 'clear'] as const),
		500,
		520,
	);
	// Long entries fill a page every few commands.
	const long = longestFields('\u0001');
	const start = await storeHolding(sampleWithHistory(makeHistory(510), 520));
	await fc.assert(
		fc.asyncProperty(
			fc.array(fc.tuple(command, fc.nat()), { minLength: 30, maxLength: 40 }),
			async (commands) => {
				let store = start.restart();
				let recordStore = unwrap(await openRecordStore(store));
				let expected = makeHistory(510);
				let logged: HistoryEntry[] = [];
				for (const [index, [kind, pick]] of commands.entries()) {
					if (kind === 'restart') {
						store = store.restart();
						recordStore = unwrap(await openRecordStore(store));
						logged = [];
					} else if (kind === 'clear') {
						if (pick % 4 > 0) continue;
						unwrap(await recordStore.clearHistory());
						expected = [];
					} else if (typeof kind === 'number') {
						const changes = { historyMax: kind };
						unwrap(
							await recordStore.update((all) => setPreferences(all, changes)),
						);
					} else {
						const earlier = kind === 'settle' && logged[pick % logged.length];
						const entry = earlier
							? { ...earlier, ...long, before: pick }
							: makeEntry(1000 + index, pick % 2 ? long : {});
						unwrap(await recordStore.log(entry));
						logged.push(entry);
						const at = expected.findIndex(({ id }) => id === entry.id);
						expected.splice(Math.max(at, 0), at < 0 ? 0 : 1, entry);
					}
					expected = expected.slice(
						0,
						recordStore.records.preferences.historyMax,
					);
				}
				expect((await recordStore.loadHistory()).entries).toEqual(expected);
				expect((await contentsOf(store.restart())).history).toEqual(expected);
			},
		),
		{ numRuns: 25 },
	);
});

it('finds a batch that was killed, from the newest pages alone, until it is logged again', async () => {
	const store = await storeHolding(sampleWithHistory(makeHistory(3000)));
	const running = unwrap(await openRecordStore(store));
	const run = makeEntry(3000, { kind: 'batch', summary: 'Step 1 done' });
	await running.log({ ...run, summary: 'Started' }, { isRunning: true });
	await running.log(run, { isRunning: true });
	await running.log(makeEntry(3001));
	expect(await running.findInterruptedRun()).toBeNull();

	const restarted = store.restart();
	const next = unwrap(await openRecordStore(restarted));
	const reads = restarted.keysRead.length;
	expect(await next.findInterruptedRun()).toEqual(run);
	expect(restarted.keysRead.length - reads).toBeLessThanOrEqual(2);

	const ended = { ...run, summary: 'Interrupted' };
	unwrap(await next.log(ended));
	expect(await next.findInterruptedRun()).toBeNull();
	const last = unwrap(await openRecordStore(restarted.restart()));
	expect(await last.findInterruptedRun()).toBeNull();
	expect((await last.loadHistory()).entries.slice(0, 3)).toEqual([
		makeEntry(3001),
		ended,
		makeEntry(2999),
	]);
});

it("finds a profile's entries from before a rename, and no namesake's", () => {
	const profile = { ...first(SAMPLE.records.profiles), name: 'Renamed' };
	const isOwn = (fields: Partial<HistoryEntry>) =>
		isEntryOf(makeEntry(0, fields), profile);
	expect(isOwn({ profileId: profile.id, port: 9 })).toBe(true);
	expect(isOwn({ profileId: null })).toBe(true);
	expect(isOwn({ profileId: null, port: 9 })).toBe(false);
	expect(isOwn({ profileId: 'other', profileName: 'Renamed' })).toBe(false);
});

it('gives the newest of 10,000 entries from the newest pages alone', async () => {
	const history = makeHistory(10_000);
	const store = (await storeHolding(sampleWithHistory(history))).restart();
	const recordStore = unwrap(await openRecordStore(store));
	const reads = store.keysRead.length;
	expect(await recordStore.loadHistory(50)).toEqual({
		entries: history.slice(0, 50),
		unreadable: 0,
		older: 9950,
	});
	expect(store.keysRead.length - reads).toBeLessThanOrEqual(2);
	expect((await recordStore.loadHistory()).entries).toEqual(history);
});
