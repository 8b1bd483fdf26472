import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '#/styles/theme';

type Props = {
	name: string;
	at: 'flex-end' | 'center';
	onBack(): void;
	onTapOutside?: () => void;
	children: ReactNode;
};

/** What a sheet and a dialog share: above everything, clear of the keyboard, closed by Back. */
export function Overlay({ name, at, onBack, onTapOutside, children }: Props) {
	const { top, bottom, left, right } = useSafeAreaInsets();
	useEffect(() => Keyboard.dismiss(), []);
	// The screen dims at once, and the content follows.
	const isFilled = useDeferredValue(true, false);
	return (
		<Modal
			visible
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={name}
			supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
			onRequestClose={onBack}
		>
			{/* On Android a modal is its own window, outside the app's gesture root. */}
			<GestureHandlerRootView
				style={[styles.fill, { backgroundColor: usePalette().scrim }]}
			>
				<KeyboardAvoidingView
					behavior="padding"
					// The keyboard covers the home bar, so that inset needs no room.
					keyboardVerticalOffset={-bottom}
					style={[
						styles.fill,
						{
							justifyContent: at,
							paddingTop: top + 24,
							paddingLeft: left,
							paddingRight: right,
						},
					]}
				>
					<Pressable
						aria-hidden
						accessible={false}
						tabIndex={-1}
						onPress={onTapOutside}
						style={StyleSheet.absoluteFill}
					/>
					{isFilled && children}
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
