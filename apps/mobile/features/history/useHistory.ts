import type { History } from '@plc/records';
import { useEffect, useState } from 'react';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';

/** How many entries the screen opens with, and adds as its end comes near. */
export const ENTRIES_PER_PAGE = 50;
const SCREEN_OPENS_MS = 500;

/**
 * Follows History while it is in view: 10,000 entries are too many for the store.
 * It opens with the newest. The rest are read when `needsAll`, or else once the
 * screen has opened, because the Profile filter offers names from them.
 */
export function useHistory(needsAll: boolean): History | null {
	const { getRecordStore, clock } = useRuntime();
	const isInView = useIsInView();
	const [history, setHistory] = useState<History | null>(null);
	const [hasOpened, setHasOpened] = useState(false);
	const hasOlder = !!history?.older;
	const newest = needsAll || hasOpened ? undefined : ENTRIES_PER_PAGE;

	useEffect(() => {
		if (hasOlder) return clock.after(SCREEN_OPENS_MS, () => setHasOpened(true));
	}, [clock, hasOlder]);

	useEffect(() => {
		if (!isInView) return;
		const recordStore = getRecordStore();
		const load = () => void recordStore.loadHistory(newest).then(setHistory);
		load();
		return recordStore.subscribe((change) => change.history && load());
	}, [getRecordStore, isInView, newest]);
	return history;
}
