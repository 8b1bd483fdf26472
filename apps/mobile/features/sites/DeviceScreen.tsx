import { isBitType } from '@plc/fatek';
import {
	batchToMove,
	checkRecord,
	deleteDevice,
	DEVICE_KINDS,
	deviceSchema,
	findById,
	saveDevice,
	type Device,
	type Records,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useSaveWithMove } from '#/features/batches/useSaveWithMove';
import { EditorScreen } from '#/features/editing/EditorScreen';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { removalOf } from '#/features/editing/removal';
import { useRecordForm, useRecordId } from '#/features/editing/useRecordForm';
import { profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCollection, useProfileFor } from '#/states/selectors';
import { FormSelect, FormText } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';
import { ScaleFields, scaleForm } from './ScaleFields';

const ACTOR_TYPES = ['Y', 'M'] as const;

function moveFor(records: Records, device: Device) {
	const { profileId } = device;
	const needed = batchToMove(records, device);
	// A batch is never moved to a deleted profile: the save refuses the pair.
	if (!needed || !findById(records.profiles, profileId)) return null;
	const actions = [device, ...needed.otherActions];
	return { batch: needed.preset, actions, profileId };
}

export default function DeviceScreen() {
	const params = useLocalSearchParams<{ id?: string; zoneId: string }>();
	const old = findById(useCollection('devices'), params.id ?? null);
	const profiles = useCollection('profiles');
	const presets = useCollection('presets');
	const active = useProfileFor(null);
	const id = useRecordId(old);
	const profileId = old?.profileId ?? active?.id ?? '';
	const isUnlinked = old?.kind === 'action' && old.presetId === null;
	const { save, isSaved, moveDialog } = useSaveWithMove<Device>(
		saveDevice,
		moveFor,
	);

	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			name: old?.name ?? '',
			kind: old?.kind ?? 'sensor',
			profileId,
			presetId: old?.presetId ?? '',
			...scaleForm(old),
		},
		check: (typed) =>
			checkRecord(deviceSchema, {
				...typed,
				// A point's scale is not on screen, so it must not be able to fail.
				...(isBitType(typed.type) && scaleForm(old)),
				presetId: isUnlinked ? typed.presetId || null : typed.presetId,
				id,
				zoneId: params.zoneId,
				ref: typedRef(typed),
			}),
		save,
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
						{
							value: '',
							label: t(isUnlinked ? 'devices.noBatch' : 'devices.choose'),
						},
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
			{kind === 'sensor' && !isBitType(type) && (
				<ScaleFields control={control} />
			)}
			{moveDialog}
		</EditorScreen>
	);
}
