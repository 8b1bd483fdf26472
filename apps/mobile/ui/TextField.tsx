import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '#/styles/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

const LITERAL = {
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false,
	autoComplete: 'off',
} as const;

// The iOS number pads have no minus and no A–F.
const KEYPADS = {
	words: {},
	literal: LITERAL,
	host: { ...LITERAL, keyboardType: 'url' },
	digits: { ...LITERAL, keyboardType: 'number-pad' },
	signed: {
		...LITERAL,
		keyboardType: Platform.select({
			ios: 'numbers-and-punctuation',
			android: 'numeric',
		}),
	},
	symbols: {
		...LITERAL,
		keyboardType: Platform.select({
			ios: 'numbers-and-punctuation',
			android: 'visible-password',
		}),
	},
	hex: {
		...LITERAL,
		autoCapitalize: 'characters',
		keyboardType: Platform.select({
			ios: 'ascii-capable',
			android: 'visible-password',
		}),
	},
} satisfies Record<string, TextInputProps>;

export type Keypad = keyof typeof KEYPADS;

export type TextFieldProps = FieldProps &
	Pick<TextInputProps, 'placeholder' | 'multiline'> & {
		keypad?: Keypad;
		value: string;
		onChange(text: string): void;
		onSubmit?: () => void;
		ref?: Ref<TextInput>;
	};

export function TextField({
	label,
	hint,
	error,
	keypad = 'words',
	onChange,
	onSubmit,
	...rest
}: TextFieldProps) {
	const styles = useFieldStyles();
	const palette = usePalette();
	return (
		<FieldFrame label={label} hint={hint} error={error}>
			<TextInput
				// A mounted input keeps part of its old keypad: Android would show dots after HEX.
				key={keypad}
				{...KEYPADS[keypad]}
				{...rest}
				aria-label={label}
				aria-invalid={!!error}
				accessibilityHint={error ?? hint}
				onChangeText={onChange}
				onSubmitEditing={onSubmit}
				placeholderTextColor={palette.muted}
				cursorColor={palette.accent}
				style={[styles.box, styles.text, !!error && styles.faulty]}
			/>
		</FieldFrame>
	);
}
