import { findById, inOrder, type Zone } from '@plc/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import GoneScreen from '#/features/shell/GoneScreen';
import { t } from '#/i18n';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { Heading } from '#/ui/Heading';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';
import { Txt } from '#/ui/Txt';
import { ZoneEditor } from './PlaceEditors';

export default function SiteScreen() {
	const site = findById(
		useCollection('sites'),
		useLocalSearchParams<{ id: string }>().id,
	);
	const zones = inOrder(
		useCollection('zones').filter(({ siteId }) => siteId === site?.id),
	);
	const devices = useCollection('devices');
	const [editing, setEditing] = useState<{ old?: Zone } | null>(null);
	if (!site) return <GoneScreen />;
	return (
		<Screen
			title={site.name}
			footer={
				<Button
					look="main"
					icon="add"
					label={t('zones.create')}
					onPress={() => setEditing({})}
				/>
			}
		>
			{!!site.note && <Txt tone="muted">{site.note}</Txt>}
			{zones.length === 0 ? (
				<EmptyState
					icon="grid-outline"
					title={t('zones.emptyTitle')}
					text={t('zones.emptyText')}
				/>
			) : (
				<Heading text={t('zones.heading')} />
			)}
			{zones.map((zone) => (
				<OpenRow
					key={zone.id}
					icon="grid-outline"
					title={zone.name}
					detail={t('zones.detail', {
						devices: devices.filter(({ zoneId }) => zoneId === zone.id).length,
					})}
					onPress={() =>
						router.navigate({
							pathname: '/sites/zone',
							params: { id: zone.id },
						})
					}
				>
					<Button
						iconOnly
						icon="create-outline"
						label={t('common.editNamed', { name: zone.name })}
						onPress={() => setEditing({ old: zone })}
					/>
				</OpenRow>
			))}
			{editing && (
				<ZoneEditor
					{...editing}
					siteId={site.id}
					onClose={() => setEditing(null)}
				/>
			)}
		</Screen>
	);
}
