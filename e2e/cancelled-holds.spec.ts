import { openFrozenDashboard } from './frozen-dashboard';
import { expect, test } from './rig';
import { setForeground } from './situations';

test.use({ hasOwnSession: true });

async function openStopSheet({ app, page, plant }) {
	const pass = await openFrozenDashboard({ app, page, plant });
	await app.press('Stop');
	await pass(1000);
	return { pass, hold: app.button('Hold to stop Line 1') };
}

test('sliding off, a change of state and the background each cancel a hold for good', async ({
	app,
	plant,
	page,
}) => {
	const { pass, hold } = await openStopSheet({ app, page, plant });

	async function press() {
		await expect(hold).toBeEnabled();
		await hold.hover();
		await page.mouse.down();
	}
	async function outlastInVain() {
		await expect(hold).toBeEnabled();
		await pass(1500);
		await page.mouse.up();
		await expect(hold).toBeEnabled();
		expect(plant.module.seen('41')).toEqual([]);
	}

	await test.step('sliding off and back', async () => {
		await press();
		const { x, y, width, height } = await hold.boundingBox();
		await page.mouse.move(x + width / 2, y - 20);
		await page.mouse.move(x + width / 2, y + height / 2);
		await outlastInVain();
	});

	await test.step('STOP and RUN again', async () => {
		// Two polls must fall within the hold.
		await pass(900);
		await press();
		plant.plc.running = false;
		await pass(100);
		await expect(app.text('The PLC is now in STOP')).toBeVisible();
		await expect(hold).toBeDisabled();
		plant.plc.running = true;
		await pass(1000);
		await outlastInVain();
	});

	await test.step('the background and back', async () => {
		await press();
		await setForeground(page, false);
		await expect.poll(() => plant.module.openSockets).toBe(0);
		await setForeground(page, true);
		await outlastInVain();
	});

	await test.step('the same hold, unbroken, sends', async () => {
		// Another jump could age the status past its life before a poll has answered.
		await page.clock.resume();
		await press();
		await expect.poll(() => plant.module.seen('41')).toHaveLength(1);
	});
});

test('a hold cut short by link loss sends nothing, though the link returns', async ({
	app,
	plant,
	page,
}) => {
	const { pass, hold } = await openStopSheet({ app, page, plant });

	// The poll at 1 s is lost. The status goes stale at 3 s, just before the retry.
	plant.module.queueFault('40', { kind: 'loseRequest' });
	await page.clock.fastForward(1000);
	await expect
		.poll(() => plant.module.log.some(({ fault }) => fault))
		.toBe(true);
	await page.clock.fastForward(1500);
	await hold.hover();
	await expect(hold).toBeEnabled();
	await page.mouse.down();
	await page.clock.fastForward(500);
	await expect(hold).toBeDisabled();
	await page.clock.fastForward(500);
	await expect(hold).toBeEnabled();
	await pass(1000);
	await page.mouse.up();
	await expect(hold).toBeEnabled();
	expect(plant.module.seen('41')).toEqual([]);

	// The same hold, unbroken, sends.
	await page.mouse.down();
	await page.clock.fastForward(1500);
	await expect.poll(() => plant.module.seen('41')).toHaveLength(1);
});
