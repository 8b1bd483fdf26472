import { fail, makeRef } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import * as edits from '..';
import { inOrder, type EditResult, type Records } from '..';
import { copiesOf, first, SAMPLE, unwrap } from '../../testing';

const { records } = SAMPLE;
const profile = first(records.profiles);
const item = first(records.watchItems);
const preset = first(records.presets);
const step = first(records.steps);
const zone = first(records.zones);
const sensor = first(records.devices);
const action = first(records.devices.filter(({ kind }) => kind === 'action'));

const idsOf = (list: { id: string }[]) => list.map(({ id }) => id);

/** The parts that are no longer the very same object. */
function touchedBy(edited: EditResult) {
	const after = unwrap(edited);
	const keys = Object.keys(records) as (keyof Records)[];
	return keys.filter((key) => after[key] !== records[key]);
}

it('gives back the same records when an edit changes nothing', () => {
	for (const edited of [
		edits.saveProfile(records, { ...profile }),
		edits.saveWatchlist(records, first(records.watchlists)),
		edits.saveWatchItem(records, item),
		edits.reorderWatchItems(records, 'filler', []),
		edits.savePreset(records, preset, records.steps),
		edits.saveSite(records, first(records.sites)),
		edits.saveZone(records, zone),
		edits.saveDevice(records, sensor),
		edits.setPreferences(records, { zoneView: 'list' }),
		edits.deleteSite(records, 'gone'),
	])
		expect(unwrap(edited)).toBe(records);
});

it('refuses a record that breaks a rule', () => {
	expect(edits.saveProfile(records, { ...profile, port: 70_000 })).toEqual(
		fail({ code: 'range', min: 1, max: 65_535 }),
	);
	expect(edits.setPreferences(records, { historyMax: 10_001 }).ok).toBe(false);
});

it('refuses a record whose parent is gone', () => {
	for (const edited of [
		edits.saveWatchItem(records, { ...item, watchlistId: 'gone' }),
		edits.saveZone(records, { ...zone, siteId: 'gone' }),
		edits.saveDevice(records, { ...sensor, zoneId: 'gone' }),
		edits.saveDevice(records, { ...action, presetId: 'gone' }),
		edits.activateProfile(records, 'gone'),
	])
		expect(edited).toEqual(fail({ code: 'missingRecord' }));
});

describe('profiles', () => {
	const status = {
		running: false,
		ladderChecksumError: true,
		watchdogError: false,
		emergencyStop: false,
	};
	const tested = unwrap(edits.recordTestResult(records, profile, 12.4, status));
	const activeIn = (each: Records) =>
		idsOf(each.profiles.filter(({ isActive }) => isActive));

	it('has one active at most, which a form cannot change', () => {
		const one = unwrap(edits.activateProfile(records, profile.id));
		const second = { ...profile, id: 'second', name: 'Second', isActive: true };
		const two = unwrap(edits.saveProfile(one, second));
		expect(activeIn(two)).toEqual([profile.id]);
		expect(activeIn(unwrap(edits.saveProfile(two, profile)))).toEqual([
			profile.id,
		]);
		expect(activeIn(unwrap(edits.activateProfile(two, 'second')))).toEqual([
			'second',
		]);
	});

	it.each([
		[
			{ name: 'Renamed' },
			{ lastTestOk: true, lastTestMs: 12, lastTestStatus: status },
		],
		[
			{ host: 'plc' },
			{ lastTestOk: null, lastTestMs: null, lastTestStatus: null },
		],
		[
			{ port: 501 },
			{ lastTestOk: null, lastTestMs: null, lastTestStatus: null },
		],
		[
			{ station: 2 },
			{ lastTestOk: null, lastTestMs: null, lastTestStatus: null },
		],
	])('saved with %j has the test result %j', (fields, result) => {
		const draft = { ...first(tested.profiles), ...fields };
		const saved = unwrap(edits.saveProfile(tested, draft));
		expect(first(saved.profiles)).toMatchObject(result);
	});

	it('records a failed test, but not one of a former address', () => {
		const failed = unwrap(edits.recordTestResult(tested, profile, null));
		expect(first(failed.profiles)).toMatchObject({
			lastTestOk: false,
			lastTestMs: null,
		});
		const former = { ...profile, station: 9 };
		expect(unwrap(edits.recordTestResult(tested, former, null))).toBe(tested);
	});

	it("refuses another profile's name, but lets stored twins be edited", () => {
		const twin = { ...profile, id: 'twin', name: ' line  1' };
		expect(edits.saveProfile(records, twin)).toEqual(
			fail({ code: 'nameTaken' }),
		);
		const form = { ...twin, host: '' };
		expect(edits.checkProfile(records.profiles, form)).toEqual(
			fail({ name: { code: 'nameTaken' }, host: { code: 'required' } }),
		);
		const twins = { ...records, profiles: [profile, twin] };
		expect(edits.saveProfile(twins, { ...twin, port: 9 }).ok).toBe(true);
	});

	it('leaves links to a deleted one, so that none falls back to the active', () => {
		expect(touchedBy(edits.deleteProfile(records, profile.id))).toEqual([
			'profiles',
		]);
	});
});

describe('watchlists', () => {
	const orderIn = (edited: EditResult) =>
		idsOf(inOrder(unwrap(edited).watchItems));

	it('adds an item last, also after a deletion', () => {
		const fewer = unwrap(edits.deleteWatchItem(records, 'item-0'));
		expect(orderIn(edits.saveWatchItem(fewer, { ...item, id: 'new' }))).toEqual(
			['item-1', 'item-2', 'new'],
		);
	});

	it('reorders, whatever came or went during the drag', () => {
		const dragged = ['item-2', 'gone', 'item-0'];
		expect(
			orderIn(edits.reorderWatchItems(records, 'filler', dragged)),
		).toEqual(['item-2', 'item-0', 'item-1']);
	});

	it('holds 64 items, which can still be edited', () => {
		const almost = { ...records, watchItems: copiesOf(item, 63) };
		const full = unwrap(edits.saveWatchItem(almost, item));
		expect(edits.saveWatchItem(full, { ...item, label: 'New' }).ok).toBe(true);
		expect(edits.saveWatchItem(full, { ...item, id: 'extra' })).toEqual(
			fail({ code: 'tooManyItems', max: 64 }),
		);
	});

	it('adds a range at once, passing over what it has, or nothing if that is too many', () => {
		const range = (count: number) =>
			Array.from({ length: count }, (_, address) => ({
				...item,
				id: `y${address}`,
				ref: makeRef('Y', address),
			}));
		const refs = range(5).map(({ ref }) => ref);
		expect(idsOf(edits.findRepeats(records, 'filler', refs))).toEqual([
			'item-2',
		]);
		expect(orderIn(edits.addWatchItems(records, range(5))).slice(3)).toEqual([
			'y0',
			'y1',
			'y2',
			'y4',
		]);
		expect(edits.addWatchItems(records, range(64))).toEqual(
			fail({ code: 'tooManyItems', max: 64 }),
		);
	});

	it('takes its items with it', () => {
		expect(unwrap(edits.deleteWatchlist(records, 'filler'))).toEqual({
			...records,
			watchlists: [],
			watchItems: [],
		});
	});
});

describe('presets', () => {
	it('takes the given steps, in their order, and no others', () => {
		const drafts = records.steps.slice(1).reverse();
		const { steps } = unwrap(edits.savePreset(records, preset, drafts));
		expect(idsOf(inOrder(steps))).toEqual(['pulse-2', 'pulse-1']);
	});

	it('holds 100 steps', () => {
		expect(edits.savePreset(records, preset, copiesOf(step, 100)).ok).toBe(
			true,
		);
		expect(edits.savePreset(records, preset, copiesOf(step, 101))).toEqual(
			fail({ code: 'tooManySteps', max: 100 }),
		);
	});

	it("cannot take another preset's step", () => {
		expect(
			edits.savePreset(records, { ...preset, id: 'copy' }, [step]),
		).toEqual(fail({ code: 'duplicateId' }));
	});

	it("never names another profile than its action's, from either editor", () => {
		const refusal = fail({
			code: 'presetOnOtherProfile',
			action: 'Flush',
			preset: 'Pulse D1',
		});
		const moved = { ...action, profileId: 'other' };
		expect(edits.saveDevice(records, moved)).toEqual(refusal);
		expect(
			edits.savePreset(records, { ...preset, profileId: 'other' }, []),
		).toEqual(refusal);
		const unbound = edits.savePreset(
			records,
			{ ...preset, profileId: null },
			[],
		);
		expect(edits.saveDevice(unwrap(unbound), moved).ok).toBe(true);
	});

	it('takes its steps with it, and unlinks its actions', () => {
		const after = unwrap(edits.deletePreset(records, preset.id));
		expect(after).toMatchObject({ presets: [], steps: [] });
		expect(after.devices.at(-1)).toEqual({ ...action, presetId: null });
		expect(first(after.devices)).toBe(sensor);
		const renamed = { ...action, presetId: null, name: 'Rinse' };
		expect(unwrap(edits.saveDevice(after, renamed)).devices).toContainEqual(
			renamed,
		);
	});

	it('moves with all its actions in one save, from either editor', () => {
		const second = { ...action, id: 'second' };
		const both = unwrap(edits.saveDevice(records, second));
		const draft = { ...action, profileId: 'other' };
		expect(edits.batchToMove(both, action)).toBeNull();
		expect(edits.batchToMove(both, draft)).toEqual({
			preset,
			otherActions: [second],
		});
		expect(edits.actionsToMove(both, preset.id, null)).toEqual([]);
		expect(edits.actionsToMove(both, preset.id, 'other')).toEqual([
			action,
			second,
		]);

		const moved = edits.moveBatch(both, preset.id, 'other');
		for (const edited of [
			edits.saveDevice(moved, draft),
			edits.savePreset(moved, { ...preset, profileId: 'other' }, both.steps),
		]) {
			const { presets, devices } = unwrap(edited);
			expect(
				idsOf(
					[...presets, ...devices].filter((each) => each.profileId === 'other'),
				),
			).toEqual(['pulse', 'flush', 'second']);
		}
	});
});

describe('sites', () => {
	const yard = { id: 'yard', name: 'Yard', note: '' };
	const gate = { id: 'gate', siteId: 'yard', name: 'Gate' };
	const lamp = { ...sensor, id: 'lamp', zoneId: 'gate' };
	const withYard = unwrap(edits.saveSite(records, yard));
	const withGate = unwrap(edits.saveZone(withYard, gate));
	const withLamp = unwrap(edits.saveDevice(withGate, lamp));

	it('deletes children with their parent, and nothing else', () => {
		expect(unwrap(edits.deleteDevice(withLamp, 'lamp'))).toEqual(withGate);
		expect(unwrap(edits.deleteZone(withLamp, 'gate'))).toEqual(withYard);
		expect(unwrap(edits.deleteSite(withLamp, 'yard'))).toEqual(records);
	});

	it('touches only the device that was saved', () => {
		const edited = edits.saveDevice(records, { ...action, name: 'Rinse' });
		expect(touchedBy(edited)).toEqual(['devices']);
		expect(first(unwrap(edited).devices)).toBe(sensor);
	});
});
