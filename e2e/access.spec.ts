import axe from 'axe-core';
import { visitEveryScreen } from './every-screen';
import { expect, test } from './rig';
import { layoutFaults } from './layout-faults';

const SETTINGS = [
	{ colorScheme: 'dark', viewport: { width: 360, height: 640 } },
	{ colorScheme: 'light', viewport: { width: 1024, height: 768 } },
];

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
				await page.waitForTimeout(300);
				const file = `${String(++seen).padStart(2, '0')}-${name}.png`;
				await page.screenshot({ path: info.outputPath(file) });
				const violations = await page.evaluate(() =>
					window.axe
						.run({ resultTypes: ['violations'] })
						.then((results) => results.violations),
				);
				const faults = [
					...violations
						.filter(
							({ impact }) => impact === 'serious' || impact === 'critical',
						)
						.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
					...(await page.evaluate(layoutFaults)),
				];
				found.push(...faults.map((fault) => `${name}: ${fault}`));
			}
			await visitEveryScreen(
				{ app, plant, page },
				inspect,
				setting.viewport.width === 360,
			);
			expect(found).toEqual([]);
		});
	});
}
