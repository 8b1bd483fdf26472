import type { z } from 'zod';
import { presetSchema, stepSchema } from './batch';
import { historyEntrySchema, type HistoryEntry } from './history-entry';
import {
	DEFAULT_PREFERENCES,
	preferencesSchema,
	type Preferences,
} from './preferences';
import { profileSchema } from './profile';
import { deviceSchema, siteSchema, zoneSchema } from './site';
import { watchItemSchema, watchlistSchema } from './watchlist';

/** The one list of collections. Storage and the backup file follow it. */
const COLLECTION_SCHEMAS = {
	profiles: profileSchema,
	watchlists: watchlistSchema,
	watchItems: watchItemSchema,
	presets: presetSchema,
	steps: stepSchema,
	sites: siteSchema,
	zones: zoneSchema,
	devices: deviceSchema,
};

export const SECTION_SCHEMAS = {
	...COLLECTION_SCHEMAS,
	history: historyEntrySchema,
	preferences: preferencesSchema,
};

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export type Section = keyof typeof SECTION_SCHEMAS;

export const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];
export const SECTIONS = Object.keys(SECTION_SCHEMAS) as Section[];

type Collections = {
	[Name in Collection]: z.output<(typeof COLLECTION_SCHEMAS)[Name]>[];
};

/** Everything but the history, which is large and is read only on demand. */
export type Records = Collections & { preferences: Preferences };

/** All of a user's data. The history is newest first. */
export type Backup = { records: Records; history: HistoryEntry[] };

/** `listOf` must give checked records of the collection that it is asked for. */
export const buildCollections = (
	listOf: (name: Collection) => readonly unknown[],
) =>
	Object.fromEntries(
		COLLECTIONS.map((name) => [name, listOf(name)]),
	) as Collections;

export const EMPTY_RECORDS: Records = {
	...buildCollections(() => []),
	preferences: DEFAULT_PREFERENCES,
};

/** Watch items, steps and zones are stored in no order. */
export const inOrder = <T extends { position: number }>(list: readonly T[]) =>
	[...list].sort((one, other) => one.position - other.position);

export const findById = <T extends { id: string }>(
	list: readonly T[],
	id: string | null,
) => list.find((record) => record.id === id);

export const idsOf = (list: readonly { id: string }[]) =>
	new Set(list.map((record) => record.id));

/** For many look-ups, where `findById` would search the list each time. */
export const byId = <T extends { id: string }>(list: readonly T[]) =>
	new Map(list.map((record) => [record.id, record]));

/** Each batch's steps. Storage needs them side by side, to keep them on one page. */
export function stepsByPreset(steps: Records['steps']) {
	const groups = new Map<string, Records['steps']>();
	for (const step of steps) {
		const group = groups.get(step.presetId);
		if (group) group.push(step);
		else groups.set(step.presetId, [step]);
	}
	return [...groups.values()];
}
