import { t } from '#/i18n';
import { listText } from '#/i18n/run-text';
import { ConfirmDialog } from '#/ui/ConfirmDialog';

const NAMED_ACTIONS = 5;

type Props = {
	batchName: string;
	/** Every action that runs the batch and would move with it. */
	actionNames: string[];
	profileName: string;
	onConfirm(): Promise<string | null>;
	onClose(): void;
};

/** A batch and its actions must name the same profile, so they move together. */
export function MoveDialog({
	batchName,
	actionNames,
	profileName,
	...handlers
}: Props) {
	const count = actionNames.length;
	const others = count - NAMED_ACTIONS;
	const actions = listText([
		...actionNames.slice(0, NAMED_ACTIONS),
		...(others > 0 ? [t('batches.moreActions', { others })] : []),
	]);
	return (
		<ConfirmDialog
			look="main"
			title={t('batches.moveTitle', { profile: profileName })}
			text={t('batches.moveText', {
				count,
				batch: batchName,
				actions,
				profile: profileName,
			})}
			action={t('batches.moveAction', { profile: profileName })}
			{...handlers}
		/>
	);
}
