import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sleep, type Cancellation } from '../cancellation';
import type { Clock } from '../ports';
import { readValues } from '../reading/read-values';
import { nextOccurrence } from './next-occurrence';
import type { PlcMonitor } from './plc-monitor';
import {
	isMet,
	type Condition,
	type RunFailure,
	type StepReport,
} from './steps';

const CONDITION_POLL_MS = 500;
const WALL_CLOCK_CHECK_MS = 1000;
/** One reply can be corrupt and still keep its LRC. */
const READS_TO_PASS = 2;

export type WaitContext = {
	clock: Clock;
	cancellation: Cancellation;
	monitor: PlcMonitor;
	report(change: Partial<StepReport>): void;
};

/** Null lets the run go on. */
type Ending = Promise<RunFailure | null>;

const failIfLate = (lateMs: number): RunFailure | null =>
	lateMs > millisecondsInMinute ? { code: 'waitLate' } : null;

export async function delay(
	{ clock, cancellation, report }: WaitContext,
	ms: number,
): Ending {
	const endsAt = clock.now() + ms;
	report({ until: clock.wallTime() + ms });
	await sleep(clock, ms, cancellation);
	return cancellation.reason ?? failIfLate(clock.now() - endsAt);
}

export async function waitUntil(
	{ clock, cancellation, report }: WaitContext,
	time: string,
): Ending {
	const until = nextOccurrence(time, clock.wallTime());
	if (until === null) return { code: 'waitTooLong' };
	report({ until });
	// In short sleeps, because the device's clock can be set meanwhile.
	while (!cancellation.reason) {
		const leftMs = until - clock.wallTime();
		if (leftMs <= 0) return failIfLate(-leftMs);
		if (leftMs > millisecondsInDay) return { code: 'waitTooLong' };
		await sleep(clock, Math.min(leftMs, WALL_CLOCK_CHECK_MS), cancellation);
	}
	return cancellation.reason;
}

export function waitFor(
	{ clock, cancellation, monitor, report }: WaitContext,
	condition: Condition,
): Ending {
	report({ until: clock.wallTime() + condition.timeoutMs });
	let end: (failure: RunFailure | null) => void;
	const ended: Ending = new Promise((resolve) => (end = resolve));
	const stopTimer = clock.after(condition.timeoutMs, () =>
		end({ code: 'conditionTimeout' }),
	);
	const stopListening = cancellation.onCancel((reason) => end(reason));
	return monitor
		.poll(
			async (station, target, options) => {
				for (let read = 0; read < READS_TO_PASS; read++) {
					const values = await readValues(
						station,
						target,
						[condition.ref],
						options,
					);
					if (options.cancellation?.reason) return;
					// The wait outlasts an outage, but not an address that cannot be read.
					if (!values.ok)
						return (
							(values.error.code === 'plcError' || 'address' in values.error) &&
							end(values.error)
						);
					const raw = values.value[0] as number;
					report({ raw });
					if (!isMet(condition, raw)) return;
				}
				end(null);
			},
			CONDITION_POLL_MS,
			ended,
		)
		.finally(() => {
			stopTimer();
			stopListening();
		});
}
