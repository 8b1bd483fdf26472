import { expect, test } from './rig';

const REFUSAL = 'storage refused the save, so the old data was kept';

/** Lasts until the page is reloaded. */
const fillStorage = (page) =>
	page.evaluate(() => {
		IDBObjectStore.prototype.put = () => {
			throw new DOMException('The disk is full', 'QuotaExceededError');
		};
	});

test('a failed save is shown, and keeps both the typed text and the old data', async ({
	app,
	page,
}) => {
	await app.launchActive('/');
	await app.press('Edit Line 1');
	await fillStorage(page);
	await app.fill({ Name: 'Line 9' });
	await app.press('Save');
	await expect(app.text(REFUSAL)).toBeVisible();
	await expect(app.field('Name')).toHaveValue('Line 9');
	await app.press('Back', 'Discard changes', 'Delete Line 1', 'Delete profile');
	await expect(page.getByRole('dialog').getByText(REFUSAL)).toBeVisible();
	await app.press('Cancel');

	await app.more('Settings');
	await app.toggle('Confirm before write').click();
	await expect(app.text(/^Not saved$/)).toBeVisible();
	await expect(app.toggle('Confirm before write')).toBeChecked();

	await page.reload();
	await expect(app.toggle('Confirm before write')).toBeChecked();
	await app.tab('Connections');
	await expect(app.button('Edit Line 1')).toBeVisible();
});
