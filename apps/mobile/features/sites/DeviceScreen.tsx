import {
	checkRecord,
	deleteDevice,
	DEVICE_KINDS,
	deviceSchema,
	findById,
	saveDevice,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { EditorScreen } from '#/features/editing/EditorScreen';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { removalOf } from '#/features/editing/removal';
import {
	useSaveWith,
	useRecordForm,
	useRecordId,
} from '#/features/editing/useRecordForm';
import { profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCollection, useProfileFor } from '#/states/selectors';
import { FormSelect, FormText, FormToggle } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

const ACTOR_TYPES = ['Y', 'M'] as const;

export default function DeviceScreen() {
	const params = useLocalSearchParams<{ id?: string; zoneId: string }>();
	const old = findById(useCollection('devices'), params.id ?? null);
	const profiles = useCollection('profiles');
	const presets = useCollection('presets');
	const active = useProfileFor(null);
	const id = useRecordId(old);
	const [isSaved, setIsSaved] = useState(false);
	const profileId = old?.profileId ?? active?.id ?? '';

	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			name: old?.name ?? '',
			kind: old?.kind ?? 'sensor',
			profileId,
			presetId: old?.presetId ?? '',
			scale: String(old?.scale ?? 1),
			offset: String(old?.offset ?? 0),
			unit: old?.unit ?? '',
			decimals: String(old?.decimals ?? 0),
			signed: old?.signed ?? true,
		},
		check: (typed) =>
			checkRecord(deviceSchema, {
				...typed,
				id,
				zoneId: params.zoneId,
				ref: typedRef(typed),
			}),
		save: useSaveWith(saveDevice),
		onSaved: () => setIsSaved(true),
	});
	const { control } = form;
	const kind = useWatch({ control, name: 'kind' });
	const type = useWatch({ control, name: 'type' });
	// The address is cleared with the type, because D3 and Y3 have nothing in common.
	function fitActor(chosen: string | number) {
		if (chosen !== 'actor' || ACTOR_TYPES.some((bit) => bit === type)) return;
		form.setValue('type', 'Y');
		form.setValue('address', '');
	}

	return (
		<EditorScreen
			title={t(old ? 'devices.editTitle' : 'devices.create')}
			form={form}
			isSaved={isSaved}
			removal={removalOf('devices', old, deleteDevice)}
		>
			<FormText control={control} name="name" label={t('common.name')} />
			<EqualColumns>
				<FormSelect
					control={control}
					name="kind"
					onChosen={fitActor}
					label={t('common.kind')}
					options={DEVICE_KINDS.map((value) => ({
						value,
						label: t(`devices.kinds.${value}`),
					}))}
				/>
				<FormSelect
					control={control}
					name="profileId"
					label={t('link.profile')}
					options={profileOptions(profiles, profileId, t('devices.choose'))}
				/>
			</EqualColumns>
			{kind === 'action' ? (
				<FormSelect
					control={control}
					name="presetId"
					label={t('devices.batch')}
					options={[
						{ value: '', label: t('devices.choose') },
						...presets.map((preset) => ({
							value: preset.id,
							label: preset.name,
						})),
					]}
				/>
			) : (
				<RefFields
					control={control}
					types={kind === 'actor' ? ACTOR_TYPES : undefined}
				/>
			)}
			{kind === 'sensor' && (
				<>
					<ThemedText tone="muted">{t('devices.formula')}</ThemedText>
					<EqualColumns>
						<FormText
							control={control}
							name="scale"
							label={t('devices.scale')}
							keypad="signed"
						/>
						<FormText
							control={control}
							name="offset"
							label={t('devices.offset')}
							keypad="signed"
						/>
					</EqualColumns>
					<EqualColumns>
						<FormText
							control={control}
							name="unit"
							label={t('devices.unit')}
							keypad="literal"
						/>
						<FormText
							control={control}
							name="decimals"
							label={t('devices.decimals')}
							keypad="digits"
						/>
					</EqualColumns>
					<FormToggle
						control={control}
						name="signed"
						label={t('step.signed')}
						hint={t('step.signedHint')}
					/>
				</>
			)}
		</EditorScreen>
	);
}
