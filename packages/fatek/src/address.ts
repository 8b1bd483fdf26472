import { fail, succeed, type Result } from './result';

export const REGISTER_TYPES = ['R', 'D', 'X', 'Y', 'M', 'S', 'T', 'C'] as const;
export type RegisterType = (typeof REGISTER_TYPES)[number];

export type RegisterRef = {
	type: RegisterType;
	address: number;
	is32: boolean;
};
export type Width = 1 | 16 | 32;

/** First and last address, both included. */
export type Span = readonly [number, number];

export const ADDRESS_MAP: Record<RegisterType, readonly Span[]> = {
	R: [
		[0, 4167],
		[5000, 8071],
	],
	D: [[0, 4095]],
	X: [[0, 255]],
	Y: [[0, 255]],
	M: [[0, 2001]],
	S: [[0, 999]],
	T: [[0, 255]],
	C: [[0, 255]],
};

export const FIRST_32_BIT_COUNTER = 200;
/** Starts a new bank, and the manual does not say how a read steps into it. */
export const FIRST_INPUT_REGISTER = 3840;

export type AddressProblem =
	| { code: 'addressOutsideMap'; address: string; ranges: string }
	| { code: 'addressWidth'; address: string; width: Width };

export const isBitType = (type: RegisterType) =>
	type === 'X' || type === 'Y' || type === 'M' || type === 'S';

export const hasWidthChoice = (type: RegisterType) =>
	type === 'R' || type === 'D';

/** Only R and D follow `wide`; every other address has one width. */
export function makeRef(
	type: RegisterType,
	address: number,
	wide = false,
): RegisterRef {
	const is32 = hasWidthChoice(type)
		? wide
		: type === 'C' && address >= FIRST_32_BIT_COUNTER;
	return { type, address, is32 };
}

export function widthOf(ref: RegisterRef): Width {
	if (isBitType(ref.type)) return 1;
	return ref.is32 ? 32 : 16;
}

/** A 32-bit counter has only its own address. */
export const lastAddressOf = ({ type, address, is32 }: RegisterRef) =>
	is32 && hasWidthChoice(type) ? address + 1 : address;

/** The addresses that a value occupies. */
export const spanOf = (ref: RegisterRef): Span => [
	ref.address,
	lastAddressOf(ref),
];

export function touches(
	ref: RegisterRef,
	type: RegisterType,
	[first, last]: Span,
): boolean {
	const [low, high] = spanOf(ref);
	return ref.type === type && low <= last && high >= first;
}

export const refLabel = (ref: RegisterRef) => `${ref.type}${ref.address}`;

/** Unlike the label, tells D5 from the 32-bit value that starts at D5. */
export const refKey = (ref: RegisterRef) =>
	ref.is32 ? `${refLabel(ref)}:32` : refLabel(ref);

/** What is read about an address: its value, its disabled flag, or a timer's or counter's contact. */
export type Aspect = 'value' | 'forced' | 'done';

export const readingKey = (ref: RegisterRef, aspect: Aspect = 'value') =>
	aspect === 'value' ? refKey(ref) : `${refLabel(ref)}:${aspect}`;

function isInMap(type: RegisterType, address: number): boolean {
	return (
		Number.isInteger(address) &&
		ADDRESS_MAP[type].some(
			([first, last]) => address >= first && address <= last,
		)
	);
}

export const describeRanges = (type: RegisterType) =>
	ADDRESS_MAP[type]
		.map(([first, last]) => `${type}${first}–${last}`)
		.join(', ');

export function checkRef(ref: RegisterRef): AddressProblem | null {
	const { type } = ref;
	const outside = spanOf(ref).find((address) => !isInMap(type, address));
	if (outside !== undefined) {
		return {
			code: 'addressOutsideMap',
			address: `${type}${outside}`,
			ranges: describeRanges(type),
		};
	}
	const proper = makeRef(type, ref.address, ref.is32);
	if (proper.is32 === ref.is32) return null;
	return {
		code: 'addressWidth',
		address: refLabel(ref),
		width: widthOf(proper),
	};
}

/** `count` values that follow one another from `first`. */
export function refsFrom(
	first: RegisterRef,
	count: number,
): Result<RegisterRef[], AddressProblem> {
	const refs: RegisterRef[] = [];
	let ref = first;
	while (refs.length < count) {
		const problem = checkRef(ref);
		if (problem) return fail(problem);
		refs.push(ref);
		ref = makeRef(ref.type, spanOf(ref)[1] + 1, first.is32);
	}
	return succeed(refs);
}
