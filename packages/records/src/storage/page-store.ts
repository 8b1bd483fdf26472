import { SECTIONS, type Section } from '../model/records';
import type { KeyValueStore } from './key-value-store';
import { listPages, MANIFEST_KEY, pageKey } from './keys';
import { encodeManifest, type Manifest } from './manifest';
import { migrate, STORAGE_FORMAT } from './migrations';
import { checksumOf, type Page } from './page';

function pageIdsIn({ pages }: Manifest) {
	const ids = new Set<number>();
	for (const section of SECTIONS)
		for (const page of pages[section]) ids.add(page[0]);
	return ids;
}

/** For tidying up, whose failure costs some space until a later save. */
const ignore = () => undefined;

/**
 * Makes a save of many keys atomic. New pages go under new keys, one write of
 * the manifest switches to them, and only then are the old pages removed.
 * Saves must not overlap.
 */
export class PageStore {
	private readonly staged = new Map<number, string>();
	private nextId: number;
	/** Pages that may be in the store. Unknown until the first save lists them. */
	private stored: Set<number> | null = null;
	/** Whether the manifest's key may hold something other than `currentText`. */
	private isSwitching = false;

	constructor(
		private readonly storage: KeyValueStore,
		private current: Manifest,
		/** Null on a fresh install. */
		private currentText: string | null,
		/** The pages that must outlive a failed save. */
		private live = pageIdsIn(current),
	) {
		this.nextId = Math.max(0, ...live) + 1;
	}

	get manifest() {
		return this.current;
	}

	/** All the page's records, pruned ones too, migrated. Null unless it is as it was written. */
	async read(section: Section, [id, , checksum, format]: Page) {
		const text = await this.storage.getItem(pageKey(id)).catch(() => null);
		return text && checksumOf(text) === checksum
			? migrate(section, format, JSON.parse(text) as object[])
			: null;
	}

	/** Holds a page for the next `commit`. */
	stage(text: string, count: number): Page {
		const id = this.nextId++;
		this.staged.set(id, text);
		return [id, count, checksumOf(text), STORAGE_FORMAT];
	}

	/** False if the store refused, in which case it keeps the old data. */
	async commit(next: Manifest): Promise<boolean> {
		const live = pageIdsIn(next);
		const fresh = [...this.staged].filter(([id]) => live.has(id));
		this.staged.clear();
		try {
			await this.prepare();
			await this.writePages(fresh);
			await this.switchTo(encodeManifest(next));
		} catch {
			await this.rollBack().catch(ignore);
			return false;
		}
		this.current = next;
		this.live = live;
		await this.removeDeadPages().catch(ignore);
		return true;
	}

	private async prepare() {
		// With a manifest stored before any page, pages without one mean damage.
		if (this.currentText === null)
			await this.switchTo(encodeManifest(this.current));
		if (this.stored) return;
		this.stored = new Set((await listPages(this.storage)).ids);
		// A killed save leaves pages behind, and this one may need their room.
		await this.removeDeadPages().catch(ignore);
	}

	/** All at once, since an import has a hundred. None may still be under way at a roll-back. */
	private async writePages(pages: [id: number, text: string][]) {
		const writes = pages.map(([id, text]) => {
			this.stored?.add(id);
			return this.storage.setItem(pageKey(id), text);
		});
		await Promise.allSettled(writes);
		await Promise.all(writes);
	}

	private async switchTo(text: string) {
		this.isSwitching = true;
		await this.storage.setItem(MANIFEST_KEY, text);
		this.isSwitching = false;
		this.currentText = text;
	}

	/**
	 * On iOS a manifest that failed to save still reads back, so the old one is
	 * put back, and the new pages stay for as long as that has not worked.
	 */
	private async rollBack() {
		if (this.isSwitching && this.currentText !== null)
			await this.switchTo(this.currentText);
		await this.removeDeadPages();
	}

	private async removeDeadPages() {
		const dead = [...(this.stored ?? [])].filter((id) => !this.live.has(id));
		if (dead.length === 0) return;
		await this.storage.multiRemove(dead.map(pageKey));
		for (const id of dead) this.stored?.delete(id);
	}
}
