import {
	useContext,
	useEffect,
	useImperativeHandle,
	useRef,
	type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '#/styles/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { KEYPADS, type Keypad } from './keypads';
import { ModalStageContext } from './Overlay';
import { BAR_GROWTH } from './ThemedText';

export type { Keypad };

export type TextFieldProps = Omit<FieldProps, 'compactWidth'> &
	Pick<
		TextInputProps,
		'placeholder' | 'multiline' | 'autoFocus' | 'selectTextOnFocus' | 'onBlur'
	> & {
		keypad?: Keypad;
		value: string;
		onChange(text: string): void;
		onSubmit?: () => void;
		ref?: Ref<TextInput | null>;
	};

/** The text input of a field or a search pill, with no frame of its own. */
export function BareInput({
	label,
	hint,
	error,
	keypad = 'words',
	autoFocus,
	onChange,
	onSubmit,
	ref,
	...rest
}: TextFieldProps &
	Pick<TextInputProps, 'style' | 'maxFontSizeMultiplier' | 'returnKeyType'>) {
	const palette = usePalette();
	const input = useRef<TextInput>(null);
	useImperativeHandle<TextInput | null, TextInput | null>(
		ref,
		() => input.current,
	);
	const canFocus = useContext(ModalStageContext) !== 'opening';
	useEffect(() => {
		if (autoFocus && canFocus) input.current?.focus();
	}, [autoFocus, canFocus, keypad]);
	return (
		<TextInput
			// A mounted input keeps part of its old keypad: Android would show dots after HEX.
			key={keypad}
			ref={input}
			{...KEYPADS[keypad]}
			{...rest}
			aria-label={label}
			aria-invalid={!!error}
			accessibilityHint={error ?? hint ?? ''}
			onChangeText={onChange}
			onSubmitEditing={onSubmit}
			placeholderTextColor={palette.muted}
			cursorColor={palette.accent}
		/>
	);
}

/** A labelled text input. */
export function TextField({
	compactWidth,
	...input
}: TextFieldProps & FieldProps) {
	const styles = useFieldStyles();
	const { label, hint, error } = input;
	return (
		<FieldFrame {...{ label, hint, error, compactWidth }}>
			<BareInput
				{...input}
				maxFontSizeMultiplier={compactWidth ? BAR_GROWTH : 0}
				style={[
					styles.box,
					styles.text,
					!!compactWidth && styles.compact,
					!!error && styles.faulty,
				]}
			/>
		</FieldFrame>
	);
}
