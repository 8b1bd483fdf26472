import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { View } from 'react-native';
import { RunBar } from '#/features/batches/RunBar';
import { NoticeSlotContext } from '#/ui/Screen';
import { DockHeightContext } from '#/ui/ScreenFooter';
import { BadNews, GoodNews } from './Notices';
import { TabBar, TABS } from './TabBar';

export default function TabsLayout() {
	const [dockHeight, setDockHeight] = useState(0);
	return (
		<DockHeightContext value={dockHeight}>
			<NoticeSlotContext value={<BadNews />}>
				<Tabs
					screenOptions={{ headerShown: false }}
					tabBar={(props) => (
						<View
							onLayout={(event) =>
								setDockHeight(event.nativeEvent.layout.height)
							}
						>
							<RunBar />
							<TabBar {...props} />
						</View>
					)}
				>
					{TABS.map(({ route }) => (
						<Tabs.Screen key={route} name={route} />
					))}
				</Tabs>
			</NoticeSlotContext>
			<GoodNews />
		</DockHeightContext>
	);
}
