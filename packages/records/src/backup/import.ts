import { fail, plcKey, succeed, type Result } from '@plc/fatek';
import type { HistoryEntry } from '../model/history-entry';
import { isSameAddress, testResultOf, type Profile } from '../model/profile';
import {
	buildCollections,
	byId,
	idsOf,
	stepsByPreset,
	type Backup,
	type Records,
} from '../model/records';
import type { RecordProblem } from '../problem';
import { checkIntegrity } from './integrity';

export type ImportMode = 'merge' | 'replace';

/** A record that is replaced keeps its place, and new ones go last. */
function mergeById<T extends { id: string }>(own: T[], incoming: T[]): T[] {
	if (incoming.length === 0) return own;
	return [...byId([...own, ...incoming]).values()];
}

function mergeRecords(own: Records, file: Records): Records {
	const presetsInFile = idsOf(file.presets);
	return {
		...buildCollections((name) =>
			mergeById<{ id: string }>(own[name], file[name]),
		),
		// A preset is replaced whole: a mix of two is a sequence that nobody wrote.
		steps:
			file.presets.length === 0
				? own.steps
				: own.steps
						.filter((step) => !presetsInFile.has(step.presetId))
						.concat(file.steps),
		preferences: {
			...file.preferences,
			// A merge must not shorten this device's history.
			historyMax: Math.max(
				own.preferences.historyMax,
				file.preferences.historyMax,
			),
		},
	};
}

function guardProfiles(incoming: Profile[], own: Profile[]): Profile[] {
	const ownById = byId(own);
	const guardedPlcs = new Set(
		own.filter(({ readOnly }) => readOnly).map(plcKey),
	);
	return incoming.map((profile) => {
		const old = ownById.get(profile.id);
		const staysPut = old !== undefined && isSameAddress(old, profile);
		// Another id must not be a way round a PLC's read-only flag.
		const reachesGuardedPlc = !staysPut && guardedPlcs.has(plcKey(profile));
		return {
			...profile,
			// A test from another device says nothing about this one's network.
			...testResultOf(staysPut ? old : undefined),
			// Left active at a new address, it would turn the app to another PLC.
			isActive: staysPut && old.isActive,
			readOnly: profile.readOnly || Boolean(old?.readOnly) || reachesGuardedPlc,
		};
	});
}

/** A file can neither redirect nor disarm this device. */
const guard = (file: Records, own: Records): Records => ({
	...file,
	profiles: guardProfiles(file.profiles, own.profiles),
	preferences: {
		...file.preferences,
		confirmWrites:
			file.preferences.confirmWrites || own.preferences.confirmWrites,
		safetyAck: own.preferences.safetyAck,
	},
});

const newestFirst = (entries: HistoryEntry[]) =>
	entries
		.map((entry) => ({ entry, time: Date.parse(entry.at) }))
		.sort((one, other) => other.time - one.time)
		.map(({ entry }) => entry);

/** What the device would hold after the import. */
export function applyImport(
	own: Backup,
	file: Backup,
	mode: ImportMode,
): Result<Backup, RecordProblem> {
	const steps = stepsByPreset(file.records.steps).flat();
	const guarded = guard({ ...file.records, steps }, own.records);
	const merging = mode === 'merge';
	const records = merging ? mergeRecords(own.records, guarded) : guarded;
	const history = newestFirst(
		merging ? mergeById(own.history, file.history) : file.history,
	).slice(0, records.preferences.historyMax);
	// Two sound sets of records can together break a limit or a link.
	const problem = checkIntegrity({ records, history });
	return problem ? fail(problem) : succeed({ records, history });
}
