import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale } from '#/styles/fonts';
import type { Tone } from '#/styles/palette';
import { themedStyles } from '#/styles/theme';

type Props = TextProps & { kind?: keyof typeof typeScale; tone?: Tone };

/** Large type grows less, as the platforms' own headings do. */
const LARGEST_SIZE = 44;

const GrowthContext = createContext(Infinity);

/** For bars that never scroll away: at full growth they would leave no room for the content. */
export const BarText = ({ children }: { children: ReactNode }) => (
	<GrowthContext value={1.3}>{children}</GrowthContext>
);

export function ThemedText({
	kind = 'body',
	tone = 'text',
	style,
	...rest
}: Props) {
	const tones = useTones();
	const growth = Math.min(
		useContext(GrowthContext),
		LARGEST_SIZE / typeScale[kind].fontSize,
	);
	return (
		<Text
			maxFontSizeMultiplier={Math.max(1, growth)}
			{...rest}
			style={[styles.wraps, kinds[kind], tones[tone], style]}
		/>
	);
}

const kinds = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
	wraps: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});

const useTones = themedStyles(
	(palette) =>
		Object.fromEntries(
			Object.entries(palette).map(([tone, color]) => [tone, { color }]),
		) as Record<Tone, { color: string }>,
);
