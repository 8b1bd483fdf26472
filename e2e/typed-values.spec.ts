import { expect, test } from './rig';

test.beforeEach(async ({ app }) => {
	await app.addProfile();
	await app.activate();
});

test('an address may carry its letter, Back asks about a typed value, and History keeps its notation', async ({
	app,
	plant,
	page,
}) => {
	await app.tab('Registers');
	await app.read('R5');
	await expect(app.text('Enter a whole number')).toBeVisible();
	await app.read(' d5');
	await app.press('D5, 0');
	await app.fill({ 'New value': -5 });
	await expect(app.text('choose SDEC')).toBeVisible();

	await page.keyboard.press('Escape');
	await app.press('Keep editing', 'SDEC', 'Save', 'Write -5 to D5');
	await expect(app.value('D5, 65531')).toBeVisible();
	expect(plant.plc.get('D5')).toBe(65531);
	await app.more('History');
	await expect(app.text('Write -5 to D5 · SDEC for 65531')).toBeVisible();
});

test('with confirmations off, the keyboard’s Done key sends nothing', async ({
	app,
	plant,
}) => {
	await app.more('Settings');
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
