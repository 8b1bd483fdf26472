/** Lower goes first. */
export const Priority = { stop: 0, user: 1, repeatedPoll: 2, poll: 3 } as const;
export type Priority = (typeof Priority)[keyof typeof Priority];

/** First in, first out within a priority. A hold keeps lower priorities waiting. */
export class JobQueue<Job extends { priority: Priority }> {
	private readonly jobs = new Set<Job>();
	private readonly holds = new Set<{ priority: Priority }>();

	get isIdle(): boolean {
		return this.jobs.size === 0 && this.holds.size === 0;
	}

	add(job: Job): void {
		this.jobs.add(job);
	}

	/** False if the job had already left. */
	remove(job: Job): boolean {
		return this.jobs.delete(job);
	}

	hold(priority: Priority): () => void {
		const hold = { priority };
		this.holds.add(hold);
		return () => this.holds.delete(hold);
	}

	peek(): Job | undefined {
		let first: Job | undefined;
		for (const job of this.jobs) {
			if (!first || job.priority < first.priority) first = job;
		}
		for (const hold of this.holds) {
			if (first && first.priority > hold.priority) return undefined;
		}
		return first;
	}
}
