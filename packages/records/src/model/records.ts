import type { BatchPreset, BatchStep } from './batch';
import type { Preferences } from './preferences';
import type { Profile } from './profile';
import type { Device, Site, Zone } from './site';
import type { WatchItem, Watchlist } from './watchlist';

/** Everything but the history, which is large and is read only on demand. */
export type Records = {
	profiles: Profile[];
	watchlists: Watchlist[];
	watchItems: WatchItem[];
	presets: BatchPreset[];
	steps: BatchStep[];
	sites: Site[];
	zones: Zone[];
	devices: Device[];
	preferences: Preferences;
};

export const COLLECTIONS = [
	'profiles',
	'watchlists',
	'watchItems',
	'presets',
	'steps',
	'sites',
	'zones',
	'devices',
] as const satisfies (keyof Records)[];

export type Collection = (typeof COLLECTIONS)[number];

export const EMPTY_RECORDS: Records = {
	profiles: [],
	watchlists: [],
	watchItems: [],
	presets: [],
	steps: [],
	sites: [],
	zones: [],
	devices: [],
	preferences: {
		defaultFormat: 'DEC',
		confirmWrites: true,
		historyMax: 2000,
		zoneView: 'list',
		zoneRefreshSec: 0,
		safetyAck: false,
	},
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
