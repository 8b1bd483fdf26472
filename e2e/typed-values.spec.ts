import { expect, test } from './rig';

test('the sheet opens ready to type, Back asks about a typed value, and History puts the old one back', async ({
	app,
	plant,
	page,
}) => {
	plant.plc.set('D5', 65486);
	await app.launchActive('/registers');
	await app.read(5);
	await app.press('SDEC -50, D5, 65486');
	await expect(app.field('New value')).toBeFocused();
	await page.keyboard.type('-5');
	await expect(app.text('choose SDEC')).toBeVisible();

	await page.keyboard.press('Escape');
	await app.press('Keep editing', 'SDEC', 'Save', 'Write -5 to D5');
	await expect(app.button('Put back -50')).toBeVisible();
	expect(plant.plc.get('D5')).toBe(65531);
	await app.press('Close');

	await app.more('History');
	await app.picker('Kind').selectOption('changes');
	await expect(app.text('Old value -50 · new value -5')).toBeVisible();
	await app.press(/^Put back/, 'Write -50 to D5');
	await expect(app.text('D5 now reads -50.')).toBeVisible();
	expect(plant.plc.get('D5')).toBe(65486);
});

test('with confirmations off, the keyboard’s Done key sends nothing', async ({
	app,
	plant,
}) => {
	await app.launchActive('/more/settings');
	await app.toggle('Confirm before write').click();
	await expect(app.toggle('Confirm before write')).not.toBeChecked();
	await app.tab('Registers');
	await app.read(5);
	await app.press('D5, 0');
	await app.fill({ 'New value': 1 });
	await app.field('New value').press('Enter');
	await app.fill({ 'New value': 2 });
	await app.press('Save');
	await expect(app.value('D5, 2')).toBeVisible();
	expect(plant.module.seen('47')).toHaveLength(1);
});
