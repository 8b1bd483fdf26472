import { decodeFrame, readReply, readStatus, requestFrame } from '@plc/fatek';
import { sleep, type Cancellation } from '../cancellation';
import type { Link } from '../link';
import type { Endpoint } from '../ports';
import type { Channel } from '../wire/channel';
import { Connection } from '../wire/connection';
import { Priority } from '../wire/queue';

const ACCEPT_MS = 1000;
export const REPLY_MS = 1000;
/** Outlasts one try at the longest timeout that a profile can have. */
const BUSY_WAIT_MS = 11_000;
const BUSY_CHECK_MS = 100;

/** `station` is null after a reply from 00, and `running` after an error digit. */
type Finding =
	| { kind: 'plc'; station: number | null; running: boolean | null }
	| { kind: 'silent' };

export type ScanResult = Endpoint & Finding;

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
	channel: Channel,
	station: number,
	cancellation: Cancellation,
): Promise<Finding | null> {
	const reply = await channel.request({
		station,
		command: readStatus,
		timeoutMs: REPLY_MS,
		priority: Priority.poll,
		cancellation,
	});
	return reply.ok
		? { kind: 'plc', station, running: reply.value.running }
		: null;
}

/** The number comes from the reply, so a late one is still right. */
async function askInTurn(
	connection: Connection,
	questions: readonly Question[],
	onAsk?: (station: number) => void,
): Promise<Finding | null> {
	if (await connection.opening) return null;
	for (const { station, waitMs } of questions) {
		if (connection.endedBy) break;
		onAsk?.(station);
		const reply = await connection
			.send(
				requestFrame(station, readStatus),
				waitMs,
				(frame) => readAnyStatus(frame) !== null,
			)
			.then(readAnyStatus, () => null);
		if (reply) return { kind: 'plc', ...reply };
	}
	return { kind: 'silent' };
}

/**
 * Asks for the status of each station in turn, on one socket, until a PLC answers.
 * Null if the port is shut. The background or a change of network cancels `cancellation`.
 */
export async function probe(
	link: Link,
	endpoint: Endpoint,
	questions: readonly Question[],
	cancellation: Cancellation,
	onAsk?: (station: number) => void,
): Promise<ScanResult | null> {
	const { clock } = link.options;
	const channel = link.channel(endpoint);
	const found = (finding: Finding | null) =>
		finding && { ...endpoint, ...finding };
	const givesUpAt = clock.now() + BUSY_WAIT_MS;

	while (!cancellation.reason && clock.now() < givesUpAt) {
		const scanReservation = channel.reserveForScan();
		if (scanReservation) {
			const connection = new Connection(link.options, endpoint, ACCEPT_MS);
			scanReservation.onCancel((reason) => connection.close(reason));
			const forget = cancellation.onCancel((reason) =>
				scanReservation.cancel(reason),
			);
			const finding = await askInTurn(connection, questions, onAsk);
			const { reason } = scanReservation;
			forget();
			scanReservation.cancel({ code: 'cancelled' });
			if (!reason) return found(finding);
			if (reason.code !== 'moduleBusy') cancellation.cancel(reason);
		} else if (channel.lastStation !== null) {
			return found(
				await askThroughLink(channel, channel.lastStation, cancellation),
			);
		}
		// The app is trying a station that may be the wrong one: wait for a gap.
		await sleep(clock, BUSY_CHECK_MS, cancellation);
	}
	return null;
}
