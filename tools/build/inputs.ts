import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_FOLDERS = [
	'apps/mobile',
	'packages/fatek',
	'packages/link',
	'packages/records',
];

/** Hidden files, tests, and what builds and installs leave behind. */
const NOT_AN_INPUT =
	/^\.|\.test\.tsx?$|^(testing|node_modules|dist|coverage|android|ios|expo-env\.d\.ts)$/;

const filesUnder = (root: string, folder: string): string[] =>
	readdirSync(join(root, folder), { withFileTypes: true })
		.filter(({ name }) => !NOT_AN_INPUT.test(name))
		.flatMap((entry) => {
			const path = `${folder}/${entry.name}`;
			return entry.isDirectory() ? filesUnder(root, path) : [path];
		});

/** Changes whenever the web build might. */
export function hashInputs(root: string): string {
	const sources = SOURCE_FOLDERS.flatMap((folder) => filesUnder(root, folder));
	const hash = createHash('sha256');
	for (const path of ['package-lock.json', ...sources.sort()])
		hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
	return hash.digest('hex');
}
