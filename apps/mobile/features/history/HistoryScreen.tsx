import type { History, HistoryEntry } from '@plc/records';
import { useMemo, useState } from 'react';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { message, t } from '#/i18n';
import { reasonFor } from '#/states/record-store';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { ConfirmDialog } from '#/ui/ConfirmDialog';
import { EmptyState } from '#/ui/EmptyState';
import { Row } from '#/ui/Layout';
import { LEAST_DRAW_DISTANCE, LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';
import { Toggle } from '#/ui/Toggle';
import {
	filterEntries,
	isFiltering,
	NO_FILTER,
	profileChoices,
	type HistoryFilter,
} from './history-filter';
import { HistoryCard } from './HistoryCard';
import { HistoryFilters } from './HistoryFilters';
import type { PutBackRequest } from './PutBackAction';
import { shareHistory } from './share-history';
import { ENTRIES_PER_PAGE, useHistory } from './useHistory';

const NO_HISTORY: History = { entries: [], older: 0, unreadable: 0 };
const idOf = ({ id }: HistoryEntry) => id;

export default function HistoryScreen() {
	const runtime = useRuntime();
	const profiles = useCollection('profiles');
	const [filter, setFilter] = useState(NO_FILTER);
	const [listed, setListed] = useState(ENTRIES_PER_PAGE);
	const [isClearing, setIsClearing] = useState(false);
	const [request, setRequest] = useState<PutBackRequest | null>(null);
	const [share, isSharing] = useSingleFlight(() =>
		shareHistory(runtime, filter),
	);

	const isFiltered = isFiltering(filter);
	const history = useHistory(isFiltered || listed > ENTRIES_PER_PAGE);
	const { entries, older, unreadable } = history ?? NO_HISTORY;
	const total = entries.length + older;
	const hasEntries = total + unreadable > 0;
	const isSearching = isFiltered && older > 0;
	const matches = useMemo(
		() => filterEntries(entries, filter, profiles),
		[entries, filter, profiles],
	);
	const shown = isFiltered ? matches.length : total;
	const choices = useMemo(
		() => profileChoices(entries, profiles),
		[entries, profiles],
	);
	// The chosen profile was deleted, or its entries were.
	if (filter.profile && !choices.some(({ value }) => value === filter.profile))
		setFilter({ ...filter, profile: '' });

	function changeFilter(change: Partial<HistoryFilter>) {
		setFilter({ ...filter, ...change });
		setListed(ENTRIES_PER_PAGE);
	}

	const header = (
		<>
			{unreadable > 0 && (
				<Callout tone="danger" text={t('history.unreadable', { unreadable })} />
			)}
			<HistoryFilters
				profileOptions={choices}
				filter={filter}
				onChange={changeFilter}
			/>
			<Row wrap spread>
				<Toggle
					compact
					label={t('history.failuresOnly')}
					value={filter.failuresOnly}
					onChange={(failuresOnly) => changeFilter({ failuresOnly })}
				/>
				<ThemedText kind="caption">
					{isSearching
						? t('history.searching')
						: t('history.shown', { shown, total })}
				</ThemedText>
			</Row>
		</>
	);

	return (
		<Screen
			isForm
			ownScroll={!history || hasEntries}
			title={t('history.title')}
			actions={
				hasEntries && (
					<Button
						look="quiet"
						label={t('history.clear')}
						onPress={() => setIsClearing(true)}
					/>
				)
			}
			footer={
				hasEntries && (
					<Button
						icon="share-outline"
						label={t('history.share')}
						disabled={shown === 0}
						busy={isSharing}
						onPress={share}
					/>
				)
			}
		>
			{hasEntries && (
				<LongList
					items={matches.slice(0, listed)}
					keyOf={idOf}
					render={(entry) => (
						<HistoryCard entry={entry} onPutBack={setRequest} />
					)}
					rowHeight={98}
					drawDistance={LEAST_DRAW_DISTANCE}
					leastColumn={Infinity}
					header={header}
					headerHeight={120}
					onEndReached={() =>
						listed < shown && setListed(listed + ENTRIES_PER_PAGE)
					}
					empty={
						isSearching ? undefined : (
							<EmptyState
								icon="options-outline"
								{...message('history.noMatch')}
							/>
						)
					}
				/>
			)}
			{history && !hasEntries && (
				<EmptyState icon="time-outline" {...message('history.empty')} />
			)}
			{request && (
				<ValueSheet
					{...request}
					register={request.putBack.ref}
					format={request.putBack.format}
					onClose={() => setRequest(null)}
				/>
			)}
			{isClearing && (
				<ConfirmDialog
					{...message('history.clear')}
					action={t('history.clearAction')}
					onConfirm={() =>
						runtime.getRecordStore().clearHistory().then(reasonFor)
					}
					onClose={() => setIsClearing(false)}
				/>
			)}
		</Screen>
	);
}
