import { Stack, useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';
import { PausableStore } from '#/states/PausableStore';
import { usePalette } from '#/styles/theme';

/** A screen opened by a link still has its tab's first screen behind it. */
export const stackSettings = { anchor: 'index' };

export default function TabStack() {
	const isOpen = useIsFocused();
	const { page } = usePalette();
	// A browser only covers the other tabs, so a keyboard could still press their controls.
	const isHidden = !isOpen && Platform.OS === 'web';
	return (
		<View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
			<PausableStore isPaused={!isOpen}>
				<Stack
					screenOptions={{
						headerShown: false,
						contentStyle: { backgroundColor: page },
					}}
				/>
			</PausableStore>
		</View>
	);
}
