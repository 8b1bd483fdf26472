import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { InViewContext } from '#/states/in-view';
import { usePalette } from '#/styles/theme';

/** A screen opened by a link still has its tab's first screen behind it. */
export const stackSettings = { anchor: 'index' };

const InViewWhileFocused = ({ children }: { children: ReactNode }) => (
	<InViewContext value={useIsFocused()}>{children}</InViewContext>
);

const screenLayout = ({ children }: { children: ReactNode }) => (
	<InViewWhileFocused>{children}</InViewWhileFocused>
);

/** One tab's stack of screens. */
export default function TabStack() {
	const isOpen = useIsFocused();
	const { page } = usePalette();
	// A browser only covers the other tabs, so a keyboard could still press their controls.
	const isHidden = !isOpen && Platform.OS === 'web';
	return (
		<View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
			<Stack
				screenLayout={screenLayout}
				screenOptions={{
					headerShown: false,
					contentStyle: { backgroundColor: page },
				}}
			/>
		</View>
	);
}
