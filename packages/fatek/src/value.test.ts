import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
	bitOf,
	flipBit,
	formatValue,
	parseValue,
	VALUE_FORMATS,
} from './value';

const WIDTHS = [16, 32] as const;
const isFiniteFloat = (raw: number) => (raw & 0x7f800000) !== 0x7f800000;

describe('formatValue', () => {
	it.each([
		[10, 16, 'BIN', '0000000000001010'],
		[10, 16, 'HEX', '000A'],
		[10, 16, 'DEC', '10'],
		[10, 16, 'FLOAT', '10'],
		[0x7fff, 16, 'SDEC', '32767'],
		[0x8000, 16, 'SDEC', '-32768'],
		[10_000_000, 32, 'HEX', '00989680'],
		[0xffffffff, 32, 'DEC', '4294967295'],
		[0xffffffff, 32, 'SDEC', '-1'],
		[0x3dcccccd, 32, 'FLOAT', '0.1'],
		[0x80000000, 32, 'FLOAT', '-0'],
		[0xff800000, 32, 'FLOAT', '-Infinity'],
		[0x7fc00000, 32, 'FLOAT', 'NaN'],
	] as const)('shows %d at %d bits in %s as %s', (raw, width, format, text) => {
		expect(formatValue(raw, width, format)).toBe(text);
	});
});

describe('parseValue', () => {
	const forms = WIDTHS.flatMap((width) =>
		VALUE_FORMATS.map((format) => ({ width, format })),
	);

	it.each(
		forms.filter(({ width, format }) => width > 16 || format !== 'FLOAT'),
	)('reads back what $format shows at $width bits', ({ width, format }) => {
		const raws = fc
			.oneof(
				fc.nat(2 ** width - 1),
				fc.noBias(fc.nat(2 ** width - 1)),
				fc.constantFrom(2 ** (width - 1) - 1, 2 ** (width - 1)),
			)
			.filter((raw) => format !== 'FLOAT' || isFiniteFloat(raw));
		fc.assert(
			fc.property(raws, (value) => {
				const text = formatValue(value, width, format);
				expect(parseValue(text, width, format)).toEqual({ ok: true, value });
			}),
			{ numRuns: 1000 },
		);
	});

	it.each([
		[' 1234 ', 16, 'DEC', 1234],
		['１２３４', 16, 'DEC', 1234],
		['−5', 16, 'SDEC', 0xfffb],
		['ff', 16, 'HEX', 255],
		['0xFF', 16, 'HEX', 255],
		['０ｘｆｆ', 16, 'HEX', 255],
		['0098 9680', 32, 'HEX', 10_000_000],
		['0000 0000 1010_0101', 16, 'BIN', 0xa5],
		['0b11', 16, 'BIN', 3],
		['1,5', 32, 'FLOAT', 0x3fc00000],
		['0e5', 32, 'FLOAT', 0],
	] as const)('accepts %j at %d bits in %s', (text, width, format, value) => {
		expect(parseValue(text, width, format)).toEqual({ ok: true, value });
	});

	it.each([
		['  ', 16, 'HEX', { code: 'required' }],
		['65536', 16, 'DEC', { code: 'range', min: 0, max: 65535 }],
		['-1', 32, 'DEC', { code: 'range', min: 0, max: 4294967295 }],
		['32768', 16, 'SDEC', { code: 'range', min: -32768, max: 32767 }],
		['1 000', 16, 'DEC', { code: 'separator' }],
		['0x10', 16, 'DEC', { code: 'notWhole' }],
		['102', 16, 'BIN', { code: 'notBinary', digits: 16 }],
		['1'.repeat(17), 16, 'BIN', { code: 'notBinary', digits: 16 }],
		['10000', 16, 'HEX', { code: 'notHex', max: 'FFFF' }],
		['1G', 32, 'HEX', { code: 'notHex', max: 'FFFFFFFF' }],
		['0x', 16, 'HEX', { code: 'notHex', max: 'FFFF' }],
		['1.5', 16, 'FLOAT', { code: 'floatWidth' }],
		['1e39', 32, 'FLOAT', { code: 'floatRange' }],
		['1e-46', 32, 'FLOAT', { code: 'floatRange' }],
		['1e-400', 32, 'FLOAT', { code: 'floatRange' }],
		['NaN', 32, 'FLOAT', { code: 'notNumber' }],
	] as const)('refuses %j at %d bits in %s', (text, width, format, error) => {
		expect(parseValue(text, width, format)).toEqual({ ok: false, error });
	});

	it.each(forms)(
		'gives a raw value or a reason for any $format text at $width bits',
		({ width, format }) => {
			const texts = fc.oneof(
				fc.string({ unit: 'binary' }),
				fc.string({ unit: fc.constantFrom(...'0119fFxbe+-−., _９') }),
				fc.nat(5000).map((length) => '9'.repeat(length)),
			);
			fc.assert(
				fc.property(texts, (text) => {
					const parsed = parseValue(text, width, format);
					if (parsed.ok)
						expect(parsed.value).toBe((parsed.value >>> 0) % 2 ** width);
					else expect(parsed.error.code).toBeTypeOf('string');
				}),
				{ numRuns: 500 },
			);
		},
	);
});

it('flips any one bit, the top one too, and stays unsigned', () => {
	for (let bit = 0; bit < 32; bit++) {
		expect(flipBit(0, bit)).toBe(2 ** bit);
		expect(flipBit(0xffffffff, bit)).toBe(0xffffffff - 2 ** bit);
		expect([bitOf(2 ** bit, bit), bitOf(2 ** bit - 1, bit)]).toEqual([1, 0]);
	}
});
