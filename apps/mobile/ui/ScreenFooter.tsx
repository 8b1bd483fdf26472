import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { CappedScroll } from './CappedScroll';

/** How far above the window's bottom edge screens end. */
export const TabBarHeightContext = createContext(0);

type Props = {
	feedback: ReactNode;
	onHeight?: (height: number) => void;
	children: ReactNode;
};

/** A screen's main actions, which ride on top of the keyboard. */
export function ScreenFooter({ feedback, onHeight, children }: Props) {
	const styles = useStyles();
	const tabBarHeight = useContext(TabBarHeightContext);
	const { height: keyboardTop } = useReanimatedKeyboardAnimation();
	// A keyboard lower than the tab bar must not pull the footer down behind it.
	const lifted = useAnimatedStyle(() => ({
		transform: [{ translateY: Math.min(0, keyboardTop.get() + tabBarHeight) }],
	}));
	return (
		<Animated.View
			style={[styles.footer, lifted]}
			onLayout={
				onHeight && ((event) => onHeight(event.nativeEvent.layout.height))
			}
		>
			{feedback && <CappedScroll share={0.25}>{feedback}</CappedScroll>}
			{children && <View style={styles.actions}>{children}</View>}
		</Animated.View>
	);
}

const useStyles = themedStyles((palette) => ({
	footer: {
		width: '100%',
		maxWidth: measures.formWidth,
		alignSelf: 'center',
		backgroundColor: palette.page,
	},
	actions: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingVertical: 8,
	},
}));
