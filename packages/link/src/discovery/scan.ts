import type { Cancellation } from '../cancellation';
import type { Link } from '../link';
import type { Endpoint } from '../ports';
import { probe, REPLY_MS, type ScanResult } from './probe';
import { hostsOf, type Subnet } from './subnet';

const PARALLEL_PROBES = 16;
const ALL_STATIONS = 0;
export const LAST_STATION = 254;
const SWEEP_STEP_MS = 100;

/** Calls `onProbed` once for each host, with what was found there. */
export async function scanSubnet(
	link: Link,
	{ subnet, port }: { subnet: Subnet; port: number },
	cancellation: Cancellation,
	onProbed: (scanResult: ScanResult | null) => void,
): Promise<void> {
	const hosts = hostsOf(subnet);
	const questions = [1, ALL_STATIONS].map((station) => ({
		station,
		waitMs: REPLY_MS,
	}));
	const work = async () => {
		for (
			let host = hosts.shift();
			host && !cancellation.reason;
			host = hosts.shift()
		) {
			const scanResult = await probe(
				link,
				{ host, port },
				questions,
				cancellation,
			);
			if (!cancellation.reason) onProbed(scanResult);
		}
	};
	await Promise.all(Array.from({ length: PARALLEL_PROBES }, work));
}

/** Sweeps stations 2 to 254 of a host that is open but silent. */
export function findStation(
	link: Link,
	{ host, port }: Endpoint,
	cancellation: Cancellation,
	onAsk: (station: number) => void,
): Promise<ScanResult | null> {
	const questions = Array.from({ length: LAST_STATION - 1 }, (_, index) => {
		const station = index + 2;
		return {
			station,
			waitMs: station === LAST_STATION ? REPLY_MS : SWEEP_STEP_MS,
		};
	});
	return probe(link, { host, port }, questions, cancellation, onAsk);
}
