import type { Command, Result } from '@plc/fatek';
import type { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import type { Priority } from './queue';

export type RequestOptions = {
	priority: Priority;
	/** Heeded until the frame leaves; after that the reply is awaited. */
	cancellation?: Cancellation;
	/** Asked at the last moment. A failure keeps the frame from leaving. */
	beforeSend?: () => Failure | null;
	/** A limit on queueing, connecting and asking together. */
	withinMs?: number;
	/** It is sent once, so a copy of the reply before must not be able to pass for its own. */
	isChange?: boolean;
	/** Told how long each answered exchange kept the line. */
	onLineTime?(ms: number): void;
};

export type Request<T> = RequestOptions & {
	station: number;
	command: Command<T>;
	timeoutMs: number;
	/** For reads: a new value that may be the previous reply's copy is read again. */
	isNew?(reply: Result<T, Failure>): boolean;
};

/** How one try of a request ended. */
export type Attempt<T> = (
	| { ok: true; value: T }
	| {
			ok: false;
			error: Failure;
			sent: boolean;
			/** Why the failure may say nothing about the PLC. */
			excuse?: 'idleSocketClosed' | 'loopBackIgnored';
	  }
) & {
	latencyMs: number;
	/** Numbers the socket that gave the answer. Null if there was none, or the socket did not outlive it. */
	socket: number | null;
	/** The socket's `suspectFrames` as the answer came. */
	suspectFrames?: number;
};
