import {
	findById,
	ZONE_REFRESH_SECONDS,
	type Device,
	type Zone,
} from '@plc/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StartSheet } from '#/features/batches/StartSheet';
import { RefreshBar } from '#/features/plc/RefreshBar';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';
import GoneScreen from '#/features/shell/GoneScreen';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { useCollection, usePreference } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { useRuntime } from '#/states/RuntimeProvider';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import type { ActorRequest } from './ActorControls';
import { DeviceCard } from './DeviceCard';
import { useZoneDevices, type ZoneFilter } from './useZoneDevices';
import { ZoneFilters } from './ZoneFilters';

function ZoneView({ zone }: { zone: Zone }) {
	const { readAndLog, savePreferences } = useRuntime();
	const view = usePreference('zoneView');
	const period = usePreference('zoneRefreshSec');
	const [filter, setFilter] = useState<ZoneFilter>({
		kind: '',
		search: '',
		onlyErrors: false,
	});
	const { isEmpty, shown, targets, polls } = useZoneDevices(
		zone.id,
		filter,
		period,
	);
	const [refresh, isRefreshing] = useSingleFlight(() =>
		Promise.all(
			polls.map(({ target, reads }) =>
				readAndLog(target, reads, t('value.refreshed', { name: zone.name })),
			),
		),
	);
	const [isEditing, setIsEditing] = useState(false);
	const [request, setRequest] = useState<ActorRequest | null>(null);
	const [plan, setPlan] = useState<RunPlan | null>(null);
	const isTile = view === 'grid';
	const hasManyPlcs = targets.length > 1;
	const headers = targets.map((target) => (
		<PlcHeader key={target.id} target={target} />
	));
	const render = (device: Device) => (
		<DeviceCard
			device={device}
			isTile={isTile}
			namesPlc={hasManyPlcs}
			isEditing={isEditing}
			onConfirm={setRequest}
			onPlan={setPlan}
		/>
	);

	const addDevice = () =>
		router.navigate({ pathname: '/sites/device', params: { zoneId: zone.id } });

	return (
		<Screen
			ownScroll={!isEmpty}
			title={zone.name}
			pinned={targets.length > 0 && headers}
			actions={
				!isEmpty && (
					<>
						<Button
							iconOnly
							icon={isEditing ? 'checkmark' : 'create-outline'}
							label={t(isEditing ? 'common.done' : 'zones.editDevices')}
							onPress={() => setIsEditing(!isEditing)}
						/>
						<Button
							iconOnly
							icon="add"
							label={t('devices.create')}
							onPress={addDevice}
						/>
					</>
				)
			}
			footer={
				isEmpty ? (
					<Button
						look="main"
						icon="add"
						label={t('devices.create')}
						onPress={addDevice}
					/>
				) : (
					<RefreshBar
						periods={ZONE_REFRESH_SECONDS}
						period={period}
						onPeriod={(zoneRefreshSec) => savePreferences({ zoneRefreshSec })}
						isRefreshing={isRefreshing}
						onRefresh={refresh}
					/>
				)
			}
		>
			{isEmpty ? (
				<EmptyState
					icon="options-outline"
					title={t('devices.emptyTitle')}
					text={t('devices.emptyText')}
				/>
			) : (
				<LongList
					items={shown}
					keyOf={({ id }) => id}
					render={render}
					rowHeight={100}
					leastColumn={isTile ? measures.tileColumn : measures.cardColumn}
					gap={isTile ? measures.tileGap : measures.rowGap}
					header={<ZoneFilters filter={filter} onChange={setFilter} />}
					empty={
						<EmptyState
							icon="options-outline"
							title={t('zones.noMatchTitle')}
							text={t('zones.noMatchText')}
						/>
					}
					onPull={refresh}
				/>
			)}
			{request && (
				<ValueSheet
					{...request}
					format="DEC"
					onClose={() => setRequest(null)}
				/>
			)}
			{plan && <StartSheet plan={plan} onClose={() => setPlan(null)} />}
		</Screen>
	);
}

export default function ZoneScreen() {
	const zone = findById(
		useCollection('zones'),
		useLocalSearchParams<{ id: string }>().id,
	);
	return zone ? <ZoneView zone={zone} /> : <GoneScreen />;
}
