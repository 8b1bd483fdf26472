import { fail, succeed } from '@plc/fatek';
import type { z } from 'zod';
import {
	isSameAddress,
	profileSchema,
	type PlcAddress,
} from '../model/profile';
import { findById, type Records } from '../model/records';
import {
	change,
	revise,
	upsert,
	withoutId,
	withValid,
	type EditResult,
} from './edit';

/** The active flag and the test result are not the form's to set. */
export const saveProfile = (
	records: Records,
	draft: z.input<typeof profileSchema>,
): EditResult =>
	withValid(profileSchema, draft, (profile) => {
		const old = findById(records.profiles, profile.id);
		const tested = old && isSameAddress(old, profile) ? old : undefined;
		return change(records, {
			profiles: upsert(records.profiles, {
				...profile,
				isActive: old?.isActive ?? false,
				lastTestOk: tested?.lastTestOk ?? null,
				lastTestMs: tested?.lastTestMs ?? null,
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
 * `latencyMs` is null for a failed test. The result is dropped if the profile
 * was deleted or given another address while the test ran.
 */
export function recordTestResult(
	records: Records,
	tested: PlcAddress & { id: string },
	latencyMs: number | null,
): EditResult {
	const profile = findById(records.profiles, tested.id);
	if (!profile || !isSameAddress(profile, tested)) return succeed(records);
	const result = {
		lastTestOk: latencyMs !== null,
		lastTestMs: latencyMs && Math.round(latencyMs),
	};
	return withValid(profileSchema, { ...profile, ...result }, (updated) =>
		change(records, { profiles: upsert(records.profiles, updated) }),
	);
}
