import { deleteProfile, type Profile } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { message, t } from '#/i18n';
import { useCollection, useConsoleState } from '#/states/selectors';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { ConfirmDialog } from '#/ui/ConfirmDialog';
import { EmptyState } from '#/ui/EmptyState';
import { EqualColumns } from '#/ui/Layout';
import { LEAST_DRAW_DISTANCE, LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { ProfileCard } from './ProfileCard';

const CARD_HEIGHT = 140;

function DeleteProfile({
	profile: { id, name },
	onClose,
}: {
	profile: Profile;
	onClose(): void;
}) {
	const { saveRecords } = useRuntime();
	const users = useConsoleState(
		({ records }) =>
			[...records.devices, ...records.watchlists, ...records.presets].filter(
				({ profileId }) => profileId === id,
			).length,
	);
	return (
		<ConfirmDialog
			title={t('common.deleteQuestion', { name })}
			text={
				users
					? t('connections.deleteUsed', { users })
					: t('connections.deleteText')
			}
			action={t('connections.deleteAction')}
			onConfirm={() => saveRecords((records) => deleteProfile(records, id))}
			onClose={onClose}
		/>
	);
}

export default function ConnectionsScreen() {
	const profiles = useCollection('profiles');
	const [deleting, setDeleting] = useState<Profile | null>(null);
	const render = (profile: Profile) => (
		<ProfileCard profile={profile} onDelete={setDeleting} />
	);
	const hasProfiles = profiles.length > 0;
	const buttons = (
		<EqualColumns>
			<Button
				icon="search"
				label={t('connections.discover')}
				onPress={() => router.navigate('/discover')}
			/>
			<Button
				look="main"
				icon="add"
				label={t('common.add')}
				onPress={() => router.navigate('/profile')}
			/>
		</EqualColumns>
	);
	return (
		<Screen
			isRoot
			ownScroll={hasProfiles}
			title={t('tabs.connections')}
			footer={hasProfiles && buttons}
		>
			{hasProfiles ? (
				<LongList
					items={profiles}
					keyOf={({ id }) => id}
					render={render}
					rowHeight={CARD_HEIGHT}
					drawDistance={LEAST_DRAW_DISTANCE}
				/>
			) : (
				<EmptyState
					icon="hardware-chip-outline"
					{...message('connections.empty')}
				>
					{buttons}
				</EmptyState>
			)}
			{deleting && (
				<DeleteProfile profile={deleting} onClose={() => setDeleting(null)} />
			)}
		</Screen>
	);
}
