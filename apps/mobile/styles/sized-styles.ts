import { StyleSheet, type TextStyle } from 'react-native';

/** Gives the style for a size, built once for each of the few sizes in use. */
export function sizedStyles<T extends TextStyle>(build: (size: number) => T) {
	const built: Record<number, T> = {};
	return (size: number) =>
		(built[size] ??= StyleSheet.create({ style: build(size) }).style);
}
