import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand, UserError } from '../command-line';
import type { Counts, Step } from './step';
import { STEPS } from './steps';

/** Each step can take a gigabyte or two. */
const STEPS_AT_ONCE = Math.min(availableParallelism(), 3);

const total: Counts = { passed: 0, failed: 0 };
const failedSteps: string[] = [];

async function runStep(name: string, step: Step) {
	const scratch = mkdtempSync(join(tmpdir(), `plc-${name}-`));
	const startedAt = performance.now();
	const { ok, output, counts, isUnchanged } = await step(scratch);
	const seconds = Math.round((performance.now() - startedAt) / 1000);
	rmSync(scratch, { recursive: true, force: true });

	total.passed += counts?.passed ?? 0;
	// A step that fails with no failing test, such as lint, counts as one failure.
	total.failed += counts?.failed || (ok ? 0 : 1);
	if (!ok) failedSteps.push(name);

	const tests = counts ? `${counts.passed + counts.failed} tests, ` : '';
	const time = isUnchanged ? 'unchanged since it passed' : `${seconds} s`;
	console.log(`${ok ? 'ok  ' : 'FAIL'} ${name} (${tests}${time})`);
	if (!ok) console.log(output);
}

await runCommand(async () => {
	const names = Object.keys(STEPS);
	const chosen = process.argv.length > 2 ? process.argv.slice(2) : names;
	if (!chosen.every((name) => names.includes(name)))
		throw new UserError(`The steps are: ${names.join(', ')}.`);

	console.log(`Running ${chosen.join(', ')}.`);
	// The lanes share one iterator, so each takes the next step that is left.
	const waiting = Object.entries(STEPS).values();
	const lane = async () => {
		for (const [name, step] of waiting)
			if (chosen.includes(name)) await runStep(name, step);
	};
	await Promise.all(Array.from({ length: STEPS_AT_ONCE }, lane));

	if (failedSteps.length > 0) {
		console.log(`To repeat what failed: npm test -- ${failedSteps.join(' ')}`);
		process.exitCode = 1;
	}
	console.log(`${total.passed} passed, ${total.failed} failed`);
});
