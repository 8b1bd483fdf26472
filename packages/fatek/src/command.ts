import {
	decodeFrame,
	encodeFrame,
	FRAME_OVERHEAD,
	type FrameDamage,
} from './frame';
import { fail, succeed, type Result } from './result';

/** One request, and the only replies that can answer it. */
export type Command<T> = {
	code: string;
	data: string;
	/** Characters of reply data, after the error digit. */
	replyLength: number;
	/** For the one command whose reply may be shorter than that. */
	shortestReply?: number;
	/** Gets hex digits of a fitting length. Null if they cannot be this reply. */
	decode(data: string): T | null;
};

type ReplyDamage =
	FrameDamage | 'station' | 'command' | 'characters' | 'length';

export type ReplyFault =
	| { code: 'damaged'; damage: ReplyDamage }
	| { code: 'plcError'; digit: string };

const ERROR_MEANINGS = {
	'2': 'illegalValue',
	'4': 'illegalFormat',
	'5': 'ladderChecksum',
	'6': 'idMismatch',
	'7': 'ladderSyntax',
	'9': 'unsupportedFunction',
	A: 'illegalAddress',
} as const;

type KnownDigit = keyof typeof ERROR_MEANINGS;

export const errorMeaning = (digit: string) =>
	digit in ERROR_MEANINGS ? ERROR_MEANINGS[digit as KnownDigit] : 'unknown';

export const requestFrame = (
	station: number,
	{ code, data }: Command<unknown>,
) => encodeFrame({ station, code, body: data });

/** Bytes on the wire for the request and a full reply. */
export const exchangeBytes = ({ data, replyLength }: Command<unknown>) =>
	2 * FRAME_OVERHEAD + data.length + 1 + replyLength;

const damaged = (damage: ReplyDamage) => fail({ code: 'damaged', damage });

export function readReply<T>(
	text: string,
	station: number,
	command: Command<T>,
): Result<T, ReplyFault> {
	const frame = decodeFrame(text);
	if (!frame.ok) return damaged(frame.error);
	if (frame.value.station !== station) return damaged('station');
	if (frame.value.code !== command.code) return damaged('command');

	const body = frame.value.body.toUpperCase();
	if (/[^\dA-F]/.test(body)) return damaged('characters');
	const digit = body.charAt(0);
	const data = body.slice(1);
	if (digit !== '0') {
		return body.length === 1
			? fail({ code: 'plcError', digit })
			: damaged('length');
	}

	const { replyLength, shortestReply = replyLength } = command;
	if (data.length < shortestReply || data.length > replyLength)
		return damaged('length');
	const value = command.decode(data);
	return value === null ? damaged('characters') : succeed(value);
}
