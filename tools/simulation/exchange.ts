import { ETX, STX } from '@plc/fatek';
import type { SeenRequest } from '@plc/stand-in';
import { KEEPS_LRC } from './faults';

const FRAME = new RegExp(`${STX}[^${STX}${ETX}]*${ETX}`, 'g');

/** One frame that the link wrote, and what became of it at both ends. */
export class Exchange {
	readonly station: number;
	readonly code: string;
	readonly data: string;
	/** Null until it reaches the module. */
	request: SeenRequest | null = null;
	/** The true values that it asked for, by key, once the PLC has answered. */
	readonly values = new Map<string, number>();
	/** The bytes that reached the link between this frame and its next. */
	received = '';
	/** On the same socket. */
	next: Exchange | null = null;

	constructor(
		readonly socket: number,
		readonly frame: string,
		readonly sentAt: number,
		readonly previous: Exchange | null,
	) {
		if (previous) previous.next = this;
		this.station = parseInt(frame.slice(1, 3), 16);
		this.code = frame.slice(3, 5);
		this.data = frame.slice(5, -3);
	}

	get wasExecuted(): boolean {
		return this.request?.reply?.charAt(5) === '0';
	}

	get wasCorrupted(): boolean {
		const reply = this.request?.reply;
		return (
			this.request?.fault === KEEPS_LRC &&
			!!reply &&
			!this.received.includes(reply)
		);
	}

	/** The whole frames in `received`. */
	get frames(): string[] {
		return this.received.match(FRAME) ?? [];
	}

	/** The frames that have its station and command, whoever asked for them. */
	get fittingFrames(): string[] {
		const start = this.frame.slice(0, 5);
		return this.frames.filter((frame) => frame.startsWith(start));
	}

	/** Whether nothing of its true reply has reached the link, or still can. */
	get wasReplyLost(): boolean {
		const reply = this.request?.reply;
		if (reply && this.receivedSince().includes(reply.slice(0, -3)))
			return false;
		return (
			!reply || this.request?.fault?.kind === 'loseReply' || this.wasOvertaken
		);
	}

	/** Whether it got the true reply of the exchange before. */
	get isOneBehind(): boolean {
		return this.fittingFrames.includes(this.previous?.request?.reply ?? '');
	}

	/** Whether the PLC's answer to it has reached the link whole, however late. */
	get wasReplyReceived(): boolean {
		const reply = this.request?.reply;
		return !!reply && this.receivedSince().includes(reply);
	}

	private get wasOvertaken(): boolean {
		const { next } = this;
		return next !== null && (next.wasReplyReceived || next.wasOvertaken);
	}

	private receivedSince(): string {
		return this.received + (this.next?.receivedSince() ?? '');
	}
}
