import {
	checkRecord,
	deleteWatchlist,
	saveWatchlist,
	watchlistSchema,
	type Watchlist,
} from '@plc/records';
import { useState } from 'react';
import { EditorSheet, type EditorProps } from '#/features/editing/EditorSheet';
import { removalOf } from '#/features/editing/removal';
import { useSaveWith, useRecordForm } from '#/features/editing/useRecordForm';
import { profileOptions } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCollection, useProfileFor } from '#/states/selectors';
import { FormSelect, FormText } from '#/ui/FormControls';
import { newWatchlist } from './new-watchlist';

export function WatchlistEditor({ old, onClose }: EditorProps<Watchlist>) {
	const profiles = useCollection('profiles');
	const active = useProfileFor(null);
	const [list] = useState(() => old ?? newWatchlist(active?.id ?? null));
	const form = useRecordForm({
		initial: { name: list.name, profileId: list.profileId ?? '' },
		check: ({ name, profileId }) =>
			checkRecord(watchlistSchema, {
				...list,
				name,
				profileId: profileId || null,
			}),
		save: useSaveWith(saveWatchlist),
		onSaved: onClose,
	});
	return (
		<EditorSheet
			title={t(old ? 'watchlists.editTitle' : 'watchlists.create')}
			form={form}
			removal={removalOf('watchlists', old, deleteWatchlist)}
			onClose={onClose}
		>
			<FormText control={form.control} name="name" label={t('common.name')} />
			<FormSelect
				control={form.control}
				name="profileId"
				label={t('link.profile')}
				options={profileOptions(profiles, list.profileId ?? '')}
			/>
		</EditorSheet>
	);
}
