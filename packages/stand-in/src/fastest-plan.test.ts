import { lineTimeMs, makeRef, type RegisterRef } from '@plc/fatek';
import { refsOf } from '@plc/fatek/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { StandInPlc } from './plc';
import { fastestReadMs, readPlanned, refreshMs } from './testing';

/** The planner cannot see the line's speed, and plans for this one. */
const BAUD = 115_200;
const TYPES = ['R', 'D', 'T', 'M', 'X'] as const;

const steps = fc.array(
	fc.record({ gap: fc.constantFrom(0, 0, 0, 1, 2, 9), wide: fc.boolean() }),
	{ maxLength: 5 },
);

/** A short run of each type, with gaps and mixed widths. */
const smallLists = fc.tuple(...TYPES.map(() => steps)).map((runs) =>
	TYPES.flatMap((type, index) => {
		let next = 0;
		return (runs[index] ?? []).map(({ gap, wide }): RegisterRef => {
			const ref = makeRef(type, next + gap, wide);
			next = ref.address + (ref.is32 ? 2 : 1);
			return ref;
		});
	}),
);

describe('an exhaustive search', () => {
	it.each([
		['D0 D1 R9', [19 + 15 + 10]],
		['D0 D1 D2 D5 D6 D7', [19 + 6 + 32]],
		['M3 M17 M30', [19 + 6 + 8]],
	])('finds the plan worked out by hand for %s', (labels, bytes) => {
		expect(fastestReadMs(refsOf(labels), BAUD)).toBeCloseTo(
			refreshMs(bytes, BAUD),
		);
	});

	it('beats the planner by one byte at most', () => {
		const plc = new StandInPlc();
		fc.assert(
			fc.property(smallLists, (refs) => {
				const lostMs =
					refreshMs(readPlanned(plc, refs).bytes, BAUD) -
					fastestReadMs(refs, BAUD);
				expect([0, 1]).toContain(
					Math.abs(Math.round(lostMs / lineTimeMs(1, BAUD))),
				);
			}),
			{ numRuns: 150 },
		);
	});
});
