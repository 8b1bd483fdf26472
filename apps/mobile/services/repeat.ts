import type { Clock } from '@plc/link';

/** Calls back every `ms`, until the returned function is called. */
export function repeat(clock: Clock, ms: number, callback: () => void) {
	function tick() {
		cancel = clock.after(ms, tick);
		callback();
	}
	let cancel = clock.after(ms, tick);
	return () => cancel();
}
