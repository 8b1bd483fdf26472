import type { Endpoint } from '@plc/link';
import { on, once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import {
	createServer as createHttpServer,
	get,
	type IncomingMessage,
} from 'node:http';
import { createServer, Socket, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer, type ClientOptions } from 'ws';
import type { RelayOptions } from './relay';
import { startPreview, type PageSource } from './server';

async function preview(options: RelayOptions & PageSource = {}) {
	const webDir = mkdtempSync(join(tmpdir(), 'plc-preview-'));
	writeFileSync(join(webDir, 'index.html'), 'the app');
	const server = await startPreview({
		port: 0,
		standInPort: 5501,
		webDir,
		...options,
	});
	onTestFinished(async () => {
		await server.close();
		rmSync(webDir, { recursive: true });
	});
	return server.url;
}

function call(url: string, query: object, options?: ClientOptions) {
	const search = new URLSearchParams({
		host: '127.0.0.1',
		port: '500',
		timeoutMs: '30000',
		...query,
	});
	const page = new WebSocket(`${url}/relay?${search}`, {
		origin: url,
		...options,
	});
	const messages = on(page, 'message');
	const next = async () => JSON.parse((await messages.next()).value[0]);
	return { page, next };
}

const ended = (code: string) => ({ kind: 'end', failure: { code } });

/** Stands in for the dialler: its sockets go nowhere, and fail at once if given a code. */
const neverDial = (code?: string) =>
	vi.fn<(endpoint: Endpoint) => Socket>(() => {
		const socket = new Socket();
		if (code) socket.destroy(Object.assign(new Error(code), { code }));
		return socket;
	});

async function listen() {
	const server = createServer();
	await once(server.listen(0, '127.0.0.1'), 'listening');
	onTestFinished(() => void server.close());
	const { port } = server.address() as AddressInfo;
	const peer = once(server, 'connection').then(([socket]): Socket =>
		socket.on('error', () => undefined),
	);
	return { port, peer };
}

describe('the page', () => {
	async function fetchAs(host: string, url: string) {
		const headers = { host: `${host}:${new URL(url).port}` };
		const response = await new Promise<IncomingMessage>((resolve) =>
			get(url, { headers }, resolve),
		);
		return [response.statusCode, await text(response)];
	}

	it("serves the app at every route, and the stand-in's port", async () => {
		const url = await preview();
		expect(await fetchAs('127.0.0.1', url)).toEqual([200, 'the app']);
		expect(await fetchAs('localhost', `${url}/a/b`)).toEqual([200, 'the app']);
		expect(await fetchAs('localhost', `${url}/stand-in-port`)).toEqual([
			200,
			'5501',
		]);
	});

	it('is not served under another name', async () => {
		expect(await fetchAs('site.invalid', await preview())).toContain(403);
	});
});

describe('the relay', () => {
	it('carries every byte value both ways, and passes on a close', async () => {
		const { port, peer } = await listen();
		const { page, next } = call(await preview(), { port });
		expect(await next()).toEqual({ kind: 'open' });
		const bytes = Buffer.from([...Array(256).keys()]);
		page.send(bytes.toString('latin1'));
		expect(await once(await peer, 'data')).toEqual([bytes]);
		(await peer).end(bytes);
		expect(await next()).toMatchObject({ chunk: bytes.toString('latin1') });
		expect(await next()).toEqual(ended('connectionClosed'));
	});

	it.each([
		['the app gives the socket up', ({ page }) => page.close()],
		['the page goes', ({ page }) => page.terminate()],
		['the page sends too much', ({ page }) => page.send('x'.repeat(70_000))],
		['the preview stops', ({ server }) => server.close()],
	])("resets the PLC's socket when %s", async (_, giveUp) => {
		const { port, peer } = await listen();
		const server = await startPreview({ port: 0, standInPort: port });
		onTestFinished(server.close);
		const { page, next } = call(server.url, { port });
		await next();
		const received = text(await peer);
		giveUp({ page, server });
		await expect(received).rejects.toThrow('ECONNRESET');
	});

	it("answers the PLC's own close with a reset", async () => {
		const { port, peer } = await listen();
		const { next } = call(await preview(), { port });
		await next();
		await expect(text((await peer).end())).rejects.toThrow('ECONNRESET');
	});

	it.each([
		['ECONNREFUSED', 'connectionRefused'],
		['ENOTFOUND', 'nameNotFound'],
		['ENETUNREACH', 'noNetwork'],
		['EHOSTUNREACH', 'noAnswer'],
	])('reports %s as %s', async (error, code) => {
		const url = await preview({ openSocket: neverDial(error) });
		expect(await call(url, {}).next()).toEqual(ended(code));
	});

	it('gives up on a host that never accepts', async () => {
		const url = await preview({ openSocket: neverDial() });
		expect(await call(url, { timeoutMs: 1 }).next()).toEqual(ended('noAnswer'));
	});

	it.each(['127.0.0.1', '127.9.8.7', '::1', 'LocalHost', 'Line-2.invalid'])(
		'dials %s',
		async (host) => {
			const openSocket = neverDial('ECONNREFUSED');
			const url = await preview({
				openSocket,
				allowedHosts: ['LINE-2.invalid'],
			});
			await call(url, { host }).next();
			expect(openSocket.mock.calls).toEqual([
				[{ host: host.toLowerCase(), port: 500 }],
			]);
		},
	);

	it.each([
		[{ host: '192.0.2.8' }, 'hostNotAllowed'],
		[{ host: '127.0.0.1.invalid' }, 'hostNotAllowed'],
		[{ host: 'localhost.invalid' }, 'hostNotAllowed'],
		[{ host: '0.0.0.0' }, 'hostNotAllowed'],
		[{ host: '' }, 'hostNotAllowed'],
		[{ port: 70000 }, 'noAnswer'],
		[{ port: 'five' }, 'noAnswer'],
		[{ timeoutMs: '' }, 'noAnswer'],
	])('does not dial %j', async (query, code) => {
		const openSocket = neverDial();
		const url = await preview({ openSocket, allowedHosts: ['192.0.2.7'] });
		expect(await call(url, query).next()).toEqual(ended(code));
		expect(openSocket).not.toHaveBeenCalled();
	});

	it.each<ClientOptions>([
		{ origin: undefined },
		{ origin: 'http://site.invalid' },
		{ origin: 'http://127.0.0.1:1' },
		{ origin: 'http://site.invalid', headers: { host: 'site.invalid' } },
	])('refuses a page with %j', async (options) => {
		const openSocket = neverDial();
		const { next } = call(await preview({ openSocket }), {}, options);
		await expect(next()).rejects.toThrow('401');
		expect(openSocket).not.toHaveBeenCalled();
	});
});

describe('in front of Metro', () => {
	async function previewOfMetro(options: RelayOptions = {}) {
		const metro = createHttpServer(async (request, response) => {
			const { method, headers, url } = request;
			response.statusCode = 201;
			response.end(`${method} ${headers.host}${url} ${await text(request)}`);
		});
		new WebSocketServer({ server: metro }).on('connection', (page, { url }) =>
			page.on('message', (message) => page.send(`${url} ${message}`)),
		);
		await once(metro.listen(0, '127.0.0.1'), 'listening');
		onTestFinished(() => void metro.close());
		const metroPort = (metro.address() as AddressInfo).port;
		return preview({ metroPort, ...options });
	}

	it("passes requests on under the page's own address", async () => {
		const url = await previewOfMetro();
		const response = await fetch(`${url}/a?b`, { method: 'POST', body: 'c' });
		expect(response.status).toBe(201);
		expect(await response.text()).toBe(`POST ${new URL(url).host}/a?b c`);
		expect(await (await fetch(`${url}/stand-in-port`)).text()).toBe('5501');
	});

	it("carries Fast Refresh's WebSocket, for its own page only", async () => {
		const url = await previewOfMetro();
		const page = new WebSocket(`${url}/hot`, { origin: url });
		await once(page, 'open');
		page.send('edit');
		expect(String((await once(page, 'message'))[0])).toBe('/hot edit');

		const other = new WebSocket(`${url}/hot`, {
			origin: 'http://site.invalid',
		});
		await expect(once(other, 'open')).rejects.toThrow('400');
	});

	it('keeps the relay, for its own page only', async () => {
		const url = await previewOfMetro({ openSocket: neverDial('ECONNREFUSED') });
		expect(await call(url, {}).next()).toEqual(ended('connectionRefused'));
		const { next } = call(url, {}, { origin: 'http://127.0.0.1:8081' });
		await expect(next()).rejects.toThrow('401');
	});
});
