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
import { OfflineCauses } from '#/features/plc/OfflineCause';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';
import GoneScreen from '#/features/shell/GoneScreen';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { message, t } from '#/i18n';
import { useCollection, usePreference } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { useRuntime } from '#/states/RuntimeProvider';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import {
	BARS_WITH_PLC_HEIGHT,
	LEAST_DRAW_DISTANCE,
	LongList,
} from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { Segments } from '#/ui/Segments';
import { DeviceCard, type DeviceSheet } from './DeviceCard';
import { useZoneDevices } from './useZoneDevices';
import { ZoneFilters } from './ZoneFilters';

const ROW_HEIGHTS = { list: 79, grid: 121 };
const VIEWS = (['list', 'grid'] as const).map((value) => ({
	value,
	label: t(`zones.${value}`),
}));

function ZoneView({ zone }: { zone: Zone }) {
	const { readAndLog, savePreferences } = useRuntime();
	const view = usePreference('zoneView');
	const period = usePreference('zoneRefreshSec');
	const devices = useZoneDevices(zone.id, period);
	const { isEmpty, targets, polls } = devices;
	const [refresh, isRefreshing] = useSingleFlight(() =>
		Promise.all(
			polls.map(({ target, reads }) =>
				readAndLog(target, reads, t('value.refreshed', { name: zone.name })),
			),
		),
	);
	const [isEditing, setIsEditing] = useState(false);
	if (isEmpty && isEditing) setIsEditing(false);
	const [sheet, setSheet] = useState<DeviceSheet | null>(null);
	const [plan, setPlan] = useState<RunPlan | null>(null);
	const isTile = view === 'grid';
	const hasManyPlcs = targets.length > 1;
	const headers = targets.map((target) => (
		<PlcHeader isAboveRows key={target.id} target={target} />
	));
	const render = (device: Device) => (
		<DeviceCard
			device={device}
			isTile={isTile}
			namesPlc={hasManyPlcs}
			isEditing={isEditing}
			onOpen={setSheet}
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
					>
						<Segments
							label={t('zones.view')}
							options={VIEWS}
							value={view}
							onChange={(zoneView) => savePreferences({ zoneView })}
						/>
					</RefreshBar>
				)
			}
		>
			{isEmpty ? (
				<EmptyState icon="options-outline" {...message('devices.empty')} />
			) : (
				<LongList
					items={devices.shown}
					keyOf={({ id }) => id}
					render={render}
					rowHeight={ROW_HEIGHTS[view]}
					drawDistance={LEAST_DRAW_DISTANCE}
					barsHeight={BARS_WITH_PLC_HEIGHT}
					followedIndex={devices.addedIndex}
					onEndReached={devices.showMore}
					leastColumn={isTile ? measures.tileColumn : measures.cardColumn}
					gap={isTile ? measures.tileGap : measures.rowGap}
					header={
						<ZoneFilters filter={devices.filter} onChange={devices.setFilter} />
					}
					empty={
						<EmptyState icon="options-outline" {...message('zones.noMatch')} />
					}
					onPull={refresh}
				/>
			)}
			{sheet && <ValueSheet {...sheet} onClose={() => setSheet(null)} />}
			{plan && <StartSheet plan={plan} onClose={() => setPlan(null)} />}
			<OfflineCauses targets={targets} />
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
