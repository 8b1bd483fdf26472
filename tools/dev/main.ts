import { exitOnSignals, parseFlags, runCommand } from '../command-line';
import {
	PREVIEW_FLAGS,
	PREVIEW_FLAGS_HELP,
	previewSettings,
	runPreview,
} from '../preview/command';
import { buildFirstBundle, startMetro } from './metro';

const USAGE = `Serves PLC Console from Metro, so that a saved edit shows at once.

${PREVIEW_FLAGS_HELP}
  --lan        Let a phone's development build reach Metro over the network`;

await runCommand(async () => {
	const flags = parseFlags(
		process.argv.slice(2),
		{ ...PREVIEW_FLAGS, lan: { type: 'boolean', default: false } },
		USAGE,
	);
	const settings = previewSettings(flags);
	exitOnSignals();
	console.error('Starting Metro…');
	const metro = await startMetro(flags);
	const metroPort = Number(metro.port);
	await buildFirstBundle(metroPort);
	console.log(`Metro:        ${metro.host}, for a development build`);
	await runPreview(settings, { metroPort });
});
