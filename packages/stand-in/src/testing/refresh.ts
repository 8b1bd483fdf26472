import {
	encodeFrame,
	lineTimeMs,
	planRead,
	readReply,
	refKey,
	requestFrame,
	toHex,
	type PlanOptions,
	type RegisterRef,
	type RegisterType,
} from '@plc/fatek';
import { refsOf } from '@plc/fatek/testing';
import type { StandInPlc } from '../plc';
import lists from './refresh-lists.json';

/** Typical lists, with the bytes of each exchange in the best known plan. */
export const REFRESH_LISTS = lists.workloads.map(({ addresses, ...list }) => ({
	...list,
	refs: refsOf(addresses),
}));

/** The line model: 10 ms for each exchange, and 10 bits for each of its bytes. */
export const refreshMs = (bytes: readonly number[], baud: number) =>
	bytes.reduce((sum, each) => sum + 10 + lineTimeMs(each, baud), 0);

function exchange(plc: StandInPlc, request: string) {
	const reply = plc.answer(request);
	if (reply?.charAt(5) !== '0') throw new Error(`Not answered: ${request}`);
	return { reply, bytes: request.length + reply.length };
}

/** Reads `refs` as planned. Gives the values by key, and each exchange's bytes. */
export function readPlanned(
	plc: StandInPlc,
	refs: readonly RegisterRef[],
	options?: PlanOptions,
) {
	const values = new Map<string, number | undefined>();
	const bytes = planRead(refs, options).map(({ refs: served, command }) => {
		const { reply, bytes } = exchange(plc, requestFrame(plc.station, command));
		const read = readReply(reply, plc.station, command);
		if (!read.ok) throw new Error(`Not accepted: ${reply}`);
		served.forEach((ref, index) => values.set(refKey(ref), read.value[index]));
		return bytes;
	});
	return { values, bytes };
}

const PLAIN_FORMS: Partial<Record<RegisterType, string>> = {
	R: 'R00000',
	D: 'D00000',
	T: 'RT0000',
	C: 'RC0000',
};

function plainName({ type, address, is32 }: RegisterRef): string {
	const form = PLAIN_FORMS[type] ?? `${type}0000`;
	return (is32 ? 'D' : '') + form.slice(0, -`${address}`.length) + address;
}

/**
 * The baseline, which shares no code with the planner: every address by its
 * name in mixed reads of 64 units. Gives each exchange's bytes.
 */
export function readPlainly(
	plc: StandInPlc,
	refs: readonly RegisterRef[],
): number[] {
	const frames: string[][] = [];
	let spare = 0;
	for (const ref of refs) {
		const units = ref.is32 ? 2 : 1;
		if (units > spare) {
			frames.push([]);
			spare = 64;
		}
		frames.at(-1)?.push(plainName(ref));
		spare -= units;
	}
	return frames.map((names) => {
		const body = toHex(names.length, 2) + names.join('');
		const request = encodeFrame({ station: plc.station, code: '48', body });
		return exchange(plc, request).bytes;
	});
}
