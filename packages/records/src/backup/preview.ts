import { succeed, type Result } from '@plc/fatek';
import type { Preferences } from '../model/preferences';
import { isSameAddress, type Profile } from '../model/profile';
import {
	byId,
	COLLECTIONS,
	idsOf,
	type Backup,
	type Collection,
} from '../model/records';
import type { RecordProblem } from '../problem';
import { applyImport, type ImportMode } from './import';

/** How many records of each kind. A kind with none is left out. */
export type KindCounts = Partial<Record<Collection | 'history', number>>;

/** What an import would do to this device. */
export type ImportPreview = {
	added: KindCounts;
	replaced: KindCounts;
	removed: KindCounts;
	addressChanges: { from: Profile; to: Profile }[];
	settings: { from: Preferences; to: Preferences };
	/** The active profile, if the import removes it or changes its address. */
	deactivated: Profile | null;
	hasActiveProfile: boolean;
};

function countChanges(own: Backup, file: Backup, after: Backup) {
	const added: KindCounts = {};
	const replaced: KindCounts = {};
	const removed: KindCounts = {};
	for (const kind of [...COLLECTIONS, 'history' as const]) {
		const listIn = (data: Backup): { id: string }[] =>
			kind === 'history' ? data.history : data.records[kind];
		const tally = (counts: KindCounts, count: number) => {
			if (count > 0) counts[kind] = count;
		};
		const ownIds = idsOf(listIn(own));
		const fileIds = idsOf(listIn(file));
		const staying = listIn(after).filter(({ id }) => ownIds.has(id));
		tally(added, listIn(after).length - staying.length);
		tally(replaced, staying.filter(({ id }) => fileIds.has(id)).length);
		tally(removed, ownIds.size - staying.length);
	}
	return { added, replaced, removed };
}

/** What importing `file` would do to `own`, or why that mode is refused. */
export function previewImport(
	own: Backup,
	file: Backup,
	mode: ImportMode,
): Result<ImportPreview, RecordProblem> {
	const imported = applyImport(own, file, mode);
	if (!imported.ok) return imported;
	const { records } = imported.value;
	const active = own.records.profiles.find((profile) => profile.isActive);
	const hasActiveProfile = records.profiles.some((profile) => profile.isActive);
	const profiles = byId(records.profiles);
	return succeed({
		...countChanges(own, file, imported.value),
		addressChanges: own.records.profiles.flatMap((from) => {
			const to = profiles.get(from.id);
			return to && !isSameAddress(from, to) ? [{ from, to }] : [];
		}),
		settings: { from: own.records.preferences, to: records.preferences },
		deactivated: active && !hasActiveProfile ? active : null,
		hasActiveProfile,
	});
}
