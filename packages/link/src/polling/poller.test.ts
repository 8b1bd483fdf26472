import { describe, expect, it } from 'vitest';
import { detailSource, STATUS_KEY, statusSource, ValueSource } from '..';
import {
	D,
	failedWith,
	live,
	OVEN,
	Rig,
	stale,
	write,
} from '../../testing/rig';

const countReads = (rig: Rig) =>
	rig.wire.filter((code) => code === 'read').length;

describe('a feed', () => {
	it('has no reading until the PLC gives one, and then reads every period', async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(4);
		expect(view.reading('D0')).toBeUndefined();
		await rig.clock.advance(4500);
		expect(countReads(rig)).toBe(5);
		expect(view.snapshots.at(-1)?.readAt).toEqual(
			new Map([['D0', rig.status().lastReplyAt]]),
		);
	});

	it.each([
		[1000, 3000],
		[5000, 15_000],
		[null, 10_000],
	])(
		'paused at a period of %s reads nothing, and is stale after %i ms',
		async (periodMs, staleMs) => {
			const rig = new Rig();
			const view = rig.poll(new ValueSource([D(0)]), periodMs);
			await rig.clock.advance(5);
			view.poller.pause();
			await rig.clock.advance(staleMs - 1);
			expect(view.reading('D0')).toEqual(live(0));
			await rig.clock.advance(1);
			expect(view.reading('D0')).toEqual(stale(0));
			expect(countReads(rig)).toBe(1);
		},
	);

	it('with refresh off reads once on each focus', async () => {
		const rig = new Rig();
		const { poller } = rig.poll(new ValueSource([D(0)]), null);
		await rig.clock.advance(60_000);
		poller.pause();
		poller.resume();
		await rig.clock.advance(60_000);
		expect(countReads(rig)).toBe(2);
	});

	it('with refresh off still sees an offline PLC come back', async () => {
		const rig = new Rig();
		rig.module.silent = true;
		const view = rig.poll(new ValueSource([D(0)]), null);
		await rig.clock.advance(20_000);
		rig.module.silent = false;
		await rig.clock.advance(8000);
		expect(view.reading('D0')).toEqual(live(0));
	});

	it('never piles up polls behind a slow PLC', async () => {
		const rig = new Rig({ module: { scanMs: 1500 } });
		const { poller } = rig.poll(new ValueSource([D(0)]), 100);
		for (let second = 0; second < 10; second++) {
			poller.resume();
			await rig.clock.advance(1000);
		}
		poller.pause();
		const atPause = countReads(rig);
		await rig.clock.advance(60_000);
		expect([atPause, countReads(rig)]).toEqual([6, 6]);
	});

	it('keeps the identity of a reading that has not changed', async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0), D(1)]), 1000);
		await rig.clock.advance(10);
		const before = view.reading('D0');
		rig.plc.set('D1', 5);
		await rig.clock.advance(1000);
		expect(view.reading('D0')).toBe(before);
		expect(view.reading('D1')).toEqual(live(5));
	});

	it('ages each value by its own last read', async () => {
		const rig = new Rig();
		const view = rig.open(new ValueSource([D(0), D(1)]), null);
		await rig.clock.until(view.poller.refresh());
		await rig.clock.advance(5000);
		await rig.change(write(D(1), 1));
		await rig.clock.advance(5000);
		expect(view.readings()).toEqual({
			D0: stale(0),
			D1: live(1),
		});
	});

	it("lets no poll in between the exchanges of a user's read", async () => {
		const rig = new Rig();
		const scattered = Array.from({ length: 65 }, (_, index) => D(index * 60));
		const read = rig.open(new ValueSource(scattered), null).poller.refresh();
		rig.poll(statusSource, 1000);
		await rig.clock.until(read);
		expect(rig.wire).toEqual(['4E', 'read', 'read']);
	});

	it("polls on after a user's read has found the PLC offline", async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), null);
		rig.module.silent = true;
		await rig.clock.until(view.poller.refresh());
		rig.module.silent = false;
		await rig.clock.advance(8000);
		expect(view.reading('D0')).toEqual(live(0));
	});

	it('shows only its own PLC', async () => {
		const rig = new Rig();
		rig.oven.set('D0', 2);
		const views = [undefined, OVEN].map((target) =>
			rig.poll(new ValueSource([D(0)]), 1000, target),
		);
		await rig.clock.advance(10);
		expect(views.map(({ reading }) => reading('D0'))).toEqual([
			live(0),
			live(2),
		]);
	});

	it('drops the reply in flight when retuned, but not when given the same again', async () => {
		const rig = new Rig({ module: { scanMs: 50 } });
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		const next = new ValueSource([D(1)]);
		for (let round = 0; round < 2; round++) {
			await rig.clock.advance(60);
			view.poller.reconfigure(next, 2000);
		}
		await rig.clock.advance(1500);
		expect(view.readings()).toEqual({ D1: live(0) });
		expect(countReads(rig)).toBe(2);
	});

	it("lets a user's read outlast a pause, but not closing", async () => {
		const rig = new Rig();
		const view = rig.open(new ValueSource([D(0)]), null);
		const first = view.poller.refresh();
		view.poller.pause();
		expect(await rig.clock.until(first)).toBeNull();
		const second = view.poller.refresh();
		view.poller.close();
		expect(await rig.clock.until(second)).toEqual({ code: 'cancelled' });
		await rig.clock.advance(60_000);
		expect(view.snapshots).toHaveLength(1);
	});

	it('fails as soon as another has spent the retries, and so does one opened later', async () => {
		const rig = new Rig();
		const slow = rig.poll(new ValueSource([D(0)]), 60_000);
		await rig.clock.advance(10);
		rig.module.silent = true;
		await rig.read(D(1));
		const late = rig.poll(new ValueSource([D(0)]), 1000);
		for (const view of [slow, late])
			expect(view.reading('D0')).toEqual(failedWith({ code: 'silent' }));
	});
});

describe('the detailed status', () => {
	it.each([
		['refuses it', { kind: 'errorDigit', digit: '4' }],
		['ignores it', { kind: 'loseRequest' }],
	] as const)('is done without if the PLC %s', async (_, fault) => {
		const rig = new Rig();
		rig.module.chooseFault = ({ code }) => (code === '53' ? fault : null);
		const status = rig.poll(statusSource, 1000);
		const detail = rig.poll(detailSource, 10_000);
		await rig.clock.advance(25_000);
		expect(
			[status, detail].map(({ reading }) => reading(STATUS_KEY)?.state),
		).toEqual(['live', 'failed']);
		expect(rig.module.seen('53')).toHaveLength(3);
		expect(rig.reachability).toEqual([]);
	});

	it('never probes an offline PLC, and is read as it comes back', async () => {
		const rig = new Rig();
		rig.module.silent = true;
		await rig.read(D(0));
		rig.module.silent = false;
		rig.plc.flags.batteryLow = true;
		const detail = rig.poll(detailSource, 10_000);
		await rig.clock.advance(60_000);
		expect(rig.module.seen('53')).toEqual([]);
		rig.poll(statusSource, 1000);
		await rig.clock.advance(20);
		expect(detail.reading(STATUS_KEY)).toMatchObject(
			live({ batteryLow: true }),
		);
	});
});
