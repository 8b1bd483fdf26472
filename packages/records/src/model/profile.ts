import { plcKey, type StationAddress } from '@plc/fatek';
import { z } from 'zod';
import { parseHost } from '../host';
import { LIMITS } from '../limits';
import { count, id, name, parsedBy, timestamp, wholeNumber } from './fields';

export const addressFields = {
	host: z.string().transform(parsedBy(parseHost)),
	port: wholeNumber(LIMITS.port),
	station: wholeNumber(LIMITS.station),
};

const statusSchema = z.object({
	running: z.boolean(),
	ladderChecksumError: z.boolean(),
	watchdogError: z.boolean(),
	emergencyStop: z.boolean(),
});

export const profileSchema = z.object({
	id,
	name,
	...addressFields,
	timeoutMs: wholeNumber(LIMITS.timeoutMs),
	retries: wholeNumber(LIMITS.retries),
	readOnly: z.boolean().default(false),
	isActive: z.boolean().default(false),
	lastTestOk: z.boolean().nullable().default(null),
	lastTestMs: count.nullable().default(null),
	/** RUN or STOP and the faults, as the last test that passed found them. */
	lastTestStatus: statusSchema.nullable().default(null),
	createdAt: timestamp,
	updatedAt: timestamp,
});

export type Profile = z.output<typeof profileSchema>;

export const PROFILE_DEFAULTS = {
	port: 500,
	station: 1,
	timeoutMs: 2000,
	retries: 1,
	readOnly: false,
} satisfies Partial<Profile>;

export const isSameAddress = (one: StationAddress, other: StationAddress) =>
	plcKey(one) === plcKey(other);

/** "Not tested", if there is no profile. */
export const testResultOf = (profile?: Profile) => ({
	lastTestOk: profile?.lastTestOk ?? null,
	lastTestMs: profile?.lastTestMs ?? null,
	lastTestStatus: profile?.lastTestStatus ?? null,
});
