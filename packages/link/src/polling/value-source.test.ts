import { makeRef, planRead, refKey } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { ValueSource } from '..';
import { D, failedWith, live, Rig } from '../../testing/rig';

const REFUSED = failedWith({ code: 'plcError', digit: 'A' });

function watch64(stride: number, periodMs = 1000) {
	const rig = new Rig();
	const refs = Array.from({ length: 64 }, (_, index) => D(index * stride));
	for (const ref of refs) rig.plc.set(refKey(ref), ref.address + 1);
	const bad = refKey(D(20 * stride));
	const view = rig.open(new ValueSource(refs), periodMs);
	const expected = Object.fromEntries(
		refs.map((ref) => [refKey(ref), live(ref.address + 1)]),
	);
	/** The requests of one more refresh. */
	const refresh = async () => {
		rig.module.log.length = 0;
		await rig.clock.advance(periodMs);
		return rig.wire.filter((code) => code === 'read').length;
	};
	view.poller.resume();
	return {
		rig,
		view,
		refs,
		bad,
		expected,
		refresh,
		ready: rig.clock.advance(500),
	};
}

describe('one refused address of 64', () => {
	it.each([1, 2, 50])(
		'fails alone, and later refreshes cost no more than the other 63 (stride %i)',
		async (stride) => {
			const { rig, view, refs, bad, expected, refresh, ready } =
				watch64(stride);
			const others = refs.filter((ref) => refKey(ref) !== bad);
			const needed = planRead(others, { exact: true }).length;
			await ready;
			rig.plc.refusedAddresses.add(bad);
			expect(await refresh()).toBeGreaterThan(needed);
			expect(view.readings()).toEqual({
				...expected,
				[bad]: REFUSED,
			});
			const published = view.shown.length;
			for (let later = 0; later < 5; later++)
				expect(await refresh()).toBe(needed);
			expect(view.shown).toHaveLength(published);
		},
	);

	it('is not asked for on every refresh, even at the slowest period', async () => {
		const { rig, bad, refresh, ready } = watch64(50, 10_000);
		rig.plc.refusedAddresses.add(bad);
		await ready;
		expect(await refresh()).toBeLessThan(await refresh());
	});

	it("comes back by itself, or at once on a user's read", async () => {
		const { rig, view, refs, bad, expected, ready } = watch64(1);
		await ready;
		for (const wait of [
			() => rig.clock.advance(16_000),
			() => rig.clock.until(rig.startRead(refs)),
		]) {
			rig.plc.refusedAddresses.add(bad);
			await rig.clock.advance(1000);
			expect(view.reading(bad)).toEqual(REFUSED);
			rig.plc.refusedAddresses.clear();
			await wait();
			expect(view.readings()).toEqual(expected);
		}
	});

	it('shows its own error again after an outage', async () => {
		const { rig, view, bad, ready } = watch64(1);
		rig.plc.refusedAddresses.add(bad);
		await ready;
		rig.module.silent = true;
		await rig.clock.advance(6000);
		expect(view.reading(bad)).toEqual(failedWith({ code: 'silent' }));
		rig.module.silent = false;
		await rig.clock.advance(5000);
		expect(view.reading(bad)).toEqual(REFUSED);
	});
});

describe('a list', () => {
	it('loses nothing to a refused address that it does not hold', async () => {
		const { rig, view, expected, ready } = watch64(2);
		rig.plc.refusedAddresses.add('D21');
		await ready;
		expect(view.readings()).toEqual(expected);
	});

	it('refuses an address outside the map with the range, without asking', async () => {
		const rig = new Rig();
		expect(await rig.read(D(4096))).toEqual(
			failedWith({
				code: 'addressOutsideMap',
				address: 'D4096',
				ranges: 'D0–4095',
			}),
		);
		expect(rig.network.dials).toBe(0);
	});
});

describe('the seam between R3839 and R3840', () => {
	it('is crossed by no block and no pair of words', async () => {
		const rig = new Rig();
		const words = Array.from({ length: 8 }, (_, index) =>
			makeRef('R', 3836 + index),
		);
		words.forEach((ref, index) => rig.plc.set(refKey(ref), index + 1));
		const values = await rig.clock.until(
			rig.startRead([...words, makeRef('R', 3839, true)]),
		);
		expect(values).toEqual({
			ok: true,
			value: [1, 2, 3, 4, 5, 6, 7, 8, 4 + 5 * 65_536],
		});
		expect(
			rig.module.log.filter(({ reply }) => reply?.charAt(5) === 'A'),
		).toEqual([]);
	});
});

describe('flags', () => {
	const outputs = [250, 3, 255].map((address) => makeRef('Y', address));

	it('tell which points are forced and which timers are done', async () => {
		const rig = new Rig();
		rig.plc.forcedPoints.add('Y255');
		rig.plc.set('T5:done', 1);
		const forced = rig.poll(new ValueSource(outputs, 'forced'), 2000);
		const done = rig.poll(
			new ValueSource([makeRef('T', 4), makeRef('T', 5)], 'done'),
			250,
		);
		await rig.clock.advance(100);
		expect({ ...forced.readings(), ...done.readings() }).toEqual({
			'Y3:forced': live(0),
			'Y250:forced': live(0),
			'Y255:forced': live(1),
			'T4:done': live(0),
			'T5:done': live(1),
		});
	});

	it.each([
		['refusedCommands', 'plcError'],
		['ignoredCommands', 'unsupported'],
	] as const)(
		'with 43 among the %s fail as %s, and are seldom asked for',
		async (commands, code) => {
			const rig = new Rig();
			rig.plc[commands].add('43');
			const forced = rig.poll(
				new ValueSource([makeRef('Y', 0), makeRef('Y', 1)], 'forced'),
				2000,
			);
			await rig.clock.advance(20_000);
			expect(forced.reading('Y1:forced')).toMatchObject({ failure: { code } });
			expect([rig.module.seen('43').length, rig.reachability]).toEqual([2, []]);
		},
	);
});
