import type { Clock } from '@plc/link';
import type { Counters } from './counters';
import type { Exchange } from './exchange';
import type { PlcPlace } from './faulty-module';

/** A value that nothing refreshes turns stale after 10 s. The rest is for a slow reply. */
const LONGEST_LIFE_MS = 15_000;

/** Holds each value that the link gives out against what the PLC answered to the link's own requests. */
export class ValueChecker {
	constructor(
		private readonly clock: Clock,
		private readonly counters: Counters,
	) {}

	/** A reading that has just changed must come from the socket in use: anything older is a leftover. */
	checkShown(place: PlcPlace, key: string, value: number): void {
		const { socketsOpened } = place.module.module;
		this.check(place, key, value, ({ socket }) => socket === socketsOpened);
	}

	/** The result of a read that began at `since`. It may repeat what `shown` has already passed. */
	checkResult(
		place: PlcPlace,
		key: string,
		value: number,
		since: number,
		shown: readonly number[],
	): void {
		if (shown.includes(value)) return;
		// A slow read can outlast the log of the latest requests.
		const givenAt =
			place.module.plcAt(place.station)?.givenAt(key, value) ?? -Infinity;
		if (givenAt >= since) this.counters.valuesChecked++;
		else this.check(place, key, value, ({ sentAt }) => sentAt >= since);
	}

	/** Any client's status reply is true, so it need only be recent: no older than the request before. */
	checkStatus({ module, station }: PlcPlace, running: boolean): void {
		const plc = module.plcAt(station);
		const reads =
			plc
				?.readsOf('40')
				.filter(({ fittingFrames }) => fittingFrames.length > 0) ?? [];
		const recent = reads
			.slice(-2)
			.filter(({ socket }) => socket === reads.at(-1)?.socket);
		const since = recent[0]?.sentAt ?? Infinity;
		this.counters.valuesChecked++;
		if (
			plc
				?.statesBetween(since, Infinity)
				.some((state) => state.running === running)
		)
			return;
		module.countViolation(
			'wrongValue',
			`station ${station} running: ${running}`,
			module.causeIn(recent),
		);
	}

	checkStillLive(
		{ module, station }: PlcPlace,
		key: string,
		value: number,
	): void {
		const givenAt = module.plcAt(station)?.givenAt(key, value) ?? -Infinity;
		if (this.clock.now() - givenAt > LONGEST_LIFE_MS)
			module.countViolation(
				'outdatedValue',
				`station ${station} ${key} = ${value}, given at ${givenAt}`,
			);
	}

	private check(
		{ module, station }: PlcPlace,
		key: string,
		value: number,
		isRecent: (read: Exchange) => boolean,
	): void {
		const plc = module.plcAt(station);
		const reads = plc?.readsOf(key).filter(isRecent) ?? [];
		this.counters.valuesChecked++;
		if (reads.some(({ values }) => values.get(key) === value)) return;
		module.countViolation(
			'wrongValue',
			`station ${station} ${key} = ${value.toString(16)}`,
			module.causeIn(reads),
		);
		// It is counted once, and not again for staying on screen.
		plc?.logGiven(key, value);
	}
}
