import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, useWindowDimensions, View } from 'react-native';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon } from '#/ui/Icon';
import { Tappable } from '#/ui/Tappable';
import { ThemedText } from '#/ui/ThemedText';

export const TABS = [
	{ route: '(connections)', key: 'connections', icon: 'link' },
	{ route: 'dashboard', key: 'dashboard', icon: 'speedometer' },
	{ route: 'registers', key: 'registers', icon: 'hardware-chip' },
	{ route: 'watchlists', key: 'watchlists', icon: 'eye' },
	{ route: 'sites', key: 'sites', icon: 'business' },
	{ route: 'more', key: 'more', icon: 'ellipsis-horizontal-circle' },
] as const;

const LABELS_FIT_FROM = 350;

// iOS has no trait for a tab, and would announce it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Tab({
	tab: { route, key, icon },
	routeKey,
	isSelected,
	navigation,
}: Pick<BottomTabBarProps, 'navigation'> & {
	tab: (typeof TABS)[number];
	routeKey?: string;
	isSelected: boolean;
}) {
	const styles = useStyles();
	const hasLabel = useWindowDimensions().width >= LABELS_FIT_FROM;
	const tone = isSelected ? 'accent' : 'muted';
	function open() {
		// Pressing the open tab takes its stack back to the first screen.
		navigation.emit({
			type: 'tabPress',
			target: routeKey,
			canPreventDefault: true,
		});
		if (!isSelected) navigation.navigate(route);
	}
	return (
		<Tappable
			repeatable
			role={TAB_ROLE}
			aria-label={t(`tabs.${key}`)}
			aria-selected={isSelected}
			onPress={open}
			style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
		>
			<Icon
				isFixed
				name={isSelected ? icon : `${icon}-outline`}
				tone={tone}
				size={24}
			/>
			{hasLabel && (
				<ThemedText kind="tab" tone={tone} allowFontScaling={false}>
					{t(`tabs.${key}`)}
				</ThemedText>
			)}
		</Tappable>
	);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const styles = useStyles();
	return (
		<View
			role="tablist"
			style={[
				styles.bar,
				{
					paddingBottom: insets.bottom,
					paddingLeft: insets.left,
					paddingRight: insets.right,
				},
			]}
		>
			{TABS.map((tab) => (
				<Tab
					key={tab.route}
					tab={tab}
					routeKey={state.routes.find(({ name }) => name === tab.route)?.key}
					isSelected={state.routes[state.index]?.name === tab.route}
					navigation={navigation}
				/>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	bar: {
		flexDirection: 'row',
		justifyContent: 'center',
		backgroundColor: palette.bar,
	},
	tab: {
		flexGrow: 1,
		minWidth: measures.touch,
		maxWidth: 140,
		minHeight: 56,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2,
	},
	pressed: { backgroundColor: palette.pressed },
}));
