import type { Result } from '@plc/fatek';
import type { EditResult, FieldProblem, Records } from '@plc/records';
import { useState } from 'react';
import {
	useForm,
	type Control,
	type DefaultValues,
	type FieldErrors,
	type FieldValues,
} from 'react-hook-form';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { problemText } from '#/i18n/problem-text';
import { newId } from '#/services/ids';
import { useRuntime } from '#/states/RuntimeProvider';

/** A new record keeps one id while it is edited, so that saving again makes no copy. */
export const useRecordId = (old: { id: string } | undefined) =>
	useState(() => old?.id ?? newId())[0];

/** A form's `save` for a record that goes to storage. */
export function useSaveWith<T>(
	edit: (records: Records, record: T) => EditResult,
) {
	const { saveRecords } = useRuntime();
	return (record: T) => saveRecords((records) => edit(records, record));
}

type Options<Form, T> = {
	initial: Form;
	/** Applies the record's own schema, so that a form has no rules of its own. */
	check(form: Form): Result<T, Record<string, FieldProblem>>;
	/** Gives the reason if it could not be saved. */
	save(record: T): Promise<string | null> | null;
	/** Left out where `save` may only open a question. */
	onSaved?(): void;
};

export type EditorForm = {
	submit(): void;
	isSaving: boolean;
	isDirty: boolean;
	error: string | null;
};

export function useRecordForm<Form extends FieldValues, T extends FieldValues>({
	initial,
	check,
	save,
	onSaved,
}: Options<Form, T>) {
	const [error, setError] = useState<string | null>(null);
	const form = useForm<Form, unknown, T>({
		defaultValues: initial as DefaultValues<Form>,
		resolver(values) {
			const checked = check(values);
			if (checked.ok) return { values: checked.value, errors: {} };
			const errors = Object.entries(checked.error).map(([field, problem]) => [
				field === 'ref' ? 'address' : field,
				{ type: problem.code, message: problemText(problem) },
			]);
			return {
				values: {},
				errors: Object.fromEntries(errors) as FieldErrors<Form>,
			};
		},
	});
	const [submit, isSaving] = useSingleFlight(() =>
		form.handleSubmit(async (record) => {
			const reason = await save(record);
			setError(reason);
			if (!reason) onSaved?.();
		})(),
	);
	// Fields deal only in what is typed, whatever record it becomes.
	const control = form.control as unknown as Control<Form>;
	return {
		control,
		setValue: form.setValue,
		submit,
		isSaving,
		error,
		isDirty: form.formState.isDirty,
	};
}
