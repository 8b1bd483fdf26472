import {
	planRead,
	readStatus,
	succeed,
	type ReadExchange,
	type Result,
} from '@plc/fatek';
import type { Failure } from '../failure';
import { withRoundTrip } from '../polling/status-source';
import type { Station, StationEvent } from '../station';
import type { Target } from '../targets';
import type { RequestOptions } from '../wire/channel';
import type { Change } from './change';

/** Reads what a change is about, and words the result as news for the PLC's feeds. */
export async function readCurrent(
	station: Station,
	target: Target,
	change: Change,
	options: RequestOptions,
): Promise<{ reading: Result<number, Failure>; news: StationEvent }> {
	if (change.kind !== 'write') {
		const reply = await station.read(target, readStatus, options);
		return {
			reading: reply.ok ? succeed(Number(reply.value.running)) : reply,
			news: {
				type: 'switched',
				readBack: reply.ok ? withRoundTrip(reply) : null,
			},
		};
	}
	const [{ command }] = planRead([change.ref], { exact: true }) as [
		ReadExchange,
	];
	const reply = await station.read(target, command, options);
	const reading = reply.ok ? succeed(reply.value[0] as number) : reply;
	return {
		reading,
		news: {
			type: 'written',
			ref: change.ref,
			readBack: reading.ok ? reading.value : null,
		},
	};
}
