import {
	checkRef,
	fail,
	planRead,
	readingKey,
	succeed,
	type Aspect,
	type Command,
	type ReadExchange,
	type RegisterRef,
	type Result,
} from '@plc/fatek';
import { isAboutThePlc, type Failure } from '../failure';
import type { Station } from '../station';
import type { Target } from '../targets';
import { isAnswered } from '../wire/exchange';
import { Priority } from '../wire/queue';
import type { Attempt, RequestOptions } from '../wire/request';
import { checkLine } from './line-check';
import type { Arrival } from './readings';

/** Finding a second client costs up to three rounds, and a shared line loses some more. */
const MOST_ROUNDS = 10;

type Reply = Result<number[], Failure>;
type Unverified = ReadExchange & { reply: Attempt<number[]>; arrival: Arrival };

const valueAt = (reply: Reply, index: number) =>
	reply.ok ? succeed(reply.value[index] as number) : reply;

/**
 * One pass over a read plan. An unchanged value is published at once. A new one
 * waits until one more exchange, for all of them, shows that the line is in step.
 */
export class ValueRead {
	/** By `readingKey`. */
	readonly results = new Map<string, Result<number, Failure>>();
	/** The PLC refused a frame, which was then halved to find the address at fault. */
	wasSplit = false;

	constructor(
		private readonly station: Station,
		private readonly target: Target,
		private readonly options: RequestOptions,
		private readonly aspect: Aspect = 'value',
	) {}

	async run(plan: readonly ReadExchange[]): Promise<this> {
		let pending = await this.readAndCheck([...plan], this.options);
		// Another poll between a read and its check can end the socket, and a silent station's does so every time.
		const priority =
			this.options.priority === Priority.poll
				? Priority.repeatedPoll
				: this.options.priority;
		for (let round = 1; round < MOST_ROUNDS && pending.length > 0; round++) {
			const release = this.station.channel.hold(priority);
			pending = await this.readAndCheck(pending, {
				...this.options,
				priority,
			}).finally(release);
		}
		return this.failAll(pending, { code: 'outOfStep' });
	}

	/** Gives the exchanges that have to be repeated. */
	private async readAndCheck(
		pending: ReadExchange[],
		options: RequestOptions,
	): Promise<ReadExchange[]> {
		const unverified = await this.readAll(pending, options);
		if (unverified.length === 0) return [];
		const check = await checkLine(this.station, this.target, options);
		if (!check.ok) {
			this.failAll(unverified, check.error);
			return [];
		}
		return unverified.flatMap(({ refs, command, reply, arrival }) => {
			if (!check.value(command, reply)) return [{ refs, command }];
			this.publish(refs, reply, arrival);
			return [];
		});
	}

	/** Gives the replies that bring something new. A failure ends the pass, and leaves none. */
	private async readAll(
		pending: ReadExchange[],
		requestOptions: RequestOptions,
	): Promise<Unverified[]> {
		const { station, target, aspect } = this;
		const avoid = (command: Command<unknown>) =>
			station.channel.foreign.resemble(target.station, command);
		const unverified: Unverified[] = [];
		for (let next = pending.shift(); next; next = pending.shift()) {
			if (avoid(next.command)) {
				pending.unshift(...planRead(next.refs, { aspect, avoid, exact: true }));
				continue;
			}
			const { refs, command } = next;
			const mustSplit = (reply: Reply) =>
				!reply.ok && refs.length > 1 && aspect === 'value';
			const isNew = (reply: Reply) =>
				!mustSplit(reply) &&
				refs.some(
					(ref, index) =>
						!station.readings.shows(
							readingKey(ref, aspect),
							valueAt(reply, index),
						),
				);
			const options = { ...requestOptions, isNew };
			const reply = await (aspect === 'forced'
				? station.readOptional(target, command, options)
				: station.read(target, command, options));
			const arrival = station.readings.stamp();

			if (!reply.ok && !(reply.sent && isAnswered(reply))) {
				this.failAll([...unverified, next, ...pending], reply.error);
				return [];
			}
			if (mustSplit(reply)) pending.unshift(...this.halve(refs));
			else if (isNew(reply)) unverified.push({ refs, command, reply, arrival });
			else this.publish(refs, reply, arrival);
		}
		return unverified;
	}

	private halve(refs: RegisterRef[]): ReadExchange[] {
		this.wasSplit = true;
		const half = Math.ceil(refs.length / 2);
		return [refs.slice(0, half), refs.slice(half)].flatMap((part) =>
			planRead(part, { exact: true }),
		);
	}

	private failAll(exchanges: readonly ReadExchange[], failure: Failure): this {
		const arrival = this.station.readings.stamp();
		for (const { refs } of exchanges)
			this.publish(refs, fail(failure), arrival);
		return this;
	}

	private publish(refs: RegisterRef[], reply: Reply, arrival: Arrival): void {
		const isShown =
			!this.options.cancellation?.reason &&
			(reply.ok || isAboutThePlc(reply.error));
		refs.forEach((ref, index) => {
			const key = readingKey(ref, this.aspect);
			const result = valueAt(reply, index);
			this.results.set(key, result);
			if (isShown) this.station.readings.set(key, result, arrival);
		});
	}
}

/** The values in the order of `refs`, or the first failure. */
export async function readValues(
	station: Station,
	target: Target,
	refs: readonly RegisterRef[],
	options: RequestOptions,
): Promise<Result<number[], Failure>> {
	const { results } = await new ValueRead(station, target, options).run(
		planRead(refs.filter((ref) => !checkRef(ref))),
	);
	const values: number[] = [];
	for (const ref of refs) {
		const result =
			results.get(readingKey(ref)) ?? fail(checkRef(ref) as Failure);
		if (!result.ok) return result;
		values.push(result.value);
	}
	return succeed(values);
}
