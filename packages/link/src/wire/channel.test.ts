import { readStatus, STX } from '@plc/fatek';
import { standInTransport, type Fault } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import { exchange, statusSource, type SocketEvents } from '..';
import { D, failedWith, OVEN, PRESS, Rig, write } from '../../testing/rig';

describe('the socket', () => {
	it('is one, with one request in flight, for all stations and for Test', async () => {
		const rig = new Rig({ module: { scanMs: 20 } });
		rig.poll(statusSource, 10);
		rig.poll(statusSource, 10, OVEN);
		void rig.link.test(OVEN);
		await rig.change(write(D(0), 1));
		await rig.clock.advance(500);
		const times = rig.module.log.map(({ at }) => at);
		expect(
			times.slice(1).every((at, index) => at - Number(times[index]) >= 20),
		).toBe(true);
		expect(new Set(rig.module.log.map(({ station }) => station))).toEqual(
			new Set([1, 2]),
		);
		expect(rig.network.dials).toBe(1);
	});

	it('ends on a byte that nobody asked for', async () => {
		let events: SocketEvents | undefined;
		const rig = new Rig({
			wrapDial: (dial) => (endpoint, ms, given) =>
				dial(endpoint, ms, (events = given)),
		});
		await rig.read(D(0));
		events?.onData('?');
		expect(rig.network.openSockets).toBe(0);
	});

	it('closes after 30 s unused, which is not offline', async () => {
		const rig = new Rig();
		await rig.read(D(0));
		await rig.clock.advance(29_990);
		expect(rig.network.openSockets).toBe(1);
		await rig.clock.advance(20);
		expect(rig.network.openSockets).toBe(0);
		expect(rig.status().state).toBe('online');
		expect(rig.clock.pendingTimers).toBe(0);
	});

	it("gives a user's read the next turn, ahead of waiting polls and of a retry", async () => {
		const rig = new Rig();
		await rig.read(D(0));
		rig.module.log.length = 0;
		rig.module.queueFault('40', { kind: 'loseReply' });
		rig.poll(statusSource, 60_000);
		rig.poll(statusSource, 60_000, OVEN);
		await rig.read(D(0));
		await rig.clock.advance(100);
		expect(rig.wire).toEqual(['40', '4E', 'read', '40', '40', '40']);
	});

	it('is shared by two spellings of one host name', () => {
		const { link } = new Rig();
		expect(link.channel({ host: 'PLC.local', port: 500 })).toBe(
			link.channel({ host: 'plc.local', port: 500 }),
		);
	});

	it('gives up on a dialler that never reports', async () => {
		const rig = new Rig({
			wrapDial: (dial) => (endpoint, _, events) =>
				dial(endpoint, Infinity, events),
		});
		rig.network.place(PRESS, 'noAnswer');
		expect(await rig.read(D(0))).toEqual(failedWith({ code: 'noAnswer' }));
		expect([rig.clock.now(), rig.network.openSockets]).toEqual([4000, 0]);
	});

	it('survives a dialler that throws', async () => {
		const rig = new Rig({
			wrapDial: () => () => {
				throw new Error('No interface');
			},
		});
		expect(await rig.read(D(0))).toEqual(failedWith({ code: 'noNetwork' }));
	});

	it.each<[string, string, (events: SocketEvents) => void]>([
		[
			'notSent',
			'throws',
			() => {
				throw new Error('Closed');
			},
		],
		[
			'unknown',
			'ends the socket',
			(events) => events.onEnd({ code: 'connectionClosed' }),
		],
	])('reports a change as %s if writing it %s', async (outcome, _, mishap) => {
		const rig = new Rig({
			wrapDial: (dial) => (endpoint, ms, events) => {
				const socket = dial(endpoint, ms, events);
				return {
					...socket,
					write: (frame) =>
						frame.startsWith(`${STX}0147`)
							? mishap(events)
							: socket.write(frame),
				};
			},
		});
		expect(await rig.change(write(D(0), 1))).toMatchObject({ outcome });
	});
});

describe('the traffic view', () => {
	it('keeps the last 200 frames with their times, and counts', async () => {
		const rig = new Rig();
		rig.module.queueFault('40', { kind: 'loseReply' });
		rig.module.queueFault('40', { kind: 'badLrc' });
		rig.poll(statusSource, 100);
		await rig.clock.advance(20_050);
		const { frames, counts } = rig.link.traffic(PRESS).report();
		const last = rig.module.log.at(-1);
		expect(frames).toHaveLength(200);
		expect(frames.slice(-2)).toMatchObject([
			{ direction: 'sent', text: last?.frame },
			{
				direction: 'received',
				text: last?.reply,
				at: rig.link.lastReplyAt(PRESS),
			},
		]);
		expect(counts).toEqual({
			requests: rig.module.log.length,
			timeouts: 1,
			badFrames: 1,
			reconnects: 2,
		});
	});
});

describe('the stand-in as a PlcTransport', () => {
	it.each<[Fault, object]>([
		[
			{ kind: 'delay', ms: 400 },
			{ ok: true, value: { running: true } },
		],
		[
			{ kind: 'delay', ms: 600 },
			{ error: { code: 'silent' }, sent: true },
		],
		[{ kind: 'loseRequest' }, { error: { code: 'silent' }, sent: true }],
		[{ kind: 'badLrc' }, { error: { damage: 'checksum' }, sent: true }],
		[{ kind: 'wrongStation' }, { error: { damage: 'station' } }],
		[
			{ kind: 'errorDigit', digit: '2' },
			{ error: { code: 'plcError', digit: '2' } },
		],
	])('gives %j through exchange as %j', async (fault, expected) => {
		const { module, clock } = new Rig();
		module.queueFault('40', fault);
		expect(
			await clock.until(exchange(standInTransport(module), 1, readStatus, 500)),
		).toMatchObject(expected);
	});
});
