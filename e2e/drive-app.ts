import { expect } from '@playwright/test';
import { fillNewDatabase, sampleBackup, storedValues } from './stored-data';

/** The app as a user meets it: by the roles and names of what is on screen. */
export function driveApp(page, url, port) {
	const named = (role) => (name) => page.getByRole(role, { name, exact: true });
	async function launchHolding(values, path) {
		await page.addInitScript(fillNewDatabase, values);
		await page.goto(url + path);
	}
	const app = {
		async firstLaunch() {
			await page.goto(url);
			await expect(app.button('I understand')).toBeVisible();
		},
		/** Opens an install that already holds `backup`, or nothing. No profile is active. */
		launch: async (backup?, path = '/') =>
			launchHolding(await storedValues(backup), path),
		/** Opens an install that holds only "Line 1", which is active. */
		async launchActive(path) {
			const { profiles, preferences, ...sample } = sampleBackup(port);
			const backup = { ...sample, profiles, preferences };
			for (const [key, value] of Object.entries(sample))
				if (Array.isArray(value)) backup[key] = [];
			await launchHolding(await storedValues(backup, profiles[0].id), path);
		},
		button: named('button'),
		field: named('textbox'),
		picker: named('combobox'),
		toggle: named('switch'),
		value: (name) =>
			page.getByLabel(name, { exact: true }).filter({ visible: true }),
		text: (text) => page.getByText(text).filter({ visible: true }).first(),
		async press(...names) {
			for (const name of names) await app.button(name).click();
		},
		async fill(fields) {
			for (const [name, text] of Object.entries(fields))
				await app.field(name).fill(String(text));
		},
		tab: (name) => named('tab')(name).click(),
		async more(name) {
			await app.tab('More');
			await app.tab('More');
			await app.press(name);
		},
		async addProfile() {
			await app.press('Add');
			await app.fill({ Name: 'Line 1', Host: '127.0.0.1', Port: port });
			await app.press('Save');
			// A reload before this would come back to an empty form.
			await expect(page).not.toHaveURL(/profile/);
		},
		async activate() {
			await app.tab('Connections');
			await app.press(/^(Activate|Open) Line 1$/);
			await expect(app.value('PLC state, RUN')).toBeVisible();
		},
		async pickBackup(content) {
			await app.more('Settings');
			const chooser = page.waitForEvent('filechooser');
			await app.press('Import');
			const buffer = Buffer.from(
				typeof content === 'string' ? content : JSON.stringify(content),
			);
			await (
				await chooser
			).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
		},
		async restore(content) {
			await app.launch();
			await app.pickBackup(content);
			await app.press('Replace all');
			await expect(app.text('Backup imported')).toBeVisible();
		},
		async read(start, count = 1) {
			await app.fill({ 'Start address': start, Count: count });
			await app.press('Read');
		},
		async hold(name, ms, meanwhile?) {
			await app.button(name).hover();
			await page.mouse.down();
			await meanwhile?.();
			await page.waitForTimeout(ms);
			await page.mouse.up();
		},
	};
	return app;
}
