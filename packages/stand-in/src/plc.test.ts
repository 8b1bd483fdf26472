import { encodeFrame } from '@plc/fatek';
import { MANUAL_EXCHANGES } from '@plc/fatek/testing';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { StandInPlc } from './plc';

let plc: StandInPlc;
beforeEach(() => {
	plc = new StandInPlc();
});

const frame = (text: string, station = 1) =>
	encodeFrame({ station, code: text.slice(0, 2), body: text.slice(2) });

/** From the command code and data to the error digit and data. */
const ask = (text: string) => plc.answer(frame(text))?.slice(5, -3);

const setAll = (values: Record<string, number>) =>
	Object.entries(values).forEach(([label, value]) => plc.set(label, value));

describe("the manual's examples", () => {
	const BEFORE: Record<string, () => void> = {
		'40': () => Object.assign(plc.flags, { romPack: true, idSet: true }),
		'41': () => (plc.running = false),
		'43': () => ['10', '12', '16'].forEach((point) => ask(`421Y00${point}`)),
		'44': () => setAll({ X51: 1, X53: 1, X54: 1 }),
		'46': () => setAll({ R12: 0x10a5, R13: 0x7fc4, R14: 1 }),
		'48': () => {
			setAll({ R1: 0x5c34, Y9: 1 });
			for (let bit = 0; bit < 32; bit++) plc.set(`M${bit}`, 0x3547ba >> bit);
		},
		'49': () => setAll({ Y1: 1, R3: 9 }),
		'53': () => (plc.flags.idSet = true),
	};
	const AFTER: Record<string, Record<string, number>> = {
		'42': { X16: 0 },
		'45': { Y0: 1, Y1: 0, Y2: 0, Y3: 1 },
		'47': { Y8: 0, Y9: 1, Y23: 1, Y24: 1, Y39: 0 },
		'49': { Y0: 1, Y1: 0, M8: 1, M9: 0, R2: 0xff, R3: 0 },
	};

	it.each(MANUAL_EXCHANGES)('$name', ({ name, request, response }) => {
		const code = name.slice(0, 2);
		BEFORE[code]?.();
		expect(plc.answer(request)).toBe(response);
		expect(plc.running).toBe(true);
		for (const [label, value] of Object.entries(AFTER[code] ?? {}))
			expect([label, plc.get(label)]).toEqual([label, value]);
	});
});

describe('memory', () => {
	it('keeps the low word at the lower address', () => {
		plc.set('R2:32', 10_000_000);
		expect(ask('4602DR00002')).toBe('00098968000000000');
		expect(ask('4602R00002')).toBe('096800098');
	});

	it('keeps contacts apart from values, and 32-bit counters apart', () => {
		setAll({ T5: 7, C200: 0x12345678, C201: -1 });
		expect(ask('4804T0005RT0005DRC0200DRC0201')).toBe('00000712345678FFFFFFFF');
	});

	it('sets, resets, disables and enables a point', () => {
		const state = () => [plc.get('M7'), ask('4301M0007')];
		const states = ['3', '1', '4', '2'].map((action) => {
			ask(`42${action}M0007`);
			return state();
		});
		expect(states).toEqual([
			[1, '00'],
			[1, '01'],
			[0, '01'],
			[0, '00'],
		]);
	});

	it('has step relays, contacts and the scan time', () => {
		setAll({ S999: 1, 'T5:done': 1, 'C200:done': 1 });
		plc.setScanTime({ now: 4, longest: 9, shortest: 1 });
		expect(ask('4804S0999T0005C0200RT0005')).toBe('01110000');
		expect(ask('4603R04136')).toBe('0000400090001');
	});

	it('reads 256 bits for a count of 00', () => {
		expect(ask('4400X0000')).toHaveLength(257);
	});

	it.each(['D4096', 'R4167:32', 'Q1', ''])('has no label %j', (label) => {
		expect(() => plc.get(label)).toThrow(RangeError);
	});
});

describe('refusals', () => {
	it.each([
		['past the end of D', '4602D04095', 'A'],
		['across the hole in R', '4602R04167', 'A'],
		['a block across R3839/R3840', '4608R03836', 'A'],
		['a double word across R3839/R3840', '4801DR03839', 'A'],
		['a write to a contact', '423T0005', 'A'],
		['a double word over the edge', '4801DR08071', 'A'],
		['a group off a multiple of 8', '4801WM0004', 'A'],
		['a group past the end', '4801WM1992', 'A'],
		['a 32-bit counter as a word', '4801RC0200', 'A'],
		['a block of 32-bit counters', '4602DRC0200', 'A'],
		['a word as a bit', '4401D00000', 'A'],
		['a bit as a word', '4601M0000', 'A'],
		['65 words', '4641D00000', '2'],
		['33 double words', '4621DD00000', '2'],
		['66 units in a mixed read', `4821${'DD00000'.repeat(33)}`, '2'],
		['33 units in a mixed write', `4921${'M00001'.repeat(33)}`, '2'],
		['a bit of 2', '4501M00002', '2'],
		['a value that is not hex', '4701D0000000G0', '2'],
		['an unknown point action', '425M0000', '2'],
		['a short address', '4601D0000', '4'],
		['a missing value', '4701D00000', '4'],
		['data left over', '4801D00000D00001', '4'],
		['data after a status request', '400', '4'],
		['too long a loop-back', `4E${'0'.repeat(257)}`, '4'],
		['an unknown command', '4F', '4'],
	])('%s', (_, request, digit) => {
		expect(ask(request)).toBe(digit);
	});

	it('executes none of a write with one bad item', () => {
		expect(ask('4902D000000001D040960001')).toBe('A');
		expect(plc.get('D0')).toBe(0);
	});

	it('refuses whatever touches a refused address', () => {
		plc.refusedAddresses.add('D5').add('M9').add('T1');
		const touching = ['4608D00000', '4801DD00004', '4801WM0000', '4801RT0001'];
		expect(touching.map(ask)).toEqual(['A', 'A', 'A', 'A']);
		expect(ask('4802D00004T0001')).toBe('000000');
	});

	it('can lack a command', () => {
		plc.refusedCommands.add('53').add('4E');
		expect(['53', '4E0AB'].map(ask)).toEqual(['4', '4']);
	});

	it('can ignore a command', () => {
		plc.ignoredCommands.add('4E');
		expect(['4E0AB', '40'].map(ask)).toEqual([undefined, '0010000']);
	});

	it('can refuse Run, yet still stops', () => {
		plc.runRefusal = '5';
		expect(['410', '411'].map(ask)).toEqual(['0', '5']);
		expect(plc.running).toBe(false);
	});

	it('can acknowledge Stop and keep running', () => {
		plc.ignoresRunStop = true;
		expect(['410', '40'].map(ask)).toEqual(['0', '0010000']);
	});

	it('answers any well-framed request', () => {
		const requests = fc.stringMatching(
			/^4[0-9][0-4]{0,2}(D?(W?[XM]|R[TC]?|D)[0-9]{4,5}[01F]{0,4}){0,3}$/,
		);
		fc.assert(
			fc.property(requests, (request) => {
				expect(ask(request)).toMatch(/^(0[\dA-F]*|[24A])$/);
			}),
			{ numRuns: 1000 },
		);
	});
});

describe('stations', () => {
	it("is silent on a bad LRC or another station's number", () => {
		expect(plc.answer('\x020140C8\x03')).toBeNull();
		expect(plc.answer(frame('40', 2))).toBeNull();
	});

	it('answers station 0 with its own number, unless told not to', () => {
		plc = new StandInPlc(7);
		expect(plc.answer(frame('40', 0))).toBe(frame('400010000', 7));
		plc.answersStationZero = false;
		expect(plc.answer(frame('40', 0))).toBeNull();
	});

	it('describes the model that it was given', () => {
		Object.assign(plc.model, { unitType: 0, points: 6, osVersion: 0x51 });
		expect(ask('53')).toMatch(/^001000651/);
	});

	it('reports a low battery in the detailed status only', () => {
		Object.assign(plc.flags, { batteryLow: true, emergencyStop: true });
		expect(ask('40')).toBe('0410000');
		expect(ask('53')).toMatch(/^043/);
	});
});

describe('the ladder', () => {
	it('overwrites a value in RUN only', () => {
		plc.ladder = () => plc.set('D5', 1);
		const writeAndRead = () => ['4701D000050009', '4601D00005'].map(ask)[1];
		expect(writeAndRead()).toBe('00001');
		plc.running = false;
		expect(writeAndRead()).toBe('00009');
	});

	it('cannot change a forced point, though a write can', () => {
		plc.ladder = () => setAll({ Y0: 0, Y1: 0 });
		plc.forcedPoints.add('Y1');
		ask('4502Y000011');
		expect(['4402Y0000', '4302Y0000'].map(ask)).toEqual(['001', '001']);
	});
});
