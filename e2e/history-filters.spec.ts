import { readFileSync } from 'node:fs';
import { expect, sampleBackup, test } from './rig';

test('History filters by profile and by failure, alone and together', async ({
	app,
	plant,
	page,
}) => {
	const backup = sampleBackup(plant.port);
	const failed = { ok: false, error: 'Connection refused' };
	const unknown = { kind: 'write', ok: false, outcome: 'unknown' };
	backup.history = [
		{ profileName: 'Line 1' },
		{ profileName: 'Line 1', ...failed },
		{ profileName: 'Scrapped line' },
		{ profileName: 'Scrapped line', ...unknown },
	].map((entry, index) => ({
		...backup.history[0],
		...entry,
		id: `entry-${index}`,
		at: new Date(1e12 - index * 1000).toISOString(),
		summary: `Command ${index}`,
	}));
	await app.launch(backup, '/more/history');

	// The list reuses its rows' places, so the page's order is not the screen's.
	const shown = async () =>
		(await page.getByText(/^Command \d$/).allTextContents()).sort();
	const expectShown = (...indexes) =>
		expect.poll(shown).toEqual(indexes.map((index) => `Command ${index}`));

	await expectShown(0, 1, 2, 3);
	await app.toggle('Failures only').click();
	await expectShown(1, 3);
	await app.picker('Profile').selectOption('Scrapped line');
	await expectShown(3);
	await app.toggle('Failures only').click();
	await expectShown(2, 3);
	await app.picker('Kind').selectOption('stop');
	await expect(app.text('Nothing matches')).toBeVisible();
});

test('History scrolls to its oldest entry, and shares more than it has drawn', async ({
	app,
	plant,
	page,
}) => {
	const backup = sampleBackup(plant.port);
	backup.history = Array.from({ length: 130 }, (_, index) => ({
		...backup.history[0],
		id: `entry-${index}`,
		at: new Date(1e12 - index * 1000).toISOString(),
		summary: `Command ${index}`,
	}));
	await app.launch(backup, '/more/history');
	const download = page.waitForEvent('download');
	await app.press('Share');
	const text = readFileSync(await (await download).path(), 'utf8');
	expect(text.match(/^Command \d+$/gm)).toHaveLength(130);

	await app.text('Command 2').hover();
	await expect(async () => {
		await page.mouse.wheel(0, 20_000);
		await expect(app.text('Command 129')).toBeInViewport({ timeout: 500 });
	}).toPass();
});
