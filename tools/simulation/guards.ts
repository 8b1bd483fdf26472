import { build, type Plugin } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runInThisContext } from 'node:vm';
import type { simulate } from './simulate';
import type { Breach, Tally } from './tally';

/** A safeguard, and the edit to a file under packages/ that takes it out. */
type Guard = {
	name: string;
	prevents: Breach;
	file: string;
	find: RegExp;
	put: string;
};

export const GUARDS: Guard[] = [
	{
		name: 'the exact-length check',
		prevents: 'wrongValue',
		file: 'fatek/src/command.ts',
		find: /\|\|\s+data\.length > replyLength/,
		put: '',
	},
	{
		name: 'the loop-back',
		prevents: 'wrongValue',
		file: 'link/src/wire/connection.ts',
		find: /this\.echo !== null/,
		put: 'true',
	},
	{
		name: 'send-once',
		prevents: 'sentTwice',
		file: 'link/src/changes/changer.ts',
		find: /station\.attempt\(/,
		put: 'station.read(',
	},
	{
		name: 'the expiry',
		prevents: 'sentLate',
		file: 'link/src/changes/changer.ts',
		find: /2 \* target\.timeoutMs/,
		put: 'Infinity',
	},
	{
		name: 'the fixed target',
		prevents: 'misdirected',
		file: 'link/src/targets.ts',
		find: /\tlapse\(.*\{/,
		put: '$& return null;',
	},
];

const pathTo = (file: string) => fileURLToPath(new URL(file, import.meta.url));

/** Shows that the simulation can fail. The edit exists only in memory. */
export async function simulateWithout(
	{ name, file, find, put }: Guard,
	operations: number,
): Promise<Tally> {
	const target = pathTo(`../../packages/${file}`);
	const source = await readFile(target, 'utf8');
	if (!find.test(source)) throw new Error(`Cannot find ${name} in ${file}`);
	const cut: Plugin = {
		name: 'cut',
		setup: ({ onLoad }) =>
			onLoad({ filter: /\.ts$/ }, ({ path }) =>
				path === target
					? { contents: source.replace(find, put), loader: 'ts' }
					: null,
			),
	};
	const { outputFiles } = await build({
		entryPoints: [pathTo('simulate.ts')],
		bundle: true,
		write: false,
		globalName: 'bundle',
		plugins: [cut],
	});
	const simulateCut = runInThisContext(
		`(() => { ${outputFiles[0]?.text}; return bundle.simulate; })()`,
	) as typeof simulate;
	return simulateCut(operations);
}
