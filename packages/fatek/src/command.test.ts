import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setRunning } from './change-commands';
import { errorMeaning, readReply, type Command } from './command';
import { encodeFrame } from './frame';
import { loopBack } from './nonce';
import { blockRead, mixedRead } from './read-commands';
import { hasFault, readDetail, readStatus } from './status';

const reply = (code: string, body: string, station = 1) =>
	encodeFrame({ station, code, body });

const answer = <T>(command: Command<T>, body: string) =>
	readReply(reply(command.code, body), 1, command);

const damaged = (damage: string) => ({
	ok: false,
	error: { code: 'damaged', damage },
});

const readWord = blockRead({ type: 'D', address: 0, width: 16 }, 1);
const readBits = blockRead({ type: 'M', address: 0, width: 1 }, 2);
const readBit = mixedRead([{ type: 'Y', address: 0, width: 1 }]);

describe('readReply', () => {
	it('accepts lower-case digits', () => {
		expect(answer(readWord, '0beef')).toEqual({ ok: true, value: [0xbeef] });
	});

	it.each([
		['framing', '014600001'],
		['checksum', reply('46', '00001').replace('0001', '0002')],
		['station', reply('46', '00001', 2)],
		['command', reply('48', '00001')],
		['characters', reply('46', '0 001')],
		['characters', reply('46', '00x01')],
		['length', reply('46', '')],
		['length', reply('46', '0001')],
		['length', reply('46', '000010002')],
		['length', reply('46', 'A0001')],
	])('finds the wrong %s in %j', (damage, text) => {
		expect(readReply(text, 1, readWord)).toEqual(damaged(damage));
	});

	it('rejects a bit that is not 0 or 1', () => {
		expect(answer(readBits, '012')).toEqual(damaged('characters'));
		expect(answer(readBit, '0F')).toEqual(damaged('characters'));
	});

	it.each([
		['2', 'illegalValue'],
		['4', 'illegalFormat'],
		['5', 'ladderChecksum'],
		['6', 'idMismatch'],
		['7', 'ladderSyntax'],
		['9', 'unsupportedFunction'],
		['A', 'illegalAddress'],
		['3', 'unknown'],
	])('gives error %s, which means %s', (digit, meaning) => {
		expect(answer(readWord, digit.toLowerCase())).toEqual({
			ok: false,
			error: { code: 'plcError', digit },
		});
		expect(errorMeaning(digit)).toBe(meaning);
	});

	it('accepts nothing of the wrong shape, and never throws', () => {
		const commands = fc.constantFrom<Command<unknown>>(
			...[readWord, readBits, readBit, readStatus, setRunning(true)],
		);
		const bodies = fc.oneof(
			fc.stringMatching(/^0?[0-2a-fG]{0,7}$/),
			fc.string({ unit: 'binary' }),
		);
		fc.assert(
			fc.property(commands, bodies, (command, body) => {
				const digit =
					command === readBits || command === readBit ? '01' : '0-9a-f';
				const shape = new RegExp(`^0[${digit}]{${command.replyLength}}$`, 'i');
				expect(answer(command, body).ok).toBe(shape.test(body));
				expect(readReply(body, 1, command).ok).toBe(false);
			}),
			{ numRuns: 3000 },
		);
	});
});

describe('blockRead', () => {
	it('sends a count of 256 as 00', () => {
		expect(blockRead({ type: 'X', address: 0, width: 1 }, 256)).toMatchObject({
			data: '00X0000',
			replyLength: 256,
		});
	});
});

describe('the status', () => {
	it.each([
		['04', 'ladderChecksumError'],
		['10', 'watchdogError'],
		['40', 'emergencyStop'],
	])('shows mask %s as the fault %s', (byte, flag) => {
		const status = readStatus.decode(`${byte}0000`);
		const raised = Object.entries({ ...status }).filter(([, isSet]) => isSet);
		expect(raised).toEqual([[flag, true]]);
		expect(status && hasFault(status)).toBe(true);
	});

	it('finds no fault in the other bits or the reserved bytes', () => {
		const status = readStatus.decode('ABFFFF');
		expect(status?.running).toBe(true);
		expect(status && hasFault(status)).toBe(false);
	});

	it('accepts details of 28 whole bytes or more', () => {
		const ofDigits = (digits: number) =>
			answer(readDetail, '0'.repeat(1 + digits));
		expect(ofDigits(56)).toMatchObject({
			value: { unitType: 'MA', points: 10 },
		});
		expect(ofDigits(54)).toEqual(damaged('length'));
		expect(ofDigits(57).ok).toBe(false);
	});

	it('shows codes that no source explains as they are', () => {
		expect(readDetail.decode('02070941'.padEnd(128, '0'))).toEqual({
			batteryLow: true,
			unitType: '07',
			points: null,
			pointsCode: '09',
			osVersion: '4.1',
			description: '070941'.padEnd(54, '0'),
		});
	});
});

describe('a loop-back', () => {
	it.each([
		['00000AB12', { ok: true }],
		['00000ab12', { ok: true }],
		['00000AB13', { error: { code: 'damaged' } }],
		['4', { error: { code: 'plcError' } }],
	])('answered by %s gives %j', (body, expected) => {
		const reply = encodeFrame({ station: 1, code: '4E', body });
		expect(readReply(reply, 1, loopBack(0xab12))).toMatchObject(expected);
	});
});
