import { expect, test } from './rig';

test('a launch returns to the tab that was open, unless its address names a screen', async ({
	app,
	page,
}) => {
	await app.launch();
	const { origin } = new URL(page.url());
	await app.tab('Sites');
	await expect(app.button('New site')).toBeVisible();
	// A save that comes after the tab's own shows that both are stored.
	await app.press('New site');
	await app.fill({ Name: 'Bottling' });
	await app.press('Save');
	await expect(app.button('Edit Bottling')).toBeVisible();

	await page.goto(origin);
	await expect(app.button('Edit Bottling')).toBeVisible();
	await page.goto(`${origin}/discover`);
	await expect(app.button('Scan')).toBeVisible();
});
