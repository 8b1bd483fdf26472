import { readFileSync } from 'node:fs';
import { expect, sampleBackup, test } from './rig';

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
