import { readFileSync } from 'node:fs';
import { expect, sampleBackup, test } from './rig';

const FORMAT_1 = JSON.parse(
	readFileSync('packages/records/testing/stored-format-1.json', 'utf8'),
);

/** Replaces all that the app has stored, and restarts it. */
async function restartWith(page, values) {
	await page.evaluate(async (entries) => {
		const opening = indexedDB.open('keyval-store');
		await new Promise((resolve) => (opening.onsuccess = resolve));
		const writing = opening.result.transaction('keyval', 'readwrite');
		const store = writing.objectStore('keyval');
		store.clear();
		for (const [key, value] of entries) if (value) store.put(value, key);
		await new Promise((resolve) => (writing.oncomplete = resolve));
	}, Object.entries(values));
	await page.reload();
}

test('the first release’s data opens, also without a page or its manifest', async ({
	app,
	page,
}) => {
	await app.launch();
	await expect(app.button('Add')).toBeVisible();
	await restartWith(page, FORMAT_1);
	await expect(app.button('Edit 窯 Größe')).toBeVisible();

	await restartWith(page, { ...FORMAT_1, 'plc-console/page/15': null });
	await expect(app.text('5 watch items')).toBeVisible();
	await app.press('Continue');
	await expect(app.button('Edit 窯 Größe')).toBeVisible();
	await page.reload();
	await expect(app.button('Edit 窯 Größe')).toBeVisible();

	await restartWith(page, { ...FORMAT_1, 'plc-console/manifest': null });
	await expect(app.text('They return to their defaults')).toBeVisible();
	await app.press('Continue', 'I understand');
	await expect(app.button('Edit 窯 Größe')).toBeVisible();
	await app.more('Settings');
	await expect(app.toggle('Confirm before write')).toBeChecked();
});

test('a second tab waits, and takes over with what the first saved', async ({
	app,
	page,
}) => {
	await app.launch();
	await expect(app.button('Add')).toBeVisible();
	const second = await page.context().newPage();
	await second.goto(page.url());
	await expect(second.getByText('another tab')).toBeVisible();
	await page.bringToFront();
	await app.addProfile();
	await expect(second.getByRole('tab')).toHaveCount(0);
	await page.close();
	await expect(
		second.getByRole('button', { name: 'Edit Line 1' }),
	).toBeVisible();
});

test('an import refuses Windows-1252, and previews what a hand-edited file does', async ({
	app,
	page,
	plant,
}) => {
	const backup = sampleBackup(plant.port);
	await app.launch();
	await app.more('Settings');
	const chooser = page.waitForEvent('filechooser');
	await app.press('Import');
	await (
		await chooser
	).setFiles({
		name: 'backup.json',
		mimeType: 'application/json',
		buffer: Buffer.from(JSON.stringify(backup), 'latin1'),
	});
	await expect(app.text('not UTF-8')).toBeVisible();

	Object.assign(backup.profiles[0], { colour: 'red', lastTestOk: true });
	backup.preferences.zoneRefreshSec = '5';
	await app.pickBackup(backup);
	await expect(
		app.text('Adds 1 profile, 1 watchlist, 3 watch items'),
	).toBeVisible();
	await expect(app.text('profiles.colour')).toBeVisible();
	await expect(
		app.text('“Zone auto refresh” changes from off to 5 s'),
	).toBeVisible();
	await expect(app.text('No profile will be active')).toBeVisible();
	await expect(app.text('not UTF-8')).toBeHidden();
	await app.press('Merge');
	await app.tab('Connections');
	await expect(app.text('Not tested')).toBeVisible();
});
