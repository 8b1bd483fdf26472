import {
	checkRecord,
	COMPARISONS,
	LIMITS,
	STEP_KINDS,
	stepSchema,
	type BatchStep,
} from '@plc/records';
import { useWatch } from 'react-hook-form';
import { EditorSheet } from '#/features/editing/EditorSheet';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { useRecordForm, useRecordId } from '#/features/editing/useRecordForm';
import { asOptions } from '#/features/plc/select-options';
import { t } from '#/i18n';
import { rangeText } from '#/i18n/problem-text';
import { FormSelect, FormText, FormToggle } from '#/ui/FormControls';

type Props = {
	presetId: string;
	old?: BatchStep;
	onSave(step: BatchStep): void;
	onClose(): void;
};

/** Changes the batch on screen, which is stored only with the batch's own Save. */
export function StepEditor({ presetId, old, onSave, onClose }: Props) {
	const id = useRecordId(old);
	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			kind: old?.kind ?? 'write',
			value: String(old?.value ?? ''),
			ms: String(old?.ms ?? ''),
			time: old?.time ?? '',
			op: old?.op ?? '=',
			timeoutMs: String(old?.timeoutMs ?? ''),
			signed: old?.signed ?? true,
		},
		check: (typed) =>
			checkRecord(stepSchema, {
				...typed,
				id,
				presetId,
				position: 0,
				ref: typedRef(typed),
			}),
		save(step) {
			onSave(step);
			return null;
		},
		onSaved: onClose,
	});
	const { control } = form;
	const kind = useWatch({ control, name: 'kind' });
	return (
		<EditorSheet
			title={t(old ? 'batches.editStep' : 'batches.addStep')}
			form={form}
			onClose={onClose}
		>
			<FormSelect
				control={control}
				name="kind"
				label={t('common.kind')}
				options={STEP_KINDS.map((value) => ({
					value,
					label: t(`step.kinds.${value}`),
				}))}
			/>
			{(kind === 'read' || kind === 'write' || kind === 'waitFor') && (
				<RefFields control={control} />
			)}
			{kind === 'write' && (
				<FormText
					control={control}
					name="value"
					label={t('step.value')}
					hint={t('step.valueHint')}
					keypad="signed"
				/>
			)}
			{kind === 'delay' && (
				<FormText
					control={control}
					name="ms"
					label={t('step.delay')}
					hint={rangeText(LIMITS.delayMs)}
					keypad="digits"
				/>
			)}
			{kind === 'waitUntil' && (
				<FormText
					control={control}
					name="time"
					label={t('step.time')}
					hint={t('step.timeHint')}
					keypad="symbols"
				/>
			)}
			{kind === 'waitFor' && (
				<>
					<FormSelect
						control={control}
						name="op"
						label={t('step.comparison')}
						options={asOptions(COMPARISONS)}
					/>
					<FormText
						control={control}
						name="value"
						label={t('step.value')}
						keypad="signed"
					/>
					<FormText
						control={control}
						name="timeoutMs"
						label={t('profile.timeout')}
						hint={rangeText(LIMITS.waitTimeoutMs)}
						keypad="digits"
					/>
					<FormToggle
						control={control}
						name="signed"
						label={t('step.signed')}
						hint={t('step.signedHint')}
					/>
				</>
			)}
		</EditorSheet>
	);
}
