import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../paths';
import { runProgram, type ToolRun } from '../run-tool';

/** React Native ships the compiler for these systems only. */
const HERMESC: Partial<Record<string, string>> = {
	'linux x64': 'linux64-bin/hermesc',
	'darwin x64': 'osx-bin/hermesc',
	'darwin arm64': 'osx-bin/hermesc',
	'win32 x64': 'win64-bin/hermesc.exe',
};

/** Compiles the Android bundle of an `expo export`, to find syntax that Hermes refuses. */
export async function compileAndroidBundle(
	exportDir: string,
): Promise<ToolRun> {
	const system = `${process.platform} ${process.arch}`;
	const hermesc = HERMESC[system];
	if (!hermesc) {
		console.log(`Skipped hermesc, which has no build for ${system}.`);
		return { ok: true, output: '' };
	}
	const folder = join(exportDir, '_expo/static/js/android');
	const bundle = readdirSync(folder).find((name) => name.endsWith('.js'));
	if (!bundle) return { ok: false, output: `No bundle in ${folder}.` };
	// Optimising would take most of the time, and refuses nothing more.
	return runProgram(
		join(ROOT, 'node_modules/hermes-compiler/hermesc', hermesc),
		['-emit-binary', '-O0', '-w', '-out', 'bundle.hbc', bundle],
		{ cwd: folder },
	);
}
