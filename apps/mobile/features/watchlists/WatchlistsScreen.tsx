import type { Watchlist } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';
import { WatchlistEditor } from './WatchlistEditor';

export default function WatchlistsScreen() {
	const lists = useCollection('watchlists');
	const allItems = useCollection('watchItems');
	const profiles = useCollection('profiles');
	const [editing, setEditing] = useState<{ old?: Watchlist } | null>(null);
	return (
		<Screen
			isRoot
			title={t('tabs.watchlists')}
			footer={
				<Button
					look="main"
					icon="add"
					label={t('watchlists.create')}
					onPress={() => setEditing({})}
				/>
			}
		>
			{lists.length === 0 && (
				<EmptyState
					icon="eye-outline"
					title={t('watchlists.emptyTitle')}
					text={t('watchlists.emptyText')}
				/>
			)}
			{lists.map((list) => (
				<OpenRow
					key={list.id}
					icon="eye-outline"
					title={list.name}
					detail={t('watchlists.detail', {
						items: allItems.filter(({ watchlistId }) => watchlistId === list.id)
							.length,
						profile: profileName(profiles, list.profileId),
					})}
					onPress={() =>
						router.navigate({
							pathname: '/watchlists/list',
							params: { id: list.id },
						})
					}
				>
					<Button
						iconOnly
						icon="create-outline"
						label={t('common.editNamed', { name: list.name })}
						onPress={() => setEditing({ old: list })}
					/>
				</OpenRow>
			))}
			{editing && (
				<WatchlistEditor {...editing} onClose={() => setEditing(null)} />
			)}
		</Screen>
	);
}
