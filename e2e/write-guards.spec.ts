import { expect, test } from './rig';
import {
	backupWithLiveZones,
	openZone,
	withoutConfirmations,
} from './situations';

const changes = (plant) => plant.module.seen('42', '45', '47', '49');

/** Makes saves wait behind an open transaction. Gives the way to let them through. */
async function stallStorage(page) {
	const stall = await page.evaluateHandle(async () => {
		const [{ name }] = await indexedDB.databases();
		const opening = indexedDB.open(name);
		await new Promise((resolve) => (opening.onsuccess = resolve));
		const [storeName] = opening.result.objectStoreNames;
		const store = opening.result
			.transaction(storeName, 'readwrite')
			.objectStore(storeName);
		const stall = { isOver: false };
		(function keepOpen() {
			if (!stall.isOver) store.count().onsuccess = keepOpen;
		})();
		return stall;
	});
	return () => stall.evaluate((stall) => (stall.isOver = true));
}

test('with confirmations off, system addresses still warn and ask', async ({
	app,
	plant,
}) => {
	const backup = backupWithLiveZones(plant.port);
	backup.devices[2].ref = { type: 'M', address: 1912, is32: false };
	await app.launch(withoutConfirmations(backup));
	await app.activate();
	await app.tab('Registers');

	async function save(type, address) {
		await app.picker('Type').selectOption(type);
		await app.read(address);
		await app.press(`${type}${address}, 0`);
		await app.fill({ 'New value': 7 });
		await app.press('Save');
	}
	await save('D', 3999);
	await expect(app.value('D3999, 7')).toBeVisible();
	await app.press('Close');

	for (const [type, address] of [
		['T', 5],
		['C', 5],
		['R', 3904],
		['D', 4000],
	]) {
		await save(type, address);
		await expect(app.button(`Write 7 to ${type}${address}`)).toBeVisible();
		await expect(app.text(`Take care with ${type}${address}`)).toBeVisible();
		await app.press('Cancel');
	}

	await openZone(app);
	await app.toggle('Pump').click();
	await expect(app.text('Take care with M1912')).toBeVisible();
	expect(changes(plant)).toHaveLength(1);
	await app.press('Set M1912');
	await expect(app.value('Pump, M1912, ON')).toBeVisible();
});

test('an open sheet disables itself when its profile goes', async ({
	app,
	plant,
	page,
}) => {
	await app.launch(backupWithLiveZones(plant.port), '/sites');
	await openZone(app);

	// A sheet covers the screen, so only a slow save can change a profile under it.
	await app.tab('Connections');
	const resumeStorage = await stallStorage(page);
	await app.press('Delete Line 1', 'Delete profile', 'Cancel');
	await app.tab('Sites');
	await app.toggle('Pump').click();
	await expect(app.button('Set Y3')).toBeEnabled();

	await resumeStorage();
	await expect(app.text('The profile was deleted')).toBeVisible();
	await expect(app.button('Set Y3')).toBeDisabled();
	expect(changes(plant)).toEqual([]);
});
