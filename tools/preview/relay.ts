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

/** Carries bytes between one WebSocket of the page and the TCP socket that its query names. */
export function relay(
	page: WebSocket,
	query: URLSearchParams,
	{ allowedHosts = [], openSocket = connect }: RelayOptions,
): void {
	const tell = (message: RelayMessage) => page.send(JSON.stringify(message));
	const end = (code: SocketFailure['code']) => {
		tell({ kind: 'end', failure: { code } });
		page.close();
	};
	page.on('error', () => page.terminate());

	const host = query.get('host')?.toLowerCase() ?? '';
	const port = Number(query.get('port'));
	const timeoutMs = Number(query.get('timeoutMs'));
	const isNamed = allowedHosts.some((name) => name.toLowerCase() === host);
	if (!isLoopback(host) && !isNamed) return end('hostNotAllowed');
	if (!isWithin(port, 65535) || !isWithin(timeoutMs, LONGEST_TIMEOUT_MS))
		return end('noAnswer');

	const socket = openSocket({ host, port });
	let failure: SocketFailure['code'] = 'noAnswer';
	const deadline = setTimeout(() => socket.destroy(), timeoutMs);
	socket.setNoDelay(true).setEncoding('latin1');
	socket.on('connect', () => {
		clearTimeout(deadline);
		failure = 'connectionClosed';
		tell({ kind: 'open' });
		page.on('message', (text) => socket.write(text.toString(), 'latin1'));
	});
	socket.on('data', (chunk: string) => tell({ kind: 'data', chunk }));
	socket.on('error', ({ code = '' }: NodeJS.ErrnoException) => {
		failure = FAILURES[code] ?? failure;
	});
	socket.on('close', () => {
		clearTimeout(deadline);
		end(failure);
	});
	page.on('close', () => socket.destroy());
}
