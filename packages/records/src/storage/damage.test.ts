import { describe, expect, it } from 'vitest';
import {
	openRecordStore,
	readBackup,
	savePreset,
	saveProfile,
	setPreferences,
	writeBackup,
	type Damage,
	type Records,
} from '..';
import {
	contentsOf,
	copiesOf,
	first,
	format1Store,
	makeEntry,
	makeHistory,
	MemoryStore,
	SAMPLE,
	sampleWithHistory,
	storeHolding,
	unwrap,
} from '../../testing';
import { COLLECTIONS, stepsByPreset } from '../model/records';
import { checksumOf } from './page';

const MANIFEST = 'plc-console/manifest';
const NOW = new Date('2027-03-01T12:00:00Z');

async function damageIn(store: MemoryStore) {
	const opened = await openRecordStore(store);
	if (opened.ok) return null;
	expect(opened.error.code).toBe('storageDamaged');
	return opened.error as Damage;
}

/** Presses Continue if asked, and gives what the launch after that finds. */
async function recovered(store: MemoryStore) {
	const damage = await damageIn(store);
	if (damage) unwrap(await damage.recover('Recovered', NOW));
	return contentsOf(store.restart());
}

const keyHolding = (store: MemoryStore, text: string) =>
	first([...store.disk].filter(([, value]) => value.includes(text)))[0];

async function upgradedStore() {
	const store = format1Store();
	unwrap(await openRecordStore(store));
	return store.restart();
}

const HARMS: Record<string, (text: string) => string | null> = {
	lost: () => null,
	emptied: () => '',
	'cut short': (text) => text.slice(0, 40),
	'altered in one place': (text) =>
		text.replace(/\d(?=\D*$)|Gate/, (old) => (old === '7' ? '8' : '7')),
	'replaced by other JSON': () => '[]',
};

describe.each([
	['format 1', async () => format1Store()],
	["today's format", () => upgradedStore()],
])('in %s', (format, makeStore) => {
	it.each(Object.entries(HARMS))(
		'a page that is %s costs only its own records',
		async (_, harm) => {
			const start = await makeStore();
			const whole = await contentsOf(start.restart());
			for (const [key, text] of start.disk) {
				if (key === MANIFEST) continue;
				const store = start.restart();
				const harmed = harm(text);
				if (harmed === null) store.disk.delete(key);
				else store.disk.set(key, harmed);
				const onPage: { id?: string }[] = JSON.parse(text);
				const isLost = ({ id }: { id: string }) =>
					onPage.some((record) => record.id === id);

				const damage = await damageIn(store);
				if (damage) expect(store.writes).toBe(0);
				const { records, history, unreadable } = await recovered(store);
				expect(Object.values(damage?.missing ?? { unreadable })).toEqual([
					onPage.length,
				]);
				expect(store.disk.get(key) ?? null).toBe(harmed);

				for (const name of COLLECTIONS) {
					if (damage?.missing[name]) continue;
					expect(records[name]).toEqual(
						expect.arrayContaining<unknown>(whole.records[name]),
					);
				}
				expect(history).toEqual(
					whole.history.filter((entry) => !isLost(entry)),
				);
				expect(records.preferences).toMatchObject(
					damage?.missing.preferences
						? { confirmWrites: true, safetyAck: false }
						: whole.records.preferences,
				);
				unwrap(readBackup(writeBackup({ records, history }, NOW).text));
			}
		},
	);

	it.each(Object.entries(HARMS))(
		'a manifest that is %s costs no record',
		async (_, harm) => {
			const store = await makeStore();
			const whole = await contentsOf(store.restart());
			const harmed = harm(store.disk.get(MANIFEST) ?? '');
			if (harmed === null) store.disk.delete(MANIFEST);
			else store.disk.set(MANIFEST, harmed);

			// Format 1 kept the preferences in the manifest.
			const keepsSettings = format !== 'format 1';
			expect(await damageIn(store)).toMatchObject({
				isManifestLost: true,
				missing: { preferences: keepsSettings ? 0 : 1 },
			});
			expect(store.writes).toBe(0);
			const preferences = keepsSettings
				? whole.records.preferences
				: {
						...SAMPLE.records.preferences,
						confirmWrites: true,
						safetyAck: false,
					};
			expect(await recovered(store)).toEqual({
				...whole,
				records: { ...whole.records, preferences },
			});
			if (harmed) expect([...store.disk.values()]).toContain(harmed);
		},
	);
});

describe('a batch is whole or has no steps', () => {
	const preset = first(SAMPLE.records.presets);
	const presets = copiesOf(preset, 40);
	const stepsOf = (presetId: string, count: number) =>
		copiesOf({ ...first(SAMPLE.records.steps), id: presetId, presetId }, count);
	// In turns, as a hand-edited file may have them.
	const steps = presets
		.flatMap(({ id }) => stepsOf(id, 90))
		.sort((one, other) => one.position - other.position);
	const backup = {
		records: { ...SAMPLE.records, presets, steps, devices: [] },
		history: [],
	};

	it('whichever page of steps is lost, after any edits', async () => {
		const start = await storeHolding(backup);
		const recordStore = unwrap(await openRecordStore(start));
		for (const each of presets.slice(10, 20))
			unwrap(
				await recordStore.update((all) =>
					savePreset(all, each, stepsOf(each.id, 100)),
				),
			);
		const whole = stepsByPreset(recordStore.records.steps);
		const pages = [...start.disk].filter(([, text]) => text.includes('"op"'));
		expect(pages.length).toBeGreaterThan(2);
		for (const [key, text] of pages) {
			const store = start.restart();
			store.disk.delete(key);
			const left = whole.filter((own) => !text.includes(`"${first(own).id}"`));
			expect((await damageIn(store))?.emptyBatches).toHaveLength(
				40 - left.length,
			);
			expect((await recovered(store)).records.steps).toEqual(left.flat());
		}
	});

	it('when format 1 spread it over a page that is lost', async () => {
		const store = format1Store();
		const { body } = JSON.parse(store.disk.get(MANIFEST) ?? '');
		body.pages.steps.push([999, 2, 0]);
		const checksum = checksumOf(JSON.stringify(body));
		store.disk.set(MANIFEST, JSON.stringify({ version: 1, checksum, body }));
		expect(await damageIn(store)).toMatchObject({
			missing: { steps: 12 },
			emptyBatches: ['Start-up', 'Pulse M1'],
		});
		expect((await recovered(store)).records.steps).toEqual([]);
		expect(keyHolding(store, 'start-0')).toBe('plc-console/page/19');
	});
});

it('weakens no guard and mixes no batch if the manifest is lost after a killed save', async () => {
	const start = await upgradedStore();
	const setUp = unwrap(await openRecordStore(start));
	await setUp.update((all) => setPreferences(all, { confirmWrites: true }));
	const disarm = (all: Records) => {
		const kiln = first(all.profiles.filter(({ readOnly }) => readOnly));
		const writable = unwrap(saveProfile(all, { ...kiln, readOnly: false }));
		const unasked = unwrap(setPreferences(writable, { confirmWrites: false }));
		return savePreset(unasked, first(all.presets), all.steps.slice(1, 3));
	};
	// The save writes three pages and then the manifest.
	for (let write = 0; write <= 3; write++) {
		const killed = start.restart();
		killed.plan('kill', write);
		await unwrap(await openRecordStore(killed)).update(disarm);
		const store = killed.restart();
		store.disk.delete(MANIFEST);
		const { records } = await recovered(store);
		expect(records.profiles).toEqual(setUp.records.profiles);
		expect(records.preferences.confirmWrites).toBe(true);
		const left = records.steps.filter(({ presetId }) => presetId === 'start');
		expect(left).toEqual(write < 2 ? setUp.records.steps.slice(0, 7) : []);
	}
});

it('ties no recovered watchlist or batch to the active profile', async () => {
	const store = await upgradedStore();
	store.disk.delete(keyHolding(store, 'Any line'));
	store.disk.delete(keyHolding(store, 'Pulse M1'));
	const { watchlists, presets } = (await recovered(store)).records;
	expect(
		[...watchlists, ...presets].map(({ name, profileId }) => [name, profileId]),
	).toEqual([
		['Recovered 1', 'lost'],
		['Recovered 2', 'lost'],
		['Recovered 3', 'lost'],
		['Recovered 1', 'line'],
		['Recovered 2', 'lost'],
	]);
});

it('prunes no History for want of the retention setting', async () => {
	const store = await storeHolding(sampleWithHistory(makeHistory(2500)));
	store.disk.delete(keyHolding(store, 'historyMax'));
	expect((await recovered(store)).history).toHaveLength(2500);
});

it('keeps a page that it set aside, and does not read it when it rebuilds', async () => {
	const store = await upgradedStore();
	const key = keyHolding(store, 'Chiller');
	const altered =
		store.disk.get(key)?.replace('"address":10', '"address":18') ?? '';
	store.disk.set(key, altered);
	await recovered(store);
	unwrap(await unwrap(await openRecordStore(store)).log(makeEntry(0)));
	store.disk.delete(MANIFEST);
	expect((await recovered(store)).records.devices).toEqual([]);
	expect(store.disk.get(key)).toBe(altered);
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
	it.each(['kill', 'killAfter', 'fail', 'failFromThen'] as const)(
		'Continue can be pressed again after a %s at any write',
		async (fault) => {
			for (const lost of ['"checksum"', 'Filler']) {
				const start = await storeHolding(SAMPLE, new MemoryStore({ platform }));
				start.disk.delete(keyHolding(start, lost));
				const undisturbed = start.restart();
				const expected = JSON.stringify(await recovered(undisturbed));
				for (let write = 0; write < undisturbed.writes; write++) {
					const store = start.restart();
					store.plan(fault, write);
					await (await damageIn(store))?.recover('Recovered', NOW);
					expect(JSON.stringify(await recovered(store.restart()))).toBe(
						expected,
					);
				}
			}
		},
	);
});
