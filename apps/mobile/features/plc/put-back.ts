import type { RegisterRef, ValueFormat } from '@plc/fatek';
import type { Outcome } from '@plc/link';

/** The way back from a write: its old value, and the value that took its place. */
export type PutBack = {
	ref: RegisterRef;
	format: ValueFormat;
	before: number;
	written: number;
};

type PastWrite = { [Key in keyof PutBack]: PutBack[Key] | null } & {
	outcome: Outcome | null;
};

export const mayHaveChanged = (outcome: Outcome | null) =>
	outcome !== 'notSent' && outcome !== 'refused';

/** Null if the write cannot have changed anything, or too little is known about it. */
export function putBackOf(write: PastWrite): PutBack | null {
	const { ref, format, before, written, outcome } = write;
	if (!mayHaveChanged(outcome)) return null;
	if (!ref || !format || before === null || written === null) return null;
	return before === written ? null : { ref, format, before, written };
}
