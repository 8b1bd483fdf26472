import { encodeFrame, STX } from '@plc/fatek';
import type { Fault } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import { Cancellation, findStation, ValueSource } from '..';
import { D, failedWith, live, OVEN, PRESS, Rig } from '../../testing/rig';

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
		const { poller } = rig.open(new ValueSource(scattered), null);
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 490 });
		expect(await rig.clock.until(poller.refresh())).toBeNull();
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 510 });
		expect(await rig.clock.until(poller.refresh())).toEqual({ code: 'silent' });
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

	it('is not fooled by a late refusal with a late value behind it', async () => {
		const rig = rigWithValues(0);
		rig.plc.refusedCommands.add('4E');
		rig.module.handsOverLateReplies = true;
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 20 });
		for (let socket = 0; socket < 2; socket++) {
			rig.module.queueFault('4E', { kind: 'delay', ms: 2500 });
			expect(await rig.read(D(0))).toEqual(failedWith({ code: 'silent' }));
		}
		expect(rig.wire).toEqual(['4E', '4E', 'read']);
		expect(await rig.read(D(100))).toEqual(live(999));
	});

	it("is not fooled by a late refusal with discovery's reply behind it", async () => {
		const rig = new Rig();
		const { clock, link, module } = rig;
		const oven = { ...OVEN, retries: 0 };
		rig.oven.refusedCommands.add('4E');
		rig.oven.set('D0', 10);
		rig.oven.set('D100', 999);
		module.handsOverLateReplies = true;
		module.chooseFault = () => ({ kind: 'delay', ms: 20 });
		for (const ms of [2500, 2500])
			module.queueFault('4E', { kind: 'delay', ms });
		await rig.read(D(0), oven);
		const sweep = new Cancellation();
		void findStation(link, oven, sweep, () => undefined);
		await clock.advance(50);
		sweep.cancel({ code: 'cancelled' });
		expect(rig.wire).toEqual(['4E', '40']);

		// Taking discovery's reply for Test's would leave every later one behind.
		await clock.until(link.test(oven));
		await rig.read(D(0), oven);
		await clock.until(link.test(oven));
		expect(await rig.read(D(100), oven)).toEqual(live(999));
	});

	it('needs one refusal only, after discovery has corrected the station', async () => {
		const rig = rigWithValues(3);
		rig.oven.refusedCommands.add('4E');
		await rig.read(D(0), { ...rig.profile, station: 9 });
		await rig.clock.until(
			findStation(rig.link, OVEN, new Cancellation(), () => undefined),
		);
		rig.module.log.length = 0;
		await rig.read(D(0), OVEN);
		expect(rig.wire).toEqual(['4E', 'read']);
	});

	it('needs one refusal only, however long the PLC was silent', async () => {
		const rig = rigWithValues(3);
		rig.plc.refusedCommands.add('4E');
		rig.module.silent = true;
		await rig.read(D(0));
		rig.module.silent = false;
		rig.module.log.length = 0;
		await rig.read(D(0));
		rig.spoilNextRead({ kind: 'loseReply' });
		await rig.read(D(0));
		expect(rig.wire).toEqual(['4E', 'read', 'read', '4E', 'read']);
	});

	it.each([true, false])(
		'is one on each new socket while it is answered (refused: %s)',
		async (isRefused) => {
			const rig = rigWithValues(3);
			if (isRefused) rig.plc.refusedCommands.add('4E');
			else rig.module.queueFault('4E', { kind: 'loseRequest' });
			rig.spoilNextRead({ kind: 'loseReply' });
			await rig.read(D(0));
			expect(rig.wire.slice(-4)).toEqual(['4E', 'read', '4E', 'read']);
		},
	);

	it('calls a garbled echo damage, not silence', async () => {
		const rig = rigWithValues(0);
		rig.module.queueFault('4E', { kind: 'badLrc' });
		expect(await rig.read(D(0))).toMatchObject({
			failure: { code: 'damaged' },
		});
	});
});
