import { test as base, expect } from '@playwright/test';
import { StandInModule, StandInPlc } from '@plc/stand-in';
import { nodeClock, serveStandIn } from '@plc/stand-in/server';
import { startPreview } from '../tools/preview/server';
import { driveApp } from './drive-app';
import { openSharedSession } from './shared-session';

export { expect };
export { sampleBackup } from './stored-data';

export const test = base.extend({
	/** For a test that sets the page's clock, which is its context's, or that needs Discover's port prefilled. */
	hasOwnSession: [false, { option: true }],

	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	plant: async ({}, use) => {
		const plc = new StandInPlc();
		const module = new StandInModule(nodeClock, [plc]);
		const server = await serveStandIn(module);
		await use({ plc, module, ...server });
		await server.close();
	},
	sharedSession: [
		async ({ browser }, use) => {
			const session = await openSharedSession(browser);
			await use(session);
			await session.close();
		},
		{ scope: 'worker' },
	],
	session: async ({ hasOwnSession, sharedSession, context, plant }, use) => {
		if (hasOwnSession) {
			const preview = await startPreview({ port: 0, standInPort: plant.port });
			await use({ url: preview.url, context });
			await preview.close();
		} else {
			await use(sharedSession);
			await sharedSession.reset();
		}
	},
	page: async (
		{ session, viewport, colorScheme, reducedMotion, actionTimeout },
		use,
	) => {
		const page = await session.context.newPage();
		page.setDefaultTimeout(actionTimeout);
		await page.setViewportSize(viewport);
		await page.emulateMedia({ colorScheme, reducedMotion });
		await use(page);
		await page.close();
	},
	app: async ({ page, session, plant }, use) => {
		const problems = [];
		page.on('pageerror', (error) => problems.push(error.message));
		page.on('request', (request) => {
			const url = new URL(request.url());
			if (url.protocol.startsWith('http') && url.origin !== session.url)
				problems.push(`Requested ${url}`);
		});
		await use(driveApp(page, session.url, plant.port));
		expect(problems).toEqual([]);
	},
});
