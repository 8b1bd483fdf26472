import type { Clock } from '@plc/link';

export const clock: Clock = {
	now: () => performance.now(),
	wallTime: () => Date.now(),
	after(ms, callback) {
		const timer = setTimeout(callback, ms);
		return () => clearTimeout(timer);
	},
};
