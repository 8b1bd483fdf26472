import {
	actionsToMove,
	checkRecord,
	deletePreset,
	findById,
	moveBatch,
	presetSchema,
	savePreset,
	type BatchPreset,
	type BatchStep,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EditorScreen } from '#/features/editing/EditorScreen';
import { removalOf } from '#/features/editing/removal';
import { useRecordForm, useRecordId } from '#/features/editing/useRecordForm';
import { profileName, profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { stepText } from '#/i18n/run-text';
import { useCollection, useProfileFor } from '#/states/selectors';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { FormSelect, FormText } from '#/ui/FormControls';
import { ReorderList } from '#/ui/ReorderList';
import { MoveDialog } from './MoveDialog';
import { stepsOf, toRunStep } from './run-plan';
import { StepEditor } from './StepEditor';
import { StepList } from './StepList';

export default function BatchScreen() {
	const { store, saveRecords } = useRuntime();
	const old = findById(
		useCollection('presets'),
		useLocalSearchParams<{ id?: string }>().id ?? null,
	);
	const profiles = useCollection('profiles');
	const allSteps = useCollection('steps');
	const active = useProfileFor(null);
	const id = useRecordId(old);
	const [firstSteps] = useState(() => stepsOf(allSteps, id));
	const [steps, setSteps] = useState(firstSteps);
	const [editing, setEditing] = useState<{ old?: BatchStep } | null>(null);
	const [isReordering, setIsReordering] = useState(false);
	const [isSaved, setIsSaved] = useState(false);
	const [addedIndex, setAddedIndex] = useState<number>();
	const [move, setMove] = useState<{
		preset: BatchPreset;
		actionNames: string[];
	} | null>(null);

	async function save(preset: BatchPreset) {
		const { profileId } = preset;
		const reason = await saveRecords((records) =>
			savePreset(
				profileId ? moveBatch(records, id, profileId) : records,
				preset,
				steps,
			),
		);
		if (!reason) setIsSaved(true);
		return reason;
	}

	const profileId = (old ? old.profileId : active?.id) ?? '';
	const form = useRecordForm({
		initial: { name: old?.name ?? '', profileId },
		check(typed) {
			// A faulty name must be on screen to be seen.
			setIsReordering(false);
			return checkRecord(presetSchema, {
				id,
				name: typed.name,
				profileId: typed.profileId || null,
				updatedAt: new Date().toISOString(),
			});
		},
		save(preset) {
			const actions = actionsToMove(
				store.getState().records,
				id,
				preset.profileId,
			);
			if (actions.length === 0) return save(preset);
			setMove({ preset, actionNames: actions.map(({ name }) => name) });
			return null;
		},
	});
	function putStep(step: BatchStep) {
		if (findById(steps, step.id))
			return setSteps(steps.map((each) => (each.id === step.id ? step : each)));
		setSteps([...steps, step]);
		setAddedIndex(steps.length);
	}

	return (
		<EditorScreen
			title={t(old ? 'batches.editTitle' : 'batches.create')}
			form={{ ...form, isDirty: form.isDirty || steps !== firstSteps }}
			isSaved={isSaved}
			ownScroll
			removal={removalOf('batches', old, deletePreset)}
		>
			{isReordering ? (
				<>
					<Button
						look="quiet"
						label={t('common.done')}
						onPress={() => setIsReordering(false)}
					/>
					<ReorderList
						items={steps.map((step) => ({
							id: step.id,
							text: stepText(toRunStep(step)),
						}))}
						onReorder={(ids) =>
							setSteps(ids.flatMap((stepId) => findById(steps, stepId) ?? []))
						}
					/>
				</>
			) : (
				<StepList
					steps={steps}
					addedIndex={addedIndex}
					onEdit={(step) => setEditing({ old: step })}
					onDelete={(step) => setSteps(steps.filter((other) => other !== step))}
					onReorder={() => setIsReordering(true)}
				>
					<FormText
						control={form.control}
						name="name"
						label={t('common.name')}
					/>
					<FormSelect
						control={form.control}
						name="profileId"
						label={t('link.profile')}
						options={profileOptions(profiles, profileId)}
					/>
				</StepList>
			)}
			{editing && (
				<StepEditor
					{...editing}
					presetId={id}
					onSave={putStep}
					onClose={() => setEditing(null)}
				/>
			)}
			{move && (
				<MoveDialog
					batchName={move.preset.name}
					actionNames={move.actionNames}
					profileName={profileName(profiles, move.preset.profileId)}
					onConfirm={() => save(move.preset)}
					onClose={() => setMove(null)}
				/>
			)}
		</EditorScreen>
	);
}
