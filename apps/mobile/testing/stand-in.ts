import { StandInModule, StandInPlc } from '@plc/stand-in';
import {
	nodeClock,
	serveStandIn,
	type StandInServer,
} from '@plc/stand-in/server';

const servers: StandInServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** A PLC on a free loopback port, for the rest of this test. */
export async function startStandIn(plc = new StandInPlc()) {
	const module = new StandInModule(nodeClock, [plc]);
	const server = await serveStandIn(module);
	servers.push(server);
	return { plc, module, port: server.port, close: server.close };
}
