import { isBitType } from '@plc/fatek';
import {
	batchToMove,
	checkRecord,
	deleteDevice,
	DEVICE_KINDS,
	deviceSchema,
	findById,
	moveBatch,
	saveDevice,
	type BatchPreset,
	type Device,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MoveDialog } from '#/features/batches/MoveDialog';
import { EditorScreen } from '#/features/editing/EditorScreen';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { removalOf } from '#/features/editing/removal';
import { useRecordForm, useRecordId } from '#/features/editing/useRecordForm';
import { profileName, profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCollection, useProfileFor } from '#/states/selectors';
import { FormSelect, FormText } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';
import { ScaleFields, scaleForm } from './ScaleFields';

const ACTOR_TYPES = ['Y', 'M'] as const;

/** An action that is saved only if its batch, and the batch's other actions, move with it. */
type Move = { action: Device; preset: BatchPreset; otherActions: Device[] };

export default function DeviceScreen() {
	const { store, saveRecords } = useRuntime();
	const params = useLocalSearchParams<{ id?: string; zoneId: string }>();
	const old = findById(useCollection('devices'), params.id ?? null);
	const profiles = useCollection('profiles');
	const presets = useCollection('presets');
	const active = useProfileFor(null);
	const id = useRecordId(old);
	const [isSaved, setIsSaved] = useState(false);
	const profileId = old?.profileId ?? active?.id ?? '';
	const [move, setMove] = useState<Move | null>(null);
	const isUnlinked = old?.kind === 'action' && old.presetId === null;

	async function save(device: Device, movedBatch?: BatchPreset) {
		const reason = await saveRecords((records) =>
			saveDevice(
				movedBatch
					? moveBatch(records, movedBatch.id, device.profileId)
					: records,
				device,
			),
		);
		if (!reason) setIsSaved(true);
		return reason;
	}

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
		save(device) {
			const needed = batchToMove(store.getState().records, device);
			// A batch is never moved to a deleted profile: the save refuses the pair.
			if (!needed || !findById(profiles, device.profileId)) return save(device);
			setMove({ action: device, ...needed });
			return null;
		},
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
			{move && (
				<MoveDialog
					batchName={move.preset.name}
					actionNames={[move.action, ...move.otherActions].map(
						({ name }) => name,
					)}
					profileName={profileName(profiles, move.action.profileId)}
					onConfirm={() => save(move.action, move.preset)}
					onClose={() => setMove(null)}
				/>
			)}
		</EditorScreen>
	);
}
