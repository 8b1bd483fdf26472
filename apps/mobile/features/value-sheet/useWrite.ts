import { refLabel, type RegisterRef, type ValueFormat } from '@plc/fatek';
import type { ChangeRecord, PinnedTarget } from '@plc/link';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
	mayHaveChanged,
	putBackOf,
	type PutBack,
} from '#/features/plc/put-back';
import {
	useRegisterChange,
	type WriteChange,
} from '#/features/plc/useRegisterChange';
import { useAddressNames } from '#/states/address-names';
import { useTypedValue } from './useTypedValue';

export type WriteOptions = {
	target: PinnedTarget;
	register: RegisterRef;
	format: ValueFormat;
	/** Without one, the user's name for the address is looked up. */
	label?: string;
	/** Opens at the confirmation of this raw value, and closes once it is confirmed. */
	proposed?: number;
	/** Opens at the confirmation of this Put back. */
	putBack?: PutBack;
	/** Gets the format of each write that changed the value, or may have. */
	onWritten?: (format: ValueFormat) => void;
	onClose(): void;
};

/** The value sheet's writes: typing, the confirmation, the result and Put back. */
export function useWrite(options: WriteOptions) {
	const { target, register, proposed, onWritten, onClose } = options;
	const names = useAddressNames(target);
	const label = options.label || names.get(refLabel(register));
	const typed = useTypedValue(register.is32 ? 32 : 16, options.format);
	const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
	const [putBack, setPutBack] = useState(options.putBack ?? null);

	const writeOf = (raw: number, format: ValueFormat): WriteChange => ({
		kind: 'write',
		ref: register,
		raw,
		format,
		label,
	});
	const undoOf = ({ before, written, format }: PutBack): WriteChange => ({
		...writeOf(before, format),
		undoes: written,
	});

	function onResult({ change, outcome, before, ok }: ChangeRecord) {
		if (change.kind !== 'write') return;
		const { ref, raw: written, format = 'DEC' } = change;
		if (ok && written === typed.raw) typed.clear();
		if (mayHaveChanged(outcome)) onWritten?.(format);
		const next = putBackOf({ ref, format, written, before, outcome });
		if (next) setPutBack(next);
	}

	const isProposed = proposed !== undefined;
	const change = useRegisterChange(target, register, {
		proposed: isProposed
			? writeOf(proposed, typed.format)
			: options.putBack && undoOf(options.putBack),
		onConfirmed: isProposed ? onClose : undefined,
		onResult,
	});

	function ask(write: WriteChange) {
		if (change.block) return;
		Keyboard.dismiss();
		change.ask(write);
	}

	return {
		...change,
		label,
		typed,
		/** The keyboard needs the room of the last result and its Put back. */
		isTyping,
		/** The way back from the last write that may have changed the value. */
		putBack,
		askToPutBack: () => putBack && ask(undoOf(putBack)),
		askToWrite: (raw: number | null) =>
			raw !== null && ask(writeOf(raw, typed.format)),
	};
}

export type Write = ReturnType<typeof useWrite>;
