import { findById, inOrder } from '@plc/records';
import { router, useLocalSearchParams } from 'expo-router';
import { RecordListScreen } from '#/features/editing/RecordListScreen';
import GoneScreen from '#/features/shell/GoneScreen';
import { t } from '#/i18n';
import { useCountOf } from '#/states/counts';
import { useCollection } from '#/states/selectors';
import { Heading } from '#/ui/Heading';
import { ThemedText } from '#/ui/ThemedText';
import { ZoneEditor } from './PlaceEditors';

export default function SiteScreen() {
	const site = findById(
		useCollection('sites'),
		useLocalSearchParams<{ id: string }>().id,
	);
	const allZones = useCollection('zones');
	const devicesIn = useCountOf('devices');
	if (!site) return <GoneScreen />;
	const zones = inOrder(allZones.filter(({ siteId }) => siteId === site.id));
	return (
		<RecordListScreen
			kind="zones"
			title={site.name}
			icon="grid-outline"
			header={
				<>
					{!!site.note && <ThemedText tone="muted">{site.note}</ThemedText>}
					{zones.length > 0 && <Heading text={t('zones.heading')} />}
				</>
			}
			records={zones}
			detailOf={({ id }) => t('zones.detail', { count: devicesIn(id) })}
			onOpen={({ id }) =>
				router.navigate({ pathname: '/sites/zone', params: { id } })
			}
			renderEditor={(props) => <ZoneEditor {...props} siteId={site.id} />}
		/>
	);
}
