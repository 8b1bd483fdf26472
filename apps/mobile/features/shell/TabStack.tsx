import { Stack } from 'expo-router';
import { usePalette } from '#/styles/theme';

/** A screen opened by a link still has its tab's first screen behind it. */
export const stackSettings = { anchor: 'index' };

export default function TabStack() {
	return (
		<Stack
			screenOptions={{
				headerShown: false,
				contentStyle: { backgroundColor: usePalette().page },
			}}
		/>
	);
}
