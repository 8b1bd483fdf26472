import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Glyph } from '#/ui/Glyph';
import { Txt } from '#/ui/Txt';

export const TABS = [
	{ route: '(connections)', key: 'connections', icon: 'link' },
	{ route: 'dashboard', key: 'dashboard', icon: 'speedometer' },
	{ route: 'registers', key: 'registers', icon: 'hardware-chip' },
	{ route: 'watchlists', key: 'watchlists', icon: 'eye' },
	{ route: 'sites', key: 'sites', icon: 'business' },
	{ route: 'more', key: 'more', icon: 'ellipsis-horizontal-circle' },
] as const;

const LABELS_FIT_FROM = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const styles = useStyles();
	const hasLabels = useWindowDimensions().width >= LABELS_FIT_FROM;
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
			{TABS.map(({ route, key, icon }) => {
				const isSelected = state.routes[state.index]?.name === route;
				const tone = isSelected ? 'accent' : 'muted';
				const open = () => {
					// Pressing the open tab takes its stack back to the first screen.
					navigation.emit({
						type: 'tabPress',
						target: state.routes.find(({ name }) => name === route)?.key,
						canPreventDefault: true,
					});
					if (!isSelected) navigation.navigate(route);
				};
				return (
					<Pressable
						key={route}
						role="tab"
						aria-label={t(`tabs.${key}`)}
						aria-selected={isSelected}
						onPress={open}
						style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
					>
						<Glyph
							name={isSelected ? icon : `${icon}-outline`}
							tone={tone}
							size={24}
						/>
						{hasLabels && (
							<Txt kind="tab" tone={tone} allowFontScaling={false}>
								{t(`tabs.${key}`)}
							</Txt>
						)}
					</Pressable>
				);
			})}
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
