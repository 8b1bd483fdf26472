import { succeed, type Result } from '@plc/fatek';
import { isSameAddress, type Profile } from '../model/profile';
import { byId, COLLECTIONS, idsOf } from '../model/records';
import type { RecordProblem } from '../problem';
import type { Backup } from './file';
import { applyImport, type ImportMode } from './import';

type ImportCounts = { added: number; replaced: number; removed: number };

export type ImportPreview = {
	/** All collections but the history, together. */
	records: ImportCounts;
	history: ImportCounts;
	addressChanges: { from: Profile; to: Profile }[];
	/** The active profile, if the import removes it or changes its address. */
	deactivated: Profile | null;
};

type List = readonly { id: string }[];

function countChanges(
	lists: [own: List, file: List, after: List][],
): ImportCounts {
	const counts = { added: 0, replaced: 0, removed: 0 };
	for (const [own, file, after] of lists) {
		const ownIds = idsOf(own);
		const fileIds = idsOf(file);
		const staying = after.filter(({ id }) => ownIds.has(id));
		counts.added += after.length - staying.length;
		counts.replaced += staying.filter(({ id }) => fileIds.has(id)).length;
		counts.removed += own.length - staying.length;
	}
	return counts;
}

/** What importing `file` would do to `own`, or why that mode is refused. */
export function previewImport(
	own: Backup,
	file: Backup,
	mode: ImportMode,
): Result<ImportPreview, RecordProblem> {
	const imported = applyImport(own, file, mode);
	if (!imported.ok) return imported;
	const { records, history } = imported.value;
	const active = own.records.profiles.find((profile) => profile.isActive);
	const staysActive = records.profiles.some((profile) => profile.isActive);
	const profiles = byId(records.profiles);
	return succeed({
		records: countChanges(
			COLLECTIONS.map((name) => [
				own.records[name],
				file.records[name],
				records[name],
			]),
		),
		history: countChanges([[own.history, file.history, history]]),
		addressChanges: own.records.profiles.flatMap((from) => {
			const to = profiles.get(from.id);
			return to && !isSameAddress(from, to) ? [{ from, to }] : [];
		}),
		deactivated: active && !staysActive ? active : null,
	});
}
