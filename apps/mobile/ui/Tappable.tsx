import {
	// eslint-disable-next-line no-restricted-syntax -- Every other file goes through this one.
	Pressable,
	type GestureResponderEvent,
	type PressableProps,
} from 'react-native';
import { doubleTapGuard } from './double-tap';

type Props = Omit<PressableProps, 'onPress' | 'aria-busy' | 'aria-disabled'> & {
	/** Takes no press, and says that it is working. */
	busy?: boolean;
	/** Every quick tap counts. Only for a control that stays where it is, such as Next. */
	repeatable?: boolean;
	onPress?: () => void;
};

/** The base of every control that is pressed. It acts once on a double tap. */
export function Tappable({
	role = 'button',
	disabled,
	busy,
	repeatable,
	onPress,
	...rest
}: Props) {
	function press(event?: GestureResponderEvent) {
		const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
		// A press by a keyboard or a screen reader has no place.
		if (x > 0 || y > 0) {
			// On a busy phone the second tap can arrive before the shield is drawn.
			if (doubleTapGuard.covers({ x, y })) return;
			if (!repeatable) doubleTapGuard.guard({ x, y });
		}
		onPress?.();
	}
	return (
		<Pressable
			{...rest}
			role={role}
			// Android keeps a state that turns undefined, so these are always booleans.
			aria-busy={!!busy}
			disabled={!!(disabled || busy)}
			onPress={press}
		/>
	);
}
