const KEPT_MS = 60_000;

/** A value that held from `at` (wall time) until the next sample. Null starts a gap. */
export type Sample = { at: number; value: number | null };

/** The changes of one value in the last minute, and the sample that was in force before them. */
export class Samples {
	private all: Sample[] = [];

	add(at: number, value: number | null): void {
		const last = this.all.at(-1);
		// After the clock is set back, the old times would lie in the future.
		if (last && at < last.at) this.all = [];
		if (value === (this.all.at(-1)?.value ?? null)) return;
		this.all.push({ at, value });
		this.prune(at);
	}

	lastMinute(now: number): Sample[] {
		this.prune(now);
		return [...this.all];
	}

	private prune(now: number): void {
		while ((this.all[1]?.at ?? now) < now - KEPT_MS) this.all.shift();
	}
}
