import axe from 'axe-core';
import { seriousViolations } from './axe-violations';
import { visitEveryScreen } from './every-screen';
import { expect, test } from './rig';
import { layoutFaults } from './layout-faults';

const SETTINGS = [
	{ colorScheme: 'dark', viewport: { width: 360, height: 640 } },
	{ colorScheme: 'light', viewport: { width: 1024, height: 768 } },
];

/** A sheet has risen by then. */
const SETTLE_MS = 250;

for (const setting of SETTINGS) {
	test.describe(`${setting.colorScheme} at ${setting.viewport.width}`, () => {
		test.use(setting);
		test('no screen has a serious axe violation, a small target or clipped text', async ({
			app,
			plant,
			page,
		}, info) => {
			test.slow();
			await page.addInitScript(axe.source);
			const found = [];
			let seen = 0;
			async function inspect(name) {
				await page.waitForTimeout(SETTLE_MS);
				const file = `${String(++seen).padStart(2, '0')}-${name}.png`;
				if (process.env.PLC_PICTURES)
					await page.screenshot({ path: info.outputPath(file) });
				const faults = [
					...(await page.evaluate(seriousViolations)),
					...(await page.evaluate(layoutFaults)),
				];
				found.push(...faults.map((fault) => `${name}: ${fault}`));
			}
			await visitEveryScreen(
				{ app, plant },
				inspect,
				setting.viewport.width === 360,
			);
			expect(found).toEqual([]);
		});
	});
}
