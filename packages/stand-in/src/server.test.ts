import { encodeFrame } from '@plc/fatek';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { StandInModule } from './module';
import { StandInPlc } from './plc';
import { nodeClock, serveStandIn } from './server';

const STATUS = encodeFrame({ station: 1, code: '40', body: '' });
const RUNNING = encodeFrame({ station: 1, code: '40', body: '0010000' });

const eventually = (check: () => void) =>
	vi.waitFor(check, { timeout: 20_000 });

async function setUp() {
	const module = new StandInModule(nodeClock, [new StandInPlc()]);
	const server = await serveStandIn(module);
	onTestFinished(server.close);
	const socket = connect(server.port, '127.0.0.1');
	const heard = { text: '', closed: false };
	socket.on('data', (bytes) => (heard.text += bytes.toString('latin1')));
	socket.on('close', () => (heard.closed = true));
	await once(socket, 'connect');
	await eventually(() => expect(module.openSockets).toBe(1));
	return { module, server, socket, heard };
}

describe('the TCP server', () => {
	it('answers requests in order, with their faults', async () => {
		const { module, socket, heard } = await setUp();
		module.queueFault('40', { kind: 'split', pieceLength: 4 });
		module.queueFault('40', { kind: 'duplicate' });
		socket.write(STATUS + STATUS);
		await eventually(() => expect(heard.text).toBe(RUNNING.repeat(3)));
	});

	it('drops a socket on demand', async () => {
		const { module, socket, heard } = await setUp();
		module.queueFault('40', { kind: 'dropSocket' });
		socket.write(STATUS);
		await eventually(() => expect(heard).toEqual({ text: '', closed: true }));
	});

	it("outlives a client's reset", async () => {
		const { module, socket } = await setUp();
		socket.resetAndDestroy();
		await eventually(() => expect(module.openSockets).toBe(0));
	});

	it('holds its port until closed, and then ends its sockets', async () => {
		const { module, server, heard } = await setUp();
		const { port } = server;
		await expect(serveStandIn(module, { port })).rejects.toMatchObject({
			code: 'EADDRINUSE',
		});
		await server.close();
		await eventually(() => expect(heard.closed).toBe(true));
	});
});
