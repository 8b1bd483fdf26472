// Fills dist/ with all that the `plc-console` command needs, so that the package
// has no dependencies. It runs as `prepare`, the one hook of both `npm pack` and git installs.
import { build } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildWeb } from '../build/web';
import { runCommand } from '../command-line';
import { ROOT, WEB_DIR } from '../paths';

const DIST = join(ROOT, 'dist');

await runCommand(buildWeb);
rmSync(DIST, { recursive: true, force: true });
cpSync(WEB_DIR, join(DIST, 'web'), { recursive: true });
await build({
	entryPoints: [join(ROOT, 'tools/package/bin.ts')],
	outfile: join(DIST, 'plc-console.js'),
	bundle: true,
	platform: 'node',
	format: 'esm',
	target: 'node20',
	// ws is CommonJS, and asks for Node's modules with `require`.
	banner: {
		js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
	},
});
