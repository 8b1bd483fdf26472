import { refKey, type Aspect, type RegisterRef } from './address';
import type { Command } from './command';
import {
	blockRead,
	mapValues,
	MIXED_UNITS,
	mixedRead,
	unitsOf,
	type Avoid,
	type ReadExchange,
} from './read-commands';
import { chooseReads, type ChosenRead } from './read-search';
import { planFlagRead } from './read-flags';
import { crossesBanks, planPlainRead } from './read-plain';
import { valueIn } from './read-options';
import { rangesOf } from './read-ranges';

export type { ReadExchange };
export { MOST_AVOIDED } from './read-commands';

export type PlanOptions = {
	/** Touch no address but those asked for, for a PLC that refuses some. */
	exact?: boolean;
	aspect?: Aspect;
	/** Reads to avoid, because another client's replies look like theirs. */
	avoid?: Avoid;
};

/** `read` gives one block's items, or one item for each choice. */
function exchangeFor(
	choices: readonly ChosenRead[],
	read: Command<number[]>,
): ReadExchange {
	return {
		refs: choices.flatMap(({ refs }) => refs),
		command: mapValues(read, (items) =>
			choices.flatMap(({ option, refs }, offset) =>
				refs.map((ref) => valueIn(items, offset, option.first, ref)),
			),
		),
	};
}

const unitsIn = ({ option }: ChosenRead) => unitsOf(option.first.width);

/** Double words go first, so that no frame but the last has a unit to spare. */
function packMixed(items: readonly ChosenRead[]): ChosenRead[][] {
	const frames: ChosenRead[][] = [];
	let units = 0;
	for (const item of [...items].sort((a, b) => unitsIn(b) - unitsIn(a))) {
		(frames[Math.floor(units / MIXED_UNITS)] ??= []).push(item);
		units += unitsIn(item);
	}
	return frames;
}

function planQuickest(refs: RegisterRef[], exact: boolean): ReadExchange[] {
	const reads = chooseReads(rangesOf(refs, exact));
	const blocks = reads.filter(({ option }) => option.count > 1);
	const items = reads.filter(({ option }) => option.count === 1);
	return [
		...blocks.map((block) =>
			exchangeFor([block], blockRead(block.option.first, block.option.count)),
		),
		...packMixed(items).map((frame) =>
			exchangeFor(frame, mixedRead(frame.map(({ option }) => option.first))),
		),
	];
}

/** Each distinct ref is in exactly one exchange. */
export function planRead(
	refs: readonly RegisterRef[],
	{ exact = false, aspect = 'value', avoid = () => false }: PlanOptions = {},
): ReadExchange[] {
	const distinct = [...new Map(refs.map((ref) => [refKey(ref), ref])).values()];
	if (aspect !== 'value') return planFlagRead(distinct, aspect, avoid);
	const quickest = planQuickest(
		distinct.filter((ref) => !crossesBanks(ref)),
		exact,
	);
	return [
		...quickest.flatMap((exchange) =>
			avoid(exchange.command)
				? planPlainRead(exchange.refs, avoid)
				: [exchange],
		),
		...planPlainRead(distinct.filter(crossesBanks), avoid),
	];
}
