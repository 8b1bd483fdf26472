import {
	FIRST_INPUT_REGISTER,
	makeRef,
	widthOf,
	type RegisterRef,
} from './address';
import {
	mapValues,
	MIXED_UNITS,
	mixedRead,
	MOST_AVOIDED,
	unitsOf,
	withLeastPadding,
	type Avoid,
	type ReadExchange,
} from './read-commands';
import { itemOf, type WireItem } from './wire-name';

const PADDING = itemOf(makeRef('X', 0));

/** R3839 at 32 bits, whose two words have to be named apart. */
export const crossesBanks = ({ type, address, is32 }: RegisterRef) =>
	type === 'R' && is32 && address === FIRST_INPUT_REGISTER - 1;

const itemsOf = (ref: RegisterRef): WireItem[] =>
	crossesBanks(ref)
		? [0, 1].map((offset) => itemOf(makeRef('R', ref.address + offset)))
		: [itemOf(ref)];

function exchangeFor(refs: RegisterRef[], avoid: Avoid): ReadExchange {
	const items = refs.flatMap(itemsOf);
	const read = withLeastPadding(
		(extra) => mixedRead([...items, ...Array<WireItem>(extra).fill(PADDING)]),
		avoid,
	);
	const command = mapValues(read, (values) => {
		let index = 0;
		const next = () => values[index++] as number;
		return refs.map((ref) =>
			crossesBanks(ref) ? next() + next() * 2 ** 16 : next(),
		);
	});
	return { refs, command };
}

/** Mixed reads that name each ref, with room left to pad the reply to another length. */
export function planPlainRead(
	refs: readonly RegisterRef[],
	avoid: Avoid,
): ReadExchange[] {
	const frames: RegisterRef[][] = [];
	let spare = 0;
	for (const ref of refs) {
		const units = unitsOf(widthOf(ref));
		if (units > spare) {
			frames.push([]);
			spare = MIXED_UNITS - MOST_AVOIDED;
		}
		frames.at(-1)?.push(ref);
		spare -= units;
	}
	return frames.map((frame) => exchangeFor(frame, avoid));
}
