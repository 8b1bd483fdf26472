import { isIP } from 'node:net';
import open from 'open';
import {
	exitOnSignals,
	parseFlags,
	portFlag,
	UserError,
} from '../command-line';
import { listenOn } from '../listen';
import { startDemoPlc } from '../stand-in/demo';
import { startPreview, type PageSource } from './server';

const USUAL_PORT = 8500;

export const PREVIEW_FLAGS = {
	port: { type: 'string' },
	'no-open': { type: 'boolean' },
	plc: { type: 'string', multiple: true },
} as const;

export const PREVIEW_FLAGS_HELP = `\
  --port N     The page's port (default: ${USUAL_PORT}, or the next free one)
  --no-open    Do not open a browser
  --plc HOST   Also let the preview reach this real PLC (may be repeated)`;

const USAGE = `Serves PLC Console's browser preview, with a stand-in PLC to try it on.

${PREVIEW_FLAGS_HELP}`;

function hostFlag(text: string): string {
	if (isIP(text) || /^[\w.-]+$/.test(text)) return text;
	throw new UserError(
		`--plc takes an address or a host name, without a port, not "${text}".`,
	);
}

export const previewSettings = (flags: {
	port?: string;
	'no-open'?: boolean;
	plc?: string[];
}) => ({
	port: portFlag(flags.port),
	opensBrowser: !flags['no-open'],
	allowedHosts: (flags.plc ?? []).map(hostFlag),
});

export const readPreviewFlags = (args: string[]) =>
	previewSettings(parseFlags(args, PREVIEW_FLAGS, USAGE));

/** The stand-in and the preview run in this one process, so they always stop together. */
export async function runPreview(
	{ port, opensBrowser, allowedHosts }: ReturnType<typeof previewSettings>,
	source: PageSource,
): Promise<void> {
	const standIn = await startDemoPlc();
	const { url, close } = await listenOn(
		{ asked: port, usual: USUAL_PORT },
		(port) =>
			startPreview({
				port,
				standInPort: standIn.port,
				allowedHosts,
				...source,
			}),
	);
	// Left to the operating system, the PLCs' sockets would close without a reset.
	process.on('exit', close);
	exitOnSignals();
	console.log(`PLC Console:  ${url}`);
	for (const host of allowedHosts)
		console.log(`Real PLC:     ${host} (changes made here can move machinery)`);
	console.log('Press Ctrl-C to stop.');
	if (opensBrowser)
		await open(url).catch(() => console.log(`Open ${url} in a browser.`));
}
