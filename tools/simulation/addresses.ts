import {
	makeRef,
	readingKey,
	refKey,
	widthOf,
	type Aspect,
	type RegisterRef,
} from '@plc/fatek';
import type { Change } from '@plc/link';
import type { StandInPlc } from '@plc/stand-in';
import { addressesIn } from '@plc/stand-in/testing';
import type { Random } from './random';

export const POINTS = [
	makeRef('Y', 3),
	makeRef('M', 16),
	makeRef('M', 17),
	makeRef('S', 20),
];
const TIMERS = [makeRef('T', 5), makeRef('C', 200)];

/** Mostly single words, so that a reply for one has the shape of a reply for another. */
export const MOVING_REFS = [
	...[0, 1, 2, 3, 100, 2000].map((address) => makeRef('D', address)),
	...[0, 7, 3839, 5000].map((address) => makeRef('R', address)),
	makeRef('D', 2, true),
	...TIMERS,
	...POINTS,
];

/** Nothing writes these, so a condition on any other value can never be met. */
export const CONSTANTS = [
	{ ref: makeRef('D', 50), raw: 0x1234 },
	{ ref: makeRef('M', 0), raw: 0 },
];

const REFS = [...MOVING_REFS, ...CONSTANTS.map(({ ref }) => ref)];

const REFS_WITH: Record<Aspect, RegisterRef[]> = {
	value: REFS,
	done: TIMERS,
	forced: POINTS,
};

export const randomRefs = (
	random: Random,
	aspect: Aspect = 'value',
): RegisterRef[] =>
	Array.from({ length: random.pick([1, 1, 1, 2, 8]) }, () =>
		random.pick(REFS_WITH[aspect]),
	);

export function randomWrite(random: Random): Change & { kind: 'write' } {
	const ref = random.pick(MOVING_REFS);
	return { kind: 'write', ref, raw: random.below(2 ** widthOf(ref)) };
}

/** One reading: its key, the stand-in's cells that hold it, and its true value. */
type Item = {
	key: string;
	isForcedFlag: boolean;
	cells: string[];
	valueIn(plc: StandInPlc): number;
};

function itemOf(ref: RegisterRef, aspect: Aspect): Item {
	const { type, address, is32 } = ref;
	const label = aspect === 'done' ? `${type}${address}:done` : refKey(ref);
	const isPair = is32 && type !== 'C';
	const isForcedFlag = aspect === 'forced';
	return {
		key: readingKey(ref, aspect),
		isForcedFlag,
		cells: isPair
			? [`${type}${address}`, `${type}${address + 1}`]
			: [label.replace(':32', '')],
		valueIn: (plc) =>
			isForcedFlag ? Number(plc.forcedPoints.has(label)) : plc.get(label),
	};
}

const ITEMS = (Object.keys(REFS_WITH) as Aspect[]).flatMap((aspect) =>
	REFS_WITH[aspect].map((ref) => itemOf(ref, aspect)),
);

const READ_CODES = ['43', '44', '46', '48'];
const itemsByRequest = new Map<string, Item[]>();

/** The readings that a request asks for, as the stand-in sees it and not the planner. */
export function itemsReadBy(code: string, data: string): Item[] {
	if (!READ_CODES.includes(code)) return [];
	const known = itemsByRequest.get(code + data);
	if (known) return known;
	const touched = addressesIn(code, data);
	const items = ITEMS.filter(
		({ isForcedFlag, cells }) =>
			isForcedFlag === (code === '43') &&
			cells.every((cell) => touched.has(cell)),
	);
	itemsByRequest.set(code + data, items);
	return items;
}
