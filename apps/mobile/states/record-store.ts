import {
	openRecordStore,
	setPreferences,
	type Damage,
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

	function adopt(recordStore: RecordStore) {
		opened = recordStore;
		onRecords(recordStore.records);
		recordStore.subscribe(
			(change) => change.records && onRecords(recordStore.records),
		);
		return null;
	}

	/** Gives what is in the way, or null once the records are open. */
	async function openRecords(): Promise<RecordProblem | Damage | null> {
		if (opened) return null;
		const result = await openRecordStore(storage);
		return result.ok ? adopt(result.value) : result.error;
	}

	/** Opens what `damage` left. Gives the reason if that could not be stored. */
	async function recoverRecords(damage: Damage): Promise<string | null> {
		const result = await damage.recover(t('dataLoss.recovered'), new Date());
		return result.ok ? adopt(result.value) : problemText(result.error);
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
		recoverRecords,
		getRecordStore,
		saveRecords,
		saveOrNotify,
		savePreferences,
	};
}
