import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { APP_INPUTS, hashInputs } from './inputs';
import { refreshFolder } from './output-folder';

let root: string;
beforeEach(() => void (root = fs.mkdtempSync(join(tmpdir(), 'plc-build-'))));
afterEach(() => fs.rmSync(root, { recursive: true }));

function write(path: string, text: string) {
	fs.mkdirSync(dirname(path), { recursive: true });
	fs.writeFileSync(path, text);
}

it.each([
	['apps/mobile/ui/button.tsx', true],
	['packages/link/src/queue.ts', true],
	['package-lock.json', true],
	['patches/socket.patch', true],
	['apps/mobile/features/android/Help.tsx', true],
	['apps/mobile/android/build.gradle', false],
	['apps/mobile/.tsbuildinfo', false],
	['apps/mobile/ui/button.test.tsx', false],
	['apps/mobile/testing/setup.ts', false],
	['apps/mobile/dist/web/index.html', false],
	['packages/stand-in/src/plc.ts', false],
])('a change to %s needs a new build: %s', (path, matters) => {
	for (const name of ['fatek', 'link', 'records'])
		write(join(root, 'packages', name, 'package.json'), '{}');
	write(join(root, 'apps/mobile/package.json'), '{}');
	write(join(root, 'package-lock.json'), '{}');
	write(join(root, 'patches/socket.patch'), '');
	write(join(root, path), 'before');
	const before = hashInputs(root, APP_INPUTS);
	write(join(root, path), 'after');
	expect(hashInputs(root, APP_INPUTS) !== before).toBe(matters);
});

describe('the output folder', () => {
	const page = (text: string) =>
		vi.fn(async (draft: string) => write(join(draft, 'index.html'), text));
	const refresh = (hash: string, build: (draft: string) => Promise<void>) =>
		refreshFolder(join(root, 'web'), hash, build);
	const served = () => fs.readFileSync(join(root, 'web/index.html'), 'utf8');

	it('is built again only for other inputs', async () => {
		await refresh('a', page('first'));
		await refresh('a', page('needless'));
		expect(served()).toBe('first');
		await refresh('b', page('second'));
		expect(served()).toBe('second');
	});

	it('keeps the last build when the next fails', async () => {
		await refresh('a', page('first'));
		const failing = refresh('b', () => Promise.reject(new Error('broken')));
		await expect(failing).rejects.toThrow('broken');
		expect(served()).toBe('first');
		expect(fs.readdirSync(root)).toEqual(['web']);
	});

	it('holds one whole build after two at once', async () => {
		await Promise.all([refresh('a', page('one')), refresh('a', page('two'))]);
		expect(served()).toBe('one');
		expect(fs.readdirSync(root)).toEqual(['web']);
	});

	it('never replaces files that are not a build', async () => {
		write(join(root, 'web/index.html'), 'precious');
		await expect(refresh('a', page('new'))).rejects.toThrow('other files');
		expect(served()).toBe('precious');
	});
});
