import {
	findById,
	inOrder,
	LIMITS,
	reorderWatchItems,
	saveWatchlist,
	WATCHLIST_REFRESH_SECONDS,
	type WatchItem,
	type Watchlist,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { RefreshBar } from '#/features/plc/RefreshBar';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { ValueCard } from '#/features/plc/ValueCard';
import GoneScreen from '#/features/shell/GoneScreen';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { refText, valueText } from '#/i18n/value-text';
import { useCollection, useProfileFor } from '#/states/selectors';
import { useRuntime } from '#/states/RuntimeProvider';
import { usePolling } from '#/states/usePolling';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { EmptyState } from '#/ui/EmptyState';
import { LongList } from '#/ui/LongList';
import { ReorderList } from '#/ui/ReorderList';
import { Screen } from '#/ui/Screen';
import { WatchItemEditor } from './WatchItemEditor';

const ROW_HEIGHT = 90;

function Watched({ list }: { list: Watchlist }) {
	const { readAndLog, saveOrNotify } = useRuntime();
	const allItems = useCollection('watchItems');
	const items = useMemo(
		() =>
			inOrder(allItems.filter(({ watchlistId }) => watchlistId === list.id)),
		[allItems, list.id],
	);
	const profile = useProfileFor(list.profileId);
	const refs = items.map(({ ref }) => ref);
	usePolling(
		[{ target: profile, reads: refs }],
		list.refreshSec * 1000 || null,
	);
	const [refresh, isRefreshing] = useSingleFlight(
		async () =>
			profile &&
			readAndLog(profile, refs, t('value.refreshed', { name: list.name })),
	);
	const [editing, setEditing] = useState<{ old?: WatchItem } | null>(null);
	const [isReordering, setIsReordering] = useState(false);

	const isEmpty = items.length === 0;
	const followsActive = list.profileId === null;
	const missing = t(followsActive ? 'link.noActive' : 'link.noConnection');
	const render = (item: WatchItem) => (
		<ValueCard
			showsAge
			target={profile}
			missing={missing}
			register={item.ref}
			label={item.label}
			show={(raw) => valueText(raw, item.ref, item.format)}
			onPress={() => setEditing({ old: item })}
		/>
	);

	return (
		<>
			<Screen
				ownScroll={!isEmpty}
				title={list.name}
				pinned={
					profile ? (
						<PlcHeader target={profile} />
					) : (
						<Callout
							tone="warning"
							title={missing}
							text={t(followsActive ? 'link.pickText' : 'link.profileGone')}
						/>
					)
				}
				actions={
					!isReordering &&
					!isEmpty && (
						<>
							{items.length > 1 && (
								<Button
									iconOnly
									icon="swap-vertical"
									label={t('reorder.start')}
									onPress={() => setIsReordering(true)}
								/>
							)}
							<Button
								iconOnly
								icon="add"
								label={t('watchlists.addItem')}
								onPress={() => setEditing({})}
							/>
						</>
					)
				}
				footer={
					isReordering ? (
						<Button
							look="main"
							label={t('common.done')}
							onPress={() => setIsReordering(false)}
						/>
					) : isEmpty ? (
						<Button
							look="main"
							icon="add"
							label={t('watchlists.addItem')}
							onPress={() => setEditing({})}
						/>
					) : (
						<RefreshBar
							periods={WATCHLIST_REFRESH_SECONDS}
							period={list.refreshSec}
							onPeriod={(refreshSec) =>
								saveOrNotify((records) =>
									saveWatchlist(records, { ...list, refreshSec }),
								)
							}
							isRefreshing={isRefreshing}
							onRefresh={refresh}
						/>
					)
				}
			>
				{isReordering ? (
					<ReorderList
						items={items.map(({ id, label, ref }) => ({
							id,
							text: label || refText(ref),
						}))}
						onReorder={(ids) =>
							saveOrNotify((records) =>
								reorderWatchItems(records, list.id, ids),
							)
						}
					/>
				) : isEmpty ? (
					<EmptyState
						icon="eye-outline"
						title={t('watchlists.noItemsTitle')}
						text={t('watchlists.noItemsText')}
					/>
				) : (
					<LongList
						items={items}
						keyOf={({ id }) => id}
						render={render}
						rowHeight={ROW_HEIGHT}
						drawDistance={LIMITS.itemsPerWatchlist * ROW_HEIGHT * 2}
					/>
				)}
			</Screen>
			{editing && (
				<WatchItemEditor
					{...editing}
					watchlistId={list.id}
					onClose={() => setEditing(null)}
				/>
			)}
		</>
	);
}

export default function WatchlistScreen() {
	const list = findById(
		useCollection('watchlists'),
		useLocalSearchParams<{ id: string }>().id,
	);
	return list ? <Watched list={list} /> : <GoneScreen />;
}
