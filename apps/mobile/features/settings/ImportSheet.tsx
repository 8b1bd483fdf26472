import { previewImport, type ImportMode } from '@plc/records';
import { useMemo, useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { countLines, warningLines } from '#/i18n/import-text';
import { problemText } from '#/i18n/problem-text';
import { reasonFor } from '#/states/record-store';
import { useRuntime } from '#/states/RuntimeProvider';
import { isBatchRunning, useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { EqualColumns } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';
import type { PendingImport } from './backup-actions';
import { Working } from './Working';

function Preview({
	title,
	preview,
}: {
	title: string;
	preview: ReturnType<typeof previewImport>;
}) {
	if (!preview.ok)
		return (
			<Callout tone="danger" title={title} text={problemText(preview.error)} />
		);
	return (
		<Card>
			<ThemedText kind="action" tone="accent">
				{title}
			</ThemedText>
			{countLines(preview.value).map((line) => (
				<ThemedText key={line}>{line}</ThemedText>
			))}
			{warningLines(preview.value).map((line, index) => (
				<ThemedText key={index} tone="warning">
					{line}
				</ThemedText>
			))}
		</Card>
	);
}

export function ImportSheet({
	own,
	file,
	onClose,
}: PendingImport & { onClose(): void }) {
	const runtime = useRuntime();
	const merged = useMemo(() => previewImport(own, file, 'merge'), [own, file]);
	const replaced = useMemo(
		() => previewImport(own, file, 'replace'),
		[own, file],
	);
	const [saveError, setSaveError] = useState<string | null>(null);
	const isRunning = useConsoleState(isBatchRunning);
	const error = isRunning ? t('backup.duringRun') : saveError;
	const [apply, isBusy] = useSingleFlight(async (mode: ImportMode) => {
		const reason = reasonFor(
			await runtime.getRecordStore().importBackup(file, mode),
		);
		if (reason) return setSaveError(reason);
		runtime.notify({ tone: 'ok', title: t('backup.imported') });
		onClose();
	});
	return (
		<Sheet
			title={t('backup.previewTitle')}
			onClose={onClose}
			feedback={
				isBusy ? (
					<Working text={t('backup.importing')} />
				) : (
					error && (
						<Callout tone="danger" title={t('backup.refused')} text={error} />
					)
				)
			}
			footer={
				<>
					<EqualColumns>
						<Button
							look="danger"
							label={t('backup.replace')}
							disabled={!replaced.ok || isBusy || isRunning}
							onPress={() => apply('replace')}
						/>
						<Button
							look="main"
							label={t('backup.merge')}
							disabled={!merged.ok || isBusy || isRunning}
							onPress={() => apply('merge')}
						/>
					</EqualColumns>
					<Button
						label={t('common.cancel')}
						disabled={isBusy}
						onPress={onClose}
					/>
				</>
			}
		>
			{file.unknownFields.length > 0 && (
				<Callout
					tone="warning"
					title={t('backup.unknownTitle')}
					text={t('backup.unknown', { fields: file.unknownFields.join(', ') })}
				/>
			)}
			<Preview title={t('backup.ifMerge')} preview={merged} />
			<Preview title={t('backup.ifReplace')} preview={replaced} />
		</Sheet>
	);
}
