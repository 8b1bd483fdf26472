import { request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

const host = '127.0.0.1';

/** Passes requests on with their Host unchanged, so that the URLs in the answers lead back here. */
export const proxyTo = (port: number) => ({
	request(incoming: IncomingMessage, response: ServerResponse) {
		const { method, url: path, headers } = incoming;
		const outgoing = request(
			{ host, port, method, path, headers, agent: false },
			(answer) => {
				response.writeHead(answer.statusCode ?? 502, answer.headers);
				pipeline(answer, response, () => undefined);
			},
		);
		incoming.pipe(outgoing).on('error', () => response.destroy());
	},

	upgrade({ url, headers }: IncomingMessage, page: Duplex) {
		const server = connect({ host, port });
		const lines = Object.entries(headers).map((header) => header.join(': '));
		server.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
		pipeline(page, server, page, () => undefined);
	},
});
