import {
	openRecordStore,
	setPreferences,
	type EditResult,
	type Preferences,
	type RecordProblem,
	type Records,
	type RecordStore,
} from '@plc/records';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { storage } from '#/services/storage';
import { notify } from './notify';

let opened: RecordStore | null = null;

export async function openStoredData(
	onRecords: (records: Records) => void,
): Promise<RecordProblem | null> {
	if (opened) return null;
	const result = await openRecordStore(storage);
	if (!result.ok) return result.error;
	const recordStore = (opened = result.value);
	onRecords(recordStore.records);
	recordStore.subscribe(
		(change) => change.records && onRecords(recordStore.records),
	);
	return null;
}

export function getRecordStore(): RecordStore {
	if (!opened)
		throw new Error('No screen is shown before the stored data is open');
	return opened;
}

export const reasonFor = (result: EditResult) =>
	result.ok ? null : problemText(result.error);

/** Gives the reason if the edit was not stored, for a form to show. */
export async function saveRecords(
	edit: (records: Records) => EditResult,
): Promise<string | null> {
	return reasonFor(await getRecordStore().update(edit));
}

/** For a control with nowhere of its own to show a failure. */
export async function saveOrNotify(
	edit: (records: Records) => EditResult,
): Promise<boolean> {
	const reason = await saveRecords(edit);
	if (reason)
		notify({ tone: 'danger', title: t('common.notSaved'), text: reason });
	return !reason;
}

export const savePreferences = (changes: Partial<Preferences>) =>
	saveOrNotify((records) => setPreferences(records, changes));
