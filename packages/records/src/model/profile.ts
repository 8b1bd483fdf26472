import { z } from 'zod';
import { parseHost } from '../host';
import { LIMITS } from '../limits';
import { count, id, name, parsedBy, timestamp, wholeNumber } from './fields';

export const addressFields = {
	host: z.string().transform(parsedBy(parseHost)),
	port: wholeNumber(LIMITS.port),
	station: wholeNumber(LIMITS.station),
};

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
	createdAt: timestamp,
	updatedAt: timestamp,
});

export type Profile = z.output<typeof profileSchema>;
export type PlcAddress = Pick<Profile, keyof typeof addressFields>;

export const PROFILE_DEFAULTS = {
	port: 500,
	station: 1,
	timeoutMs: 2000,
	retries: 1,
	readOnly: false,
} satisfies Partial<Profile>;

export const addressKey = ({ host, port, station }: PlcAddress) =>
	`${host}:${port}#${station}`;

export const isSameAddress = (one: PlcAddress, other: PlcAddress) =>
	addressKey(one) === addressKey(other);
