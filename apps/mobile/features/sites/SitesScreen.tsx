import type { Site } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '#/i18n';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';
import { SiteEditor } from './PlaceEditors';

export default function SitesScreen() {
	const sites = useCollection('sites');
	const zones = useCollection('zones');
	const [editing, setEditing] = useState<{ old?: Site } | null>(null);
	return (
		<Screen
			isRoot
			title={t('tabs.sites')}
			footer={
				<Button
					look="main"
					icon="add"
					label={t('sites.create')}
					onPress={() => setEditing({})}
				/>
			}
		>
			{sites.length === 0 && (
				<EmptyState
					icon="business-outline"
					title={t('sites.emptyTitle')}
					text={t('sites.emptyText')}
				/>
			)}
			{sites.map((site) => (
				<OpenRow
					key={site.id}
					icon="business-outline"
					title={site.name}
					detail={t('sites.detail', {
						zones: zones.filter(({ siteId }) => siteId === site.id).length,
					})}
					onPress={() =>
						router.navigate({
							pathname: '/sites/site',
							params: { id: site.id },
						})
					}
				>
					<Button
						iconOnly
						icon="create-outline"
						label={t('common.editNamed', { name: site.name })}
						onPress={() => setEditing({ old: site })}
					/>
				</OpenRow>
			))}
			{editing && <SiteEditor {...editing} onClose={() => setEditing(null)} />}
		</Screen>
	);
}
