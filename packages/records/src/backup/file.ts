import { fail, succeed, type Result } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS, MAX_BACKUP_BYTES, MEGABYTE } from '../limits';
import { checkUntilFault } from '../model/check';
import { count } from '../model/fields';
import type { HistoryEntry } from '../model/history-entry';
import type { Preferences } from '../model/preferences';
import {
	buildCollections,
	SECTION_SCHEMAS,
	SECTIONS,
	type Backup,
	type Section,
} from '../model/records';
import type { RecordProblem } from '../problem';
import { byteSize } from '../text';
import { checkIntegrity, titleOf } from './integrity';
import { isObject, Tidier } from './tidy';

const FORMAT = 'plc-console';
const VERSION = 1;

/** A checked file. Its unknown fields are dropped, and listed as "section.field". */
export type BackupFile = Backup & { unknownFields: string[] };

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

const envelopeSchema = z.object({
	format: z.literal(FORMAT),
	version: count,
	exportedAt: z.unknown().optional(),
	...Object.fromEntries(SECTIONS.map((name) => [name, z.unknown().optional()])),
});

function readSection(
	section: Section,
	content: unknown,
	unknownFields: string[],
): Result<unknown[], RecordProblem> {
	const list =
		section === 'preferences' ? isObject(content) && [content] : content;
	if (!Array.isArray(list))
		return fail({ code: 'backupSectionMissing', section });
	const { max } = LIMITS.historyMax;
	if (section === 'history' && list.length > max)
		return fail({ code: 'backupHistoryTooLong', max });

	const schema: z.ZodType = SECTION_SCHEMAS[section];
	const tidier = new Tidier(schema);
	// Compiling costs more than it saves on a short list.
	const checker = list.length > 100 ? z.compile(schema) : schema;
	const records: unknown[] = [];
	for (const [index, given] of list.entries()) {
		const candidate = tidier.tidy(given);
		const field = tidier.repeatedField;
		const checked = field
			? fail({ field, problem: { code: 'repeatedField' } })
			: checkUntilFault(checker, candidate);
		if (!checked.ok) {
			const record = titleOf(candidate) || `#${index + 1}`;
			return fail({ code: 'backupRecord', section, record, ...checked.error });
		}
		records.push(checked.value);
	}
	for (const name of tidier.unknownFields)
		unknownFields.push(`${section}.${name}`);
	return succeed(records);
}

/** Gives the file's records, or its first fault. */
export function readBackup(text: string): Result<BackupFile, RecordProblem> {
	if (byteSize(text) > MAX_BACKUP_BYTES) return fail(BACKUP_TOO_LARGE);
	let json: unknown;
	try {
		json = JSON.parse(text);
	} catch (error) {
		return fail({ code: 'backupNotJson', detail: (error as Error).message });
	}
	const tidier = new Tidier(envelopeSchema);
	const file: (Record<string, unknown> & { version: number }) | undefined =
		envelopeSchema.safeParse(tidier.tidy(json)).data;
	if (!file?.version) return fail({ code: 'backupForeign' });
	if (file.version > VERSION)
		return fail({ code: 'backupNewer', version: file.version });
	if (tidier.repeatedField)
		return fail({ code: 'backupSectionRepeated', name: tidier.repeatedField });

	const unknownFields = [...tidier.unknownFields];
	const lists = new Map<Section, unknown[]>();
	for (const section of SECTIONS) {
		const read = readSection(section, file[section], unknownFields);
		if (!read.ok) return read;
		lists.set(section, read.value);
	}
	const backup = {
		records: {
			...buildCollections((name) => lists.get(name) ?? []),
			preferences: lists.get('preferences')?.[0] as Preferences,
		},
		history: lists.get('history') as HistoryEntry[],
	};
	const problem = checkIntegrity(backup);
	return problem ? fail(problem) : succeed({ ...backup, unknownFields });
}
