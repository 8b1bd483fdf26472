import { makeRef, refLabel } from '@plc/fatek';
import { activateProfile } from '@plc/records';
import { first, SAMPLE } from '@plc/records/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '#/services/haptics';
import { LINE_2, startHarness } from '#/testing/harness';
import { layOutLists } from '#/testing/lay-out-lists';
import RegistersScreen from './RegistersScreen';
import { REDRAWS_PER_FRAME } from './useRedrawQueue';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const shows = (name: string | RegExp) => expect(button(name)).toBeOnTheScreen();
const flip = (name: string) =>
	fireEvent.press(screen.getByRole('switch', { name }));

async function openRegisters(records = {}) {
	const harness = await startHarness({
		records: { watchItems: [], devices: [], ...records },
	});
	const onDraw = jest.fn();
	const mount = () =>
		harness.render(
			<Profiler id="registers" onRender={onDraw}>
				<RegistersScreen />
			</Profiler>,
		);
	async function pass(ms: number) {
		await harness.pass(ms);
		layOutLists();
	}
	async function press(name: string | RegExp) {
		fireEvent.press(button(name));
		await pass(100);
	}
	mount();
	return {
		...harness,
		onDraw,
		pass,
		press,
		async read(start: string, count = 2) {
			fireEvent.changeText(screen.getByLabelText('Count'), String(count));
			fireEvent.changeText(screen.getByLabelText('Start address'), start);
			await press('Read');
		},
		async pulse(label: string) {
			// Within one act, React never draws the point as on.
			await act(async () => {
				for (const value of [1, 0]) {
					harness.plc.set(label, value);
					await harness.clock.advance(100);
				}
			});
		},
		async restart() {
			screen.unmount();
			mount();
			await pass(100);
		},
		valueReads: () => harness.module.seen('44', '46', '48').length,
	};
}

test('a table stays live while in view, and only the Read is logged', async () => {
	const { plc, read, pass, history, setInView, valueReads } =
		await openRegisters();
	await read('D0');
	plc.set('D1', 7);
	await pass(1000);
	shows('D1, 7');
	expect(screen.getByText('Live · every 250 ms')).toBeOnTheScreen();
	expect((await history()).map(({ summary }) => summary)).toEqual([
		'Read D0–D1',
	]);

	await setInView(false);
	const reads = valueReads();
	await pass(1000);
	expect(valueReads()).toBe(reads);
});

test('an unchanged refresh draws nothing', async () => {
	const { read, pass, onDraw, valueReads } = await openRegisters();
	await read('X0', 8);
	await pass(2000);
	const reads = valueReads();
	onDraw.mockClear();
	await pass(3000);
	expect(valueReads() - reads).toBe(60);
	expect(onDraw).not.toHaveBeenCalled();
});

test('with Live off it reads only on Read, and its values go stale', async () => {
	const { plc, read, press, pass, valueReads } = await openRegisters();
	await read('T4');
	flip('Live');
	plc.set('T5', 50);
	await pass(100);
	plc.set('T5:done', 1);
	const reads = valueReads();
	await pass(11_000);
	expect(valueReads()).toBe(reads);
	shows('Stale, T5, 0');
	await press('Read');
	shows('Done, T5, 50');
});

test('each pulse counts once, until the marks are cleared', async () => {
	const tick = jest.spyOn(haptics, 'tick');
	const { plc, read, press, pulse } = await openRegisters();
	plc.set('X6', 1);
	await read('x5');
	shows('X6, ON');
	await pulse('X5');
	shows('1 pulse, X5, OFF');
	expect(tick).not.toHaveBeenCalled();

	flip('Tick');
	tick.mockClear();
	await pulse('X5');
	await pulse('X5');
	await press('Read');
	shows('3 pulses, X5, OFF');
	expect(tick).toHaveBeenCalledTimes(2);
	await press('Clear marks');
	shows('X5, OFF');
});

test('the next range’s lamps show nothing of the last one’s', async () => {
	const { plc, read, pass, pulse } = await openRegisters();
	plc.set('X6', 1);
	await read('x5');
	await pulse('X5');
	shows('1 pulse, X5, OFF');
	shows('X6, ON');

	fireEvent.press(button('Next'));
	expect(button(/^X7, /)).toBeOnTheScreen();
	expect(screen.queryAllByLabelText(/X\d, (ON|OFF)/)).toEqual([]);
	await pass(100);
	shows('X7, OFF');
	shows('X8, OFF');
});

test('a word that changes is marked for a moment', async () => {
	const { plc, read, pass } = await openRegisters();
	await read('D0');
	const styleOf = (name: string) => JSON.stringify(button(name).props.style);
	plc.set('D1', 7);
	await pass(300);
	expect(styleOf('D1, 7')).not.toBe(styleOf('D0, 0'));
	await pass(1000);
	expect(styleOf('D1, 7')).toBe(styleOf('D0, 0'));
});

describe('a table of words that all change at once', () => {
	const COUNT = 2 * REDRAWS_PER_FRAME + 1;
	let frames: jest.SpyInstance;
	afterEach(() => frames.mockRestore());

	/** Frames pass only when the test says so. */
	async function changeAll() {
		const waiting: FrameRequestCallback[] = [];
		frames = jest
			.spyOn(globalThis, 'requestAnimationFrame')
			.mockImplementation((callback) => waiting.push(callback));
		const nextFrame = () =>
			act(() => waiting.splice(0).forEach((callback) => callback(0)));
		const registers = await openRegisters();
		await registers.read('D0', COUNT);
		await nextFrame();
		for (let n = 0; n < COUNT; n++) registers.plc.set(`D${n}`, 7);
		await registers.pass(300);
		return { ...registers, nextFrame };
	}
	const countOf = (name: RegExp) => screen.queryAllByLabelText(name).length;

	test('is drawn a few words to a frame', async () => {
		const { nextFrame } = await changeAll();
		for (const drawn of [REDRAWS_PER_FRAME, 2 * REDRAWS_PER_FRAME, COUNT]) {
			expect(countOf(/^D\d+, 7$/)).toBe(drawn);
			await nextFrame();
		}
	});

	test('goes stale all at once, with no wait for a frame', async () => {
		const { module, pass } = await changeAll();
		module.silent = true;
		await pass(2500);
		expect(countOf(/^Stale, D\d+, 7$/)).toBe(COUNT);
	});
});

test('words that scroll into view show their newest values', async () => {
	const { plc, read, pass } = await openRegisters();
	await read('DD0', 64);
	expect(screen.queryByLabelText(/^D126, /)).toBeNull();
	plc.set('D126', 7);
	await pass(500);
	fireEvent.scroll(button('D0, 0'), {
		nativeEvent: { contentOffset: { y: 2400 } },
	});
	shows('D126, 7');
	expect(screen.queryByLabelText(/^D0, /)).toBeNull();
});

test('a forced point is marked, unless the PLC will not tell', async () => {
	const { plc, module, read, pass } = await openRegisters();
	await read('Y2');
	plc.set('Y3', 1);
	plc.forcedPoints.add('Y3');
	await pass(2000);
	shows('Forced, 1 pulse, Y3, ON');

	module.chooseFault = ({ code }) =>
		code === '43' ? { kind: 'errorDigit', digit: '4' } : null;
	await read('S20');
	shows('S20, OFF');
	expect(screen.getByText(/^Forcing cannot be seen/)).toBeOnTheScreen();
});

test('another PLC keeps the query, and none of the values, marks or names', async () => {
	const item = { ref: makeRef('X', 0), label: 'Door', format: 'DEC' };
	const { plc2, runtime, read, pulse, pass } = await openRegisters({
		watchlists: [{ ...first(SAMPLE.records.watchlists), profileId: LINE_2.id }],
		watchItems: [{ ...first(SAMPLE.records.watchItems), ...item }],
	});
	plc2.set('X0', 1);
	await read('X0');
	await pulse('X1');
	flip('Live');
	shows('X0, OFF');
	await act(() =>
		runtime.saveRecords((all) => activateProfile(all, LINE_2.id)),
	);
	expect(screen.queryByLabelText(/X0, OFF|pulse/)).toBeNull();
	await pass(100);
	shows('Door, X0, ON');
	shows('X1, OFF');
});

test('paging stops at the end of the map, and the query survives a restart', async () => {
	const { read, press, restart } = await openRegisters();
	await read('M0');
	expect(button('Previous')).toBeDisabled();
	await read('Y251');
	await press('Next');
	await press('Next');
	expect(button('Next')).toBeDisabled();
	await restart();
	shows('Y254, OFF');
	expect(screen.getByLabelText('Start address')).toHaveDisplayValue('254');
	await press('Recent M0–M1');
	shows('M1, OFF');
});

test('a faulty query is refused with its reason, and nothing is read', async () => {
	const { read, valueReads } = await openRegisters();
	await read('X250', 8);
	expect(screen.getByText(/^X256 is out of range/)).toBeOnTheScreen();
	expect(valueReads()).toBe(0);
});

test('R100.3 opens the bits, and a word below zero also shows its sign', async () => {
	const { plc, read, press, pass } = await openRegisters();
	plc.set('R100', 65461);
	await read('R100.3');
	expect(screen.getByLabelText('R100.3, OFF')).toBeOnTheScreen();
	await press(/^(Cancel|Close)$/);
	await pass(1000);
	shows('SDEC -75, R100, 65461');
});

test('the whole range goes to a watchlist', async () => {
	const { read, press, runtime } = await openRegisters();
	await read('X0', 3);
	await press('Add range to a watchlist');
	await press(/^Filler/);
	const { watchItems } = runtime.getRecordStore().records;
	expect(watchItems.map(({ ref }) => refLabel(ref))).toEqual([
		'X0',
		'X1',
		'X2',
	]);
});

test('a screen reader hears a fast value every few seconds, and the last one', async () => {
	jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
	const { plc, read, pass } = await openRegisters();
	await read('D0', 1);
	const heard = new Set();
	for (let value = 1; value <= 20; value++) {
		plc.set('D0', value);
		await pass(250);
		heard.add(button(/^D0, /).props.accessibilityLabel);
	}
	expect(screen.getByText('20')).toBeOnTheScreen();
	expect(heard.size).toBe(2);
	await pass(3000);
	shows('D0, 20');
});
