import type { Target } from './targets';

const ROUND_TRIPS_KEPT = 3;
const ROUND_TRIPS_ALLOWED = 5;

const CHANGE_MS = 3000;
/** Short enough that the status does not go stale behind an ignored command. */
const OPTIONAL_MS = 1000;
const IGNORED_AFTER_SILENCES = 2;
const QUICK_TRY_MS = 150;
const SHARED_RETRIES = 6;

/** How long to wait for one PLC, from how it has answered lately. */
export class Timeouts {
	private roundTrips: number[] = [];
	/** By command code. */
	private readonly optional = new Map<string, 'answered' | number>();

	constructor(private readonly random: () => number) {}

	noteRoundTrip(ms: number): void {
		this.roundTrips = [...this.roundTrips, ms].slice(-ROUND_TRIPS_KEPT);
	}

	noteOptional(code: string, wasAnswered: boolean): void {
		const silences = this.optional.get(code) ?? 0;
		if (silences !== 'answered')
			this.optional.set(code, wasAnswered ? 'answered' : silences + 1);
	}

	/** A command that seemed to be ignored gets one more try, since its replies may only have been lost. */
	allowOneMoreTry(code: string): void {
		const silences = this.optional.get(code);
		if (typeof silences === 'number')
			this.optional.set(code, Math.min(silences, IGNORED_AFTER_SILENCES - 1));
	}

	/** After an outage, the silences were not about the command, and the PLC may be another. */
	forget(): void {
		this.roundTrips = [];
		this.optional.clear();
	}

	/** From a change's confirmation until it must be on the wire. */
	forChange(): number {
		return this.onSlowLink(CHANGE_MS);
	}

	/** One for each try. A shared converter often gives a reply to the other client, so it gets quick tries first. */
	forRead(target: Target, retries: number, isShared: boolean): number[] {
		const quickTries = Array.from(
			{ length: isShared ? SHARED_RETRIES : 0 },
			() => this.forQuickTry(target),
		);
		return [
			...quickTries,
			...Array<number>(retries + 1).fill(target.timeoutMs),
		];
	}

	/** It varies, so that tries do not keep colliding with another client's polls. */
	forQuickTry({ timeoutMs }: Target): number {
		return Math.min(
			timeoutMs,
			this.onSlowLink(QUICK_TRY_MS * (1 + this.random())),
		);
	}

	/** Null once the PLC is known to ignore the command. */
	forOptional({ timeoutMs }: Target, code: string): number | null {
		const silences = this.optional.get(code) ?? 0;
		if (silences !== 'answered' && silences >= IGNORED_AFTER_SILENCES)
			return null;
		return Math.min(timeoutMs, this.onSlowLink(OPTIONAL_MS));
	}

	/** The quickest recent round trip counts, so that one slow reply does not make a slow link. */
	private onSlowLink(leastMs: number): number {
		const roundTripMs =
			this.roundTrips.length > 0 ? Math.min(...this.roundTrips) : 0;
		return Math.max(leastMs, ROUND_TRIPS_ALLOWED * roundTripMs);
	}
}
