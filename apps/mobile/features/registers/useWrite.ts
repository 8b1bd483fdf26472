import {
	isInput,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
	useChange,
	useMustConfirm,
	useSheetBlock,
} from '#/features/plc/useChange';
import { failureMessage } from '#/i18n/failure-text';
import { useTypedValue } from './useTypedValue';

export type WriteRequest = {
	target: PinnedTarget;
	register: RegisterRef;
	format: ValueFormat;
	/** Opens at the confirmation of this value. */
	proposed?: number;
	onClose(): void;
};

/** One write, from choosing its value through the confirmation to the outcome. */
export function useWrite({
	target,
	register,
	format,
	proposed,
	onClose,
}: WriteRequest) {
	const typed = useTypedValue(widthOf(register) === 32 ? 32 : 16, format);
	const changeTo = (raw: number) =>
		({ kind: 'write', ref: register, raw, format: typed.format }) as const;
	const [asked, setAsked] = useState(
		proposed === undefined ? null : changeTo(proposed),
	);
	const { send, isSending, outcome, forgetOutcome } = useChange(
		target,
		onClose,
	);
	const mustConfirm = useMustConfirm(register);
	const sheetBlock = useSheetBlock(target);
	const block = isInput(register)
		? failureMessage({ code: 'inputAddress' })
		: sheetBlock;

	function choose(raw: number | null) {
		if (raw === null || block) return;
		Keyboard.dismiss();
		if (mustConfirm) setAsked(changeTo(raw));
		else void send(changeTo(raw));
	}

	return {
		typed,
		asked,
		outcome,
		block,
		isSending,
		mustConfirm,
		choose,
		confirm: () => asked && void send(asked),
		startAgain() {
			forgetOutcome();
			setAsked(null);
		},
	};
}

export type Write = ReturnType<typeof useWrite>;
