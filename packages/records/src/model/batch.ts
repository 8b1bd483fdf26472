import {
	fail,
	succeed,
	tidyTyped,
	valueRange,
	widthOf,
	type RegisterRef,
	type Result,
} from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { FieldProblem } from '../problem';
import {
	anyWholeNumber,
	checkRange,
	count,
	givenRef,
	id,
	name,
	parsedBy,
	ref,
	timestamp,
	unused,
	wholeNumber,
	writableRef,
	type Range,
} from './fields';

export const COMPARISONS = ['=', '!=', '>', '<'] as const;

export const presetSchema = z.object({
	id,
	name,
	/** Null means whichever profile is active, or an action's own. */
	profileId: id.nullable(),
	updatedAt: timestamp,
});

function parseTimeOfDay(text: string): Result<string, FieldProblem> {
	const typed = tidyTyped(text);
	if (typed === '') return fail({ code: 'required' });
	return /^([01]?\d|2[0-3]):[0-5]\d$/.test(typed)
		? succeed(typed.padStart(5, '0'))
		: fail({ code: 'notTimeOfDay' });
}

function readableRange(target: RegisterRef, signed: boolean): Range {
	const width = widthOf(target);
	return width === 1 ? { min: 0, max: 1 } : valueRange(width, signed);
}

/** −1 and 65535 are the same 16 bits, so a write may give either. */
const writableRange = (target: RegisterRef): Range => ({
	min: readableRange(target, true).min,
	max: readableRange(target, false).max,
});

const stepOfKind = <const Kind extends string>(kind: Kind) =>
	z.object({
		id,
		presetId: id,
		position: count,
		kind: z.literal(kind),
		ref: unused,
		value: unused,
		ms: unused,
		time: unused,
		op: unused,
		timeoutMs: unused,
		signed: z.boolean().default(true),
	});

export const stepSchema = z.discriminatedUnion('kind', [
	stepOfKind('read').extend({ ref }),
	stepOfKind('write')
		.extend({ ref: writableRef, value: anyWholeNumber })
		.check(
			givenRef('value', (step) =>
				checkRange(step.value, writableRange(step.ref)),
			),
		),
	stepOfKind('run'),
	stepOfKind('stop'),
	stepOfKind('delay').extend({ ms: wholeNumber(LIMITS.delayMs) }),
	stepOfKind('waitUntil').extend({
		time: z.string().transform(parsedBy(parseTimeOfDay)),
	}),
	stepOfKind('waitFor')
		.extend({
			ref,
			value: anyWholeNumber,
			op: z.enum(COMPARISONS),
			timeoutMs: wholeNumber(LIMITS.waitTimeoutMs),
		})
		.check(
			givenRef('value', (step) =>
				checkRange(step.value, readableRange(step.ref, step.signed)),
			),
		),
]);

export const STEP_KINDS = stepSchema.options.map(
	(option) => option.shape.kind.value,
);

export type BatchPreset = z.output<typeof presetSchema>;
export type BatchStep = z.output<typeof stepSchema>;
