import {
	fail,
	succeed,
	type PlcStatus,
	type Result,
	type StationAddress,
} from '@plc/fatek';
import type { z } from 'zod';
import { checkRecord } from '../model/check';
import {
	isSameAddress,
	profileSchema,
	testResultOf,
	type Profile,
} from '../model/profile';
import { findById, type Records } from '../model/records';
import type { FieldProblem } from '../problem';
import {
	change,
	revise,
	upsert,
	withoutId,
	withValid,
	type EditResult,
} from './edit';

const foldName = (name: string) =>
	name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** A profile may keep a shared name that it was stored or imported with. */
function isNameTaken(profiles: Profile[], id: string, name: string) {
	const holders = profiles.filter(
		(profile) => foldName(profile.name) === foldName(name),
	);
	return holders.length > 0 && !findById(holders, id);
}

/** `checkRecord` for the profile form, which also refuses another profile's name. */
export function checkProfile(
	profiles: Profile[],
	draft: { id: string; name: string },
): Result<Profile, Record<string, FieldProblem>> {
	const checked = checkRecord(profileSchema, draft);
	return isNameTaken(profiles, draft.id, draft.name)
		? fail({ ...(!checked.ok && checked.error), name: { code: 'nameTaken' } })
		: checked;
}

/** The active flag and the test result are not the form's to set. */
export const saveProfile = (
	records: Records,
	draft: z.input<typeof profileSchema>,
): EditResult =>
	withValid(profileSchema, draft, (profile) => {
		if (isNameTaken(records.profiles, profile.id, profile.name))
			return fail({ code: 'nameTaken' });
		const old = findById(records.profiles, profile.id);
		const tested = old && isSameAddress(old, profile) ? old : undefined;
		return change(records, {
			profiles: upsert(records.profiles, {
				...profile,
				isActive: old?.isActive ?? false,
				...testResultOf(tested),
				createdAt: old?.createdAt ?? profile.createdAt,
			}),
		});
	});

/** Links to it stay: cleared, they would fall back to the active PLC. */
export const deleteProfile = (records: Records, id: string): EditResult =>
	change(records, { profiles: withoutId(records.profiles, id) });

export function activateProfile(records: Records, id: string): EditResult {
	if (!findById(records.profiles, id)) return fail({ code: 'missingRecord' });
	return change(records, {
		profiles: revise(records.profiles, (profile) => ({
			...profile,
			isActive: profile.id === id,
		})),
	});
}

/**
 * `latencyMs` and `status` are null for a failed test. The result is dropped if the profile
 * was deleted or given another address while the test ran.
 */
export function recordTestResult(
	records: Records,
	tested: StationAddress & { id: string },
	latencyMs: number | null,
	status: PlcStatus | null = null,
): EditResult {
	const profile = findById(records.profiles, tested.id);
	if (!profile || !isSameAddress(profile, tested)) return succeed(records);
	const result = {
		lastTestOk: latencyMs !== null,
		lastTestMs: latencyMs && Math.round(latencyMs),
		lastTestStatus: status,
	};
	return withValid(profileSchema, { ...profile, ...result }, (updated) =>
		change(records, { profiles: upsert(records.profiles, updated) }),
	);
}
