import { answersLoopBack, loopBackFrame, toHex } from '@plc/fatek';
import type { TransportError } from '../ports';
import type { Connection } from './connection';
import { deadlineMs } from './exchange';

/** Loop-backs by station, since a refusal names the station that gave it. */
type Counts = Map<number, number>;

const add = (counts: Counts, station: number, amount: number) =>
	counts.set(station, (counts.get(station) ?? 0) + amount);

/**
 * The loop-backs of one module. An echo carries its nonce, but a refusal does
 * not: it may be left from an earlier socket, with a late data reply behind it.
 * The line keeps its order, so one more refusal than can be left is proof.
 */
export class LineSync {
	private readonly unanswered: Counts = new Map();
	private aheadOfData: Counts = new Map();

	constructor(private readonly random: () => number) {}

	/** Anything but a loop-back is about to leave, on any socket to this module. */
	noteRequest(): void {
		this.aheadOfData = new Map(this.unanswered);
	}

	/** Whatever was asked before this has been answered or lost. */
	noteTrueReply(): void {
		this.unanswered.clear();
		this.aheadOfData.clear();
	}

	/** One loop-back, after which the socket is proven, ended, or needs another. */
	async loopBack(
		connection: Connection,
		station: number,
		timeoutMs: number,
		limitMs: number,
	): Promise<void> {
		const text = `0${toHex(Math.floor(this.random() * 2 ** 32), 8)}`;
		const frame = loopBackFrame(station, text);
		let sawDamage = false;
		const accepts = (reply: string) => {
			if (!answersLoopBack(reply, station, text)) {
				sawDamage = true;
				return false;
			}
			if (reply.length === frame.length) this.noteTrueReply();
			else add(this.unanswered, station, -1);
			if (this.aheadOfData.get(station)) add(this.aheadOfData, station, -1);
			else connection.markProven(reply);
			return true;
		};
		add(this.unanswered, station, 1);
		await connection
			.sendAndMatch(
				frame,
				Math.min(limitMs, deadlineMs(timeoutMs, 2 * frame.length)),
				accepts,
			)
			// Something that talks but never echoes is not a silent station.
			.catch(({ failure }: TransportError) =>
				connection.close(
					sawDamage ? { code: 'damaged', damage: 'framing' } : failure,
				),
			);
	}
}
