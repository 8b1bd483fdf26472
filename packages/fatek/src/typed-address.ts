import {
	checkRef,
	makeRef,
	refLabel,
	widthOf,
	type AddressProblem,
	type RegisterRef,
	type RegisterType,
} from './address';
import { fail, succeed, type Result } from './result';
import { parseInteger, tidyTyped, type NumberProblem } from './typed-number';

/** What the letters before an address's number say. */
export type AddressPrefix = {
	type: RegisterType;
	/** Left out where the letters name no width. */
	is32?: boolean;
	/** How many points a group such as WY16 holds. */
	pointCount?: 16 | 32;
};

export type TypedAddress = {
	ref: RegisterRef;
	/** The 3 of R100.3. */
	bit?: number;
	pointCount?: number;
};

export type TypedAddressProblem =
	| NumberProblem
	| AddressProblem
	| { code: 'notAddress' }
	| { code: 'notSingleAddress' }
	| { code: 'noSuchBit'; address: string; last: number }
	| { code: 'pointHasNoBits'; address: string };

const PREFIXES = new Map<string, AddressPrefix>([
	['R', { type: 'R' }],
	['D', { type: 'D' }],
	['T', { type: 'T' }],
	['C', { type: 'C' }],
	['DR', { type: 'R', is32: true }],
	['DD', { type: 'D', is32: true }],
	['RT', { type: 'T' }],
	['RC', { type: 'C' }],
	['DRT', { type: 'T', is32: true }],
	['DRC', { type: 'C', is32: true }],
	...(['X', 'Y', 'M', 'S'] as const).flatMap(
		(type): [string, AddressPrefix][] => [
			[type, { type }],
			[`W${type}`, { type, pointCount: 16 }],
			[`DW${type}`, { type, pointCount: 32 }],
		],
	),
]);

/** Splits "dr 2" into DR's meaning and "2". Text with no known letters and number comes back whole. */
export function splitAddress(text: string): {
	prefix?: AddressPrefix;
	rest: string;
} {
	const [, letters = '', rest = ''] =
		/^([A-Z]+) *(\d.*)$/.exec(tidyTyped(text).toUpperCase()) ?? [];
	const prefix = PREFIXES.get(letters);
	return prefix ? { prefix, rest } : { rest: text };
}

/**
 * An address as a drawing or the programming software spells it. `chosen` gives
 * the type of a bare number, and the width where the letters name none.
 */
export function parseAddress(
	text: string,
	chosen: Pick<RegisterRef, 'type' | 'is32'>,
): Result<TypedAddress, TypedAddressProblem> {
	const { prefix, rest } = splitAddress(text);
	// Without letters, 1.5 is a mistyped number and not bit 5 of address 1.
	const [, digits = rest, bitDigits] =
		(prefix && /^(\d+)\.(\d+)$/.exec(rest)) ?? [];
	const number = parseInteger(digits, -Infinity, Infinity);
	if (!number.ok)
		return number.error.code === 'notWhole'
			? fail({ code: 'notAddress' })
			: number;

	const ref = makeRef((prefix ?? chosen).type, number.value, chosen.is32);
	ref.is32 = prefix?.is32 ?? ref.is32;
	const problem = checkRef(ref);
	if (problem) return fail(problem);
	if (bitDigits === undefined)
		return succeed({ ref, pointCount: prefix?.pointCount });

	const [address, bit, width] = [
		refLabel(ref),
		Number(bitDigits),
		widthOf(ref),
	];
	if (width === 1) return fail({ code: 'pointHasNoBits', address });
	return bit < width
		? succeed({ ref, bit })
		: fail({ code: 'noSuchBit', address, last: width - 1 });
}

/** As `parseAddress`, for a field that takes neither a group of points nor a word's bit. */
export function parseSingleAddress(
	text: string,
	chosen: Pick<RegisterRef, 'type' | 'is32'>,
): Result<RegisterRef, TypedAddressProblem> {
	const parsed = parseAddress(text, chosen);
	if (!parsed.ok) return parsed;
	const { ref, bit, pointCount } = parsed.value;
	return bit === undefined && pointCount === undefined
		? succeed(ref)
		: fail({ code: 'notSingleAddress' });
}
