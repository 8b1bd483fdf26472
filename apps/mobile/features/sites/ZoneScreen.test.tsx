import { makeRef } from '@plc/fatek';
import { deleteDevice, deleteProfile, saveDevice } from '@plc/records';
import { first, SAMPLE } from '@plc/records/testing';
import { StandInModule, StandInPlc } from '@plc/stand-in';
import { act, screen } from '@testing-library/react-native';
import { setParams } from '#/testing/fake-router';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { layOutLists } from '#/testing/lay-out-lists';
import {
	button,
	choose,
	expectRow,
	expectText,
	flip,
	row,
	toggle,
	type,
} from '#/testing/on-screen';
import DeviceScreen from './DeviceScreen';
import { useZoneDevices } from './useZoneDevices';
import { filterDevices, NO_FILTER } from './zone-filter';
import ZoneScreen from './ZoneScreen';

const sample = (kind) =>
	first(SAMPLE.records.devices.filter((device) => device.kind === kind));
const [CHILLER, PUMP, FLUSH] = [
	sample('sensor'),
	sample('actor'),
	sample('action'),
];
const { zoneId } = CHILLER;

async function open(element, records, values: Record<string, number> = {}) {
	const harness = await startHarness({ records });
	for (const [label, value] of Object.entries(values))
		harness.plc.set(label, value);
	await harness.open(element);
	async function save(edit) {
		expect(await act(() => harness.runtime.saveRecords(edit))).toBeNull();
		layOutLists();
		await harness.pass(600);
	}
	const stored = () => harness.runtime.store.getState().records;
	return { ...harness, save, stored };
}
function openZone(records = {}, values = {}) {
	setParams({ id: zoneId });
	return open(<ZoneScreen />, records, values);
}
function editFlush(records) {
	setParams({ id: FLUSH.id, zoneId });
	return open(<DeviceScreen />, records);
}

test('a sensor on a point shows ON, and a sensor’s sheet cannot write', async () => {
	const step = { ...CHILLER, id: 's', name: 'Fill', ref: makeRef('S', 21) };
	const { tap } = await openZone(
		{ devices: [CHILLER, step] },
		{ S21: 1, D10: 65486 },
	);
	expectRow('Fill, S21, ON');
	await tap('Chiller, D10, −5.0 °C');
	expectText('Chiller · D10');
	expect(screen.queryByLabelText('New value')).toBeNull();
});

test.each([
	['d1', ['Chiller', 'Pressure']],
	[' D00011', ['Pressure']],
	['y', ['Pump']],
	['LUS', ['Flush']],
	['r1', []],
])('the search "%s" finds %j', (search, names) => {
	const found = filterDevices(SAMPLE.records.devices, { ...NO_FILTER, search });
	expect(found.map(({ name }) => name)).toEqual(names);
});

test('a new device is shown whatever the search, and edit mode ends with the last device', async () => {
	const { tap, save } = await openZone({ devices: [CHILLER] });
	type('Search', 'boiler');
	expectText('Nothing matches');
	await save((records) => saveDevice(records, PUMP));
	expectRow('Pump, Y3, OFF');

	await tap('Edit devices');
	for (const { id } of [CHILLER, PUMP])
		await save((records) => deleteDevice(records, id));
	await save((records) => saveDevice(records, CHILLER));
	expectRow('Chiller, D10, 0.0 °C');
	expect(button('Done')).toBeNull();
});

test('a large zone reads what it lists, and "Only errors" looks at all of it', async () => {
	const devices = Array.from({ length: 200 }, (_, address) => ({
		...CHILLER,
		kind: 'sensor' as const,
		presetId: null,
		id: `d${address}`,
		ref: D(address),
	}));
	const { renderHook, pass, plc } = await startHarness({
		records: { devices },
	});
	plc.refusedAddresses.add('D199');
	const { result } = renderHook(() => useZoneDevices(zoneId, 0));
	const counts = () => [
		result.current.shown.length,
		first(result.current.polls).reads.length,
	];
	expect(counts()).toEqual([32, 32]);
	for (let part = 0; part < 6; part++) act(() => result.current.showMore());
	expect(counts()).toEqual([200, 200]);
	act(() => result.current.setFilter({ ...NO_FILTER, onlyErrors: true }));
	await pass(3000);
	expect(result.current.shown.map(({ id }) => id)).toEqual(['d199']);
});

test.each([
	['The batch has no steps', { steps: [] }],
	['Line 1 is read-only', { profiles: [{ ...LINE_1, readOnly: true }] }],
])('an action is disabled because "%s"', async (reason, records) => {
	await openZone({ devices: [FLUSH], ...records });
	expect(button('Run Flush')).toBeDisabled();
	expectText(reason);
});

test('a zone of actions alone comes back from Offline within 5 s', async () => {
	const { pass, module } = await openZone({ devices: [FLUSH] });
	module.silent = true;
	await pass(8000);
	expectText('The PLC is offline');
	expect(button('Run Flush')).toBeDisabled();
	module.silent = false;
	await pass(5000);
	expect(button('Run Flush')).toBeEnabled();
});

test('an actor moves on read-back, offers On and Off once stale, and its message names the PLC', async () => {
	const { runtime, pass, tap, plc2, changesSent, notices } = await openZone({
		devices: [{ ...PUMP, profileId: LINE_2.id }],
	});
	await act(() => runtime.savePreferences({ confirmWrites: false }));
	await pass(600);
	flip('Pump');
	expect(toggle('Pump')).not.toBeChecked();
	await pass(600);
	expect(toggle('Pump')).toBeChecked();
	expect(notices()).toMatchObject([{ text: expect.stringMatching(/Line 2/) }]);

	await pass(11_000);
	expectRow('Stale, Pump, Y3, ON');
	expect(toggle('Pump')).toBeNull();
	await tap('Turn Pump off');
	expect(plc2.get('Y3')).toBe(0);
	expect(changesSent().map(({ data }) => data)).toEqual(['3Y0003', '4Y0003']);
});

test('with confirmations off, a write to a forced actor warns that it will hold', async () => {
	const { runtime, pass, plc, notices } = await openZone({ devices: [PUMP] });
	await act(() => runtime.savePreferences({ confirmWrites: false }));
	plc.forcedPoints.add('Y3');
	await pass(600);
	flip('Pump');
	await pass(600);
	expect(plc.get('Y3')).toBe(1);
	expect(notices()).toMatchObject([
		{ title: 'Pump is forced', text: expect.stringMatching(/Y3.*will hold/) },
	]);
});

test('a point that is forced after an actor’s write raises no warning on returning to the zone', async () => {
	const zone = await openZone({ devices: [PUMP] });
	const { runtime, pass, plc, module, notices, setInView } = zone;
	await act(() => runtime.savePreferences({ confirmWrites: false }));
	await pass(600);
	flip('Pump');
	await pass(600);
	await setInView(false);
	plc.forcedPoints.add('Y3');
	await setInView(true);
	await pass(600);
	expect(module.seen('43')).toHaveLength(1);
	expect(notices()).toMatchObject([{ tone: 'ok' }]);
});

test('an action, its batch and the batch’s other actions move in one save, after a question', async () => {
	const { tap, stored } = await editFlush({
		devices: [FLUSH, { ...FLUSH, id: 'rinse', name: 'Rinse' }],
	});
	const profileIds = () =>
		[...stored().devices, ...stored().presets].map((each) => each.profileId);
	choose('Profile', 'Line 2');
	await tap('Save');
	expectText(/Flush and Rinse/);
	expect(profileIds()).toEqual(Array(3).fill(LINE_1.id));
	await tap(/^Move/);
	expect(profileIds()).toEqual(Array(3).fill(LINE_2.id));
});

test('an action whose batch was deleted is renamed, and stays unlinked', async () => {
	const { tap, stored } = await editFlush({
		devices: [{ ...FLUSH, presetId: null }],
	});
	type('Name', 'Rinse');
	await tap('Save');
	expect(stored().devices).toMatchObject([{ name: 'Rinse', presetId: null }]);
});

test('with confirmations off, an actor on a system address still warns and asks', async () => {
	const { runtime, pass, tap, changesSent } = await openZone({
		devices: [{ ...PUMP, ref: makeRef('M', 1912) }],
	});
	await act(() => runtime.savePreferences({ confirmWrites: false }));
	flip('Pump');
	await pass(600);
	expectText('Take care with M1912');
	expect(changesSent()).toEqual([]);
	await tap('Set M1912');
	expectRow('Pump, M1912, ON');
});

test('an open sheet disables itself when its profile goes', async () => {
	const { pass, save, changesSent } = await openZone({ devices: [PUMP] });
	flip('Pump');
	await pass(600);
	expect(button('Set Y3')).toBeEnabled();
	await save((records) => deleteProfile(records, LINE_1.id));
	expectText(/The profile was deleted/);
	expect(button('Set Y3')).toBeDisabled();
	expect(changesSent()).toEqual([]);
});

test('a zone on two PLCs keeps them apart, and filters by name and by error', async () => {
	const second = { ...LINE_2, station: 1, port: LINE_1.port + 1 };
	const watch = {
		...LINE_1,
		id: 'watch',
		name: 'Watch',
		readOnly: true,
		isActive: false,
	};
	const profileId = second.id;
	const zone = await openZone(
		{
			profiles: [LINE_1, second, watch],
			presets: [{ ...first(SAMPLE.records.presets), profileId: null }],
			devices: [
				{ ...CHILLER, profileId: watch.id },
				...SAMPLE.records.devices.filter((device) => device !== CHILLER),
				{ ...FLUSH, id: 'purge', name: 'Purge', profileId },
				{ ...CHILLER, id: 'oven', name: 'Oven', profileId },
				{ ...PUMP, id: 'fan', name: 'Oven fan', profileId },
			],
		},
		{ D10: 41 },
	);
	const { runtime, clock, network, plc, tap } = zone;
	async function pass(ms) {
		await zone.pass(ms);
		layOutLists();
	}
	const secondPlc = new StandInPlc();
	const secondModule = new StandInModule(clock, [secondPlc]);
	network.place(second, secondModule);
	secondPlc.set('D10', 1800);
	plc.refusedAddresses.add('D11');
	await act(() => runtime.savePreferences({ zoneRefreshSec: 2 }));
	await pass(8000);

	expectRow('Chiller, D10, 4.1 °C');
	expectRow('Oven, D10, 180.0 °C');
	// Two profiles on one PLC get a bar each, since only one of them is read-only.
	const bars = ({ host, port }) =>
		screen.getAllByText(`${host}:${port} · station 1`, { exact: false });
	expect([bars(LINE_1).length, bars(second).length]).toEqual([2, 1]);
	expect(button('Run Purge')).toBeEnabled();
	flip('Oven fan');
	await pass(600);
	await tap('Set Y3');
	expectRow('Oven fan, Y3, ON');
	expectRow('Pump, Y3, OFF');
	expect([plc.get('Y3'), secondPlc.get('Y3')]).toEqual([0, 1]);

	const shown = () =>
		['Chiller', 'Oven', 'Oven fan'].filter((name) =>
			row(new RegExp(`${name}, [DY]\\d+, `)),
		);
	for (const [search, names] of [
		[' FAN ', ['Oven fan']],
		['d10', ['Chiller', 'Oven']],
		['boiler', []],
		['', ['Chiller', 'Oven', 'Oven fan']],
	] as const) {
		type('Search', search);
		await pass(600);
		expect(shown()).toEqual(names);
		expect(!!screen.queryByText('Nothing matches')).toBe(names.length === 0);
	}
	expectRow('Oven, D10, 180.0 °C');

	flip('Only errors');
	await pass(600);
	expectRow('PLC error A: illegal address, Pressure, D11, —');
	expect(shown()).toEqual([]);

	// Hidden devices are still read, so they appear when their PLC is lost.
	secondModule.silent = true;
	await pass(12_000);
	expectRow(/Oven, D10, —$/);
	expect(button('Turn Oven fan off')).toBeDisabled();
	expect(button('Run Purge')).toBeDisabled();
	expect(shown()).toEqual(['Oven', 'Oven fan']);
	flip('Only errors');
	await pass(600);
	expect(toggle('Pump')).toBeEnabled();
});
