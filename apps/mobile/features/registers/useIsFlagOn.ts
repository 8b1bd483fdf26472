import { readingKey, type RegisterRef, type StationAddress } from '@plc/fatek';
import { useReadings } from '#/states/readings';

/** Whether a point is forced, or a timer or counter is done. False while that is not known. */
export function useIsFlagOn(
	target: StationAddress,
	ref: RegisterRef,
	flag: 'forced' | 'done',
): boolean {
	const key = readingKey(ref, flag);
	return !!useReadings(target, key, (readings) => {
		const reading = readings.get(key);
		return !!reading && reading.state !== 'failed' && reading.value === 1;
	});
}
