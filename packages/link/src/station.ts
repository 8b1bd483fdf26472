import {
	readStatus,
	type Command,
	type PlcStatus,
	type RegisterRef,
} from '@plc/fatek';
import { isCommsFailure, type Failure } from './failure';
import type { Clock } from './ports';
import type { Target } from './targets';
import type { Attempt, Channel, RequestOptions } from './wire/channel';
import { Priority } from './wire/queue';

const OFFLINE_PROBE_MS = 5000;

export type LinkState = 'idle' | 'connecting' | 'online' | 'offline';

export type StationStatus = {
	state: LinkState;
	/** The user pressed Disconnect, so polling stays off. */
	disconnected: boolean;
	/** Why it is offline. */
	failure: Failure | null;
	lastReplyAt: number | null;
	/** Users' requests that are queued or in flight. */
	queued: number;
};

export const IDLE_STATION: StationStatus = {
	state: 'idle',
	disconnected: false,
	failure: null,
	lastReplyAt: null,
	queued: 0,
};

export type TimedStatus = PlcStatus & { roundTripMs: number };

/** What the feeds, changes and runs of one PLC need to hear. */
export type StationEvent =
	| { type: 'tryNow' }
	| { type: 'offline'; failure: Failure }
	/** Disconnect, or the app left the foreground. */
	| { type: 'halt'; reason: Failure }
	/** Nothing read so far can still be called live. */
	| { type: 'markStale' }
	| { type: 'targetsChanged' }
	| { type: 'manualStop' }
	| { type: 'written'; ref: RegisterRef; readBack: number | null }
	| { type: 'switched'; readBack: TimedStatus | null };

export type StationHost = {
	clock: Clock;
	isForeground(): boolean;
	onStatus(status: StationStatus): void;
	/** Went offline with `failure`, or came back. */
	onReachability(
		target: Target,
		failure: Failure | null,
		durationMs: number,
	): void;
};

/** The connection state of one PLC, and the retries that decide it. */
export class Station {
	status = IDLE_STATION;
	private readonly listeners = new Set<(event: StationEvent) => void>();
	private nextProbeAt = 0;
	private reads = 0;

	constructor(
		readonly channel: Channel,
		private readonly host: StationHost,
	) {}

	/** Why nothing may start now, if so. */
	get halted(): Failure | null {
		if (!this.host.isForeground()) return { code: 'background' };
		return this.status.disconnected ? { code: 'disconnected' } : null;
	}

	listen(listener: (event: StationEvent) => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	notify(event: StationEvent): void {
		for (const listener of [...this.listeners]) listener(event);
	}

	/** One try. A failure does not take the PLC offline. */
	async attempt<T>(
		target: Target,
		command: Command<T>,
		options: RequestOptions,
	): Promise<Attempt<T>> {
		const { station, timeoutMs } = target;
		const isUsers = options.priority !== Priority.poll;
		const pending = this.channel.request({
			...options,
			station,
			timeoutMs,
			command,
		});
		if (isUsers) this.update({ queued: this.status.queued + 1 });
		const attempt = await pending;
		if (isUsers) this.update({ queued: this.status.queued - 1 });
		if (attempt.ok) this.noteReply(target, attempt.latencyMs);
		else if (attempt.error.code === 'plcError') this.noteReply(target, 0);
		return attempt;
	}

	/** One try, and another if the module had dropped the socket while it lay unused. */
	async readOnce<T>(
		target: Target,
		command: Command<T>,
		options: RequestOptions,
	): Promise<Attempt<T>> {
		const { clock } = this.host;
		const startedAt = clock.now();
		const attempt = await this.attempt(target, command, options);
		if (
			attempt.ok ||
			!attempt.reusedSocket ||
			attempt.error.code !== 'connectionClosed'
		)
			return attempt;
		const withinMs =
			options.withinMs && options.withinMs - (clock.now() - startedAt);
		return this.attempt(target, command, { ...options, withinMs });
	}

	/** For requests that change nothing, and so may be repeated. */
	async read<T>(
		target: Target,
		command: Command<T>,
		options: RequestOptions,
	): Promise<Attempt<T>> {
		const startedAt = this.host.clock.now();
		const { state, disconnected } = this.status;
		let retries =
			state === 'offline' && options.priority === Priority.poll
				? 0
				: target.retries;
		if (state === 'idle' && !disconnected) this.update({ state: 'connecting' });

		this.reads++;
		let attempt = await this.readOnce(target, command, options);
		while (!attempt.ok && isCommsFailure(attempt.error) && retries-- > 0) {
			attempt = await this.attempt(target, command, options);
		}
		this.reads--;

		if (!attempt.ok && isCommsFailure(attempt.error))
			this.goOffline(target, attempt.error, startedAt);
		else if (this.reads === 0 && this.status.state === 'connecting')
			this.update({ state: 'idle' });
		return attempt;
	}

	/** Zero lets this poll go ahead; otherwise the wait until one may. */
	claimPoll(): number {
		if (this.status.state !== 'offline') return 0;
		const now = this.host.clock.now();
		if (now < this.nextProbeAt) return this.nextProbeAt - now;
		this.nextProbeAt = now + OFFLINE_PROBE_MS;
		return 0;
	}

	/** Tries an offline PLC that nothing else is trying. */
	probe(target: Target): void {
		if (this.status.state !== 'offline' || this.reads > 0) return;
		void this.read(target, readStatus, {
			priority: Priority.poll,
			beforeSend: () => this.halted,
		});
	}

	tryNow(): void {
		this.nextProbeAt = 0;
		this.notify({ type: 'tryNow' });
	}

	connect(): void {
		if (this.status.disconnected) this.update({ disconnected: false });
		this.tryNow();
	}

	disconnect(): void {
		this.update({ state: 'idle', disconnected: true, failure: null });
		this.notify({ type: 'halt', reason: { code: 'disconnected' } });
		this.notify({ type: 'markStale' });
		this.channel.closeWhenIdle();
	}

	private noteReply(target: Target, latencyMs: number): void {
		if (this.status.disconnected) return;
		const wasOffline = this.status.state === 'offline';
		this.update({
			state: 'online',
			failure: null,
			lastReplyAt: this.host.clock.wallTime(),
		});
		if (!wasOffline) return;
		this.host.onReachability(target, null, latencyMs);
		this.tryNow();
	}

	private goOffline(target: Target, failure: Failure, startedAt: number): void {
		if (this.status.disconnected) return;
		const now = this.host.clock.now();
		const wasOffline = this.status.state === 'offline';
		this.update({ state: 'offline', failure });
		if (!wasOffline) {
			this.nextProbeAt = now + OFFLINE_PROBE_MS;
			this.host.onReachability(target, failure, now - startedAt);
		}
		this.notify({ type: 'offline', failure });
	}

	private update(change: Partial<StationStatus>): void {
		this.status = { ...this.status, ...change };
		this.host.onStatus(this.status);
	}
}
