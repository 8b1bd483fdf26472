import { FrameSplitter, STX, type Endpoint } from '@plc/fatek';
import type { Failure } from '../failure';
import {
	TransportError,
	type Clock,
	type Dial,
	type PlcTransport,
	type RawSocket,
} from '../ports';
import type { Traffic } from './traffic';

export type Platform = { dial: Dial; clock: Clock };

type Waiter = {
	request: string;
	isReply(frame: string): boolean;
	resolve(frame: string): void;
	reject(failure: Failure): void;
};

type Observers = {
	traffic?: Traffic;
	/** Gets every frame, and every run of noise, that no request took as its reply. */
	onStray?(piece: string): void;
};

/** One socket, from dialling to its end. It cuts the bytes into frames and hands each to the waiting request. */
export class Connection implements PlcTransport {
	/** Null once open, or else why it never opened. */
	readonly opening: Promise<Failure | null>;
	private readonly socket: RawSocket | undefined;
	private readonly splitter = new FrameSplitter();
	private settleOpening: (failure: Failure | null) => void = () => undefined;
	private waiter: Waiter | null = null;
	private ending: Failure | null = null;
	/** A frame that began before the request left cannot be its reply. */
	private beganEarly = false;

	constructor(
		private readonly platform: Platform,
		endpoint: Endpoint,
		timeoutMs: number,
		private readonly observers: Observers = {},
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

	/** Silence leaves the socket open, because a scan goes on to the next station. */
	send(
		frame: string,
		timeoutMs: number,
		isReply: Waiter['isReply'] = () => true,
	): Promise<string> {
		return new Promise((resolve, reject) => {
			const sent = this.write(frame);
			if (this.ending) return reject(new TransportError(this.ending, sent));

			const stopTimer = this.platform.clock.after(timeoutMs, () =>
				waiter.reject({ code: 'silent' }),
			);
			const finish = () => {
				stopTimer();
				this.waiter = null;
			};
			const waiter: Waiter = {
				request: frame,
				isReply,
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

	close(reason: Failure): void {
		if (this.ending) return;
		this.ending = reason;
		this.settleOpening(reason);
		this.waiter?.reject(reason);
		if (reason.code === 'damaged') this.observers.traffic?.count('badFrames');
		if (reason.code === 'silent') this.observers.traffic?.count('timeouts');
		try {
			this.socket?.close();
		} catch {
			// The socket is given up either way.
		}
	}

	/** Whether the frame may have left, even if the socket ended as it did. */
	private write(frame: string): boolean {
		if (this.ending) return false;
		this.beganEarly = this.splitter.unfinished !== '';
		try {
			this.socket?.write(frame);
		} catch {
			this.close({ code: 'connectionClosed' });
			return false;
		}
		this.observers.traffic?.record('sent', frame);
		return true;
	}

	private receive(chunk: string): void {
		for (const piece of this.splitter.push(chunk)) {
			const start = Math.max(0, piece.lastIndexOf(STX));
			if (start > 0) this.passOver(piece.slice(0, start));
			const frame = piece.slice(start);
			const mayBeReply = start > 0 || !this.beganEarly;
			this.beganEarly = false;
			const asker =
				mayBeReply && this.waiter?.isReply(frame) ? this.waiter : null;
			this.observers.traffic?.record('received', piece, asker?.request);
			if (asker) asker.resolve(frame);
			else this.passOver(frame);
		}
		const { unfinished } = this.splitter;
		if (!this.waiter && unfinished && !unfinished.startsWith(STX))
			this.passOver(unfinished);
	}

	private passOver(piece: string): void {
		if (!this.ending) this.observers.onStray?.(piece);
	}
}
