import type { Clock } from '@plc/link';

type Timer = { at: number; callback: () => void };

type Host = { setImmediate(callback: () => void): unknown };

// Taken now, so that a test's fake timers cannot stall it. Only the end of a
// turn of the event loop shows that every promise chain has settled.
const { setImmediate } = globalThis as unknown as Host;

/** Node runs all queued immediates in one turn, settling promises after each. */
const STEPS_PER_TURN = 16;

/** A clock that moves only when told to. */
export class VirtualClock implements Clock {
	/** Latest first, so that the next one due comes off the end. */
	private readonly timers: Timer[] = [];
	private time = 0;

	constructor(private wallOffset = Date.UTC(2027, 0, 4, 8)) {}

	get pendingTimers(): number {
		return this.timers.length;
	}

	now(): number {
		return this.time;
	}

	wallTime(): number {
		return this.time + this.wallOffset;
	}

	/** Like a user setting the date: `now` and the timers are not affected. */
	setWallTime(wallTime: number): void {
		this.wallOffset = wallTime - this.time;
	}

	after(ms: number, callback: () => void): () => void {
		const { timers } = this;
		const timer = { at: this.time + Math.max(0, ms), callback };
		let index = timers.length;
		while (index > 0 && (timers[index - 1] as Timer).at <= timer.at) index--;
		timers.splice(index, 0, timer);
		return () => {
			const place = timers.lastIndexOf(timer);
			if (place >= 0) timers.splice(place, 1);
		};
	}

	/** Runs the timers that fall due, letting promises settle around each. */
	advance(ms: number): Promise<void> {
		const end = this.time + ms;
		return this.stepUntil(() => {
			if (this.runNextTimer(end)) return false;
			this.time = Math.max(this.time, end);
			return true;
		});
	}

	/** Advances just until `work` settles, and gives its result. */
	async until<T>(work: Promise<T>, limitMs = 600_000): Promise<T> {
		const end = this.time + limitMs;
		let settled = false;
		const note = () => (settled = true);
		work.then(note, note);
		await this.stepUntil(() => settled || !this.runNextTimer(end));
		if (!settled) throw new Error(`Not settled within ${limitMs} ms`);
		return work;
	}

	private runNextTimer(end: number): boolean {
		const timer = this.timers.at(-1);
		if (!timer || timer.at > end) return false;
		this.timers.pop();
		this.time = timer.at;
		timer.callback();
		return true;
	}

	private stepUntil(isDone: () => boolean): Promise<void> {
		return new Promise((resolve, reject) => {
			let done = false;
			let queued = 0;
			let batch = 1;
			const step = () => {
				if (done) return;
				try {
					done = isDone();
				} catch (error) {
					done = true;
					return reject(error);
				}
				if (done) resolve();
				else if (--queued === 0) queueSteps();
			};
			const queueSteps = () => {
				batch = Math.min(batch * 2, STEPS_PER_TURN);
				for (; queued < batch; queued++) setImmediate(step);
			};
			queueSteps();
		});
	}
}
