import { encodeFrame } from '@plc/fatek';
import type { Fault, SeenRequest } from '@plc/stand-in';
import type { Counters } from './counters';
import { FAULTS } from './faults';
import type { OtherReplies } from './other-replies';
import type { Random } from './random';

const EVERY_FAULT = {
	rate: 0.06,
	names: Object.keys(FAULTS),
	lossAfterLateReply: 0,
};
/** A false reply gets furthest when the true one is lost, so some modules do little else. */
const LATE_REPLIES_AND_LOSSES = {
	rate: 0.12,
	names: ['duplicate', 'duplicate', 'duplicate', 'delay', 'lostRequest'],
	lossAfterLateReply: 0.5,
};

const ONE_OFF_RATE = 0.05;
/** A client that asks once asks for little. */
const LONGEST_ONE_OFF_REPLY = 17;
const ONE_OFF_GAP_MS = 30;

/** Decides what goes wrong with each request that reaches one module. */
export class FaultChooser {
	private mix: typeof EVERY_FAULT | null;
	private readonly hasOneOffClients: boolean;
	private lastWasLate = false;

	constructor(
		private readonly random: Random,
		private readonly counters: Counters,
		private readonly otherReplies: OtherReplies,
		private readonly statusReplyOf: (station: number) => string,
	) {
		this.mix = random.chance(0.3) ? LATE_REPLIES_AND_LOSSES : EVERY_FAULT;
		this.hasOneOffClients = this.mix === EVERY_FAULT && random.chance(0.5);
	}

	stop(): void {
		this.mix = null;
	}

	choose(request: SeenRequest): Fault | null {
		const { mix, random, lastWasLate } = this;
		this.lastWasLate = false;
		if (!mix) return null;
		if (
			lastWasLate &&
			!this.isNonce(request) &&
			random.chance(mix.lossAfterLateReply)
		)
			return this.make('lostRequest');
		this.lastWasLate = lastWasLate && this.isNonce(request);
		if (
			this.hasOneOffClients &&
			/4[2678]/.test(request.code) &&
			random.chance(ONE_OFF_RATE)
		)
			return this.oneOffClient(request);
		if (!random.chance(mix.rate)) return null;
		const name = random.pick(mix.names);
		this.lastWasLate = name === 'duplicate' || name === 'delay';
		return this.make(name);
	}

	private isNonce({ code, data }: SeenRequest): boolean {
		return code === '4E' || (code === '44' && data.endsWith('X0000'));
	}

	private make(name: string): Fault | null {
		this.counters.countFault(name);
		return FAULTS[name]?.(this.random) ?? null;
	}

	/** The reply to a client that asks just once comes ahead of the true one, and fits the request. */
	private oneOffClient({ station, code }: SeenRequest): Fault {
		const { random, otherReplies } = this;
		const frames = (reply: string) => {
			const isRead = code === '46' || code === '48';
			const fitsValues =
				isRead && reply.length <= LONGEST_ONE_OFF_REPLY && random.chance(0.8);
			const body = fitsValues
				? reply.slice(5, -3).replace(/(?!^)./g, '1')
				: 'A';
			const other = encodeFrame({ station, code, body });
			otherReplies.add(other);
			const damaged = `${reply.slice(0, -2)}?${reply.slice(-1)}`;
			const rests = [[reply], ...(isRead ? [[damaged]] : [])];
			// Once the line is seen to be shared, a third client's status read may be in the queue too.
			if (otherReplies.haveBeenSeen)
				rests.push([this.statusReplyOf(station), reply]);
			return [other, ...random.pick(rests)];
		};
		this.counters.countFault('oneOffClient');
		return { kind: 'sequence', frames, gapMs: ONE_OFF_GAP_MS };
	}
}
