import {
	moveBatch,
	type BatchPreset,
	type Device,
	type EditResult,
	type Records,
} from '@plc/records';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { message, t } from '#/i18n';
import { listText } from '#/i18n/run-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCollection } from '#/states/selectors';
import { ConfirmDialog } from '#/ui/ConfirmDialog';

const NAMED_ACTIONS = 5;

/** A batch, and every action that runs it and would move with it. */
type Move = { batch: BatchPreset; actions: Device[]; profileId: string };

function moveMessage({ batch, actions }: Move, profile: string) {
	const count = actions.length;
	const others = count - NAMED_ACTIONS;
	const names = actions.slice(0, NAMED_ACTIONS).map(({ name }) => name);
	if (others > 0) names.push(t('batches.moreActions', { others }));
	const values = {
		count,
		batch: batch.name,
		actions: listText(names),
		profile,
	};
	return {
		...message('batches.move', values),
		action: t('batches.moveAction', values),
	};
}

/** Saves a batch or an action. They must name the same profile, so it may first ask to move them together. */
export function useSaveWithMove<T>(
	edit: (records: Records, record: T) => EditResult,
	moveFor: (records: Records, record: T) => Move | null,
) {
	const { store, saveRecords } = useRuntime();
	const profiles = useCollection('profiles');
	const [isSaved, setIsSaved] = useState(false);
	const [asked, setAsked] = useState<{ record: T; move: Move } | null>(null);

	async function saveNow(record: T, move?: Move) {
		const reason = await saveRecords((all) =>
			edit(move ? moveBatch(all, move.batch.id, move.profileId) : all, record),
		);
		if (!reason) setIsSaved(true);
		return reason;
	}
	function save(record: T) {
		const move = moveFor(store.getState().records, record);
		if (!move) return saveNow(record);
		setAsked({ record, move });
		return null;
	}
	const moveDialog = asked && (
		<ConfirmDialog
			look="main"
			{...moveMessage(asked.move, profileName(profiles, asked.move.profileId))}
			onConfirm={() => saveNow(asked.record, asked.move)}
			onClose={() => setAsked(null)}
		/>
	);
	return { save, isSaved, moveDialog };
}
