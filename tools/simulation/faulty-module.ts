import { readStatus, requestFrame } from '@plc/fatek';
import type { Clock } from '@plc/link';
import { StandInModule, type Routing, type SeenRequest } from '@plc/stand-in';
import type { Counters, Undetectable, Violation } from './counters';
import type { Exchange } from './exchange';
import { FaultChooser } from './fault-chooser';
import { LoggedPlc } from './logged-plc';
import { randomHmi } from './other-client';
import { OtherReplies } from './other-replies';
import type { Random } from './random';

const ROUTINGS: Routing[] = ['sender', 'everyone', 'lastWriter'];
const SLOW_HMI_MS = 499;
const EXCHANGES_REPORTED = 10;

/** A PLC, as the simulation knows it and not as the link does. */
export type PlcPlace = { module: FaultyModule; station: number };

/** A module of a random kind with two PLCs. It spoils exchanges, and pairs the link's frames with their arrivals. */
export class FaultyModule {
	readonly module: StandInModule;
	readonly plcs: LoggedPlc[];
	private readonly faults: FaultChooser;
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
		this.faults = new FaultChooser(
			random,
			counters,
			this.otherReplies,
			(station) =>
				this.plcAt(station)?.answer(requestFrame(station, readStatus)) ?? '',
		);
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
		this.module.chooseFault = (request) =>
			request.code === '4E' && loopBack === 'ignores'
				? null
				: this.faults.choose(request);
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
		this.faults.stop();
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
	causeIn(
		exchanges: readonly Exchange[],
		isAnyShapeEnough = false,
	): Undetectable | null {
		if (exchanges.some(({ wasCorrupted }) => wasCorrupted)) return 'keptLrc';
		return exchanges.some((each) =>
			this.otherReplies.tookThePlaceOf(each, isAnyShapeEnough),
		)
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

	private receive(request: SeenRequest): void {
		const exchange = this.onTheWay.get(request.socket)?.shift() as Exchange;
		exchange.request = request;
		this.exchangeOf.set(request, exchange);
		this.counters.requests++;
		this.onArrival?.(exchange);
		if (this.random.chance(0.7)) this.random.pick(this.plcs).moveValue();
	}
}
