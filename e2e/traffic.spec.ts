import { readFileSync } from 'node:fs';
import { expect, test } from './rig';

test('the traffic keeps coming until it is scrolled, and is shared as text with each frame’s meaning', async ({
	app,
	plant,
	page,
}) => {
	plant.module.queueFault('40', { kind: 'badLrc' });
	await app.launchActive('/dashboard');
	await expect(app.value('PLC state, RUN')).toBeVisible();
	await app.press('Traffic');
	const requests = async () =>
		Number((await app.text(/^Requests/).textContent()).split(' ')[1]);
	const atFirst = await requests();
	await expect.poll(requests).toBeGreaterThan(atFirst + 1);
	await page.mouse.move(200, 400);
	await page.mouse.wheel(0, 150);
	await expect(app.button('Resume')).toBeVisible();
	const whenPaused = await requests();
	const logged = plant.module.log.length;
	await expect.poll(() => plant.module.log.length).toBeGreaterThan(logged + 2);
	expect(await requests()).toBe(whenPaused);
	await app.press('Resume');
	expect(await requests()).toBeGreaterThan(whenPaused);

	const download = page.waitForEvent('download');
	await app.press('Share as text');
	const text = readFileSync(await (await download).path(), 'utf8');

	const [target, counts, ...frames] = text.trimEnd().split('\n');
	expect(target).toBe(`Line 1 127.0.0.1:${plant.port} · station 1`);
	expect(counts).toContain('Bad frames 1');
	for (const frame of frames)
		expect(frame).toMatch(
			/^[\d:]{8}\.\d{3} (Sent|Received) · .+ · <STX>\w+<ETX>$/,
		);
	expect(frames[0]).toContain('Sent · station 1 · Loop-back check · <STX>014E');
	expect(text).toContain('Sent · station 1 · Read status · <STX>0140C7<ETX>');
	expect(text).toContain(
		'Received · station 1 · Status: RUN · <STX>0140001000018<ETX>',
	);
});
