import { encodeFrame, readStatus, STX } from '@plc/fatek';
import { standInTransport, type Fault } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import { exchange, statusSource, ValueSource, type SocketEvents } from '..';
import {
	D,
	failedWith,
	live,
	OVEN,
	PRESS,
	Rig,
	write,
} from '../../testing/rig';

function rigWithValues(retries: number) {
	const rig = new Rig({ profile: { retries } });
	rig.plc.set('D0', 10);
	rig.plc.set('D100', 999);
	return rig;
}

const rewrite = (edit: (reply: string) => string): Fault => ({
	kind: 'rewrite',
	rewrite: edit,
});
const withBody = (body: string) =>
	rewrite((reply) =>
		encodeFrame({ station: 1, code: reply.slice(3, 5), body }),
	);

describe('a reply', () => {
	it.each<[string, Fault, string]>([
		['a bad LRC', { kind: 'badLrc' }, 'checksum'],
		['a wrong station', { kind: 'wrongStation' }, 'station'],
		[
			'a wrong command',
			rewrite(() => encodeFrame({ station: 1, code: '40', body: '0000A' })),
			'command',
		],
		['other characters', withBody('000G0'), 'characters'],
		['a word too many', { kind: 'overLong' }, 'length'],
		['a digit too few', withBody('000A'), 'length'],
		[
			"another station's reply ahead",
			{ kind: 'foreignReply', gapMs: 5 },
			'station',
		],
		[
			"another station's reply in the same piece",
			{ kind: 'foreignReply' },
			'framing',
		],
		[
			'the start of another behind it',
			rewrite((reply) => reply + STX),
			'framing',
		],
		['509 bytes and no ETX', rewrite(() => STX + '0'.repeat(508)), 'framing'],
	])('with %s is no value, and ends the socket', async (_, fault, damage) => {
		const rig = rigWithValues(0);
		rig.spoilNextRead(fault);
		expect(await rig.read(D(0))).toMatchObject({
			state: 'failed',
			failure: { code: 'damaged', damage },
		});
		expect(rig.network.openSockets).toBe(0);
		expect(await rig.read(D(100))).toEqual(live(999));
		expect(rig.link.traffic(PRESS).counts.badFrames).toBe(1);
	});

	it.each<[string, Fault]>([
		['in one piece', { kind: 'duplicate' }],
		['a little later', { kind: 'duplicate', gapMs: 5 }],
	])('duplicated %s never answers the next read', async (_, fault) => {
		const rig = rigWithValues(0);
		rig.spoilNextRead(fault);
		expect(await rig.read(D(0))).toEqual(live(10));
		await rig.clock.advance(10);
		expect(await rig.read(D(100))).toEqual(live(999));
		expect(rig.network.dials).toBe(2);
	});

	it('may come a byte at a time', async () => {
		const rig = rigWithValues(0);
		rig.module.chooseFault = () => ({ kind: 'split', pieceLength: 1 });
		expect(await rig.read(D(0))).toEqual(live(10));
	});

	it('has its line time at 9,600 baud on top of the timeout', async () => {
		const rig = new Rig({
			profile: { timeoutMs: 500, retries: 0 },
			module: { baud: 9600 },
		});
		const scattered = Array.from({ length: 64 }, (_, index) => D(index * 50));
		const { feed } = rig.open(new ValueSource(scattered), null);
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 490 });
		expect(await rig.clock.until(feed.refresh())).toBeNull();
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 510 });
		expect(await rig.clock.until(feed.refresh())).toEqual({ code: 'silent' });
	});
});

describe('the loop-back', () => {
	it.each([true, false])(
		'keeps a late reply from the next address (handed over: %s)',
		async (handsOver) => {
			const rig = rigWithValues(0);
			rig.module.handsOverLateReplies = handsOver;
			rig.spoilNextRead({ kind: 'delay', ms: 2500 });
			expect(await rig.read(D(0))).toEqual(failedWith({ code: 'silent' }));
			expect(await rig.read(D(100))).toEqual(live(999));
		},
	);

	it('is 0 and a fresh nonce, so that a late echo proves nothing', async () => {
		const rig = rigWithValues(1);
		rig.module.handsOverLateReplies = true;
		rig.module.queueFault('4E', { kind: 'delay', ms: 2500 });
		rig.module.queueFault('4E', { kind: 'loseReply' });
		expect((await rig.read(D(0)))?.state).toBe('failed');
		expect(rig.wire).toEqual(['4E', '4E']);
		for (const { data } of rig.module.log)
			expect(data).toMatch(/^0[\dA-F]{8}$/);
	});

	it.each<[string, Fault]>([
		['an error digit', { kind: 'errorDigit', digit: '4' }],
		['two echoes', { kind: 'duplicate', gapMs: 1 }],
		['noise and then the echo', rewrite((echo) => `noise${STX}01${echo}`)],
	])('opens the socket on %s', async (_, fault) => {
		const rig = rigWithValues(0);
		rig.module.queueFault('4E', fault);
		expect(await rig.read(D(0))).toEqual(live(10));
	});

	it('calls a garbled echo damage, not silence', async () => {
		const rig = rigWithValues(0);
		rig.module.queueFault('4E', { kind: 'badLrc' });
		expect(await rig.read(D(0))).toMatchObject({
			failure: { code: 'damaged' },
		});
	});
});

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
		events?.onData(STX);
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
		expect(rig.wire).toEqual(['40', '4E', 'read', '40', '40']);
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
		const { frames, counts } = rig.link.traffic(PRESS);
		const last = rig.module.log.at(-1);
		expect(frames).toHaveLength(200);
		expect(frames.slice(-2)).toMatchObject([
			{ direction: 'sent', text: last?.frame },
			{
				direction: 'received',
				text: last?.reply,
				at: rig.status().lastReplyAt,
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
