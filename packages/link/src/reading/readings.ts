import type { PlcDetail, PlcStatus, Result } from '@plc/fatek';
import type { Failure } from '../failure';
import { Listeners } from '../listeners';
import type { Clock } from '../ports';
import { Samples, type Sample } from './samples';

export const STATUS_KEY = 'status';
export const DETAIL_KEY = 'detail';

/** No value goes stale by age sooner than this. */
export const SHORTEST_LIFE_MS = 2000;
const LIFE_WITHOUT_REFRESH_MS = 10_000;
/** Lets a poller that has just started read before its shorter life counts. */
const FIRST_READ_MS = 500;

export type TimedStatus = PlcStatus & { roundTripMs: number };

/** A value that was never read has no reading. */
export type Reading<T> =
	{ state: 'live' | 'stale'; value: T } | { state: 'failed'; failure: Failure };

/** When a reply arrived. It may be believed only later, and must not replace a newer one. */
export type Arrival = { serial: number; at: number; wallTime: number };

/** A poller's interest in some keys. `lifeMs` is null while it does not refresh them. */
type Holder = { keys: ReadonlySet<string>; lifeMs: number | null };

type Entry = {
	reading?: Reading<unknown>;
	arrival?: Arrival;
	serial: number;
	samples: Samples;
};

const isEqual = (one: unknown, other: unknown) =>
	one === other ||
	(typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

/** The latest values of one PLC, whoever read them, and the timer that turns them stale. */
export class Readings {
	private readonly entries = new Map<string, Entry>();
	private readonly holders = new Set<Holder>();
	private readonly listeners = new Map<string, Listeners>();
	private serial = 0;
	private sweep: { at: number; cancel(): void } | null = null;

	constructor(
		private readonly clock: Clock,
		private readonly onError: (error: unknown) => void,
	) {
		this.hold([STATUS_KEY, DETAIL_KEY]);
	}

	/** By `readingKey`. The same object until the reading changes. */
	get(key: string): Reading<number> | undefined {
		return this.entries.get(key)?.reading as Reading<number> | undefined;
	}

	status(): Reading<TimedStatus> | undefined {
		return this.entries.get(STATUS_KEY)?.reading as
			Reading<TimedStatus> | undefined;
	}

	detail(): Reading<PlcDetail> | undefined {
		return this.entries.get(DETAIL_KEY)?.reading as
			Reading<PlcDetail> | undefined;
	}

	/** Wall time of the value's last read. */
	readAt(key: string): number | undefined {
		return this.entries.get(key)?.arrival?.wallTime;
	}

	samples(key: string): Sample[] {
		return (
			this.entries.get(key)?.samples.lastMinute(this.clock.wallTime()) ?? []
		);
	}

	subscribe(key: string, listener: () => void): () => void {
		const listeners = this.listeners.get(key) ?? new Listeners(this.onError);
		this.listeners.set(key, listeners);
		const remove = listeners.add(listener);
		return () => {
			remove();
			if (this.listeners.get(key)?.isEmpty) this.listeners.delete(key);
		};
	}

	/** Keys are kept only while something holds them. */
	hold(keys: readonly string[]) {
		const holder: Holder = { keys: new Set(keys), lifeMs: null };
		this.holders.add(holder);
		for (const key of keys)
			if (!this.entries.has(key))
				this.entries.set(key, { serial: 0, samples: new Samples() });
		return {
			setLife: (lifeMs: number | null) => {
				if (lifeMs === holder.lifeMs) return;
				holder.lifeMs = lifeMs;
				if (lifeMs !== null) this.sweepWithin(FIRST_READ_MS);
			},
			release: () => {
				this.holders.delete(holder);
				const others = [...this.holders];
				for (const key of keys) {
					if (others.some((other) => other.keys.has(key))) continue;
					this.entries.delete(key);
					this.listeners.get(key)?.emit();
				}
			},
		};
	}

	stamp(): Arrival {
		return {
			serial: ++this.serial,
			at: this.clock.now(),
			wallTime: this.clock.wallTime(),
		};
	}

	/** Whether this result is what the key already shows. */
	shows(key: string, result: Result<unknown, Failure>): boolean {
		const reading = this.entries.get(key)?.reading;
		return result.ok
			? reading?.state === 'live' && isEqual(reading.value, result.value)
			: reading?.state === 'failed' && isEqual(reading.failure, result.error);
	}

	wasReadSince(key: string, { serial }: Arrival): boolean {
		const entry = this.entries.get(key);
		return entry?.reading?.state === 'live' && entry.serial > serial;
	}

	set(
		key: string,
		result: Result<unknown, Failure>,
		arrival = this.stamp(),
	): void {
		const entry = this.entries.get(key);
		if (!entry || arrival.serial < entry.serial) return;
		const { arrival: previous, samples } = entry;
		const wasWatched =
			previous &&
			entry.reading?.state === 'live' &&
			arrival.at - previous.at <= (this.refreshedLife(key) ?? SHORTEST_LIFE_MS);
		if (previous && (!wasWatched || !result.ok))
			samples.add(previous.wallTime, null);
		if (result.ok && typeof result.value === 'number')
			samples.add(arrival.wallTime, result.value);

		entry.serial = arrival.serial;
		entry.arrival = result.ok ? arrival : undefined;
		if (result.ok)
			this.sweepWithin(arrival.at + SHORTEST_LIFE_MS - this.clock.now());
		if (this.shows(key, result)) return;
		entry.reading = result.ok
			? { state: 'live', value: result.value }
			: { state: 'failed', failure: result.error };
		this.listeners.get(key)?.emit();
	}

	/** Replies that have already arrived cannot make these keys live again. */
	markStale(keys: Iterable<string> = this.entries.keys()): void {
		const { serial } = this.stamp();
		for (const key of [...keys]) {
			const entry = this.entries.get(key);
			if (!entry) continue;
			entry.serial = serial;
			this.turnStale(key, entry);
		}
	}

	private turnStale(key: string, entry: Entry): void {
		if (entry.reading?.state !== 'live') return;
		entry.reading = { state: 'stale', value: entry.reading.value };
		if (entry.arrival) entry.samples.add(entry.arrival.wallTime, null);
		this.listeners.get(key)?.emit();
	}

	/** The shortest life among the pollers that refresh this key. */
	private refreshedLife(key: string): number | null {
		let shortest: number | null = null;
		for (const { keys, lifeMs } of this.holders)
			if (lifeMs !== null && keys.has(key))
				shortest = Math.min(shortest ?? lifeMs, lifeMs);
		return shortest;
	}

	private sweepWithin(ms: number): void {
		const at = this.clock.now() + ms;
		if (this.sweep && this.sweep.at <= at) return;
		this.sweep?.cancel();
		this.sweep = {
			at,
			cancel: this.clock.after(Math.max(0, ms), () => this.expire()),
		};
	}

	private expire(): void {
		this.sweep = null;
		const now = this.clock.now();
		let soonestMs = Infinity;
		for (const [key, entry] of [...this.entries]) {
			if (entry.reading?.state !== 'live' || !entry.arrival) continue;
			const leftMs =
				entry.arrival.at +
				(this.refreshedLife(key) ?? LIFE_WITHOUT_REFRESH_MS) -
				now;
			if (leftMs <= 0) this.turnStale(key, entry);
			else soonestMs = Math.min(soonestMs, leftMs);
		}
		if (soonestMs < Infinity) this.sweepWithin(soonestMs);
	}
}

/** The part of the readings that screens may use. */
export type ReadingsView = Pick<
	Readings,
	'get' | 'status' | 'detail' | 'readAt' | 'samples' | 'subscribe'
>;
