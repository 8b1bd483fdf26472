import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { skipIfUnchanged } from './step';

function setUp(ok: boolean) {
	const folder = mkdtempSync(join(tmpdir(), 'plc-step-'));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const hash = vi.fn(() => 'first');
	const step = vi.fn(async () => ({ ok, output: '' }));
	const cached = skipIfUnchanged(join(folder, 'cache/step.json'), hash, step);
	return { hash, step, run: () => cached(folder) };
}

it('runs a step that passed again only when its inputs change', async () => {
	const { hash, step, run } = setUp(true);
	await run();
	expect(await run()).toMatchObject({ ok: true, isUnchanged: true });
	expect(step).toHaveBeenCalledTimes(1);
	hash.mockReturnValue('second');
	await run();
	expect(step).toHaveBeenCalledTimes(2);
});

it('never skips a step that failed', async () => {
	const { step, run } = setUp(false);
	await run();
	expect(await run()).toMatchObject({ ok: false });
	expect(step).toHaveBeenCalledTimes(2);
});

it('forgets a pass whose inputs were edited while it ran', async () => {
	const { hash, step, run } = setUp(true);
	hash.mockReturnValueOnce('first').mockReturnValueOnce('edited');
	await run();
	await run();
	expect(step).toHaveBeenCalledTimes(2);
});
