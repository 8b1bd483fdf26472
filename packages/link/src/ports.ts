import type { Endpoint } from '@plc/fatek';
import type { Failure, SocketFailure } from './failure';

export type { Endpoint };

export type SocketEvents = {
	onOpen(): void;
	/** Bytes as latin1 text, in pieces of any size. */
	onData(chunk: string): void;
	/** The socket could not open, or has ended. Nothing follows. */
	onEnd(failure: SocketFailure): void;
};

export type RawSocket = {
	/** Called only between `onOpen` and the end. Throws only if nothing left. */
	write(text: string): void;
	/**
	 * Resets the connection, so that bytes not yet acknowledged are never delivered.
	 * Safe at any time and more than once. No event follows.
	 */
	close(): void;
};

/**
 * Starts a TCP connection: the one thing that each platform supplies.
 * No event comes before it returns. The link keeps its own deadline;
 * `timeoutMs` is for releasing what the platform holds for the attempt.
 */
export type Dial = (
	endpoint: Endpoint,
	timeoutMs: number,
	events: SocketEvents,
) => RawSocket;

export type Clock = {
	/** Milliseconds that only ever go forward. */
	now(): number;
	/** Milliseconds since 1970, by the device's settable clock. */
	wallTime(): number;
	/** Returns the function that cancels the timer. */
	after(ms: number, callback: () => void): () => void;
};

export interface PlcTransport {
	/**
	 * Gives the reply frame, unchecked. Rejects only with a `TransportError`.
	 * A transport that also carries other frames passes over those that fail `isReply`.
	 */
	send(
		frame: string,
		timeoutMs: number,
		isReply?: (frame: string) => boolean,
	): Promise<string>;
}

export class TransportError extends Error {
	constructor(
		readonly failure: Failure,
		/** Whether the frame left the device. */
		readonly sent: boolean,
	) {
		super(failure.code);
	}
}
