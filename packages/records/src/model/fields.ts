import {
	checkRef,
	fail,
	isInput,
	parseDecimal,
	parseInteger,
	refLabel,
	REGISTER_TYPES,
	succeed,
	type Result,
} from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { FieldProblem } from '../problem';
import { fitsIn } from '../text';

export type Range = { min: number; max: number };

/** Turns a parser into a zod transform whose issue carries the problem. */
export const parsedBy =
	<In, Out>(parse: (input: In) => Result<Out, FieldProblem>) =>
	(input: In, context: z.RefinementCtx<In>): Out => {
		const parsed = parse(input);
		if (parsed.ok) return parsed.value;
		context.addIssue({ code: 'custom', params: parsed.error });
		return z.NEVER;
	};

export const guardedBy = <T>(rule: (value: T) => FieldProblem | null) =>
	parsedBy((value: T) => {
		const problem = rule(value);
		return problem ? fail(problem) : succeed(value);
	});

/**
 * A rule for a field that depends on the record's `ref`. It runs whenever those
 * two are sound, so that a form shows all of its problems at once.
 */
export const givenRef = <T>(
	field: keyof T & string,
	rule: (record: T) => FieldProblem | null,
) =>
	z.superRefine<T>(
		(record, context) => {
			const params = rule(record);
			if (params) context.addIssue({ code: 'custom', path: [field], params });
		},
		{
			when: ({ issues }) =>
				issues.every(({ path = [] }) =>
					[undefined, 'ref', field].every((needed) => path[0] !== needed),
				),
		},
	);

export const checkRange = (
	value: number,
	{ min, max }: Range,
): FieldProblem | null =>
	value < min || value > max ? { code: 'range', min, max } : null;

// Number fields also take a form's text, so forms need no rules of their own.
const numberOrText = z.union([z.number(), z.string()]);

export const wholeNumber = (range: Range) =>
	numberOrText.transform(
		parsedBy((input): Result<number, FieldProblem> => {
			if (typeof input === 'string')
				return parseInteger(input, range.min, range.max);
			const problem = checkRange(input, range);
			if (problem) return fail(problem);
			return Number.isInteger(input)
				? succeed(input)
				: fail({ code: 'notWhole' });
		}),
	);

export const decimalNumber = (range: Range) =>
	numberOrText
		.transform(parsedBy((input) => parseDecimal(String(input))))
		.transform(guardedBy((value) => checkRange(value, range)));

/** For a number whose range another field decides. */
export const anyWholeNumber = wholeNumber({ min: -Infinity, max: Infinity });

export const count = wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER });

const checkLength = (text: string, max: number): FieldProblem | null =>
	fitsIn(text, max) ? null : { code: 'tooLong', max };

const checkFilled = (max: number) =>
	guardedBy((text: string) =>
		text === '' ? { code: 'required' } : checkLength(text, max),
	);

export const text = (max: number) =>
	z
		.string()
		.trim()
		.transform(guardedBy((typed) => checkLength(typed, max)));

export const id = z.string().transform(checkFilled(LIMITS.idLength));

export const name = z.string().trim().transform(checkFilled(LIMITS.nameLength));

const ISO_TIME = z.regexes.datetime({ offset: true });
// That pattern allows any number of decimals.
const MAX_TIME_LENGTH = 35;
const TYPED_TIME =
	/^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:[.,]\d{1,9})?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)$/i;

/** Takes the usual spellings of ISO 8601. A time with no zone could be any of several. */
function parseTimestamp(typed: string): Result<string, FieldProblem> {
	if (typed.length <= MAX_TIME_LENGTH && ISO_TIME.test(typed))
		return succeed(typed);
	const [, date, time, seconds = ':00', hours, minutes = '00'] =
		TYPED_TIME.exec(typed.trim()) ?? [];
	const zone = hours ? `${hours}:${minutes}` : 'Z';
	const iso = `${date}T${time}${seconds.replace(',', '.')}${zone}`;
	return ISO_TIME.test(iso) ? succeed(iso) : fail({ code: 'notTimestamp' });
}

export const timestamp = z.string().transform(parsedBy(parseTimestamp));

export const ref = z
	.object({
		type: z.enum(REGISTER_TYPES),
		address: anyWholeNumber,
		is32: z.boolean(),
	})
	.transform(guardedBy(checkRef));

export const writableRef = ref.transform(
	guardedBy((target) =>
		isInput(target)
			? { code: 'inputAddress', address: refLabel(target) }
			: null,
	),
);

/** A field of another kind of record. What an editor left in it is dropped. */
export const unused = z
	.unknown()
	.optional()
	.transform(() => null);
