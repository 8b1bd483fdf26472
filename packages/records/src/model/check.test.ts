import { fail, makeRef } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import {
	checkRecord,
	deviceSchema,
	preferencesSchema,
	profileSchema,
	stepSchema,
	watchItemSchema,
} from '..';
import { first, SAMPLE, unwrap } from '../../testing';

const { profiles, steps, devices, watchItems, preferences } = SAMPLE.records;
const range = (min: number, max: number) => ({ code: 'range', min, max });
const required = { code: 'required' };

const problemsWith =
	(schema: z.ZodType, model: object) =>
	(fields: object): object => {
		const checked = checkRecord(schema, { ...model, ...fields });
		return checked.ok ? {} : checked.error;
	};

describe('a profile', () => {
	const profile = first(profiles);
	const problems = problemsWith(profileSchema, profile);

	it('is tidied from typed text', () => {
		const typed = { name: ' Line 1 ', host: '127.0.0.001', port: '５５００' };
		expect(
			unwrap(checkRecord(profileSchema, { ...profile, ...typed })),
		).toEqual(profile);
	});

	it('names every faulty field at once', () => {
		expect(
			problems({
				name: ' ',
				host: '300.1.1.1',
				port: '70000',
				station: 0,
				timeoutMs: '1,000',
				retries: 1.5,
				readOnly: 'yes',
				createdAt: undefined,
			}),
		).toEqual({
			name: required,
			host: { code: 'notHost' },
			port: range(1, 65_535),
			station: range(1, 254),
			timeoutMs: { code: 'separator' },
			retries: { code: 'notWhole' },
			readOnly: { code: 'invalid' },
			createdAt: required,
		});
	});

	it('has a name of up to 60 characters of any kind', () => {
		expect(problems({ name: '🏭'.repeat(60) })).toEqual({});
		expect(problems({ name: 'n'.repeat(61) })).toEqual({
			name: { code: 'tooLong', max: 60 },
		});
	});
});

describe('a step', () => {
	const problems = problemsWith(stepSchema, first(steps));
	const waitFor = { kind: 'waitFor', op: '>', timeoutMs: 500 };

	it.each([
		[{ value: -32_768 }, {}],
		[{ value: '65535' }, {}],
		[{ value: 65_536 }, { value: range(-32_768, 65_535) }],
		[{ value: null }, { value: required }],
		[
			{ ref: makeRef('R', 0, true), value: 2 ** 32 },
			{ value: range(-(2 ** 31), 2 ** 32 - 1) },
		],
		[{ ref: makeRef('M', 0), value: 2 }, { value: range(0, 1) }],
		[
			{ ref: makeRef('X', 1) },
			{ ref: { code: 'inputAddress', address: 'X1' } },
		],
		[
			{ ref: makeRef('R', 3839, true) },
			{ ref: { code: 'inputAddress', address: 'R3839' } },
		],
		[{ ref: null }, { ref: required }],
		[{ ref: { type: 'D', address: '', is32: false } }, { ref: required }],
		[
			{ kind: 'read', ref: makeRef('D', 4095, true) },
			{
				ref: { code: 'addressOutsideMap', address: 'D4096', ranges: 'D0–4095' },
			},
		],
		[{ kind: 'read', ref: makeRef('X', 1) }, {}],
		[{ kind: 'delay', ms: 9 }, { ms: range(10, 3_600_000) }],
		[{ kind: 'waitUntil', time: '24:00' }, { time: { code: 'notTimeOfDay' } }],
		[{ ...waitFor, value: 40_000, signed: false }, {}],
		[{ ...waitFor, value: -1, signed: false }, { value: range(0, 65_535) }],
		[
			{ ...waitFor, value: 40_000, op: null, timeoutMs: 499 },
			{
				value: range(-32_768, 32_767),
				op: required,
				timeoutMs: range(500, 86_400_000),
			},
		],
		[{ kind: 'force' }, { kind: { code: 'invalid' } }],
	])('with %j has the problems %j', (fields, expected) => {
		expect(problems(fields)).toEqual(expected);
	});

	it('drops what its kind does not use, and pads a time', () => {
		const step = { ...first(steps), kind: 'waitUntil', time: '6：30', ms: 'x' };
		expect(unwrap(checkRecord(stepSchema, step))).toMatchObject({
			time: '06:30',
			ref: null,
			value: null,
			ms: null,
		});
	});
});

describe('a device', () => {
	const sensor = first(devices);
	const problems = problemsWith(deviceSchema, sensor);

	it.each([
		[
			{ ref: null, decimals: 4 },
			{ ref: required, decimals: range(0, 3) },
		],
		[{ scale: '1,000' }, { scale: { code: 'ambiguousComma' } }],
		[{ offset: 1e13 }, { offset: range(-1e12, 1e12) }],
		[{ profileId: null }, { profileId: required }],
		[{ kind: 'actor' }, { ref: { code: 'notBit', address: 'D10' } }],
		[
			{ kind: 'actor', ref: makeRef('X', 0) },
			{ ref: { code: 'inputAddress', address: 'X0' } },
		],
		[{ kind: 'actor', ref: makeRef('M', 0), scale: 'left over' }, {}],
		[{ kind: 'action', presetId: null }, {}],
	])('with %j has the problems %j', (fields, expected) => {
		expect(problems(fields)).toEqual(expected);
	});

	it('takes a decimal comma, and is signed unless told otherwise', () => {
		const typed = { ...sensor, scale: '0,25', signed: undefined };
		expect(unwrap(checkRecord(deviceSchema, typed))).toMatchObject({
			scale: 0.25,
			signed: true,
		});
	});
});

it('allows FLOAT only for a 32-bit watch item', () => {
	const problems = problemsWith(watchItemSchema, first(watchItems));
	expect(problems({ format: 'FLOAT', ref: makeRef('D', 0, true) })).toEqual({});
	expect(problems({ format: 'FLOAT' })).toEqual({
		format: { code: 'floatWidth' },
	});
});

it('holds the history retention to its range', () => {
	expect(
		checkRecord(preferencesSchema, { ...preferences, historyMax: 499 }),
	).toEqual(fail({ historyMax: range(500, 10_000) }));
});
