import { constants } from 'node:os';
import { parseArgs, type ParseArgsConfig } from 'node:util';

/** A problem that the user can put right, shown without a stack trace. */
export class UserError extends Error {}

export async function runCommand(main: () => Promise<unknown>): Promise<void> {
	try {
		await main();
	} catch (error) {
		if (!(error instanceof UserError)) throw error;
		console.error(error.message);
		process.exit(1);
	}
}

export function parseFlags<const Options extends ParseArgsConfig['options']>(
	args: string[],
	options: Options,
	usage: string,
) {
	if (args.includes('--help') || args.includes('-h')) {
		console.log(usage);
		process.exit(0);
	}
	try {
		return parseArgs({ args, options }).values;
	} catch (error) {
		throw new UserError(`${(error as Error).message}\n\n${usage}`);
	}
}

export function wholeNumber(
	flag: string,
	text: string,
	min: number,
	max: number,
): number {
	if (/^\d+$/.test(text) && +text >= min && +text <= max) return +text;
	throw new UserError(
		`${flag} takes a whole number from ${min} to ${max}, not "${text}".`,
	);
}

/** Port 0 takes any free port. */
export const portFlag = (text: string | undefined) =>
	text === undefined ? undefined : wholeNumber('--port', text, 0, 65535);

/** Node's own answer to these signals would skip the 'exit' listeners, which clean up. */
export function exitOnSignals(): void {
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
		process.on(signal, () => process.exit(128 + constants.signals[signal]));
}
