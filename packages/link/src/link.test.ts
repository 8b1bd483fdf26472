import { describe, expect, it } from 'vitest';
import { statusSource, ValueSource } from '.';
import { D, live, OVEN, PRESS, Rig, stale } from '../testing/rig';

describe('Disconnect', () => {
	it.each<[string, (rig: Rig) => unknown]>([
		['Connect', (rig) => rig.link.connect(PRESS)],
		["a user's read", (rig) => rig.open(statusSource, null).poller.refresh()],
	])('holds until %s', async (_, lift) => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(1001);
		rig.link.disconnect(PRESS);
		expect(view.reading('D0')).toEqual(stale(0));
		for (const isForeground of [false, true])
			rig.link.setForeground(isForeground);
		rig.link.noteNetworkChange();
		expect((await rig.clock.until(rig.link.test(PRESS))).ok).toBe(true);
		await rig.clock.advance(5000);
		expect(rig.status()).toMatchObject({ state: 'idle', disconnected: true });
		expect([rig.network.openSockets, rig.network.dials]).toEqual([0, 2]);

		lift(rig);
		expect(rig.status().state).toBe('connecting');
		await rig.clock.advance(20);
		expect(view.reading('D0')).toEqual(live(0));
	});

	it('ends a read that has retries left', async () => {
		const rig = new Rig({ profile: { retries: 3 } });
		rig.module.silent = true;
		const read = rig.open(statusSource, null).poller.refresh();
		await rig.clock.advance(100);
		rig.link.disconnect(PRESS);
		expect(await rig.clock.until(read)).toEqual({ code: 'disconnected' });
		await rig.clock.advance(20_000);
		expect(rig.network.dials).toBe(1);
	});

	it('closes the socket once the exchange in flight has failed, and stays idle', async () => {
		const rig = new Rig({ profile: { retries: 0 } });
		rig.module.queueFault('40', { kind: 'loseReply' });
		rig.poll(statusSource, 1000);
		await rig.clock.advance(100);
		rig.link.disconnect(PRESS);
		await rig.clock.advance(3000);
		expect([rig.status().state, rig.network.openSockets]).toEqual(['idle', 0]);
	});
});

describe('the background', () => {
	it('closes the socket and pauses all reads, without going offline', async () => {
		const rig = new Rig({ module: { scanMs: 100 } });
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(1050);
		rig.link.setForeground(true);
		expect(view.reading('D0')).toEqual(live(0));
		rig.link.setForeground(false);
		expect(rig.network.openSockets).toBe(0);
		expect(await view.poller.refresh()).toEqual({ code: 'background' });
		expect(await rig.link.test(PRESS)).toMatchObject({
			error: { code: 'background' },
		});
		await rig.clock.advance(1500);
		expect([rig.status().state, rig.network.dials]).toEqual(['online', 1]);

		rig.link.setForeground(true);
		expect(view.reading('D0')).toEqual(stale(0));
		await rig.clock.advance(300);
		expect(view.reading('D0')).toEqual(live(0));
	});
});

describe('Test', () => {
	it("shows the status request's latency, without the connecting", async () => {
		const rig = new Rig({ module: { scanMs: 30 } });
		rig.network.place(PRESS, rig.module, { acceptMs: 2500 });
		expect(await rig.clock.until(rig.link.test(PRESS))).toMatchObject({
			value: { running: true, roundTripMs: 32 },
		});
	});

	it('is one attempt of 3 s in all', async () => {
		const rig = new Rig({ profile: { retries: 3 } });
		rig.network.place(PRESS, rig.module, { acceptMs: 1000 });
		rig.module.silent = true;
		expect(await rig.clock.until(rig.link.test(rig.profile))).toMatchObject({
			error: { code: 'silent' },
		});
		expect([rig.clock.now(), rig.network.dials]).toEqual([3000, 1]);
	});

	it("ends after 3 s behind another station's long timeout", async () => {
		const rig = new Rig();
		rig.poll(statusSource, 1000, { ...OVEN, station: 9, timeoutMs: 10_000 });
		await rig.clock.advance(10);
		expect(await rig.clock.until(rig.link.test(PRESS))).toMatchObject({
			error: { code: 'moduleBusy' },
		});
		expect(rig.clock.now()).toBe(3010);
	});

	it('keeps to 3 s across a free reconnect', async () => {
		const rig = new Rig();
		await rig.read(D(0));
		const startedAt = rig.clock.now();
		rig.module.silent = true;
		rig.clock.after(1000, () => rig.module.dropSockets());
		await rig.clock.until(rig.link.test(PRESS));
		expect([rig.clock.now() - startedAt, rig.network.dials]).toEqual([3000, 2]);
	});
});
