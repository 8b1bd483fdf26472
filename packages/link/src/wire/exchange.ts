import {
	exchangeBytes,
	lineTimeMs,
	readReply,
	requestFrame,
	type Command,
} from '@plc/fatek';
import type { Failure } from '../failure';
import type { PlcTransport, TransportError } from '../ports';

const SLOWEST_BAUD = 9600;

export type Exchanged<T> =
	{ ok: true; value: T } | { ok: false; error: Failure; sent: boolean };

/** The module's baud rate is unknown, so the slowest line gets its time on top. */
export const deadlineMs = (timeoutMs: number, bytes: number) =>
	timeoutMs + Math.ceil(lineTimeMs(bytes, SLOWEST_BAUD));

export const commandDeadlineMs = (
	timeoutMs: number,
	command: Command<unknown>,
) => deadlineMs(timeoutMs, exchangeBytes(command));

/** One request and its checked reply, over any transport. Never rejects. */
export function exchange<T>(
	transport: PlcTransport,
	station: number,
	command: Command<T>,
	timeoutMs: number,
): Promise<Exchanged<T>> {
	return transport.send(requestFrame(station, command), timeoutMs).then(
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
