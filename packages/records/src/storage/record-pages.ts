import { fail, succeed, type Result } from '@plc/fatek';
import { MAX_BACKUP_BYTES, MEGABYTE } from '../limits';
import { COLLECTIONS, EMPTY_RECORDS, type Records } from '../model/records';
import type { RecordProblem } from '../problem';
import type { Manifest } from './manifest';
import { splitIntoPages } from './page';
import type { PageStore } from './page-store';

// Android stores a value of over 2 MB, and then cannot read it.
const PAGE_BYTES = MEGABYTE / 4;

// What is stored must fit in a backup, with room for some history.
const MAX_PAGES = (MAX_BACKUP_BYTES - 4 * MEGABYTE) / PAGE_BYTES;

/** Rejects if the store does. */
export async function readRecords(
	store: PageStore,
): Promise<Result<Records, RecordProblem>> {
	const { pages, preferences } = store.manifest;
	const sections = await Promise.all(
		COLLECTIONS.map(async (name) => ({
			name,
			parts: await Promise.all(pages[name].map((page) => store.read(page))),
		})),
	);
	const records = { ...EMPTY_RECORDS, preferences };
	for (const { name, parts } of sections) {
		if (parts.includes(null)) return fail({ code: 'storageDamaged' });
		// The checksums prove that these are the checked records that were staged.
		Object.assign(records, { [name]: parts.flat() });
	}
	return succeed(records);
}

/** Stages the collections that differ, and gives the manifest that names them. */
export function stageRecords(
	store: PageStore,
	old: Records,
	next: Records,
): Result<Manifest, RecordProblem> {
	const pages = { ...store.manifest.pages };
	const changed = COLLECTIONS.filter((name) => next[name] !== old[name]).map(
		(name) => ({
			name,
			parts: splitIntoPages<unknown>(next[name], PAGE_BYTES),
		}),
	);
	const total = COLLECTIONS.reduce(
		(sum, name) =>
			sum +
			(changed.find((each) => each.name === name)?.parts ?? pages[name]).length,
		0,
	);
	if (total > MAX_PAGES) return fail({ code: 'storageFull' });
	for (const { name, parts } of changed)
		pages[name] = parts.map((part) =>
			store.stage(part.text, part.records.length),
		);
	return succeed({ preferences: next.preferences, pages });
}
