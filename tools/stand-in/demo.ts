import { createDemoPlc, StandInModule } from '@plc/stand-in';
import { nodeClock, serveStandIn } from '@plc/stand-in/server';
import { listenOn } from '../listen';

const USUAL_PORT = 5500;

/** Serves the demo PLC, and prints its address. */
export async function startDemoPlc({
	host = '127.0.0.1',
	port,
	station = 1,
}: { host?: string; port?: number; station?: number } = {}) {
	const plcs = [createDemoPlc(nodeClock, station)];
	const server = await listenOn({ asked: port, usual: USUAL_PORT }, (port) =>
		serveStandIn(new StandInModule(nodeClock, plcs), { host, port }),
	);
	console.log(`Stand-in PLC: ${host}:${server.port}, station ${station}`);
	return server;
}
