import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import type { Tone } from '#/styles/palette';
import { usePalette } from '#/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
	name: IconName;
	tone?: Tone;
	size?: number;
	style?: StyleProp<TextStyle>;
};

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({ name, tone = 'soft', size = 22, style }: Props) {
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={usePalette()[tone]}
			style={style}
		/>
	);
}
