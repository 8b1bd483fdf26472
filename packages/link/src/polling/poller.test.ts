import { lineTimeMs } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { DETAIL_KEY, detailSource, statusSource, ValueSource } from '..';
import {
	D,
	failedWith,
	live,
	OVEN,
	PRESS,
	Rig,
	stale,
	write,
} from '../../testing/rig';

const countReads = (rig: Rig) =>
	rig.wire.filter((code) => code === 'read').length;

describe('a poller', () => {
	it('has no reading until the PLC gives one, and then reads every period', async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(4);
		expect(view.reading('D0')).toBeUndefined();
		await rig.clock.advance(4500);
		expect(countReads(rig)).toBe(5);
		expect(rig.link.readings(PRESS).readAt('D0')).toBe(
			rig.link.lastReplyAt(PRESS),
		);
	});

	it.each([
		[50, 2000],
		[1000, 3000],
		[5000, 15_000],
		[null, 10_000],
	])(
		'at a period of %s, unanswered, is stale after %i ms',
		async (periodMs, staleMs) => {
			const rig = new Rig({ profile: { timeoutMs: 10_000, retries: 3 } });
			const view = rig.poll(new ValueSource([D(0)]), periodMs);
			await rig.clock.advance(7);
			rig.module.silent = true;
			await rig.clock.advance(staleMs - 3);
			expect(view.reading('D0')).toEqual(live(0));
			await rig.clock.advance(1);
			expect(view.reading('D0')).toEqual(stale(0));
		},
	);

	it('paused reads nothing, and its values are stale after 10 s', async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(10);
		view.poller.pause();
		await rig.clock.advance(9990);
		expect(view.reading('D0')).toEqual(live(0));
		await rig.clock.advance(10);
		expect([view.reading('D0'), countReads(rig)]).toEqual([stale(0), 1]);
	});

	it('paused has its values marked stale as soon as the PLC goes offline', async () => {
		const rig = new Rig();
		const view = rig.open(new ValueSource([D(0)]), null);
		await rig.read(D(0));
		rig.network.place(PRESS, 'connectionRefused');
		rig.module.dropSockets();
		await rig.read(D(1));
		expect(view.reading('D0')).toEqual(stale(0));
	});

	it('shows what any other reader has just read', async () => {
		const rig = new Rig();
		const row = rig.poll(new ValueSource([D(0), D(1)]), null);
		await rig.clock.advance(10);
		rig.plc.set('D0', 99);
		rig.poll(new ValueSource([D(0)]), 250);
		await rig.clock.advance(10);
		expect(row.reading('D0')).toEqual(live(99));
	});

	it('leaves its turn to others that read the same, so that many headers cost one poll', async () => {
		const rig = new Rig();
		for (let header = 0; header < 3; header++) {
			rig.poll(statusSource, 1000);
			await rig.clock.advance(300);
		}
		rig.module.log.length = 0;
		await rig.clock.advance(10_000);
		expect(rig.wire).toHaveLength(10);
	});

	it("does not repeat a user's read that was under way when it started", async () => {
		const rig = new Rig();
		void rig.startRead([D(0)]);
		const view = rig.poll(new ValueSource([D(0)]), null);
		await rig.clock.advance(1000);
		expect([view.reading('D0'), countReads(rig)]).toEqual([live(0), 1]);
	});

	it.each([9600, 115_200])(
		'at 50 ms takes half of a line at %i baud at most, with a second one too',
		async (baud) => {
			const rig = new Rig({ module: { baud, scanMs: 10 } });
			rig.plc.ladder = (plc) => plc.set('D0', plc.get('D0') + 1);
			const { poller } = rig.poll(new ValueSource([D(0)]), 50);
			rig.poll(new ValueSource([D(100), D(200)]), 50);
			await rig.clock.advance(10_000);
			const busyMs = rig.module.log.reduce(
				(sum, { frame, reply }) =>
					sum +
					10 +
					lineTimeMs(frame.length + Number(reply?.length ?? 0), baud),
				0,
			);
			expect(busyMs / 10_000).toBeGreaterThan(0.35);
			expect(busyMs / 10_000).toBeLessThan(0.51);
			expect(poller.refreshMs).toBeGreaterThan(50);
		},
	);

	it('keeps the changes of the last minute, with gaps where nothing was read', async () => {
		const rig = new Rig();
		const values = () =>
			rig.link
				.readings(PRESS)
				.samples('D0')
				.map(({ value }) => value);
		const { poller } = rig.poll(new ValueSource([D(0)]), 250);
		for (const raw of [1, 1, 2]) {
			rig.plc.set('D0', raw);
			await rig.clock.advance(1000);
		}
		poller.pause();
		await rig.clock.advance(5000);
		poller.resume();
		await rig.clock.advance(1000);
		expect(values()).toEqual([1, 2, null, 2]);
		await rig.clock.advance(61_000);
		expect(values()).toEqual([2]);
		rig.clock.setWallTime(0);
		await rig.clock.advance(1000);
		expect(rig.link.readings(PRESS).samples('D0')[0]?.at).toBeLessThan(1000);
		poller.close();
		expect(values()).toEqual([]);
	});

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
		expect([atPause, countReads(rig)]).toEqual([2, 2]);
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
		await rig.clock.until(rig.startRead([D(0), D(1)]));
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
		const read = rig.startRead(scattered);
		rig.poll(statusSource, 1000);
		await rig.clock.until(read);
		expect(rig.wire).toEqual(['4E', 'read', 'read', '40']);
	});

	it("polls on after a user's read has found the PLC offline", async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), null);
		rig.module.silent = true;
		await rig.read(D(0));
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
		await rig.clock.advance(20);
		expect(views.map(({ reading }) => reading('D0'))).toEqual([
			live(0),
			live(2),
		]);
	});

	it("closed does not end a user's read", async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		const read = rig.read(D(0));
		view.poller.close();
		expect(await read).toEqual(live(0));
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
		['refuses it', 'refusedCommands', 3],
		['ignores it', 'ignoredCommands', 2],
	] as const)(
		'is done without if the PLC %s, and the status stays live',
		async (_, commands, asked) => {
			const rig = new Rig({ profile: { timeoutMs: 5000 } });
			rig.plc[commands].add('53');
			const status = rig.poll(statusSource, 1000);
			const detail = rig.poll(detailSource, 10_000);
			await rig.clock.advance(25_000);
			expect(status.shown).toMatchObject([{ state: 'live' }]);
			expect(detail.reading(DETAIL_KEY)?.state).toBe('failed');
			expect(rig.module.seen('53')).toHaveLength(asked);
			expect(rig.reachability).toEqual([]);
		},
	);

	it('is read as an offline PLC comes back', async () => {
		const rig = new Rig();
		rig.module.silent = true;
		await rig.read(D(0));
		rig.module.silent = false;
		rig.plc.flags.batteryLow = true;
		const detail = rig.poll(detailSource, 10_000);
		await rig.clock.advance(5020);
		expect(detail.reading(DETAIL_KEY)).toMatchObject(
			live({ batteryLow: true }),
		);
	});
});

describe('a fast poll after one slow reply', () => {
	it('still turns stale within 10 s of the last', async () => {
		const rig = new Rig({ profile: { timeoutMs: 10_000 } });
		const view = rig.poll(new ValueSource([D(0)]), 250);
		await rig.clock.advance(100);
		rig.module.queueFault('48', { kind: 'delay', ms: 5000 });
		await rig.clock.advance(5500);
		rig.module.silent = true;
		await rig.clock.advance(10_000);
		expect(view.reading('D0')?.state).toBe('stale');
	});
});
