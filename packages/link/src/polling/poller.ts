import { Cancellation } from '../cancellation';
import { isCommsFailure, type Failure } from '../failure';
import type { Clock } from '../ports';
import type { Station, StationEvent } from '../station';
import type { Target } from '../targets';
import { Priority } from '../wire/queue';
import { Readings, type PollSnapshot } from './readings';
import type { PollPass, PollSource } from './poll-source';

const STALE_AFTER_PERIODS = 3;
const STALE_WITHOUT_REFRESH_MS = 10_000;

export type PollerOptions<T> = {
	source: PollSource<T>;
	/** Null reads once on `resume`, and otherwise only when asked. */
	periodMs: number | null;
	onUpdate(snapshot: PollSnapshot<T>): void;
};

type Pass = { cancellation: Cancellation; byUser: boolean };

/** The one polling mechanism. A feed belongs to one PLC for life, and starts paused. */
export class Poller<T> {
	private source: PollSource<T>;
	private periodMs: number | null;
	private readonly readings: Readings<T>;
	private readonly stopListening: () => void;
	private isActive = false;
	private pass: Pass | null = null;
	private stopTimer: (() => void) | null = null;

	constructor(
		private readonly station: Station,
		private readonly target: Target,
		private readonly clock: Clock,
		options: PollerOptions<T>,
	) {
		this.source = options.source;
		this.periodMs = options.periodMs;
		this.readings = new Readings(clock, options.onUpdate);
		this.stopListening = station.listen((event) => this.onStationEvent(event));
	}

	/** Reads at once, and then every period. */
	resume(): void {
		this.isActive = true;
		this.poll();
	}

	pause(): void {
		this.isActive = false;
		this.stopTimer?.();
		if (!this.pass?.byUser) this.abandonPass({ code: 'cancelled' });
	}

	/** Keeps the readings so far, which go stale by their own timers. */
	reconfigure(source: PollSource<T>, periodMs: number | null): void {
		if (source === this.source && periodMs === this.periodMs) return;
		this.source = source;
		this.periodMs = periodMs;
		this.abandonPass({ code: 'cancelled' });
		this.poll();
	}

	/** A user's read: ahead of polls, and the end of a Disconnect. Gives the first failure. */
	async refresh(): Promise<Failure | null> {
		const { station } = this;
		if (station.halted?.code === 'background') return station.halted;
		const release = station.channel.hold(Priority.user);
		if (station.status.disconnected) station.connect();
		const failure = await this.read(true);
		release();
		return failure;
	}

	close(): void {
		this.pause();
		this.abandonPass({ code: 'cancelled' });
		this.stopListening();
		this.readings.close();
	}

	private abandonPass(reason: Failure): void {
		this.pass?.cancellation.cancel(reason);
		this.pass = null;
	}

	private schedule(ms: number): void {
		this.stopTimer?.();
		if (this.isActive)
			this.stopTimer = this.clock.after(Math.max(0, ms), () => this.poll());
	}

	private poll(): void {
		const { station, source } = this;
		if (!this.isActive || this.pass || station.halted) return;
		const { failure } = station.status;
		const waitMs =
			failure && source.isOptional ? Infinity : station.claimPoll();
		if (!failure || waitMs === 0) {
			void this.read(false);
			// A source may have nothing to ask, and must not waste the one try.
			return station.probe(this.target);
		}
		this.readings.fail(source.keys, failure);
		if (waitMs < Infinity) this.schedule(waitMs);
	}

	private set(values: (readonly [string, T])[]): void {
		const { periodMs } = this;
		this.readings.set(
			values,
			periodMs ? periodMs * STALE_AFTER_PERIODS : STALE_WITHOUT_REFRESH_MS,
		);
	}

	private async read(byUser: boolean): Promise<Failure | null> {
		const { station, target, source } = this;
		this.stopTimer?.();
		this.abandonPass({ code: 'cancelled' });
		const cancellation = new Cancellation();
		this.pass = { cancellation, byUser };

		const startedAt = this.clock.now();
		const options = {
			priority: byUser ? Priority.user : Priority.poll,
			cancellation,
		};
		const failures: Failure[] = [];
		const pass: PollPass<T> = {
			byUser,
			now: startedAt,
			ask: (command) =>
				source.isOptional
					? station.readOnce(target, command, options)
					: station.read(target, command, options),
			set: (values) => cancellation.reason ?? this.set(values),
			fail: (keys, failure) => {
				failures.push(failure);
				const isThePlcs =
					isCommsFailure(failure) ||
					failure.code === 'plcError' ||
					'address' in failure;
				if (!cancellation.reason && isThePlcs)
					this.readings.fail(keys, failure);
			},
		};
		await source.refresh(pass);
		if (cancellation.reason) return cancellation.reason;

		this.pass = null;
		// Even with refresh off, an offline PLC is tried until it is back.
		if (station.status.state === 'offline') this.schedule(0);
		else if (this.periodMs)
			this.schedule(startedAt + this.periodMs - this.clock.now());
		return failures[0] ?? null;
	}

	private onStationEvent(event: StationEvent): void {
		switch (event.type) {
			case 'tryNow':
				return this.poll();
			case 'halt':
				this.stopTimer?.();
				return this.abandonPass(event.reason);
			case 'markStale':
				return this.readings.markStale();
			case 'offline':
				// Another request has just spent the retries; a poll need not repeat them.
				if (!this.isActive || this.pass?.byUser) return;
				this.abandonPass(event.failure);
				this.readings.fail(this.source.keys, event.failure);
				return this.schedule(0);
			default: {
				const news = this.source.applyWrite?.(event);
				if (!news) return;
				this.set(news.values);
				if (news.unsure.length === 0) return;
				this.readings.markStale(news.unsure);
				return this.poll();
			}
		}
	}
}
