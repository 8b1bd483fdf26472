import { ANDROID_STORAGE_MB, MEGABYTE } from '../src/limits';
import type { KeyValueStore } from '../src/storage/key-value-store';
import { byteSize } from '../src/text';

const ANDROID_VALUE_BYTES = 2 * MEGABYTE;
const IOS_INLINE_LENGTH = 1024;

/** No character takes more than three bytes, so most values need no counting. */
const exceeds = (value: string, bytes: number) =>
	value.length * 3 > bytes && byteSize(value) > bytes;

export type Platform = 'android' | 'ios';

/**
 * `fail` rejects one write, and `failFromThen` all that follow too. `kill` ends
 * the app in that write, and `killAfter` just after it has reached the disk.
 */
export type StoreFault = 'fail' | 'failFromThen' | 'kill' | 'killAfter';

/**
 * AsyncStorage in memory, with the limits and failures of each platform.
 *
 * Android: a total size, values over 2 MB that store but cannot be read, and
 * atomic calls. iOS: calls that stop partway, failed writes that still read
 * back, and short values in one dictionary that any later write may flush.
 */
export class MemoryStore implements KeyValueStore {
	/** Keys written or removed. On Android a whole `multiRemove` counts once. */
	writes = 0;
	bytesWritten = 0;
	readonly keysRead: string[] = [];
	private readonly platform: Platform;
	private readonly totalBytes: number;
	/** Counted at the first write, since most restarts only read. */
	private usedBytes: number | undefined;
	/** iOS: failed writes, which this process reads as if they had worked. */
	private readonly unsaved = new Map<string, string>();
	private planned: { fault: StoreFault; at: number } | null = null;
	private killed = false;

	constructor(
		options: { platform?: Platform; totalBytes?: number } = {},
		/** What survives a restart. Tests may damage it. */
		readonly disk = new Map<string, string>(),
	) {
		this.platform = options.platform ?? 'android';
		this.totalBytes =
			options.totalBytes ??
			(this.platform === 'android' ? ANDROID_STORAGE_MB * MEGABYTE : Infinity);
	}

	/** The fault strikes once `skip` more writes have worked. */
	plan(fault: StoreFault, skip = 0) {
		this.planned = { fault, at: this.writes + skip };
	}

	heal() {
		this.planned = null;
	}

	/** The store that the app would find at its next start. */
	restart(): MemoryStore {
		const { platform, totalBytes } = this;
		return new MemoryStore({ platform, totalBytes }, new Map(this.disk));
	}

	async getItem(key: string) {
		this.assertAlive();
		this.keysRead.push(key);
		const value = this.unsaved.get(key) ?? this.disk.get(key) ?? null;
		if (
			this.platform === 'android' &&
			value &&
			exceeds(value, ANDROID_VALUE_BYTES)
		)
			throw new Error('Row too big to fit into CursorWindow');
		return value;
	}

	async getAllKeys() {
		this.assertAlive();
		return [...new Set([...this.disk.keys(), ...this.unsaved.keys()])];
	}

	async setItem(key: string, value: string) {
		this.assertAlive();
		const isShort = value.length <= IOS_INLINE_LENGTH;
		if (this.platform === 'ios') {
			this.unsaved.set(key, value);
			// A value that moves into the dictionary loses its own file first.
			const hasFile = (this.disk.get(key)?.length ?? 0) > IOS_INLINE_LENGTH;
			if (isShort && hasFile) this.erase(key);
		}
		this.write(() => {
			const isNew = !this.disk.has(key);
			this.put(key, value);
			this.unsaved.delete(key);
			this.bytesWritten += byteSize(value);
			if (isShort || isNew) this.flushDictionary();
		});
	}

	async multiRemove(keys: readonly string[]) {
		this.assertAlive();
		const groups = this.platform === 'ios' ? keys.map((key) => [key]) : [keys];
		for (const group of groups) {
			this.write(() => {
				for (const key of group) {
					this.erase(key);
					this.unsaved.delete(key);
				}
				this.flushDictionary();
			});
		}
	}

	private write(apply: () => void) {
		this.assertAlive();
		const index = this.writes++;
		const { fault, at = Infinity } = this.planned ?? {};
		const strikes = fault === 'failFromThen' ? index >= at : index === at;
		if (!strikes || fault === 'killAfter') apply();
		if (!strikes) return;
		this.killed = fault === 'kill' || fault === 'killAfter';
		throw new Error('The write failed');
	}

	private put(key: string, value: string) {
		this.usedBytes ??= [...this.disk.values()].reduce(
			(sum, text) => sum + byteSize(text),
			0,
		);
		const growth = byteSize(value) - byteSize(this.disk.get(key) ?? '');
		if (this.usedBytes + growth > this.totalBytes)
			throw new Error('Database or disk is full');
		this.usedBytes += growth;
		this.disk.set(key, value);
	}

	private erase(key: string) {
		if (this.usedBytes !== undefined)
			this.usedBytes -= byteSize(this.disk.get(key) ?? '');
		this.disk.delete(key);
	}

	private flushDictionary() {
		for (const [key, value] of this.unsaved) {
			if (value.length > IOS_INLINE_LENGTH) continue;
			this.put(key, value);
			this.unsaved.delete(key);
		}
	}

	private assertAlive() {
		if (this.killed) throw new Error('The app was killed');
	}
}
