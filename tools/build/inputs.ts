import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** What goes into a bundle, for any platform. */
export const APP_INPUTS = [
	'package-lock.json',
	'patches',
	'apps/mobile',
	'packages/fatek',
	'packages/link',
	'packages/records',
];

/** Hidden files, tests, and what builds and installs leave behind. */
const NOT_AN_INPUT =
	/(^|\/)(\.[^/]*|node_modules)$|\.test\.tsx?$|^(apps|packages)\/[^/]+\/(testing|dist|coverage|android|ios|expo-env\.d\.ts)$/;

function filesAt(root: string, path: string): string[] {
	if (NOT_AN_INPUT.test(path)) return [];
	if (!statSync(join(root, path)).isDirectory()) return [path];
	return readdirSync(join(root, path)).flatMap((name) =>
		filesAt(root, `${path}/${name}`),
	);
}

/** Changes whenever a source file at or under `paths` does. */
export function hashInputs(root: string, paths: readonly string[]): string {
	const hash = createHash('sha256');
	for (const file of paths.flatMap((path) => filesAt(root, path)).sort())
		hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
	return hash.digest('hex');
}
