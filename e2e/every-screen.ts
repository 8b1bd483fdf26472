import { expect, sampleBackup } from './rig';

const LONG_TAIL = ' for bottling and capping Abfüllanlagensteuerung';

/** The sample plant, with a batch of every step kind and the widest values. */
function fullPlant({ port, plc }, hasLongNames) {
	const backup = sampleBackup(port);
	const [write] = backup.steps;
	const more = [
		{ ref: { type: 'T', address: 5, is32: false } },
		{ kind: 'waitFor', op: '>', value: 900, timeoutMs: 600_000 },
		{ kind: 'waitUntil', time: '06:30' },
		{ kind: 'stop' },
	];
	backup.presets.push({ ...backup.presets[0], id: 'night', name: 'Night' });
	for (const [position, step] of more.entries())
		backup.steps.push({
			...write,
			...step,
			id: `night-${position}`,
			presetId: 'night',
			position,
		});
	backup.steps[1].ms = 60_000;
	backup.watchlists.push({
		...backup.watchlists[0],
		id: 'spare',
		name: 'Spare',
	});
	backup.zones.push({
		...backup.zones[0],
		id: 'yard',
		name: 'Yard',
		position: 1,
	});
	backup.watchItems[1].format = 'BIN';
	backup.profiles[0].timeoutMs = 1000;
	if (hasLongNames) {
		const { profiles, watchlists, presets, sites, zones, devices } = backup;
		for (const record of [
			profiles,
			watchlists,
			presets,
			sites,
			zones,
			devices,
		].flat())
			record.name = (record.name + LONG_TAIL).slice(0, 60);
		for (const item of backup.watchItems) item.label += LONG_TAIL;
	}
	for (const [label, value] of Object.entries({
		D0: 1480,
		D10: 65486,
		D11: 250,
		'R100:32': 0xdeadbeef,
	}))
		plc.set(label, value);
	return backup;
}

/** Opens every screen and sheet, empty, full and failing, and calls `look` on each. */
export async function visitEveryScreen(
	{ app, plant },
	look,
	hasLongNames = false,
) {
	async function visit(name, ...presses) {
		await app.press(...presses);
		await look(name);
	}
	async function visitTab(tab, name, ...presses) {
		await app.press(...presses);
		await app.tab(tab);
		await look(name);
	}
	async function visitMore(place, name) {
		await app.more(place);
		await look(name);
	}

	await app.firstLaunch();
	await look('first-launch');
	await visit('connections-empty', 'I understand');
	await visitTab('Dashboard', 'no-profile');
	await visitTab('Watchlists', 'watchlists-empty');
	await visitTab('Sites', 'sites-empty');
	await visitTab('More', 'more');
	await visitMore('Batches', 'batches-empty');
	await visitMore('History', 'history-empty');
	await app.pickBackup('{');
	await look('import-refused');
	await app.pickBackup(fullPlant(plant, hasLongNames));
	await expect(app.button('Merge')).toBeVisible();
	await look('import');
	await visit('settings', 'Replace all');
	await visit('safety', /^Safety notice/);
	await visit('retention', 'Close', /^History retention/);

	await visitTab('Connections', 'connections', 'Cancel');
	await visit('delete-profile', /^Delete Line 1/);
	await app.press('Cancel', /^Edit Line 1/);
	await app.fill({ Port: 70000 });
	await visit('profile-faulty', 'Save');
	await visit('discard', 'Back');
	await app.press('Discard changes', 'Discover');
	await app.fill({ Port: plant.port });
	await app.press('Scan');
	await expect(app.text('254 of 254')).toBeVisible({ timeout: 60_000 });
	await look('discover');

	await visit('dashboard', 'Back', /^Activate Line 1/);
	await visit('switch-plc', 'Switch PLC');
	await visit('stop', 'Cancel', 'Stop');
	await visit('traffic', 'Cancel', 'Traffic');

	await visitTab('Registers', 'registers-empty', 'Back');
	plant.plc.forcedPoints.add('Y3');
	await visit('lamps', 'Outputs');
	await app.fill({ 'Start address': 'DD0', Count: 8 });
	await app.picker('Format').selectOption('BIN');
	await visit('registers', 'Read');
	await visit('write', /\bD0, [01]/);
	await app.fill({ 'New value': '1'.repeat(32) });
	await visit('write-confirm', 'Save');
	plant.module.queueFault('47', { kind: 'loseReply' });
	await app.press(/^Write 1+ to D0/);
	await expect(app.text('Outcome unknown')).toBeVisible();
	await look('write-unknown');
	await visit('add-to-watchlist', 'Add to watchlist');

	await visitTab('Watchlists', 'watchlists', 'Cancel');
	await visit('watchlist-editor', /^Edit Filler/);
	await visit('watchlist-delete', 'Delete');
	await visit('watchlist-empty', 'Keep editing', 'Cancel', /^Spare/);
	await visit('watchlist', 'Back', /^Filler/);
	await visit('watch-item', /Bottles.*, D0/, 'Edit item');
	await visit('reorder', 'Cancel', 'Reorder');

	await visitTab('Sites', 'sites', 'Done');
	await visit('site-editor', /^Edit Bottling/);
	await visit('site', 'Cancel', /^Bottling/);
	await visit('zone-editor', 'New zone');
	await visit('zone-empty', 'Cancel', /^Yard/);
	await visit('zone-list', 'Back', /^Filling hall/);
	await visit('zone-grid', 'Grid');
	await visit('zone-editing', 'Edit devices');
	await visit('device', /^Edit Chiller/);
	await app.press('Back', 'Done');

	await visitMore('Batches', 'batches');
	await visit('batch', /^Edit Night/);
	await visit('step', /^2\. Wait for/);
	await visit('start', 'Cancel', 'Back', /^Run Night/);
	await app.hold('Hold to start batch', 2000);
	await expect(app.text('Step 2 of 4')).toBeVisible();
	await expect(app.text('Waiting')).toBeVisible();
	await look('run');
	await app.more('History');
	await visit('history', 'Stop batch');
	await visit('history-clear', 'Dismiss', 'Clear all');
	await app.press('Cancel');
	await app.more('Batches');
	await app.press(/^Run Pulse/, 'Start batch');
	await expect(app.text('In progress')).toBeVisible();
	await visit('run-stopped', 'Stop batch');

	Object.assign(plant.plc.flags, { watchdogError: true, batteryLow: true });
	await visitTab('Dashboard', 'dashboard-faults');
	await plant.close();
	await expect(app.text(/^Offline$/)).toBeVisible();
	await look('dashboard-offline');
	await visitTab('Watchlists', 'watchlist-offline');
	await visitTab('Sites', 'zone-offline');
	await app.tab('Connections');
	await visit('test-failed', /^Test Line 1/);
}
