import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { ToolRun } from '../run-tool';

export type Counts = { passed: number; failed: number };
export type StepResult = ToolRun & { counts?: Counts; isUnchanged?: boolean };

/** One part of `npm test`. `scratch` is an empty folder of its own. */
export type Step = (scratch: string) => Promise<StepResult>;

type LastPass = { inputs: string; counts?: Counts };

/** Runs `step` unless it last passed on these same inputs, which `recordFile` remembers. */
export const skipIfUnchanged =
	(recordFile: string, hashInputs: () => string, step: Step): Step =>
	async (scratch) => {
		const inputs = hashInputs();
		const last: LastPass | null = existsSync(recordFile)
			? JSON.parse(readFileSync(recordFile, 'utf8'))
			: null;
		if (last?.inputs === inputs)
			return { ok: true, output: '', counts: last.counts, isUnchanged: true };

		const result = await step(scratch);
		// After an edit during the step, nobody knows which version passed.
		if (result.ok && hashInputs() === inputs) {
			const pass: LastPass = { inputs, counts: result.counts };
			mkdirSync(dirname(recordFile), { recursive: true });
			writeFileSync(recordFile, JSON.stringify(pass));
		}
		return result;
	};
