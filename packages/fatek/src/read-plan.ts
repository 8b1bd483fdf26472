import { refKey, type RegisterRef } from './address';
import type { Command } from './command';
import { blockRead, MIXED_UNITS, mixedRead, unitsOf } from './read-commands';
import { chooseReads, type ChosenRead } from './read-search';
import { valueIn } from './read-options';
import { rangesOf } from './read-ranges';

/** The command's values are raw, and in the order of `refs`. */
export type ReadExchange = { refs: RegisterRef[]; command: Command<number[]> };

export type PlanOptions = {
	/** Touch no address but those asked for, for a PLC that refuses some. */
	exact?: boolean;
};

/** `read` gives one block's items, or one item for each choice. */
function exchangeFor(
	choices: readonly ChosenRead[],
	read: Command<number[]>,
): ReadExchange {
	const decode = (data: string) => {
		const items = read.decode(data);
		return (
			items &&
			choices.flatMap(({ option, refs }, offset) =>
				refs.map((ref) => valueIn(items, offset, option.first, ref)),
			)
		);
	};
	return {
		refs: choices.flatMap(({ refs }) => refs),
		command: { ...read, decode },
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

/** Each distinct ref is in exactly one exchange. */
export function planRead(
	refs: readonly RegisterRef[],
	{ exact = false }: PlanOptions = {},
): ReadExchange[] {
	const distinct = new Map(refs.map((ref) => [refKey(ref), ref]));
	const choices = chooseReads(rangesOf([...distinct.values()], exact));
	const blocks = choices.filter(({ option }) => option.count > 1);
	const items = choices.filter(({ option }) => option.count === 1);
	return [
		...blocks.map((block) =>
			exchangeFor([block], blockRead(block.option.first, block.option.count)),
		),
		...packMixed(items).map((frame) =>
			exchangeFor(frame, mixedRead(frame.map(({ option }) => option.first))),
		),
	];
}
