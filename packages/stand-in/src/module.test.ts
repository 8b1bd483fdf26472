import { decodeFrame, encodeFrame } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import type { Fault } from './fault';
import { StandInModule, type ModuleOptions } from './module';
import { StandInPlc } from './plc';
import { VirtualClock } from './testing';
import { standInTransport } from './transport';

const frame = (code: string, body: string, station = 1) =>
	encodeFrame({ station, code, body });

const STATUS = frame('40', '');
const RUNNING = frame('40', '0010000');
const READ = frame('46', '01D00000');
const TEN = frame('46', '0000A');
const WRITE = frame('47', '01D000000001');

function setUp(options?: ModuleOptions) {
	const clock = new VirtualClock();
	const plc = new StandInPlc();
	plc.set('D0', 10);
	const module = new StandInModule(clock, [plc, new StandInPlc(2)], options);
	const connect = () => {
		const heard: [number, string][] = [];
		const socket = module.accept({
			onData: (chunk) => heard.push([clock.now(), chunk]),
			onEnd: () => heard.push([clock.now(), 'end']),
		});
		return { ...socket, heard };
	};
	return { clock, plc, module, connect };
}

async function suffer(fault: Fault, request: string) {
	const { clock, plc, module, connect } = setUp();
	const { write, heard } = connect();
	module.chooseFault = () => fault;
	write(request);
	await clock.advance(1000);
	return { heard, applied: plc.get('D0') === 1 };
}

describe('a fault', () => {
	const FOREIGN = frame('46', '01110', 2);

	it.each<[Fault, [number, string][]]>([
		[{ kind: 'wrongStation' }, [[0, frame('46', '0000A', 2)]]],
		[{ kind: 'delay', ms: 300 }, [[300, TEN]]],
		[
			{ kind: 'split', pieceLength: 7, gapMs: 5 },
			[
				[0, TEN.slice(0, 7)],
				[5, TEN.slice(7)],
			],
		],
		[{ kind: 'duplicate' }, [[0, TEN + TEN]]],
		[
			{ kind: 'duplicate', gapMs: 9 },
			[
				[0, TEN],
				[9, TEN],
			],
		],
		[{ kind: 'foreignReply' }, [[0, FOREIGN + TEN]]],
		[
			{ kind: 'sequence', frames: (reply) => [RUNNING, reply], gapMs: 30 },
			[
				[0, RUNNING],
				[30, TEN],
			],
		],
		[{ kind: 'overLong' }, [[0, frame('46', '00101000A')]]],
		[{ kind: 'rewrite', rewrite: (reply) => `?${reply}` }, [[0, `?${TEN}`]]],
	])('%j spoils the reply', async (fault, expected) => {
		expect((await suffer(fault, READ)).heard).toEqual(expected);
	});

	it('can spoil the LRC alone', async () => {
		const { heard } = await suffer({ kind: 'badLrc' }, READ);
		expect(heard.map(([, reply]) => decodeFrame(reply))).toEqual([
			{ ok: false, error: 'checksum' },
		]);
	});

	it.each<[Fault, boolean, string[]]>([
		[{ kind: 'errorDigit', digit: '2' }, false, [frame('47', '2')]],
		[{ kind: 'loseReply' }, true, []],
		[{ kind: 'loseRequest' }, false, []],
		[{ kind: 'dropSocket' }, false, ['end']],
		[{ kind: 'dropSocket', applied: true }, true, ['end']],
	])('%j leaves a write applied: %s', async (fault, applied, events) => {
		const heard = events.map((event) => [0, event]);
		expect(await suffer(fault, WRITE)).toEqual({ applied, heard });
	});

	it('when queued, strikes the next request with its code, once', () => {
		const { module, connect } = setUp();
		const { write, heard } = connect();
		module.queueFault('46', { kind: 'loseReply' });
		write(STATUS + READ + READ);
		expect(heard).toEqual([
			[0, RUNNING],
			[0, TEN],
		]);
	});
});

describe('the module', () => {
	it('finds frames in pieces and noise, and passes each to its station', () => {
		const { connect } = setUp();
		const { write, heard } = connect();
		for (const byte of `xx${frame('40', '', 3)}yy${frame('40', '', 2)}`)
			write(byte);
		expect(heard).toEqual([[0, frame('40', '0010000', 2)]]);
	});

	it('takes the time of one serial line for all its sockets', async () => {
		const { clock, connect } = setUp({ baud: 10_000, scanMs: 10 });
		const [first, second] = [connect(), connect()];
		first.write(READ);
		second.write(STATUS);
		await clock.advance(1000);
		expect(first.heard).toEqual([[16 + 10 + 13, TEN]]);
		expect(second.heard).toEqual([[39 + 8 + 10 + 15, RUNNING]]);
	});

	it('logs the latest requests, also while silent', async () => {
		const { clock, module, connect } = setUp({ logLimit: 2 });
		const { write, heard } = connect();
		const events: string[] = [];
		module.onRequest = ({ code }) => events.push(`saw ${code}`);
		module.onExecuted = ({ code }) => events.push(`did ${code}`);
		write(STATUS + READ);
		await clock.advance(50);
		module.silent = true;
		write(WRITE);
		expect(module.log).toMatchObject([
			{ at: 0, socket: 1, frame: READ, data: '01D00000', reply: TEN },
			{ at: 50, station: 1, code: '47', reply: null },
		]);
		expect(module.seen('47')).toHaveLength(1);
		expect(events.join()).toBe('saw 40,did 40,saw 46,did 46,saw 47');
		expect(heard).toHaveLength(2);
	});

	it.each([
		{ handsOver: false, gapMs: 0, replies: [RUNNING] },
		{ handsOver: true, gapMs: 0, replies: [TEN, RUNNING] },
		{ handsOver: true, gapMs: 500, replies: [TEN, RUNNING] },
	])(
		'treats a late reply as told: %j',
		async ({ handsOver, gapMs, replies }) => {
			const { clock, module, connect } = setUp();
			module.handsOverLateReplies = handsOver;
			module.queueFault('46', { kind: 'delay', ms: 100 });
			const first = connect();
			first.write(READ);
			first.close();
			await clock.advance(gapMs);
			const next = connect();
			next.write(STATUS);
			await clock.advance(100);
			expect(first.heard).toEqual([]);
			expect(next.heard.map(([, text]) => text)).toEqual(replies);
		},
	);

	it('counts its sockets, and leaves none and no timer after a reset', () => {
		const { clock, module, connect } = setUp({ scanMs: 10 });
		const [first, second] = [connect(), connect()];
		first.close();
		second.write(READ);
		expect(module).toMatchObject({
			openSockets: 1,
			socketsOpened: 2,
			mostSocketsAtOnce: 2,
		});
		module.reset();
		expect(second.heard).toEqual([[0, 'end']]);
		expect([module.openSockets, clock.pendingTimers]).toEqual([0, 0]);
	});
});

describe('with a second client', () => {
	it.each([
		{ routing: 'sender', replies: [RUNNING, RUNNING] },
		{ routing: 'everyone', replies: [RUNNING, TEN, RUNNING] },
		{ routing: 'lastWriter', replies: [TEN, RUNNING] },
	] as const)('sends replies to the $routing', async ({ routing, replies }) => {
		const { clock, module, connect } = setUp({ scanMs: 10 });
		module.routing = routing;
		const stop = module.addClient({ frame: READ, everyMs: 100 });
		const { write, heard } = connect();
		await clock.advance(95);
		write(STATUS);
		await clock.advance(15);
		write(STATUS);
		stop();
		await clock.advance(500);
		expect(heard.map(([, text]) => text)).toEqual(replies);
		expect(module.log.map(({ code }) => code)).toEqual(['40', '40']);
		expect([module.socketsOpened, clock.pendingTimers]).toEqual([1, 0]);
	});

	it('divides a reply when the last writer changes halfway', async () => {
		const { clock, module, connect } = setUp({ baud: 10_000, pieceLength: 4 });
		module.routing = 'lastWriter';
		module.addClient({ frame: STATUS, everyMs: 25 });
		const { write, heard } = connect();
		write(READ);
		await clock.advance(100);
		expect(heard.map(([, text]) => text).join('')).toBe(TEN.slice(0, 8));
		module.reset();
		expect(clock.pendingTimers).toBe(0);
	});
});

describe('as a PlcTransport', () => {
	function send(fault: Fault) {
		const { clock, module } = setUp();
		module.queueFault('46', fault);
		const reply = clock.until(standInTransport(module).send(READ, 500));
		return { reply, leftOver: () => module.openSockets + clock.pendingTimers };
	}

	it('gives the whole reply', async () => {
		const { reply, leftOver } = send({ kind: 'split', pieceLength: 1 });
		expect(await reply).toBe(TEN);
		expect(leftOver()).toBe(0);
	});

	it.each([
		['loseReply', 'silent'],
		['dropSocket', 'connectionClosed'],
	] as const)('reports %s as %s, and as sent', async (kind, code) => {
		const { reply, leftOver } = send({ kind });
		await expect(reply).rejects.toMatchObject({
			failure: { code },
			sent: true,
		});
		expect(leftOver()).toBe(0);
	});
});
