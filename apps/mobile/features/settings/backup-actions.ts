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
import { reasonFor } from '#/states/record-store';
import type { Runtime } from '#/states/runtime';
import { isBatchRunning } from '#/states/selectors';

export type PendingImport = { own: Backup; file: BackupFile };

const duringRun = ({ store }: Runtime) =>
	isBatchRunning(store.getState()) ? t('backup.duringRun') : null;

export async function exportBackup({
	getRecordStore,
	notify,
}: Runtime): Promise<void> {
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
export async function pickBackup(
	runtime: Runtime,
): Promise<Result<PendingImport | null, string>> {
	const { getRecordStore } = runtime;
	const refusal = duringRun(runtime);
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
export const importBackup = async (
	runtime: Runtime,
	file: Backup,
	mode: ImportMode,
) =>
	duringRun(runtime) ??
	reasonFor(await runtime.getRecordStore().importBackup(file, mode));
