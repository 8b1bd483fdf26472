import type { KeyValueStore } from './key-value-store';

export const MANIFEST_KEY = 'plc-console/manifest';
export const VIEW_KEY = 'plc-console/view';
const PAGE_PREFIX = 'plc-console/page/';

export const pageKey = (id: number) => PAGE_PREFIX + id;

/** While this key exists, the page is neither read nor removed. */
export const setAsideKey = (name: number | string) =>
	`plc-console/set-aside/${name}`;

/** Lists the pages in the store, in the order in which they were written. */
export async function listPages(storage: KeyValueStore) {
	const keys = new Set(await storage.getAllKeys());
	const all = [...keys]
		.filter((key) => key.startsWith(PAGE_PREFIX))
		.map((key) => Number(key.slice(PAGE_PREFIX.length)))
		.filter(Number.isInteger)
		.sort((one, other) => one - other);
	return {
		ids: all.filter((id) => !keys.has(setAsideKey(id))),
		lastId: all.at(-1) ?? 0,
	};
}
