import { makeRef } from '@plc/fatek';
import { Profiler } from 'react';
import { ValueCard } from '#/features/plc/ValueCard';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { useReading } from './readings';
import { usePolling } from './usePolling';

const live = (value: number) => ({ state: 'live', value });

function useD0({ target = LINE_1, periodMs = 1000 as number | null }) {
	usePolling([{ target, reads: [D(0)] }], periodMs);
	return useReading(target, D(0));
}

/** Eight live rows, and a list of the addresses that React draws. */
async function startTable() {
	const harness = await startHarness();
	const refs = Array.from({ length: 8 }, (_, address) => D(address));
	const drawn: number[] = [];
	function Table() {
		usePolling([{ target: LINE_1, reads: refs }], 250);
		usePolling([{ target: LINE_1, reads: 'status' }], 1000);
		return refs.map((ref) => (
			<Profiler
				key={ref.address}
				id="row"
				onRender={() => drawn.push(ref.address)}
			>
				<ValueCard target={LINE_1} register={ref} show={String} />
			</Profiler>
		));
	}
	const screen = harness.render(<Table />);
	await harness.pass(1000);
	expect(screen.getByLabelText('D7, 0')).toBeOnTheScreen();
	drawn.length = 0;
	return { ...harness, screen, drawn };
}

test('an unchanged refresh dispatches and draws nothing, and a changed one draws its row', async () => {
	const { runtime, module, plc, pass, screen, drawn, history } =
		await startTable();
	const onAction = jest.fn();
	runtime.store.subscribe(onAction);
	const requests = module.log.length;
	await pass(5000);
	expect(module.log.length - requests).toBeGreaterThanOrEqual(20);
	expect(drawn).toEqual([]);

	plc.set('D2', 9);
	await pass(500);
	expect(screen.getByLabelText('D2, 9')).toBeOnTheScreen();
	expect(drawn).toEqual([2]);
	expect(onAction).not.toHaveBeenCalled();
	expect(await history()).toEqual([]);
});

test('out of view nothing is polled or drawn, and the first draw back is up to date', async () => {
	const { module, plc, pass, setInView, screen, drawn } = await startTable();
	setInView(false);
	await pass(100);
	drawn.length = 0;
	const requests = module.log.length;
	plc.set('D0', 5);
	await pass(10_000);
	expect(module.log).toHaveLength(requests);
	expect(drawn).toEqual([]);

	setInView(true);
	expect(screen.getByLabelText('Stale, D0, 0')).toBeOnTheScreen();
	expect(screen.getAllByText('Stale · 10 s ago')).toHaveLength(8);
	await pass(100);
	expect(screen.getByLabelText('D0, 5')).toBeOnTheScreen();
});

test('with no period it reads once each time it comes into view', async () => {
	const { plc, pass, setInView, renderHook } = await startHarness();
	const { result } = renderHook(useD0, { periodMs: null });
	await pass(100);
	plc.set('D0', 5);
	await pass(5000);
	expect(result.current).toEqual(live(0));
	setInView(false);
	setInView(true);
	await pass(100);
	expect(result.current).toEqual(live(5));
});

test('a new period keeps the values, and does not disturb a user’s read', async () => {
	const { runtime, plc, pass, renderHook, history } = await startHarness({
		module: { scanMs: 100 },
	});
	plc.set('D0', 5);
	const { result, rerender } = renderHook(useD0, { periodMs: 5000 });
	await pass(1000);
	const reading = runtime.readAndLog(LINE_1, [D(0)], 'Refresh Filler');
	rerender({ periodMs: 2000 });
	expect(result.current).toEqual(live(5));
	await pass(1000);
	expect(await reading).toBeNull();
	expect(await history()).toMatchObject([
		{ summary: 'Refresh Filler', ok: true },
	]);
});

test('after a change of PLC, the old one is neither shown nor polled', async () => {
	const { module, plc, plc2, pass, renderHook } = await startHarness();
	plc.set('D0', 1);
	plc2.set('D0', 2);
	const { result, rerender } = renderHook(useD0, { target: LINE_1 });
	await pass(500);
	expect(result.current).toEqual(live(1));

	const requests = module.log.length;
	rerender({ target: LINE_2 });
	expect(result.current).toBeUndefined();
	await pass(3000);
	expect(result.current).toEqual(live(2));
	expect(
		module.log.slice(requests).filter(({ station }) => station === 1),
	).toEqual([]);
});

test('one call polls several PLCs and aspects, until it unmounts', async () => {
	const { module, plc, plc2, pass, renderHook } = await startHarness();
	const y3 = makeRef('Y', 3);
	plc.forcedPoints.add('Y3');
	plc2.set('D0', 2);
	const { result, unmount } = renderHook(() => {
		const { refreshMs } = usePolling(
			[
				{ target: LINE_1, reads: [y3], aspect: 'forced' },
				{ target: LINE_2, reads: [D(0)] },
			],
			2000,
		);
		const readings = [
			useReading(LINE_1, y3, 'forced'),
			useReading(LINE_2, D(0)),
		];
		return { refreshMs, readings };
	});
	await pass(5000);
	expect(result.current.readings).toEqual([live(1), live(2)]);
	expect(result.current.refreshMs()).toBeCloseTo(2000, -2);

	unmount();
	const requests = module.log.length;
	await pass(5000);
	expect(module.log).toHaveLength(requests);
});
