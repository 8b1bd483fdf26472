import { expect, sampleBackup, test } from './rig';
import { openZone } from './situations';

test('a long zone reads on as it scrolls, shows a new device, and keeps its tiles’ size as they fail', async ({
	app,
	plant,
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	const backup = sampleBackup(plant.port);
	backup.preferences.zoneView = 'grid';
	backup.devices = Array.from({ length: 80 }, (_, address) => ({
		...backup.devices[0],
		id: `d${address}`,
		name: `Tank ${address}`,
		ref: { type: 'D', address, is32: false },
	}));
	plant.plc.set('D79', 15);
	await app.launch(backup, '/sites');
	await openZone(app);
	await app.value('Tank 0, D0, 0.0 °C').hover();
	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(app.value('Tank 79, D79, 1.5 °C')).toBeInViewport({
			timeout: 300,
		});
	}).toPass();

	await app.fill({ Search: 'd79' });
	await app.press('New device');
	await app.fill({ Name: 'Boiler', Address: 'R7' });
	await app.picker('Profile').selectOption({ label: 'Line 1' });
	await app.press('Save');
	await expect(app.value('Boiler, R7, 0')).toBeInViewport();

	const height = async () =>
		(await app.value(/Boiler, R7/).boundingBox()).height;
	const live = await height();
	await plant.close();
	await expect(app.value(/^(Stale|.+refused), Boiler/)).toBeVisible();
	expect(await height()).toBeCloseTo(live);
	await app.press('Refresh');
	await expect(app.value(/Boiler, R7, —$/)).toBeVisible();
	expect(await height()).toBeCloseTo(live);
});
