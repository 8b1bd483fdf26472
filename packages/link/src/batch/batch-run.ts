import { refKey, type RegisterRef } from '@plc/fatek';
import { millisecondsInDay } from 'date-fns/constants';
import { sleep, type Cancellation } from '../cancellation';
import { validateChange, type Change } from '../changes/change';
import type { Link } from '../link';
import type { PollSource } from '../polling/poll-source';
import { statusSource } from '../polling/status-source';
import { ValueSource } from '../polling/value-source';
import type { PinnedTarget } from '../targets';
import { nextOccurrence } from './next-occurrence';
import {
	isChange,
	isMet,
	type Condition,
	type RunFailure,
	type RunProgress,
	type RunStep,
	type StepReport,
} from './steps';

const CONDITION_POLL_MS = 500;
const WALL_CLOCK_CHECK_MS = 1000;

type Halt = RunFailure | null;

/** One run of a batch. It halts at the first failure, and never resumes or undoes. */
export class BatchRun {
	readonly finished: Promise<RunProgress>;
	private progress: RunProgress;
	private readonly cancellation: Cancellation;
	private wasRunning = false;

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
		this.update({});
		const forget = this.cancellation.onCancel(() =>
			this.update({ state: 'stopping' }),
		);
		this.finished = this.walk([...steps]).then((failure) => {
			forget();
			scope.close();
			const isAbort =
				failure === this.cancellation.reason || failure?.code === 'plcStopped';
			const endedEarly = isAbort ? 'aborted' : 'failed';
			this.update({ state: failure ? endedEarly : 'done', failure });
			return this.progress;
		});
	}

	/** A change that has left is still read back. A wait ends at once. */
	stop(): void {
		this.cancellation.cancel({ code: 'cancelled' });
	}

	private async walk(steps: RunStep[]): Promise<Halt> {
		const changes = steps.filter(isChange);
		const refusal = changes
			.map((change) => validateChange(this.target, change))
			.find(Boolean);
		if (refusal) return refusal;
		// A stop during an opening wait shows only against the state at the start.
		const opening =
			changes.length > 0 && changes[0] !== steps[0]
				? await this.checkState()
				: null;
		if (opening) return opening;

		for (const [stepIndex, step] of steps.entries()) {
			if (this.cancellation.reason) return this.cancellation.reason;
			const waits = !isChange(step) && step.kind !== 'read';
			this.progress = {
				...this.progress,
				stepIndex,
				state: waits ? 'waiting' : 'running',
			};
			this.report({ state: 'active' });
			const halt = await this.take(step);
			this.report({ state: halt ? 'halted' : 'done' });
			if (halt) return halt;
		}
		return null;
	}

	private async take(step: RunStep): Promise<Halt> {
		const { clock } = this.link.options;
		switch (step.kind) {
			case 'read':
				return this.readOnce(new ValueSource([step.ref]), (raw) =>
					this.report({ raw }),
				);
			case 'delay':
				this.report({ until: clock.wallTime() + step.ms });
				await sleep(clock, step.ms, this.cancellation);
				return this.cancellation.reason;
			case 'waitUntil':
				return this.waitUntil(step.time);
			case 'waitFor':
				return this.waitFor(step);
			default:
				return (await this.checkState()) ?? this.change(step);
		}
	}

	private async change(change: Change): Promise<Halt> {
		const record = await this.link.change(
			this.target,
			change,
			this.cancellation,
		);
		this.report({ record });
		if (record.outcome === 'notSent') return record.failure;
		if (!record.ok) return { code: 'changeFailed' };
		if (change.kind !== 'write') this.wasRunning = change.kind === 'run';
		return null;
	}

	/** Whoever stopped the PLC meanwhile does not expect it to move. */
	private async checkState(): Promise<Halt> {
		const { wasRunning } = this;
		const failure = await this.readOnce(
			statusSource,
			({ running }) => (this.wasRunning = running),
		);
		return (
			failure ??
			(wasRunning && !this.wasRunning ? { code: 'plcStopped' } : null)
		);
	}

	private async readOnce<T>(
		source: PollSource<T>,
		onValue: (value: T) => void,
	): Promise<Halt> {
		// A user's read would lift the Disconnect that has just aborted the run.
		if (this.cancellation.reason) return this.cancellation.reason;
		const poller = this.link.poller(this.target, {
			source,
			periodMs: null,
			onUpdate: ({ readings }) => {
				for (const reading of readings.values())
					if (reading.state === 'live') onValue(reading.value);
			},
		});
		const failure = await this.cancellation.race(poller.refresh());
		poller.close();
		return this.cancellation.reason ?? failure;
	}

	private async waitUntil(time: string): Promise<Halt> {
		const { clock } = this.link.options;
		const until = nextOccurrence(time, clock.wallTime());
		if (until === null) return { code: 'waitTooLong' };
		this.report({ until });
		// In short sleeps, because the device's clock can be set meanwhile.
		for (
			let left = until - clock.wallTime();
			left > 0 && !this.cancellation.reason;
			left = until - clock.wallTime()
		) {
			if (left > millisecondsInDay) return { code: 'waitTooLong' };
			await sleep(
				clock,
				Math.min(left, WALL_CLOCK_CHECK_MS),
				this.cancellation,
			);
		}
		return this.cancellation.reason;
	}

	private async waitFor(condition: Condition): Promise<Halt> {
		const { clock } = this.link.options;
		const cleanUps: (() => void)[] = [];
		this.report({ until: clock.wallTime() + condition.timeoutMs });
		const halt = await new Promise<Halt>((resolve) => {
			const poller = this.watch(
				condition.ref,
				(raw) => isMet(condition, raw) && resolve(null),
				resolve,
			);
			cleanUps.push(
				() => poller.close(),
				clock.after(condition.timeoutMs, () =>
					resolve({ code: 'conditionTimeout' }),
				),
				this.cancellation.onCancel(resolve),
			);
			poller.resume();
		});
		for (const cleanUp of cleanUps) cleanUp();
		return halt;
	}

	private watch(
		ref: RegisterRef,
		onFresh: (raw: number) => void,
		onFailure: (failure: RunFailure) => void,
	) {
		return this.link.poller(this.target, {
			source: new ValueSource([ref]),
			periodMs: CONDITION_POLL_MS,
			onUpdate: ({ readings }) => {
				const reading = readings.get(refKey(ref));
				if (reading?.state === 'failed') onFailure(reading.failure);
				if (reading?.state !== 'live') return;
				this.report({ raw: reading.value });
				onFresh(reading.value);
			},
		});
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
		this.onProgress(this.progress);
	}
}
