import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { RunBar } from '#/features/batches/RunBar';
import { bestEffort } from '#/services/best-effort';
import { clock } from '#/services/clock';
import { DoubleTapShield } from '#/ui/DoubleTapShield';
import { NoticeSlotContext } from '#/ui/Screen';
import { TabBarHeightContext } from '#/ui/ScreenFooter';
import { Notices } from './Notices';
import { RememberedTab } from './RememberedTab';
import { TabBar, TABS } from './TabBar';

/** The first screen is drawn by then, and the user has not yet chosen another. */
const LOAD_SCREENS_MS = 200;
const loadScreens = () => void bestEffort(import('./screen-modules'));

/** The tabs, and what every one of them shares. */
export default function TabsLayout() {
	const [tabBarHeight, setTabBarHeight] = useState(0);
	useEffect(() => clock.after(LOAD_SCREENS_MS, loadScreens), []);
	return (
		<TabBarHeightContext value={tabBarHeight}>
			<NoticeSlotContext value={<Notices />}>
				<Tabs
					screenOptions={{ headerShown: false }}
					tabBar={(props) => (
						<View
							onLayout={(event) =>
								setTabBarHeight(event.nativeEvent.layout.height)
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
			<RememberedTab />
			<DoubleTapShield />
		</TabBarHeightContext>
	);
}
