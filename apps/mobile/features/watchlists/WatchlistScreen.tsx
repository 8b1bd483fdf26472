import { refKey, type RegisterType, type ValueFormat } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import {
	findById,
	inOrder,
	reorderWatchItems,
	saveWatchlist,
	WATCHLIST_REFRESH_SECONDS,
	type WatchItem,
	type Watchlist,
} from '@plc/records';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { OfflineCauses } from '#/features/plc/OfflineCause';
import { RefreshBar } from '#/features/plc/RefreshBar';
import GoneScreen from '#/features/shell/GoneScreen';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { message, t } from '#/i18n';
import { refText } from '#/i18n/value-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCollection, useProfileFor } from '#/states/selectors';
import { usePolling } from '#/states/usePolling';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import {
	BARS_WITH_PLC_HEIGHT,
	LEAST_DRAW_DISTANCE,
	LongList,
} from '#/ui/LongList';
import { ReorderList } from '#/ui/ReorderList';
import { Screen } from '#/ui/Screen';
import { WatchItemEditor } from './WatchItemEditor';
import { WatchlistEditor } from './WatchlistEditor';
import { WatchlistHeader } from './WatchlistHeader';
import { WatchRow } from './WatchRow';

const ROW_HEIGHT = 79;

type OpenSheet =
	| { kind: 'value'; item: WatchItem; target: PinnedTarget }
	| { kind: 'item'; item?: WatchItem }
	| { kind: 'list' };

function WatchlistView({ list }: { list: Watchlist }) {
	const { link, readAndLog, saveOrNotify } = useRuntime();
	const allItems = useCollection('watchItems');
	const items = useMemo(
		() =>
			inOrder(allItems.filter(({ watchlistId }) => watchlistId === list.id)),
		[allItems, list.id],
	);
	const profile = useProfileFor(list.profileId);
	const missing = profileName(useCollection('profiles'), list.profileId);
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
	const [sheet, setSheet] = useState<OpenSheet | null>(null);
	const [isReordering, setIsReordering] = useState(false);
	const [lastType, setLastType] = useState<RegisterType>('D');
	const [writtenAs, setWrittenAs] = useState<Record<string, ValueFormat>>({});

	// With no PLC there is no value to show, but the item can still be edited.
	const openItem = useCallback(
		(item: WatchItem) => {
			const target = link.pinTarget(list.profileId);
			setSheet(
				target ? { kind: 'value', item, target } : { kind: 'item', item },
			);
		},
		[link, list.profileId],
	);
	const noteWrite = (key: string, format: ValueFormat) =>
		setWrittenAs((all) => ({ ...all, [key]: format }));
	const closeSheet = () => setSheet(null);
	const isEmpty = items.length === 0;
	const addItem = {
		icon: 'add',
		label: t('watchlists.addItem'),
		onPress: () => setSheet({ kind: 'item' }),
	} as const;

	function renderFooter() {
		if (isReordering)
			return (
				<Button
					look="main"
					label={t('common.done')}
					onPress={() => setIsReordering(false)}
				/>
			);
		if (!profile && list.profileId !== null)
			return (
				<Button
					look="main"
					icon="create-outline"
					label={t('watchlists.edit')}
					name={t('common.editNamed', { name: list.name })}
					onPress={() => setSheet({ kind: 'list' })}
				/>
			);
		if (isEmpty) return <Button look="main" {...addItem} />;
		return (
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
		);
	}

	return (
		<>
			<Screen
				ownScroll={!isEmpty}
				title={list.name}
				pinned={<WatchlistHeader list={list} profile={profile} />}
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
							<Button iconOnly {...addItem} />
						</>
					)
				}
				footer={renderFooter()}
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
					<EmptyState icon="eye-outline" {...message('watchlists.noItems')} />
				) : (
					<LongList
						items={items}
						keyOf={({ id }) => id}
						render={(item) => (
							<WatchRow
								item={item}
								profile={profile}
								missing={missing}
								writtenAs={writtenAs[refKey(item.ref)]}
								onOpen={openItem}
							/>
						)}
						rowHeight={ROW_HEIGHT}
						drawDistance={LEAST_DRAW_DISTANCE}
						barsHeight={BARS_WITH_PLC_HEIGHT}
					/>
				)}
				{profile && <OfflineCauses targets={[profile]} />}
			</Screen>
			{sheet?.kind === 'value' && (
				<ValueSheet
					target={sheet.target}
					register={sheet.item.ref}
					format={sheet.item.format}
					label={sheet.item.label}
					onWritten={(format) => noteWrite(refKey(sheet.item.ref), format)}
					onEditItem={() => setSheet({ kind: 'item', item: sheet.item })}
					onClose={closeSheet}
				/>
			)}
			{sheet?.kind === 'item' && (
				<WatchItemEditor
					old={sheet.item}
					watchlistId={list.id}
					firstType={lastType}
					onSaved={({ ref }) => setLastType(ref.type)}
					onClose={closeSheet}
				/>
			)}
			{sheet?.kind === 'list' && (
				<WatchlistEditor old={list} onClose={closeSheet} />
			)}
		</>
	);
}

export default function WatchlistScreen() {
	const list = findById(
		useCollection('watchlists'),
		useLocalSearchParams<{ id: string }>().id,
	);
	return list ? <WatchlistView list={list} /> : <GoneScreen />;
}
