import {
	checkRecord,
	findById,
	LIMITS,
	PROFILE_DEFAULTS,
	profileSchema,
	saveProfile,
	splitHostPort,
} from '@plc/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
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
	const old = findById(useCollection('profiles'), found.id ?? null);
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
			return checkRecord(profileSchema, {
				...typed,
				...splitHostPort(typed.host),
				id,
				createdAt: now,
				updatedAt: now,
			});
		},
		save: useSaveWith(saveProfile),
		onSaved: () => setIsSaved(true),
	});
	const { control } = form;

	function splitPasted(text: string, before: string) {
		// Splitting while someone types would send the rest of the port into the host.
		const pasted =
			Math.abs(text.length - before.length) > 1 && splitHostPort(text);
		if (!pasted) return;
		form.setValue('host', pasted.host, { shouldDirty: true });
		form.setValue('port', pasted.port, { shouldDirty: true });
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
				onTyped={splitPasted}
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
