import { encodeFrame } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { StandInModule } from './module';
import { StandInNetwork } from './network';
import { StandInPlc } from './plc';
import { VirtualClock } from './testing';

const ENDPOINT = { host: '127.0.0.1', port: 500 };
/** Its acceptance is the same bytes. */
const STOP = encodeFrame({ station: 1, code: '41', body: '0' });

function setUp(acceptMs = 0) {
	const clock = new VirtualClock();
	const plc = new StandInPlc();
	const module = new StandInModule(clock, [plc]);
	const network = new StandInNetwork(clock);
	network.place(ENDPOINT, module, { acceptMs });
	const events: string[] = [];
	const note = (event: string) => events.push(`${clock.now()} ${event}`);
	const dial = (port = ENDPOINT.port) =>
		network.dial({ ...ENDPOINT, port }, 1000, {
			onOpen: () => note('open'),
			onData: note,
			onEnd: ({ code }) => note(code),
		});
	return { clock, plc, module, network, events, dial };
}

describe('a dial in memory', () => {
	it('opens when the module accepts, and carries bytes until it drops', async () => {
		const { clock, module, network, events, dial } = setUp(800);
		const socket = dial();
		expect(() => socket.write(STOP)).toThrow('not open');
		await clock.advance(900);
		socket.write(STOP);
		await clock.advance(100);
		module.dropSockets();
		await clock.advance(100);
		socket.close();
		expect(events).toEqual([
			'801 open',
			`902 ${STOP}`,
			'1001 connectionClosed',
		]);
		expect(network).toMatchObject({ dials: 1, openSockets: 0 });
	});

	it('meets refused ports, absent hosts and hosts that accept too late', async () => {
		const { clock, network, events, dial } = setUp(1500);
		network.place({ ...ENDPOINT, port: 501 }, 'connectionRefused');
		[500, 501, 502].forEach((port) => dial(port));
		await clock.advance(2000);
		expect(events).toEqual([
			'1 connectionRefused',
			'1000 noAnswer',
			'1000 noAnswer',
		]);
		expect(network).toMatchObject({ openSockets: 0, mostSocketsAtOnce: 3 });
	});

	it('leaves nothing behind when closed before it opens', () => {
		const { clock, network, dial } = setUp();
		dial().close();
		expect([clock.pendingTimers, network.openSockets]).toEqual([0, 0]);
	});

	it('delivers what was written before a close, but no event after it', async () => {
		const { clock, plc, module, events, dial } = setUp();
		const socket = dial();
		await clock.advance(10);
		socket.write(STOP);
		socket.close();
		await clock.advance(10);
		expect([plc.running, module.openSockets]).toEqual([false, 0]);
		expect(events).toEqual(['1 open']);
	});

	it.each([
		{ closes: 'never', arrived: ['41', '40'] },
		{ closes: 'gracefully', arrived: ['41', '40'] },
		{ closes: 'with a reset', arrived: [] },
	])(
		'delivers $arrived after a hold, if it closes $closes',
		async ({ closes, arrived }) => {
			const { clock, module, network, dial } = setUp();
			network.closesGracefully = closes === 'gracefully';
			network.chooseHoldMs = (text) => (text === STOP ? 5000 : 0);
			const socket = dial();
			await clock.advance(10);
			socket.write(STOP);
			socket.write(encodeFrame({ station: 1, code: '40', body: '' }));
			await clock.advance(2000);
			if (closes !== 'never') socket.close();
			await clock.advance(5000);
			expect(module.log).toMatchObject(
				arrived.map((code) => ({ code, at: 5011 })),
			);
			expect(module.openSockets).toBe(closes === 'never' ? 1 : 0);
		},
	);

	it('hears nothing on a half-open socket', async () => {
		const { clock, plc, module, network, events, dial } = setUp();
		const socket = dial();
		await clock.advance(10);
		module.forgetSockets();
		socket.write(STOP);
		await clock.advance(60_000);
		expect([plc.running, network.openSockets]).toEqual([true, 1]);
		expect(events).toEqual(['1 open']);
	});
});
