import { decodeFrame, readReply, readStatus, requestFrame } from '@plc/fatek';
import type { Cancellation } from '../cancellation';
import type { Link } from '../link';
import type { Endpoint } from '../ports';
import { Connection } from '../wire/connection';
import { Priority } from '../wire/queue';

const ACCEPT_MS = 1000;
export const REPLY_MS = 1000;

/** `station` is null after a reply from 00, and `running` after an error digit. */
export type Sighting = Endpoint &
	(
		| { kind: 'plc'; station: number | null; running: boolean | null }
		| { kind: 'silent' }
	);

export type Question = { station: number; waitMs: number };

function readAnyStatus(reply: string) {
	const frame = decodeFrame(reply);
	if (!frame.ok) return null;
	const { station } = frame.value;
	const status = readReply(reply, station, readStatus);
	if (!status.ok && status.error.code === 'damaged') return null;
	return {
		station: station || null,
		running: status.ok ? status.value.running : null,
	};
}

/** A module that the app is using is asked through its queue, for a station known to answer. */
async function askThroughLink(
	link: Link,
	endpoint: Endpoint,
	cancellation: Cancellation,
): Promise<Sighting | null> {
	const channel = link.channel(endpoint);
	const station = channel.lastStation;
	if (station === null) return null;
	const reply = await channel.request({
		station,
		command: readStatus,
		timeoutMs: REPLY_MS,
		priority: Priority.poll,
		cancellation,
	});
	return reply.ok
		? { ...endpoint, kind: 'plc', station, running: reply.value.running }
		: null;
}

/**
 * Asks for the status of each station in turn, on one socket, until a PLC answers.
 * The number comes from the reply, so a late one is still right. Null if the port is shut.
 */
export async function probe(
	link: Link,
	endpoint: Endpoint,
	questions: readonly Question[],
	cancellation: Cancellation,
	onAsk?: (station: number) => void,
): Promise<Sighting | null> {
	const loan = link.channel(endpoint).lend();
	if (!loan) return askThroughLink(link, endpoint, cancellation);

	const connection = new Connection(link.options, endpoint, ACCEPT_MS);
	loan.onCancel((reason) => connection.close(reason));
	const forget = cancellation.onCancel((reason) => loan.cancel(reason));

	let sighting: Sighting | null = (await connection.opening)
		? null
		: { ...endpoint, kind: 'silent' };
	for (const { station, waitMs } of questions) {
		if (connection.endedBy || sighting?.kind === 'plc') break;
		onAsk?.(station);
		const reply = await connection
			.sift(
				requestFrame(station, readStatus),
				waitMs,
				(frame) => readAnyStatus(frame) !== null,
			)
			.then(readAnyStatus, () => null);
		if (reply) sighting = { ...endpoint, kind: 'plc', ...reply };
	}

	const wasReclaimed = loan.reason?.code === 'moduleBusy';
	forget();
	loan.cancel({ code: 'cancelled' });
	return wasReclaimed ? askThroughLink(link, endpoint, cancellation) : sighting;
}
