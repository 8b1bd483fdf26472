import type { Outcome } from '@plc/link';

/** What must never happen. */
export const VIOLATIONS = {
	wrongValue: 'Values that the PLC did not give for that address',
	outdatedValue: 'Values left live long after the PLC last gave them',
	sentTwice: 'Changes sent twice',
	sentLate: 'Changes sent late',
	arrivedLate: 'Changes that arrived after their socket was given up',
	notWanted: 'Changes sent after being withdrawn, or to another PLC',
	notAskedAgain: 'Writes over a value that the user had not confirmed',
	wrongOutcome: 'Outcomes that contradict the wire',
	falseCondition: 'Conditions passed without being met',
	notAborted: 'Batch changes after a stop, a fault, a new PLC or a late wait',
	notRecovered: 'Screens still not live a minute after an outage',
	exception: 'Exceptions inside the link',
	unsettled: 'Requests left unsettled',
	secondSocket: 'Second sockets to one module',
	secondRequest: 'Requests sent before a reply to the last',
	leftOver: 'Timers and sockets left over',
} as const;

export type Violation = keyof typeof VIOLATIONS;

/** Faults that leave the same bytes as a true reply would. */
export const UNDETECTABLE = {
	keptLrc: 'corruption that keeps the LRC',
	seemedIgnored: 'command 43 unanswered twice, as if the PLC ignored it',
	replacedReply: "a reply lost, and another client's taken in its place",
} as const;

export type Undetectable = keyof typeof UNDETECTABLE;

const REPORTS_KEPT_OF_EACH = 3;

const zeroFor = <Key extends string>(names: Record<Key, string>) =>
	Object.fromEntries(Object.keys(names).map((key) => [key, 0])) as Record<
		Key,
		number
	>;

/** All that a simulation counts. */
export class Counters {
	/** Of the episode that is running, which `simulate` replays from it. */
	seed = 0;
	operations = 0;
	requests = 0;
	valuesChecked = 0;
	readonly outcomes: Record<Outcome, number> = {
		confirmed: 0,
		accepted: 0,
		refused: 0,
		notSent: 0,
		unknown: 0,
	};
	/** How often each fault was injected, by its name. */
	readonly faults: Record<string, number> = {};
	/** How batch runs ended: "done", or the failure's code. */
	readonly runEndings: Record<string, number> = {};
	readonly violations = zeroFor(VIOLATIONS);
	/** Errors that an undetectable fault caused, which `violations` leaves out. */
	readonly undetectable = zeroFor(UNDETECTABLE);
	/** The first violations of each kind, with the traffic that led to them. */
	readonly reports: string[] = [];

	add(other: Counters): this {
		for (const name of ['operations', 'requests', 'valuesChecked'] as const)
			this[name] += other[name];
		for (const name of [
			'outcomes',
			'faults',
			'runEndings',
			'violations',
			'undetectable',
		] as const) {
			const counts: Record<string, number> = this[name];
			for (const [key, count] of Object.entries(other[name]))
				counts[key] = (counts[key] ?? 0) + count;
		}
		this.reports.push(...other.reports);
		return this;
	}

	countFault(name: string): void {
		this.faults[name] = (this.faults[name] ?? 0) + 1;
	}

	countRunEnding(ending: string): void {
		this.runEndings[ending] = (this.runEndings[ending] ?? 0) + 1;
	}

	countViolation(
		violation: Violation,
		describe: () => string,
		cause: Undetectable | null = null,
	): void {
		if (cause) this.undetectable[cause]++;
		else if (++this.violations[violation] <= REPORTS_KEPT_OF_EACH)
			this.reports.push(`${violation}, seed ${this.seed}: ${describe()}`);
	}
}
