import {
	checkProfile,
	findById,
	LIMITS,
	PROFILE_DEFAULTS,
	saveProfile,
	splitHostPort,
} from '@plc/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { EditorScreen } from '#/features/editing/EditorScreen';
import {
	useSaveWith,
	useRecordForm,
	useRecordId,
} from '#/features/editing/useRecordForm';
import { t } from '#/i18n';
import { rangeText } from '#/i18n/problem-text';
import { useCollection } from '#/states/selectors';
import { FormText, FormToggle } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';

const toConnections = () => router.dismissAll();

export default function ProfileScreen() {
	const found = useLocalSearchParams<{
		id?: string;
		host?: string;
		port?: string;
		station?: string;
	}>();
	const profiles = useCollection('profiles');
	const old = findById(profiles, found.id ?? null);
	const id = useRecordId(old);
	const [isSaved, setIsSaved] = useState(false);
	const base = old ?? PROFILE_DEFAULTS;

	const form = useRecordForm({
		initial: {
			name:
				old?.name ??
				(found.host ? t('profile.foundName', { host: found.host }) : ''),
			host: old?.host ?? found.host ?? '',
			port: found.port ?? String(base.port),
			// Discover may know the host but not its station.
			station: found.station ?? (found.host ? '' : String(base.station)),
			timeoutMs: String(base.timeoutMs),
			retries: String(base.retries),
			readOnly: base.readOnly as boolean,
		},
		check(typed) {
			const now = new Date().toISOString();
			const draft = {
				...typed,
				// A port that is still in Host has already been copied to Port.
				host: splitHostPort(typed.host)?.host ?? typed.host,
				id,
				createdAt: now,
				updatedAt: now,
			};
			return checkProfile(profiles, draft);
		},
		save: useSaveWith(saveProfile),
		onSaved: () => setIsSaved(true),
	});
	const { control } = form;

	const hostText = useWatch({ control, name: 'host' });
	const fill = (name: 'host' | 'port', text: string) =>
		form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

	function dropPortFromHost(text: string) {
		const split = splitHostPort(text);
		if (split) fill('host', split.host);
	}
	function onHostTyped(text: string, before: string) {
		const split = splitHostPort(text);
		if (!split) return;
		fill('port', split.port);
		// Only a paste brings the colon and the port at once. A typed port may have more digits to come.
		if (!/[:：]/.test(before)) dropPortFromHost(text);
	}
	const numberField = (
		name: 'port' | 'station' | 'timeoutMs' | 'retries',
		label: string,
	) => (
		<FormText
			control={control}
			name={name}
			label={label}
			keypad="digits"
			placeholder={rangeText(LIMITS[name])}
		/>
	);

	return (
		<EditorScreen
			title={t(old ? 'profile.editTitle' : 'profile.newTitle')}
			form={form}
			isSaved={isSaved}
			leave={toConnections}
		>
			<FormText control={control} name="name" label={t('common.name')} />
			<FormText
				control={control}
				name="host"
				label={t('profile.host')}
				hint={t('profile.hostHint')}
				keypad="host"
				onTyped={onHostTyped}
				onBlur={() => dropPortFromHost(hostText)}
			/>
			<EqualColumns>
				{numberField('port', t('profile.port'))}
				{numberField('station', t('profile.station'))}
			</EqualColumns>
			<EqualColumns>
				{numberField('timeoutMs', t('profile.timeout'))}
				{numberField('retries', t('profile.retries'))}
			</EqualColumns>
			<FormToggle
				control={control}
				name="readOnly"
				label={t('profile.readOnly')}
				hint={t('profile.readOnlyHint')}
			/>
		</EditorScreen>
	);
}
