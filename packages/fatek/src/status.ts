import type { Command } from './command';

export type PlcStatus = {
	running: boolean;
	ladderChecksumError: boolean;
	watchdogError: boolean;
	emergencyStop: boolean;
};

export type PlcDetail = {
	/** A clear bit means "not reported", not "OK". */
	batteryLow: boolean;
	/** "MA" or "MC"; any other code as its two hex digits. */
	unitType: string;
	/** Null for a code that no source explains; `pointsCode` then shows it. */
	points: number | null;
	pointsCode: string;
	osVersion: string;
	/** Model, OS and memory sizes. Two PLCs of one model give the same. */
	description: string;
};

/** The 28 bytes of command 53 that the manual explains. */
const DETAIL_DIGITS = 56;
const UNIT_TYPES = ['MA', 'MC'];
const MAIN_UNIT_POINTS = [10, 14, 20, 24, 32, 40, 60];

const digitsAt = (data: string, index: number) =>
	data.slice(index * 2, index * 2 + 2);
const byteAt = (data: string, index: number) =>
	parseInt(digitsAt(data, index), 16);
const hasFlag = (data: string, mask: number) => (byteAt(data, 0) & mask) !== 0;

export const readStatus: Command<PlcStatus> = {
	code: '40',
	data: '',
	replyLength: 6,
	decode: (data) => ({
		running: hasFlag(data, 0x01),
		ladderChecksumError: hasFlag(data, 0x04),
		watchdogError: hasFlag(data, 0x10),
		emergencyStop: hasFlag(data, 0x40),
	}),
};

export const readDetail: Command<PlcDetail> = {
	code: '53',
	data: '',
	replyLength: 128,
	shortestReply: DETAIL_DIGITS,
	decode: (data) =>
		data.length % 2 === 0
			? {
					batteryLow: hasFlag(data, 0x02),
					unitType: UNIT_TYPES[byteAt(data, 1)] ?? digitsAt(data, 1),
					points: MAIN_UNIT_POINTS[byteAt(data, 2)] ?? null,
					pointsCode: digitsAt(data, 2),
					osVersion: [...digitsAt(data, 3)].join('.'),
					description: data.slice(2, DETAIL_DIGITS),
				}
			: null,
};

export const PLC_FAULTS = [
	'ladderChecksumError',
	'watchdogError',
	'emergencyStop',
] as const;
export type PlcFault = (typeof PLC_FAULTS)[number];

export const faultsOf = (status: PlcStatus) =>
	PLC_FAULTS.filter((fault) => status[fault]);

export const hasFault = (status: PlcStatus) => faultsOf(status).length > 0;
