import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import type { Tone } from '#/styles/palette';
import { usePalette } from '#/styles/theme';
import { useMaxGrowth } from './ThemedText';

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
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			allowFontScaling={!isFixed}
			maxFontSizeMultiplier={useMaxGrowth(size)}
			color={usePalette()[tone]}
			style={style}
		/>
	);
}
