import { expect, test } from './rig';

test.use({ hasOwnSession: true });

test('Discover finds the one PLC, and prefills the form', async ({
	app,
	plant,
	page,
}) => {
	await app.launch();
	await app.press('Discover');
	await app.button('Scan').dblclick();
	await expect(app.text('254 of 254')).toBeVisible({ timeout: 60_000 });
	await expect(page.getByRole('button', { name: /^127\./ })).toHaveCount(1);
	await app.press('127.0.0.1, Station 1 · RUN');
	await expect(app.field('Host')).toHaveValue('127.0.0.1');
	await expect(app.field('Port')).toHaveValue(String(plant.port));
	await app.press('Save');
	await expect(app.button('Activate PLC 127.0.0.1')).toBeVisible();
	await app.press('Discover');
	await expect(app.button(/^127\.0\.0\.1, .*Saved as PLC/)).toBeVisible();
});
