import { expect, sampleBackup, test } from './rig';

const write = (type, address) => ({
	kind: 'write',
	ref: { type, address, is32: false },
	value: 1,
});
const delay = (ms) => ({ kind: 'delay', ms });

function backupWithSteps(port, steps) {
	const backup = sampleBackup(port);
	backup.steps = steps.map((step, position) => ({
		...step,
		id: `step-${position}`,
		presetId: 'pulse',
		position,
	}));
	return backup;
}

test('the start sheet keeps the count, Run and Stop in view on a small phone, and lists the waits', async ({
	app,
	plant,
	page,
}) => {
	const writes = [
		write('T', 1),
		write('C', 2),
		write('D', 1),
		write('D', 2),
		write('D', 3),
	];
	await app.launch(
		backupWithSteps(plant.port, [
			{ kind: 'stop' },
			delay(500),
			...writes,
			{ kind: 'run' },
		]),
	);
	await page.setViewportSize({ width: 360, height: 640 });
	await app.more('Batches');
	await app.press('Run Pulse D1');
	for (const text of [
		'7 changes in 8 steps',
		'Stops the PLC in step 1',
		'Runs the PLC in step 8',
		'2. Delay 500 ms',
		'Scroll for more',
	])
		await expect(app.text(text)).toBeInViewport({ ratio: 1 });
});

test('the Run screen follows a long run, and the next launch reports that it was cut off', async ({
	app,
	plant,
	page,
}) => {
	const steps = Array.from({ length: 100 }, () => delay(10));
	steps.splice(51, 3, write('Y', 1), delay(600_000), write('Y', 2));
	await app.launch(backupWithSteps(plant.port, steps), '/more/batches');
	await app.press('Run Pulse D1', 'Start batch');
	await expect(app.text('Step 53 of 100')).toBeVisible();
	await expect(app.text('53. Delay 600000 ms')).toBeInViewport();
	// History shows only what is stored.
	await app.more('History');
	await expect(app.text('Changes made: step 52.')).toBeVisible();
	await page.reload();
	await expect(app.text('The app was closed during the batch')).toBeVisible();
	await expect(
		app.text('Changes made: step 52. Not made: step 54.'),
	).toBeVisible();
});
