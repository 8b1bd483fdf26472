import type { Outcome } from '@plc/link';

/** What must never happen. */
export const BREACHES = {
	wrongValue: 'Values under a wrong address',
	sentTwice: 'Changes sent twice',
	sentLate: 'Changes sent late',
	misdirected: 'Changes to another PLC or a lapsed target',
	wrongOutcome: 'Outcomes that contradict the wire',
	unsettled: 'Requests left unsettled',
	secondSocket: 'Second sockets to one module',
	secondRequest: 'Second requests in flight',
	leftOver: 'Timers and sockets left over',
} as const;

export type Breach = keyof typeof BREACHES;

/** The two faults that this protocol cannot tell from a true reply. */
export const BLIND_SPOTS = {
	lateDuplicate: 'late same-shaped duplicates',
	keptLrc: 'corruption that keeps the LRC',
} as const;

export type BlindSpot = keyof typeof BLIND_SPOTS;

const zeroFor = <Key extends string>(names: Record<Key, string>) =>
	Object.fromEntries(Object.keys(names).map((key) => [key, 0])) as Record<
		Key,
		number
	>;

export class Tally {
	operations = 0;
	requests = 0;
	valuesJudged = 0;
	readonly outcomes: Record<Outcome, number> = {
		confirmed: 0,
		accepted: 0,
		refused: 0,
		notSent: 0,
		unknown: 0,
	};
	/** How often each fault was injected, by its name. */
	readonly faults: Record<string, number> = {};
	readonly breaches = zeroFor(BREACHES);
	readonly blindSpots = zeroFor(BLIND_SPOTS);
	/** Breaches that a blind spot caused, which `breaches` leaves out. */
	readonly excused = zeroFor(BLIND_SPOTS);

	noteFault(name: string): void {
		this.faults[name] = (this.faults[name] ?? 0) + 1;
	}

	noteBreach(breach: Breach, excuse: BlindSpot | null = null): void {
		if (excuse) this.excused[excuse]++;
		else this.breaches[breach]++;
	}
}
