import { answersLoopBack, loopBackFrame, toHex } from '@plc/fatek';
import type { TransportError } from '../ports';
import type { Connection } from './connection';
import { deadlineMs } from './exchange';

/**
 * The loop-backs of one module. An echo carries its nonce, but a refusal does
 * not: it may be left from an earlier socket, with a late data reply behind it.
 * The line keeps its order, so one more refusal than can be left is proof.
 */
export class Prover {
	private unanswered = 0;
	private aheadOfData = 0;

	constructor(private readonly random: () => number) {}

	noteRequest(): void {
		this.aheadOfData = this.unanswered;
	}

	/** Whatever was asked before this has been answered or lost. */
	noteTrueReply(): void {
		this.unanswered = this.aheadOfData = 0;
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
			else this.unanswered--;
			if (this.aheadOfData > 0) this.aheadOfData--;
			else connection.markProven(reply);
			return true;
		};
		this.unanswered++;
		await connection
			.sift(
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
