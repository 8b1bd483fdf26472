import { router } from 'expo-router';
import { RecordListScreen } from '#/features/editing/RecordListScreen';
import { t } from '#/i18n';
import { useCountOf } from '#/states/counts';
import { useCollection } from '#/states/selectors';
import { SiteEditor } from './PlaceEditors';

export default function SitesScreen() {
	const sites = useCollection('sites');
	const zonesIn = useCountOf('zones');
	return (
		<RecordListScreen
			isRoot
			kind="sites"
			title={t('tabs.sites')}
			icon="business-outline"
			records={sites}
			detailOf={({ id }) => t('sites.detail', { count: zonesIn(id) })}
			onOpen={({ id }) =>
				router.navigate({ pathname: '/sites/site', params: { id } })
			}
			renderEditor={(props) => <SiteEditor {...props} />}
		/>
	);
}
