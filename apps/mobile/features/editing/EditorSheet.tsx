import { useState, type ReactNode } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { askInSheet } from '#/ui/ask-in-sheet';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { EqualColumns } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { removalMessage, type Removal } from './removal';
import type { EditorForm } from './useRecordForm';

/** With no `old` record, an editor makes a new one. */
export type EditorProps<T> = { old?: T; onClose(): void };

type Props = {
	title: string;
	form: EditorForm;
	removal?: Removal;
	onClose(): void;
	children: ReactNode;
};

/** A form in a sheet, with Save, Cancel and, for a stored record, Delete. */
export function EditorSheet({
	title,
	form,
	removal,
	onClose,
	children,
}: Props) {
	const { saveRecords } = useRuntime();
	const [isAsking, setIsAsking] = useState(false);
	const [removalError, setRemovalError] = useState<string | null>(null);
	const [remove, isRemoving] = useSingleFlight(async ({ edit }: Removal) => {
		const reason = await saveRecords(edit);
		if (!reason) return onClose();
		setRemovalError(reason);
		setIsAsking(false);
	});
	const error = form.error ?? removalError;

	const { feedback, footer } =
		isAsking && removal
			? askInSheet({
					...removalMessage(removal),
					isBusy: isRemoving,
					onConfirm: () => remove(removal),
					onKeep: () => setIsAsking(false),
				})
			: {
					feedback: error && <Callout tone="danger" text={error} />,
					footer: (
						<EqualColumns least={80}>
							<Button label={t('common.cancel')} onPress={onClose} />
							<Button
								look="main"
								label={t('common.save')}
								busy={form.isSaving}
								onPress={form.submit}
							/>
						</EqualColumns>
					),
				};
	return (
		<Sheet
			title={title}
			isDirty={form.isDirty}
			feedback={feedback}
			footer={footer}
			onClose={onClose}
		>
			{children}
			{removal && !isAsking && (
				<Button
					look="danger"
					icon="trash-outline"
					label={t('common.delete')}
					onPress={() => setIsAsking(true)}
				/>
			)}
		</Sheet>
	);
}
