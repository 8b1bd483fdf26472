import { encodeFrame } from '@plc/fatek';
import type { Endpoint, SocketFailure } from '@plc/link';
import { waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { DeviceEventEmitter, Platform } from 'react-native';
import { setPhoneNetwork, type PhoneNetwork } from '#/testing/fake-netinfo';
import { nativeSockets } from '#/testing/fake-tcp-sockets';
import { startStandIn } from '#/testing/stand-in';
import { watchNetwork } from './network';
import { watchOwnAddress } from './own-address';
import { dial } from './socket';

const isAndroid = Platform.OS === 'android';
/** Reserved for documentation. The fake never dials it. */
const FAR_HOST = '192.0.2.7';

const listenerCount = () =>
	['connect', 'data', 'written', 'end', 'error', 'close']
		.map((event) => DeviceEventEmitter.listenerCount(event))
		.reduce((sum, count) => sum + count);

function call(endpoint: Endpoint, timeoutMs = 30_000) {
	const seen = { events: [] as string[], data: '' };
	const socket = dial(endpoint, timeoutMs, {
		onOpen: () => seen.events.push('open'),
		onData: (chunk) => (seen.data += chunk),
		onEnd: ({ code }) => seen.events.push(code),
	});
	const sees = (...events: ('open' | SocketFailure['code'])[]) =>
		waitFor(() => expect(seen.events).toEqual(events));
	return { socket, seen, sees };
}

/** A server for one connection, whose far end the test drives. */
async function listen() {
	const server = createServer();
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const { port } = server.address() as AddressInfo;
	const accepted = new Promise<Socket>((resolve) =>
		server.once('connection', (peer) => {
			server.close();
			// The phone closes with a reset.
			resolve(peer.on('error', () => undefined));
		}),
	);
	return { endpoint: { host: '127.0.0.1', port }, accepted };
}

async function openCall() {
	const { endpoint, accepted } = await listen();
	const client = call(endpoint);
	await client.sees('open');
	return { ...client, peer: await accepted };
}

async function expectNothingLeft() {
	await waitFor(() => expect(listenerCount()).toBe(0));
	expect(nativeSockets.clients.size).toBe(0);
}

describe('an open socket', () => {
	it('exchanges a frame with a PLC, without delay', async () => {
		const { port } = await startStandIn();
		const { socket, seen, sees } = call({ host: '127.0.0.1', port });
		await sees('open');
		const loopBack = encodeFrame({ station: 1, code: '4E', body: '0ABC' });
		socket.write(loopBack);
		await waitFor(() => expect(seen.data).toBe(loopBack));
		expect(nativeSockets.setNoDelay.mock.lastCall?.[1]).toBe(true);
		socket.close();
		await expectNothingLeft();
	});

	it('carries every byte value both ways', async () => {
		const { socket, seen, peer } = await openCall();
		const bytes = String.fromCharCode(...Array(256).keys());
		peer.pipe(peer);
		socket.write(bytes);
		await waitFor(() => expect(seen.data).toBe(bytes));
		socket.close();
	});

	it('ends once when the peer closes, after its last bytes', async () => {
		const { socket, seen, sees, peer } = await openCall();
		peer.end('bye');
		await sees('open', 'connectionClosed');
		expect(seen.data).toBe('bye');
		expect(() => socket.write('lost')).toThrow();
		await expectNothingLeft();
	});

	it('ends at once when the peer resets', async () => {
		const { sees, peer } = await openCall();
		peer.resetAndDestroy();
		await sees('open', 'connectionClosed');
		await expectNothingLeft();
	});

	it('says nothing after close, which may be repeated', async () => {
		const { socket, seen, peer } = await openCall();
		const peerGone = new Promise((resolve) => peer.on('close', resolve));
		peer.resume();
		peer.write('late');
		socket.close();
		socket.close();
		await peerGone;
		await expectNothingLeft();
		expect(seen).toEqual({ events: ['open'], data: '' });
	});
});

describe('a connect', () => {
	it('never starts if it is closed at once', async () => {
		const first = call({ host: FAR_HOST, port: 500 });
		expect(() => first.socket.write('early')).toThrow();
		first.socket.close();
		await call({ host: 'plc.invalid', port: 500 }).sees('nameNotFound');
		expect(nativeSockets.connects).toMatchObject([{ host: 'plc.invalid' }]);
		expect(first.seen.events).toEqual([]);
	});

	it('frees the slot in the module if it is closed on the way', async () => {
		const { endpoint, accepted } = await listen();
		const { socket, seen } = call(endpoint);
		while (nativeSockets.connects.length === 0) await Promise.resolve();
		socket.close();
		const peer = (await accepted).resume();
		await waitFor(() => expect(peer.destroyed).toBe(true));
		await expectNothingLeft();
		expect(seen.events).toEqual([]);
	});

	it('is refused by a closed port, and leaves no listener', async () => {
		const { port, close } = await startStandIn();
		await close();
		await call({ host: '127.0.0.1', port }).sees('connectionRefused');
		await expectNothingLeft();
	});

	it('times out, in whole seconds on iOS', async () => {
		await call({ host: FAR_HOST, port: 500 }, 20.5).sees('noAnswer');
		expect(nativeSockets.connects).toMatchObject([
			{ connectTimeout: isAndroid ? 21 : 1000 },
		]);
		await expectNothingLeft();
	});

	it.each([
		['Interface wifi unreachable', 'noNetwork'],
		['connect failed: ENETUNREACH (Network is unreachable)', 'noNetwork'],
		['Binding socket to network 101 failed: ENONET', 'noNetwork'],
		['Binding socket to network 101 failed: EPERM', 'noNetwork'],
		['Network is down', 'noNetwork'],
		['isConnected failed: EHOSTUNREACH (No route to host)', 'noAnswer'],
		['No route to host', 'noAnswer'],
		['Unable to resolve host "ECONNREFUSED"', 'nameNotFound'],
		[
			'Socket disconnected before connect could be reported',
			'connectionClosed',
		],
		[null, 'noAnswer'],
	] as const)('reads the error %j as %s', async (message, code) => {
		nativeSockets.nextConnectError = message;
		await call({ host: FAR_HOST, port: 500 }).sees(code);
		await expectNothingLeft();
	});
});

describe('asking for Wi-Fi, on Android only', () => {
	const near = { wifiAddress: '192.0.2.20' };
	const far = { wifiAddress: '198.51.100.20' };

	it.each<[string, PhoneNetwork, boolean]>([
		[FAR_HOST, { defaultType: 'wifi', ...near }, true],
		[FAR_HOST, { defaultType: 'ethernet', ...near }, true],
		[FAR_HOST, { defaultType: 'cellular', ...far }, true],
		[FAR_HOST, { defaultType: 'none', ...far }, true],
		[FAR_HOST, { defaultType: 'ethernet', ...far }, false],
		[FAR_HOST, { defaultType: 'vpn', ...far }, false],
		[FAR_HOST, { defaultType: 'cellular' }, false],
		[
			'192.0.2.200',
			{ defaultType: 'vpn', ...near, wifiMask: '255.255.255.128' },
			false,
		],
		['plc.invalid', { defaultType: 'cellular', ...near }, true],
		['plc.invalid', { defaultType: 'vpn', ...near }, false],
		['localhost', { defaultType: 'cellular', ...near }, false],
		['127.0.0.1', { defaultType: 'cellular', ...near }, false],
	])('for %s on %j: %s', async (host, network, asks) => {
		setPhoneNetwork(network);
		nativeSockets.nextConnectError = null;
		await call({ host, port: 500 }).sees('noAnswer');
		expect(nativeSockets.connects[0]?.interface).toBe(
			asks && isAndroid ? 'wifi' : undefined,
		);
	});
});

describe('on a USB Ethernet adapter, with mobile data as the default', () => {
	const cable = (ethernetAddress: string, wifiAddress?: string) =>
		setPhoneNetwork({ defaultType: 'cellular', ethernetAddress, wifiAddress });

	it('dials with no Wi-Fi', async () => {
		cable('127.0.0.30');
		(await openCall()).socket.close();
		expect(nativeSockets.connects[0]?.interface).toBeUndefined();
	});

	it('reports a new own address before the socket opens', async () => {
		cable('127.0.0.30');
		(await openCall()).socket.close();
		const onChange = jest.fn();
		const stop = watchOwnAddress(onChange);
		(await openCall()).socket.close();
		expect(onChange).not.toHaveBeenCalled();

		cable('127.0.0.31');
		const { socket, seen } = call((await listen()).endpoint);
		onChange.mockImplementation(socket.close);
		await waitFor(() => expect(onChange).toHaveBeenCalled());
		await expectNothingLeft();
		expect(seen.events).toEqual([]);

		(await openCall()).socket.close();
		stop();
		expect(onChange).toHaveBeenCalledTimes(1);
	});

	it.each([
		['ignores', '127.0.0.30', '192.0.2.20', 0],
		['reports, once,', '192.0.2.30', '127.0.0.20', 1],
	])(
		'%s the loss of Wi-Fi, with the cable at %s and Wi-Fi at %s',
		async (_verb, ethernetAddress, wifiAddress, changes) => {
			cable(ethernetAddress, wifiAddress);
			const onNetwork = jest.fn();
			const stopNetwork = watchNetwork(onNetwork);
			await waitFor(() => expect(onNetwork).toHaveBeenCalledTimes(1));
			(await openCall()).socket.close();

			const onChange = jest.fn();
			const stop = watchOwnAddress(onChange);
			setPhoneNetwork({ defaultType: 'none', ethernetAddress });
			await waitFor(() => expect(onNetwork).toHaveBeenCalledTimes(2));
			(await openCall()).socket.close();
			stop();
			stopNetwork();
			expect(onChange).toHaveBeenCalledTimes(changes);
		},
	);
});
