import { Cancellation } from '../cancellation';
import type { Station } from '../station';
import type { FixedTarget, Targets } from '../targets';

/** The user's say-so for one change or run. It is cancelled when it no longer holds. */
export type Mandate = { cancellation: Cancellation; close(): void };

export function openMandate(
	station: Station,
	targets: Targets,
	target: FixedTarget,
	yieldsToStop: boolean,
): Mandate {
	const cancellation = new Cancellation();
	const review = () => {
		const reason = targets.lapse(target) ?? station.halted;
		if (reason) cancellation.cancel(reason);
	};
	review();
	const close = station.listen((event) => {
		if (event.type === 'halt' || event.type === 'targetsChanged') review();
		if (event.type === 'manualStop' && yieldsToStop)
			cancellation.cancel({ code: 'stoppedByUser' });
	});
	return { cancellation, close };
}
