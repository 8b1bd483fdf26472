import { expect, it } from 'vitest';
import { refOf } from './testing';
import { parseAddress, parseSingleAddress } from './typed-address';

const UNDER_D = { type: 'D', is32: false };

it.each([
	['50', 'D50'],
	['M50', 'M50'],
	[' s20 ', 'S20'],
	['x 0005', 'X5'],
	['D00100', 'D100'],
	['R3840', 'R3840'],
	['DR2', 'R2:32'],
	['dd100', 'D100:32'],
	['RT5', 'T5'],
	['RC7', 'C7'],
	['C200', 'C200:32'],
	['DRC200', 'C200:32'],
	['Ｍ５０', 'M50'],
])('reads "%s" as %s', (text, label) => {
	expect(parseSingleAddress(text, UNDER_D).value).toEqual(refOf(label));
});

it.each([
	['4', 'R4:32'],
	['D4', 'D4:32'],
	['T4', 'T4'],
])('reads "%s" under 32-bit R as %s', (text, label) => {
	const chosen = { type: 'R', is32: true };
	expect(parseSingleAddress(text, chosen).value).toEqual(refOf(label));
});

it.each([
	['WY16', 'Y16', { pointCount: 16 }],
	['dwx0', 'X0', { pointCount: 32 }],
	['R100.3', 'R100', { bit: 3 }],
	['R100.0', 'R100', { bit: 0 }],
	['DD4.31', 'D4:32', { bit: 31 }],
])('reads "%s" as more than the single address %s', (text, label, more) => {
	expect(parseAddress(text, UNDER_D).value).toEqual({
		ref: refOf(label),
		...more,
	});
	expect(parseSingleAddress(text, UNDER_D).error.code).toBe('notSingleAddress');
});

it.each([
	['', 'required'],
	['M', 'notAddress'],
	['Q5', 'notAddress'],
	['WT0', 'notAddress'],
	['D1A', 'notAddress'],
	['0x10', 'notAddress'],
	['1.5', 'separator'],
	['D1,000', 'separator'],
	['-1', 'addressOutsideMap'],
	['X256', 'addressOutsideMap'],
	['DD4095', 'addressOutsideMap'],
	['DRC5', 'addressWidth'],
	['DRT5', 'addressWidth'],
	['R100.16', 'noSuchBit'],
	['M5.1', 'pointHasNoBits'],
])('refuses "%s" as %s', (text, code) => {
	expect(parseAddress(text, UNDER_D).error.code).toBe(code);
});
