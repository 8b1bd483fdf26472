import { fail, succeed, type Result } from '@plc/fatek';
import { MAX_BACKUP_BYTES, MEGABYTE } from '../limits';
import {
	COLLECTIONS,
	EMPTY_RECORDS,
	type Collection,
	type Records,
} from '../model/records';
import type { RecordProblem } from '../problem';
import type { Manifest } from './manifest';
import { splitIntoPages, type Page } from './page';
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

/** A stored page that stays, or the contents of a new one. */
type Part = Page | { records: unknown[]; text: string };

/**
 * Keeps each page whose records are all still there, side by side. The last
 * is always written again, so that added records fill it.
 */
function repage(
	pages: readonly Page[],
	old: readonly unknown[],
	next: readonly unknown[],
): Part[] {
	const parts: Part[] = [];
	let oldStart = 0;
	let done = 0;
	for (const page of pages.slice(0, -1)) {
		const records = old.slice(oldStart, (oldStart += page[1]));
		const start = next.indexOf(records[0], done);
		const isIntact =
			start >= 0 &&
			records.every((record, index) => record === next[start + index]);
		if (!isIntact) continue;
		parts.push(...splitIntoPages(next.slice(done, start), PAGE_BYTES), page);
		done = start + records.length;
	}
	return [...parts, ...splitIntoPages(next.slice(done), PAGE_BYTES)];
}

/** Null if the collections would take too many pages. */
function layOut(partsOf: (name: Collection) => readonly Part[]) {
	const layout = COLLECTIONS.map((name) => ({ name, parts: partsOf(name) }));
	const total = layout.reduce((sum, { parts }) => sum + parts.length, 0);
	return total > MAX_PAGES ? null : layout;
}

/** Stages the pages that differ, and gives the manifest that names them. */
export function stageRecords(
	store: PageStore,
	old: Records,
	next: Records,
): Result<Manifest, RecordProblem> {
	const pages = { ...store.manifest.pages };
	const layout =
		layOut((name) =>
			next[name] === old[name]
				? pages[name]
				: repage(pages[name], old[name], next[name]),
		) ??
		// Edits leave pages part full, so the records may yet fit if packed afresh.
		layOut((name) => splitIntoPages<unknown>(next[name], PAGE_BYTES));
	if (!layout) return fail({ code: 'storageFull' });
	for (const { name, parts } of layout)
		pages[name] = parts.map((part) =>
			'text' in part ? store.stage(part.text, part.records.length) : part,
		);
	return succeed({ preferences: next.preferences, pages });
}
