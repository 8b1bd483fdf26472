import { expect, sampleBackup, test } from './rig';

test('a watchlist is made from Registers, added to, renamed and deleted', async ({
	app,
}) => {
	await app.launchActive('/registers');
	await app.read(4);
	await app.press('D4, 0', 'Add to watchlist');
	await app.fill({ 'New watchlist’s name': 'Tanks' });
	await app.press('Create and add');
	await app.tab('Watchlists');
	await app.press(/^Tanks/, 'Add item');
	await app.fill({ Label: 'Level', Address: 5000 });
	await app.press('Save');
	await expect(app.text('D5000 is out of range')).toBeVisible();
	await app.fill({ Address: 9 });
	await app.press('Save');
	await expect(app.value('Level, D9, 0')).toBeVisible();
	await expect(app.value('D4, 0')).toBeVisible();
	await app.press('Back', 'Edit Tanks');
	await app.fill({ Name: 'Vats' });
	await app.press('Save', 'Edit Vats', 'Delete', 'Delete watchlist');
	await expect(app.text('No watchlists yet')).toBeVisible();
});

test('a site, zone and sensor are made, and deleted together', async ({
	app,
	plant,
}) => {
	plant.plc.set('D3', 25);
	await app.launchActive('/sites');
	await app.press('New site', 'Save');
	await expect(app.text('Fill this in.')).toBeVisible();
	await app.fill({ Name: 'Dairy' });
	await app.press('Save', /^Dairy/, 'New zone');
	await app.fill({ Name: 'Cellar' });
	await app.press('Save', /^Cellar/, 'New device');
	await app.fill({
		Name: 'Vat',
		Address: 3,
		Scale: '0,1',
		Unit: 'bar',
		Decimals: 4,
	});
	await app.press('Save');
	await expect(app.text('Use 0–3.')).toBeVisible();
	await app.fill({ Decimals: 1 });
	await app.press('Save');
	await expect(app.value('Vat, D3, 2.5 bar')).toBeVisible();
	await app.press('Back', 'Back', 'Edit Dairy', 'Delete', 'Delete site');
	await expect(app.text('No sites yet')).toBeVisible();
});

test('a backup merges, an actor asks first, and History clears', async ({
	app,
	plant,
}) => {
	await app.launchActive('/more');
	await app.pickBackup(sampleBackup(plant.port));
	await app.press('Merge');
	await app.tab('Sites');
	await app.press(/^Bottling plant/, /^Filling hall/);
	await app.toggle('Pump').click();
	await expect(app.button('Set Y3')).toBeVisible();
	expect(plant.module.seen('42')).toEqual([]);
	await app.press('Set Y3');
	await expect(app.value('Pump, Y3, ON')).toBeVisible();
	await app.more('History');
	await app.press('Clear all', 'Delete all entries');
	await expect(app.text('No commands yet')).toBeVisible();
});
