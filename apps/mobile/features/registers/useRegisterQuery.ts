import type { ValueFormat } from '@plc/fatek';
import type { Target } from '@plc/link';
import type { RegisterQuery } from '@plc/records';
import { useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { haptics } from '#/services/haptics';
import { useRuntime } from '#/states/RuntimeProvider';
import { isSameRange, rangeLabel, refsOf, withRecent } from './query';
import { useSavedView } from './useSavedView';

/** The query whose table is shown, the recent ones, and the logged Read. */
export function useRegisterQuery(target: Target) {
	const { readAndLog } = useRuntime();
	const [query, setQuery] = useSavedView('query');
	const [recent, setRecent] = useSavedView('recentQueries');
	const [readCount, setReadCount] = useState(0);

	function show(next: RegisterQuery) {
		// The same addresses keep their identity, so their rows are not drawn again.
		const start = query && isSameRange(next, query) ? query.start : next.start;
		setQuery({ ...next, start });
		setReadCount((count) => count + 1);
	}

	async function send(next: RegisterQuery) {
		const summary = t('registers.summary', { range: rangeLabel(next) });
		if (await readAndLog(target, refsOf(next), summary)) haptics.failure();
	}
	// The table reads for itself too, so quick taps need not queue a Read each.
	const [sendUnlessBusy] = useSingleFlight(send);

	return {
		query,
		recent,
		readCount,
		read(next: RegisterQuery) {
			show(next);
			setRecent(withRecent(recent, next));
			void send(next);
		},
		/** Reads a page or a shortcut, and leaves the shortcuts where they are. */
		jumpTo(next: RegisterQuery) {
			show(next);
			void sendUnlessBusy(next);
		},
		setFormat(format: ValueFormat) {
			if (!query || query.format === format) return;
			setQuery({ ...query, format });
			setRecent(
				recent.map((old) =>
					isSameRange(old, query) ? { ...old, format } : old,
				),
			);
		},
	};
}
