import { refKey, refLabel, refsFrom, type RegisterRef } from '@plc/fatek';
import type { RegisterQuery } from '@plc/records';
import { withWidth } from '#/i18n/value-text';

export const MOST_VALUES = 64;
const MOST_RECENT = 8;

/** The addresses of a query, whatever its format. */
export type Range = Pick<RegisterQuery, 'start' | 'count'>;

export const rangeKey = ({ start, count }: Range) =>
	`${refKey(start)}×${count}`;

export const isSameRange = (one: Range, other: Range | null) =>
	other !== null && rangeKey(one) === rangeKey(other);

export function refsOf({ start, count }: Range): RegisterRef[] {
	const refs = refsFrom(start, count);
	return refs.ok ? refs.value : [start];
}

/** "D0–D15", or "D5" alone. */
export function rangeLabel(range: Range): string {
	const ends = [range.start, ...refsOf(range).slice(1).slice(-1)];
	return withWidth(ends.map(refLabel).join('–'), range.start);
}

export const withRecent = (recent: RegisterQuery[], query: RegisterQuery) =>
	[query, ...recent.filter((old) => !isSameRange(old, query))].slice(
		0,
		MOST_RECENT,
	);
