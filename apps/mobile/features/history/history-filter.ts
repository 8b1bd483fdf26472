import { plcKey } from '@plc/fatek';
import {
	findById,
	isEntryOf,
	type HistoryEntry,
	type Profile,
} from '@plc/records';

type Kind = HistoryEntry['kind'];

/** An empty `profile` or `kind` lets every entry through. */
export type HistoryFilter = {
	/** A profile's id, or the name of one that has been deleted. */
	profile: string;
	kind: Kind | 'changes' | '';
	failuresOnly: boolean;
};

export const NO_FILTER: HistoryFilter = {
	profile: '',
	kind: '',
	failuresOnly: false,
};

const CHANGE_KINDS: readonly Kind[] = ['write', 'run', 'stop', 'batch'];

export const isFiltering = ({ profile, kind, failuresOnly }: HistoryFilter) =>
	!!profile || !!kind || failuresOnly;

const hasNoProfile = (entry: HistoryEntry, profiles: Profile[]) =>
	!profiles.some((profile) => isEntryOf(entry, profile));

export function filterEntries(
	entries: HistoryEntry[],
	{ profile, kind, failuresOnly }: HistoryFilter,
	profiles: Profile[],
): HistoryEntry[] {
	const chosen = findById(profiles, profile);
	const isOfProfile = (entry: HistoryEntry) =>
		chosen
			? isEntryOf(entry, chosen)
			: entry.profileName === profile && hasNoProfile(entry, profiles);
	const kinds = kind === 'changes' ? CHANGE_KINDS : [kind];
	return entries.filter(
		(entry) =>
			!(failuresOnly && entry.ok) &&
			(!kind || kinds.includes(entry.kind)) &&
			(!profile || isOfProfile(entry)),
	);
}

/** The profiles, and then the names in entries whose profile has been deleted. */
export function profileChoices(entries: HistoryEntry[], profiles: Profile[]) {
	// Thousands of entries come from a few sources, so each source is matched once.
	const sources = new Map<string, HistoryEntry>();
	for (const entry of entries)
		sources.set(
			`${entry.profileId ?? plcKey(entry)} ${entry.profileName}`,
			entry,
		);
	const names = [...sources.values()]
		.filter((entry) => hasNoProfile(entry, profiles))
		.map((entry) => entry.profileName);
	const deleted = [...new Set(names)].filter(Boolean).sort();
	return [
		...profiles.map(({ id, name }) => ({ value: id, label: name })),
		...deleted.map((name) => ({ value: name, label: name })),
	];
}
