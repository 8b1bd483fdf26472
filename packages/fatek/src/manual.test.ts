import { describe, expect, it } from 'vitest';
import { setRunning, writeValue } from './change-commands';
import {
	exchangeBytes,
	readReply,
	requestFrame,
	type Command,
} from './command';
import { loopBack } from './nonce';
import { blockRead, mixedRead } from './read-commands';
import { readDetail, readStatus } from './status';
import { MANUAL_EXCHANGES, refOf } from './testing';

function example(code: string) {
	const found = MANUAL_EXCHANGES.find(({ name }) => name.startsWith(code));
	if (!found) throw new RangeError(`The manual has no command ${code}`);
	return found;
}

const EXPECTED: [string, Command<unknown>, unknown][] = [
	[
		'status',
		readStatus,
		{
			running: true,
			ladderChecksumError: false,
			watchdogError: false,
			emergencyStop: false,
		},
	],
	['Run', setRunning(true), true],
	[
		'block of bits',
		blockRead({ type: 'X', address: 50, width: 1 }, 6),
		[0, 1, 0, 1, 1, 0],
	],
	[
		'block of words',
		blockRead({ type: 'R', address: 12, width: 16 }, 3),
		[0x10a5, 0x7fc4, 0x0001],
	],
	[
		'mixed read',
		mixedRead([
			{ type: 'R', address: 1, width: 16 },
			{ type: 'Y', address: 9, width: 1 },
			{ type: 'M', address: 0, width: 32 },
		]),
		[0x5c34, 1, 0x003547ba],
	],
	[
		'detailed status',
		readDetail,
		{
			batteryLow: false,
			unitType: 'MC',
			points: 20,
			pointsCode: '02',
			osVersion: '4.0',
			description: '0102408000010001000064006407D203E800001F88100001000100',
		},
	],
];

describe("the manual's examples", () => {
	it.each(EXPECTED)('%s matches byte for byte', (_, command, value) => {
		const { request, response } = example(command.code);
		expect(requestFrame(1, command)).toBe(request);
		expect(readReply(response, 1, command)).toEqual({ ok: true, value });
		expect(exchangeBytes(command)).toBe(request.length + response.length);
	});

	it('the loop-back matches byte for byte', () => {
		const { request, response } = example('4E');
		expect(requestFrame(1, { ...loopBack(0), data: 'ABCDEFG' })).toBe(request);
		expect(response).toBe(request);
	});

	// The manual's requests here force a point and write a group: the app does neither.
	it.each([
		['Y3', 1, '\x0201423Y000318\x03'],
		['M1911', 0, '\x0201424M191116\x03'],
		['D5', 1234, '\x02014701D0000504D242\x03'],
		['R2:32', 10_000_000, '\x02014701DR00002009896805F\x03'],
		['T5', 7, '\x02014701RT0005000761\x03'],
		['C200', 1, '\x02014701DRC0200000000014B\x03'],
	])(
		'writing %s is one frame, answered as in the manual',
		(label, raw, frame) => {
			const command = writeValue(refOf(label), raw);
			expect(requestFrame(1, command)).toBe(frame);
			expect(readReply(example(command.code).response, 1, command).ok).toBe(
				true,
			);
		},
	);

	it('a Stop request is the same bytes as the reply that accepts it', () => {
		expect(requestFrame(1, setRunning(false))).toBe(example('41').response);
	});
});
