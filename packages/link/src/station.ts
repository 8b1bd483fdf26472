import {
	readDetail,
	readStatus,
	type Command,
	type PlcDetail,
	type PlcStatus,
	type Result,
} from '@plc/fatek';
import { isAboutThePlc, isCommsFailure, type Failure } from './failure';
import { callSafely, Listeners } from './listeners';
import type { Clock } from './ports';
import {
	DETAIL_KEY,
	Readings,
	STATUS_KEY,
	type TimedStatus,
} from './reading/readings';
import {
	IDLE_STATION,
	type StationEvent,
	type StationStatus,
} from './station-state';
import type { Target } from './targets';
import { Timeouts } from './timeouts';
import type { Channel } from './wire/channel';
import { isAnswered } from './wire/exchange';
import { Priority } from './wire/queue';
import type { Attempt, Request, RequestOptions } from './wire/request';

/** Just under 5 s, so that tries do not keep colliding with an HMI's round period. */
const OFFLINE_RETRY_MS = 4930;

export type StationHost = {
	clock: Clock;
	random: () => number;
	isForeground(): boolean;
	onStatus(status: StationStatus): void;
	/** Went offline with `failure`, or came back. */
	onReachability(
		target: Target,
		failure: Failure | null,
		durationMs: number,
	): void;
	onError(error: unknown): void;
};

type ReadOptions<T> = RequestOptions & Pick<Request<T>, 'isNew'>;

export const withRoundTrip = (
	reply: Attempt<PlcStatus>,
): Attempt<TimedStatus> =>
	reply.ok
		? {
				...reply,
				value: { ...reply.value, roundTripMs: Math.round(reply.latencyMs) },
			}
		: reply;

/** One PLC: its connection state, the retries that decide it, and its readings. */
export class Station {
	status = IDLE_STATION;
	/** Wall time. */
	lastReplyAt: number | null = null;
	readonly clock: Clock;
	readonly onError: StationHost['onError'];
	readonly readings: Readings;
	readonly events: Listeners<StationEvent>;
	readonly timeouts: Timeouts;
	private nextRetryAt = 0;
	private reads = 0;

	constructor(
		readonly channel: Channel,
		private readonly host: StationHost,
	) {
		this.clock = host.clock;
		this.onError = host.onError;
		this.timeouts = new Timeouts(host.random);
		this.readings = new Readings(host.clock, host.onError);
		this.events = new Listeners(host.onError);
	}

	/** Why nothing may start now, if so. */
	get halted(): Failure | null {
		if (!this.host.isForeground()) return { code: 'background' };
		return this.status.disconnected ? { code: 'disconnected' } : null;
	}

	/** Keeps polls off the wire until `command` ends. */
	async runUserCommand<T>(command: () => Promise<T>): Promise<T> {
		const release = this.channel.hold(Priority.user);
		this.update({ queued: this.status.queued + 1 });
		try {
			return await command();
		} finally {
			this.update({ queued: this.status.queued - 1 });
			release();
			if (this.status.queued === 0) this.events.emit({ type: 'userDone' });
		}
	}

	/** One try. A failure does not take the PLC offline. */
	async attempt<T>(
		target: Target,
		command: Command<T>,
		options: ReadOptions<T>,
	): Promise<Attempt<T>> {
		const { station, timeoutMs } = target;
		const attempt = await this.channel.request({
			...options,
			station,
			timeoutMs,
			command,
		});
		if (isAnswered(attempt)) this.noteReply(target, attempt.latencyMs);
		return attempt;
	}

	/** One try, and another if the first says nothing about the PLC. */
	async readOnce<T>(
		target: Target,
		command: Command<T>,
		options: ReadOptions<T>,
		hasRetry = false,
	): Promise<Attempt<T>> {
		const startedAt = this.clock.now();
		const attempt = await this.attempt(target, command, options);
		if (attempt.ok || !attempt.excuse) return attempt;
		// The next try uses the other kind of nonce anyway.
		if (attempt.excuse === 'loopBackIgnored' && hasRetry) return attempt;
		const withinMs =
			options.withinMs && options.withinMs - (this.clock.now() - startedAt);
		return this.attempt(target, command, { ...options, withinMs });
	}

	/** For requests that change nothing, and so may be repeated. */
	async read<T>(
		target: Target,
		command: Command<T>,
		options: ReadOptions<T>,
	): Promise<Attempt<T>> {
		const startedAt = this.clock.now();
		const { state, disconnected } = this.status;
		const isOfflineRetry =
			state === 'offline' && options.priority === Priority.poll;
		const timeouts = this.timeouts.forRead(
			target,
			isOfflineRetry ? 0 : target.retries,
			this.channel.foreign.haveBeenSeen,
		);
		if (state === 'idle' && !disconnected) this.update({ state: 'connecting' });

		this.reads++;
		try {
			for (;;) {
				const tried = { ...target, timeoutMs: timeouts.shift() as number };
				const hasRetry = isOfflineRetry || timeouts.length > 0;
				const attempt = await this.readOnce(tried, command, options, hasRetry);
				if (attempt.ok || !isCommsFailure(attempt.error)) return attempt;
				if (timeouts.length > 0) continue;
				this.goOffline(target, attempt.error, startedAt);
				return attempt;
			}
		} finally {
			if (--this.reads === 0 && this.status.state === 'connecting')
				this.update({ state: 'idle' });
		}
	}

	/** For a command that a PLC may ignore: one short try, which never takes it offline. */
	async readOptional<T>(
		target: Target,
		command: Command<T>,
		options: ReadOptions<T>,
	): Promise<Attempt<T>> {
		const { code } = command;
		const timeoutMs = this.timeouts.forOptional(target, code);
		if (timeoutMs === null)
			return {
				ok: false,
				error: { code: 'unsupported' },
				sent: false,
				latencyMs: 0,
				socket: null,
			};
		const attempt = await this.readOnce(
			{ ...target, timeoutMs },
			command,
			options,
		);
		if (isAnswered(attempt)) this.timeouts.noteOptional(code, true);
		else if (!attempt.ok && attempt.sent && attempt.error.code === 'silent')
			this.timeouts.noteOptional(code, false);
		return attempt;
	}

	/** Any client's status reply is this PLC's status, so it needs no check. */
	async readStatus(
		target: Target,
		options: RequestOptions,
	): Promise<Attempt<TimedStatus>> {
		const reply = withRoundTrip(await this.read(target, readStatus, options));
		this.publish(STATUS_KEY, reply);
		if (reply.ok) this.events.emit({ type: 'status', status: reply.value });
		return reply;
	}

	async readDetail(
		target: Target,
		options: RequestOptions,
	): Promise<Attempt<PlcDetail>> {
		const reply = await this.readOptional(target, readDetail, options);
		this.publish(DETAIL_KEY, reply);
		return reply;
	}

	/** Tries an offline PLC if that is due, and gives the time until it next is. */
	retryOffline(target: Target): number {
		const now = this.clock.now();
		if (now >= this.nextRetryAt) {
			this.nextRetryAt = now + OFFLINE_RETRY_MS;
			this.probe(target);
		}
		return this.nextRetryAt - now;
	}

	/** Tries an offline PLC that nothing else is trying. */
	probe(target: Target): void {
		if (this.status.state !== 'offline' || this.reads > 0) return;
		void this.readStatus(target, {
			priority: Priority.poll,
			beforeSend: () => this.halted,
		});
	}

	tryNow(): void {
		this.nextRetryAt = 0;
		this.events.emit({ type: 'tryNow' });
	}

	connect(): void {
		this.update({ disconnected: false });
		this.tryNow();
	}

	disconnect(): void {
		this.update({ state: 'idle', disconnected: true, failure: null });
		this.events.emit({ type: 'halt', reason: { code: 'disconnected' } });
		this.readings.markStale();
		this.channel.closeWhenIdle();
	}

	private publish(key: string, reply: Result<unknown, Failure>): void {
		if (!this.halted && (reply.ok || isAboutThePlc(reply.error)))
			this.readings.set(key, reply);
	}

	private noteReply(target: Target, latencyMs: number): void {
		this.timeouts.noteRoundTrip(latencyMs);
		if (this.status.disconnected) return;
		const wasOffline = this.status.state === 'offline';
		this.lastReplyAt = this.clock.wallTime();
		this.update({
			state: 'online',
			failure: null,
			hasAnswered: true,
			isShared: this.channel.foreign.isShared,
		});
		if (!wasOffline) return;
		callSafely(
			() => this.host.onReachability(target, null, latencyMs),
			this.onError,
		);
		this.tryNow();
	}

	private goOffline(target: Target, failure: Failure, startedAt: number): void {
		if (this.status.disconnected) return;
		const now = this.clock.now();
		const wasOffline = this.status.state === 'offline';
		this.update({ state: 'offline', failure });
		if (!wasOffline) {
			this.nextRetryAt = now + OFFLINE_RETRY_MS;
			this.timeouts.forget();
			this.readings.markStale();
			callSafely(
				() => this.host.onReachability(target, failure, now - startedAt),
				this.onError,
			);
		}
		this.events.emit({ type: 'offline', failure });
	}

	private update(change: Partial<StationStatus>): void {
		const keys = Object.keys(change) as (keyof StationStatus)[];
		if (keys.every((key) => change[key] === this.status[key])) return;
		this.status = { ...this.status, ...change };
		callSafely(() => this.host.onStatus(this.status), this.onError);
	}
}
