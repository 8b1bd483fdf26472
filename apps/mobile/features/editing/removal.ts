import type { EditResult, Records } from '@plc/records';
import { t } from '#/i18n';

/** The part of the catalogue that says what deleting such a record does. */
type Kind =
	'watchlists' | 'watchItems' | 'batches' | 'sites' | 'zones' | 'devices';

/** The deletion that an editor offers for its record. */
export type Removal = {
	kind: Kind;
	name: string;
	edit(records: Records): EditResult;
};

/** Nothing, for a record that has not been stored yet. */
export const removalOf = (
	kind: Kind,
	old: { id: string; name: string } | undefined,
	remove: (records: Records, id: string) => EditResult,
): Removal | undefined =>
	old && { kind, name: old.name, edit: (records) => remove(records, old.id) };

export const removalMessage = ({ kind, name }: Removal) => ({
	title: t('common.deleteQuestion', { name }),
	text: t(`${kind}.deleteText`),
	action: t(`${kind}.deleteAction`),
});
