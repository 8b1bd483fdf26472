import type { Endpoint, SocketFailure } from '@plc/link';
import { connect, isIPv4, type Socket } from 'node:net';
import type { WebSocket } from 'ws';
import type { RelayMessage } from '../../apps/mobile/services/relay-message';

export type RelayOptions = {
	/** Hosts beyond loopback that the page may reach. */
	allowedHosts?: readonly string[];
	openSocket?: (endpoint: Endpoint) => Socket;
};

const LONGEST_TIMEOUT_MS = 60_000;

const FAILURES: Partial<Record<string, SocketFailure['code']>> = {
	ENOTFOUND: 'nameNotFound',
	EAI_AGAIN: 'nameNotFound',
	ECONNREFUSED: 'connectionRefused',
	ENETUNREACH: 'noNetwork',
	ENETDOWN: 'noNetwork',
	ECONNRESET: 'connectionClosed',
};

const isLoopback = (host: string) =>
	host === 'localhost' ||
	host === '::1' ||
	(isIPv4(host) && host.startsWith('127.'));

const isWithin = (value: number, max: number) =>
	Number.isInteger(value) && value >= 1 && value <= max;

/**
 * After a graceful close the kernel goes on retransmitting, so a change that the
 * app has given up could still reach the PLC. A reset drops it.
 */
const reset = (socket: Socket) =>
	socket.pending ? socket.destroy() : socket.resetAndDestroy();

const tell = (page: WebSocket, message: RelayMessage) =>
	page.send(JSON.stringify(message));

function end(page: WebSocket, code: SocketFailure['code']): null {
	tell(page, { kind: 'end', failure: { code } });
	page.close();
	return null;
}

function dial(
	page: WebSocket,
	query: URLSearchParams,
	{ allowedHosts = [], openSocket = connect }: RelayOptions,
): Socket | null {
	const host = query.get('host')?.toLowerCase() ?? '';
	const port = Number(query.get('port'));
	const timeoutMs = Number(query.get('timeoutMs'));
	const isNamed = allowedHosts.some((name) => name.toLowerCase() === host);
	if (!isLoopback(host) && !isNamed) return end(page, 'hostNotAllowed');
	if (!isWithin(port, 65535) || !isWithin(timeoutMs, LONGEST_TIMEOUT_MS))
		return end(page, 'noAnswer');

	const socket = openSocket({ host, port });
	let failure: SocketFailure['code'] = 'noAnswer';
	const deadline = setTimeout(() => reset(socket), timeoutMs);
	socket.setNoDelay(true).setEncoding('latin1');
	socket.on('connect', () => {
		clearTimeout(deadline);
		failure = 'connectionClosed';
		tell(page, { kind: 'open' });
		page.on('message', (text) => socket.write(text.toString(), 'latin1'));
	});
	socket.on('data', (chunk: string) => tell(page, { kind: 'data', chunk }));
	// Node would answer the PLC's close with a graceful one.
	socket.on('end', () => reset(socket));
	socket.on('error', ({ code = '' }: NodeJS.ErrnoException) => {
		failure = FAILURES[code] ?? failure;
	});
	socket.on('close', () => {
		clearTimeout(deadline);
		end(page, failure);
	});
	return socket;
}

/**
 * Carries bytes between one WebSocket of the page and the TCP socket that its
 * query names. Returns a function that ends both at once.
 */
export function relay(
	page: WebSocket,
	query: URLSearchParams,
	options: RelayOptions,
): () => void {
	const socket = dial(page, query, options);
	function abort() {
		if (socket) reset(socket);
		page.terminate();
	}
	page.on('error', abort).on('close', abort);
	return abort;
}
