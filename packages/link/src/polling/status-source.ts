import {
	readDetail,
	readStatus,
	type PlcDetail,
	type PlcStatus,
} from '@plc/fatek';
import type { TimedStatus } from '../station';
import type { Source } from './source';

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

export const statusSource: Source<TimedStatus> = {
	keys,
	async refresh(pass) {
		const reply = await pass.ask(readStatus);
		if (reply.ok) pass.set([[STATUS_KEY, withRoundTrip(reply)]]);
		else pass.fail(keys, reply.error);
	},
	learn(event) {
		if (event.type !== 'switched') return null;
		return event.readBack
			? { values: [[STATUS_KEY, event.readBack]], unsure: [] }
			: { values: [], unsure: keys };
	},
};

export const detailSource: Source<PlcDetail> = {
	keys,
	isOptional: true,
	async refresh(pass) {
		const reply = await pass.ask(readDetail);
		if (reply.ok) pass.set([[STATUS_KEY, reply.value]]);
		else pass.fail(keys, reply.error);
	},
};
