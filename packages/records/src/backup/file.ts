import { fail, succeed, type Result } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS, MAX_BACKUP_BYTES, MEGABYTE } from '../limits';
import { presetSchema, stepSchema } from '../model/batch';
import { checkUntilFault } from '../model/check';
import { historyEntrySchema, type HistoryEntry } from '../model/history-entry';
import { preferencesSchema } from '../model/preferences';
import { profileSchema } from '../model/profile';
import type { Records } from '../model/records';
import { deviceSchema, siteSchema, zoneSchema } from '../model/site';
import { watchItemSchema, watchlistSchema } from '../model/watchlist';
import type { BackupSection, RecordProblem } from '../problem';
import { byteSize, parseJson } from '../text';
import { checkIntegrity, titleOf } from './integrity';

const FORMAT = 'plc-console';
const VERSION = 1;

/** The history is newest first. */
export type Backup = { records: Records; history: HistoryEntry[] };

export const BACKUP_TOO_LARGE: RecordProblem = {
	code: 'backupTooLarge',
	megabytes: MAX_BACKUP_BYTES / MEGABYTE,
};

/**
 * Always gives a file that can be imported: if it would be too large, the
 * oldest history entries are left out, and counted in `historyLeftOut`.
 */
export function writeBackup(
	{ records, history }: Backup,
	exportedAt: Date,
): { text: string; historyLeftOut: number } {
	const head = { format: FORMAT, version: VERSION, exportedAt, ...records };
	const text = JSON.stringify({ ...head, history });
	let excess = byteSize(text) - MAX_BACKUP_BYTES;
	if (excess <= 0) return { text, historyLeftOut: 0 };

	const kept = [...history];
	while (excess > 0 && kept.length > 0)
		excess -= byteSize(JSON.stringify(kept.pop())) + 1;
	return {
		text: JSON.stringify({ ...head, history: kept }),
		historyLeftOut: history.length - kept.length,
	};
}

const envelopeSchema = z.looseObject({
	format: z.literal(FORMAT),
	version: z.int().min(1),
});

function readSections(
	file: Record<string, unknown>,
): Result<Backup, RecordProblem> {
	const problems: RecordProblem[] = [];

	function readOne<T>(
		section: BackupSection,
		schema: z.ZodType<T>,
		candidate: unknown,
		index: number,
	): T[] {
		// Only the first fault is reported, so the rest need no checking.
		if (problems.length > 0) return [];
		const checked = checkUntilFault(schema, candidate);
		if (checked.ok) return [checked.value];
		const record = titleOf(candidate) || `#${index + 1}`;
		problems.push({ code: 'backupRecord', section, record, ...checked.error });
		return [];
	}

	function readAll<T>(section: BackupSection, schema: z.ZodType<T>): T[] {
		const list = file[section];
		if (Array.isArray(list))
			return list.flatMap((each, at) => readOne(section, schema, each, at));
		problems.push({ code: 'backupSectionMissing', section });
		return [];
	}

	const collections = {
		profiles: readAll('profiles', profileSchema),
		watchlists: readAll('watchlists', watchlistSchema),
		watchItems: readAll('watchItems', watchItemSchema),
		presets: readAll('presets', presetSchema),
		steps: readAll('steps', stepSchema),
		sites: readAll('sites', siteSchema),
		zones: readAll('zones', zoneSchema),
		devices: readAll('devices', deviceSchema),
	};
	const history = readAll('history', historyEntrySchema);
	const [preferences] =
		file.preferences instanceof Object
			? readOne('preferences', preferencesSchema, file.preferences, 0)
			: [];
	return preferences
		? succeed({ records: { ...collections, preferences }, history })
		: fail(
				problems[0] ?? { code: 'backupSectionMissing', section: 'preferences' },
			);
}

/** Gives the file's records, or its first fault. Unknown fields are dropped. */
export function readBackup(text: string): Result<Backup, RecordProblem> {
	if (byteSize(text) > MAX_BACKUP_BYTES) return fail(BACKUP_TOO_LARGE);
	const json = parseJson(text.replace(/^\ufeff/, ''));
	if (json === undefined) return fail({ code: 'backupNotJson' });
	const file = envelopeSchema.safeParse(json).data;
	if (!file) return fail({ code: 'backupForeign' });
	if (file.version > VERSION)
		return fail({ code: 'backupNewer', version: file.version });

	const backup = readSections(file);
	if (!backup.ok) return backup;
	const { max } = LIMITS.historyMax;
	if (backup.value.history.length > max)
		return fail({ code: 'backupHistoryTooLong', max });
	const problem = checkIntegrity(backup.value);
	return problem ? fail(problem) : backup;
}
