import { loopBack, readInputs, type Command } from '@plc/fatek';
import type { ForeignReplies } from './foreign-replies';

/** Short reads of points are common, so nonces keep clear of their lengths. */
const FEWEST_POINTS = 33;
const POINT_COUNTS = 128;

/** A station that has echoed is most likely just off, so it seldom gets the other nonce. */
const TRIES_PER_FALLBACK = { unknown: 2, loopBack: 4 };

type Method = 'loopBack' | 'points';
type Support = { works: Method | 'unknown'; misses: number };

export const isLoopBack = ({ code }: Command<unknown>) => code === '4E';

/** Makes requests whose replies nothing else resembles, and learns which kind each station of a module answers. */
export class Nonces {
	private readonly stations = new Map<number, Support>();
	private pointsSerial: number;

	constructor(
		private readonly random: () => number,
		private readonly foreign: ForeignReplies,
	) {
		this.pointsSerial = Math.floor(random() * POINT_COUNTS);
	}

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

	noteAnswer(station: number, nonce: Command<unknown>): void {
		const hasEchoed =
			isLoopBack(nonce) || this.supportOf(station).works === 'loopBack';
		this.stations.set(station, {
			works: hasEchoed ? 'loopBack' : 'points',
			misses: 0,
		});
	}

	noteRefusedLoopBack(station: number): void {
		this.stations.set(station, { works: 'points', misses: 0 });
	}

	noteSilence(station: number): void {
		const { works, misses } = this.supportOf(station);
		this.stations.set(station, { works, misses: misses + 1 });
	}

	private supportOf(station: number): Support {
		return this.stations.get(station) ?? { works: 'unknown', misses: 0 };
	}

	/** Counts go round in turn, so that none is that of a recent nonce. */
	private nextRead(station: number): Command<unknown> {
		const read = readInputs(
			FEWEST_POINTS + (this.pointsSerial++ % POINT_COUNTS),
		);
		return this.foreign.resemble(station, read) ? this.nextRead(station) : read;
	}
}
