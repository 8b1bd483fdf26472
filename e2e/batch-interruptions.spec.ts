import { expect, test } from './rig';
import { backupWithLongBatch, setForeground } from './situations';

test('a run refuses an import, and the background aborts it and logs a failure', async ({
	app,
	plant,
	page,
}) => {
	await app.launch(backupWithLongBatch(plant.port), '/more/batches');
	await app.press('Run Pulse D1', 'Start batch');
	await expect(app.text('Step 2 of 3')).toBeVisible();

	await app.more('Settings');
	await app.press('Import');
	await expect(app.text('A batch is running')).toBeVisible();
	await expect(app.button('Stop batch')).toBeEnabled();

	await setForeground(page, false);
	await expect(app.button('Stop batch')).toHaveCount(0);
	await setForeground(page, true);
	await expect(
		app.text('background. Changes made: step 1. Not made: step 3.'),
	).toBeVisible();
	await app.press('Dismiss');

	await app.more('History');
	await app.toggle('Failures only').click();
	await app.picker('Kind').selectOption('batch');
	await expect(app.text(/^1 of \d+ entries/)).toBeVisible();
	await expect(
		app.text('Pulse D1: Aborted. Changes made: step 1. Not made: step 3.'),
	).toBeVisible();
	await expect(app.text('The app went to the background')).toBeVisible();
	expect(plant.module.seen('47')).toHaveLength(1);

	await test.step('the refusal goes when the batch is stopped', async () => {
		await app.more('Batches');
		await app.press('Run Pulse D1', 'Start batch');
		await app.more('Settings');
		await app.press('Import');
		await expect(app.text('A batch is running')).toBeVisible();
		await app.press('Stop batch');
		await expect(app.text('A batch is running')).toBeHidden();
	});
});
