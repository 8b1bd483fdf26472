import {
	ADDRESS_MAP,
	checkRef,
	makeRef,
	planRead,
	refKey,
	REGISTER_TYPES,
	spanOf,
	type RegisterRef,
} from '@plc/fatek';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { StandInPlc } from './plc';
import { readPlainly, readPlanned, REFRESH_LISTS, refreshMs } from './testing';

const BAUD_RATES = [115_200, 9600];

const EVERY_LABEL = REGISTER_TYPES.flatMap((type) =>
	ADDRESS_MAP[type].flatMap(([first, last]) =>
		Array.from({ length: last - first + 1 }, (_, n) => `${type}${first + n}`),
	),
);

function filledPlc(): StandInPlc {
	const plc = new StandInPlc();
	let state = 1;
	for (const label of EVERY_LABEL) {
		state = (state * 48_271) % 0x7fffffff;
		plc.set(label, state ^ (state << 9));
	}
	return plc;
}

/** A run with gaps and mixed widths, often at an edge of the map. */
const clusters = fc
	.record({
		type: fc.constantFrom(...REGISTER_TYPES),
		near: fc.oneof(
			fc.constantFrom(0, 200, 255, 2001, 4095, 4167, 5000, 8071),
			fc.nat(300),
		),
		back: fc.nat(70),
		widestStep: fc.constantFrom(1, 1, 2, 3, 8, 40),
		steps: fc.array(fc.tuple(fc.nat(39), fc.nat(5)), {
			maxLength: 90,
			size: 'max',
		}),
	})
	.map(({ type, near, back, widestStep, steps }) => {
		const top = ADDRESS_MAP[type].at(-1)?.[1] ?? 0;
		let address = Math.min(near, top) - back;
		return steps.flatMap(([step, form]) => {
			address += 1 + (step % widestStep);
			const ref = makeRef(type, address, form === 0);
			return form === 1 ? [makeRef(type, address, true), ref] : [ref];
		});
	});

const lists = fc
	.array(clusters, { maxLength: 5 })
	.map((all) => all.flat().filter((ref) => checkRef(ref) === null));

const distinct = (refs: RegisterRef[]) => [
	...new Map(refs.map((ref) => [refKey(ref), ref])).values(),
];

const forAnyList = (check: (refs: RegisterRef[]) => void) =>
	fc.assert(fc.property(lists, check), { numRuns: 300 });

// The stand-in refuses any frame that leaves the map or passes a limit,
// and `readPlanned` then throws.
describe.each([{ exact: false }, { exact: true }])(
	'a plan with %o',
	(options) => {
		const plc = filledPlc();

		it('gives the values of one-by-one reads', () => {
			forAnyList((refs) => {
				const { values } = readPlanned(plc, refs, options);
				const oneByOne = refs.flatMap((ref) => [
					...readPlanned(plc, [ref]).values,
				]);
				const stored = refs.map(refKey).map((key) => [key, plc.get(key)]);
				expect(oneByOne).toEqual(stored);
				expect(Object.fromEntries(values)).toEqual(
					Object.fromEntries(oneByOne),
				);
			});
		});

		it('has each ref in one exchange, and each exchange in one frame', () => {
			forAnyList((refs) => {
				const plan = planRead(refs, options);
				const served = plan.flatMap((exchange) => exchange.refs.map(refKey));
				expect(served.sort()).toEqual(distinct(refs).map(refKey).sort());
				for (const { command } of plan)
					expect(
						Math.max(command.data.length, command.replyLength),
					).toBeLessThanOrEqual(500);
			});
		});

		it('is never slower than plain mixed reads', () => {
			forAnyList((refs) => {
				const { bytes } = readPlanned(plc, refs, options);
				const plain = readPlainly(plc, distinct(refs));
				for (const baud of BAUD_RATES)
					expect(refreshMs(bytes, baud)).toBeLessThan(
						refreshMs(plain, baud) + 1e-6,
					);
			});
		});
	},
);

describe('an exact plan', () => {
	it('works on a PLC that refuses every other address', () => {
		const plc = new StandInPlc();
		for (const label of EVERY_LABEL) plc.refusedAddresses.add(label);
		forAnyList((refs) => {
			const asked = refs.flatMap((ref) =>
				spanOf(ref).map((address) => `${ref.type}${address}`),
			);
			for (const label of asked) plc.refusedAddresses.delete(label);
			try {
				const { values } = readPlanned(plc, refs, { exact: true });
				expect(values.size).toBe(distinct(refs).length);
			} finally {
				for (const label of asked) plc.refusedAddresses.add(label);
			}
		});
	});
});

describe.each(REFRESH_LISTS)('the $name list', (list) => {
	const plc = new StandInPlc();

	it('takes the recorded bytes in plain mixed reads', () => {
		expect(readPlainly(plc, list.refs)).toEqual(list.baselineBytes);
	});

	it.each(BAUD_RATES)(
		'is within 3% of the best known plan at %d baud',
		(baud) => {
			expect(refreshMs(readPlanned(plc, list.refs).bytes, baud)).toBeLessThan(
				1.03 * refreshMs(list.bestKnownBytes, baud),
			);
		},
	);
});
