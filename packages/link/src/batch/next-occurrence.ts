import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

const minuteOfDay = (date: Date) => date.getHours() * 60 + date.getMinutes();
const minutesAhead = (from: number, to: number) =>
	(to - from + minutesInDay) % minutesInDay;

/**
 * When the local clock next shows `time` (HH:mm), or jumps past it. Null if
 * that is over 24 hours away, as it can be on the day that clocks go back.
 */
export function nextOccurrence(time: string, from: number): number | null {
	const wanted = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
	// Walking the minutes, since setting a local time picks only one of a repeated hour.
	let moment = new Date(from - (from % millisecondsInMinute));
	for (let step = 0; step < minutesInDay; step++) {
		const shown = minuteOfDay(moment);
		moment = addMinutes(moment, 1);
		const moved = minutesAhead(shown, minuteOfDay(moment));
		const needed = minutesAhead(shown, wanted);
		const wentForward = moved < minutesInDay / 2;
		if (needed === moved || (wentForward && needed > 0 && needed < moved))
			return moment.getTime();
	}
	return null;
}
