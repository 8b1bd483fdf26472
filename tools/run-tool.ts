import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, ROOT } from './paths';

export type ToolRun = { ok: boolean; output: string };

type RunOptions = {
	cwd?: string;
	env?: Record<string, string>;
	/** Hands the terminal to the program, leaving `output` empty. */
	interactive?: boolean;
};

export async function runProgram(
	program: string,
	args: string[],
	{ cwd = ROOT, env, interactive }: RunOptions = {},
): Promise<ToolRun> {
	const child = spawn(program, args, {
		cwd,
		env: { ...process.env, ...env },
		stdio: interactive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
	});
	let output = '';
	for (const stream of [child.stdout, child.stderr])
		stream?.setEncoding('utf8').on('data', (text) => (output += text));
	const [status] = await once(child, 'close');
	return { ok: status === 0, output };
}

/** Runs an installed package's command through Node, so no platform needs a shell. */
export function runTool(name: string, args: string[], options?: RunOptions) {
	const folder = join(ROOT, 'node_modules', name);
	const { bin }: { bin: string | Record<string, string> } = JSON.parse(
		readFileSync(join(folder, 'package.json'), 'utf8'),
	);
	const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
	if (!script) throw new Error(`${name} has no command.`);
	return runProgram(process.execPath, [join(folder, script), ...args], options);
}

export const runExpo = (args: string[], { interactive = false } = {}) =>
	runTool('expo', args, {
		cwd: APP_DIR,
		env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		interactive,
	});
