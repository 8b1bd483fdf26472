import { EMPTY_RECORDS } from '@plc/records';
import { first, SAMPLE } from '@plc/records/testing';
import BatchesScreen from '#/features/batches/BatchesScreen';
import BatchScreen from '#/features/batches/BatchScreen';
import ConnectionsScreen from '#/features/connections/ConnectionsScreen';
import RegistersScreen from '#/features/registers/RegistersScreen';
import DeviceScreen from '#/features/sites/DeviceScreen';
import SiteScreen from '#/features/sites/SiteScreen';
import SitesScreen from '#/features/sites/SitesScreen';
import ZoneScreen from '#/features/sites/ZoneScreen';
import WatchlistScreen from '#/features/watchlists/WatchlistScreen';
import WatchlistsScreen from '#/features/watchlists/WatchlistsScreen';
import { router, setParams } from '#/testing/fake-router';
import { LINE_1, startHarness } from '#/testing/harness';
import {
	button,
	expectRow,
	expectText,
	flip,
	row,
	toggle,
	type,
} from '#/testing/on-screen';

const HALL = first(SAMPLE.records.zones);

async function startWith(records) {
	const harness = await startHarness({ records });
	return {
		...harness,
		openWith(element, id: string) {
			setParams({ id });
			return harness.open(element);
		},
	};
}
const startEmpty = () => startWith({ ...EMPTY_RECORDS, profiles: [LINE_1] });

test('a watchlist is made from Registers, added to, renamed and deleted', async () => {
	const { open, tap } = await startEmpty();
	await open(<RegistersScreen />);
	type('Start address', '4');
	type('Count', '1');
	await tap('Read', 'D4, 0', 'Add to watchlist');
	type('New watchlist’s name', 'Tanks');
	await tap('Create and add');

	await open(<WatchlistsScreen />);
	await tap(/^Tanks/);
	await open(<WatchlistScreen />);
	await tap('Add item');
	type('Label', 'Level');
	type('Address', '5000');
	await tap('Save');
	expectText(/D5000 is out of range/);
	type('Address', '9');
	await tap('Save');
	expectRow('Level, D9, 0');
	expectRow('D4, 0');

	await open(<WatchlistsScreen />);
	await tap('Edit Tanks');
	type('Name', 'Vats');
	await tap('Save', 'Edit Vats', 'Delete', 'Delete watchlist');
	expectText('No watchlists yet');
});

test('a site, zone and sensor are made, and deleted together', async () => {
	const { open, openWith, tap, plc, runtime } = await startEmpty();
	plc.set('D3', 25);
	await open(<SitesScreen />);
	await tap('New site', 'Save');
	expectText('Fill this in.');
	type('Name', 'Dairy');
	await tap('Save', /^Dairy/);
	await open(<SiteScreen />);
	await tap('New zone');
	type('Name', 'Cellar');
	await tap('Save', /^Cellar/);
	await open(<ZoneScreen />);
	await tap('New device');

	await open(<DeviceScreen />);
	const typed = {
		Name: 'Vat',
		Address: '3',
		Scale: '0,1',
		Unit: 'bar',
		Decimals: '4',
	};
	for (const [label, text] of Object.entries(typed)) type(label, text);
	await tap('Save');
	expectText(/Use 0–3\./);
	type('Decimals', '1');
	await tap('Save');
	expect(router.back).toHaveBeenCalledTimes(1);
	const stored = () => runtime.store.getState().records;
	await openWith(<ZoneScreen />, first(stored().zones).id);
	expectRow('Vat, D3, 2.5 bar');

	await open(<SitesScreen />);
	await tap('Edit Dairy', 'Delete', 'Delete site');
	expectText('No sites yet');
	expect(stored()).toMatchObject({ zones: [], devices: [] });
});

test('what used a deleted profile has no connection, and never falls back to the active one', async () => {
	const spare = { ...LINE_1, id: 'spare', name: 'Spare', isActive: false };
	const { open, openWith, tap } = await startWith({
		profiles: [LINE_1, spare],
	});
	await open(<ConnectionsScreen />);
	await tap('Activate Spare');
	await openWith(<ZoneScreen />, HALL.id);
	expect(toggle('Pump')).toBeEnabled();
	expect(button('Run Flush')).toBeEnabled();

	await open(<ConnectionsScreen />);
	await tap('Delete Line 1');
	expectText(/will show “No connection”/);
	await tap('Delete profile');
	expect([button('Delete profile'), button('Edit Line 1')]).toEqual([
		null,
		null,
	]);

	await openWith(<ZoneScreen />, HALL.id);
	expectRow('No connection, Chiller, D10, —');
	expectRow('No connection, Pump, Y3, —');
	expect(toggle('Pump')).toBeNull();
	for (const name of ['Run Flush', 'Turn Pump on', 'Turn Pump off'])
		expect(button(name)).toBeDisabled();
	await openWith(<WatchlistScreen />, 'filler');
	expectRow('No connection, Bottles, D0, —');
	await open(<BatchesScreen />);
	expect(button('Run Pulse D1')).toBeDisabled();
});

test('a watch item, a batch, a device and a zone are each deleted after a question', async () => {
	const yard = { ...HALL, id: 'yard', name: 'Yard', position: 1 };
	const { open, openWith, tap, pass } = await startWith({
		zones: [HALL, yard],
	});
	await openWith(<WatchlistScreen />, 'filler');
	await tap('Bottles, D0, 0', 'Edit item', 'Delete', 'Remove item');
	expect(row(/Bottles, D0/)).toBeNull();
	expectRow('Total, R100, 0');

	await open(<BatchesScreen />);
	await tap('Edit Pulse D1');
	await open(<BatchScreen />);
	await tap('Delete Pulse D1', 'Delete batch');
	expect(router.back).toHaveBeenCalledTimes(1);
	await open(<BatchesScreen />);
	expectText('No batches yet');

	await openWith(<ZoneScreen />, HALL.id);
	expectText('No batch linked');
	expect(button('Run Flush')).toBeDisabled();
	// Only an action whose link is cleared counts as an error.
	flip('Only errors');
	await pass(600);
	expect(row(/Chiller, D10/)).toBeNull();
	expect(button('Run Flush')).toBeOnTheScreen();
	flip('Only errors');
	await tap('Edit devices', 'Edit Chiller');
	await open(<DeviceScreen />);
	await tap('Delete Chiller', 'Delete device');
	await openWith(<ZoneScreen />, HALL.id);
	expectRow('Pressure, D11, 0.00 bar');
	expect(row(/Chiller, D10/)).toBeNull();

	await openWith(<SiteScreen />, HALL.siteId);
	await tap('Edit Filling hall', 'Delete');
	expectText(/Its devices are deleted with it/);
	await tap('Delete zone');
	expect(button('Edit Filling hall')).toBeNull();
	expect(button('Edit Yard')).toBeOnTheScreen();

	// The profile's question counts what still uses it: the watchlist alone.
	await open(<ConnectionsScreen />);
	await tap('Delete Line 1');
	expectText(/that use it \(1\)/);
});
