import { refLabel } from '@plc/fatek';
import {
	checkRecord,
	deleteWatchItem,
	saveWatchItem,
	watchItemSchema,
	type WatchItem,
} from '@plc/records';
import { useState } from 'react';
import { EditorSheet } from '#/features/editing/EditorSheet';
import { RefFields, refForm, typedRef } from '#/features/editing/RefFields';
import { useRecordForm } from '#/features/editing/useRecordForm';
import { FORMAT_OPTIONS } from '#/features/plc/choices';
import { t } from '#/i18n';
import { newId } from '#/services/ids';
import { usePreference } from '#/states/selectors';
import { saveRecords } from '#/states/vault';
import { FormChoice, FormText } from '#/ui/FormControls';

export function WatchItemEditor({
	watchlistId,
	old,
	onClose,
}: {
	watchlistId: string;
	old?: WatchItem;
	onClose(): void;
}) {
	const [id] = useState(() => old?.id ?? newId());
	const defaultFormat = usePreference('defaultFormat');
	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			label: old?.label ?? '',
			format: old?.format ?? defaultFormat,
		},
		check: (typed) =>
			checkRecord(watchItemSchema, {
				...typed,
				id,
				watchlistId,
				ref: typedRef(typed),
				position: 0,
			}),
		save: (item) => saveRecords((records) => saveWatchItem(records, item)),
		onSaved: onClose,
	});
	return (
		<EditorSheet
			title={t(old ? 'watchlists.editItem' : 'watchlists.addItem')}
			form={form}
			removal={
				old && {
					name: old.label || refLabel(old.ref),
					text: t('watchlists.removeText'),
					action: t('watchlists.removeAction'),
					edit: (records) => deleteWatchItem(records, id),
				}
			}
			onClose={onClose}
		>
			<FormText
				control={form.control}
				name="label"
				label={t('watchlists.label')}
			/>
			<RefFields control={form.control} />
			<FormChoice
				control={form.control}
				name="format"
				label={t('value.format')}
				options={FORMAT_OPTIONS}
			/>
		</EditorSheet>
	);
}
