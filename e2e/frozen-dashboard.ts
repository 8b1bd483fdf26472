import { expect } from './rig';

const POLL_MS = 1000;

/**
 * Opens the Dashboard of "Line 1" with the page's clock stopped, so that a hold
 * lasts just as long on any machine. Gives the way to let time pass.
 */
export async function openFrozenDashboard({ app, page, plant }) {
	// A sheet that was still rising would slide out from under the pointer.
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await page.clock.install();
	await app.launchActive('/');
	await expect(app.button('Open Line 1')).toBeVisible();
	await page.clock.pauseAt(Date.now() + 3_600_000);
	await app.activate();
	await expect(app.value('Model, FBs-20MC')).toBeVisible();

	const { flags } = plant.plc;
	let sincePoll = 0;
	return async function pass(ms) {
		sincePoll += ms;
		if (sincePoll < POLL_MS) return page.clock.fastForward(ms);
		sincePoll = 0;
		// The flag shows when this poll's reply is in, before time moves on.
		flags.watchdogError = !flags.watchdogError;
		await page.clock.fastForward(ms);
		const flag = app.value(
			`Watchdog, ${flags.watchdogError ? 'Error' : 'Clear'}`,
		);
		// A poll skips its turn after another read of the status.
		await flag
			.waitFor({ timeout: 4000 })
			.catch(() => page.clock.fastForward(POLL_MS));
		await expect(flag).toBeVisible();
	};
}
