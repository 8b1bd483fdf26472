import { fail, succeed, type Result } from '@plc/fatek';
import { EMPTY_RECORDS } from '../model/records';
import type { RecordProblem } from '../problem';
import type { KeyValueStore } from './key-value-store';
import {
	decodeManifest,
	encodeManifest,
	PAGED_SECTIONS,
	type Manifest,
} from './manifest';
import { checksumOf, decodePage, type Page } from './page';

const MANIFEST_KEY = 'plc-console/manifest';
const PAGE_PREFIX = 'plc-console/page/';

const EMPTY_MANIFEST: Manifest = {
	preferences: EMPTY_RECORDS.preferences,
	pages: {
		profiles: [],
		watchlists: [],
		watchItems: [],
		presets: [],
		steps: [],
		sites: [],
		zones: [],
		devices: [],
		history: [],
	},
};

const pageKey = (id: number) => PAGE_PREFIX + id;

async function storedPageIds(storage: KeyValueStore) {
	return (await storage.getAllKeys())
		.filter((key) => key.startsWith(PAGE_PREFIX))
		.map((key) => Number(key.slice(PAGE_PREFIX.length)));
}

function pageIdsIn({ pages }: Manifest) {
	const ids = new Set<number>();
	for (const section of PAGED_SECTIONS)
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
	/** What the manifest's key may read as, unless someone else has saved. */
	private ownTexts: (string | null)[];

	private constructor(
		private readonly storage: KeyValueStore,
		private current: Manifest,
		private currentText: string | null,
	) {
		this.nextId = Math.max(0, ...pageIdsIn(current)) + 1;
		this.ownTexts = [currentText];
	}

	/** Writes nothing. Rejects if the store does. */
	static async open(
		storage: KeyValueStore,
	): Promise<Result<PageStore, RecordProblem>> {
		const text = await storage.getItem(MANIFEST_KEY);
		if (text === null) {
			return (await storedPageIds(storage)).length > 0
				? fail({ code: 'storageDamaged' })
				: succeed(new PageStore(storage, EMPTY_MANIFEST, null));
		}
		const manifest = decodeManifest(text);
		return manifest.ok
			? succeed(new PageStore(storage, manifest.value, text))
			: manifest;
	}

	get manifest() {
		return this.current;
	}

	async read(page: Page) {
		return decodePage(page, await this.storage.getItem(pageKey(page[0])));
	}

	/** Holds a page for the next `commit`. */
	stage(text: string, count: number): Page {
		const id = this.nextId++;
		this.staged.set(id, text);
		return [id, count, checksumOf(text)];
	}

	async commit(next: Manifest): Promise<RecordProblem | null> {
		const live = pageIdsIn(next);
		const fresh = [...this.staged].filter(([id]) => live.has(id));
		this.staged.clear();
		try {
			if (!this.ownTexts.includes(await this.storage.getItem(MANIFEST_KEY)))
				return { code: 'storageChanged' };
			await this.prepare();
			await this.writePages(fresh);
			await this.switchTo(next);
		} catch {
			await this.rollBack().catch(ignore);
			return { code: 'storageWriteFailed' };
		}
		await this.removeAllBut(live).catch(ignore);
		return null;
	}

	private async prepare() {
		// With a manifest stored before any page, pages without one mean damage.
		if (this.currentText === null) await this.switchTo(this.current);
		if (this.stored) return;
		this.stored = new Set(await storedPageIds(this.storage));
		// A killed save leaves pages behind, and this one may need their room.
		await this.removeAllBut(pageIdsIn(this.current)).catch(ignore);
	}

	private async writePages(pages: [id: number, text: string][]) {
		for (const [id, text] of pages) {
			this.stored?.add(id);
			await this.storage.setItem(pageKey(id), text);
		}
	}

	private async switchTo(manifest: Manifest) {
		const text = encodeManifest(manifest);
		if (!this.ownTexts.includes(text)) this.ownTexts.push(text);
		await this.storage.setItem(MANIFEST_KEY, text);
		this.current = manifest;
		this.currentText = text;
		this.ownTexts = [text];
	}

	/**
	 * On iOS a manifest that failed to save still reads back, so the old one is
	 * put back, and the new pages stay for as long as that has not worked.
	 */
	private async rollBack() {
		if (this.ownTexts.length > 1) await this.switchTo(this.current);
		await this.removeAllBut(pageIdsIn(this.current));
	}

	private async removeAllBut(live: ReadonlySet<number>) {
		const dead = [...(this.stored ?? [])].filter((id) => !live.has(id));
		if (dead.length === 0) return;
		await this.storage.multiRemove(dead.map(pageKey));
		for (const id of dead) this.stored?.delete(id);
	}
}
