import {
	checkRef,
	planRead,
	refKey,
	spanOf,
	touches,
	type ReadExchange,
	type RegisterRef,
} from '@plc/fatek';
import type { Failure } from '../failure';
import type { StationEvent } from '../station';
import type { PollPass, PollSource } from './poll-source';

/** Longer than the slowest refresh period, so that not every refresh pays for it. */
const RECHECK_REFUSED_MS = 15_000;

const planExactly = (refs: RegisterRef[]) => planRead(refs, { exact: true });

/**
 * Raw values by `refKey`. One bad address fails a whole frame, so a refused
 * frame is halved until the culprits stand alone, and later plans leave them out.
 */
export class ValueSource implements PollSource<number> {
	readonly keys: readonly string[];
	private readonly refs: RegisterRef[] = [];
	private readonly outsideMap = new Map<RegisterRef, Failure>();
	private readonly refused = new Map<RegisterRef, Failure>();
	private plan: ReadExchange[] | null;
	private recheckAt = 0;

	constructor(refs: readonly RegisterRef[]) {
		const byKey = new Map(refs.map((ref) => [refKey(ref), ref]));
		this.keys = [...byKey.keys()];
		for (const ref of byKey.values()) {
			const problem = checkRef(ref);
			if (problem) this.outsideMap.set(ref, problem);
			else this.refs.push(ref);
		}
		this.plan = planRead(this.refs);
	}

	async refresh(pass: PollPass<number>): Promise<void> {
		const failEach = (failures: Map<RegisterRef, Failure>) =>
			failures.forEach((failure, ref) => pass.fail([refKey(ref)], failure));
		failEach(this.outsideMap);
		this.plan ??= planExactly(
			this.refs.filter((ref) => !this.refused.has(ref)),
		);
		const pending = [...this.plan];
		if (pass.byUser || pass.now >= this.recheckAt) {
			this.recheckAt = pass.now + RECHECK_REFUSED_MS;
			pending.push(
				...[...this.refused.keys()].flatMap((ref) => planExactly([ref])),
			);
		} else {
			// An outage may have put its own failure in their place.
			failEach(this.refused);
		}

		for (let next = pending.shift(); next; next = pending.shift()) {
			const { refs, command } = next;
			const reply = await pass.ask(command);
			if (reply.ok) {
				pass.set(
					refs.map((ref, index) => [refKey(ref), reply.value[index] as number]),
				);
				for (const ref of refs) if (this.refused.delete(ref)) this.plan = null;
			} else if (reply.error.code !== 'plcError') {
				const unread = [next, ...pending].flatMap((exchange) => exchange.refs);
				return pass.fail(unread.map(refKey), reply.error);
			} else {
				pending.unshift(...this.narrow(refs, reply.error));
				if (refs.length === 1) pass.fail(refs.map(refKey), reply.error);
			}
		}
	}

	applyWrite(event: StationEvent) {
		if (event.type !== 'written') return null;
		const { ref: written, readBack } = event;
		const key = refKey(written);
		const touched = this.refs
			.filter((ref) => touches(ref, written.type, spanOf(written)))
			.map(refKey);
		if (touched.length === 0) return null;
		const isKnown = readBack !== null && touched.includes(key);
		return {
			values: isKnown ? [[key, readBack] as const] : [],
			unsure: touched.filter((other) => !isKnown || other !== key),
		};
	}

	/** The smaller reads to try after the PLC refused these together. */
	private narrow(refs: RegisterRef[], refusal: Failure): ReadExchange[] {
		const [first, second] = refs as [RegisterRef, RegisterRef?];
		if (second || !this.refused.has(first)) this.plan = null;
		if (!second) {
			this.refused.set(first, refusal);
			return [];
		}
		const half = Math.ceil(refs.length / 2);
		return [refs.slice(0, half), refs.slice(half)].flatMap(planExactly);
	}
}
