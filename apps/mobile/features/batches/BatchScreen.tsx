import {
	actionsToMove,
	checkRecord,
	deletePreset,
	findById,
	presetSchema,
	savePreset,
	type BatchPreset,
	type BatchStep,
	type Records,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EditorScreen } from '#/features/editing/EditorScreen';
import { removalOf } from '#/features/editing/removal';
import { useRecordForm, useRecordId } from '#/features/editing/useRecordForm';
import { profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { stepText } from '#/i18n/run-text';
import { useCollection, useProfileFor } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { FormSelect, FormText } from '#/ui/FormControls';
import { ReorderList } from '#/ui/ReorderList';
import { stepsOf, toRunStep } from './run-plan';
import { StepEditor } from './StepEditor';
import { StepList } from './StepList';
import { useSaveWithMove } from './useSaveWithMove';

function moveFor(records: Records, batch: BatchPreset) {
	const { id, profileId } = batch;
	const actions = actionsToMove(records, id, profileId);
	return profileId && actions.length > 0 ? { batch, actions, profileId } : null;
}

export default function BatchScreen() {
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
	const [addedIndex, setAddedIndex] = useState<number>();
	const { save, isSaved, moveDialog } = useSaveWithMove(
		(records, preset) => savePreset(records, preset, steps),
		moveFor,
	);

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
		save,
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
			{moveDialog}
		</EditorScreen>
	);
}
