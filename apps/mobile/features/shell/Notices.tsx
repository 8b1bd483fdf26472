import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { dismissNotice } from '#/states/notify';
import { useConsoleState } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';

const GOOD_NEWS_MS = 3500;

/** Floats over the title, so that no control moves under a thumb. */
export function Notices() {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const notices = useConsoleState((state) => state.notices);
	const goodNews = notices.find(({ tone }) => tone === 'ok')?.id;
	useEffect(
		() =>
			goodNews
				? clock.after(GOOD_NEWS_MS, () => dismissNotice(goodNews))
				: undefined,
		[goodNews],
	);
	return (
		<View style={[styles.layer, { top }]}>
			{notices.map(({ id, ...notice }) => (
				<View
					key={id}
					style={[styles.notice, notice.tone === 'ok' && styles.untouchable]}
				>
					<Callout isNews {...notice}>
						{notice.tone !== 'ok' && (
							<Button
								iconOnly
								icon="close"
								label={t('common.dismiss')}
								onPress={() => dismissNotice(id)}
							/>
						)}
					</Callout>
				</View>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	layer: {
		position: 'absolute',
		left: 4,
		right: 4,
		alignItems: 'center',
		pointerEvents: 'box-none',
	},
	notice: {
		width: '100%',
		maxWidth: measures.formWidth,
		marginTop: 4,
		borderRadius: measures.radius + 1,
		borderWidth: 1,
		borderColor: palette.outline,
	},
	untouchable: { pointerEvents: 'none' },
}));
