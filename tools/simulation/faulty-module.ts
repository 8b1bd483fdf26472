import type { Clock } from '@plc/link';
import {
	StandInModule,
	type Fault,
	type Routing,
	type SeenRequest,
} from '@plc/stand-in';
import type { Counters, Undetectable, Violation } from './counters';
import type { Exchange } from './exchange';
import { FAULTS } from './faults';
import { LoggedPlc } from './logged-plc';
import { randomHmi } from './other-client';
import { OtherReplies } from './other-replies';
import type { Random } from './random';

const EVERY_FAULT = { rate: 0.06, choices: Object.entries(FAULTS) };
/** A false reply gets furthest when the true one is lost, so some modules do little else. */
const COPIES_AND_LOSSES = {
	rate: 0.15,
	choices: EVERY_FAULT.choices.filter(([name]) =>
		['duplicate', 'lostRequest', 'flippedBit', 'errorDigit'].includes(name),
	),
};
const ROUTINGS: Routing[] = ['sender', 'everyone', 'lastWriter'];
const SLOW_HMI_MS = 499;
const EXCHANGES_REPORTED = 10;

/** A PLC, as the simulation knows it and not as the link does. */
export type PlcPlace = { module: FaultyModule; station: number };

/** A module of a random kind with two PLCs. It spoils exchanges, and pairs the link's frames with their arrivals. */
export class FaultyModule {
	readonly module: StandInModule;
	readonly plcs: LoggedPlc[];
	private faults: typeof EVERY_FAULT | null;
	readonly otherReplies = new OtherReplies();
	private readonly kind: string;
	private readonly onTheWay = new Map<number, Exchange[]>();
	private readonly exchangeOf = new WeakMap<SeenRequest, Exchange>();
	private readonly latest: Exchange[] = [];
	private hmi: { stop(): void } | null = null;
	onArrival: ((exchange: Exchange) => void) | null = null;

	constructor(
		private readonly clock: Clock,
		private readonly random: Random,
		private readonly counters: Counters,
	) {
		this.faults = random.chance(0.25) ? COPIES_AND_LOSSES : EVERY_FAULT;
		const baud = random.pick([9600, 115_200, 115_200]);
		const loopBack = random.pick(['echoes', 'echoes', 'refuses', 'ignores']);
		const routing = random.pick(ROUTINGS);
		this.plcs = [1, 2].map((station) => new LoggedPlc(station, clock, random));
		for (const plc of this.plcs) {
			if (loopBack === 'refuses') plc.refusedCommands.add('4E');
			if (loopBack === 'ignores') plc.ignoredCommands.add('4E');
		}
		this.module = new StandInModule(clock, this.plcs, {
			baud,
			scanMs: random.pick([0, 2, 10]),
			pieceLength: random.pick([undefined, undefined, 8]),
			logLimit: 0,
		});
		this.module.routing = routing;
		this.module.handsOverLateReplies = random.chance(0.7);
		this.module.chooseFault = () => this.chooseFault();
		this.module.onRequest = (request) => this.receive(request);
		this.module.onExecuted = (request) => {
			const exchange = this.exchangeOf.get(request) as Exchange;
			this.plcAt(exchange.station)?.logExecuted(exchange);
		};
		this.kind = `${baud} baud, ${loopBack} 4E, replies to ${routing}`;
		counters.countFault(`${loopBack} 4E`);
		if (random.chance(0.5)) this.changeHmi();
	}

	plcAt(station: number): LoggedPlc | undefined {
		return this.plcs[station - 1];
	}

	/** Stops the second client, or starts a new one. */
	changeHmi(): void {
		if (this.hmi) return this.stopHmi();
		this.startHmi();
		this.counters.countFault(
			`second client, replies to ${this.module.routing}`,
		);
	}

	/** A second client carries on, but slowly: a fast one can take every reply on a slow line. */
	endFaults(): void {
		this.faults = null;
		if (this.hmi) this.startHmi({ everyMs: SLOW_HMI_MS });
	}

	stopHmi(): void {
		this.hmi?.stop();
		this.hmi = null;
	}

	logSent(exchange: Exchange): void {
		const queue = this.onTheWay.get(exchange.socket) ?? [];
		this.onTheWay.set(exchange.socket, [...queue, exchange]);
		if (this.latest.push(exchange) > EXCHANGES_REPORTED) this.latest.shift();
		this.plcAt(exchange.station)?.logSent(exchange);
	}

	/** The undetectable fault that struck one of these exchanges, if any did. */
	causeIn(exchanges: readonly Exchange[]): Undetectable | null {
		if (exchanges.some(({ wasCorrupted }) => wasCorrupted)) return 'keptLrc';
		return exchanges.some((each) => this.otherReplies.tookThePlaceOf(each))
			? 'replacedReply'
			: null;
	}

	/** Counts it, with this module's latest traffic as the evidence. */
	countViolation(
		violation: Violation,
		what: string,
		cause: Undetectable | null = null,
	): void {
		const describe = () =>
			[
				`${what} at ${this.clock.now().toFixed(0)} ms (${this.kind})`,
				...this.latest.map(({ sentAt, socket, frame, request, received }) =>
					JSON.stringify([
						Math.round(sentAt),
						socket,
						frame,
						request?.reply,
						request ? request.fault : 'on the way',
						received,
					]).replace(/\\u0002(.*?)..\\u0003/g, '<$1>'),
				),
			].join('\n');
		this.counters.countViolation(violation, describe, cause);
	}

	private startHmi(pace: { everyMs?: number } = {}): void {
		const hmi = randomHmi(this.random);
		this.stopHmi();
		this.hmi = { stop: this.module.addClient({ ...hmi, ...pace }) };
		for (const frame of hmi.frames)
			for (const plc of this.plcs)
				this.otherReplies.add(plc.answer(frame) ?? '');
	}

	private chooseFault(): Fault | null {
		if (!this.faults || !this.random.chance(this.faults.rate)) return null;
		const [name, make] = this.random.pick(this.faults.choices);
		this.counters.countFault(name);
		return make(this.random);
	}

	private receive(request: SeenRequest): void {
		const exchange = this.onTheWay.get(request.socket)?.shift() as Exchange;
		exchange.request = request;
		this.exchangeOf.set(request, exchange);
		this.counters.requests++;
		this.onArrival?.(exchange);
		if (this.random.chance(0.7)) this.random.pick(this.plcs).moveValue();
	}
}
