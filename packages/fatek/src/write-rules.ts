import {
	touches,
	type RegisterRef,
	type RegisterType,
	type Span,
} from './address';

export type Caution =
	| 'timer'
	| 'counter'
	| 'outputRegister'
	| 'specialRegister'
	| 'specialRelay'
	| 'systemData';

const CAUTIONS: readonly [RegisterType, Span, Caution][] = [
	['T', [0, 255], 'timer'],
	['C', [0, 255], 'counter'],
	['R', [3904, 3967], 'outputRegister'],
	['R', [3968, 4167], 'specialRegister'],
	['M', [1912, 2001], 'specialRelay'],
	['D', [4000, 4095], 'systemData'],
];

/** Inputs mirror the wiring, and are never written. */
export const isInput = (ref: RegisterRef) =>
	ref.type === 'X' || touches(ref, 'R', [3840, 3903]);

/** Why writing here needs a warning and a confirmation, if it does. */
export const cautionFor = (ref: RegisterRef): Caution | null =>
	CAUTIONS.find(([type, span]) => touches(ref, type, span))?.[2] ?? null;
