import type { Endpoint } from '@plc/fatek';
import { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import type { Platform } from './connection';
import { deadlineMs, isAnswered } from './exchange';
import { ForeignReplies } from './foreign-replies';
import { LineSync } from './line-sync';
import { isLoopBack, Nonces } from './nonces';
import { JobQueue, type Priority } from './queue';
import type { Attempt, Request } from './request';
import { Traffic } from './traffic';

/** Modules have few connection slots, and the programming software needs one. */
const UNUSED_SOCKET_MS = 30_000;

export type ChannelHost = Platform & {
	/** From 0 up to 1, for nonces. */
	random(): number;
	/** Gets what the app's callbacks throw, since the link has to carry on. */
	onError(error: unknown): void;
};

type Job = Request<unknown> & {
	endsAt: number;
	lineAtStart: LineSync | null;
	isInFlight: boolean;
	settle(attempt: Attempt<unknown>): void;
};

/**
 * The one socket and the one queue of an Ethernet module. Connecting, the
 * nonce and a request are each a turn, and the most urgent job gets the next.
 */
export class Channel {
	readonly traffic: Traffic;
	readonly foreign: ForeignReplies;
	readonly nonces: Nonces;
	/** The station that last answered. */
	lastStation: number | null = null;
	/** Fast polls wait until then, to leave half of the line to other clients. */
	restsUntil = 0;
	private readonly queue = new JobQueue<Job>();
	private latestLine: LineSync | null = null;
	private dials = 0;
	private turn: Job | null = null;
	private scanReservation: Cancellation | null = null;
	private closesWhenIdle = false;
	private stopUnusedTimer: (() => void) | null = null;

	constructor(
		private readonly host: ChannelHost,
		private readonly endpoint: Endpoint,
	) {
		this.traffic = new Traffic(host.clock, host.onError);
		this.foreign = new ForeignReplies(host.clock);
		this.nonces = new Nonces(() => host.random(), this.foreign);
	}

	private get line(): LineSync | null {
		return this.latestLine?.connection.endedBy === null
			? this.latestLine
			: null;
	}

	/** One try, with no retry. Never rejects. */
	request<T>(request: Request<T>): Promise<Attempt<T>> {
		const { clock } = this.host;
		const { withinMs, cancellation } = request;
		return new Promise((resolve) => {
			const cleanUps: (() => void)[] = [];
			const job: Job = {
				...request,
				endsAt: clock.now() + (withinMs ?? Infinity),
				lineAtStart: this.line,
				isInFlight: false,
				settle: (attempt) => {
					if (!this.queue.remove(job)) return;
					for (const cleanUp of cleanUps) cleanUp();
					resolve(attempt as Attempt<T>);
				},
			};
			const withdraw = (reason: Failure) => {
				if (!job.isInFlight) this.drop(job, reason);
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
		this.line?.connection.close(reason);
	}

	closeWhenIdle(): void {
		this.closesWhenIdle = true;
		this.advance();
	}

	/**
	 * Lets discovery dial an unused module. The reservation is cancelled as soon
	 * as a job needs the module, and by the scan when it is done.
	 */
	reserveForScan(): Cancellation | null {
		const isWorking = this.line !== null && this.lastStation !== null;
		if (isWorking || this.turn || !this.queue.isIdle) return null;
		this.closeSocket({ code: 'moduleBusy' });
		return (this.scanReservation = new Cancellation());
	}

	private drop(
		job: Job,
		error: Failure,
		excuse?: 'idleSocketClosed' | 'loopBackIgnored',
	): void {
		job.settle({
			ok: false,
			error,
			sent: job.isInFlight,
			excuse,
			latencyMs: 0,
			socket: null,
		});
	}

	private advance(): void {
		if (this.turn) return;
		this.stopUnusedTimer?.();
		this.stopUnusedTimer = null;
		const job = this.queue.peek();
		if (job) {
			this.turn = job;
			void this.takeTurn(job);
		} else if (this.queue.isIdle) {
			const close = () => this.line?.connection.close({ code: 'cancelled' });
			if (this.closesWhenIdle) close();
			else if (this.line)
				this.stopUnusedTimer = this.host.clock.after(UNUSED_SOCKET_MS, close);
			this.closesWhenIdle = false;
		}
	}

	private async takeTurn(job: Job): Promise<void> {
		try {
			await this.nextStep(job);
		} catch (error) {
			this.closeSocket({ code: 'internalError' });
			this.drop(job, { code: 'internalError' });
			this.host.onError(error);
		} finally {
			this.turn = null;
			this.advance();
		}
	}

	private async nextStep(job: Job): Promise<void> {
		const { line } = this;
		const objection = job.cancellation?.reason ?? job.beforeSend?.();
		if (objection) return this.drop(job, objection);
		if (line) {
			const needsNonce =
				!line.isSynced || (job.isChange && line.lastReplyFits(job));
			return needsNonce ? this.sync(line, job) : this.ask(line, job);
		}
		const failure = await this.dial(job).connection.opening;
		if (failure) this.drop(job, failure);
	}

	private timeLeft(job: Job): number {
		return Math.max(0, job.endsAt - this.host.clock.now());
	}

	private dial(job: Job): LineSync {
		this.closeSocket({ code: 'moduleBusy' });
		if (this.dials++ > 0) this.traffic.count('reconnects');
		const timeoutMs = Math.min(job.timeoutMs, this.timeLeft(job));
		return (this.latestLine = new LineSync(
			this.host,
			this.endpoint,
			timeoutMs,
			this.traffic,
			this.foreign,
		));
	}

	private async sync(line: LineSync, job: Job): Promise<void> {
		const { nonces } = this;
		const { station } = job;
		const nonce = nonces.next(station);
		const mayBeIgnored = isLoopBack(nonce) && nonces.isUntried(station);
		// A job with a time limit keeps half of it for the other kind of nonce.
		const limitMs = this.timeLeft(job) / (mayBeIgnored ? 2 : 1);
		const reply = await line.ask(
			station,
			nonce,
			Math.min(deadlineMs(job.timeoutMs, nonce), limitMs),
		);
		nonces.noteResult(station, nonce, reply);
		if (reply.ok) return;
		const { error } = reply;
		if (error.code === 'plcError' && isLoopBack(nonce)) return;

		line.connection.close(error);
		if (error.code !== 'silent' && error.code !== 'damaged')
			return this.drop(job, error, this.excuseFor(error, line, job));
		this.drop(job, error, mayBeIgnored ? 'loopBackIgnored' : undefined);
	}

	private async ask(line: LineSync, job: Job): Promise<void> {
		const { clock } = this.host;
		const sentAt = clock.now();
		const timeoutMs = Math.min(
			deadlineMs(job.timeoutMs, job.command),
			this.timeLeft(job),
		);
		job.isInFlight = true;
		this.nonces.noteUsed(job.command);
		const reply = await line.ask(job.station, job.command, timeoutMs);
		const latencyMs = clock.now() - sentAt;
		if (isAnswered(reply)) {
			this.lastStation = job.station;
			job.onLineTime?.(latencyMs);
			// The job stays at the head of the queue, so its next reply is right even if one behind.
			if (line.mayBeOneBehind && job.isNew?.(reply))
				return void (job.isInFlight = false);
		}
		const socket = line === this.line ? this.dials : null;
		job.settle({
			...reply,
			...(!reply.ok && { excuse: this.excuseFor(reply.error, line, job) }),
			latencyMs,
			socket,
			suspectFrames: line.suspectFramesAtLastReply,
		});
	}

	private excuseFor({ code }: Failure, line: LineSync, job: Job) {
		return code === 'connectionClosed' && line === job.lineAtStart
			? ('idleSocketClosed' as const)
			: undefined;
	}
}
