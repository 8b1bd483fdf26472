import {
	checkRecord,
	LIMITS,
	preferencesSchema,
	setPreferences,
	type Preferences,
} from '@plc/records';
import { useState } from 'react';
import { EditorSheet } from '#/features/editing/EditorSheet';
import { useRecordForm } from '#/features/editing/useRecordForm';
import { FORMAT_OPTIONS } from '#/features/plc/select-options';
import { SafetyPoints } from '#/features/shell/SafetyNotice';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { rangeText } from '#/i18n/problem-text';
import {
	isBatchRunning,
	useCollection,
	useConsoleState,
} from '#/states/selectors';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Select } from '#/ui/Select';
import { FormText } from '#/ui/FormControls';
import { Heading } from '#/ui/Heading';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';
import { Sheet } from '#/ui/Sheet';
import { Toggle } from '#/ui/Toggle';
import { exportBackup, pickBackup } from './backup-actions';
import { ImportSheet } from './ImportSheet';
import { Working } from './Working';

function RetentionEditor({
	preferences,
	onClose,
}: {
	preferences: Preferences;
	onClose(): void;
}) {
	const { saveRecords } = useRuntime();
	const form = useRecordForm({
		initial: { historyMax: String(preferences.historyMax) },
		check: (typed) =>
			checkRecord(preferencesSchema, { ...preferences, ...typed }),
		save: ({ historyMax }) =>
			saveRecords((records) => setPreferences(records, { historyMax })),
		onSaved: onClose,
	});
	return (
		<EditorSheet title={t('settings.retention')} form={form} onClose={onClose}>
			<FormText
				control={form.control}
				name="historyMax"
				label={t('settings.entries')}
				hint={t('settings.entriesHint', {
					range: rangeText(LIMITS.historyMax),
				})}
				keypad="digits"
			/>
		</EditorSheet>
	);
}

export default function SettingsScreen() {
	const runtime = useRuntime();
	const { savePreferences } = runtime;
	const preferences = useCollection('preferences');
	const [sheet, setSheet] = useState<'retention' | 'safety' | null>(null);
	const [picked, setPicked] = useState<Awaited<
		ReturnType<typeof pickBackup>
	> | null>(null);
	const isRunning = useConsoleState(isBatchRunning);
	const [isRefused, setIsRefused] = useState(false);
	if (isRefused && !isRunning) setIsRefused(false);
	const error = isRefused
		? t('backup.duringRun')
		: picked?.ok === false && picked.error;
	const [pick, isPicking] = useSingleFlight(async () => {
		setPicked(null);
		setPicked(await pickBackup(runtime));
	});
	const [share, isSharing] = useSingleFlight(() => exportBackup(runtime));
	const close = () => setSheet(null);

	return (
		<Screen
			isForm
			title={t('settings.title')}
			feedback={
				(isPicking && <Working text={t('backup.reading')} />) ||
				(isSharing && <Working text={t('backup.exporting')} />) ||
				(error && (
					<Callout tone="danger" title={t('backup.refused')} text={error} />
				))
			}
		>
			<Heading text={t('settings.values')} />
			<Select
				label={t('settings.defaultFormat')}
				hint={t('settings.formatHint')}
				options={FORMAT_OPTIONS}
				value={preferences.defaultFormat}
				onChange={(defaultFormat) => savePreferences({ defaultFormat })}
			/>
			<Toggle
				label={t('settings.confirm')}
				hint={t('settings.confirmHint')}
				value={preferences.confirmWrites}
				onChange={(confirmWrites) => savePreferences({ confirmWrites })}
			/>
			<OpenRow
				icon="shield-checkmark-outline"
				title={t('safety.title')}
				detail={t('settings.safetyDetail')}
				onPress={() => setSheet('safety')}
			/>
			<Heading text={t('settings.data')} />
			<OpenRow
				icon="time-outline"
				title={t('settings.retention')}
				detail={t('settings.retentionDetail', { max: preferences.historyMax })}
				onPress={() => setSheet('retention')}
			/>
			<OpenRow
				icon="share-outline"
				title={t('backup.export')}
				name={t('backup.export')}
				detail={t('backup.exportDetail')}
				disabled={isSharing}
				onPress={share}
			/>
			<OpenRow
				icon="download-outline"
				title={t('backup.import')}
				name={t('backup.import')}
				detail={t('backup.importDetail')}
				onPress={isRunning ? () => setIsRefused(true) : pick}
			/>
			{sheet === 'retention' && (
				<RetentionEditor preferences={preferences} onClose={close} />
			)}
			{sheet === 'safety' && (
				<Sheet
					title={t('safety.title')}
					onClose={close}
					footer={<Button label={t('common.close')} onPress={close} />}
				>
					<SafetyPoints />
				</Sheet>
			)}
			{picked?.ok && picked.value && (
				<ImportSheet {...picked.value} onClose={() => setPicked(null)} />
			)}
		</Screen>
	);
}
