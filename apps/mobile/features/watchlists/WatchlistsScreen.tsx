import { router } from 'expo-router';
import { RecordListScreen } from '#/features/editing/RecordListScreen';
import { profileName } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCountOf } from '#/states/counts';
import { useCollection } from '#/states/selectors';
import { WatchlistEditor } from './WatchlistEditor';

export default function WatchlistsScreen() {
	const lists = useCollection('watchlists');
	const profiles = useCollection('profiles');
	const itemsIn = useCountOf('watchItems');
	return (
		<RecordListScreen
			isRoot
			kind="watchlists"
			title={t('tabs.watchlists')}
			icon="eye-outline"
			records={lists}
			detailOf={({ id, profileId }) =>
				t('watchlists.detail', {
					count: itemsIn(id),
					profile: profileName(profiles, profileId),
				})
			}
			onOpen={({ id }) =>
				router.navigate({ pathname: '/watchlists/list', params: { id } })
			}
			renderEditor={(props) => <WatchlistEditor {...props} />}
		/>
	);
}
