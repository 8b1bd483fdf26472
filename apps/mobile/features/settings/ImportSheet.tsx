import { previewImport, type ImportMode } from '@plc/records';
import { useMemo, useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { countLines, warningLines } from '#/i18n/import-text';
import { problemText } from '#/i18n/problem-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { EqualColumns } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';
import { importBackup, type PendingImport } from './backup-actions';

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
	const [error, setError] = useState<string | null>(null);
	const [apply, isBusy] = useSingleFlight(async (mode: ImportMode) => {
		const reason = await importBackup(runtime, file, mode);
		if (reason) return setError(reason);
		runtime.notify({ tone: 'ok', title: t('backup.imported') });
		onClose();
	});
	return (
		<Sheet
			title={t('backup.previewTitle')}
			onClose={onClose}
			feedback={
				error && (
					<Callout tone="danger" title={t('backup.refused')} text={error} />
				)
			}
			footer={
				<>
					<EqualColumns>
						<Button
							look="danger"
							label={t('backup.replace')}
							disabled={!replaced.ok || isBusy}
							onPress={() => apply('replace')}
						/>
						<Button
							look="main"
							label={t('backup.merge')}
							disabled={!merged.ok || isBusy}
							onPress={() => apply('merge')}
						/>
					</EqualColumns>
					<Button label={t('common.cancel')} busy={isBusy} onPress={onClose} />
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
