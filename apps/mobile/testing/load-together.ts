import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Runs the test files in and under `folder` as part of the calling file. Jest
 * loads React Native anew for each file, which takes longer than most files' tests.
 * These files can therefore spy on a module, but not `jest.mock` it.
 */
export function loadTogether(folder: string): void {
	const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
		.filter((file) => /\.test\.tsx?$/.test(file) && file !== 'all.test.ts')
		.sort();
	describe.each(files)('%s', (file) => {
		afterAll(() => jest.restoreAllMocks());
		require(join(folder, file));
	});
}
