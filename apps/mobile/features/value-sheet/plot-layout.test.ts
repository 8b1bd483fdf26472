import { makeRef } from '@plc/fatek';
import { layOutPlot } from './plot-layout';
import { displayOf } from './value-display';

const plot = (points, lastReadAt, display = (raw) => raw) =>
	layOutPlot(
		points.map(([second, value]) => ({ at: second * 1000, value })),
		{ now: 100_000, lastReadAt: lastReadAt * 1000 },
		display,
	);

test('the line steps, breaks at a gap, and ends at the last read', () => {
	const points = [
		[10, 1],
		[30, 5],
		[50, 9],
		[60, null],
		[70, 7],
	];
	expect(plot(points, 99)).toEqual({
		line: 'M0 94H100V6H200M300 50H590',
		gaps: 'M200 0H300V100H200Z',
		lowest: 5,
		highest: 9,
		seconds: 60,
	});
});

test('a value that was last seen over a minute ago is no lowest or highest', () => {
	const points = [
		[10, 1],
		[20, null],
	];
	expect(plot(points, 20)).toMatchObject({
		line: '',
		gaps: 'M0 0H600V100H0Z',
		lowest: undefined,
	});
});

test('lowest and highest follow the format, and NaN is a gap', () => {
	const [minusOne, two, notANumber] = [0xbf800000, 0x40000000, 0x7fc00000];
	const points = [minusOne, notANumber, two].map((raw, at) => [90 + at, raw]);
	const { number } = displayOf(makeRef('D', 0, true), 'FLOAT');
	expect(plot(points, 100, number)).toMatchObject({
		line: 'M0 94H60M120 6H600',
		lowest: minusOne,
		highest: two,
		seconds: 10,
	});
});
