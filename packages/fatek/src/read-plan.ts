import { refKey, type RegisterRef } from './address';
import type { Command } from './command';
import { blockRead, MIXED_UNITS, mixedRead, unitsOf } from './read-commands';
import { chooseSources, type Choice } from './read-search';
import { valueIn } from './read-sources';
import { stretchesOf } from './read-stretches';

/** The command's values are raw, and in the order of `refs`. */
export type ReadExchange = { refs: RegisterRef[]; command: Command<number[]> };

export type PlanOptions = {
	/** Touch no address but those asked for, for a PLC that refuses some. */
	exact?: boolean;
};

/** `read` gives one block's items, or one item for each choice. */
function exchangeFor(
	choices: readonly Choice[],
	read: Command<number[]>,
): ReadExchange {
	const decode = (data: string) => {
		const items = read.decode(data);
		return (
			items &&
			choices.flatMap(({ source, refs }, offset) =>
				refs.map((ref) => valueIn(items, offset, source.first, ref)),
			)
		);
	};
	return {
		refs: choices.flatMap(({ refs }) => refs),
		command: { ...read, decode },
	};
}

const unitsIn = ({ source }: Choice) => unitsOf(source.first.width);

/** Double words go first, so that no frame but the last has a unit to spare. */
function packMixed(items: readonly Choice[]): Choice[][] {
	const frames: Choice[][] = [];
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
	const choices = chooseSources(stretchesOf([...distinct.values()], exact));
	const blocks = choices.filter(({ source }) => source.count > 1);
	const items = choices.filter(({ source }) => source.count === 1);
	return [
		...blocks.map((block) =>
			exchangeFor([block], blockRead(block.source.first, block.source.count)),
		),
		...packMixed(items).map((frame) =>
			exchangeFor(frame, mixedRead(frame.map(({ source }) => source.first))),
		),
	];
}
