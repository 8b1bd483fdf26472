import { makeRef } from '@plc/fatek';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scaleSensorValue } from './sensor-value';

const plain = {
	ref: makeRef('D', 0),
	signed: true,
	scale: 1,
	offset: 0,
	decimals: 0,
};

it.each([
	[65_486, { scale: 0.1, decimals: 1 }, '−5.0'],
	[65_486, { scale: 0.1, decimals: 1, signed: false }, '6548.6'],
	[1005, { scale: 0.001, decimals: 2 }, '1.01'],
	[1005, { scale: -0.001, decimals: 2 }, '−1.01'],
	[1, { scale: 0.5 }, '1'],
	[65_535, { scale: 0.5 }, '−1'],
	[65_535, { scale: 0.01, decimals: 1 }, '0.0'],
	[3, { scale: 0.1, offset: -0.3, decimals: 3 }, '0.000'],
	[250, { scale: 0.1, offset: -40, decimals: 2 }, '−15.00'],
	[30_000, { scale: 1.5e-7, decimals: 3 }, '0.005'],
	[2 ** 31, { ref: makeRef('D', 0, true) }, '−2147483648'],
	[
		2 ** 32 - 1,
		{ ref: makeRef('C', 200), signed: false, scale: 1e12 },
		'4294967295000000000000',
	],
	[1, { ref: makeRef('X', 0) }, '1'],
])('shows raw %d with %j as %s', (raw, fields, shown) => {
	expect(scaleSensorValue(raw, { ...plain, ...fields })).toBe(shown);
});

it('stays within half of the last place', () => {
	const factor = fc.double({ min: -1000, max: 1000, noNaN: true });
	fc.assert(
		fc.property(
			fc.nat(32_767),
			fc.record({ scale: factor, offset: factor, decimals: fc.nat(3) }),
			(raw, fields) => {
				const shown = scaleSensorValue(raw, { ...plain, ...fields });
				const error =
					Number(shown.replace('−', '-')) - raw * fields.scale - fields.offset;
				expect(Math.abs(error)).toBeLessThan(0.5001 / 10 ** fields.decimals);
				expect(shown).not.toMatch(/^−[0.]+$/);
			},
		),
	);
});
