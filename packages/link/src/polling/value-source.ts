import {
	checkRef,
	fail,
	planRead,
	readingKey,
	spanOf,
	touches,
	type Aspect,
	type ReadExchange,
	type RegisterRef,
} from '@plc/fatek';
import type { Failure } from '../failure';
import { ValueRead } from '../reading/read-values';
import type { Station } from '../station';
import type { Target } from '../targets';
import type { RequestOptions } from '../wire/request';
import type { PollSource } from './poll-source';

/** Longer than the slowest refresh period, so that not every refresh pays for it. */
const RECHECK_REFUSED_MS = 15_000;

/**
 * Raw values by `readingKey`. One bad address fails a whole frame, so the plan
 * leaves out those that the PLC has refused, and tries them now and then.
 */
export class ValueSource implements PollSource {
	readonly keys: readonly string[];
	private readonly refs = new Map<string, RegisterRef>();
	private readonly outsideMap = new Map<string, Failure>();
	private readonly refused = new Map<string, Failure>();
	private plan: ReadExchange[] | null = null;
	private isExact = false;
	private recheckAt = 0;

	constructor(
		refs: readonly RegisterRef[],
		private readonly aspect: Aspect = 'value',
	) {
		for (const ref of refs) {
			const problem = checkRef(ref);
			if (problem) this.outsideMap.set(readingKey(ref, aspect), problem);
			else this.refs.set(readingKey(ref, aspect), ref);
		}
		this.keys = [...this.refs.keys(), ...this.outsideMap.keys()];
	}

	async refresh(
		station: Station,
		target: Target,
		options: RequestOptions,
	): Promise<void> {
		const { aspect, refused } = this;
		const now = station.clock.now();
		const rechecks = refused.size === 0 || now >= this.recheckAt;
		if (rechecks) this.recheckAt = now + RECHECK_REFUSED_MS;
		// An outage may have put its own failure in their place.
		for (const [key, failure] of [
			...this.outsideMap,
			...(rechecks ? [] : refused),
		])
			if (station.readings.get(key)?.state !== 'live')
				station.readings.set(key, fail(failure));

		this.plan ??= planRead(this.refsWhere(false), {
			aspect,
			exact: this.isExact,
		});
		const plan = rechecks ? [...this.plan, ...this.planRefused()] : this.plan;
		const read = await new ValueRead(station, target, options, aspect).run(
			plan,
		);

		let isPlanOutdated = read.wasSplit;
		for (const [key, result] of read.results) {
			const wasRefused = refused.has(key);
			if (result.ok) refused.delete(key);
			else if (result.error.code === 'plcError') refused.set(key, result.error);
			isPlanOutdated ||= wasRefused !== refused.has(key);
		}
		if (!isPlanOutdated) return;
		this.plan = null;
		this.isExact = true;
	}

	overlapping(written: RegisterRef): string[] {
		if (this.aspect !== 'value') return [];
		return [...this.refs]
			.filter(
				([key, ref]) =>
					key !== readingKey(written) &&
					touches(ref, written.type, spanOf(written)),
			)
			.map(([key]) => key);
	}

	private refsWhere(isRefused: boolean): RegisterRef[] {
		return [...this.refs]
			.filter(([key]) => this.refused.has(key) === isRefused)
			.map(([, ref]) => ref);
	}

	/** Values are tried one by one. Flags are refused for a whole area. */
	private planRefused(): ReadExchange[] {
		const { aspect } = this;
		if (this.refused.size === 0) return [];
		const refs = this.refsWhere(true);
		return aspect === 'value'
			? refs.flatMap((ref) => planRead([ref]))
			: planRead(refs, { aspect });
	}
}
