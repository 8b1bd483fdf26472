import { connect, isIPv4, type Socket } from 'node:net';
import { DeviceEventEmitter, Platform } from 'react-native';
import { hasWifi, ownAddressNear } from './fake-netinfo';

type ConnectOptions = {
	host: string;
	port: number;
	connectTimeout?: number;
	interface?: string;
};

type Client = {
	options: ConnectOptions;
	/** Absent for a host beyond loopback, which is never dialled. */
	socket?: Socket;
	timer?: ReturnType<typeof setTimeout>;
	isOpen?: boolean;
};

const isAndroid = Platform.OS === 'android';

const CONNECT_ERRORS = {
	refused: ({ host, port, connectTimeout }: ConnectOptions) =>
		isAndroid
			? `failed to connect to /${host} (port ${port}) from /:: (port 40000) after ${connectTimeout}ms: isConnected failed: ECONNREFUSED (Connection refused)`
			: 'Connection refused',
	timedOut: ({ host, port, connectTimeout }: ConnectOptions) =>
		isAndroid
			? `failed to connect to /${host} (port ${port}) from /:: (port 40000) after ${connectTimeout}ms`
			: 'Attempt to connect to host timed out',
	unknownName: ({ host }: ConnectOptions) =>
		isAndroid
			? `Unable to resolve host "${host}": No address associated with hostname`
			: 'nodename nor servname provided, or not known',
};

/** Native events reach JavaScript later, and in order. */
function emit(event: string, id: number, body: object = {}) {
	void Promise.resolve().then(() =>
		DeviceEventEmitter.emit(event, { id, ...body }),
	);
}

/** Android takes 0 as no limit. iOS drops the fraction of a second, and takes 0 at its word. */
function timeLimitMs({ connectTimeout }: ConnectOptions): number | undefined {
	if (connectTimeout === undefined) return undefined;
	if (isAndroid) return connectTimeout || undefined;
	return Math.floor(connectTimeout / 1000) * 1000;
}

/**
 * `NativeModules.TcpSockets` over Node's sockets, written from the library's
 * patched Objective-C and Java. An address beyond loopback never answers,
 * and no name but localhost resolves.
 */
class FakeTcpSockets {
	/** The options of every connect, oldest first. */
	readonly connects: ConnectOptions[] = [];
	readonly clients = new Map<number, Client>();
	/** Fails the next connect with this message, and sends no `close`. */
	nextConnectError: string | null | undefined;

	/** Called with each frame as JavaScript hands it over. */
	onWrite: ((text: string) => void) | null = null;

	readonly addListener = jest.fn();
	readonly removeListeners = jest.fn();
	readonly setNoDelay = jest.fn((id: number, noDelay: boolean) => {
		this.find(id)?.socket?.setNoDelay(noDelay);
	});

	connect(id: number, host: string, port: number, options: ConnectOptions) {
		this.connects.push(options);
		const error = this.errorBeforeDialling(options);
		if (error !== undefined) return emit('error', id, { error });

		const client: Client = { options };
		this.clients.set(id, client);
		const limit = timeLimitMs(options);
		if (limit === 0) return this.failConnect(id, 'timedOut');
		if (limit !== undefined)
			client.timer = setTimeout(() => this.failConnect(id, 'timedOut'), limit);

		const address = host === 'localhost' ? '127.0.0.1' : host;
		if (!isIPv4(address)) return this.failConnect(id, 'unknownName');
		if (!address.startsWith('127.')) return;
		client.socket = connect({ host: address, port, allowHalfOpen: true })
			.once('error', () => this.failConnect(id, 'refused'))
			.once('connect', () => this.onConnect(id, client));
	}

	write(id: number, base64: string, msgId: number) {
		this.onWrite?.(atob(base64));
		this.find(id)?.socket?.write(base64, 'base64', (error) => {
			if (!error) emit('written', id, { msgId });
			else if (isAndroid) {
				emit('written', id, { msgId, err: 'Broken pipe' });
				emit('error', id, { error: 'Broken pipe' });
			}
		});
	}

	destroy(id: number) {
		// On Android it can overtake its connect, and then closes nothing.
		if (isAndroid && this.clients.get(id)?.timer) return;
		if (isAndroid ? this.clients.has(id) : this.find(id)) this.close(id);
	}

	end(id: number) {
		this.destroy(id);
	}

	reset() {
		for (const id of this.clients.keys()) this.forget(id);
		this.connects.length = 0;
		this.onWrite = null;
		this.nextConnectError = undefined;
		this.setNoDelay.mockClear();
	}

	private errorBeforeDialling(options: ConnectOptions) {
		const scripted = this.nextConnectError;
		this.nextConnectError = undefined;
		const lacksWifi =
			isAndroid &&
			options.interface === 'wifi' &&
			!hasWifi() &&
			!ownAddressNear(options.host);
		return lacksWifi ? 'Interface wifi unreachable' : scripted;
	}

	private onConnect(id: number, client: Client) {
		clearTimeout(client.timer);
		client.timer = undefined;
		client.isOpen = true;
		const { host, port } = client.options;
		const localAddress = ownAddressNear(host) ?? '127.0.0.1';
		emit('connect', id, {
			connection: { localAddress, remoteAddress: host, remotePort: port },
		});
		client.socket
			?.removeAllListeners('error')
			.on('data', (bytes) =>
				emit('data', id, { data: bytes.toString('base64') }),
			)
			.on('end', () => (isAndroid ? emit('end', id) : this.close(id)))
			.on('error', () =>
				isAndroid
					? emit('error', id, { error: 'Connection reset' })
					: this.close(id, 'Connection reset by peer'),
			);
	}

	private failConnect(id: number, reason: keyof typeof CONNECT_ERRORS) {
		const client = this.clients.get(id);
		if (!client) return;
		const error = CONNECT_ERRORS[reason](client.options);
		if (!isAndroid) return this.close(id, error);
		// A Java socket that failed to connect may count as closed, and then no `close` follows.
		this.forget(id);
		emit('error', id, { error });
	}

	private close(id: number, error?: string) {
		this.forget(id);
		if (error) emit('error', id, { error });
		emit('close', id, { hadError: error !== undefined });
	}

	private forget(id: number) {
		const client = this.clients.get(id);
		clearTimeout(client?.timer);
		if (client?.isOpen && !client.socket?.destroyed)
			client.socket?.resetAndDestroy();
		else client?.socket?.destroy();
		this.clients.delete(id);
	}

	private find(id: number): Client | undefined {
		const client = this.clients.get(id);
		if (client) return client;
		// On Android this exception kills the app.
		if (isAndroid) throw new Error(`No socket with id ${id}`);
		emit('error', id, { error: `no client found with id ${id}` });
	}
}

export const nativeSockets = new FakeTcpSockets();
