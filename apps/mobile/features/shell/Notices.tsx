import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { dismissNotice } from '#/states/notify';
import { useConsoleState } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Band } from '#/ui/Band';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';

const GOOD_NEWS_MS = 3500;

/** Floats over the title for a moment, and lets touches through. */
export function GoodNews() {
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	const news = useConsoleState(({ notices }) =>
		notices.find(({ tone }) => tone === 'ok'),
	);
	useEffect(
		() => news && clock.after(GOOD_NEWS_MS, () => dismissNotice(news.id)),
		[news],
	);
	if (!news) return null;
	return (
		<View style={[styles.layer, { top, left, right }]}>
			<View style={styles.floating}>
				<Callout
					key={news.id}
					isNews
					isSlim
					tone="ok"
					title={news.title}
					text={news.text}
				/>
			</View>
		</View>
	);
}

/** Stays on whichever screen is open until it is dismissed, the newest first. */
export function BadNews() {
	const notices = useConsoleState((state) => state.notices);
	const isFocused = useIsFocused();
	const troubles = notices.filter(({ tone }) => tone !== 'ok').reverse();
	if (!isFocused || troubles.length === 0) return null;
	return (
		<Band share={0.25}>
			{troubles.map(({ id, ...notice }) => (
				<Callout key={id} isNews {...notice}>
					<Button
						iconOnly
						icon="close"
						label={t('common.dismiss')}
						onPress={() => dismissNotice(id)}
					/>
				</Callout>
			))}
		</Band>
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
