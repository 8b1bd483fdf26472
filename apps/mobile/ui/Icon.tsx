import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import type { Tone } from '#/styles/palette';
import { stylesBySize } from '#/styles/theme';
import { useMaxGrowth, useTones } from './ThemedText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
	name: IconName;
	tone?: Tone;
	size?: number;
	/** Keeps its size when the system's text grows. */
	isFixed?: boolean;
	style?: StyleProp<TextStyle>;
};

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({
	name,
	tone = 'soft',
	size = 22,
	isFixed,
	style,
}: Props) {
	// The font is loaded at launch, so one Text does the work of the library's three components.
	return (
		<Text
			aria-hidden
			allowFontScaling={!isFixed}
			maxFontSizeMultiplier={useMaxGrowth(size)}
			style={[iconStyle(size), useTones()[tone], style]}
		>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</Text>
	);
}

const iconStyle = stylesBySize((fontSize) => ({
	fontFamily: Ionicons.getFontFamily(),
	fontSize,
	userSelect: 'none',
}));
