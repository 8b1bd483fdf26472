import { StandInModule, StandInPlc } from '@plc/stand-in';
import { nodeClock, serveStandIn } from '@plc/stand-in/server';
import { expect, test } from './rig';

test.describe(() => {
	test.use({ hasOwnSession: true });

	test('Discover finds the one PLC, and prefills the form', async ({
		app,
		plant,
		page,
	}) => {
		await app.launch();
		await app.press('Discover');
		await app.button('Scan').dblclick();
		await expect(app.text('254 of 254')).toBeVisible({ timeout: 60_000 });
		await expect(page.getByRole('button', { name: /^127\./ })).toHaveCount(1);
		await app.press('127.0.0.1, Station 1 · RUN');
		await expect(app.field('Host')).toHaveValue('127.0.0.1');
		await expect(app.field('Port')).toHaveValue(String(plant.port));
		await app.press('Save');
		await expect(app.button('Activate PLC 127.0.0.1')).toBeVisible();
		await app.press('Discover');
		await expect(app.button(/^127\.0\.0\.1, .*Saved as PLC/)).toBeVisible();
	});
});

test('Find station finds a PLC that answers neither station 1 nor station 0', async ({
	app,
}) => {
	const plc = new StandInPlc(7);
	plc.answersStationZero = false;
	const module = new StandInModule(nodeClock, [plc]);
	const { port, close } = await serveStandIn(module);
	try {
		await app.launch();
		await app.press('Discover');
		await app.fill({ Port: port });
		await app.press('Scan');
		const find = app.button('Find station of 127.0.0.1');
		await expect(find).toBeEnabled({ timeout: 60_000 });
		await expect(app.button(/^127\./)).toHaveCount(0);
		const scanSockets = module.socketsOpened;

		await find.click();
		await app.press('127.0.0.1, Station 7 · RUN');
		await expect(app.field('Station')).toHaveValue('7');
		await expect(app.field('Port')).toHaveValue(String(port));
		expect(module.socketsOpened - scanSockets).toBe(1);
		expect(module.log).toEqual(module.seen('40'));
	} finally {
		await close();
	}
});
