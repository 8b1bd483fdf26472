import { activateProfile, openRecordStore, setPreferences } from '@plc/records';
import { first, SAMPLE, unwrap } from '@plc/records/testing';
import { storage } from '#/services/storage';
import { startStandIn } from './stand-in';

/**
 * Stores the sample backup as an earlier launch would have, aimed at a new stand-in.
 * Its batch, "Pulse D1", waits an hour between its two writes.
 */
export async function installSamplePlant() {
	const standIn = await startStandIn();
	const { profiles, steps } = SAMPLE.records;
	const records = {
		...SAMPLE.records,
		// The stand-in shares this thread, so a slow render delays its replies.
		profiles: profiles.map((profile) => ({
			...profile,
			port: standIn.port,
			timeoutMs: 10_000,
		})),
		steps: steps.map((step) =>
			step.kind === 'delay' ? { ...step, ms: 3_600_000 } : step,
		),
	};
	const recordStore = unwrap(await openRecordStore(storage));
	unwrap(await recordStore.importBackup({ records, history: [] }, 'replace'));
	unwrap(
		await recordStore.update((old) => setPreferences(old, { safetyAck: true })),
	);
	const { id } = first(profiles);
	unwrap(await recordStore.update((old) => activateProfile(old, id)));
	return standIn;
}
