import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale } from '#/styles/fonts';
import type { Tone } from '#/styles/palette';
import { themedStyles } from '#/styles/theme';

type Kind = keyof typeof typeScale;
type Props = TextProps & { kind?: Kind; tone?: Tone };

/** The tone of a kind that is given none, where it is not `text`. */
const USUAL_TONES: Partial<Record<Kind, Tone>> = {
	caption: 'muted',
	emptyTitle: 'strong',
	title: 'strong',
	rowTitle: 'strong',
	action: 'strong',
	input: 'strong',
	value: 'strong',
	largeValue: 'strong',
	tabTitle: 'strong',
};

/** Large type grows less, as the platforms' own headings do. */
const LARGEST_SIZE = 44;

/** The most that text grows in a bar. */
export const BAR_GROWTH = 1.3;

const GrowthContext = createContext(Infinity);

/** For bars that never scroll away: at full growth they would leave no room for the content. */
export const BarText = ({ children }: { children: ReactNode }) => (
	<GrowthContext value={BAR_GROWTH}>{children}</GrowthContext>
);

/** How many times its size a letter or an icon may grow with the system's text size. */
export const useMaxGrowth = (size: number) =>
	Math.max(1, Math.min(useContext(GrowthContext), LARGEST_SIZE / size));

/** All of the app's text, in one of the type scale's kinds and one of the palette's tones. */
export function ThemedText({
	kind = 'body',
	tone = USUAL_TONES[kind] ?? 'text',
	style,
	...rest
}: Props) {
	const tones = useTones();
	const growth = useMaxGrowth(typeScale[kind].fontSize);
	return (
		<Text
			maxFontSizeMultiplier={growth}
			{...rest}
			style={[styles.wraps, kinds[kind], tones[tone], style]}
		/>
	);
}

const kinds = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
	wraps: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});

export const useTones = themedStyles(
	(palette) =>
		Object.fromEntries(
			Object.entries(palette).map(([tone, color]) => [tone, { color }]),
		) as Record<Tone, { color: string }>,
);
