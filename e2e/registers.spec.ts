import { expect, test } from './rig';

test.use({ viewport: { width: 390, height: 844 } });

test('a phone shows 64 points or ten words at once, and a mark moves no row', async ({
	app,
	plant,
	page,
}) => {
	await app.launchActive('/registers');
	await app.read('X0', 64);
	await expect(app.value('X63, OFF')).toBeInViewport({ ratio: 1 });
	const place = await app.value('X63, OFF').boundingBox();
	plant.plc.set('X63', 1);
	plant.plc.forcedPoints.add('X63');
	const marked = app.value('Forced, 1 pulse, X63, ON');
	await expect(marked).toBeVisible();
	expect(await marked.boundingBox()).toEqual(place);

	await app.picker('Format').selectOption('BIN');
	await app.read('T0', 64);
	const tenth = page.getByLabel(/T9, 0{16}$/);
	await expect(tenth).toBeInViewport({ ratio: 1 });
	const row = await tenth.boundingBox();
	plant.plc.set('T9:done', 1);
	await expect(tenth).toHaveAccessibleName(/^Done, /);
	expect(await tenth.boundingBox()).toEqual(row);

	await page.reload();
	await app.tab('Registers');
	await expect(tenth).toBeVisible();
	await expect(app.button('Recent X0–X63')).toBeVisible();

	await plant.close();
	await expect(app.text(/^Connection refused\. /)).toBeVisible();
	expect(await page.getByLabel(/T9, —$/).boundingBox()).toEqual(row);
});
