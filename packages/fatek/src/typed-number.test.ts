import { describe, expect, it } from 'vitest';
import { parseDecimal, parseInteger } from './typed-number';

describe('parseInteger', () => {
	it.each([
		[' 42\n', 42],
		['\u3000４２', 42],
		['+7', 7],
		['−7', -7],
		['－7', -7],
		['010', 10],
		['-0', 0],
	])('reads %j as %d', (text, value) => {
		expect(parseInteger(text, -100, 100)).toEqual({ ok: true, value });
	});

	it.each([
		['', 'required'],
		['1,000', 'separator'],
		['1.5', 'separator'],
		['1\u202f000', 'separator'],
		['1e2', 'notWhole'],
		['12a', 'notWhole'],
		['-', 'notWhole'],
		['2²', 'notWhole'],
		['⑩', 'notWhole'],
		['101', 'range'],
		['-101', 'range'],
	])('refuses %j as %s', (text, code) => {
		expect(parseInteger(text, -100, 100)).toMatchObject({ error: { code } });
	});
});

describe('parseDecimal', () => {
	it.each([
		['0.1', 0.1],
		['0,1', 0.1],
		['0,001', 0.001],
		['1.000', 1],
		[',5', 0.5],
		['5.', 5],
		['−２．５', -2.5],
		['1e-3', 0.001],
	])('reads %j as %d', (text, value) => {
		expect(parseDecimal(text)).toEqual({ ok: true, value });
	});

	it.each([
		[' ', 'required'],
		['1,000', 'ambiguousComma'],
		['1,000.5', 'notNumber'],
		['0x10', 'notNumber'],
		['Infinity', 'notNumber'],
		['1e999', 'notNumber'],
		['10³', 'notNumber'],
	])('refuses %j as %s', (text, code) => {
		expect(parseDecimal(text)).toEqual({ ok: false, error: { code } });
	});
});
