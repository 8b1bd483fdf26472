import type { Command } from './command';
import { blockRead } from './read-commands';
import { toHex } from './value';

/** Command 4E. The leading 0 makes its echo look like any other good reply. */
export function loopBack(nonce: number): Command<true> {
	const digits = toHex(nonce, 8);
	return {
		code: '4E',
		data: `0${digits}`,
		replyLength: digits.length,
		decode: (data) => data === digits || null,
	};
}

/** For a PLC without 4E: the reply is known by its length. */
export const readInputs = (count: number): Command<unknown> =>
	blockRead({ type: 'X', address: 0, width: 1 }, count);
