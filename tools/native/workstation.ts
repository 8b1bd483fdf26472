import { homedir } from 'node:os';
import { UserError } from '../command-line';
import { APP_DIR } from '../paths';
import { runExpo, type ToolRun } from '../run-tool';
import { tryProgram } from './jdk';

/** The computer that builds the app. Tests pass one whose programs are fakes. */
export const thisWorkstation = {
	appDir: APP_DIR,
	homeDir: homedir(),
	env: process.env,
	run: tryProgram,
	expo: (args: string[]) => runExpo(args, { interactive: true }),
	print: (text: string) => console.log(text),
};

export type Workstation = typeof thisWorkstation;

/** Gives the run's output, or throws `failure` after whatever the program said. */
export async function succeed(run: Promise<ToolRun>, failure: string) {
	const { ok, output } = await run;
	if (!ok) throw new UserError(`${output.trim()}\n${failure}`.trim());
	return output;
}

/** `expo run:*` generates the folder only if it is absent, and so would miss a change of config. */
export const regenerateNativeFolder = (
	{ expo }: Workstation,
	platform: 'android' | 'ios',
) =>
	succeed(
		expo(['prebuild', '--clean', '--no-install', `--platform=${platform}`]),
		`The ${platform} folder could not be generated.`,
	);
