import type { RegisterRef, Width } from './address';
import type { Command } from './command';
import { toHex } from './value';
import { wireName, type WireItem } from './wire-name';

/** The command's values are raw, and in the order of `refs`. */
export type ReadExchange = { refs: RegisterRef[]; command: Command<number[]> };

export type Avoid = (command: Command<unknown>) => boolean;

/** A plan can avoid this many reply lengths, by reading as many extra points. */
export const MOST_AVOIDED = 32;

/** The command with the fewest extra points that need not be avoided. */
export function withLeastPadding<T>(
	padded: (extraPoints: number) => Command<T>,
	avoid: Avoid,
): Command<T> {
	let extra = 0;
	while (extra < MOST_AVOIDED && avoid(padded(extra))) extra++;
	return padded(extra);
}

/** The same read, with its values rearranged. */
export const mapValues = (
	read: Command<number[]>,
	map: (items: number[]) => number[],
): Command<number[]> => ({
	...read,
	decode(data) {
		const items = read.decode(data);
		return items && map(items);
	},
});

/** A mixed read's limit. Its 64 names take at most 386 of the 500 characters. */
export const MIXED_UNITS = 64;

export const unitsOf = (width: Width) => (width === 32 ? 2 : 1);

export const blockLimit = (width: Width) =>
	width === 1 ? 256 : 64 / unitsOf(width);

const digitsOf = (width: Width) => Math.ceil(width / 4);

/** What an item, or a block of `count` from it, adds to a request and its reply. */
export const payloadBytes = (first: WireItem, count: number) =>
	wireName(first).length + count * digitsOf(first.width);

function decodeItems(data: string, widths: readonly Width[]): number[] | null {
	const values: number[] = [];
	let offset = 0;
	for (const width of widths) {
		const value = parseInt(data.slice(offset, (offset += digitsOf(width))), 16);
		if (width === 1 && value > 1) return null;
		values.push(value);
	}
	return values;
}

/** `count` items that follow one another from `first`. */
export const blockRead = (
	first: WireItem,
	count: number,
): Command<number[]> => ({
	code: first.width === 1 ? '44' : '46',
	// 256 goes as 00.
	data: toHex(count % 256, 2) + wireName(first),
	replyLength: count * digitsOf(first.width),
	decode: (data) => decodeItems(data, Array<Width>(count).fill(first.width)),
});

export function mixedRead(items: readonly WireItem[]): Command<number[]> {
	const widths = items.map(({ width }) => width);
	return {
		code: '48',
		data: toHex(items.length, 2) + items.map(wireName).join(''),
		replyLength: widths.reduce((sum, width) => sum + digitsOf(width), 0),
		decode: (data) => decodeItems(data, widths),
	};
}
