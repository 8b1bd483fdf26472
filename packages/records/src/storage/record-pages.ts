import { MAX_BACKUP_BYTES, MEGABYTE } from '../limits';
import { DEFAULT_PREFERENCES } from '../model/preferences';
import {
	buildCollections,
	COLLECTIONS,
	type Collection,
	type Records,
} from '../model/records';
import type { Manifest } from './manifest';
import { splitIntoPages, type Page } from './page';
import type { PageStore } from './page-store';

// Android stores a value of over 2 MB, and then cannot read it.
const PAGE_BYTES = MEGABYTE / 4;

// What is stored must fit in a backup, with room for some history.
const MAX_BYTES = MAX_BACKUP_BYTES - 4 * MEGABYTE;

/** The records on the pages that are intact, and the pages that are not. */
export async function readRecords(store: PageStore) {
	const { pages, preferences } = store.manifest;
	const sections = [...COLLECTIONS, 'preferences' as const];
	const read = await Promise.all(
		sections.flatMap((section) =>
			pages[section].map(async (page) => ({
				section,
				page,
				records: await store.read(section, page),
			})),
		),
	);
	// The checksums prove that these are the checked records that were staged.
	const listOf = (name: keyof Records) =>
		read.flatMap(({ section, records }) => (section === name && records) || []);
	const records: Records = {
		...buildCollections(listOf),
		preferences: {
			...DEFAULT_PREFERENCES,
			...(listOf('preferences')[0] ?? preferences),
		},
	};
	return { records, damaged: read.filter(({ records }) => !records) };
}

/** A stored page that stays, or the contents of a new one. */
type Part = Page | { records: unknown[]; text: string };

type Stored = { id: string; presetId?: string | null };

/** A batch's steps share a page, so that losing one never leaves a batch shorter. */
const togetherIn = (name: Collection) => (one?: Stored, other?: Stored) =>
	name === 'steps' && one?.presetId === other?.presetId;

const split = (name: Collection, records: readonly Stored[]) =>
	splitIntoPages(records, PAGE_BYTES, togetherIn(name));

/**
 * Keeps each page whose records are all still there, side by side. The last
 * is always written again, so that added records fill it.
 */
function repage(
	name: Collection,
	pages: readonly Page[],
	old: readonly Stored[],
	next: readonly Stored[],
): Part[] {
	const canBreakAt = (at: number) => !togetherIn(name)(next[at - 1], next[at]);
	const parts: Part[] = [];
	let oldStart = 0;
	let done = 0;
	for (const page of pages.slice(0, -1)) {
		const records = old.slice(oldStart, (oldStart += page[1]));
		const start = records[0] ? next.indexOf(records[0], done) : -1;
		const isIntact =
			start >= 0 &&
			records.every((record, index) => record === next[start + index]) &&
			canBreakAt(start) &&
			canBreakAt(start + records.length);
		if (!isIntact) continue;
		parts.push(...split(name, next.slice(done, start)), page);
		done = start + records.length;
	}
	return [...parts, ...split(name, next.slice(done))];
}

/** Null if the collections would take too many pages. */
function layOut(partsOf: (name: Collection) => readonly Part[]) {
	const layout = COLLECTIONS.map((name) => ({ name, parts: partsOf(name) }));
	const total = layout.reduce((sum, { parts }) => sum + parts.length, 0);
	return total * PAGE_BYTES > MAX_BYTES ? null : layout;
}

/**
 * Stages the pages that differ from `old`, or all if that is null. Gives the
 * manifest's new list of pages, or null if the records are too large.
 */
export function stageRecords(
	store: PageStore,
	old: Records | null,
	next: Records,
): Manifest['pages'] | null {
	const pages = { ...store.manifest.pages };
	const layout =
		(old &&
			layOut((name) =>
				next[name] === old[name]
					? pages[name]
					: repage(name, pages[name], old[name], next[name]),
			)) ??
		// Edits leave pages part full, so the records may yet fit if packed afresh.
		layOut((name) => split(name, next[name]));
	if (!layout) return null;
	for (const { name, parts } of layout)
		pages[name] = parts.map((part) =>
			'text' in part ? store.stage(part.text, part.records.length) : part,
		);
	if (next.preferences !== old?.preferences)
		pages.preferences = [store.stage(JSON.stringify([next.preferences]), 1)];
	return pages;
}
