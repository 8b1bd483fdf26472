import { router } from 'expo-router';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Grid } from '#/ui/Layout';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';

const PLACES = [
	{ key: 'batches', icon: 'layers-outline' },
	{ key: 'history', icon: 'time-outline' },
	{ key: 'settings', icon: 'settings-outline' },
] as const;

export default function MoreScreen() {
	return (
		<Screen isRoot title={t('tabs.more')}>
			<Grid least={measures.cardColumn} gap={measures.tileGap}>
				{PLACES.map(({ key, icon }) => (
					<OpenRow
						key={key}
						icon={icon}
						title={t(`${key}.title`)}
						name={t(`${key}.title`)}
						detail={t(`more.${key}`)}
						onPress={() => router.navigate(`/more/${key}`)}
					/>
				))}
			</Grid>
		</Screen>
	);
}
