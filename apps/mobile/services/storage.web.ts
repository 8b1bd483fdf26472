import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type * as Phone from './storage';

/** IndexedDB, because localStorage cannot hold two copies of a full history. */
export const storage: typeof Phone.storage = {
	getItem: async (key) => (await get<string>(key)) ?? null,
	setItem: (key, value) => set(key, value),
	removeItem: (key) => del(key),
	async multiGet(wanted) {
		const values = await getMany<string>([...wanted]);
		return wanted.map((key, index) => [key, values[index] ?? null]);
	},
	multiSet: (pairs) => setMany(pairs.map(([key, value]) => [key, value])),
	multiRemove: (unwanted) => delMany([...unwanted]),
	getAllKeys: () => keys<string>(),
};
