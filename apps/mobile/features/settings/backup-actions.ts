import { fail, succeed, type Result } from '@plc/fatek';
import {
	BACKUP_TOO_LARGE,
	MAX_BACKUP_BYTES,
	readBackup,
	writeBackup,
	type Backup,
	type BackupFile,
	type ImportMode,
} from '@plc/records';
import { format } from 'date-fns/format';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { pickTextFile, shareTextFile } from '#/services/files';
import { notify } from '#/states/notify';
import { isBatchRunning } from '#/states/selectors';
import { store } from '#/states/store';
import { getRecordStore, reasonFor } from '#/states/record-store';

export type PendingImport = { own: Backup; file: BackupFile };

const duringRun = () =>
	isBatchRunning(store.getState()) ? t('backup.duringRun') : null;

export async function exportBackup(): Promise<void> {
	const { entries, unreadable } = await getRecordStore().loadHistory();
	const now = new Date();
	const { text, historyLeftOut } = writeBackup(
		{ records: getRecordStore().records, history: entries },
		now,
	);
	try {
		await shareTextFile(
			`plc-console-${format(now, 'yyyy-MM-dd-HHmm')}.json`,
			text,
			'application/json',
		);
	} catch (error) {
		notify({
			tone: 'danger',
			title: t('backup.exportFailed'),
			text: (error as Error).message,
		});
		return;
	}
	const leftOut = unreadable + historyLeftOut;
	if (leftOut > 0)
		notify({
			tone: 'warning',
			title: t('backup.leftOutTitle'),
			text: t('backup.leftOut', { entries: leftOut }),
		});
}

/** Picks and checks a file, changing nothing. The value is null if the user cancelled. */
export async function pickBackup(): Promise<
	Result<PendingImport | null, string>
> {
	const refusal = duringRun();
	if (refusal) return fail(refusal);
	try {
		const picked = await pickTextFile(MAX_BACKUP_BYTES);
		if (picked.kind === 'cancelled') return succeed(null);
		if (picked.kind === 'notUtf8')
			return fail(problemText({ code: 'backupNotUtf8' }));
		const file =
			picked.kind === 'tooLarge'
				? fail(BACKUP_TOO_LARGE)
				: readBackup(picked.text);
		if (!file.ok) return fail(problemText(file.error));
		const { entries } = await getRecordStore().loadHistory();
		return succeed({
			own: { records: getRecordStore().records, history: entries },
			file: file.value,
		});
	} catch (error) {
		return fail(t('backup.unreadable', { message: (error as Error).message }));
	}
}

/** Gives the reason if nothing was imported. */
export const importBackup = async (file: Backup, mode: ImportMode) =>
	duringRun() ?? reasonFor(await getRecordStore().importBackup(file, mode));
