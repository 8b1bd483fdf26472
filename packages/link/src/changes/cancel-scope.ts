import { Cancellation } from '../cancellation';
import type { Station } from '../station';
import type { PinnedTarget, Targets } from '../targets';

/** The life of one change or batch run. It is cancelled when what the user confirmed no longer holds. */
export type CancelScope = { cancellation: Cancellation; close(): void };

export function openCancelScope(
	station: Station,
	targets: Targets,
	target: PinnedTarget,
	yieldsToStop: boolean,
): CancelScope {
	const cancellation = new Cancellation();
	const review = () => {
		const reason = targets.invalidReason(target) ?? station.halted;
		if (reason) cancellation.cancel(reason);
	};
	review();
	const close = station.events.add((event) => {
		if (event.type === 'halt' || event.type === 'targetsChanged') review();
		if (event.type === 'manualStop' && yieldsToStop)
			cancellation.cancel({ code: 'stoppedByUser' });
	});
	return { cancellation, close };
}
