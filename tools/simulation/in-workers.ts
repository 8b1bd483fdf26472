import { build, type Plugin } from 'esbuild';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { Counters } from './counters';
import type { Guard } from './guards';
import { EPISODE_OPERATIONS, type SimulationOptions } from './simulate';

const pathTo = (file: string) => fileURLToPath(new URL(file, import.meta.url));

/** The edit exists only in memory. */
async function removing({ name, file, find, put }: Guard): Promise<Plugin> {
	const target = pathTo(`../../packages/${file}`);
	const source = await readFile(target, 'utf8');
	if (!find.test(source)) throw new Error(`Cannot find ${name} in ${file}`);
	const contents = source.replace(find, put);
	return {
		name: 'remove-guard',
		setup: ({ onLoad }) =>
			onLoad({ filter: /\.ts$/ }, ({ path }) =>
				path === target ? { contents, loader: 'ts' } : null,
			),
	};
}

async function simulateInWorker(
	options: SimulationOptions,
	plugins: Plugin[] = [],
): Promise<Counters> {
	const { outputFiles } = await build({
		stdin: {
			contents: `
				import { parentPort, workerData } from 'node:worker_threads';
				import { simulate } from './simulate';
				simulate(workerData).then((counters) => parentPort.postMessage(counters));`,
			resolveDir: pathTo('.'),
		},
		bundle: true,
		platform: 'node',
		write: false,
		// Removing a guard leaves dead code.
		logLevel: 'error',
		plugins,
	});
	const worker = new Worker(`${outputFiles[0]?.text}`, {
		eval: true,
		execArgv: [],
		workerData: options,
	});
	const [counters] = await once(worker, 'message');
	return Object.assign(new Counters(), counters);
}

/** Shows that a guard matters: runs without it until the first violation that it prevents. */
export const simulateWithout = async (guard: Guard, mostOperations: number) =>
	simulateInWorker({ operations: mostOperations, until: guard.prevents }, [
		await removing(guard),
	]);

/** The same episodes as `simulate`, shared among the processor's cores. */
export async function simulateOnAllCores(
	operations: number,
): Promise<Counters> {
	const episodesEach = Math.ceil(
		operations / EPISODE_OPERATIONS / availableParallelism(),
	);
	const share = episodesEach * EPISODE_OPERATIONS;
	const parts = await Promise.all(
		Array.from({ length: Math.ceil(operations / share) }, (_, index) =>
			simulateInWorker({
				operations: Math.min(share, operations - index * share),
				firstSeed: 1 + index * episodesEach,
			}),
		),
	);
	return parts.reduce((all, part) => all.add(part));
}
