import { describe, expect, it } from 'vitest';
import { refKey } from './address';
import { planRead, type PlanOptions } from './read-plan';
import { refsOf } from './testing';

const series = (type: string, first: number, count: number, step = 1) =>
	Array.from(
		{ length: count },
		(_, index) => `${type}${first + index * step}`,
	).join(' ');

const requests = (labels: string, options?: PlanOptions) =>
	planRead(refsOf(labels), options).map(
		({ command }) => `${command.code} ${command.data}`,
	);

function decoded(labels: string, data: string) {
	const [exchange] = planRead(refsOf(labels));
	const values = exchange?.command.decode(data);
	return (
		values &&
		Object.fromEntries(
			values.map((value, index) => [exchange?.refs.map(refKey)[index], value]),
		)
	);
}

describe('planRead', () => {
	it('plans nothing for nothing', () => {
		expect(planRead([])).toEqual([]);
	});

	it.each([
		['D5', 'D00005'],
		['D5 D5', 'D00005'],
		['R100:32', 'DR00100'],
		['Y3', 'Y0003'],
		['T5', 'RT0005'],
		['C200', 'DRC0200'],
	])('reads %s by its own name', (labels, name) => {
		expect(requests(labels)).toEqual([`48 01${name}`]);
	});

	it.each([
		['a run as a block', series('D', 0, 64), ['46 40D00000']],
		['across a small gap', 'D0 D1 D2 D5 D6 D7', ['46 08D00000']],
		['neighbours as a double word', 'D0 D1 R9', ['48 02DD00000R00009']],
		['timers as a block', series('T', 0, 4), ['46 04RT0000']],
		[
			'T and C never as double words',
			'T0 T1 C0 C1',
			['48 04RT0000RT0001RC0000RC0001'],
		],
		[
			'32-bit counters by name',
			'C199 C200 C201',
			['48 03DRC0200DRC0201RC0199'],
		],
		['points as groups', 'X9 X20 M3 M17 M30', ['48 02DWM0000WX0008']],
		[
			'many points as a block of groups',
			series('M', 0, 64, 4),
			['46 10WM0000'],
		],
		['a group that ends with the map', 'Y250 Y255 D0', ['48 02D00000WY0240']],
		['points that no group holds', 'M2000 M2001 D0', ['48 03D00000M2000M2001']],
		['around the hole in R', 'R4167 R5000', ['48 02R04167R05000']],
		['an address outside the map alone', 'D4095 D4096', ['48 02D04095D04096']],
	])('reads %s', (_, labels, expected) => {
		expect(requests(labels)).toEqual(expected);
	});

	it.each([
		['bridges no gap', 'D0 D1 D2 D5', ['48 03DD00001D00000D00005']],
		['uses no part-filled group', 'M0 M2 M4', ['48 03M0000M0002M0004']],
		['uses a full group', `${series('M', 8, 16)} D0`, ['48 02D00000WM0008']],
		['uses a block of words', series('R', 7, 9), ['46 09R00007']],
		['uses a block of bits', series('M', 3, 12), ['44 0CM0003']],
	])('when exact, %s', (_, labels, expected) => {
		expect(requests(labels, { exact: true })).toEqual(expected);
	});

	it('turns a run into a block once that saves a mixed read', () => {
		const run = series('R', 0, 8);
		const codes = (scattered: number) =>
			requests(`${run} ${series('D', 0, scattered, 60)}`).map((request) =>
				request.slice(0, 5),
			);
		expect(codes(56)).toEqual(['48 3C']);
		expect(codes(64)).toEqual(['46 08', '48 40']);
	});

	it('takes the low word of a 32-bit value from the lower address', () => {
		expect(decoded('R2:32 R3 R3:32', '968000980001')).toEqual({
			'R2:32': 10_000_000,
			R3: 0x98,
			'R3:32': 0x10098,
		});
	});

	it('takes the lowest point of a group from bit 0', () => {
		expect(decoded('M0 M1 M31 D0', '800000010007')).toEqual({
			M0: 1,
			M1: 0,
			M31: 1,
			D0: 7,
		});
	});

	it('rejects a bit that is not 0 or 1', () => {
		expect(decoded('Y3', '2')).toBeNull();
	});
});
