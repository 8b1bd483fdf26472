import {
	ADDRESS_MAP,
	checkRef,
	FIRST_32_BIT_COUNTER,
	FIRST_INPUT_REGISTER,
	hasWidthChoice,
	REGISTER_TYPES,
	spanOf,
	type RegisterRef,
	type RegisterType,
	type Span,
} from './address';

/** Refs in address order that one item or block may serve together. */
export type AddressRange = {
	type: RegisterType;
	refs: RegisterRef[];
	/** What a read for them may touch. Null for a ref that only its own name reads. */
	bounds: Span | null;
};

const inReadOrder = (a: RegisterRef, b: RegisterRef) =>
	REGISTER_TYPES.indexOf(a.type) - REGISTER_TYPES.indexOf(b.type) ||
	a.address - b.address ||
	Number(a.is32) - Number(b.is32);

const SHORT_COUNTERS: Span = [0, FIRST_32_BIT_COUNTER - 1];

/** The part of the map around `ref` through which a block is known to step. */
function roomAround(ref: RegisterRef): Span | null {
	if (checkRef(ref) || (ref.is32 && !hasWidthChoice(ref.type))) return null;
	if (ref.type === 'C') return SHORT_COUNTERS;
	const [first, last] = ADDRESS_MAP[ref.type].find(
		([, end]) => ref.address <= end,
	) as Span;
	if (ref.type !== 'R' || first > FIRST_INPUT_REGISTER) return [first, last];
	return ref.address < FIRST_INPUT_REGISTER
		? [first, FIRST_INPUT_REGISTER - 1]
		: [FIRST_INPUT_REGISTER, last];
}

/** With `exact`, a range ends at every address that was not asked for. */
export function rangesOf(
	refs: readonly RegisterRef[],
	exact: boolean,
): AddressRange[] {
	const ranges: AddressRange[] = [];
	for (const ref of [...refs].sort(inReadOrder)) {
		const room = roomAround(ref);
		const bounds = room && exact ? spanOf(ref) : room;
		const open = ranges[ranges.length - 1];
		if (
			bounds &&
			open?.bounds &&
			open.type === ref.type &&
			roomAround(open.refs[0] as RegisterRef)?.[0] === room?.[0] &&
			bounds[0] <= open.bounds[1] + 1
		) {
			open.refs.push(ref);
			open.bounds = [open.bounds[0], bounds[1]];
		} else {
			ranges.push({ type: ref.type, refs: [ref], bounds });
		}
	}
	return ranges;
}
