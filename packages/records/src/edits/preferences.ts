import type { z } from 'zod';
import { preferencesSchema } from '../model/preferences';
import type { Records } from '../model/records';
import { change, keepIfEqual, withValid, type EditResult } from './edit';

export const setPreferences = (
	records: Records,
	changes: Partial<z.input<typeof preferencesSchema>>,
): EditResult =>
	withValid(preferencesSchema, { ...records.preferences, ...changes }, (next) =>
		change(records, { preferences: keepIfEqual(records.preferences, next) }),
	);
