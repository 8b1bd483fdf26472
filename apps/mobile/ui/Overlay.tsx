import {
	createContext,
	useContext,
	useEffect,
	useLayoutEffect,
	useState,
	type ReactNode,
} from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '#/styles/theme';
import { DoubleTapShield } from './DoubleTapShield';
import {
	afterModalCloses,
	mustWaitForModal,
	trackModal,
} from './modal-sequence';
import { Tappable } from './Tappable';

/** Null outside a modal. A field in one cannot raise the keyboard until it is shown. */
export const ModalStageContext = createContext<'opening' | 'shown' | null>(
	null,
);

type Props = {
	name: string;
	at: 'flex-end' | 'center';
	onBack(): void;
	onTapOutside?: () => void;
	children: ReactNode;
};

/** The modal under a sheet or a dialog: above everything, clear of the keyboard, closed by Back. */
export function Overlay(props: Props) {
	const isNested = useContext(ModalStageContext) !== null;
	const [isWaiting, setIsWaiting] = useState(
		() => !isNested && mustWaitForModal(),
	);
	useEffect(() => {
		if (isWaiting) return afterModalCloses(() => setIsWaiting(false));
	}, [isWaiting]);
	return isWaiting ? null : <PresentedModal {...props} />;
}

function PresentedModal({ name, at, onBack, onTapOutside, children }: Props) {
	const { top, bottom, left, right } = useSafeAreaInsets();
	const [isShown, setIsShown] = useState(false);
	useLayoutEffect(() => {
		Keyboard.dismiss();
		return trackModal();
	}, []);
	return (
		<Modal
			visible
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={name}
			supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
			onShow={() => setIsShown(true)}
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
					<Tappable
						aria-hidden
						role="none"
						accessible={false}
						tabIndex={-1}
						onPress={onTapOutside}
						style={StyleSheet.absoluteFill}
					/>
					<ModalStageContext value={isShown ? 'shown' : 'opening'}>
						{children}
					</ModalStageContext>
				</KeyboardAvoidingView>
				<DoubleTapShield />
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
