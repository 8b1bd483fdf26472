import type { Failure } from './failure';
import type { Clock } from './ports';

/** Tells work that is still waiting to give up, and why. The first reason stands. */
export class Cancellation {
	private cause: Failure | null = null;
	private readonly listeners = new Set<(reason: Failure) => void>();

	get reason(): Failure | null {
		return this.cause;
	}

	cancel(reason: Failure): void {
		if (this.cause) return;
		this.cause = reason;
		for (const listener of this.listeners) listener(reason);
		this.listeners.clear();
	}

	/** Calls back at once if already cancelled. Returns the way to stop listening. */
	onCancel(listener: (reason: Failure) => void): () => void {
		if (this.cause) listener(this.cause);
		else this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	/** Null if cancelled before `work` ends. The work itself carries on. */
	race<T>(work: Promise<T>): Promise<T | null> {
		return new Promise((resolve, reject) => {
			const forget = this.onCancel(() => resolve(null));
			void work.then(resolve, reject).finally(forget);
		});
	}
}

/** Ends early when cancelled. */
export function sleep(
	clock: Clock,
	ms: number,
	cancellation = new Cancellation(),
): Promise<void> {
	return new Promise((resolve) => {
		const stopTimer = clock.after(ms, () => {
			forget();
			resolve();
		});
		const forget = cancellation.onCancel(() => {
			stopTimer();
			resolve();
		});
	});
}
