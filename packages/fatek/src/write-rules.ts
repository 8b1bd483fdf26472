import {
	FIRST_INPUT_REGISTER,
	touches,
	type RegisterRef,
	type RegisterType,
	type Span,
} from './address';

export type Caution =
	| 'stepRelay'
	| 'timer'
	| 'counter'
	| 'outputRegister'
	| 'serialPortSetting'
	| 'specialRegister'
	| 'specialRelay'
	| 'systemData';

const CAUTIONS: readonly [RegisterType, Span, Caution][] = [
	['S', [0, 999], 'stepRelay'],
	['T', [0, 255], 'timer'],
	['C', [0, 255], 'counter'],
	['R', [3904, 3967], 'outputRegister'],
	['R', [4044, 4044], 'serialPortSetting'],
	['R', [4047, 4047], 'serialPortSetting'],
	['R', [3968, 4167], 'specialRegister'],
	['M', [1912, 2001], 'specialRelay'],
	['D', [4000, 4095], 'systemData'],
];

/** Inputs mirror the wiring, and are never written. */
export const isInput = (ref: RegisterRef) =>
	ref.type === 'X' || touches(ref, 'R', [FIRST_INPUT_REGISTER, 3903]);

/** Why writing here needs a warning and a confirmation, if it does. */
export const cautionFor = (ref: RegisterRef): Caution | null =>
	CAUTIONS.find(([type, span]) => touches(ref, type, span))?.[2] ?? null;
