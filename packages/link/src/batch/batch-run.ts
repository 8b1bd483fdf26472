import type { RegisterRef } from '@plc/fatek';
import type { Cancellation } from '../cancellation';
import { validateChange, type Change } from '../changes/change';
import type { Link } from '../link';
import { callSafely } from '../listeners';
import type { PinnedTarget } from '../targets';
import type { PlcMonitor } from './plc-monitor';
import {
	isChange,
	type RunFailure,
	type RunProgress,
	type RunStep,
	type StepReport,
} from './steps';
import { delay, waitFor, waitUntil, type WaitContext } from './waits';

/** Null lets the run go on. */
type Halt = RunFailure | null;

/** One run of a batch. It halts at the first failure, and never resumes or undoes. */
export class BatchRun {
	readonly finished: Promise<RunProgress>;
	private progress: RunProgress;
	private readonly cancellation: Cancellation;
	private readonly monitor: PlcMonitor;

	constructor(
		private readonly link: Link,
		private readonly target: PinnedTarget,
		steps: readonly RunStep[],
		private readonly onProgress: (progress: RunProgress) => void,
	) {
		const reports = steps.map((): StepReport => ({ state: 'pending' }));
		this.progress = { state: 'running', stepIndex: 0, reports, failure: null };
		const scope = link.openRunScope(target);
		this.cancellation = scope.cancellation;
		this.monitor = scope.monitor;
		this.update({});
		const stopListening = this.cancellation.onCancel(() =>
			this.update({ state: 'stopping' }),
		);
		this.finished = this.runSteps([...steps])
			.catch((error): Halt => {
				link.options.onError(error);
				return { code: 'internalError' };
			})
			.then((failure) => {
				stopListening();
				scope.close();
				const endedEarly =
					failure === this.cancellation.reason ? 'aborted' : 'failed';
				this.update({ state: failure ? endedEarly : 'done', failure });
				return this.progress;
			});
	}

	/** A change that has left is still read back. A wait ends at once. */
	stop(): void {
		this.cancellation.cancel({ code: 'cancelled' });
	}

	private async runSteps(steps: RunStep[]): Promise<Halt> {
		const changes = steps.filter(isChange);
		const refusal = changes
			.map((change) => validateChange(this.target, change))
			.find(Boolean);
		if (refusal) return refusal;
		// What happens during an opening wait shows only against the PLC as it was at the start.
		if (changes.length > 0 && changes[0] !== steps[0]) {
			const failure = await this.monitor.check();
			if (failure) return failure;
		}

		for (const [stepIndex, step] of steps.entries()) {
			if (this.cancellation.reason) return this.cancellation.reason;
			const waits = !isChange(step) && step.kind !== 'read';
			this.progress = {
				...this.progress,
				stepIndex,
				state: waits ? 'waiting' : 'running',
			};
			this.report({ state: 'active' });
			const halt = await this.runStep(step);
			this.report({ state: halt ? 'halted' : 'done' });
			if (halt) return halt;
		}
		return null;
	}

	private async runStep(step: RunStep): Promise<Halt> {
		const { cancellation, monitor } = this;
		const context: WaitContext = {
			clock: this.link.options.clock,
			cancellation,
			monitor,
			report: (change) => this.report(change),
		};
		switch (step.kind) {
			case 'read':
				return this.read(step.ref);
			case 'delay':
				return monitor.during(delay(context, step.ms));
			case 'waitUntil':
				return monitor.during(waitUntil(context, step.time));
			case 'waitFor':
				return monitor.during(waitFor(context, step));
			default:
				return (await monitor.check()) ?? this.change(step);
		}
	}

	private async read(ref: RegisterRef): Promise<Halt> {
		const { link, cancellation } = this;
		const { clock } = link.options;
		const startedAt = clock.now();
		const values = await cancellation.race(
			link.read(this.target, [ref], cancellation),
		);
		if (!values) return cancellation.reason;
		this.report({
			durationMs: Math.round(clock.now() - startedAt),
			...(values.ok && { raw: values.value[0] }),
		});
		return values.ok ? null : values.error;
	}

	private async change(change: Change): Promise<Halt> {
		const { cancellation, monitor } = this;
		if (change.kind === 'run' && monitor.isRunning) {
			this.report({ wasAlreadyRunning: true });
			return null;
		}
		monitor.expectsStop = change.kind === 'stop';
		const record = await this.link.change(this.target, change, {
			cancellation,
			isBatchStep: true,
		});
		monitor.expectsStop = false;
		const wasAlreadyRunning = record.failure?.code === 'alreadyRunning';
		this.report(wasAlreadyRunning ? { wasAlreadyRunning } : { record });
		if (record.ok || wasAlreadyRunning) return null;
		return record.outcome === 'notSent'
			? record.failure
			: { code: 'changeFailed' };
	}

	private report(change: Partial<StepReport>): void {
		const { reports, stepIndex } = this.progress;
		this.update({
			reports: reports.map((report, index) =>
				index === stepIndex ? { ...report, ...change } : report,
			),
		});
	}

	private update(change: Partial<RunProgress>): void {
		this.progress = { ...this.progress, ...change };
		callSafely(() => this.onProgress(this.progress), this.link.options.onError);
	}
}
