import type { Reading, PollSource, Target } from '@plc/link';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { PollerGroup, type PollerId, type PollerSpec } from './poller-group';
import { useConsoleState } from './selectors';
import type { ConsoleState } from './store';

/** Feeds that read only when told to, and close with the component. */
export function usePollerGroup<T>(): PollerGroup<T> {
	const [group] = useState(() => new PollerGroup<T>());
	useEffect(() => () => group.clear(), [group]);
	return group;
}

/** Reads on focus and then every `periodSec`, if that is not 0. `specs` must be memoised. */
export function usePollers<T>(
	specs: readonly PollerSpec<T>[],
	periodSec: number,
): PollerGroup<T> {
	const group = usePollerGroup<T>();
	const isFocused = useIsFocused();
	useEffect(
		() => group.follow(specs, periodSec * 1000 || null),
		[group, specs, periodSec],
	);
	useEffect(() => group.setActive(isFocused), [group, isFocused]);
	return group;
}

export function usePoller<T>(
	target: Target,
	source: PollSource<T>,
	periodSec: number,
): PollerId<T> {
	const specs = useMemo(() => [{ target, source }], [target, source]);
	return usePollers(specs, periodSec).idFor(target);
}

export const readingIn = <T>(
	state: ConsoleState,
	poller: PollerId<T>,
	key: string,
) => state.pollers[poller]?.readings.get(key) as Reading<T> | undefined;

export const useReading = <T>(poller: PollerId<T>, key: string) =>
	useConsoleState((state) => readingIn(state, poller, key));
