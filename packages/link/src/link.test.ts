import { readStatus } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { statusSource, ValueSource } from '.';
import { delay, startBatch } from '../testing/batch';
import {
	D,
	failedWith,
	live,
	notSent,
	OVEN,
	PRESS,
	Rig,
	stale,
	write,
} from '../testing/rig';

describe('Disconnect', () => {
	it.each<[string, (rig: Rig) => unknown]>([
		['Connect', (rig) => rig.link.connect(PRESS)],
		["a user's read", (rig) => rig.startRead([D(0)])],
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
		const read = rig.startRead([D(0)]);
		await rig.clock.advance(100);
		rig.link.disconnect(PRESS);
		expect(await rig.clock.until(read)).toMatchObject({
			error: { code: 'disconnected' },
		});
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
		expect(await rig.read(D(0))).toEqual(failedWith({ code: 'background' }));
		expect(await rig.link.test(PRESS)).toMatchObject({
			error: { code: 'background' },
		});
		await rig.clock.advance(1500);
		expect([rig.status().state, rig.network.dials]).toEqual(['online', 1]);

		rig.link.setForeground(true);
		expect(view.reading('D0')).toEqual(stale(0));
		await rig.clock.advance(400);
		expect(view.reading('D0')).toEqual(live(0));
	});
});

describe("a profile's old address", () => {
	it('has its socket closed as soon as no profile uses the module', async () => {
		const rig = new Rig();
		await rig.read(D(0));
		rig.link.setProfiles([{ ...PRESS, port: 501 }, OVEN]);
		expect(rig.network.openSockets).toBe(1);
		rig.link.setProfiles([{ ...PRESS, port: 501 }]);
		expect(rig.network.openSockets).toBe(0);
	});
});

describe('an exception', () => {
	const throwing = () => {
		throw new Error('Broken');
	};

	it("in a listener stops neither a change's read-back nor polling", async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		rig.link.readings(PRESS).subscribe('D0', throwing);
		rig.link.traffic(PRESS).subscribe(throwing);
		for (const raw of [1, 2])
			expect((await rig.change(write(D(0), raw))).outcome).toBe('confirmed');
		rig.plc.set('D0', 3);
		await rig.clock.advance(2100);
		expect(view.reading('D0')).toEqual(live(3));
		expect(rig.errors.length).toBeGreaterThan(0);
	});

	it('in a poll source or a request fails that one alone', async () => {
		const rig = new Rig();
		rig.poll({ keys: [], refresh: throwing }, 1000);
		const request = {
			station: 1,
			command: readStatus,
			timeoutMs: 500,
			priority: 0,
			beforeSend: throwing,
		} as const;
		expect(await rig.link.channel(PRESS).request(request)).toMatchObject({
			error: { code: 'internalError' },
		});
		expect(await rig.read(D(0))).toEqual(live(0));
		expect(rig.errors).toHaveLength(2);
	});

	it('inside a change or a batch run frees its address and the queue', async () => {
		const rig = new Rig();
		const after = rig.clock.after.bind(rig.clock);
		rig.clock.after = (ms, callback) =>
			ms === 200 || ms === 123 ? throwing() : after(ms, callback);
		expect(await rig.change(write(D(0), 1))).toMatchObject(
			notSent('internalError'),
		);
		expect((await startBatch(rig, [delay(123)]).finish()).failure).toEqual({
			code: 'internalError',
		});
		rig.clock.after = after;
		expect((await startBatch(rig, [write(D(0), 1)]).finish()).state).toBe(
			'done',
		);
		expect(rig.status().queued).toBe(0);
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
		rig.plc.ignoredCommands.add('40');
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
