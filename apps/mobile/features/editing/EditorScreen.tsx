import { router, useNavigation } from 'expo-router';
import {
	usePreventRemove,
	type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { ConfirmDialog } from '#/ui/ConfirmDialog';
import { afterModalCloses } from '#/ui/modal-sequence';
import { Screen } from '#/ui/Screen';
import { removalMessage, type Removal } from './removal';
import type { EditorForm } from './useRecordForm';

type Props = {
	title: string;
	form: EditorForm;
	isSaved: boolean;
	/** Must keep its identity. */
	leave?: () => void;
	ownScroll?: boolean;
	removal?: Removal;
	children: ReactNode;
};

/** A form on a screen of its own, which asks before typed text is lost. */
export function EditorScreen({
	title,
	form,
	isSaved,
	leave = router.back,
	ownScroll,
	removal,
	children,
}: Props) {
	const { saveRecords } = useRuntime();
	const navigation = useNavigation();
	const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
	const [confirmedExit, setConfirmedExit] = useState<NavigationAction | null>(
		null,
	);
	const [stage, setStage] = useState<'editing' | 'removing' | 'removed'>(
		'editing',
	);
	const isOver = isSaved || stage === 'removed' || confirmedExit !== null;

	usePreventRemove(form.isDirty && !isOver, ({ data }) =>
		setBlockedExit(data.action),
	);
	useEffect(() => {
		if (!isOver) return;
		return afterModalCloses(() =>
			confirmedExit ? navigation.dispatch(confirmedExit) : leave(),
		);
	}, [isOver, confirmedExit, navigation, leave]);

	return (
		<Screen
			isForm
			title={title}
			ownScroll={ownScroll}
			actions={
				removal && (
					<Button
						iconOnly
						icon="trash-outline"
						label={t('common.deleteNamed', { name: removal.name })}
						onPress={() => setStage('removing')}
					/>
				)
			}
			feedback={form.error && <Callout tone="danger" text={form.error} />}
			footer={
				<Button
					look="main"
					label={t('common.save')}
					busy={form.isSaving || isOver}
					onPress={form.submit}
				/>
			}
		>
			{children}
			{blockedExit && (
				<ConfirmDialog
					title={t('discard.title')}
					text={t('discard.text')}
					action={t('discard.action')}
					keep={t('discard.keep')}
					onConfirm={async () => {
						setConfirmedExit(blockedExit);
						return null;
					}}
					onClose={() => setBlockedExit(null)}
				/>
			)}
			{stage === 'removing' && removal && (
				<ConfirmDialog
					{...removalMessage(removal)}
					onConfirm={async () => {
						const reason = await saveRecords(removal.edit);
						if (!reason) setStage('removed');
						return reason;
					}}
					onClose={() =>
						setStage((now) => (now === 'removing' ? 'editing' : now))
					}
				/>
			)}
		</Screen>
	);
}
