import { VALUE_FORMATS } from '@plc/fatek';
import { z } from 'zod';
import { ref } from './fields';

const registerQuerySchema = z.object({
	start: ref,
	count: z.int().min(1).max(64),
	format: z.enum(VALUE_FORMATS),
});

// Whatever is absent or damaged takes its default, so this needs no migrations.
const viewStateSchema = z.object({
	/** The route name of the tab that was open. */
	tab: z.string().nullable().catch(null),
	query: registerQuerySchema.nullable().catch(null),
	/** Newest first. */
	recentQueries: registerQuerySchema.array().catch([]),
	isLive: z.boolean().catch(true),
	ticksOnPulse: z.boolean().catch(false),
});

export type RegisterQuery = z.output<typeof registerQuerySchema>;

/** Where the user was on this device. It is not exported, and losing it is harmless. */
export type ViewState = z.output<typeof viewStateSchema>;

export const DEFAULT_VIEW_STATE = viewStateSchema.parse({});

export const readViewState = (stored: unknown): ViewState =>
	viewStateSchema.safeParse(stored).data ?? DEFAULT_VIEW_STATE;
