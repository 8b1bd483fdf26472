import { widthOf, type RegisterRef } from './address';
import type { Command } from './command';
import { toHex } from './value';
import { itemOf, wireName } from './wire-name';

const acknowledged = (code: string, data: string): Command<true> => ({
	code,
	data,
	replyLength: 0,
	decode: () => true,
});

export const setRunning = (running: boolean) =>
	acknowledged('41', running ? '1' : '0');

/** One frame at every width, so that a 32-bit value is never half written. */
export function writeValue(ref: RegisterRef, raw: number): Command<true> {
	const width = widthOf(ref);
	const name = wireName(itemOf(ref));
	// 3 sets and 4 resets. 1 and 2 would force the point, and are never sent.
	if (width === 1) return acknowledged('42', (raw ? '3' : '4') + name);
	return acknowledged('47', `01${name}${toHex(raw, width / 4)}`);
}
