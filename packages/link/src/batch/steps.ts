import { numberAt, type RegisterRef } from '@plc/fatek';
import type { Change, ChangeRecord } from '../changes/change';
import type { Failure } from '../failure';

export type Condition = {
	kind: 'waitFor';
	ref: RegisterRef;
	op: '=' | '!=' | '>' | '<';
	value: number;
	signed: boolean;
	timeoutMs: number;
};

export type RunStep =
	| Change
	| { kind: 'read'; ref: RegisterRef }
	| { kind: 'delay'; ms: number }
	| { kind: 'waitUntil'; time: string }
	| Condition;

export type RunFailure =
	| Failure
	| {
			code: 'conditionTimeout' | 'waitTooLong' | 'waitLate' | 'changeFailed';
	  };

export type StepReport = {
	state: 'pending' | 'active' | 'done' | 'halted';
	/** The raw value that a read or a condition last saw. */
	raw?: number;
	/** Wall time at which a wait ends. */
	until?: number;
	record?: ChangeRecord;
	/** How long a read step took. */
	durationMs?: number;
	/** A Run step that had nothing to send. */
	wasAlreadyRunning?: boolean;
};

export type RunProgress = {
	state: 'running' | 'waiting' | 'stopping' | 'done' | 'failed' | 'aborted';
	stepIndex: number;
	reports: readonly StepReport[];
	failure: RunFailure | null;
};

export const isChange = (step: RunStep): step is Change =>
	step.kind === 'write' || step.kind === 'run' || step.kind === 'stop';

/** Such a batch starts only with the hold. */
export const switchesPlc = (steps: readonly RunStep[]) =>
	steps.some(({ kind }) => kind === 'run' || kind === 'stop');

export const isUnderWay = ({ state }: RunProgress) =>
	state === 'running' || state === 'waiting' || state === 'stopping';

export function isMet(
	{ ref, op, value, signed }: Condition,
	raw: number,
): boolean {
	const read = numberAt(ref, raw, signed);
	return {
		'=': read === value,
		'!=': read !== value,
		'>': read > value,
		'<': read < value,
	}[op];
}
