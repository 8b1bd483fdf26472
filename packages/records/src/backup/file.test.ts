import { fail, makeRef, succeed } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import {
	deletePreset,
	deleteProfile,
	MAX_BACKUP_BYTES,
	readBackup,
	writeBackup,
	type Backup,
} from '..';
import {
	contentsOf,
	copiesOf,
	first,
	longestFields,
	makeHistory,
	SAMPLE,
	SAMPLE_TEXT,
	sampleWithHistory,
	storeHolding,
	unwrap,
} from '../../testing';
import sampleFile from '../../testing/sample-backup.json';

const NOW = new Date('2027-03-01T12:00:00Z');

const readWith = (sections: object) =>
	readBackup(JSON.stringify({ ...sampleFile, ...sections }));

const mapObjects = (change: (entries: [string, unknown][]) => unknown[][]) =>
	JSON.stringify(sampleFile, (_, value: unknown) =>
		value instanceof Object && !Array.isArray(value)
			? Object.fromEntries(change(Object.entries(value)))
			: value,
	);

describe('reading', () => {
	it('keeps every field of the sample, and fills in the optional ones', () => {
		const { records, history } = SAMPLE;
		expect(JSON.parse(writeBackup(SAMPLE, NOW).text)).toMatchObject({
			...sampleFile,
			exportedAt: '2027-03-01T12:00:00.000Z',
		});
		expect(first(records.profiles).readOnly).toBe(false);
		expect(first(records.devices).signed).toBe(true);
		expect(first(history)).toMatchObject({ outcome: null, before: null });
	});

	it.each([
		['CRLF line ends', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
		['reordered keys', mapObjects((entries) => entries.reverse())],
		[
			'fields in capitals',
			mapObjects((entries) =>
				entries.map(([key, value]) => [key.toUpperCase(), value]),
			),
		],
		[
			'numbers and switches in quotes',
			SAMPLE_TEXT.replace(/: ([\d.]+|true|false)/g, ': "$1"'),
		],
		[
			'choices in another case',
			SAMPLE_TEXT.replace(/"(D|DEC)"/g, (word) =>
				word.toLowerCase(),
			).replaceAll('"sensor"', '"Sensor"'),
		],
		[
			'empty text left out',
			mapObjects((entries) => entries.filter(([, value]) => value !== '')),
		],
		['a space for T', SAMPLE_TEXT.replaceAll('-04T08', '-04 08')],
	])('is the same with %s', (_, text) => {
		expect(readBackup(text)).toEqual(succeed({ ...SAMPLE, unknownFields: [] }));
	});

	const withProfile = (fields: object) =>
		readWith({ profiles: [{ ...first(sampleFile.profiles), ...fields }] });

	it.each([
		[{ readonly: true }, { readOnly: true }],
		[{ read_only: 'TRUE' }, { readOnly: true }],
		[{ name: 101 }, { name: '101' }],
		[
			{ createdAt: '2027-01-04T09:00:00+0100' },
			{ createdAt: '2027-01-04T09:00:00+01:00' },
		],
		[
			{ createdAt: '2027-01-04 03:00 -05' },
			{ createdAt: '2027-01-04T03:00:00-05:00' },
		],
	])('reads %j as %j', (given, read) => {
		expect(first(unwrap(withProfile(given)).records.profiles)).toMatchObject(
			read,
		);
	});

	it.each([
		[{ createdAt: '2027-01-04T08:00:00' }, 'createdAt', 'notTimestamp'],
		[{ createdAt: '2027-02-30T08:00:00Z' }, 'createdAt', 'notTimestamp'],
		[{ readOnly: false, readonly: true }, 'readOnly', 'repeatedField'],
		[{ readOnly: 'yes' }, 'readOnly', 'invalid'],
	])('refuses %j rather than guess', (given, field, code) => {
		expect(withProfile(given)).toMatchObject(
			fail({ field, problem: { code } }),
		);
	});

	it('names each unknown field once, at any depth', () => {
		const text = mapObjects((entries) => [...entries, ['Extra', 1]]);
		const { unknownFields, ...backup } = unwrap(readBackup(text));
		expect(backup).toEqual(SAMPLE);
		expect(unknownFields).toHaveLength(14);
		expect(unknownFields).toEqual(
			expect.arrayContaining([
				'Extra',
				'devices.Extra',
				'devices.ref.Extra',
				'preferences.Extra',
			]),
		);
	});

	it('keeps Chinese and accented names', () => {
		const name = '灌裝線 Größe é';
		const text = SAMPLE_TEXT.replace('Line 1', name);
		expect(first(unwrap(readBackup(text)).records.profiles).name).toBe(name);
	});

	it.each([
		['an empty file', '', { code: 'backupNotJson' }],
		['a truncated file', SAMPLE_TEXT.slice(0, -9), { code: 'backupNotJson' }],
		['foreign JSON', '{"format":"x","version":1}', { code: 'backupForeign' }],
		['bare JSON', 'null', { code: 'backupForeign' }],
		[
			'a newer version',
			'{"format":"plc-console","version":2}',
			{ code: 'backupNewer', version: 2 },
		],
		[
			'over 20 MB in fewer characters',
			'閥'.repeat(MAX_BACKUP_BYTES / 3 + 1),
			{ code: 'backupTooLarge', megabytes: 20 },
		],
	])('refuses %s', (_, text, problem) => {
		expect(readBackup(text)).toMatchObject(fail(problem));
	});

	it.each(['zones', 'history', 'preferences'])(
		'refuses a file without %s',
		(section) => {
			expect(readWith({ [section]: undefined })).toEqual(
				fail({ code: 'backupSectionMissing', section }),
			);
		},
	);

	it('refuses more history than the app can keep', () => {
		expect(readWith({ history: makeHistory(10_001) })).toEqual(
			fail({ code: 'backupHistoryTooLong', max: 10_000 }),
		);
	});

	const { records } = SAMPLE;
	const profile = first(records.profiles);
	const item = first(records.watchItems);
	const step = first(records.steps);
	const zone = first(records.zones);
	const sensor = first(records.devices);
	const action = { ...sensor, kind: 'action', presetId: 'pulse' };
	const entry = first(SAMPLE.history);

	it.each([
		['profiles', 'Line 1', 'port', 'range', [{ ...profile, port: 70_000 }]],
		['profiles', '#2', 'id', 'required', [profile, null]],
		['profiles', 'Line 1', 'id', 'duplicateId', [profile, profile]],
		['history', 'entry-0', 'id', 'duplicateId', [entry, entry]],
		[
			'history',
			'entry-0',
			'summary',
			'tooLong',
			[{ ...entry, summary: 's'.repeat(201) }],
		],
		[
			'watchItems',
			'Bottles',
			'watchlistId',
			'missingRecord',
			[{ ...item, watchlistId: 'x' }],
		],
		[
			'watchItems',
			'Bottles',
			'watchlistId',
			'tooManyItems',
			copiesOf(item, 65),
		],
		[
			'steps',
			'pulse-0',
			'presetId',
			'missingRecord',
			[{ ...step, presetId: 'x' }],
		],
		['steps', 'pulse-0/100', 'presetId', 'tooManySteps', copiesOf(step, 101)],
		[
			'steps',
			'twin',
			'position',
			'duplicatePosition',
			[step, { ...step, id: 'twin' }],
		],
		[
			'steps',
			'pulse-0',
			'ref',
			'inputAddress',
			[{ ...step, ref: makeRef('X', 0) }],
		],
		[
			'zones',
			'Filling hall',
			'siteId',
			'missingRecord',
			[{ ...zone, siteId: 'x' }],
		],
		[
			'devices',
			'Chiller',
			'zoneId',
			'missingRecord',
			[{ ...sensor, zoneId: 'x' }],
		],
		[
			'devices',
			'Chiller',
			'presetId',
			'missingRecord',
			[{ ...action, presetId: 'x' }],
		],
		[
			'devices',
			'Chiller',
			'presetId',
			'presetOnOtherProfile',
			[{ ...action, profileId: 'x' }],
		],
		[
			'preferences',
			'#1',
			'historyMax',
			'range',
			{ ...records.preferences, historyMax: 1 },
		],
	])('names %s, %s, %s: %s', (section, record, field, code, content) => {
		expect(readWith({ [section]: content })).toMatchObject(
			fail({ code: 'backupRecord', section, record, field, problem: { code } }),
		);
	});

	it('checks a long list as it does a short one', () => {
		const many = (list: { id: string }[]) =>
			list.flatMap((each) => copiesOf(each, 30));
		const { devices } = unwrap(
			readWith({ devices: many(sampleFile.devices) }),
		).records;
		expect(devices).toStrictEqual(many(records.devices));

		const history = [...makeHistory(200), { ...entry, at: '2027-01-04 08:00' }];
		expect(readWith({ history })).toMatchObject(
			fail({
				record: 'entry-0',
				field: 'at',
				problem: { code: 'notTimestamp' },
			}),
		);
	});

	it('names the first of several faults', () => {
		const faulty = { ...profile, name: 'Second', host: '', port: 0 };
		expect(
			readWith({ profiles: [profile, faulty], zones: [{}] }),
		).toMatchObject(
			fail({ section: 'profiles', record: 'Second', field: 'host' }),
		);
	});
});

describe('export, then Replace all on a fresh install', () => {
	async function carryOver(backup: Backup) {
		const stored = await contentsOf(await storeHolding(backup));
		const { text } = writeBackup(stored, NOW);
		const fresh = await storeHolding(unwrap(readBackup(text)));
		return { stored, restored: await contentsOf(fresh) };
	}

	it('restores records whose profile or preset was deleted', async () => {
		const { id } = first(SAMPLE.records.profiles);
		const unlinked = unwrap(deleteProfile(SAMPLE.records, id));
		const records = unwrap(deletePreset(unlinked, 'pulse'));
		const { stored, restored } = await carryOver({ ...SAMPLE, records });
		expect(restored).toEqual(stored);
		expect(restored.records.devices).toEqual(records.devices);
	});

	it("restores 10,000 of the longest entries within Android's limits", async () => {
		const history = makeHistory(10_000, longestFields('閥'));
		const { restored } = await carryOver(sampleWithHistory(history));
		expect(JSON.stringify(restored.history) === JSON.stringify(history)).toBe(
			true,
		);
	});

	it('leaves out the oldest entries rather than write a file that would be refused', () => {
		const history = makeHistory(10_000, longestFields('\u0001'));
		const backup = sampleWithHistory(history);
		const { text, historyLeftOut } = writeBackup(backup, NOW);
		const kept = unwrap(readBackup(text)).history;
		expect(historyLeftOut).toBeGreaterThan(0);
		expect(kept).toHaveLength(10_000 - historyLeftOut);
		expect(first(kept)).toEqual(first(history));
	});
});
