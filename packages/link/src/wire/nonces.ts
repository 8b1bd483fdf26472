import { loopBack, readInputs, type Command, type Result } from '@plc/fatek';
import type { Failure } from '../failure';
import type { ForeignReplies } from './foreign-replies';

/** Reads of fewer points are common. */
const FEWEST_POINTS = 5;
/** A search starts at one of this many counts, so that two launches differ. */
const FIRST_COUNTS = 8;
const COUNTS_REMEMBERED = 16;

/** A station that has echoed is most likely just off, so it seldom gets the other nonce. */
const TRIES_PER_FALLBACK = { unknown: 2, loopBack: 4 };

type Method = 'loopBack' | 'points';
type Support = { works: Method | 'unknown'; misses: number };

export const isLoopBack = ({ code }: Command<unknown>) => code === '4E';

/** Makes requests whose replies nothing else resembles, and learns which kind each station of a module answers. */
export class Nonces {
	private readonly stations = new Map<number, Support>();
	/** Of the latest reads of points, nonces or not. Oldest first. */
	private recentCounts: number[] = [];

	constructor(
		private readonly random: () => number,
		private readonly foreign: ForeignReplies,
	) {}

	/** Whether silence may only mean that the module ignores 4E. */
	isUntried(station: number): boolean {
		return this.supportOf(station).works === 'unknown';
	}

	next(station: number): Command<unknown> {
		const { works, misses } = this.supportOf(station);
		const usesPoints =
			works === 'points' || (misses + 1) % TRIES_PER_FALLBACK[works] === 0;
		return usesPoints
			? this.nextRead(station)
			: loopBack(Math.floor(this.random() * 2 ** 32));
	}

	noteUsed({ code, replyLength }: Command<unknown>): void {
		if (code !== '44') return;
		const others = this.recentCounts.filter((count) => count !== replyLength);
		this.recentCounts = [...others, replyLength].slice(-COUNTS_REMEMBERED);
	}

	noteResult(
		station: number,
		nonce: Command<unknown>,
		reply: Result<unknown, Failure>,
	): void {
		const { works, misses } = this.supportOf(station);
		const learn = (method: Support['works']) =>
			this.stations.set(station, { works: method, misses: 0 });
		const code = reply.ok ? null : reply.error.code;
		if (code === 'silent' || code === 'damaged')
			this.stations.set(station, { works, misses: misses + 1 });
		else if (code === 'plcError' && isLoopBack(nonce)) learn('points');
		else if (reply.ok && isLoopBack(nonce)) learn('loopBack');
		// A station that used to echo has either just come back, or been replaced by one that does not.
		else if (reply.ok) learn(works === 'loopBack' ? 'unknown' : 'points');
	}

	private supportOf(station: number): Support {
		return this.stations.get(station) ?? { works: 'unknown', misses: 0 };
	}

	/** The shortest read whose reply is unlike any that may be about. A long one seldom fits between an HMI's polls. */
	private nextRead(station: number): Command<unknown> {
		let count = FEWEST_POINTS + Math.floor(this.random() * FIRST_COUNTS);
		while (
			this.recentCounts.includes(count) ||
			this.foreign.resemble(station, readInputs(count))
		)
			count++;
		const read = readInputs(count);
		this.noteUsed(read);
		return read;
	}
}
