import {
	checkRecord,
	deleteSite,
	deleteZone,
	saveSite,
	saveZone,
	siteSchema,
	zoneSchema,
	type Site,
	type Zone,
} from '@plc/records';
import { EditorSheet, type EditorProps } from '#/features/editing/EditorSheet';
import { removalOf } from '#/features/editing/removal';
import {
	useSaveWith,
	useRecordForm,
	useRecordId,
} from '#/features/editing/useRecordForm';
import { t } from '#/i18n';
import { FormText } from '#/ui/FormControls';

export function SiteEditor({ old, onClose }: EditorProps<Site>) {
	const id = useRecordId(old);
	const form = useRecordForm({
		initial: { name: old?.name ?? '', note: old?.note ?? '' },
		check: (typed) => checkRecord(siteSchema, { ...typed, id }),
		save: useSaveWith(saveSite),
		onSaved: onClose,
	});
	return (
		<EditorSheet
			title={t(old ? 'sites.editTitle' : 'sites.create')}
			form={form}
			removal={removalOf('sites', old, deleteSite)}
			onClose={onClose}
		>
			<FormText control={form.control} name="name" label={t('common.name')} />
			<FormText
				multiline
				control={form.control}
				name="note"
				label={t('sites.note')}
			/>
		</EditorSheet>
	);
}

export function ZoneEditor({
	siteId,
	old,
	onClose,
}: EditorProps<Zone> & { siteId: string }) {
	const id = useRecordId(old);
	const form = useRecordForm({
		initial: { name: old?.name ?? '' },
		check: (typed) =>
			checkRecord(zoneSchema, { ...typed, id, siteId, position: 0 }),
		save: useSaveWith(saveZone),
		onSaved: onClose,
	});
	return (
		<EditorSheet
			title={t(old ? 'zones.editTitle' : 'zones.create')}
			form={form}
			removal={removalOf('zones', old, deleteZone)}
			onClose={onClose}
		>
			<FormText control={form.control} name="name" label={t('common.name')} />
		</EditorSheet>
	);
}
