import { fail, succeed, type Result } from '@plc/fatek';
import type { z } from 'zod';
import type { FieldProblem } from '../problem';

type Fault = { field: string; problem: FieldProblem };

function faultOf(issue: z.core.$ZodIssue): Fault {
	// A record that is no object lacks its first field, the id.
	const field = String(issue.path[0] ?? 'id');
	if (issue.code === 'custom')
		return { field, problem: issue.params as FieldProblem };
	const absent = issue.input === undefined || issue.input === null;
	return { field, problem: { code: absent ? 'required' : 'invalid' } };
}

function findFaults<T>(
	schema: z.ZodType<T>,
	candidate: unknown,
): Result<T, Fault[]> {
	const parsed = schema.safeParse(candidate, { reportInput: true });
	return parsed.success
		? succeed(parsed.data)
		: fail(parsed.error.issues.map(faultOf));
}

/**
 * Gives the record, tidied, or a problem for each faulty field. Number fields
 * may hold typed text. Any problem inside a register comes under `ref`.
 */
export function checkRecord<T>(
	schema: z.ZodType<T>,
	candidate: unknown,
): Result<T, Record<string, FieldProblem>> {
	const checked = findFaults(schema, candidate);
	if (checked.ok) return checked;
	const problems: Record<string, FieldProblem> = {};
	for (const { field, problem } of checked.error) problems[field] ??= problem;
	return fail(problems);
}

/** As `checkRecord`, for callers that report only the first faulty field. */
export function checkUntilFault<T>(
	schema: z.ZodType<T>,
	candidate: unknown,
): Result<T, Fault> {
	const checked = findFaults(schema, candidate);
	return checked.ok ? checked : fail(checked.error.reduce((first) => first));
}
