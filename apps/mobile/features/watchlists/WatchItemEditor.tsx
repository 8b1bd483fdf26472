import { formatFor, refLabel } from '@plc/fatek';
import {
	checkRecord,
	deleteWatchItem,
	saveWatchItem,
	watchItemSchema,
	type WatchItem,
} from '@plc/records';
import { EditorSheet, type EditorProps } from '#/features/editing/EditorSheet';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { removalOf } from '#/features/editing/removal';
import {
	useSaveWith,
	useRecordForm,
	useRecordId,
} from '#/features/editing/useRecordForm';
import { FORMAT_OPTIONS } from '#/features/plc/select-options';
import { t } from '#/i18n';
import { usePreference } from '#/states/selectors';
import { FormSelect, FormText } from '#/ui/FormControls';

export function WatchItemEditor({
	watchlistId,
	old,
	onClose,
}: EditorProps<WatchItem> & { watchlistId: string }) {
	const id = useRecordId(old);
	const defaultFormat = usePreference('defaultFormat');
	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			label: old?.label ?? '',
			format: old?.format ?? formatFor(16, defaultFormat),
		},
		check: (typed) =>
			checkRecord(watchItemSchema, {
				...typed,
				id,
				watchlistId,
				ref: typedRef(typed),
				position: 0,
			}),
		save: useSaveWith(saveWatchItem),
		onSaved: onClose,
	});
	return (
		<EditorSheet
			title={t(old ? 'watchlists.editItem' : 'watchlists.addItem')}
			form={form}
			removal={removalOf(
				'watchItems',
				old && { id, name: old.label || refLabel(old.ref) },
				deleteWatchItem,
			)}
			onClose={onClose}
		>
			<FormText
				control={form.control}
				name="label"
				label={t('watchlists.label')}
			/>
			<RefFields control={form.control} />
			<FormSelect
				control={form.control}
				name="format"
				label={t('value.format')}
				options={FORMAT_OPTIONS}
			/>
		</EditorSheet>
	);
}
