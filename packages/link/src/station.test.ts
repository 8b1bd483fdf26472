import { describe, expect, it } from 'vitest';
import { STATUS_KEY, statusSource, ValueSource, type SocketFailure } from '.';
import { D, failedWith, live, OVEN, PRESS, Rig } from '../testing/rig';

/** Polls each second, and has just gone offline on a silent module. */
async function offlineRig() {
	const rig = new Rig();
	rig.module.silent = true;
	const view = rig.poll(statusSource, 1000);
	await rig.clock.advance(4200);
	expect(rig.status().state).toBe('offline');
	return { rig, view };
}

describe('the connection state', () => {
	it('is online only once the PLC has answered, even with an error digit', async () => {
		const rig = new Rig();
		rig.module.queueFault('40', { kind: 'errorDigit', digit: '4' });
		expect(rig.status().state).toBe('idle');
		rig.poll(statusSource, 1000);
		await rig.clock.advance(4);
		expect([rig.network.openSockets, rig.status().state]).toEqual([
			1,
			'connecting',
		]);
		await rig.clock.advance(1);
		expect(rig.status()).toMatchObject({ state: 'online', hasAnswered: true });
		expect(rig.link.lastReplyAt(PRESS)).toBe(rig.clock.wallTime());
	});

	it('returns to idle if the first read is withdrawn', async () => {
		const rig = new Rig();
		rig.poll(statusSource, 1000).poller.pause();
		await rig.clock.advance(10);
		expect(rig.status().state).toBe('idle');
	});

	it("counts users' requests while they wait", async () => {
		const rig = new Rig();
		rig.poll(statusSource, 1000);
		const read = rig.read(D(0));
		expect(rig.status().queued).toBe(1);
		await read;
		expect(rig.status().queued).toBe(0);
	});

	it.each([0, 1, 3])(
		'is offline after %i retries, each on a new socket',
		async (retries) => {
			const rig = new Rig({ profile: { retries } });
			rig.module.chooseFault = ({ code }) =>
				code === '4E' ? null : { kind: 'loseReply' };
			await rig.read(D(0));
			expect(rig.wire.filter((code) => code === 'read')).toHaveLength(
				retries + 1,
			);
			expect(rig.network.dials).toBe(retries + 1);
			expect(rig.status()).toMatchObject({
				state: 'offline',
				failure: { code: 'silent' },
			});
		},
	);

	it('gives a reused socket found closed one free reconnect, and a new socket none', async () => {
		const rig = new Rig({ profile: { retries: 0 } });
		await rig.read(D(0));
		rig.spoilNextRead({ kind: 'dropSocket' });
		expect(await rig.read(D(0))).toEqual(live(0));

		rig.module.chooseFault = () => ({ kind: 'dropSocket' });
		expect(await rig.read(D(0))).toEqual(
			failedWith({ code: 'connectionClosed' }),
		);
		expect(rig.network.dials).toBe(3);
		await rig.read(D(0));
		expect(rig.network.dials).toBe(4);
	});

	it('gives the free reconnect to a socket that lay unused before its loop-back', async () => {
		const rig = new Rig({ profile: { retries: 0 } });
		rig.poll(statusSource, 1000).poller.pause();
		await rig.clock.advance(10);
		rig.module.queueFault('4E', { kind: 'dropSocket' });
		expect(await rig.read(D(0))).toEqual(live(0));
	});

	it.each<SocketFailure['code']>([
		'noNetwork',
		'nameNotFound',
		'connectionRefused',
		'noAnswer',
	])('keeps %s apart from other failures', async (code) => {
		const rig = new Rig();
		rig.network.place(PRESS, code);
		await rig.read(D(0));
		expect(rig.status()).toMatchObject({ state: 'offline', failure: { code } });
	});

	it('of a neighbour is not touched by a silent station', async () => {
		const rig = new Rig();
		const absent = { ...OVEN, station: 9 };
		rig.poll(statusSource, 1000, absent);
		rig.poll(statusSource, 1000);
		await rig.clock.advance(60_000);
		expect([rig.status(absent).state, rig.status().state]).toEqual([
			'offline',
			'online',
		]);
		expect(rig.reachability).toEqual([{ code: 'silent' }]);
	});
});

describe('an offline PLC', () => {
	it('is tried once every 5 s in all, however many pollers want it', async () => {
		const { rig } = await offlineRig();
		rig.poll(new ValueSource([D(0)]), 1000);
		rig.poll(new ValueSource([]), 1000);
		rig.module.log.length = 0;
		await rig.clock.advance(30_000);
		const times = rig.module.log.map(({ at }) => at);
		expect(times.map((at) => at - Number(times[0]))).toEqual([
			0, 4930, 9860, 14_790, 19_720, 24_650,
		]);
	});

	it.each([0, 900, 1900, 2900, 3900, 4900])(
		'is stale within 4.5 s and back within 8 s, untouched (phase %i ms)',
		async (phase) => {
			const rig = new Rig({ module: { baud: 9600, scanMs: 10 } });
			const view = rig.poll(statusSource, 1000);
			await rig.clock.advance(1500);
			rig.module.silent = true;
			await rig.clock.advance(
				Number(rig.link.lastReplyAt(PRESS)) + 4500 - rig.clock.wallTime(),
			);
			expect(view.reading(STATUS_KEY)?.state).toBe('stale');

			await rig.clock.advance(20_000 + phase);
			expect(view.reading(STATUS_KEY)).toEqual(failedWith({ code: 'silent' }));
			rig.module.silent = false;
			await rig.clock.advance(8000);
			expect(view.reading(STATUS_KEY)?.state).toBe('live');
			expect(rig.status().state).toBe('online');
			expect(rig.reachability).toEqual([{ code: 'silent' }, null]);
		},
	);

	it.each<[string, (rig: Rig) => unknown]>([
		["a user's read", (rig) => rig.startRead([D(0)])],
		['opening a sheet', (rig) => rig.pin()],
		['Connect', (rig) => rig.link.connect(PRESS)],
		['a change of network', (rig) => rig.link.noteNetworkChange()],
		[
			'return to the foreground',
			({ link }) => [false, true].forEach((is) => link.setForeground(is)),
		],
	])('is tried at once on %s', async (_, prompt) => {
		const { rig } = await offlineRig();
		rig.module.silent = false;
		prompt(rig);
		await rig.clock.advance(20);
		expect(rig.status().state).toBe('online');
	});

	it('is tried for a list with nothing to ask', async () => {
		const { rig, view } = await offlineRig();
		view.poller.close();
		rig.module.silent = false;
		rig.poll(new ValueSource([]), 1000);
		await rig.clock.advance(8000);
		expect(rig.status().state).toBe('online');
	});

	it('is not tried from the background', async () => {
		const { rig } = await offlineRig();
		const { dials } = rig.network;
		rig.link.setForeground(false);
		rig.pin();
		await rig.clock.advance(20_000);
		expect(rig.network.dials).toBe(dials);
	});

	it('is tried on opening a sheet though nothing polls it, once however often', async () => {
		const { rig, view } = await offlineRig();
		view.poller.close();
		rig.module.silent = false;
		rig.pin();
		rig.pin();
		await rig.clock.advance(20);
		expect(rig.status().state).toBe('online');
		expect(rig.module.seen('40')).toHaveLength(1);
	});
});
