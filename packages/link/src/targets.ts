import { plcKey, type StationAddress } from '@plc/fatek';
import type { InvalidTarget } from './failure';

/** A PLC and how patiently to ask it. */
export type Target = StationAddress & {
	name: string;
	timeoutMs: number;
	retries: number;
};

export type TargetProfile = Target & {
	id: string;
	readOnly: boolean;
	isActive: boolean;
};

/** A profile as it stood when a sheet or run opened. Changes go only to one of these. */
export type PinnedTarget = Target & {
	profileId: string;
	readOnly: boolean;
	followsActive: boolean;
	pinnedAt: number;
};

/** Shared objects, so that a view can tell an unchanged reason by its identity. */
const REASONS = {
	profileDeleted: { code: 'profileDeleted' },
	profileChanged: { code: 'profileChanged' },
	noLongerActive: { code: 'noLongerActive' },
	networkChanged: { code: 'networkChanged' },
} as const;

/** The profiles that targets are pinned to. It counts revisions, so that a profile changed and changed back still invalidates a target. */
export class Targets {
	private revision = 0;
	private profiles = new Map<
		string,
		{ profile: TargetProfile; changedAt: number }
	>();
	private activeId: string | null = null;
	private activeChangedAt = 0;
	private networkChangedAt = 0;

	setProfiles(profiles: readonly TargetProfile[]): void {
		const revision = ++this.revision;
		const previous = this.profiles;
		this.profiles = new Map(
			profiles.map((profile) => {
				const old = previous.get(profile.id);
				const same =
					old &&
					plcKey(old.profile) === plcKey(profile) &&
					old.profile.readOnly === profile.readOnly;
				return [
					profile.id,
					{ profile, changedAt: same ? old.changedAt : revision },
				];
			}),
		);
		const activeId = profiles.find((profile) => profile.isActive)?.id ?? null;
		if (activeId !== this.activeId) this.activeChangedAt = revision;
		this.activeId = activeId;
	}

	noteNetworkChange(): void {
		this.networkChangedAt = ++this.revision;
	}

	/** A null id means the active profile. A deleted profile never falls back to it. */
	pin(profileId: string | null): PinnedTarget | null {
		const id = profileId ?? this.activeId;
		const profile = id === null ? undefined : this.profiles.get(id)?.profile;
		if (!profile) return null;
		const { name, host, port, station, timeoutMs, retries, readOnly } = profile;
		return {
			name,
			host,
			port,
			station,
			timeoutMs,
			retries,
			readOnly,
			profileId: profile.id,
			followsActive: profileId === null,
			pinnedAt: this.revision,
		};
	}

	/** On another network, the same address may be another PLC. */
	networkChangeSince(target: PinnedTarget): InvalidTarget | null {
		return this.networkChangedAt > target.pinnedAt
			? REASONS.networkChanged
			: null;
	}

	invalidReason(target: PinnedTarget): InvalidTarget | null {
		const entry = this.profiles.get(target.profileId);
		if (!entry) return REASONS.profileDeleted;
		if (entry.changedAt > target.pinnedAt) return REASONS.profileChanged;
		if (target.followsActive && this.activeChangedAt > target.pinnedAt)
			return REASONS.noLongerActive;
		return this.networkChangeSince(target);
	}
}
