import {
	fail,
	hasWidthChoice,
	pageFrom,
	parseAddress,
	parseInteger,
	refsFrom,
	splitAddress,
	succeed,
	widthOf,
	type RegisterType,
	type Result,
	type ValueFormat,
} from '@plc/fatek';
import type { RegisterQuery } from '@plc/records';
import { problemText } from '#/i18n/problem-text';
import { MOST_VALUES } from './query';

/** The query as it stands in the form. */
export type Draft = {
	type: RegisterType;
	start: string;
	count: string;
	is32: boolean;
	format: ValueFormat;
};

export type DraftError = { field: 'start' | 'count'; text: string };

export const draftOf = ({ start, count, format }: RegisterQuery): Draft => ({
	type: start.type,
	start: String(start.address),
	count: String(count),
	is32: hasWidthChoice(start.type) ? start.is32 : format === 'FLOAT',
	format,
});

// The fields never disagree: whichever was set last wins.

/** A drawing names a FLOAT by its first word, so that format keeps 32-bit on. */
export function withStart(draft: Draft, start: string): Draft {
	const { prefix } = splitAddress(start);
	if (!prefix) return { ...draft, start };
	return {
		...draft,
		start,
		type: prefix.type,
		is32: !!prefix.is32 || draft.format === 'FLOAT',
		count: String(prefix.pointCount ?? draft.count),
	};
}

export const withType = (draft: Draft, type: RegisterType): Draft => ({
	...draft,
	type,
	start: splitAddress(draft.start).rest,
});

export function with32Bit(draft: Draft, is32: boolean): Draft {
	const { prefix, rest } = splitAddress(draft.start);
	return {
		...draft,
		is32,
		start: prefix?.is32 && !is32 ? prefix.type + rest : draft.start,
		format: draft.format === 'FLOAT' && !is32 ? 'DEC' : draft.format,
	};
}

export const withFormat = (draft: Draft, format: ValueFormat): Draft => ({
	...draft,
	format,
	is32: draft.is32 || format === 'FLOAT',
});

/** The query, with the bit that an address such as R100.3 names. */
export function checkDraft(
	draft: Draft,
): Result<{ query: RegisterQuery; bit?: number }, DraftError> {
	const address = parseAddress(draft.start, draft);
	if (!address.ok)
		return fail({ field: 'start', text: problemText(address.error) });
	const { ref: start, bit } = address.value;
	const count = parseInteger(draft.count, 1, MOST_VALUES);
	const refs = count.ok ? refsFrom(start, count.value) : count;
	if (!refs.ok) return fail({ field: 'count', text: problemText(refs.error) });
	const query = { start, count: refs.value.length, format: draft.format };
	return succeed({ query, bit });
}

/** For a type with no choice of width, such as the counters from C200 on. */
export function isAlways32(draft: Draft): boolean {
	const checked = checkDraft(draft);
	return checked.ok && widthOf(checked.value.query.start) === 32;
}

/** The page after or before the draft's, or the shown one's while the draft is faulty. Null at an end of the map. */
export function pageBeside(
	draft: Draft,
	shown: RegisterQuery | null,
	direction: 1 | -1,
): RegisterQuery | null {
	const checked = checkDraft(draft);
	const from = checked.ok ? checked.value.query : shown;
	const start = from && pageFrom(from.start, from.count, direction);
	return start && { ...from, start };
}
