import { z } from 'zod';
import {
	checkSiteLinks,
	checkStepLinks,
	checkWatchlistLinks,
	findDuplicate,
} from '../model/references';
import { COLLECTIONS, type Backup } from '../model/records';
import type { RecordProblem } from '../problem';
import { LIMITS } from '../limits';
import { shorten } from '../text';

const words = z.string().trim().catch('');
const titleSchema = z.object({ name: words, label: words, id: words });

/** What a user would search the file for. The record may be anything at all. */
export function titleOf(record: unknown): string {
	const { name, label, id } = titleSchema.safeParse(record).data ?? {};
	return shorten(name || label || id || '', LIMITS.idLength);
}

/** The rules between records. A `profileId` may name a profile that is gone. */
export function checkIntegrity({
	records,
	history,
}: Backup): RecordProblem | null {
	const fault =
		COLLECTIONS.map((name) => findDuplicate(name, records[name])).find(
			Boolean,
		) ??
		findDuplicate('history', history) ??
		checkWatchlistLinks(records) ??
		checkStepLinks(records) ??
		checkSiteLinks(records);
	return (
		fault && { code: 'backupRecord', ...fault, record: titleOf(fault.record) }
	);
}
