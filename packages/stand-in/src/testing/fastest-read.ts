import { lineTimeMs, spanOf, type RegisterRef } from '@plc/fatek';
import { refreshMs } from './refresh';

/** A kind of item that a request can name. `span` is in addresses. */
type ItemForm = {
	span: number;
	alignment: number;
	nameBytes: number;
	digits: number;
};

/** An item of a mixed read, or a block if it has no units. `serves` has a bit for each ref. */
type Candidate = { serves: bigint; units: number; bytes: number };

const WORD = { span: 1, alignment: 1, nameBytes: 6, digits: 4 };
const DOUBLE_WORD = { span: 2, alignment: 1, nameBytes: 7, digits: 8 };
const POINT_FORMS = [
	{ span: 1, alignment: 1, nameBytes: 5, digits: 1 },
	{ span: 16, alignment: 8, nameBytes: 6, digits: 4 },
	{ span: 32, alignment: 8, nameBytes: 7, digits: 8 },
];

/** No vendor text says that a 32-bit timer item holds two timers, so none is used. */
function formsOf(type: string): ItemForm[] {
	if (type === 'T') return [WORD];
	return type === 'R' || type === 'D' ? [WORD, DOUBLE_WORD] : POINT_FORMS;
}

/** A request and a reply with no item in them. */
const EMPTY_EXCHANGE_BYTES = 19;
const MIXED_UNITS = 64;
const BLOCK_DIGITS = 256;

function* candidatesFor(
	refs: readonly RegisterRef[],
	type: string,
	form: ItemForm,
): Generator<Candidate> {
	const { span, alignment, nameBytes, digits } = form;
	const spans = refs.map((ref) => (ref.type === type ? spanOf(ref) : null));
	const top = Math.max(...spans.map((each) => each?.[1] ?? 0));
	for (let first = 0; first <= top; first += alignment) {
		let serves = 0n;
		for (let count = 1; count * digits <= BLOCK_DIGITS; count++) {
			const before = serves;
			spans.forEach((each, index) => {
				if (each && each[0] >= first && each[1] < first + count * span)
					serves |= 1n << BigInt(index);
			});
			const bytes = nameBytes + count * digits;
			if (serves === before) continue;
			yield { serves, units: 0, bytes };
			if (count === 1) yield { serves, units: digits === 8 ? 2 : 1, bytes };
		}
	}
}

/**
 * The shortest refresh there is, by trying every item and block that holds a
 * whole value. It shares no code with the planner, and suits small lists of
 * low addresses, in address order, with no counters.
 */
export function fastestReadMs(
	refs: readonly RegisterRef[],
	baud: number,
): number {
	const candidates = [...new Set(refs.map(({ type }) => type))].flatMap(
		(type) =>
			formsOf(type).flatMap((form) => [...candidatesFor(refs, type, form)]),
	);
	const exchangeMs = refreshMs([EMPTY_EXCHANGE_BYTES], baud);
	const known = new Map<string, number>();

	function fastest(unread: bigint, unitsUsed: number): number {
		if (unread === 0n) return Math.ceil(unitsUsed / MIXED_UNITS) * exchangeMs;
		const state = `${unread} ${unitsUsed}`;
		let best = known.get(state);
		if (best !== undefined) return best;
		best = Infinity;
		const next = unread & -unread;
		for (const { serves, units, bytes } of candidates) {
			if (!(serves & next)) continue;
			const ownMs = lineTimeMs(bytes, baud) + (units === 0 ? exchangeMs : 0);
			best = Math.min(
				best,
				ownMs + fastest(unread & ~serves, unitsUsed + units),
			);
		}
		known.set(state, best);
		return best;
	}
	return fastest((1n << BigInt(refs.length)) - 1n, 0);
}
