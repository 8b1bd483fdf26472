import { sampleBackup } from './rig';

export async function openZone(app) {
	await app.tab('Sites');
	await app.press(/^Bottling plant/, /^Filling hall/);
}

/** The sample, with zones that refresh, so that a slow test meets no stale value. */
export function backupWithLiveZones(port) {
	const backup = sampleBackup(port);
	backup.preferences.zoneRefreshSec = 2;
	return backup;
}

export const withoutConfirmations = (backup) => ({
	...backup,
	preferences: { ...backup.preferences, confirmWrites: false },
});

/** The sample, with a delay that keeps "Pulse D1" between its two writes for an hour. */
export function backupWithLongBatch(port) {
	const backup = sampleBackup(port);
	backup.steps[1].ms = 3_600_000;
	return backup;
}

/** A hidden page is the browser's background. */
export const setForeground = (page, isForeground) =>
	page.evaluate(
		(value) => {
			Object.defineProperty(document, 'visibilityState', {
				value,
				configurable: true,
			});
			document.dispatchEvent(new Event('visibilitychange'));
		},
		isForeground ? 'visible' : 'hidden',
	);
