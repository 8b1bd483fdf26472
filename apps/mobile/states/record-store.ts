import {
	openRecordStore,
	setPreferences,
	type EditResult,
	type KeyValueStore,
	type Preferences,
	type RecordProblem,
	type Records,
	type RecordStore,
} from '@plc/records';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import type { Notifier } from './notify';

type Edit = (records: Records) => EditResult;

export const reasonFor = (result: EditResult) =>
	result.ok ? null : problemText(result.error);

/** Opens the stored records, and saves edits to them. */
export type RecordAccess = ReturnType<typeof createRecordAccess>;

export function createRecordAccess(
	storage: KeyValueStore,
	{ notify }: Notifier,
	onRecords: (records: Records) => void,
) {
	let opened: RecordStore | null = null;

	async function openRecords(): Promise<RecordProblem | null> {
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

	function getRecordStore(): RecordStore {
		if (!opened)
			throw new Error('No screen is shown before the stored data is open');
		return opened;
	}

	/** Gives the reason if the edit was not stored, for a form to show. */
	async function saveRecords(edit: Edit): Promise<string | null> {
		return reasonFor(await getRecordStore().update(edit));
	}

	/** For a control with nowhere of its own to show a failure. */
	async function saveOrNotify(edit: Edit): Promise<boolean> {
		const reason = await saveRecords(edit);
		if (reason)
			notify({ tone: 'danger', title: t('common.notSaved'), text: reason });
		return !reason;
	}

	const savePreferences = (changes: Partial<Preferences>) =>
		saveOrNotify((records) => setPreferences(records, changes));

	return {
		openRecords,
		getRecordStore,
		saveRecords,
		saveOrNotify,
		savePreferences,
	};
}
