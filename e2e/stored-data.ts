import {
	activateProfile,
	openRecordStore,
	readBackup,
	setPreferences,
} from '@plc/records';
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { MemoryStore } from '../packages/records/testing/memory-store';

export function sampleBackup(port) {
	const backup = JSON.parse(
		readFileSync('packages/records/testing/sample-backup.json', 'utf8'),
	);
	backup.profiles[0].port = port;
	return backup;
}

async function valueOf(result) {
	const { ok, value, error } = await result;
	expect(ok, JSON.stringify(error)).toBe(true);
	return value;
}

/** The keys and values of an install that has accepted the safety notice and holds `backup`, with its settings. */
export async function storedValues(backup?, activeId?) {
	const storage = new MemoryStore();
	const store = await valueOf(openRecordStore(storage));
	if (backup) {
		const file = await valueOf(readBackup(JSON.stringify(backup)));
		await valueOf(store.importBackup(file, 'replace'));
	}
	const preferences = { ...backup?.preferences, safetyAck: true };
	await valueOf(store.update((all) => setPreferences(all, preferences)));
	if (activeId)
		await valueOf(store.update((all) => activateProfile(all, activeId)));
	return Object.fromEntries(storage.disk);
}

/** Runs in the page. The database is made only once, so a reload keeps what the app has saved since. */
export function fillNewDatabase(values) {
	indexedDB.open('keyval-store').onupgradeneeded = ({ target }) => {
		const store = target.result.createObjectStore('keyval');
		for (const [key, value] of Object.entries(values)) store.put(value, key);
	};
}
