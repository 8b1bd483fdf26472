import { widthOf, type RegisterRef, type ValueFormat } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import { Keyboard } from 'react-native';
import {
	useRegisterChange,
	type WriteChange,
} from '#/features/plc/useRegisterChange';
import { useTypedValue } from './useTypedValue';

export type WriteRequest = {
	target: PinnedTarget;
	register: RegisterRef;
	format: ValueFormat;
	/** Opens at the confirmation of this value. */
	proposed?: number;
	onClose(): void;
};

/** One write, from typing its value through the confirmation to the outcome. */
export function useWrite({
	target,
	register,
	format,
	proposed,
	onClose,
}: WriteRequest) {
	const typed = useTypedValue(widthOf(register) === 32 ? 32 : 16, format);
	const writeOf = (raw: number): WriteChange => ({
		kind: 'write',
		ref: register,
		raw,
		format: typed.format,
	});
	const change = useRegisterChange(target, register, {
		proposed: proposed === undefined ? undefined : writeOf(proposed),
		onConfirmed: onClose,
	});

	function choose(raw: number | null) {
		if (raw === null || change.block) return;
		Keyboard.dismiss();
		change.ask(writeOf(raw));
	}

	return { ...change, typed, choose };
}

export type Write = ReturnType<typeof useWrite>;
