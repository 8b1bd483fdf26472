import type { RegisterRef } from './address';
import { exchangeBytes } from './command';
import { lineTimeMs } from './frame';
import { MIXED_UNITS, mixedRead, payloadBytes, unitsOf } from './read-commands';
import { optionsAt, type ReadOption } from './read-options';
import type { AddressRange } from './read-ranges';

/** A source, and the refs that it was chosen for. */
export type ChosenRead = { option: ReadOption; refs: RegisterRef[] };

/** The wait for a PLC scan and the network, in each exchange. */
const TURNAROUND_MS = 10;
const USUAL_BAUD = 115_200;

// The search counts in bytes, with the turnaround as the bytes that it could carry.
const TURNAROUND_BYTES = TURNAROUND_MS / lineTimeMs(1, USUAL_BAUD);
const FRAME_COST = TURNAROUND_BYTES + exchangeBytes(mixedRead([]));

/** A way to read all refs up to some point, linked from its last source back. */
type Path = {
	cost: number;
	/** Units left in the mixed reads that are already paid for. */
	spare: number;
	last: { option: ReadOption; before: Path } | null;
};

/**
 * Drops each path that another matches on both cost and spare units, or beats
 * by more than spare units can ever save. The cheapest comes last.
 */
function worthExtending(bySpare: readonly (Path | undefined)[]): Path[] {
	const paths: Path[] = [];
	let lowest = Infinity;
	for (let spare = bySpare.length - 1; spare >= 0; spare--) {
		const path = bySpare[spare];
		if (!path || path.cost >= lowest) continue;
		lowest = path.cost;
		paths.push(path);
	}
	return paths.filter(({ cost }) => cost < lowest + FRAME_COST);
}

function extend(paths: readonly Path[], option: ReadOption, bySpare: Path[]) {
	const { first, count } = option;
	const units = count === 1 ? unitsOf(first.width) : 0;
	const price = payloadBytes(first, count) + (count > 1 ? FRAME_COST : 0);
	for (const before of paths) {
		const newFrames = Number(units > before.spare);
		const spare = before.spare - units + newFrames * MIXED_UNITS;
		const cost = before.cost + price + newFrames * FRAME_COST;
		if (cost < (bySpare[spare]?.cost ?? Infinity))
			bySpare[spare] = { cost, spare, last: { option, before } };
	}
}

/**
 * The sources that read every stretch soonest: a shortest path through the
 * refs, which keeps one path for each number of spare units at each ref.
 *
 * A slower line cannot make the result worse than plain mixed reads: blocks
 * save an exchange only by replacing over 64 units each, and then bytes too.
 */
export function chooseReads(ranges: readonly AddressRange[]): ChosenRead[] {
	const refs = ranges.flatMap((range) => range.refs);
	const reaching: Path[][] = [[{ cost: 0, spare: 0, last: null }]];
	let position = 0;
	for (const range of ranges) {
		for (let start = 0; start < range.refs.length; start++, position++) {
			const paths = worthExtending(reaching[position] as Path[]);
			for (const option of optionsAt(range, start)) {
				extend(paths, option, (reaching[position + option.serves] ??= []));
			}
		}
	}

	const choices: ChosenRead[] = [];
	const cheapest = worthExtending(reaching[position] as Path[]).pop() as Path;
	for (let step = cheapest.last; step; step = step.before.last) {
		const { option } = step;
		choices.push({ option, refs: refs.splice(-option.serves) });
	}
	return choices.reverse();
}
