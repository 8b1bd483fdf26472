import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontAssets = {
	BebasNeue_400Regular,
	Inter_400Regular,
	Inter_600SemiBold,
	Inter_700Bold,
	JetBrainsMono_500Medium,
	...Ionicons.font,
};

const regular = 'Inter_400Regular';
const semiBold = 'Inter_600SemiBold';
const mono = 'JetBrainsMono_500Medium';

export const typeScale = {
	section: { fontFamily: 'BebasNeue_400Regular', fontSize: 32 },
	display: { fontFamily: 'BebasNeue_400Regular', fontSize: 64 },
	tabTitle: { fontFamily: 'Inter_700Bold', fontSize: 30 },
	emptyTitle: { fontFamily: semiBold, fontSize: 24 },
	title: { fontFamily: semiBold, fontSize: 20 },
	rowTitle: { fontFamily: semiBold, fontSize: 18 },
	action: { fontFamily: semiBold, fontSize: 16 },
	input: { fontFamily: regular, fontSize: 16 },
	body: { fontFamily: regular, fontSize: 15 },
	label: { fontFamily: semiBold, fontSize: 14 },
	caption: { fontFamily: regular, fontSize: 13 },
	fieldLabel: { fontFamily: regular, fontSize: 11 },
	tab: { fontFamily: semiBold, fontSize: 10.5 },
	/** On a lamp's or a row's corner. */
	tag: { fontFamily: semiBold, fontSize: 10 },
	smallCode: { fontFamily: mono, fontSize: 13 },
	cellValue: { fontFamily: mono, fontSize: 20 },
	largeValue: { fontFamily: mono, fontSize: 44 },
	value: { fontFamily: mono, fontSize: 22 },
	/** Small enough for 32 binary digits on a 360 wide phone. */
	code: { fontFamily: mono, fontSize: 15 },
};
