import { t } from '#/i18n';
import { changeText } from '#/i18n/change-text';
import { Button, GuardedButton } from '#/ui/Button';
import { EqualColumns } from '#/ui/Layout';
import type { Write } from './useWrite';

type Props = { write: Write; isBit: boolean; onClose(): void };

/** The Write sheet's buttons, for the stage that it is at. */
export function WriteActions({ write, isBit, onClose }: Props) {
	const { typed, asked, outcome, isSending } = write;
	const leave = {
		label: t(isSending || outcome ? 'common.close' : 'common.cancel'),
		onPress: onClose,
	};
	const sending = {
		look: 'main',
		disabled: !!write.block,
		busy: isSending,
	} as const;
	if (outcome)
		return (
			<EqualColumns key="outcome">
				<GuardedButton label={t('write.change')} onPress={write.reset} />
				<GuardedButton {...leave} />
			</EqualColumns>
		);
	if (asked)
		return (
			<>
				<GuardedButton
					// A new button, so that the second tap of a double tap cannot answer the second question.
					key={String(write.isAskingAgain)}
					{...sending}
					disabled={!write.canConfirm}
					label={changeText(asked)}
					onPress={write.confirm}
				/>
				<GuardedButton {...leave} />
			</>
		);

	const Choose = write.mustConfirm ? Button : GuardedButton;
	const choice = (label: string, take: () => number | null) => (
		<Choose {...sending} label={label} onPress={() => write.choose(take())} />
	);
	return (
		<EqualColumns least={isBit ? 50 : 80}>
			<Button {...leave} />
			{isBit && choice(t('write.reset'), () => 0)}
			{isBit
				? choice(t('write.set'), () => 1)
				: choice(t('common.save'), typed.take)}
		</EqualColumns>
	);
}
