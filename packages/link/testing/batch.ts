import { BatchRun, type RunProgress, type RunStep } from '../src';
import type { Rig } from './rig';

export function startBatch(rig: Rig, steps: RunStep[], target = rig.pin()) {
	const updates: RunProgress[] = [];
	const run = new BatchRun(rig.link, target, steps, (progress) =>
		updates.push(progress),
	);
	return {
		run,
		updates,
		finish: (limitMs?: number) => rig.clock.until(run.finished, limitMs),
	};
}

export const delay = (ms: number): RunStep => ({ kind: 'delay', ms });
