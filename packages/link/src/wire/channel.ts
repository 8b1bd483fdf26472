import type { Command } from '@plc/fatek';
import { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import type { Endpoint } from '../ports';
import { Connection, type Platform } from './connection';
import { commandDeadlineMs, exchange } from './exchange';
import { LineSync } from './line-sync';
import { JobQueue, type Priority } from './queue';
import { Traffic } from './traffic';

/** Modules have few connection slots, and the programming software needs one. */
const UNUSED_SOCKET_MS = 30_000;

export type RequestOptions = {
	priority: Priority;
	/** Heeded until the frame leaves; after that the reply is awaited. */
	cancellation?: Cancellation;
	/** Asked at the last moment before the frame would leave. */
	beforeSend?: () => Failure | null;
	/** A limit on queueing, connecting and asking together. */
	withinMs?: number;
};

export type Request<T> = RequestOptions & {
	station: number;
	command: Command<T>;
	timeoutMs: number;
};

export type Attempt<T> =
	| { ok: true; value: T; latencyMs: number }
	| { ok: false; error: Failure; sent: boolean; reusedSocket: boolean };

type Job = Request<unknown> & {
	endsAt: number;
	socketAtStart: Connection | null;
	settle(attempt: Attempt<unknown>): void;
};

/**
 * The one socket and the one queue of an Ethernet module. Connecting, the
 * loop-back and a request are each a turn, and the most urgent job gets the next.
 */
export class Channel {
	readonly traffic: Traffic;
	/** The station that last answered. */
	lastStation: number | null = null;
	private readonly queue = new JobQueue<Job>();
	private readonly lineSync: LineSync;
	private connection: Connection | null = null;
	private turn: Job | null = null;
	private scanReservation: Cancellation | null = null;
	private closesWhenIdle = false;
	private stopUnusedTimer: (() => void) | null = null;

	constructor(
		private readonly platform: Platform & { random(): number },
		private readonly endpoint: Endpoint,
	) {
		this.traffic = new Traffic(platform.clock);
		this.lineSync = new LineSync(() => platform.random());
	}

	private get socket(): Connection | null {
		return this.connection?.endedBy === null ? this.connection : null;
	}

	/** One try, with no retry. Never rejects. */
	request<T>(request: Request<T>): Promise<Attempt<T>> {
		const { clock } = this.platform;
		const { withinMs, cancellation } = request;
		return new Promise((resolve) => {
			const cleanUps: (() => void)[] = [];
			const job: Job = {
				...request,
				endsAt: clock.now() + (withinMs ?? Infinity),
				socketAtStart: this.socket,
				settle: (attempt) => {
					for (const cleanUp of cleanUps) cleanUp();
					resolve(attempt as Attempt<T>);
				},
			};
			const withdraw = (reason: Failure) => {
				this.drop(job, reason);
				this.advance();
			};
			this.queue.add(job);
			if (withinMs !== undefined) {
				// In its own turn a job runs out of time by itself, with the true cause.
				cleanUps.push(
					clock.after(
						withinMs,
						() => this.turn === job || withdraw({ code: 'moduleBusy' }),
					),
				);
			}
			if (cancellation) cleanUps.push(cancellation.onCancel(withdraw));
			this.advance();
		});
	}

	/** Keeps lower priorities off the wire between the steps of one command. */
	hold(priority: Priority): () => void {
		const release = this.queue.hold(priority);
		return () => {
			release();
			this.advance();
		};
	}

	closeSocket(reason: Failure): void {
		this.scanReservation?.cancel(reason);
		this.socket?.close(reason);
	}

	closeWhenIdle(): void {
		this.closesWhenIdle = true;
		this.advance();
	}

	/**
	 * Lets discovery dial an unused module. The loan is cancelled as soon as a
	 * job needs the module; the borrower cancels it when done.
	 */
	reserveForScan(): Cancellation | null {
		const isWorking = this.socket !== null && this.lastStation !== null;
		if (isWorking || this.turn || !this.queue.isIdle) return null;
		this.closeSocket({ code: 'moduleBusy' });
		this.lineSync.noteRequest();
		return (this.scanReservation = new Cancellation());
	}

	private drop(job: Job, error: Failure, reusedSocket = false): void {
		if (this.queue.remove(job))
			job.settle({ ok: false, error, sent: false, reusedSocket });
	}

	private advance(): void {
		if (this.turn) return;
		this.stopUnusedTimer?.();
		this.stopUnusedTimer = null;
		const job = this.queue.peek();
		if (job) {
			this.turn = job;
			void this.takeTurn(job).then(() => {
				this.turn = null;
				this.advance();
			});
		} else if (this.queue.isIdle) {
			const rest = () => this.socket?.close({ code: 'cancelled' });
			if (this.closesWhenIdle) rest();
			else if (this.socket)
				this.stopUnusedTimer = this.platform.clock.after(
					UNUSED_SOCKET_MS,
					rest,
				);
			this.closesWhenIdle = false;
		}
	}

	private async takeTurn(job: Job): Promise<void> {
		const { socket } = this;
		const objection = job.beforeSend?.();
		if (objection) return this.drop(job, objection);
		if (socket?.isProven) return this.ask(socket, job);

		const connection = socket ?? this.dial(job);
		await (socket ? this.prove(socket, job) : connection.opening);
		if (connection.endedBy)
			this.drop(job, connection.endedBy, connection === job.socketAtStart);
	}

	private limit(job: Job, ms: number): number {
		return Math.max(0, Math.min(ms, job.endsAt - this.platform.clock.now()));
	}

	private dial(job: Job): Connection {
		this.closeSocket({ code: 'moduleBusy' });
		if (this.connection) this.traffic.counts.reconnects++;
		this.connection = new Connection(
			this.platform,
			this.endpoint,
			this.limit(job, job.timeoutMs),
			this.traffic,
		);
		return this.connection;
	}

	private prove(connection: Connection, job: Job): Promise<void> {
		const limitMs = this.limit(job, Infinity);
		return this.lineSync.loopBack(
			connection,
			job.station,
			job.timeoutMs,
			limitMs,
		);
	}

	private async ask(connection: Connection, job: Job): Promise<void> {
		const { clock } = this.platform;
		this.queue.remove(job);
		const sentAt = clock.now();
		const timeoutMs = this.limit(
			job,
			commandDeadlineMs(job.timeoutMs, job.command),
		);
		this.lineSync.noteRequest();
		const reply = await exchange(
			connection,
			job.station,
			job.command,
			timeoutMs,
		);
		if (reply.ok || reply.error.code === 'plcError') {
			this.lastStation = job.station;
			this.lineSync.noteTrueReply();
		} else connection.close(reply.error);
		job.settle(
			reply.ok
				? { ...reply, latencyMs: clock.now() - sentAt }
				: { ...reply, reusedSocket: connection === job.socketAtStart },
		);
	}
}
