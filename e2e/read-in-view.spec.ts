import { expect, test } from './rig';

test.beforeEach(async ({ app }) => {
	await app.addProfile();
	await app.activate();
	await app.tab('Registers');
});

test('Read shows its values, or its error, where the form fills the screen', async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 420 });
	await app.read(0, 64);
	await expect(app.value('D0, 0')).toBeInViewport({ ratio: 1 });

	await app.fill({ 'Start address': 5000 });
	await app.value('D5, 0').scrollIntoViewIfNeeded();
	await expect(app.field('Start address')).not.toBeInViewport();
	await app.press('Read');
	await expect(app.text('D5000 is out of range')).toBeInViewport();
});

test('Read leaves in view a form that fits', async ({ app, plant }) => {
	await app.read(0, 64);
	await expect(app.value('D0, 0')).toBeInViewport({ ratio: 1 });
	plant.plc.set('D0', 7);
	await app.press('Read');
	await expect(app.value('D0, 7')).toBeInViewport({ ratio: 1 });
	await expect(app.picker('Type')).toBeInViewport({ ratio: 1 });
});
