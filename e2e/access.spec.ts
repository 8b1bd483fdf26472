import AxeBuilder from '@axe-core/playwright';
import { expect, sampleBackup, test } from './rig';

const SETTINGS = [
	{ colorScheme: 'dark', viewport: { width: 360, height: 640 } },
	{ colorScheme: 'light', viewport: { width: 1024, height: 768 } },
];

for (const setting of SETTINGS) {
	test.describe(`${setting.colorScheme} at ${setting.viewport.width}`, () => {
		test.use(setting);
		test('axe finds nothing serious on any screen', async ({
			app,
			plant,
			page,
		}, info) => {
			test.slow();
			const found = [];
			let seen = 0;
			async function inspect(name, ...presses) {
				await app.press(...presses);
				await page.waitForTimeout(400);
				await page.screenshot({
					path: info.outputPath(
						`${String(++seen).padStart(2, '0')}-${name}.png`,
					),
				});
				const { violations } = await new AxeBuilder({ page })
					.setLegacyMode()
					.analyze();
				for (const { id, impact, nodes } of violations) {
					if (impact === 'serious' || impact === 'critical')
						found.push(`${name}: ${id}: ${nodes[0].html.slice(0, 160)}`);
				}
			}
			async function inspectTab(name, ...presses) {
				await app.press(...presses);
				await app.tab(name);
				await inspect(name);
			}

			await inspect('empty');
			await app.restore(sampleBackup(plant.port));
			await inspect('settings');
			await app.activate();
			await inspect('dashboard');
			await inspect('stop', 'Stop');
			await inspect('traffic', 'Cancel', 'Traffic');
			await inspectTab('Connections');
			await inspect('delete', 'Delete Line 1');
			await inspect('profile', 'Cancel', 'Edit Line 1');
			await inspect('discover', 'Back', 'Discover');
			await app.tab('Registers');
			await app.toggle('32-bit').click();
			await app.picker('Format').selectOption('BIN');
			await inspect('registers', 'Read');
			await inspect('write', /^D0, 0/);
			await inspectTab('Watchlists', 'Cancel');
			await inspect('watchlist', /^Filler/);
			await inspect('reorder', 'Reorder');
			await inspectTab('Sites');
			await inspect('site', /^Bottling plant/);
			await inspect('zone', /^Filling hall/, 'Grid');
			await inspect('device', 'New device');
			await app.more('Batches');
			await inspect('batches');
			await inspect('batch', 'Edit Pulse D1');
			await inspect('start', 'Back', 'Run Pulse D1');
			await inspect('run', 'Start batch');
			await app.more('History');
			await inspect('history');
			expect(found).toEqual([]);
		});
	});
}
