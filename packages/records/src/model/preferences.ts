import { VALUE_FORMATS } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { wholeNumber } from './fields';

export const ZONE_REFRESH_SECONDS = [0, 2, 5, 10] as const;

export const preferencesSchema = z.object({
	defaultFormat: z.enum(VALUE_FORMATS),
	confirmWrites: z.boolean(),
	historyMax: wholeNumber(LIMITS.historyMax),
	zoneView: z.enum(['list', 'grid']),
	zoneRefreshSec: z.literal(ZONE_REFRESH_SECONDS),
	safetyAck: z.boolean(),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
	defaultFormat: 'DEC',
	confirmWrites: true,
	historyMax: 2000,
	zoneView: 'list',
	zoneRefreshSec: 0,
	safetyAck: false,
};
