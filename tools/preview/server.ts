import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { WEB_DIR } from '../paths';
import { proxyTo } from './proxy';
import { relay, type RelayOptions } from './relay';

/** Where the page comes from: Metro if its port is given, or else a web build. */
export type PageSource = { webDir?: string; metroPort?: number };

type PreviewOptions = RelayOptions &
	PageSource & {
		/** 0 takes any free port. */
		port: number;
		/** The port that Discover is prefilled with. */
		standInPort: number;
	};

export type Preview = {
	url: string;
	/** Resets the PLCs' sockets before it returns, so it also works as the process exits. */
	close(): Promise<void>;
};

const LOOPBACK = '127.0.0.1';
const LONGEST_MESSAGE_BYTES = 64 * 1024;

/** Any other name may be a foreign site's, pointed at loopback. */
const hasOwnHost = ({ headers, socket }: IncomingMessage) =>
	[LOOPBACK, 'localhost'].some(
		(name) =>
			headers.host === new URL(`http://${name}:${socket.localPort}`).host,
	);

/** Browsers let any site open a WebSocket to loopback, but say which site it is. */
const isFromOwnPage = (request: IncomingMessage) =>
	hasOwnHost(request) &&
	request.headers.origin === `http://${request.headers.host}`;

/** Serves the page and its relay, on loopback only. */
export async function startPreview({
	port,
	standInPort,
	webDir = WEB_DIR,
	metroPort,
	...relayOptions
}: PreviewOptions): Promise<Preview> {
	const metro = metroPort === undefined ? null : proxyTo(metroPort);
	// `dev` looks at the disk for each request, so a rebuild needs no restart.
	const servePage =
		metro?.request ?? sirv(webDir, { single: true, dev: true, etag: true });
	const server = createServer((request, response) => {
		// Inside another site's frame, the page could be clicked by trickery.
		response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
		if (!hasOwnHost(request)) response.writeHead(403).end('Unknown host.');
		else if (request.url === '/stand-in-port') response.end(`${standInPort}`);
		else servePage(request, response);
	});

	const pages = new WebSocketServer({
		noServer: true,
		path: '/relay',
		maxPayload: LONGEST_MESSAGE_BYTES,
		verifyClient: ({ req }: { req: IncomingMessage }) => isFromOwnPage(req),
	});
	/** How to end each open WebSocket at once. */
	const aborts = new Map<Duplex, () => void>();
	server.on('upgrade', (request, socket, head) => {
		const [path, query] = (request.url ?? '').split('?');
		socket.on('close', () => aborts.delete(socket));
		if (metro && path !== '/relay' && isFromOwnPage(request)) {
			aborts.set(socket, () => socket.destroy());
			return metro.upgrade(request, socket);
		}
		pages.handleUpgrade(request, socket, head, (page) =>
			aborts.set(socket, relay(page, new URLSearchParams(query), relayOptions)),
		);
	});

	await once(server.listen(port, LOOPBACK), 'listening');
	return {
		url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close();
			server.closeAllConnections();
			for (const abort of aborts.values()) abort();
			await once(server, 'close');
		},
	};
}
