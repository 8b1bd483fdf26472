import type { Failure } from '../failure';
import type { Clock } from '../ports';

/** A value that was never read has no reading. */
export type Reading<T> =
	{ state: 'live' | 'stale'; value: T } | { state: 'failed'; failure: Failure };

/** In maps, which copy many times faster than objects: a long list is published after each exchange. */
export type PollSnapshot<T> = {
	/** An unchanged reading keeps its identity, so its row need not redraw. */
	readings: ReadonlyMap<string, Reading<T>>;
	/** Wall time of each value's last read. */
	readAt: ReadonlyMap<string, number>;
};

/** The latest value under each key, and the timer that turns it stale. */
export class Readings<T> {
	private readonly readings = new Map<string, Reading<T>>();
	private readonly readAt = new Map<string, number>();
	private readonly staleAt = new Map<string, number>();
	private stopTimer: (() => void) | null = null;

	constructor(
		private readonly clock: Clock,
		private readonly onUpdate: (snapshot: PollSnapshot<T>) => void,
	) {}

	set(values: Iterable<readonly [string, T]>, liveForMs: number): void {
		const readAt = this.clock.wallTime();
		const staleAt = this.clock.now() + liveForMs;
		for (const [key, value] of values) {
			const old = this.readings.get(key);
			if (old?.state !== 'live' || old.value !== value)
				this.readings.set(key, { state: 'live', value });
			this.readAt.set(key, readAt);
			this.staleAt.set(key, staleAt);
		}
		this.publish();
	}

	fail(keys: readonly string[], failure: Failure): void {
		const reading: Reading<T> = { state: 'failed', failure };
		const news = keys.filter((key) => {
			const old = this.readings.get(key);
			return old?.state !== 'failed' || old.failure !== failure;
		});
		for (const key of news) {
			this.readings.set(key, reading);
			this.readAt.delete(key);
			this.staleAt.delete(key);
		}
		if (news.length > 0) this.publish();
	}

	markStale(keys: Iterable<string> = this.staleAt.keys()): void {
		for (const key of keys) {
			const old = this.readings.get(key);
			if (old?.state === 'live')
				this.readings.set(key, { state: 'stale', value: old.value });
			this.staleAt.delete(key);
		}
		this.publish();
	}

	close(): void {
		this.stopTimer?.();
	}

	private publish(): void {
		this.close();
		let earliest = Infinity;
		for (const at of this.staleAt.values()) earliest = Math.min(earliest, at);
		if (earliest < Infinity) {
			this.stopTimer = this.clock.after(
				Math.max(0, earliest - this.clock.now()),
				() =>
					this.markStale(
						[...this.staleAt]
							.filter(([, at]) => at <= earliest)
							.map(([key]) => key),
					),
			);
		}
		this.onUpdate({
			readings: new Map(this.readings),
			readAt: new Map(this.readAt),
		});
	}
}
