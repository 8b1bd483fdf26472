import {
	formatFor,
	refLabel,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import {
	addWatchItems,
	findRepeats,
	LIMITS,
	saveWatchlist,
	type Records,
	type Watchlist,
} from '@plc/records';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { withDots } from '#/i18n/join';
import { newId } from '#/services/ids';
import { useCountOf } from '#/states/counts';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { OpenRow } from '#/ui/OpenRow';
import { TextField } from '#/ui/TextField';
import { newWatchlist } from './new-watchlist';

type Props = {
	registers: readonly RegisterRef[];
	format: ValueFormat;
	profileId: string;
	onAdded(): void;
};

const missingFrom = (
	records: Records,
	list: Watchlist,
	registers: readonly RegisterRef[],
) => registers.filter((ref) => !findRepeats(records, list.id, [ref]).length);

const namesOf = (refs: readonly RegisterRef[]) => ({
	count: refs.length,
	address: refs[0] ? refLabel(refs[0]) : '',
});

/** Offers only the lists that read this PLC: elsewhere the address means something else. */
export function AddToWatchlist({
	registers,
	format,
	profileId,
	onAdded,
}: Props) {
	const { saveRecords, notify } = useRuntime();
	const records = useConsoleState((state) => state.records);
	const countItems = useCountOf('watchItems');
	const lists = records.watchlists.filter(
		(list) => (list.profileId ?? profileId) === profileId,
	);
	const [name, setName] = useState('');
	const [error, setError] = useState<{ text: string; isName: boolean } | null>(
		null,
	);

	function repeatsText(added: readonly RegisterRef[]) {
		const repeats = registers.filter((ref) => !added.includes(ref));
		return repeats.length > 0
			? t('watchlists.repeats', namesOf(repeats))
			: undefined;
	}

	const [add, isAdding] = useSingleFlight(async (list: Watchlist) => {
		const added = missingFrom(records, list, registers);
		const items = added.map((ref) => ({
			id: newId(),
			watchlistId: list.id,
			ref,
			label: '',
			format: formatFor(ref.is32 ? 32 : 16, format),
		}));
		const text = await saveRecords((old) => {
			const withList = saveWatchlist(old, list);
			return withList.ok ? addWatchItems(withList.value, items) : withList;
		});
		if (text) return setError({ text, isName: !lists.includes(list) });
		notify({
			tone: 'ok',
			title: t('watchlists.added', { ...namesOf(added), name: list.name }),
			text: repeatsText(added),
		});
		onAdded();
	});

	function renderList(list: Watchlist) {
		const added = missingFrom(records, list, registers);
		const max = LIMITS.itemsPerWatchlist;
		const room = max - countItems(list.id);
		const fits = added.length <= room;
		return (
			<OpenRow
				key={list.id}
				icon="eye-outline"
				endIcon={added.length ? 'add-circle-outline' : 'checkmark'}
				title={list.name}
				detail={withDots(
					profileName(records.profiles, list.profileId),
					repeatsText(added),
					!fits && t(`watchlists.${room ? 'noRoom' : 'full'}`, { room, max }),
				)}
				disabled={!fits || added.length === 0}
				onPress={() => add(list)}
			/>
		);
	}

	return (
		<>
			{error && !error.isName && <Callout tone="danger" text={error.text} />}
			{lists.map(renderList)}
			<TextField
				label={t('watchlists.newName')}
				value={name}
				error={error?.isName ? error.text : undefined}
				onChange={setName}
			/>
			<Button
				look="main"
				label={t('watchlists.createAndAdd')}
				busy={isAdding}
				onPress={() => add({ ...newWatchlist(profileId), name })}
			/>
		</>
	);
}
