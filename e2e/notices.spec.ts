import { expect, sampleBackup, test } from './rig';
import {
	backupWithLiveZones,
	openZone,
	withoutConfirmations,
} from './situations';

test('a failed change is named, follows the user, and covers or moves no control', async ({
	app,
	plant,
}) => {
	await app.launch(
		withoutConfirmations(backupWithLiveZones(plant.port)),
		'/sites',
	);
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

test('a toast stays clear of the title and the back arrow', async ({
	app,
	plant,
	page,
}) => {
	await app.restore(sampleBackup(plant.port));
	const toast = await page
		.getByRole('alert')
		.filter({ hasText: 'Backup imported' })
		.boundingBox();
	const back = await app.button('Back').boundingBox();
	expect(toast.y).toBeGreaterThan(back.y + back.height);
});
