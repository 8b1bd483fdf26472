import type { Clock } from '@plc/link';
import { clock as deviceClock } from '#/services/clock';

const pending = new Set<() => void>();

/** Controls and modals time themselves by the device's clock, which this replaces. */
export function timeControlsBy(clock: Clock): void {
	// A sheet that the last test closed would otherwise hold back this one's.
	for (const fire of [...pending]) fire();
	jest.spyOn(deviceClock, 'after').mockImplementation((ms, callback) => {
		const fire = () => pending.delete(fire) && callback();
		pending.add(fire);
		clock.after(ms, fire);
		return () => void pending.delete(fire);
	});
}
