import { refKey, widthOf } from '@plc/fatek';
import type { Clock } from '@plc/link';
import { StandInPlc } from '@plc/stand-in';
import { CONSTANTS, itemsReadBy, MOVING_REFS, POINTS } from './addresses';
import type { Exchange } from './exchange';
import { OTHER_CLIENT_VALUES } from './other-client';
import type { Random } from './random';

export type PlcState = {
	running: boolean;
	hasFault: boolean;
	osVersion: number;
};

const READS_KEPT = 16;

/** A PLC with moving values, which remembers its states and the app's latest reads of each value. */
export class LoggedPlc extends StandInPlc {
	/** Oldest first. */
	private readonly states: (PlcState & { at: number })[] = [];
	private readonly reads = new Map<string, Exchange[]>();
	/** By key and value. */
	private readonly lastGivenAt = new Map<string, Map<number, number>>();

	constructor(
		station: number,
		private readonly clock: Clock,
		private readonly random: Random,
	) {
		super(station);
		for (const ref of MOVING_REFS) this.moveValue(ref);
		for (const { ref, raw } of CONSTANTS) this.set(refKey(ref), raw);
		for (const [label, raw] of Object.entries(OTHER_CLIENT_VALUES))
			this.set(label, raw);
		this.logState();
	}

	moveValue(ref = this.random.pick(MOVING_REFS)): void {
		const { random } = this;
		const label = refKey(ref);
		this.set(label, random.below(2 ** widthOf(ref)));
		if (ref.type === 'T' || ref.type === 'C')
			this.set(`${ref.type}${ref.address}:done`, random.below(2));
		if (POINTS.includes(ref))
			this.forcedPoints[random.chance(0.3) ? 'add' : 'delete'](label);
	}

	/** Call after each change of the run state, the fault or the model. */
	logState(): void {
		const { running, flags, model } = this;
		this.states.push({
			at: this.clock.now(),
			running,
			hasFault: flags.watchdogError,
			osVersion: model.osVersion,
		});
	}

	/** Every state that it was in between two times. */
	statesBetween(from: number, to: number): PlcState[] {
		const { states } = this;
		return states.filter(
			({ at }, index) =>
				at <= to && (states[index + 1]?.at ?? Infinity) >= from,
		);
	}

	logSent(exchange: Exchange): void {
		const { code, data } = exchange;
		const keys = [code, ...itemsReadBy(code, data).map(({ key }) => key)];
		for (const key of keys) {
			const reads = this.readsOf(key);
			if (reads.push(exchange) > READS_KEPT) reads.shift();
			this.reads.set(key, reads);
		}
	}

	logExecuted(exchange: Exchange): void {
		if (!exchange.wasExecuted) return;
		if (exchange.code === '41') this.logState();
		for (const { key, valueIn } of itemsReadBy(exchange.code, exchange.data)) {
			const value = valueIn(this);
			exchange.values.set(key, value);
			this.logGiven(key, value);
		}
	}

	logGiven(key: string, value: number): void {
		const times = this.lastGivenAt.get(key) ?? new Map<number, number>();
		this.lastGivenAt.set(key, times.set(value, this.clock.now()));
	}

	get seemsToIgnore43(): boolean {
		const unanswered = this.readsOf('43')
			.slice(-2)
			.filter(({ wasReplyReceived }) => !wasReplyReceived);
		return unanswered.length === 2;
	}

	/** When it last gave the app this value for this key. */
	givenAt(key: string, value: number): number {
		return this.lastGivenAt.get(key)?.get(value) ?? -Infinity;
	}

	/** The app's latest requests for a key, or with a command code. Oldest first. */
	readsOf(key: string): Exchange[] {
		return this.reads.get(key) ?? [];
	}
}
