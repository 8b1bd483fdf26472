import type { Reading, Source, Target } from '@plc/link';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { FeedGroup, type FeedId, type FeedSpec } from './feed-group';
import { useConsoleState } from './selectors';
import type { ConsoleState } from './store';

/** Feeds that read only when told to, and close with the component. */
export function useFeedGroup<T>(): FeedGroup<T> {
	const [group] = useState(() => new FeedGroup<T>());
	useEffect(() => () => group.clear(), [group]);
	return group;
}

/** Reads on focus and then every `periodSec`, if that is not 0. `specs` must be memoised. */
export function useLiveFeeds<T>(
	specs: readonly FeedSpec<T>[],
	periodSec: number,
): FeedGroup<T> {
	const group = useFeedGroup<T>();
	const isFocused = useIsFocused();
	useEffect(
		() => group.follow(specs, periodSec * 1000 || null),
		[group, specs, periodSec],
	);
	useEffect(() => group.setActive(isFocused), [group, isFocused]);
	return group;
}

export function useLiveFeed<T>(
	target: Target,
	source: Source<T>,
	periodSec: number,
): FeedId<T> {
	const specs = useMemo(() => [{ target, source }], [target, source]);
	return useLiveFeeds(specs, periodSec).idFor(target);
}

export const readingIn = <T>(
	state: ConsoleState,
	feed: FeedId<T>,
	key: string,
) => state.feeds[feed]?.readings.get(key) as Reading<T> | undefined;

export const useReading = <T>(feed: FeedId<T>, key: string) =>
	useConsoleState((state) => readingIn(state, feed, key));
