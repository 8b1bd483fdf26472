import { useState, type ReactNode } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { saveRecords } from '#/states/vault';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Shares } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import type { EditorForm, Removal } from './useRecordForm';

type Props = {
	title: string;
	form: EditorForm;
	removal?: Removal;
	onRemoved?: () => void;
	onClose(): void;
	children: ReactNode;
};

/** Its questions take the footer's place, because iOS cannot close two modals at once. */
export function EditorSheet({
	title,
	form,
	removal,
	onClose,
	onRemoved = onClose,
	children,
}: Props) {
	const [question, setQuestion] = useState<'discard' | 'remove' | null>(null);
	const [removalError, setRemovalError] = useState<string | null>(null);
	const [remove, isRemoving] = useSingleFlight(async ({ edit }: Removal) => {
		const reason = await saveRecords(edit);
		if (reason) setRemovalError(reason);
		else onRemoved();
	});
	const error = removalError ?? form.error;
	const keep = (
		<Button label={t('discard.keep')} onPress={() => setQuestion(null)} />
	);

	const footer =
		question === 'discard' ? (
			<>
				<Callout
					isNews
					tone="warning"
					title={t('discard.title')}
					text={t('discard.text')}
				/>
				<Button look="danger" label={t('discard.action')} onPress={onClose} />
				{keep}
			</>
		) : question && removal ? (
			<>
				<Callout
					isNews
					tone="warning"
					title={t('common.deleteQuestion', { name: removal.name })}
					text={removal.text}
				/>
				<Button
					look="danger"
					label={removal.action}
					busy={isRemoving}
					onPress={() => remove(removal)}
				/>
				{keep}
			</>
		) : (
			<Shares>
				<Button label={t('common.cancel')} onPress={onClose} />
				<Button
					look="main"
					label={t('common.save')}
					busy={form.isSaving}
					onPress={form.submit}
				/>
			</Shares>
		);
	return (
		<Sheet
			title={title}
			footer={
				<>
					{error && <Callout tone="danger" text={error} />}
					{footer}
				</>
			}
			onClose={() => (form.isDirty ? setQuestion('discard') : onClose())}
		>
			{children}
			{removal && !question && (
				<Button
					look="danger"
					icon="trash-outline"
					label={t('common.delete')}
					onPress={() => setQuestion('remove')}
				/>
			)}
		</Sheet>
	);
}
