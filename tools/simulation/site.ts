import { lineTimeMs, makeRef, refKey, widthOf } from '@plc/fatek';
import { STATUS_KEY, type Clock } from '@plc/link';
import {
	StandInModule,
	StandInPlc,
	type Fault,
	type SeenRequest,
} from '@plc/stand-in';
import type { Dice } from './dice';
import { FAULTS, KEEPS_LRC } from './faults';
import type { BlindSpot, Tally } from './tally';

export const LATENCY_MS = 2;
const FAULT_RATE = 0.06;
const FAULT_CHOICES = Object.entries(FAULTS);

/** Mostly single words, so that a reply for one has the shape of a reply for another. */
export const REFS = [
	...[0, 1, 2, 3, 100, 2000].map((address) => makeRef('D', address)),
	...[0, 7, 5000].map((address) => makeRef('R', address)),
	makeRef('D', 2, true),
	makeRef('T', 5),
	makeRef('C', 200),
	makeRef('Y', 3),
	makeRef('M', 16),
	makeRef('M', 17),
];

export type SitePlan = {
	baud: number;
	handsOverLateReplies: boolean;
	refusesLoopBack: boolean;
};

export const isAcknowledged = ({ reply }: SeenRequest) =>
	reply?.charAt(5) === '0';

/** One faulty module with two PLCs, and what it knows of the link's behaviour. */
export class Site {
	readonly module: StandInModule;
	/** Sockets that the link has dialled and not yet let go. */
	dialled = 0;
	onRequest: ((request: SeenRequest) => void) | null = null;
	private lastRequest: SeenRequest | null = null;
	private lastExecuted: SeenRequest | null = null;
	private duplicate: { of: SeenRequest; arrivesAt: number } | null = null;
	/** After a late duplicate, each reply on this socket may answer the request before. */
	private socketOutOfStep = 0;

	constructor(
		private readonly clock: Clock,
		private readonly dice: Dice,
		private readonly tally: Tally,
		private readonly plan: SitePlan,
	) {
		const plcs = [1, 2].map((station) => new StandInPlc(station));
		for (const plc of plcs) {
			for (const ref of REFS) this.scramble(plc, ref);
			if (plan.refusesLoopBack) plc.refusedCommands.add('4E');
		}
		this.module = new StandInModule(clock, plcs, {
			baud: plan.baud,
			logLimit: 1,
		});
		this.module.handsOverLateReplies = plan.handsOverLateReplies;
		this.module.chooseFault = (request) => this.chooseFault(request);
		this.module.onRequest = (request) => this.receive(request);
		this.module.onExecuted = (request) => this.noteExecuted(request);
	}

	/**
	 * Checks a value at the instant that the link gives it out. Memory moves only
	 * as a request arrives, so a true value is the one that the PLC holds now.
	 */
	judgeValue(station: number, key: string, value: number): void {
		const plc = this.module.stations.find((each) => each.station === station);
		const truth = key === STATUS_KEY ? Number(plc?.running) : plc?.get(key);
		this.tally.valuesJudged++;
		if (value === truth && this.lastExecuted?.station === station) return;
		this.tally.noteBreach(
			'wrongValue',
			this.excuseOn(this.module.socketsOpened) ??
				(this.lastExecuted?.fault === KEEPS_LRC ? 'keptLrc' : null),
		);
	}

	excuseOn(socket: number): BlindSpot | null {
		return socket === this.socketOutOfStep ? 'lateDuplicate' : null;
	}

	noteLeaving(socket: number, code: string): void {
		const { duplicate } = this;
		if (duplicate?.of.socket !== socket || duplicate.of.code !== code) return;
		if (this.clock.now() > duplicate.arrivesAt) return;
		this.duplicate = null;
		this.socketOutOfStep = socket;
		this.tally.blindSpots.lateDuplicate++;
	}

	private scramble(plc: StandInPlc, ref = this.dice.pick(REFS)): void {
		plc.set(refKey(ref), this.dice.below(2 ** widthOf(ref)));
	}

	private chooseFault({ code }: SeenRequest): Fault | null {
		if (!this.dice.chance(FAULT_RATE)) return null;
		const [name, make] = this.dice.pick(FAULT_CHOICES);
		const fault = make(this.dice);
		// A refusal that is handed over lets the next request leave early, by the protocol's own rule.
		if (
			code === '4E' &&
			fault.kind === 'errorDigit' &&
			this.plan.handsOverLateReplies
		)
			return null;
		this.tally.noteFault(name);
		return fault;
	}

	private receive(request: SeenRequest): void {
		const { dice, tally, lastRequest: last } = this;
		tally.requests++;
		if (this.module.openSockets > 1) tally.noteBreach('secondSocket');
		if (last?.socket === request.socket) {
			const kind = last.fault?.kind;
			const wasAnswered =
				last.reply === null ? kind === 'errorDigit' : kind !== 'loseReply';
			if (!wasAnswered)
				tally.noteBreach('secondRequest', this.excuseOn(request.socket));
		}
		this.lastRequest = request;
		this.onRequest?.(request);

		const plc = dice.pick(this.module.stations);
		this.scramble(plc);
		if (dice.chance(0.02)) plc.running = !plc.running;
	}

	private noteExecuted(request: SeenRequest): void {
		const { fault, reply } = request;
		this.lastExecuted = request;
		if (fault === KEEPS_LRC) this.tally.blindSpots.keptLrc++;
		if (fault?.kind !== 'duplicate' || !fault.gapMs || !reply) return;
		const bothCopiesMs = lineTimeMs(2 * reply.length, this.plan.baud);
		this.duplicate = {
			of: request,
			arrivesAt: this.clock.now() + bothCopiesMs + fault.gapMs + LATENCY_MS,
		};
	}
}
