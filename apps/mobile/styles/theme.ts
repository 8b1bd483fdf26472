import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './palette';

/** One subscription to the system's scheme serves every view. */
export const SchemeContext = createContext<keyof typeof palettes>('dark');

export const usePalette = () => palettes[useContext(SchemeContext)];

/** Builds a style sheet once for each scheme, and gives the hook that picks it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
	build: (palette: Palette) => T,
) {
	const sheets = {
		dark: StyleSheet.create(build(palettes.dark)),
		light: StyleSheet.create(build(palettes.light)),
	};
	return function useStyles() {
		return sheets[useContext(SchemeContext)];
	};
}
