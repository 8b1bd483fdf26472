import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Palette } from './palette';

export const schemeFor = (system: string | null | undefined) =>
	system === 'light' ? 'light' : 'dark';

/** One subscription to the system's scheme serves every view. */
export const SchemeContext = createContext<keyof typeof palettes>('dark');

export const usePalette = () => palettes[useContext(SchemeContext)];

/** Gives the style for a number, such as a gap, made once for each. A shared style is far cheaper to apply than an inline one. */
export function stylesBySize<Style extends TextStyle>(
	build: (size: number) => Style,
) {
	const made = new Map<number, Style>();
	return (size: number): Style => {
		const style = made.get(size) ?? StyleSheet.create({ one: build(size) }).one;
		made.set(size, style);
		return style;
	};
}

/** Gives a hook for a style sheet, which is built now for the system's scheme, and for the other when first used. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
	build: (palette: Palette) => T,
) {
	const sheets: { dark?: T; light?: T } = {};
	const sheetFor = (scheme: keyof typeof palettes) =>
		(sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
	sheetFor(schemeFor(Appearance.getColorScheme()));
	return function useStyles() {
		return sheetFor(useContext(SchemeContext));
	};
}
