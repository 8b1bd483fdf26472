import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { CappedScroll } from '#/ui/CappedScroll';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';

const TOAST_MS = 3500;

/** Floats over the title for a moment, and lets touches through. */
export function SuccessToast() {
	const { dismissNotice } = useRuntime();
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	const toast = useConsoleState(({ notices }) =>
		notices.find(({ tone }) => tone === 'ok'),
	);
	useEffect(
		() => toast && clock.after(TOAST_MS, () => dismissNotice(toast.id)),
		[toast, dismissNotice],
	);
	if (!toast) return null;
	return (
		<View style={[styles.layer, { top, left, right }]}>
			<View style={styles.floating}>
				<Callout
					key={toast.id}
					isAnnounced
					isSlim
					tone="ok"
					title={toast.title}
					text={toast.text}
				/>
			</View>
		</View>
	);
}

/** Stays on whichever screen is open until it is dismissed, the newest first. */
export function ErrorNotices() {
	const { dismissNotice } = useRuntime();
	const notices = useConsoleState((state) => state.notices);
	const isFocused = useIsFocused();
	const errors = notices.filter(({ tone }) => tone !== 'ok').reverse();
	if (!isFocused || errors.length === 0) return null;
	return (
		<CappedScroll share={0.25}>
			{errors.map(({ id, ...notice }) => (
				<Callout key={id} isAnnounced {...notice}>
					<Button
						iconOnly
						icon="close"
						label={t('common.dismiss')}
						onPress={() => dismissNotice(id)}
					/>
				</Callout>
			))}
		</CappedScroll>
	);
}

const useStyles = themedStyles((palette) => ({
	layer: {
		position: 'absolute',
		alignItems: 'center',
		pointerEvents: 'none',
	},
	floating: {
		width: '100%',
		maxWidth: measures.pageWidth,
		minHeight: measures.stackHeader,
		justifyContent: 'center',
		borderRadius: measures.radius,
		backgroundColor: palette.pressed,
	},
}));
