import type { Fault } from '@plc/stand-in';
import type { Dice } from './dice';

const FIRST_DATA_CHARACTER = 6;

/** Swaps two unlike neighbours in the data, which no sum can notice. */
export const KEEPS_LRC: Fault = {
	kind: 'rewrite',
	rewrite: (reply) =>
		reply.slice(0, FIRST_DATA_CHARACTER) +
		reply.slice(FIRST_DATA_CHARACTER, -3).replace(/(.)(?!\1)(.)/, '$2$1') +
		reply.slice(-3),
};

/** The ways in which one exchange goes wrong. */
export const FAULTS: Record<string, (dice: Dice) => Fault> = {
	lostRequest: () => ({ kind: 'loseRequest' }),
	lostReply: () => ({ kind: 'loseReply' }),
	delay: (dice) => ({ kind: 'delay', ms: dice.below(3000) }),
	split: (dice) => ({
		kind: 'split',
		pieceLength: 1 + dice.below(8),
		gapMs: dice.below(20),
	}),
	flippedBit: (dice) => ({
		kind: 'rewrite',
		rewrite(reply) {
			const at = dice.below(reply.length);
			const byte = reply.charCodeAt(at) ^ (1 << dice.below(8));
			return (
				reply.slice(0, at) + String.fromCharCode(byte) + reply.slice(at + 1)
			);
		},
	}),
	keptLrc: () => KEEPS_LRC,
	duplicate: (dice) => ({ kind: 'duplicate', gapMs: dice.pick([0, 1, 5, 50]) }),
	foreignReply: (dice) => ({ kind: 'foreignReply', gapMs: dice.pick([0, 5]) }),
	wrongStation: () => ({ kind: 'wrongStation' }),
	overLong: () => ({ kind: 'overLong' }),
	errorDigit: (dice) => ({ kind: 'errorDigit', digit: dice.pick([...'24A']) }),
	reset: (dice) => ({ kind: 'dropSocket', applied: dice.chance(0.5) }),
};
