import { readingKey, widthOf, type RegisterRef } from '@plc/fatek';
import type { Clock, ReadingsView } from '@plc/link';

const CHANGE_MARK_MS = 1000;

/**
 * What has happened to one PLC's values: each point's pulses, and the words that
 * just changed. It hears every reading, where React may skip one between two draws.
 */
export class Marks {
	private readonly pulses = new Map<string, number>();
	/** When each marked word's mark ends, soonest first. */
	private readonly changes = new Map<string, number>();
	private readonly listeners = new Map<string, () => void>();

	constructor(private readonly clock: Clock) {}

	pulseCount(key: string): number {
		return this.pulses.get(key) ?? 0;
	}

	hasJustChanged(key: string): boolean {
		return this.changes.has(key);
	}

	/** For the one lamp or row that shows this key. */
	subscribe(key: string, listener: () => void): () => void {
		this.listeners.set(key, listener);
		return () => {
			if (this.listeners.get(key) === listener) this.listeners.delete(key);
		};
	}

	/** Follows these addresses until the returned function is called. A first value marks nothing. */
	watch(
		readings: ReadingsView,
		refs: readonly RegisterRef[],
		onPulse: () => void,
	): () => void {
		const stops = refs.map((ref) => {
			const key = readingKey(ref);
			let last: number | undefined;
			const compare = () => {
				const reading = readings.get(key);
				if (!reading || reading.state === 'failed') return;
				const hasChanged = last !== undefined && last !== reading.value;
				last = reading.value;
				if (!hasChanged) return;
				if (widthOf(ref) !== 1) return this.markChange(key);
				if (last === 0) return;
				this.pulses.set(key, this.pulseCount(key) + 1);
				this.listeners.get(key)?.();
				onPulse();
			};
			compare();
			return readings.subscribe(key, compare);
		});
		return () => stops.forEach((stop) => stop());
	}

	clearPulses(): void {
		const keys = [...this.pulses.keys()];
		this.pulses.clear();
		for (const key of keys) this.listeners.get(key)?.();
	}

	private markChange(key: string): void {
		if (this.changes.size === 0)
			this.clock.after(CHANGE_MARK_MS, () => this.endMarks());
		const wasMarked = this.changes.delete(key);
		this.changes.set(key, this.clock.now() + CHANGE_MARK_MS);
		if (!wasMarked) this.listeners.get(key)?.();
	}

	/** One timer serves every word, and runs only while some word is marked. */
	private endMarks(): void {
		const now = this.clock.now();
		for (const [key, endsAt] of this.changes) {
			if (endsAt > now)
				return void this.clock.after(endsAt - now, () => this.endMarks());
			this.changes.delete(key);
			this.listeners.get(key)?.();
		}
	}
}
