import { expect, sampleBackup, test } from './rig';

test.describe(() => {
	test.use({ timezoneId: 'UTC', hasOwnSession: true });

	test('a write moved behind two waits is sent only after the time and the condition', async ({
		app,
		plant,
		page,
	}) => {
		const backup = sampleBackup(plant.port);
		backup.steps.length = 1;
		await page.clock.setFixedTime('2030-03-04T22:00:00Z');
		await app.launch(backup, '/more/batches');
		await app.press('Edit Pulse D1');

		const sheet = page.getByRole('dialog');
		const saveStep = () => sheet.getByRole('button', { name: 'Save' }).click();
		await app.press('Add step');
		await app.picker('Kind').selectOption('waitUntil');
		await app.fill({ Time: '24:00' });
		await saveStep();
		await expect(app.text('from 00:00 to 23:59')).toBeVisible();
		await app.fill({ Time: ' 7:30' });
		await saveStep();
		await app.press('Add step');
		await app.picker('Kind').selectOption('waitFor');
		await app.picker('Comparison').selectOption('<');
		await app.fill({ Address: 2, Value: '−1', 'Timeout (ms)': 600000 });
		await saveStep();

		const down = 'Move down, Write 1 to D1';
		await app.press('Reorder', down, down, 'Done');
		await expect(app.button('3. Write 1 to D1')).toBeVisible();
		await app.press('Save', 'Run Pulse D1', 'Start batch');

		await expect(app.text('Until Tue 5 Mar 2030, 07:30:00')).toBeVisible();
		plant.plc.set('D2', 40);
		await page.clock.setFixedTime('2030-03-05T07:30:00Z');
		await expect(app.text('Read 40')).toBeVisible();
		expect(plant.module.seen('47')).toEqual([]);
		plant.plc.set('D2', -5);
		await expect(app.text('Changes made: step 3.')).toBeVisible();
		expect(plant.module.seen('47')).toHaveLength(1);
	});
});

test('a condition that is not met in time fails the run before its next write', async ({
	app,
	plant,
}) => {
	const backup = sampleBackup(plant.port);
	Object.assign(backup.steps[1], {
		kind: 'waitFor',
		ref: { type: 'X', address: 0, is32: false },
		op: '=',
		value: 1,
		ms: null,
		timeoutMs: 500,
	});
	await app.launch(backup, '/more/batches');
	await app.press('Run Pulse D1', 'Start batch');
	await expect(app.text('The condition was not met in time')).toBeVisible();
	await expect(app.text('Not made: step 3.')).toBeVisible();
	expect(plant.module.seen('47')).toHaveLength(1);
});
