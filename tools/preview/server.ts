import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { WEB_DIR } from '../paths';
import { relay, type RelayOptions } from './relay';

type PreviewOptions = RelayOptions & {
	/** 0 takes any free port. */
	port: number;
	/** The port that Discover is prefilled with. */
	standInPort: number;
	webDir?: string;
};

export type Preview = { url: string; close(): Promise<void> };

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

/** Serves the web build and its relay, on loopback only. */
export async function startPreview({
	port,
	standInPort,
	webDir = WEB_DIR,
	...relayOptions
}: PreviewOptions): Promise<Preview> {
	// `dev` looks at the disk for each request, so a rebuild needs no restart.
	const serveFile = sirv(webDir, { single: true, dev: true, etag: true });
	const server = createServer((request, response) => {
		// Inside another site's frame, the page could be clicked by trickery.
		response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
		if (!hasOwnHost(request)) response.writeHead(403).end('Unknown host.');
		else if (request.url === '/stand-in-port') response.end(`${standInPort}`);
		else serveFile(request, response);
	});

	const pages = new WebSocketServer({
		noServer: true,
		path: '/relay',
		maxPayload: LONGEST_MESSAGE_BYTES,
		verifyClient: ({ req }: { req: IncomingMessage }) => isFromOwnPage(req),
	});
	server.on('upgrade', (request, socket, head) =>
		pages.handleUpgrade(request, socket, head, (page) => {
			const query = new URLSearchParams(request.url?.split('?')[1]);
			relay(page, query, relayOptions);
		}),
	);

	await once(server.listen(port, LOOPBACK), 'listening');
	return {
		url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close();
			server.closeAllConnections();
			for (const page of pages.clients) page.terminate();
			await once(server, 'close');
		},
	};
}
