import {
	checkRecord,
	deletePreset,
	findById,
	presetSchema,
	savePreset,
	type BatchStep,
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
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { FormSelect, FormText } from '#/ui/FormControls';
import { ReorderList } from '#/ui/ReorderList';
import { stepsOf, toRunStep } from './run-plan';
import { StepEditor } from './StepEditor';
import { StepList } from './StepList';

export default function BatchScreen() {
	const { saveRecords } = useRuntime();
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
		save: (preset) =>
			saveRecords((records) => savePreset(records, preset, steps)),
		onSaved: () => setIsSaved(true),
	});
	const putStep = (step: BatchStep) =>
		setSteps((all) =>
			findById(all, step.id)
				? all.map((each) => (each.id === step.id ? step : each))
				: [...all, step],
		);

	return (
		<EditorScreen
			title={t(old ? 'batches.editTitle' : 'batches.create')}
			form={{ ...form, isDirty: form.isDirty || steps !== firstSteps }}
			isSaved={isSaved}
			ownScroll={isReordering}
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
				<>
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
					<StepList
						steps={steps}
						onEdit={(step) => setEditing({ old: step })}
						onDelete={(step) =>
							setSteps(steps.filter((other) => other !== step))
						}
						onReorder={() => setIsReordering(true)}
					/>
				</>
			)}
			{editing && (
				<StepEditor
					{...editing}
					presetId={id}
					onSave={putStep}
					onClose={() => setEditing(null)}
				/>
			)}
		</EditorScreen>
	);
}
