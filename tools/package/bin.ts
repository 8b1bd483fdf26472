#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from '../command-line';
import { readPreviewFlags, runPreview } from '../preview/command';

await runCommand(() =>
	runPreview(readPreviewFlags(process.argv.slice(2)), {
		webDir: fileURLToPath(new URL('web', import.meta.url)),
	}),
);
