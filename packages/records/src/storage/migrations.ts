import type { Section } from '../model/records';

/** What each record of a section needs to go from the format before to `format`. */
type Migration = { format: number } & Partial<
	Record<Section, (record: object) => object>
>;

/** Append only: users' devices hold pages of every format that was released. */
const MIGRATIONS: Migration[] = [
	{
		format: 2,
		profiles: (profile) => ({ ...profile, lastTestStatus: null }),
		history: (entry) => ({
			...entry,
			profileId: null,
			label: null,
			ref: null,
			format: null,
			written: null,
		}),
	},
];

export const STORAGE_FORMAT = MIGRATIONS.at(-1)?.format ?? 1;

/** Brings the records of a page that was written in `format` up to date. */
export function migrate(section: Section, format: number, records: object[]) {
	return MIGRATIONS.reduce((older, migration) => {
		const upgrade = migration.format > format && migration[section];
		return upgrade ? older.map(upgrade) : older;
	}, records);
}
