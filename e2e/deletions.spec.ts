import { expect, test } from './rig';
import { backupWithLiveZones, openZone } from './situations';

test('what used a deleted profile has no connection, and never falls back to the active one', async ({
	app,
	plant,
	page,
}) => {
	const backup = backupWithLiveZones(plant.port);
	backup.profiles.push({ ...backup.profiles[0], id: 'spare', name: 'Spare' });
	await app.launch(backup);
	await app.press('Activate Spare');
	await expect(app.value('PLC state, RUN')).toBeVisible();
	await openZone(app);
	await expect(app.toggle('Pump')).toBeEnabled();
	await expect(app.button('Run Flush')).toBeEnabled();

	await app.tab('Connections');
	await app.press('Delete Line 1');
	await expect(app.text('will show “No connection”')).toBeVisible();
	await app.press('Delete profile');
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await expect(app.button('Edit Line 1')).toHaveCount(0);

	await app.tab('Sites');
	await expect(app.value('No connection, Chiller, D10, —')).toBeVisible();
	await expect(app.value('No connection, Pump, Y3, —')).toBeVisible();
	await expect(app.button('Run Flush')).toBeDisabled();
	await expect(app.toggle('Pump')).toHaveCount(0);
	for (const state of ['on', 'off'])
		await expect(app.button(`Turn Pump ${state}`)).toBeDisabled();

	await app.tab('Watchlists');
	await app.press(/^Filler/);
	await expect(app.value('No connection, Bottles, D0, —')).toBeVisible();
	await app.more('Batches');
	await expect(app.button('Run Pulse D1')).toBeDisabled();
});

test('a watch item, a batch, a device and a zone are each deleted after a question', async ({
	app,
	plant,
}) => {
	const backup = backupWithLiveZones(plant.port);
	backup.zones.push({
		...backup.zones[0],
		id: 'yard',
		name: 'Yard',
		position: 1,
	});
	await app.launch(backup);

	await app.tab('Watchlists');
	await app.press(
		/^Filler/,
		'Bottles, D0, 0',
		'Edit item',
		'Delete',
		'Remove item',
	);
	await expect(app.value(/Bottles, D0/)).toHaveCount(0);
	await expect(app.value('Total, R100, 0')).toBeVisible();

	await app.more('Batches');
	await app.press('Edit Pulse D1', 'Delete Pulse D1', 'Delete batch');
	await expect(app.text('No batches yet')).toBeVisible();
	await openZone(app);
	await expect(app.text('No batch linked')).toBeVisible();
	await expect(app.button('Run Flush')).toBeDisabled();
	// Only an action whose link is cleared counts as an error.
	await app.toggle('Only errors').click();
	await expect(app.value(/Chiller, D10/)).toHaveCount(0);
	await expect(app.button('Run Flush')).toBeVisible();
	await app.toggle('Only errors').click();

	await app.press('Edit devices', 'Edit Chiller');
	await app.press('Delete Chiller', 'Delete device', 'Done');
	await expect(app.value('Pressure, D11, 0.00 bar')).toBeVisible();
	await expect(app.value(/Chiller, D10/)).toHaveCount(0);

	await app.press('Back', 'Edit Filling hall', 'Delete');
	await expect(app.text('Its devices are deleted with it')).toBeVisible();
	await app.press('Delete zone');
	await expect(app.button('Edit Filling hall')).toHaveCount(0);
	await expect(app.button('Edit Yard')).toBeVisible();

	// The profile's question counts what still uses it: the watchlist alone.
	await app.tab('Connections');
	await app.press('Delete Line 1');
	await expect(app.text('that use it (1)')).toBeVisible();
});
