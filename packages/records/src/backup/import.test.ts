import { fail } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import {
	EMPTY_RECORDS,
	openRecordStore,
	previewImport,
	type Backup,
	type ImportMode,
	type Preferences,
	type Profile,
	type Records,
} from '..';
import {
	copiesOf,
	first,
	makeEntry,
	makeHistory,
	SAMPLE,
	sampleWithHistory,
	storeHolding,
	unwrap,
} from '../../testing';
import { applyImport } from './import';

const { records } = SAMPLE;
const profile = first(records.profiles);
const active = { ...profile, isActive: true };
const step = first(records.steps);

const sampleWith = (changes: Partial<Records>): Backup => ({
	...SAMPLE,
	records: { ...records, ...changes },
});
const preferring = (changes: Partial<Preferences>) => ({
	preferences: { ...records.preferences, ...changes },
});
const importing =
	(mode: ImportMode) => (own: Partial<Records>, file: Partial<Records>) =>
		unwrap(applyImport(sampleWith(own), sampleWith(file), mode)).records;

describe.each(['merge', 'replace'] as const)('%s', (mode) => {
	const imported = importing(mode);

	it('never switches the active profile', () => {
		const file = { profiles: [profile, { ...active, id: 'second' }] };
		const flags = (own: Partial<Records>) =>
			imported(own, file).profiles.map(({ isActive }) => isActive);
		expect(flags({ profiles: [active] })).toEqual([true, false]);
		expect(flags({ profiles: [] })).toEqual([false, false]);
	});

	it('deactivates a profile whose address it changes, and previews that', () => {
		const own = sampleWith({ profiles: [active] });
		const file = sampleWith({ profiles: [{ ...active, station: 2 }] });
		expect(unwrap(previewImport(own, file, mode))).toMatchObject({
			addressChanges: [{ from: active, to: { station: 2, isActive: false } }],
			deactivated: active,
		});
	});

	it("takes no test result from the file, and keeps this device's", () => {
		const passed = { ...profile, lastTestOk: true, lastTestMs: 9 };
		const resultOf = (own: Profile[], file: Profile) =>
			first(imported({ profiles: own }, { profiles: [file] }).profiles)
				.lastTestOk;
		expect(resultOf([], passed)).toBeNull();
		expect(resultOf([passed], profile)).toBe(true);
		expect(resultOf([passed], { ...passed, port: 9 })).toBeNull();
	});

	it('previews the settings as they will be, not as the file has them', () => {
		const file = sampleWith(
			preferring({ zoneRefreshSec: 5, confirmWrites: false }),
		);
		expect(unwrap(previewImport(SAMPLE, file, mode)).settings.to).toEqual({
			...records.preferences,
			zoneRefreshSec: 5,
		});
	});

	it('neither acknowledges the safety notice nor withdraws that', () => {
		for (const safetyAck of [true, false]) {
			const file = preferring({ safetyAck: !safetyAck });
			const { preferences } = imported(preferring({ safetyAck }), file);
			expect(preferences.safetyAck).toBe(safetyAck);
		}
	});

	it.each([
		[true, false, true],
		[false, true, true],
		[false, false, false],
	])(
		'makes a guard that is %s here and %s in the file %s',
		(here, there, on) => {
			const guarded = (flag: boolean) => ({
				...preferring({ confirmWrites: flag }),
				profiles: [{ ...profile, readOnly: flag }],
			});
			expect(imported(guarded(here), guarded(there))).toMatchObject(
				guarded(on),
			);
		},
	);

	it('keeps a PLC read-only under a new id, but no other PLC', () => {
		const { profiles } = imported(
			{ profiles: [{ ...profile, readOnly: true }] },
			{
				profiles: [
					{ ...profile, id: 'same PLC' },
					{ ...profile, id: 'other PLC', station: 2 },
				],
			},
		);
		expect(profiles.slice(-2).map(({ readOnly }) => readOnly)).toEqual([
			true,
			false,
		]);
	});

	it("replaces a preset's steps whole", () => {
		const steps = [{ ...step, id: 'only' }];
		expect(imported({}, { steps }).steps).toEqual(steps);
	});

	it('sorts the history and keeps the newest that fit', () => {
		const file = sampleWithHistory(makeHistory(600).reverse(), 500);
		const own = sampleWithHistory([], 500);
		expect(unwrap(applyImport(own, file, mode)).history).toEqual(
			makeHistory(600).slice(0, 500),
		);
	});
});

describe('merge alone', () => {
	const merged = importing('merge');

	it('replaces matching ids and keeps the rest', () => {
		const mine = { ...profile, id: 'mine' };
		const renamed = { ...profile, name: 'Renamed' };
		expect(
			merged({ profiles: [profile, mine] }, { profiles: [renamed] }).profiles,
		).toEqual([renamed, mine]);
	});

	it('never lowers the retention', () => {
		const { preferences } = merged({}, preferring({ historyMax: 500 }));
		expect(preferences.historyMax).toBe(2000);
	});

	const item = first(records.watchItems);
	const preset = first(records.presets);

	it.each<[string, Partial<Records>]>([
		['tooManyItems', { watchItems: copiesOf(item, 62) }],
		[
			'presetOnOtherProfile',
			{ presets: [{ ...preset, profileId: 'other' }], devices: [] },
		],
		[
			'duplicateId',
			{
				presets: [{ ...preset, id: 'other' }],
				steps: [{ ...step, presetId: 'other' }],
				devices: [],
			},
		],
	])('changes nothing if the result would fail with %s', async (code, part) => {
		const store = await storeHolding(SAMPLE);
		const recordStore = unwrap(await openRecordStore(store));
		const file = sampleWith(part);
		const refusal = fail({ code: 'backupRecord', problem: { code } });
		expect(previewImport(SAMPLE, file, 'merge')).toMatchObject(refusal);
		expect(await recordStore.importBackup(file, 'merge')).toMatchObject(
			refusal,
		);
		expect(store.writes).toBe(0);
		expect(previewImport(SAMPLE, file, 'replace').ok).toBe(true);
	});
});

it('previews what each mode adds, replaces and removes', () => {
	const own = sampleWith({ profiles: [active] });
	const sites = [...records.sites, { id: 'yard', name: 'Yard', note: '' }];
	const file = {
		records: { ...EMPTY_RECORDS, sites },
		history: [makeEntry(1)],
	};
	const same = {
		added: { sites: 1, history: 1 },
		replaced: { sites: 1 },
		addressChanges: [],
		settings: { from: records.preferences, to: records.preferences },
	};
	expect(unwrap(previewImport(own, file, 'merge'))).toEqual({
		...same,
		removed: {},
		deactivated: null,
		hasActiveProfile: true,
	});
	expect(unwrap(previewImport(own, file, 'replace'))).toEqual({
		...same,
		removed: {
			profiles: 1,
			watchlists: 1,
			watchItems: 3,
			presets: 1,
			steps: 3,
			zones: 1,
			devices: 4,
			history: 1,
		},
		deactivated: active,
		hasActiveProfile: false,
	});
});
