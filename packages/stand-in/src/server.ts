import type { Clock, Endpoint } from '@plc/link';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { StandInModule } from './module';

export const nodeClock: Clock = {
	now: () => performance.now(),
	wallTime: () => Date.now(),
	after(ms, callback) {
		const timer = setTimeout(callback, ms);
		return () => clearTimeout(timer);
	},
};

export type StandInServer = { port: number; close(): Promise<void> };

/** Port 0 takes any free port. Rejects if it cannot listen. */
export async function serveStandIn(
	module: StandInModule,
	{ host = '127.0.0.1', port = 0 }: Partial<Endpoint> = {},
): Promise<StandInServer> {
	const sockets = new Set<Socket>();
	const server = createServer({ noDelay: true }, (socket) => {
		const inner = module.accept({
			onData: (chunk) => socket.write(chunk, 'latin1'),
			onEnd: () => socket.destroy(),
		});
		sockets.add(socket);
		socket.on('data', (bytes) => inner.write(bytes.toString('latin1')));
		socket.on('end', inner.close);
		// A client's reset is routine, and 'close' follows it.
		socket.on('error', inner.close);
		socket.on('close', () => {
			sockets.delete(socket);
			inner.close();
		});
	});
	await once(server.listen(port, host), 'listening');

	return {
		port: (server.address() as AddressInfo).port,
		close: () =>
			new Promise((resolve) => {
				server.close(() => resolve());
				module.reset();
				for (const socket of sockets) socket.destroy();
			}),
	};
}
