import { expect, test } from './rig';
import { backupWithLiveZones, withoutConfirmations } from './situations';

/** Taps twice near the control's right edge, with the page's clock stopped in between. */
async function doubleTap(page, control, between) {
	await control.click({ trial: true });
	const { x, y, width, height } = await control.boundingBox();
	const tap = () => page.touchscreen.tap(x + width - 25, y + height / 2);
	await page.clock.pauseAt(Date.now() + 3_600_000);
	await tap();
	await between();
	await tap();
	await page.clock.resume();
}

// A sheet that was still rising would slide out from under the tap.
test.use({ reducedMotion: 'reduce', hasOwnSession: true });

test.beforeEach(async ({ app, plant, page }) => {
	await page.clock.install();
	await app.launch(withoutConfirmations(backupWithLiveZones(plant.port)));
});

test('a double tap on Set sends once, though the sheet stays', async ({
	app,
	plant,
	page,
}) => {
	await app.activate();
	await app.tab('Registers');
	await app.picker('Type').selectOption('Y');
	await app.read(3);
	await app.press(/Y3, OFF$/);
	await doubleTap(page, app.button('Set'), () =>
		expect(app.button('Put back OFF')).toBeVisible(),
	);
	await app.press('Reset');
	await expect(app.button('Put back ON')).toBeVisible();
	expect(plant.module.seen('42')).toHaveLength(2);
});

test('a double tap on "Start batch" does not stop it', async ({
	app,
	plant,
	page,
}) => {
	await app.more('Batches');
	await app.press('Run Pulse D1');
	await doubleTap(page, app.button('Start batch'), () =>
		expect.poll(() => plant.plc.get('D1')).toBe(1),
	);
	await expect(app.text('Changes made: steps 1 and 3.')).toBeVisible();
});

test('a double tap on a step’s trash deletes one step, and on Save opens nothing', async ({
	app,
	page,
}) => {
	await app.more('Batches');
	await app.press('Edit Pulse D1');
	const trash = app.button(/^Delete \d\./);
	await doubleTap(page, trash.first(), () => expect(trash).toHaveCount(2));
	await doubleTap(page, app.button('Save'), () =>
		expect(app.button('New batch')).toBeVisible(),
	);
	await app.press('Edit Pulse D1');
	await expect(trash).toHaveCount(2);
});

test('a double tap reaches neither the tabs under a sheet, nor the sheet that it opens', async ({
	app,
	page,
}) => {
	await app.tab('Watchlists');
	const sheet = page.getByRole('dialog');
	await doubleTap(page, app.button(/^Edit Filler/), () =>
		expect(sheet).toBeVisible(),
	);
	await doubleTap(page, app.button('Save'), () => expect(sheet).toHaveCount(0));
	await app.button('New watchlist').click({ trial: true });
	await expect(page).toHaveURL(/watchlists$/);
});
