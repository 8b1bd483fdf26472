import type { Clock } from '@plc/link';

/** Work on the line. It yields the milliseconds for which it keeps the line. */
export type LineJob = Generator<number, void, void>;

/** Runs jobs one after another. One that takes no time runs at once. */
export class SerialLine {
	private readonly jobs: LineJob[] = [];
	private cancelWait: (() => void) | null = null;

	constructor(private readonly clock: Clock) {}

	add(job: LineJob): void {
		if (this.jobs.push(job) === 1) this.proceed();
	}

	clear(): void {
		this.cancelWait?.();
		this.jobs.length = 0;
	}

	private proceed(): void {
		for (let job = this.jobs[0]; job; job = this.jobs[0]) {
			const step = job.next();
			if (step.done) {
				this.jobs.shift();
			} else if (step.value > 0) {
				this.cancelWait = this.clock.after(step.value, () => this.proceed());
				return;
			}
		}
	}
}
