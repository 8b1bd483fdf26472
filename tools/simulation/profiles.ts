import type { Link, TargetProfile } from '@plc/link';
import type { Sheet } from './change-judge';
import type { Dice } from './dice';
import { HOSTS, PORT, type Plant } from './plant';

const PROFILE_COUNT = 5;
const SHEETS_KEPT = 3;
/** No PLC has station 9. */
const STATIONS = [1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 9];

type OpenSheet = Sheet & { profileId: string; asActive: boolean };

/** The user's profiles, and the sheets opened on them, voided apart from the link's own rules. */
export class Profiles {
	private profiles: TargetProfile[];
	/** Sheets on screen come last. Earlier ones may still have a change under way. */
	private sheets: OpenSheet[] = [];
	private serial = 0;

	constructor(
		private readonly link: Link,
		private readonly plant: Plant,
		private readonly dice: Dice,
	) {
		this.profiles = Array.from({ length: PROFILE_COUNT }, (_, index) =>
			this.invent(index === 0),
		);
		link.setProfiles(this.profiles);
	}

	pick(): TargetProfile {
		return this.dice.pick(this.profiles);
	}

	openSheet(): void {
		const asActive = this.dice.chance(0.5);
		const profile =
			(asActive && this.profiles.find(({ isActive }) => isActive)) ||
			this.pick();
		const target = this.link.pinTarget(asActive ? null : profile.id);
		if (!target) throw new Error('A profile that exists gave no target');
		this.sheets = this.sheets.filter(
			({ isVoid }, index) =>
				!isVoid || index >= this.sheets.length - SHEETS_KEPT,
		);
		this.sheets.push({
			target,
			site: this.plant.siteAt(profile.host),
			isVoid: profile.readOnly || target.station !== profile.station,
			profileId: profile.id,
			asActive,
		});
	}

	pickSheet(): Sheet {
		if (this.sheets.length === 0 || this.dice.chance(0.5)) this.openSheet();
		return this.dice.pick(this.sheets.slice(-SHEETS_KEPT));
	}

	activate(): void {
		const chosen = this.pick();
		if (!chosen.isActive) this.voidSheets(({ asActive }) => asActive);
		this.save((profile) => ({ ...profile, isActive: profile === chosen }));
		this.link.connect(chosen);
	}

	/** Gives a profile new settings, or deletes it for a new one. */
	edit(): void {
		const old = this.pick();
		const fresh = this.invent(old.isActive);
		if (this.dice.chance(0.8)) fresh.id = old.id;
		const guarded = ['id', 'host', 'station', 'readOnly'] as const;
		if (guarded.some((field) => fresh[field] !== old[field]))
			this.voidSheets(({ profileId }) => profileId === old.id);
		this.save((profile) => (profile === old ? fresh : profile));
	}

	roam(): void {
		this.voidSheets(() => true);
		this.plant.roam();
		this.link.noteNetworkChange();
	}

	private voidSheets(applies: (sheet: OpenSheet) => boolean): void {
		for (const sheet of this.sheets) sheet.isVoid ||= applies(sheet);
	}

	private save(edit: (profile: TargetProfile) => TargetProfile): void {
		this.profiles = this.profiles.map(edit);
		this.link.setProfiles(this.profiles);
	}

	private invent(isActive: boolean): TargetProfile {
		const { dice } = this;
		const id = `profile-${++this.serial}`;
		return {
			id,
			name: id,
			host: dice.pick(HOSTS),
			port: PORT,
			station: dice.pick(STATIONS),
			timeoutMs: dice.pick([500, 500, 1000, 2000]),
			retries: dice.below(4),
			readOnly: dice.chance(0.05),
			isActive,
		};
	}
}
