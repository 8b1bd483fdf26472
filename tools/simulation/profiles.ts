import type { Link, TargetProfile } from '@plc/link';
import type { Sheet } from './change-checker';
import type { Random } from './random';
import { HOSTS, PORT, type Plant } from './plant';

const PROFILE_COUNT = 5;
const SHEETS_KEPT = 3;
/** No PLC has station 9. */
const STATIONS = [
	9,
	...Array.from({ length: 24 }, (_, index) => 1 + (index % 2)),
];

type OpenSheet = Sheet & { profileId: string; asActive: boolean };

/** The user's profiles and open sheets. It works out which sheets are invalid without asking the link. */
export class Profiles {
	private profiles: TargetProfile[];
	/** Sheets on screen come last. Earlier ones may still have a change under way. */
	private sheets: OpenSheet[] = [];
	private serial = 0;

	constructor(
		private readonly link: Link,
		private readonly plant: Plant,
		private readonly random: Random,
	) {
		this.profiles = Array.from({ length: PROFILE_COUNT }, (_, index) =>
			this.randomProfile(index === 0),
		);
		link.setProfiles(this.profiles);
	}

	pick(): TargetProfile {
		return this.random.pick(this.profiles);
	}

	openSheet(): void {
		const asActive = this.random.chance(0.5);
		const profile =
			(asActive && this.profiles.find(({ isActive }) => isActive)) ||
			this.pick();
		const target = this.link.pinTarget(asActive ? null : profile.id);
		if (!target) throw new Error('A profile that exists gave no target');
		this.sheets = this.sheets.filter(
			({ isInvalid }, index) =>
				!isInvalid || index >= this.sheets.length - SHEETS_KEPT,
		);
		this.sheets.push({
			target,
			...this.plant.placeOf(profile),
			isInvalid: profile.readOnly || target.station !== profile.station,
			profileId: profile.id,
			asActive,
		});
	}

	pickSheet(): Sheet {
		if (this.sheets.length === 0 || this.random.chance(0.5)) this.openSheet();
		return this.random.pick(this.sheets.slice(-SHEETS_KEPT));
	}

	activate(): void {
		const chosen = this.pick();
		if (!chosen.isActive) this.invalidateSheets(({ asActive }) => asActive);
		this.save((profile) => ({ ...profile, isActive: profile === chosen }));
		this.link.connect(chosen);
	}

	/** Gives a profile new settings, or deletes it for a new one. */
	edit(): void {
		const old = this.pick();
		const fresh = this.randomProfile(old.isActive);
		if (this.random.chance(0.8)) fresh.id = old.id;
		const guarded = ['id', 'host', 'station', 'readOnly'] as const;
		if (guarded.some((field) => fresh[field] !== old[field]))
			this.invalidateSheets(({ profileId }) => profileId === old.id);
		this.save((profile) => (profile === old ? fresh : profile));
	}

	roam(): void {
		this.invalidateSheets(() => true);
		this.plant.roam();
		this.link.noteNetworkChange();
	}

	private invalidateSheets(applies: (sheet: OpenSheet) => boolean): void {
		for (const sheet of this.sheets) sheet.isInvalid ||= applies(sheet);
	}

	private save(edit: (profile: TargetProfile) => TargetProfile): void {
		this.profiles = this.profiles.map(edit);
		this.link.setProfiles(this.profiles);
	}

	private randomProfile(isActive: boolean): TargetProfile {
		const { random } = this;
		const id = `profile-${++this.serial}`;
		return {
			id,
			name: id,
			host: random.pick(HOSTS),
			port: PORT,
			station: random.pick(STATIONS),
			timeoutMs: random.pick([
				500, 500, 500, 500, 1000, 1000, 2000, 2000, 10_000,
			]),
			retries: random.below(4),
			readOnly: random.chance(0.03),
			isActive,
		};
	}
}
