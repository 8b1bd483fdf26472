import {
	formatFor,
	refLabel,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { saveWatchItem, saveWatchlist, type Watchlist } from '@plc/records';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { newId } from '#/services/ids';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { OpenRow } from '#/ui/OpenRow';
import { TextField } from '#/ui/TextField';
import { newWatchlist } from './new-watchlist';

type Props = {
	register: RegisterRef;
	format: ValueFormat;
	profileId: string;
	onAdded(): void;
};

/** Offers only the lists that read this PLC: elsewhere the address means something else. */
export function AddToWatchlist({
	register,
	format,
	profileId,
	onAdded,
}: Props) {
	const { saveRecords, notify } = useRuntime();
	const profiles = useCollection('profiles');
	const lists = useCollection('watchlists').filter(
		(list) => (list.profileId ?? profileId) === profileId,
	);
	const [name, setName] = useState('');
	const [error, setError] = useState<{ text: string; isName: boolean } | null>(
		null,
	);

	const [add, isAdding] = useSingleFlight(async (list: Watchlist) => {
		const item = {
			id: newId(),
			watchlistId: list.id,
			ref: register,
			label: '',
			format: formatFor(register.is32 ? 32 : 16, format),
		};
		const text = await saveRecords((records) => {
			const withList = saveWatchlist(records, list);
			return withList.ok ? saveWatchItem(withList.value, item) : withList;
		});
		if (text) return setError({ text, isName: !lists.includes(list) });
		notify({
			tone: 'ok',
			title: t('watchlists.added', {
				address: refLabel(register),
				name: list.name,
			}),
		});
		onAdded();
	});

	return (
		<>
			{error && !error.isName && <Callout tone="danger" text={error.text} />}
			{lists.map((list) => (
				<OpenRow
					key={list.id}
					icon="eye-outline"
					endIcon="add-circle-outline"
					title={list.name}
					detail={profileName(profiles, list.profileId)}
					onPress={() => add(list)}
				/>
			))}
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
