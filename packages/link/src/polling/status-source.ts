import {
	readDetail,
	readStatus,
	type PlcDetail,
	type PlcStatus,
} from '@plc/fatek';
import type { TimedStatus } from '../station';
import type { PollSource } from './poll-source';

/** The key of the one reading in a status or detail feed. */
export const STATUS_KEY = 'status';

const keys = [STATUS_KEY];

export const withRoundTrip = ({
	value,
	latencyMs,
}: {
	value: PlcStatus;
	latencyMs: number;
}): TimedStatus => ({
	...value,
	roundTripMs: Math.round(latencyMs),
});

export const statusSource: PollSource<TimedStatus> = {
	keys,
	async refresh(pass) {
		const reply = await pass.ask(readStatus);
		if (reply.ok) pass.set([[STATUS_KEY, withRoundTrip(reply)]]);
		else pass.fail(keys, reply.error);
	},
	applyWrite(event) {
		if (event.type !== 'switched') return null;
		return event.readBack
			? { values: [[STATUS_KEY, event.readBack]], unsure: [] }
			: { values: [], unsure: keys };
	},
};

export const detailSource: PollSource<PlcDetail> = {
	keys,
	isOptional: true,
	async refresh(pass) {
		const reply = await pass.ask(readDetail);
		if (reply.ok) pass.set([[STATUS_KEY, reply.value]]);
		else pass.fail(keys, reply.error);
	},
};
