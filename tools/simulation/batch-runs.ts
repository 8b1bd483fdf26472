import { plcKey } from '@plc/fatek';
import {
	BatchRun,
	Link,
	type Change,
	type ChangeOptions,
	type ChangeRecord,
	type Clock,
	type PinnedTarget,
	type RunStep,
} from '@plc/link';
import { CONSTANTS, MOVING_REFS, randomWrite } from './addresses';
import { BatchChecker } from './batch-checker';
import type { ChangeChecker, Sheet } from './change-checker';
import type { Counters } from './counters';
import type { Random } from './random';

const WAITS = [
	'delay',
	'delay',
	'delay',
	'delay',
	'never',
	'never',
	'never',
	'soon',
	'soon',
	'until',
];
const LONGEST_WAIT_MS = 4000;

/** The real link, with a look at each change that a batch run makes. */
export class ObservedLink extends Link {
	onBatchChange:
		| ((
				change: Change,
				make: () => Promise<ChangeRecord>,
		  ) => Promise<ChangeRecord>)
		| null = null;

	override change(
		target: PinnedTarget,
		change: Change,
		options?: ChangeOptions,
	) {
		const make = () => super.change(target, change, options);
		return (
			(options?.isBatchStep && this.onBatchChange?.(change, make)) || make()
		);
	}
}

type Run = { run: BatchRun; steps: RunStep[]; key: string };

/** Runs random batches, one at a time, and tells the checkers of each step. */
export class BatchRuns {
	private current: Run | null = null;
	private mustAbort = false;

	constructor(
		private readonly link: ObservedLink,
		private readonly clock: Clock,
		private readonly random: Random,
		private readonly changes: ChangeChecker,
		private readonly counters: Counters,
	) {}

	get isRunning(): boolean {
		return this.current !== null;
	}

	async run(sheet: Sheet, isHalted: boolean): Promise<void> {
		const { random, changes, link } = this;
		const steps: RunStep[] = [
			this.randomWait(),
			randomWrite(random),
			random.pick<RunStep>([
				this.randomWait(),
				{ kind: 'run' },
				{ kind: 'read', ref: random.pick(MOVING_REFS) },
			]),
			randomWrite(random),
		];
		const checker = new BatchChecker(this.clock, sheet, steps);
		this.mustAbort = isHalted;
		link.onBatchChange = async (change, make) => {
			checker.checkMayChange();
			changes.onConfirmed(sheet, change, this.mustAbort);
			const record = await make();
			changes.onEnded(record);
			return record;
		};
		const run = new BatchRun(link, sheet.target, steps, (progress) =>
			checker.onProgress(progress),
		);
		this.current = { run, steps, key: plcKey(sheet.target) };
		const { failure } = await run.finished;
		this.current = null;
		this.counters.countRunEnding(failure?.code ?? 'done');
	}

	/** From now on, a run on this PLC, or on any, must send nothing. */
	expectAbort(key = this.current?.key): void {
		const { current } = this;
		if (!current || current.key !== key) return;
		this.mustAbort = true;
		this.changes.withdraw((_, change) => current.steps.includes(change));
	}

	stop(): void {
		this.expectAbort();
		this.current?.run.stop();
	}

	private randomWait(): RunStep {
		const { random } = this;
		const kind = random.pick(WAITS);
		if (kind === 'delay') return { kind, ms: random.below(LONGEST_WAIT_MS) };
		if (kind === 'until') {
			const nextMinute = new Date(this.clock.wallTime() + 60_000);
			return { kind: 'waitUntil', time: nextMinute.toTimeString().slice(0, 5) };
		}
		const { ref, raw } =
			kind === 'never'
				? random.pick(CONSTANTS)
				: { ref: random.pick(MOVING_REFS), raw: 0 };
		return {
			kind: 'waitFor',
			ref,
			op: '!=',
			value: raw,
			signed: false,
			timeoutMs: LONGEST_WAIT_MS,
		};
	}
}
