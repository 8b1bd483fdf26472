import { fail, succeed, type Result } from '@plc/fatek';
import type { z } from 'zod';
import { checkUntilFault } from '../model/check';
import type { BrokenReference } from '../model/references';
import { findById, type Records } from '../model/records';
import type { RecordProblem } from '../problem';

// Whatever an edit leaves alone keeps its identity. Storage relies on that to
// write only what changed, and the screens to redraw only what changed.

export type EditResult = Result<Records, RecordProblem>;

/** Leaves out fields that the edit fills in, from each kind of a union. */
export type Draft<T, Filled extends string> = T extends unknown
	? Omit<T, Filled>
	: never;

/** Nothing is stored unchecked, so whatever is exported can be imported. */
export function withValid<T>(
	schema: z.ZodType<T>,
	candidate: unknown,
	edit: (record: T) => EditResult,
): EditResult {
	const checked = checkUntilFault(schema, candidate);
	return checked.ok ? edit(checked.value) : fail(checked.error.problem);
}

export function change(
	records: Records,
	changes: Partial<Records>,
	checkLinks?: (changed: Records) => BrokenReference | null,
): EditResult {
	const changed = { ...records, ...changes };
	const keys = Object.keys(changes) as (keyof Records)[];
	if (keys.every((key) => changed[key] === records[key]))
		return succeed(records);
	const fault = checkLinks?.(changed);
	return fault ? fail(fault.problem) : succeed(changed);
}

export const keepIfEqual = <T>(old: T, next: T) =>
	old === next || JSON.stringify(old) === JSON.stringify(next) ? old : next;

export function revise<T>(list: T[], revision: (record: T) => T): T[] {
	const revised = list.map((record) => keepIfEqual(record, revision(record)));
	return revised.every((record, index) => record === list[index])
		? list
		: revised;
}

export const upsert = <T extends { id: string }>(list: T[], record: T) =>
	findById(list, record.id)
		? revise(list, (old) => (old.id === record.id ? record : old))
		: [...list, record];

export const without = <T>(list: T[], isGone: (record: T) => boolean) =>
	list.some(isGone) ? list.filter((record) => !isGone(record)) : list;

export const withoutId = <T extends { id: string }>(list: T[], id: string) =>
	without(list, (record) => record.id === id);

/** A record keeps its place among its siblings, and a new one goes last. */
export const positionAmong = (
	siblings: { id: string; position: number }[],
	id: string,
) =>
	findById(siblings, id)?.position ??
	siblings.reduce((next, { position }) => Math.max(next, position + 1), 0);
