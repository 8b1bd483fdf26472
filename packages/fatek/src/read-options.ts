import {
	hasWidthChoice,
	isBitType,
	lastAddressOf,
	widthOf,
	type RegisterRef,
	type RegisterType,
	type Width,
} from './address';
import { blockLimit } from './read-commands';
import type { AddressRange } from './read-ranges';
import { itemOf, type WireItem } from './wire-name';

/** One way to read the next `serves` refs of a stretch. */
export type ReadOption = {
	first: WireItem;
	/** 1 is an item of a mixed read. More is a block, with a frame to itself. */
	count: number;
	serves: number;
};

const GROUP_ALIGNMENT = 8;

const bitsPerAddress = (type: RegisterType) => (isBitType(type) ? 1 : 16);

/** Sources of up to `limit` items of one width, from the ref at `start`. */
function runsFrom(
	{ type, refs, bounds }: AddressRange,
	start: number,
	width: Width,
	limit: number,
): ReadOption[] {
	if (!bounds) return [];
	const step = width / bitsPerAddress(type);
	const alignment = isBitType(type) && width > 1 ? GROUP_ALIGNMENT : 1;
	const align = (address: number) =>
		Math.floor(address / alignment) * alignment;
	const low = align((refs[start] as RegisterRef).address);

	const runs: ReadOption[] = [];
	let run: ReadOption | null = null;
	for (let index = start; index < refs.length; index++) {
		const ref = refs[index] as RegisterRef;
		const to = lastAddressOf(ref);
		// In a dense list, most refs lie in items that the run already has.
		if (run && to < low + run.count * step && run.first.address === low) {
			run.serves++;
			continue;
		}
		const count = Math.ceil((to - low + 1) / step);
		// At the top of the bounds, a group starts lower so as to stay inside.
		const address = Math.min(low, align(bounds[1] + 1 - count * step));
		if (count > limit || address < bounds[0] || address + count * step <= to)
			break;
		// A neighbour is always cheapest in the same block, so one ends only at a gap.
		if (!run || ref.address >= low + (run.count + 1) * step) {
			// Groups bridge a gap between points in a quarter of the bytes.
			if (run && width === 1) break;
			run = { first: { type, address, width }, count, serves: 0 };
			runs.push(run);
		}
		run.first.address = address;
		run.count = count;
		run.serves = index - start + 1;
	}
	return runs;
}

/** Every source worth weighing for the ref at `start` and those after it. */
export function optionsAt(range: AddressRange, start: number): ReadOption[] {
	const { type, refs } = range;
	const ownName = itemOf(refs[start] as RegisterRef);
	const runs = (width: Width, limit: number) =>
		runsFrom(range, start, width, limit);
	const shared = [
		...runs(16, 1),
		...(isBitType(type) || hasWidthChoice(type) ? runs(32, 1) : []),
		...runs(16, blockLimit(16)),
		...(isBitType(type) ? runs(1, blockLimit(1)) : []),
	];
	return [
		{ first: ownName, count: 1, serves: 1 },
		...shared.filter(({ serves }) => serves > 1),
	];
}

/** Takes `ref` out of a reply in which its source's items begin at `offset`. */
export function valueIn(
	items: readonly number[],
	offset: number,
	{ type, address, width }: WireItem,
	ref: RegisterRef,
): number {
	const bit = (ref.address - address) * bitsPerAddress(type);
	const index = offset + Math.floor(bit / width);
	const item = items[index] as number;
	return widthOf(ref) > width
		? item + (items[index + 1] as number) * 2 ** width
		: (item >>> (bit % width)) % 2 ** widthOf(ref);
}
