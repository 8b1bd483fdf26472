import {
	checkRef,
	isInput,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import type { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import type { PinnedTarget } from '../targets';

/** A bit is set with raw 1 and reset with raw 0. */
export type Change =
	| {
			kind: 'write';
			ref: RegisterRef;
			raw: number;
			/** How the user wrote the value, for the messages about it. */
			format?: ValueFormat;
			/** The user's name for the address, for History. */
			label?: string;
	  }
	| { kind: 'run' }
	| { kind: 'stop' };

export type Outcome =
	'confirmed' | 'accepted' | 'refused' | 'notSent' | 'unknown';

export type ChangeRecord = {
	id: string;
	change: Change;
	target: PinnedTarget;
	outcome: Outcome;
	ok: boolean;
	/** Raw values as the PLC gave them; 1 is RUN and 0 is STOP. Null if not read. */
	before: number | null;
	after: number | null;
	failure: Failure | null;
	at: number;
	durationMs: number;
};

/** Gets each record as *unknown* just before sending, and again, by id, when it ends. */
export type LogChange = (record: ChangeRecord) => Promise<unknown>;

export type ChangeOptions = {
	/** Drops the change if it has not left. A user's Stop goes ahead regardless. */
	cancellation?: Cancellation;
	/** The raw value that the user confirmed against. If the PLC holds another, nothing is sent. */
	expected?: number;
	isBatchStep?: boolean;
};

/** What the PLC should give once the change has taken. */
export function wantedValue(change: Change): number {
	if (change.kind === 'write') return change.raw;
	return change.kind === 'run' ? 1 : 0;
}

/** Why this change may never go to this target, if so. */
export function validateChange(
	target: { readOnly: boolean },
	change: Change,
): Failure | null {
	if (target.readOnly) return { code: 'readOnly' };
	if (change.kind !== 'write') return null;
	const { ref, raw } = change;
	if (isInput(ref)) return { code: 'inputAddress' };
	const fits = Number.isInteger(raw) && raw >= 0 && raw < 2 ** widthOf(ref);
	return checkRef(ref) ?? (fits ? null : { code: 'valueOutOfRange' });
}
