import { FrameSplitter, STX } from '@plc/fatek';
import type { Failure } from '../failure';
import {
	TransportError,
	type Clock,
	type Dial,
	type Endpoint,
	type PlcTransport,
	type RawSocket,
} from '../ports';
import type { Traffic } from './traffic';

export type Platform = { dial: Dial; clock: Clock };

type Waiter = {
	/** Set while everything but one awaited frame is thrown away. */
	accepts: ((frame: string) => boolean) | null;
	resolve(frame: string): void;
	reject(failure: Failure): void;
};

const UNASKED: Failure = { code: 'damaged', damage: 'framing' };

/**
 * One socket, from dialling to its end. A reply names no request, so once
 * the socket is proven, any doubt about what the next bytes answer ends it.
 */
export class Connection implements PlcTransport {
	/** Null once open, or else why it never opened. */
	readonly opening: Promise<Failure | null>;
	private readonly socket: RawSocket | undefined;
	private readonly splitter = new FrameSplitter();
	private settleOpening: (failure: Failure | null) => void = () => undefined;
	private waiter: Waiter | null = null;
	private echo: string | null = null;
	private ending: Failure | null = null;

	constructor(
		private readonly platform: Platform,
		endpoint: Endpoint,
		timeoutMs: number,
		private readonly traffic?: Traffic,
	) {
		const stopTimer = platform.clock.after(timeoutMs, () =>
			this.close({ code: 'noAnswer' }),
		);
		this.opening = new Promise((resolve) => {
			this.settleOpening = (failure) => {
				stopTimer();
				resolve(failure);
			};
		});
		const { host, port } = endpoint;
		try {
			this.socket = platform.dial({ host, port }, timeoutMs, {
				onOpen: () => this.settleOpening(null),
				onData: (chunk) => this.receive(chunk),
				onEnd: (failure) => this.close(failure),
			});
		} catch {
			this.close({ code: 'noNetwork' });
		}
	}

	get endedBy(): Failure | null {
		return this.ending;
	}

	get isProven(): boolean {
		return this.echo !== null;
	}

	send(frame: string, timeoutMs: number): Promise<string> {
		return this.request(frame, timeoutMs, null);
	}

	/** Throws away frames until one is accepted. Silence leaves the socket open. */
	sendAndMatch(
		frame: string,
		timeoutMs: number,
		accepts: (frame: string) => boolean,
	): Promise<string> {
		return this.request(frame, timeoutMs, accepts);
	}

	/** After the echo, nothing left over from an earlier socket can still arrive. */
	markProven(echo: string): void {
		this.echo = echo;
	}

	close(reason: Failure): void {
		if (this.ending) return;
		this.ending = reason;
		this.socket?.close();
		if (this.traffic && reason.code === 'damaged')
			this.traffic.counts.badFrames++;
		if (this.traffic && reason.code === 'silent')
			this.traffic.counts.timeouts++;
		this.settleOpening(reason);
		this.waiter?.reject(reason);
	}

	private request(
		frame: string,
		timeoutMs: number,
		accepts: Waiter['accepts'],
	): Promise<string> {
		return new Promise((resolve, reject) => {
			const sent = this.write(frame);
			if (this.ending) return reject(new TransportError(this.ending, sent));

			const stopTimer = this.platform.clock.after(timeoutMs, () =>
				accepts
					? waiter.reject({ code: 'silent' })
					: this.close({ code: 'silent' }),
			);
			const finish = () => {
				stopTimer();
				this.waiter = null;
			};
			const waiter: Waiter = {
				accepts,
				resolve: (reply) => {
					finish();
					resolve(reply);
				},
				reject: (failure) => {
					finish();
					reject(new TransportError(failure, true));
				},
			};
			this.waiter = waiter;
		});
	}

	/** Whether the frame may have left, even if the socket ended as it did. */
	private write(frame: string): boolean {
		if (this.ending) return false;
		try {
			this.socket?.write(frame);
		} catch {
			this.close({ code: 'connectionClosed' });
			return false;
		}
		this.traffic?.record('sent', frame);
		return true;
	}

	private receive(chunk: string): void {
		const pieces = this.splitter.push(chunk);
		for (const piece of pieces) this.traffic?.record('received', piece);

		let sifted = 0;
		while (!this.isProven && sifted < pieces.length) {
			const piece = pieces[sifted++] as string;
			const frame = piece.slice(Math.max(0, piece.lastIndexOf(STX)));
			if (this.waiter?.accepts?.(frame)) this.waiter.resolve(frame);
		}
		// A second copy of the echo cannot pass as data, so it does no harm.
		if (this.isProven)
			this.deliver(pieces.slice(sifted).filter((piece) => piece !== this.echo));
	}

	private deliver([reply, ...extra]: string[]): void {
		const { waiter } = this;
		const hasPartial = !this.splitter.isEmpty;
		if (reply === undefined) {
			if (hasPartial && !waiter) this.close(UNASKED);
			return;
		}
		// With anything but copies behind it, this frame may not be the reply.
		const isAlone = !hasPartial && extra.every((piece) => piece === reply);
		if (isAlone) waiter?.resolve(reply);
		if (!waiter || !isAlone || extra.length > 0) this.close(UNASKED);
	}
}
