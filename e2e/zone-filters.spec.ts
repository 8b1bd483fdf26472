import { StandInModule, StandInPlc } from '@plc/stand-in';
import { nodeClock, serveStandIn } from '@plc/stand-in/server';
import { expect, test } from './rig';
import { backupWithLiveZones, openZone } from './situations';

// Tall enough that the list draws every device.
test.use({ viewport: { width: 390, height: 1600 } });

test('a zone on two PLCs keeps them apart, and filters by name and by error', async ({
	app,
	plant,
	page,
}) => {
	const second = new StandInPlc();
	const { port, close } = await serveStandIn(
		new StandInModule(nodeClock, [second]),
	);
	const backup = backupWithLiveZones(plant.port);
	const [chiller, , pump, flush] = backup.devices;
	const profileId = 'second';
	backup.profiles.push({
		...backup.profiles[0],
		id: profileId,
		name: 'Line 2',
		port,
	});
	backup.profiles.push({
		...backup.profiles[0],
		id: 'watch',
		name: 'Watch',
		readOnly: true,
	});
	chiller.profileId = 'watch';
	backup.presets[0].profileId = null;
	backup.devices.push(
		{ ...flush, id: 'purge', name: 'Purge', profileId },
		{ ...chiller, id: 'oven', name: 'Oven', profileId },
		{ ...pump, id: 'fan', name: 'Oven fan', profileId },
	);
	plant.plc.set('D10', 41);
	plant.plc.refusedAddresses.add('D11');
	second.set('D10', 1800);
	const device = (name) => app.value(new RegExp(`${name}, [DY]\\d+, `));

	try {
		await app.launch(backup, '/sites');
		await openZone(app);
		await expect(app.value('Chiller, D10, 4.1 °C')).toBeVisible();
		await expect(app.value('Oven, D10, 180.0 °C')).toBeVisible();
		// Two profiles on one PLC get a bar each, since only one of them is read-only.
		const bars = (each) =>
			page.getByText(`127.0.0.1:${each} · station 1`).filter({ visible: true });
		await expect(bars(plant.port)).toHaveCount(2);
		await expect(bars(port)).toHaveCount(1);
		await expect(app.button('Run Purge')).toBeEnabled();
		await app.toggle('Oven fan').click();
		await app.press('Set Y3');
		await expect(app.value('Oven fan, Y3, ON')).toBeVisible();
		await expect(app.value('Pump, Y3, OFF')).toBeVisible();
		expect([plant.plc.get('Y3'), second.get('Y3')]).toEqual([0, 1]);

		await app.fill({ Search: ' FAN ' });
		await expect(device('Chiller')).toHaveCount(0);
		await expect(device('Oven')).toHaveCount(0);
		await expect(device('Oven fan')).toBeVisible();
		await app.fill({ Search: 'd10' });
		await expect(device('Oven')).toBeVisible();
		await expect(device('Oven fan')).toHaveCount(0);
		await app.fill({ Search: 'boiler' });
		await expect(app.text('Nothing matches')).toBeVisible();
		await app.fill({ Search: '' });
		await expect(app.value('Oven, D10, 180.0 °C')).toBeVisible();

		await app.toggle('Only errors').click();
		await expect(
			app.value('PLC error A: illegal address, Pressure, D11, —'),
		).toBeVisible();
		await expect(device('Oven')).toHaveCount(0);
	} finally {
		await close();
	}

	// Hidden devices are still read, so they appear when their PLC is lost.
	await expect(app.value(/Oven, D10, —$/)).toBeVisible();
	await expect(app.button('Turn Oven fan off')).toBeDisabled();
	await expect(app.button('Run Purge')).toBeDisabled();
	await expect(device('Chiller')).toHaveCount(0);
	await app.toggle('Only errors').click();
	await expect(app.toggle('Pump')).toBeEnabled();
});
