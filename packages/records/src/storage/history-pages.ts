import type { HistoryEntry } from '../model/history-entry';
import { findById } from '../model/records';
import { countRecords, splitIntoPages, type Page } from './page';
import type { PageStore } from './page-store';

// Logging rewrites one page and the manifest. At this size the two stay under
// 64 KB, even when the longest entries make the manifest list 1,000 pages.
const PAGE_BYTES = 32 * 1024;

export type History = {
	/** Newest first. */
	entries: HistoryEntry[];
	/** How many more are on pages that could not be read. */
	unreadable: number;
	/** How many more are on older pages, which were not asked for. */
	older: number;
};

/** Drops the oldest entries beyond `max`, without reading a page. */
export function prunePages(pages: readonly Page[], max: number) {
	let excess = countRecords(pages) - max;
	for (const [index, [id, count, ...rest]] of pages.entries()) {
		if (excess <= 0) return index === 0 ? pages : pages.slice(index);
		if (count > excess) {
			const shortened: Page = [id, count - excess, ...rest];
			return [shortened, ...pages.slice(index + 1)];
		}
		excess -= count;
	}
	return [];
}

/** The history's pages, oldest first, each read at most once. */
export class HistoryPages {
	private readonly entriesByPage = new Map<number, HistoryEntry[]>();
	/** The ids on those pages, so that a new entry needs no search. */
	private readonly knownIds = new Set<string>();

	constructor(private readonly store: PageStore) {}

	private get pages() {
		return this.store.manifest.pages.history;
	}

	async load(newest = Infinity): Promise<History> {
		const wanted = prunePages(this.pages, newest);
		const pages = await Promise.all(wanted.map((page) => this.read(page)));
		return {
			entries: pages.flatMap((entries) => entries ?? []).reverse(),
			unreadable: countRecords(wanted.filter((_, index) => !pages[index])),
			older: countRecords(this.pages) - countRecords(wanted),
		};
	}

	/** Reads from the newest page, and no further than it must. */
	async find(id: string): Promise<HistoryEntry | null> {
		for (const page of [...this.pages].reverse()) {
			const found = findById((await this.read(page)) ?? [], id);
			if (found) return found;
		}
		return null;
	}

	/** After `load`, these are the pages that cannot be read. */
	unreadPages() {
		return this.pages.filter(([id]) => !this.entriesByPage.has(id));
	}

	/** Stages entries, oldest first, for the next commit. */
	stage(entries: readonly HistoryEntry[]): Page[] {
		return splitIntoPages(entries, PAGE_BYTES).map(({ records, text }) => {
			const page = this.store.stage(text, records.length);
			this.remember(page, records);
			return page;
		});
	}

	/**
	 * The pages with `entry` added, or in place of the one with its id. That one
	 * is sought only in memory, which holds all that was logged since opening.
	 */
	async including(entry: HistoryEntry): Promise<readonly Page[]> {
		const { pages } = this;
		const last = pages.at(-1);
		const newest = last && (await this.read(last));
		const replaced = this.knownIds.has(entry.id) && this.replacing(entry);
		if (replaced) return replaced;
		return newest
			? pages.slice(0, -1).concat(this.stage([...newest, entry]))
			: pages.concat(this.stage([entry]));
	}

	/** Frees what a commit replaced, or failed to store. */
	forgetDeadPages() {
		const live = new Set(this.pages.map((page) => page[0]));
		for (const id of this.entriesByPage.keys())
			if (!live.has(id)) this.entriesByPage.delete(id);
	}

	private replacing(entry: HistoryEntry): Page[] | null {
		const isSame = (other: HistoryEntry) => other.id === entry.id;
		const pages = [...this.pages];
		for (let index = pages.length - 1; index >= 0; index--) {
			const page = pages[index];
			const entries = page && this.inMemory(page);
			if (!entries?.some(isSame)) continue;
			const updated = entries.map((old) => (isSame(old) ? entry : old));
			pages.splice(index, 1, ...this.stage(updated));
			return pages;
		}
		return null;
	}

	private inMemory([id, count]: Page) {
		return this.entriesByPage.get(id)?.slice(-count);
	}

	private async read(page: Page) {
		if (!this.entriesByPage.has(page[0])) {
			const records = await this.store.read('history', page);
			// The checksum proves that these are the checked entries that were staged.
			if (records) this.remember(page, records as HistoryEntry[]);
		}
		return this.inMemory(page);
	}

	private remember([id]: Page, entries: HistoryEntry[]) {
		this.entriesByPage.set(id, entries);
		for (const entry of entries) this.knownIds.add(entry.id);
	}
}
