import { delMany, get, keys, set } from 'idb-keyval';
import type * as Phone from './storage';

/** IndexedDB, because localStorage cannot hold two copies of a full history. */
export const storage: typeof Phone.storage = {
	getItem: async (key) => (await get<string>(key)) ?? null,
	setItem: (key, value) => set(key, value),
	multiRemove: (unwanted) => delMany([...unwanted]),
	getAllKeys: () => keys<string>(),
};
