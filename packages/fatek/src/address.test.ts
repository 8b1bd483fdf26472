import { describe, expect, it } from 'vitest';
import { checkRef, makeRef, refKey, refsFrom, widthOf } from './address';
import { refOf, refsOf } from './testing';
import { wireName } from './wire-name';
import { cautionFor, isInput } from './write-rules';

describe('the address map', () => {
	it.each(
		refsOf(
			'R0 R4167 R4166:32 R5000 R8071 D4095 X255 Y255 M2001 T255 C199 C255',
		),
	)('holds $type$address', (ref) => {
		expect(checkRef(ref)).toBeNull();
	});

	it.each([
		['R4168', 'R4168', 'R0–4167, R5000–8071'],
		['R4999', 'R4999', 'R0–4167, R5000–8071'],
		['R4167:32', 'R4168', 'R0–4167, R5000–8071'],
		['D4095:32', 'D4096', 'D0–4095'],
		['D-1', 'D-1', 'D0–4095'],
		['M2002', 'M2002', 'M0–2001'],
		['C256', 'C256', 'C0–255'],
	])('refuses %s, with the range', (label, address, ranges) => {
		expect(checkRef(refOf(label))).toEqual({
			code: 'addressOutsideMap',
			address,
			ranges,
		});
	});

	it.each([1.5, NaN, Infinity])('refuses the address %d', (address) => {
		expect(checkRef(makeRef('D', address))?.code).toBe('addressOutsideMap');
	});

	it.each([
		['C', 200, false, 32],
		['C', 199, true, 16],
		['T', 0, true, 16],
		['M', 0, true, 1],
	] as const)('knows the one width of %s%d', (type, address, is32, width) => {
		expect(widthOf(makeRef(type, address, is32))).toBe(width);
		expect(checkRef({ type, address, is32 })).toEqual({
			code: 'addressWidth',
			address: `${type}${address}`,
			width,
		});
	});
});

describe('refsFrom', () => {
	it.each([
		['D5', 'D5 D6 D7'],
		['R10:32', 'R10:32 R12:32 R14:32'],
		['C199', 'C199 C200:32 C201:32'],
	])('steps from %s', (first, keys) => {
		const refs = refsFrom(refOf(first), 3);
		expect(refs.ok && refs.value.map(refKey).join(' ')).toBe(keys);
	});

	it('names the first address that leaves the map', () => {
		expect(refsFrom(refOf('R4160'), 64)).toMatchObject({
			ok: false,
			error: { address: 'R4168' },
		});
	});
});

describe('wireName', () => {
	it.each([
		['X', 16, 1, 'X0016'],
		['Y', 16, 16, 'WY0016'],
		['M', 16, 32, 'DWM0016'],
		['T', 5, 16, 'RT0005'],
		['C', 200, 32, 'DRC0200'],
		['R', 12, 16, 'R00012'],
		['D', 12, 32, 'DD00012'],
	] as const)('names %s%d at %d bits %s', (type, address, width, name) => {
		expect(wireName({ type, address, width })).toBe(name);
	});
});

describe('the write rules', () => {
	it('know the inputs, also under half of a 32-bit value', () => {
		const inputs = refsOf('X0 R3840 R3903 R3839:32');
		const others = refsOf('Y0 R3839 R3904 R3838:32 D3840');
		expect([...inputs, ...others].filter(isInput)).toEqual(inputs);
	});

	it.each([
		['T0', 'timer'],
		['C255', 'counter'],
		['R3904', 'outputRegister'],
		['R3968', 'specialRegister'],
		['M1912', 'specialRelay'],
		['D3999:32', 'systemData'],
		['D3999', null],
		['M1911', null],
		['R5000', null],
	])('give %s the caution %s', (label, caution) => {
		expect(cautionFor(refOf(label))).toBe(caution);
	});
});
