import type { Sample } from '@plc/link';

export const PLOT_WIDTH = 600;
export const PLOT_HEIGHT = 100;
const MARGIN = 6;
const SHORTEST_SPAN_MS = 10_000;
const LONGEST_SPAN_MS = 60_000;

/** A time in which the value stood still. A gap has no `raw`. */
type Stretch = { from: number; to: number; raw: number | null };

type Times = {
	now: number;
	/** The line ends here, because nothing later is known. */
	lastReadAt: number | undefined;
};

/** Lays samples out as a stepped line, which breaks wherever the value was not known. */
export function layOutPlot(
	samples: readonly Sample[],
	{ now, lastReadAt }: Times,
	toNumber: (raw: number) => number,
) {
	const seenMs = now - (samples[0]?.at ?? now);
	const spanMs = Math.min(LONGEST_SPAN_MS, Math.max(SHORTEST_SPAN_MS, seenMs));
	const start = now - spanMs;
	const stretches = samples
		.map(({ at, value }, index): Stretch => {
			const end = value === null ? now : (lastReadAt ?? at);
			const isNumber = value !== null && Number.isFinite(toNumber(value));
			return {
				from: Math.max(start, at),
				to: samples[index + 1]?.at ?? end,
				raw: isNumber ? value : null,
			};
		})
		.filter(({ to }) => to >= start);

	const values = stretches.flatMap(({ raw }) => raw ?? []);
	values.sort((one, other) => toNumber(one) - toNumber(other));
	const [lowest, highest] = [values[0], values.at(-1)];
	const low = toNumber(lowest ?? 0);
	const range = toNumber(highest ?? 0) - low;
	const x = (at: number) => Math.round(((at - start) / spanMs) * PLOT_WIDTH);
	const y = (raw: number) => {
		const share = range ? (toNumber(raw) - low) / range : 0.5;
		return Math.round(MARGIN + (1 - share) * (PLOT_HEIGHT - 2 * MARGIN));
	};

	let line = '';
	let gaps = '';
	let isJoined = false;
	for (const { from, to, raw } of stretches) {
		if (raw === null)
			gaps += `M${x(from)} 0H${x(to)}V${PLOT_HEIGHT}H${x(from)}Z`;
		else line += `${isJoined ? 'V' : `M${x(from)} `}${y(raw)}H${x(to)}`;
		isJoined = raw !== null;
	}
	return { line, gaps, lowest, highest, seconds: Math.round(spanMs / 1000) };
}
