import { planRead, refKey } from '@plc/fatek';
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
			const published = view.snapshots.length;
			for (let later = 0; later < 5; later++)
				expect(await refresh()).toBe(needed);
			expect(view.snapshots).toHaveLength(published + 5 * needed);
		},
	);

	it('is not asked for on every refresh, even at the slowest period', async () => {
		const { rig, bad, refresh, ready } = watch64(50, 10_000);
		rig.plc.refusedAddresses.add(bad);
		await ready;
		expect(await refresh()).toBeLessThan(await refresh());
	});

	it("comes back by itself, or at once on a user's read", async () => {
		const { rig, view, bad, expected, ready } = watch64(1);
		await ready;
		for (const wait of [
			() => rig.clock.advance(16_000),
			() => rig.clock.until(view.poller.refresh()),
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
