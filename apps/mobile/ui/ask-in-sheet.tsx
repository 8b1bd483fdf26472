import { t } from '#/i18n';
import { Button } from './Button';
import { Callout } from './Callout';

type Question = {
	title: string;
	text: string;
	action: string;
	isBusy?: boolean;
	onConfirm(): void;
	onKeep(): void;
};

/** Takes the place of a sheet's footer, because iOS cannot close two modals at once. */
export const askInSheet = (question: Question) => ({
	feedback: (
		<Callout
			isAnnounced
			tone="warning"
			title={question.title}
			text={question.text}
		/>
	),
	footer: (
		<>
			<Button
				look="danger"
				label={question.action}
				busy={question.isBusy}
				onPress={question.onConfirm}
			/>
			<Button label={t('discard.keep')} onPress={question.onKeep} />
		</>
	),
});
