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

type Command = RunOptions & { program: string; args: string[] };

export const spawnCommand = ({
	program,
	args,
	cwd = ROOT,
	env,
	interactive,
}: Command) =>
	spawn(program, args, {
		cwd,
		env: { ...process.env, ...env },
		stdio: interactive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
	});

async function run(command: Command): Promise<ToolRun> {
	const child = spawnCommand(command);
	let output = '';
	for (const stream of [child.stdout, child.stderr])
		stream?.setEncoding('utf8').on('data', (text) => (output += text));
	const [status] = await once(child, 'close');
	return { ok: status === 0, output };
}

export const runProgram = (
	program: string,
	args: string[],
	options?: RunOptions,
) => run({ program, args, ...options });

/** An installed package's command, run through Node so that no platform needs a shell. */
function toolCommand(name: string, args: string[]): Command {
	const folder = join(ROOT, 'node_modules', name);
	const { bin }: { bin: string | Record<string, string> } = JSON.parse(
		readFileSync(join(folder, 'package.json'), 'utf8'),
	);
	const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
	if (!script) throw new Error(`${name} has no command.`);
	return { program: process.execPath, args: [join(folder, script), ...args] };
}

export const runTool = (name: string, args: string[], options?: RunOptions) =>
	run({ ...toolCommand(name, args), ...options });

export const expoCommand = (
	args: string[],
	env?: RunOptions['env'],
): Command => ({
	...toolCommand('expo', args),
	cwd: APP_DIR,
	env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
});

export const runExpo = (
	args: string[],
	{ env, interactive }: Omit<RunOptions, 'cwd'> = {},
) => run({ ...expoCommand(args, env), interactive });
