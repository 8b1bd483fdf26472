import { plcKey, readingKey, type Aspect, type RegisterRef } from '@plc/fatek';
import {
	detailSource,
	statusSource,
	ValueSource,
	type Poller,
	type Target,
} from '@plc/link';
import { useEffect, useRef } from 'react';
import { useLatest } from '#/hooks/useLatest';
import { useIsInView } from './in-view';
import { useRuntime } from './RuntimeProvider';

/** What to read from one PLC. Without a target, or with no addresses, nothing is read. */
export type Poll = {
	target: Target | null | undefined;
	reads: readonly RegisterRef[] | 'status' | 'detail';
	aspect?: Aspect;
};

/** Differs whenever the pollers must be opened anew. */
const signatureOf = ({ target, reads, aspect }: Poll) =>
	target && [
		plcKey(target),
		target.name,
		target.timeoutMs,
		target.retries,
		typeof reads === 'string'
			? reads
			: reads.map((ref) => readingKey(ref, aspect)),
	];

function sourceOf({ reads, aspect }: Poll) {
	if (reads === 'status') return statusSource;
	return reads === 'detail' ? detailSource : new ValueSource(reads, aspect);
}

/**
 * Reads these addresses, this often, while the screen is in view; `useReading`
 * shows them. A null period reads once each time the screen comes into view.
 * While paused, the readings are kept but not refreshed. Nothing needs memoising.
 */
export function usePolling(
	polls: readonly Poll[],
	periodMs: number | null,
	{ isPaused = false } = {},
) {
	const { link } = useRuntime();
	const isActive = useIsInView() && !isPaused;
	const signature = JSON.stringify(polls.map(signatureOf));
	const latest = useLatest(polls);
	const pollers = useRef<Poller[]>([]);

	useEffect(() => {
		const old = pollers.current;
		pollers.current = latest.current.flatMap((poll) =>
			poll.target && poll.reads.length > 0
				? link.poll(poll.target, sourceOf(poll), periodMs)
				: [],
		);
		// Closed last, because the link drops a reading that no poller holds.
		for (const poller of old) poller.close();
	}, [link, latest, signature, periodMs]);

	useEffect(() => {
		if (!isActive) return;
		const resumed = pollers.current;
		for (const poller of resumed) poller.resume();
		return () => resumed.forEach((poller) => poller.pause());
	}, [link, signature, periodMs, isActive]);

	useEffect(
		() => () => pollers.current.splice(0).forEach((poller) => poller.close()),
		[],
	);

	return {
		/** The first poll's latest time between refreshes. Show it with `useSampled`. */
		refreshMs: () => pollers.current[0]?.refreshMs ?? null,
	};
}
