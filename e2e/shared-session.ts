import { expect } from '@playwright/test';
import { startPreview } from '../tools/preview/server';

/**
 * One origin and one browser context for a worker's tests. Chromium then
 * compiles the app once, which is otherwise nearly half of a short test's work.
 */
export async function openSharedSession(browser) {
	const preview = await startPreview({ port: 0, standInPort: 500 });
	const context = await browser.newContext({ hasTouch: true });
	// The compiled code lasts as long as some page of the site is open.
	const idlePage = await context.newPage();
	await idlePage.goto(`${preview.url}/stand-in-port`);
	const devTools = await context.newCDPSession(idlePage);

	return {
		url: preview.url,
		context,
		/** Removes all that a test has left. A failure here gives the next test a new worker. */
		async reset() {
			for (const page of context.pages())
				if (page !== idlePage) await page.close();
			await devTools.send('Storage.clearDataForOrigin', {
				origin: preview.url,
				storageTypes: 'all',
			});
			const left = await idlePage.evaluate(async () => ({
				databases: await indexedDB.databases(),
				hasRealClock: String(Date.now).includes('native code'),
			}));
			expect(left).toEqual({ databases: [], hasRealClock: true });
		},
		async close() {
			await context.close();
			await preview.close();
		},
	};
}
