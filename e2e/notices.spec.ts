import { expect, test } from './rig';
import { backupWithLiveZones, openZone } from './situations';

test('a failed change is named, follows the user, and covers or moves no control', async ({
	app,
	plant,
}) => {
	await app.restore(backupWithLiveZones(plant.port));
	await app.toggle('Confirm before write').click();
	await openZone(app);
	const places = () =>
		Promise.all(
			[app.toggle('Pump'), app.button('Refresh')].map((control) =>
				control.boundingBox(),
			),
		);
	await expect(app.toggle('Pump')).toBeEnabled();
	const before = await places();

	plant.plc.refusedCommands.add('42');
	await app.toggle('Pump').click();
	const notice = app.text('Set Y3, on Line 1. PLC error 4');
	await expect(notice).toBeVisible();
	expect(await places()).toEqual(before);

	await app.press('Back');
	await expect(app.button('New zone')).toBeVisible();
	await expect(notice).toBeVisible();
	await app.press('Dismiss');
	await expect(notice).toHaveCount(0);
});

test('a confirmation leaves the name of its PLC in view', async ({
	app,
	plant,
	page,
}) => {
	await app.restore(backupWithLiveZones(plant.port));
	await openZone(app);
	await app.toggle('Pump').click();
	await app.press('Set Y3');
	const toast = await page
		.getByRole('alert')
		.filter({ hasText: 'Y3 now reads ON.' })
		.boundingBox();
	const name = await app.text(/^Line 1$/).boundingBox();
	expect(toast.y + toast.height).toBeLessThanOrEqual(name.y);
});
