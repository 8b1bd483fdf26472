import { useLayoutEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { doubleTapGuard, TAP_RADIUS } from './double-tap';

/**
 * An invisible patch over the last tap, which takes the second tap of a double tap.
 * It goes last in each window: the app's own, and every modal.
 */
export function DoubleTapShield() {
	const spot = useSyncExternalStore(
		doubleTapGuard.subscribe,
		doubleTapGuard.spot,
	);
	// The time starts again once drawn, or a slow screen would use it up.
	useLayoutEffect(() => {
		if (spot && spot === doubleTapGuard.spot()) doubleTapGuard.guard(spot);
	}, [spot]);
	if (!spot) return null;
	return (
		<View
			aria-hidden
			testID="double-tap-shield"
			collapsable={false}
			onStartShouldSetResponder={() => true}
			style={[
				styles.shield,
				{ left: spot.x - TAP_RADIUS, top: spot.y - TAP_RADIUS },
			]}
		/>
	);
}

const styles = StyleSheet.create({
	shield: {
		position: 'absolute',
		width: 2 * TAP_RADIUS,
		height: 2 * TAP_RADIUS,
		userSelect: 'none',
	},
});
