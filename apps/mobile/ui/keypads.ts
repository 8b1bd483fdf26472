import { Platform, type TextInputProps } from 'react-native';

const LITERAL = {
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false,
	autoComplete: 'off',
} as const;

const CAPITALS_AND_DIGITS = {
	...LITERAL,
	autoCapitalize: 'characters',
	keyboardType: Platform.select({
		ios: 'ascii-capable',
		android: 'visible-password',
	} as const),
} as const;

// The iOS number pads have no minus and no A–F.
export const KEYPADS = {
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
	hex: CAPITALS_AND_DIGITS,
	address: CAPITALS_AND_DIGITS,
} satisfies Record<string, TextInputProps>;

export type Keypad = keyof typeof KEYPADS;
