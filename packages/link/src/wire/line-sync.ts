import {
	decodeFrame,
	readReply,
	readStatus,
	type Command,
	type Endpoint,
} from '@plc/fatek';
import type { Failure } from '../failure';
import { Connection, type Platform } from './connection';
import { exchange, isAnswered, type Exchanged } from './exchange';
import type { ForeignReplies } from './foreign-replies';
import type { Traffic } from './traffic';

/** After someone else's frame, the app's own reply needs at most a full frame's time at 9,600 baud. */
const OWN_REPLY_MS = 700;

const UNASKED: Failure = { code: 'damaged', damage: 'framing' };

type Question = { station: number; command: Command<unknown> };

/** The exchange in flight, with the foreign frames that have come ahead of its reply. */
type InFlight = Question & {
	strays: number;
	damage: Failure | null;
	stopTimer?(): void;
};

type Answered = Question & {
	reply: string;
	/** The reply may be the second copy of an earlier one, or follow such a copy. */
	mayBeBehind: boolean;
	/** If so, it would belong to a different request. */
	mayBeMisplaced: boolean;
	suspectFrames: number;
};

function damageIn(
	frame: string,
	{ station, command }: Question,
): Failure | null {
	const reply = readReply(frame, station, command);
	return !reply.ok && reply.error.code === 'damaged' ? reply.error : null;
}

const isSameRequest = (one: Question, other: Question) =>
	one.station === other.station &&
	one.command.code === other.command.code &&
	one.command.data === other.command.data;

/**
 * Matches the replies on one socket to its requests. A Fatek reply names no
 * request, so a frame that nobody expected ends the socket, unless the module is
 * known to be shared.
 */
export class LineSync {
	readonly connection: Connection;
	/** A nonce has returned, so nothing left from an earlier socket can still arrive. */
	private synced = false;
	private inFlight: InFlight | null = null;
	private last: Answered | null = null;
	/** Stray frames that may have been a true reply, whose place a false one took. */
	private suspectFrames = 0;

	constructor(
		private readonly platform: Platform,
		endpoint: Endpoint,
		timeoutMs: number,
		traffic: Traffic,
		private readonly foreign: ForeignReplies,
	) {
		this.connection = new Connection(platform, endpoint, timeoutMs, {
			traffic,
			onStray: (piece) => this.onStray(piece),
		});
	}

	get isSynced(): boolean {
		return this.synced;
	}

	/** Whether the last reply may be the previous request's, sent twice. Asking again settles it. */
	get mayBeOneBehind(): boolean {
		return this.last?.mayBeMisplaced ?? false;
	}

	get suspectFramesAtLastReply(): number | undefined {
		return this.last?.suspectFrames;
	}

	lastReplyFits(question: Question): boolean {
		return this.last !== null && !damageIn(this.last.reply, question);
	}

	/** Until the socket is synced, `command` must be a nonce. Anything but an answer ends the socket. */
	async ask<T>(
		station: number,
		command: Command<T>,
		timeoutMs: number,
	): Promise<Exchanged<T>> {
		const question: InFlight = { station, command, strays: 0, damage: null };
		this.inFlight = question;
		const reply = await exchange(
			this.connection,
			station,
			command,
			timeoutMs,
			(frame) => this.accept(frame, question),
		);
		this.inFlight = null;
		question.stopTimer?.();
		if (reply.ok || isAnswered(reply)) {
			if (question.strays > 0) this.onExtraFrames(question.strays);
			return reply;
		}
		// Something that talks but never answers is not a silent station.
		const error =
			reply.error.code === 'silent'
				? (question.damage ?? reply.error)
				: reply.error;
		this.connection.close(error);
		return { ...reply, error };
	}

	/** Runs as the frame arrives, because the next frame may be in the same chunk. */
	private accept(reply: string, question: Question): boolean {
		if (damageIn(reply, question)) return false;
		const { last, suspectFrames } = this;
		const { station, command } = question;
		const mayBeBehind =
			last !== null &&
			(reply === last.reply || (last.mayBeBehind && !damageIn(reply, last)));
		const mayBeMisplaced = mayBeBehind && !isSameRequest(question, last);
		this.last = {
			station,
			command,
			reply,
			mayBeBehind,
			mayBeMisplaced,
			suspectFrames,
		};
		// All refusals look alike, so one may be left from an earlier socket.
		this.synced ||= readReply(reply, station, command).ok;
		this.inFlight = null;
		return true;
	}

	private onStray(piece: string): void {
		const { foreign, inFlight, last } = this;
		const frame = decodeFrame(piece);
		if (!frame.ok || (last && !damageIn(piece, last))) this.suspectFrames++;
		// A copy of the last reply bears that reply out, but the ones before it may have been one behind.
		if (piece === last?.reply) {
			last.suspectFrames = this.suspectFrames;
			// Another client's status reply is the same bytes, and could pass for a check.
			if (frame.ok && frame.value.code === readStatus.code)
				foreign.noteShape(frame.value);
			return;
		}
		// A late echo is the app's own, and can pass for nothing.
		if (frame.ok && frame.value.code !== '4E') foreign.noteShape(frame.value);
		if (foreign.isShared) return;

		const damage = (inFlight && damageIn(piece, inFlight)) ?? UNASKED;
		if (inFlight) inFlight.damage ??= damage;
		if (!this.synced) return;
		if (!frame.ok) return this.connection.close(damage);
		if (!inFlight) return this.onExtraFrames(1);
		// Only the app's own reply, arriving too, shows that this one was someone else's.
		inFlight.strays++;
		inFlight.stopTimer ??= this.platform.clock.after(OWN_REPLY_MS, () =>
			this.connection.close(damage),
		);
	}

	private onExtraFrames(frames: number): void {
		this.foreign.countExtra(frames);
		this.connection.close(UNASKED);
	}
}
