import {
	parseFlags,
	portFlag,
	runCommand,
	UserError,
	wholeNumber,
} from '../command-line';
import { startDemoPlc } from './demo';

const USAGE = `Serves a stand-in Fatek PLC over TCP.

  --port N      Its port (default: 5500, or the next free one)
  --station N   Its station number (default: 1)
  --host HOST   The address to listen on (default: 127.0.0.1).
                Give this computer's network address to let a phone reach it`;

await runCommand(async () => {
	const { host, port, station } = parseFlags(
		process.argv.slice(2),
		{
			port: { type: 'string' },
			station: { type: 'string', default: '1' },
			host: { type: 'string' },
		},
		USAGE,
	);
	// Node would take an empty host to mean every interface.
	if (host === '') throw new UserError('--host takes an address.');
	await startDemoPlc({
		host,
		port: portFlag(port),
		station: wholeNumber('--station', station, 1, 254),
	});
	console.log('Press Ctrl-C to stop.');
});
