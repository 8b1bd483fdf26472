import { fail, succeed, type Result } from '@plc/fatek';
import {
	BACKUP_TOO_LARGE,
	MAX_BACKUP_BYTES,
	readBackup,
	writeBackup,
	type Backup,
	type BackupFile,
} from '@plc/records';
import { format } from 'date-fns/format';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { pickTextFile, shareTextFile } from '#/services/files';
import type { Runtime } from '#/states/runtime';

export type PendingImport = { own: Backup; file: BackupFile };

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
export async function pickBackup({
	getRecordStore,
}: Runtime): Promise<Result<PendingImport | null, string>> {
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
