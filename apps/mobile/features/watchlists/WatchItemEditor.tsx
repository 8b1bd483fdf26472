import {
	formatFor,
	refLabel,
	type RegisterRef,
	type RegisterType,
} from '@plc/fatek';
import {
	checkRecord,
	deleteWatchItem,
	findRepeats,
	saveWatchItem,
	watchItemSchema,
	type WatchItem,
} from '@plc/records';
import { useWatch } from 'react-hook-form';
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
import { useConsoleState, usePreference } from '#/states/selectors';
import { Callout } from '#/ui/Callout';
import { FormSelect, FormText } from '#/ui/FormControls';

type Props = EditorProps<WatchItem> & {
	watchlistId: string;
	/** The Type that a new item starts with. */
	firstType: RegisterType;
	onSaved(item: WatchItem): void;
};

/** A repeat can still be saved, since it may show the address in another format. */
function RepeatCallout({
	id,
	watchlistId,
	register,
}: {
	id: string;
	watchlistId: string;
	register: RegisterRef;
}) {
	const repeat = useConsoleState(({ records }) =>
		findRepeats(records, watchlistId, [register]).find(
			(item) => item.id !== id,
		),
	);
	if (!repeat) return null;
	const { label } = repeat;
	return (
		<Callout
			isAnnounced
			tone="warning"
			text={t(label ? 'watchlists.inListAs' : 'watchlists.inList', {
				address: refLabel(register),
				label,
			})}
		/>
	);
}

export function WatchItemEditor({
	watchlistId,
	firstType,
	old,
	onSaved,
	onClose,
}: Props) {
	const saveItem = useSaveWith(saveWatchItem);
	const id = useRecordId(old);
	const defaultFormat = usePreference('defaultFormat');
	const form = useRecordForm({
		initial: {
			...refForm(old?.ref),
			type: old?.ref.type ?? firstType,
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
		async save(item) {
			const reason = await saveItem(item);
			if (!reason) onSaved(item);
			return reason;
		},
		onSaved: onClose,
	});
	const [type, address, is32, format] = useWatch({
		control: form.control,
		name: ['type', 'address', 'is32', 'format'],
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
			<RepeatCallout
				id={id}
				watchlistId={watchlistId}
				register={typedRef({ type, address, is32 })}
			/>
			<FormSelect
				control={form.control}
				name="format"
				label={t('value.format')}
				hint={format === 'SDEC' ? t('value.signedHint') : undefined}
				options={FORMAT_OPTIONS}
			/>
		</EditorSheet>
	);
}
