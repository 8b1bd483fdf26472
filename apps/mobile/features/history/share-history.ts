import { lightFormat } from 'date-fns/lightFormat';
import { t } from '#/i18n';
import { shareTextFile } from '#/services/files';
import type { Runtime } from '#/states/runtime';
import { historyText } from './entry-text';
import { filterEntries, type HistoryFilter } from './history-filter';

/** Hands every entry that the filter lets through to another app, as a text file. */
export async function shareHistory(
	{ getRecordStore, clock, notify }: Runtime,
	filter: HistoryFilter,
): Promise<void> {
	const recordStore = getRecordStore();
	const { entries } = await recordStore.loadHistory();
	const now = clock.wallTime();
	await shareTextFile(
		`plc-console-history-${lightFormat(now, 'yyyy-MM-dd-HHmm')}.txt`,
		historyText(
			filterEntries(entries, filter, recordStore.records.profiles),
			now,
		),
		'text/plain',
	).catch(({ message }: Error) =>
		notify({ tone: 'danger', title: t('history.shareFailed'), text: message }),
	);
}
