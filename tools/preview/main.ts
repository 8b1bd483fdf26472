import { buildWeb } from '../build/web';
import { runCommand } from '../command-line';
import { WEB_DIR } from '../paths';
import { readPreviewFlags, runPreview } from './command';

await runCommand(async () => {
	const flags = readPreviewFlags(process.argv.slice(2));
	await buildWeb();
	await runPreview(flags, { webDir: WEB_DIR });
});
