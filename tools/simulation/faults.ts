import type { Fault } from '@plc/stand-in';
import type { Random } from './random';

const FIRST_DATA_CHARACTER = 6;

/** Swaps two neighbouring digits that differ, which leaves the LRC as it was. */
export const KEEPS_LRC: Fault = {
	kind: 'rewrite',
	rewrite: (reply) =>
		reply.slice(0, FIRST_DATA_CHARACTER) +
		reply.slice(FIRST_DATA_CHARACTER, -3).replace(/(.)(?!\1)(.)/, '$2$1') +
		reply.slice(-3),
};

/** The ways in which one exchange goes wrong. */
export const FAULTS: Record<string, (random: Random) => Fault> = {
	lostRequest: () => ({ kind: 'loseRequest' }),
	lostReply: () => ({ kind: 'loseReply' }),
	delay: (random) => ({ kind: 'delay', ms: random.below(3000) }),
	split: (random) => ({
		kind: 'split',
		pieceLength: 1 + random.below(8),
		gapMs: random.below(20),
	}),
	flippedBit: (random) => ({
		kind: 'rewrite',
		rewrite(reply) {
			const at = random.below(reply.length);
			const byte = reply.charCodeAt(at) ^ (1 << random.below(8));
			return (
				reply.slice(0, at) + String.fromCharCode(byte) + reply.slice(at + 1)
			);
		},
	}),
	keptLrc: () => KEEPS_LRC,
	duplicate: (random) => ({
		kind: 'duplicate',
		gapMs: random.pick([0, 1, 5, 30, 50]),
	}),
	foreignReply: (random) => ({
		kind: 'foreignReply',
		gapMs: random.pick([0, 5]),
	}),
	wrongStation: () => ({ kind: 'wrongStation' }),
	overLong: () => ({ kind: 'overLong' }),
	errorDigit: (random) => ({
		kind: 'errorDigit',
		digit: random.pick([...'24A']),
	}),
	reset: (random) => ({ kind: 'dropSocket', applied: random.chance(0.5) }),
};
