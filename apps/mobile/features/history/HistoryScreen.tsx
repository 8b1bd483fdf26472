import { HISTORY_KINDS, type History, type HistoryEntry } from '@plc/records';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { t } from '#/i18n';
import { reasonFor } from '#/states/record-store';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Select } from '#/ui/Select';
import { ConfirmDialog } from '#/ui/ConfirmDialog';
import { EmptyState } from '#/ui/EmptyState';
import { EqualColumns } from '#/ui/Layout';
import { LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { Toggle } from '#/ui/Toggle';
import { ThemedText } from '#/ui/ThemedText';
import { HistoryCard } from './HistoryCard';

const renderEntry = (entry: HistoryEntry) => <HistoryCard entry={entry} />;

/** Loaded only while on screen: 10,000 entries are too many for the store. */
function useHistory(): History | null {
	const { getRecordStore } = useRuntime();
	const [history, setHistory] = useState<History | null>(null);
	useFocusEffect(
		useCallback(() => {
			const load = () => void getRecordStore().loadHistory().then(setHistory);
			load();
			return getRecordStore().subscribe((change) => change.history && load());
		}, [getRecordStore]),
	);
	return history;
}

function Entries({ history: { entries, unreadable } }: { history: History }) {
	const [profile, setProfile] = useState('');
	const [kind, setKind] = useState('');
	const [failuresOnly, setFailuresOnly] = useState(false);
	const names = useMemo(
		() =>
			[...new Set([profile, ...entries.map((entry) => entry.profileName)])]
				.filter(Boolean)
				.sort(),
		[entries, profile],
	);
	const shown = useMemo(
		() =>
			entries.filter(
				(entry) =>
					(!profile || entry.profileName === profile) &&
					(!kind || entry.kind === kind) &&
					!(failuresOnly && entry.ok),
			),
		[entries, profile, kind, failuresOnly],
	);
	const all = { value: '', label: t('common.all') };
	const header = (
		<>
			{unreadable > 0 && (
				<Callout tone="danger" text={t('history.unreadable', { unreadable })} />
			)}
			<EqualColumns>
				<Select
					label={t('link.profile')}
					options={[
						all,
						...names.map((name) => ({ value: name, label: name })),
					]}
					value={profile}
					onChange={setProfile}
				/>
				<Select
					label={t('common.kind')}
					options={[
						all,
						...HISTORY_KINDS.map((value) => ({
							value,
							label: t(`history.kinds.${value}`),
						})),
					]}
					value={kind}
					onChange={setKind}
				/>
			</EqualColumns>
			<Toggle
				label={t('history.failuresOnly')}
				value={failuresOnly}
				onChange={setFailuresOnly}
			/>
			<ThemedText kind="caption" tone="muted">
				{t('history.shown', { shown: shown.length, total: entries.length })}
			</ThemedText>
		</>
	);
	return (
		<LongList
			items={shown}
			keyOf={({ id }) => id}
			render={renderEntry}
			rowHeight={110}
			leastColumn={Infinity}
			header={header}
			empty={
				<EmptyState
					icon="options-outline"
					title={t('history.noMatchTitle')}
					text={t('history.noMatchText')}
				/>
			}
		/>
	);
}

export default function HistoryScreen() {
	const { getRecordStore } = useRuntime();
	const history = useHistory();
	const [isClearing, setIsClearing] = useState(false);
	const hasEntries =
		!!history && history.entries.length + history.unreadable > 0;
	return (
		<Screen
			isForm
			ownScroll={hasEntries}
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
		>
			{hasEntries ? (
				<Entries history={history} />
			) : (
				history && (
					<EmptyState
						icon="time-outline"
						title={t('history.emptyTitle')}
						text={t('history.emptyText')}
					/>
				)
			)}
			{isClearing && (
				<ConfirmDialog
					title={t('history.clearTitle')}
					text={t('history.clearText')}
					action={t('history.clearAction')}
					onConfirm={() => getRecordStore().clearHistory().then(reasonFor)}
					onClose={() => setIsClearing(false)}
				/>
			)}
		</Screen>
	);
}
