import {
	exchangeBytes,
	lineTimeMs,
	readReply,
	requestFrame,
	type Command,
	type Result,
} from '@plc/fatek';
import type { Failure } from '../failure';
import type { PlcTransport, TransportError } from '../ports';

const SLOWEST_BAUD = 9600;

export type Exchanged<T> =
	{ ok: true; value: T } | { ok: false; error: Failure; sent: boolean };

/** The module's baud rate is unknown, so the slowest line gets its time on top. */
export const deadlineMs = (timeoutMs: number, command: Command<unknown>) =>
	timeoutMs + Math.ceil(lineTimeMs(exchangeBytes(command), SLOWEST_BAUD));

/** The PLC replied, even if with an error digit. */
export const isAnswered = (reply: Result<unknown, Failure>) =>
	reply.ok || reply.error.code === 'plcError';

/** One request and its checked reply, over any transport. Never rejects. */
export function exchange<T>(
	transport: PlcTransport,
	station: number,
	command: Command<T>,
	timeoutMs: number,
	isReply?: (frame: string) => boolean,
): Promise<Exchanged<T>> {
	return transport
		.send(requestFrame(station, command), timeoutMs, isReply)
		.then(
			(reply) => {
				const read = readReply(reply, station, command);
				return read.ok ? read : { ...read, sent: true };
			},
			({ failure, sent }: TransportError) => ({
				ok: false,
				error: failure,
				sent,
			}),
		);
}
