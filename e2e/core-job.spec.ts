import { expect, test } from './rig';

test('a fresh install has no profiles, and refuses a bad port', async ({
	app,
}) => {
	await app.firstLaunch();
	await app.press('I understand');
	await app.tab('Dashboard');
	await expect(app.text('Pick a profile')).toBeVisible();
	await app.tab('Connections');
	await app.press('Add');
	await app.fill({ Name: 'Line 1', Host: '127.0.0.1', Port: 70000 });
	await app.press('Save');
	await expect(app.text('1–65535')).toBeVisible();
	await expect(app.field('Name')).toHaveValue('Line 1');
	await app.press('Back', 'Discard changes');
	await expect(app.text('No PLC profiles yet')).toBeVisible();
});

test('Test shows the latency or the cause, and is logged', async ({
	app,
	plant,
	page,
}) => {
	await app.launch();
	await app.addProfile();
	await app.press('Test Line 1');
	await expect(app.text(/Test passed · \d+ ms/)).toBeVisible();
	await page.reload();
	await expect(app.text(/Test passed/)).toBeVisible();
	plant.module.silent = true;
	await app.press('Test Line 1');
	await expect(app.text('Connected, but no reply in time')).toBeVisible();
	await plant.close();
	await app.press('Test Line 1');
	await expect(app.text('Connection refused')).toBeVisible();
	await app.more('History');
	await expect(app.text('3 of 3 entries')).toBeVisible();
	await expect(app.text(/^test$/)).toBeVisible();
});

test('the form saves the port that it shows, and refuses a name that is taken', async ({
	app,
}) => {
	await app.launch();
	const [host, port] = [app.field('Host'), app.field('Port')];
	await app.press('Add');
	await app.fill({ Name: 'Line 1', Host: '127.0.0.1:5611' });
	await expect(host).toHaveValue('127.0.0.1');
	await expect(port).toHaveValue('5611');
	await host.press('End');
	await host.pressSequentially(':5612');
	await expect(port).toHaveValue('5612');
	await port.fill('5610');
	await expect(host).toHaveValue('127.0.0.1');
	await app.press('Save');
	await expect(app.text('127.0.0.1:5610 · station 1')).toBeVisible();

	await app.press('Add');
	await app.fill({ Name: 'Line 1', Port: 5610 });
	await host.pressSequentially('127.0.0.1:5612');
	await expect(port).toHaveValue('5612');
	await app.press('Save');
	await expect(app.field('Name')).toHaveAttribute('aria-invalid', 'true');
	await app.fill({ Name: 'Line 2' });
	await app.press('Save');
	await expect(app.text('127.0.0.1:5612 · station 1')).toBeVisible();
});

/** Closing any sooner would drop a write that has not left. */
async function closeResult(app) {
	await expect(app.button(/^Put back/)).toBeVisible();
	await app.press('Close');
}

test.describe('with an active profile', () => {
	test.beforeEach(async ({ app }) => {
		await app.launchActive('/');
		await app.activate();
	});

	test('reads in every format, and writes after a confirmation', async ({
		app,
		plant,
	}) => {
		plant.plc.set('D0', 10);
		await app.tab('Registers');
		await app.read(0, 6);
		for (const [format, shown] of [
			['BIN', '0000000000001010'],
			['HEX', '000A'],
			['DEC', '10'],
		]) {
			await app.picker('Format').selectOption(format);
			await expect(app.value(`D0, ${shown}`)).toBeVisible();
		}
		await app.press('D5, 0');
		await app.fill({ 'New value': 70000 });
		await expect(app.text('0–65535')).toBeVisible();
		await app.fill({ 'New value': 1234 });
		await app.press('Save');
		expect(plant.plc.get('D5')).toBe(0);
		await app.press('Write 1234 to D5');
		await closeResult(app);
		await app.press('Read');
		await expect(app.value('D5, 1234')).toBeVisible();

		await app.toggle('32-bit').click();
		await app.picker('Format').selectOption('FLOAT');
		await app.read(20);
		await app.press('D20, 0');
		await app.fill({ 'New value': '1,5' });
		await app.press('Save', 'Write 1.5 to D20');
		await closeResult(app);
		await expect(app.value('D20, 1.5')).toBeVisible();
		expect([plant.plc.get('D20'), plant.plc.get('D21')]).toEqual([0, 0x3fc0]);

		await app.picker('Type').selectOption('Y');
		await app.read(3);
		await app.press('Y3, OFF', 'Set', 'Set Y3');
		await closeResult(app);
		await expect(app.value(/Y3, ON$/)).toBeVisible();
		await app.read(300);
		await expect(app.text('Y0–255')).toBeVisible();

		await app.more('History');
		await app.picker('Kind').selectOption('write');
		await expect(app.text('Old value 0 · new value 1234')).toBeVisible();
		await expect(app.text(/^\d+ ms$/)).toBeVisible();
	});

	test('only a full hold stops or runs the PLC', async ({ app, plant }) => {
		await expect(app.button('Run')).toBeDisabled();
		await app.press('Stop');
		await app.hold('Hold to stop Line 1', 100);
		await app.hold('Hold to stop Line 1', 600);
		expect(plant.module.seen('41')).toEqual([]);
		await app.hold('Hold to stop Line 1', 2200);
		await expect(app.value('PLC state, STOP')).toBeVisible();
		await app.press('Run');
		await app.hold('Hold to run Line 1', 2200);
		await expect(app.value('PLC state, RUN')).toBeVisible();
		expect(plant.module.seen('41').map(({ data }) => data)).toEqual(['0', '1']);
	});

	test('a silent PLC goes stale, then offline, and returns untouched', async ({
		app,
		plant,
	}) => {
		plant.module.silent = true;
		await expect(app.value('Stale, PLC state, RUN')).toBeVisible();
		await expect(app.button('Stop')).toBeDisabled();
		await expect(app.text(/^Offline$/)).toBeVisible();
		plant.module.silent = false;
		await expect(app.button('Stop')).toBeEnabled();
		await app.press('Disconnect');
		await expect.poll(() => plant.module.openSockets).toBe(0);
		await app.press('Connect', 'Traffic');
		await expect(app.text('<STX>0140C7<ETX>')).toBeVisible();
	});

	test('a late reply and a lost reply mislead nobody', async ({
		app,
		plant,
		page,
	}) => {
		plant.plc.set('D0', 111);
		plant.plc.set('D100', 222);
		plant.module.handsOverLateReplies = true;
		await app.tab('Registers');
		plant.module.queueFault('48', { kind: 'delay', ms: 4800 });
		await app.read(0);
		await expect(app.value(/D0, —$/)).toBeVisible();
		await app.read(100);
		await app.press('D100, 222');

		plant.module.queueFault('47', { kind: 'loseReply' });
		await app.fill({ 'New value': 7 });
		await app.press('Save', 'Write 7 to D100');
		await expect(app.text('Outcome unknown')).toBeVisible();
		await expect(app.text('D100 now reads 7.')).toBeVisible();
		expect(plant.module.seen('47')).toHaveLength(1);

		// The app is killed before this one's reply.
		plant.module.queueFault('47', { kind: 'loseReply' });
		await app.fill({ 'New value': 8 });
		await app.press('Save', 'Write 8 to D100');
		await expect.poll(() => plant.plc.get('D100'), { intervals: [50] }).toBe(8);
		await page.reload();
		await app.more('History');
		await app.picker('Kind').selectOption('write');
		await expect(page.getByText('Outcome unknown')).toHaveCount(2);
	});
});
