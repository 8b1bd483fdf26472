import { encodeFrame, STX } from '@plc/fatek';
import type { Fault } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import { statusSource } from '..';
import { D, failedWith, live, PRESS, Rig } from '../../testing/rig';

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
		expect(rig.link.traffic(PRESS).report().counts.badFrames).toBe(1);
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
	});

	it.each<Fault>([
		{ kind: 'foreignReply' },
		{ kind: 'foreignReply', gapMs: 5 },
	])(
		"behind another station's (%j) is read again on a new socket",
		async (fault) => {
			const rig = rigWithValues(0);
			rig.spoilNextRead(fault);
			expect(await rig.read(D(0))).toEqual(live(10));
			expect(rig.wire).toEqual(['4E', 'read', '4E', '4E', 'read', '4E']);
		},
	);

	it('cannot be a frame that began before the request left', async () => {
		const rig = rigWithValues(0);
		const old = encodeFrame({ station: 1, code: '40', body: '0000000' });
		rig.spoilNextRead(rewrite((reply) => reply + old.slice(0, 6)));
		rig.module.queueFault(
			'40',
			rewrite((reply) => old.slice(6) + reply),
		);
		const status = rig.open(statusSource, null);
		expect(await rig.read(D(0))).toEqual(live(10));
		expect(status.shown).toMatchObject([{ value: { running: true } }]);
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
		const read = () => rig.clock.until(rig.startRead(scattered));
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 490 });
		expect((await read()).ok).toBe(true);
		rig.module.chooseFault = () => ({ kind: 'delay', ms: 510 });
		expect(await read()).toMatchObject({ error: { code: 'silent' } });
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
		await rig.read(D(0));
		await rig.clock.advance(60_000);
		rig.module.log.length = 0;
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

	it('is not replaced by an old refusal with an old reply behind it', async () => {
		const rig = rigWithValues(0);
		rig.plc.refusedCommands.add('4E');
		const oldReply = encodeFrame({ station: 1, code: '48', body: '0000A' });
		rig.module.queueFault(
			'4E',
			rewrite((refusal) => refusal + oldReply + refusal),
		);
		expect(await rig.read(D(100))).toEqual(live(999));
	});

	it.each([
		['refuses', 'refusedCommands'],
		['ignores', 'ignoredCommands'],
	] as const)(
		'gives way to a read of points on a PLC that %s it, and is not sent again',
		async (_, commands) => {
			const rig = rigWithValues(0);
			rig.plc[commands].add('4E');
			rig.module.handsOverLateReplies = true;
			expect(await rig.read(D(0))).toEqual(live(10));
			rig.spoilNextRead({ kind: 'delay', ms: 2500 });
			await rig.read(D(0));
			expect(await rig.read(D(100))).toEqual(live(999));
			const nonces = rig.module.seen('44').map(({ data }) => data);
			expect(rig.module.seen('4E')).toHaveLength(1);
			expect(nonces.length).toBeGreaterThan(1);
			expect([...new Set(nonces)]).toEqual(nonces);
		},
	);

	it('leaves Test the time to reach a module that ignores it', async () => {
		const rig = new Rig();
		rig.plc.ignoredCommands.add('4E');
		expect((await rig.clock.until(rig.link.test(PRESS), 3000)).ok).toBe(true);
	});

	it('is done without by a PLC that echoed once and now ignores it', async () => {
		const rig = rigWithValues(1);
		const view = rig.poll(statusSource, 1000);
		await rig.clock.advance(100);
		rig.plc.ignoredCommands.add('4E');
		rig.module.dropSockets();
		await rig.clock.advance(20_000);
		expect(view.reading('status')?.state).toBe('live');

		// It must not go offline again for each new socket.
		rig.reachability.length = 0;
		rig.module.dropSockets();
		await rig.clock.advance(20_000);
		expect(rig.reachability).toEqual([]);
	});

	it('gives the error of a PLC that refuses both kinds of nonce', async () => {
		const rig = new Rig();
		rig.module.chooseFault = () => ({ kind: 'errorDigit', digit: '2' });
		expect(await rig.read(D(0))).toEqual(
			failedWith({ code: 'plcError', digit: '2' }),
		);
	});

	it('calls a garbled echo damage, not silence', async () => {
		const rig = rigWithValues(0);
		rig.module.chooseFault = () => ({ kind: 'badLrc' });
		expect(await rig.read(D(0))).toMatchObject({
			failure: { code: 'damaged' },
		});
	});
});
