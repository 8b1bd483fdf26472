import { fail } from '@plc/fatek';
import { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import {
	SHORTEST_LIFE_MS,
	type Arrival,
	type Readings,
} from '../reading/readings';
import type { Station } from '../station';
import type { StationEvent } from '../station-state';
import type { Target } from '../targets';
import { Priority } from '../wire/queue';
import type { PollSource } from './poll-source';

const STALE_AFTER_PERIODS = 3;
/** Polls with a shorter period rest as long as they kept the line. */
const FAST_PERIOD_MS = 1000;
/** A few slow replies must not keep a fast poll's values live for longer than unpolled ones. */
const SLOWEST_FAST_CYCLE_MS = 3300;

/** Refreshes one source's readings on one PLC. It starts paused. A null period reads once on `resume`. */
export class Poller {
	/** The time between the last two refreshes. A shorter pulse can be missed. */
	refreshMs: number | null = null;
	private readonly hold: ReturnType<Readings['hold']>;
	private readonly stopListening: () => void;
	private isActive = false;
	private isWaitingForUser = false;
	private pass: Cancellation | null = null;
	private lastTurn: Arrival;
	private lastStartedAt: number | null = null;
	private lineMs = 0;
	private stopTimer: (() => void) | null = null;

	constructor(
		private readonly station: Station,
		private readonly target: Target,
		private readonly source: PollSource,
		private readonly periodMs: number | null,
	) {
		this.hold = station.readings.hold(source.keys);
		this.lastTurn = station.readings.stamp();
		this.stopListening = station.events.add((event) =>
			this.onStationEvent(event),
		);
	}

	/** Reads at once, and then every period. */
	resume(): void {
		if (this.isActive) return;
		this.isActive = true;
		this.restart();
	}

	pause(): void {
		this.isActive = false;
		this.restart();
	}

	close(): void {
		this.pause();
		this.stopListening();
		this.hold.release();
	}

	private get isFast(): boolean {
		return this.periodMs !== null && this.periodMs < FAST_PERIOD_MS;
	}

	private restart(): void {
		this.abandonPass({ code: 'cancelled' });
		this.lastTurn = this.station.readings.stamp();
		this.refreshMs = null;
		this.updateLife();
		this.poll();
	}

	private updateLife(): void {
		const { periodMs, lineMs } = this;
		const cycleMs =
			periodMs &&
			Math.max(
				periodMs,
				this.isFast ? Math.min(2 * lineMs, SLOWEST_FAST_CYCLE_MS) : 0,
			);
		this.hold.setLife(
			this.isActive && cycleMs
				? Math.max(cycleMs * STALE_AFTER_PERIODS, SHORTEST_LIFE_MS)
				: null,
		);
	}

	private abandonPass(reason: Failure): void {
		this.stopTimer?.();
		this.pass?.cancel(reason);
		this.pass = null;
		this.lastStartedAt = null;
	}

	private schedule(ms: number | null): void {
		this.stopTimer?.();
		if (this.isActive && ms !== null)
			this.stopTimer = this.station.clock.after(Math.max(0, ms), () =>
				this.poll(),
			);
	}

	private poll(): void {
		const { station, source } = this;
		const { readings } = station;
		this.isWaitingForUser = false;
		if (!this.isActive || this.pass || station.halted) return;
		// The user's command goes first anyway, and may read the same values.
		if (station.status.queued > 0) return void (this.isWaitingForUser = true);
		if (station.status.failure) return this.pollOffline(station.status.failure);

		const { keys } = source;
		if (
			keys.length > 0 &&
			keys.every((key) => readings.wasReadSince(key, this.lastTurn))
		) {
			this.lastTurn = readings.stamp();
			this.lastStartedAt = null;
			return this.schedule(this.periodMs);
		}
		const restMs = this.isFast
			? station.channel.restsUntil - station.clock.now()
			: 0;
		if (restMs > 0) this.schedule(restMs);
		else void this.refresh();
	}

	/** All the pollers of an offline PLC share one try every few seconds. */
	private pollOffline(failure: Failure): void {
		this.failKeys(failure);
		this.schedule(this.station.retryOffline(this.target));
	}

	private failKeys(failure: Failure): void {
		for (const key of this.source.keys)
			this.station.readings.set(key, fail(failure));
	}

	private async refresh(): Promise<void> {
		const { station, periodMs } = this;
		const { clock, channel } = station;
		const cancellation = (this.pass = new Cancellation());
		const startedAt = clock.now();
		let lineMs = 0;
		this.stopTimer?.();
		try {
			await this.source.refresh(station, this.target, {
				priority: Priority.poll,
				cancellation,
				onLineTime: (ms) => {
					lineMs += ms;
					if (this.isFast)
						channel.restsUntil =
							Math.max(channel.restsUntil, clock.now() - ms) + 2 * ms;
				},
			});
		} catch (error) {
			station.onError(error);
		}
		if (cancellation.reason) return;

		const now = clock.now();
		if (this.lastStartedAt !== null)
			this.refreshMs = startedAt - this.lastStartedAt;
		this.lastStartedAt = startedAt;
		this.lastTurn = station.readings.stamp();
		this.lineMs = lineMs;
		this.pass = null;
		this.updateLife();
		this.schedule(periodMs && startedAt + periodMs - now);
	}

	private onStationEvent(event: StationEvent): void {
		switch (event.type) {
			case 'tryNow':
				return this.poll();
			case 'userDone':
				return this.isWaitingForUser ? this.poll() : undefined;
			case 'halt':
				return this.abandonPass(event.reason);
			case 'offline':
				if (!this.isActive) return;
				this.abandonPass(event.failure);
				this.failKeys(event.failure);
				// Even with refresh off, an offline PLC is tried until it is back.
				return this.schedule(0);
			case 'written': {
				const keys = this.source.overlapping?.(event.ref) ?? [];
				if (keys.length === 0) return;
				this.station.readings.markStale(keys);
				this.abandonPass({ code: 'cancelled' });
				return this.poll();
			}
		}
	}
}
