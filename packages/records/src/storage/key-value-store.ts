/**
 * The part of AsyncStorage that is needed. `multiSet` is not: it is atomic on
 * Android only. Nor is `multiGet`: one unreadable key fails all the others.
 */
export type KeyValueStore = {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
	multiRemove(keys: readonly string[]): Promise<void>;
};
