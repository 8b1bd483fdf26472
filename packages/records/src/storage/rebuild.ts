import type { HistoryEntry } from '../model/history-entry';
import { DEFAULT_PREFERENCES, type Preferences } from '../model/preferences';
import type { Profile } from '../model/profile';
import {
	buildCollections,
	byId,
	SECTION_SCHEMAS,
	SECTIONS,
	stepsByPreset,
	type Records,
	type Section,
} from '../model/records';
import { parseJson } from '../text';
import type { KeyValueStore } from './key-value-store';
import { pageKey } from './keys';

/** A page's section shows in the shape of its records. The schemas take every older format. */
function identify(text: string | null) {
	const list = parseJson(text ?? '');
	if (!Array.isArray(list)) return null;
	const section = SECTIONS.find(
		(name) => SECTION_SCHEMAS[name].safeParse(list[0]).success,
	);
	const records: unknown[] | undefined =
		section && SECTION_SCHEMAS[section].array().safeParse(list).data;
	return records ? { section, records } : null;
}

const latest = <T extends { id: string }>(versions: T[]) => [
	...byId(versions).values(),
];

/** Of two versions of a profile, the guard of either holds. */
function safestProfiles(versions: Profile[]): Profile[] {
	const active = latest(versions.filter(({ isActive }) => isActive));
	return latest(versions).map((profile) => ({
		...profile,
		isActive: profile.isActive && active.length === 1,
		readOnly: versions.some((each) => each.id === profile.id && each.readOnly),
	}));
}

/** Leaves out each batch that was found in two versions: a mix is a sequence that nobody wrote. */
function unambiguousSteps(versions: Records['steps']) {
	return stepsByPreset(versions).flatMap((steps) => {
		const texts = new Set(steps.map((step) => JSON.stringify(step)));
		const positions = new Set(steps.map(({ position }) => position));
		const unique = latest(steps);
		const isOneVersion =
			texts.size === unique.length &&
			positions.size === unique.length &&
			steps.length % unique.length === 0;
		return isOneVersion ? unique : [];
	});
}

/**
 * Reads the data from its pages alone, for when the manifest is gone. Pages
 * left by a killed save are among them, so a record may come in two versions.
 */
export async function rebuild(storage: KeyValueStore, pageIds: number[]) {
	const pages = await Promise.all(
		pageIds.map(async (id) => ({
			id,
			...identify(await storage.getItem(pageKey(id)).catch(() => null)),
		})),
	);
	const pagesOf = <T>(name: Section) =>
		pages.flatMap(({ section, records }) =>
			section === name ? [records as T[]] : [],
		);
	const unreadable = pages.filter(({ section }) => !section);

	const allSteps = pagesOf<Records['steps'][number]>('steps').flat();
	// An unreadable page may have held the rest of any batch.
	const steps = unreadable.length > 0 ? [] : unambiguousSteps(allSteps);
	const lostSteps = latest(allSteps).length - steps.length;

	const settings = pagesOf<Preferences>('preferences').flat();
	const records: Records = {
		...buildCollections((name) => latest(pagesOf<{ id: string }>(name).flat())),
		profiles: safestProfiles(pagesOf<Profile>('profiles').flat()),
		steps,
		preferences: {
			...(settings.at(-1) ?? DEFAULT_PREFERENCES),
			...(settings.some((each) => each.confirmWrites) && {
				confirmWrites: true,
			}),
		},
	};
	// Updating an entry gives its page a new id, so only times give the order.
	const startOf = ([entry]: HistoryEntry[]) => Date.parse(entry?.at ?? '');
	const history = pagesOf<HistoryEntry>('history').sort(
		(one, other) => startOf(one) - startOf(other),
	);
	return {
		records,
		/** Oldest first. */
		history: latest(history.flat()),
		missing: { steps: lostSteps, preferences: settings.length > 0 ? 0 : 1 },
		unreadablePages: unreadable.length,
		setAside: pages
			.filter(({ section }) => !section || (section === 'steps' && lostSteps))
			.map(({ id }) => id),
	};
}
