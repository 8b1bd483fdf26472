import { errorMeaning } from '@plc/fatek';
import type { RunFailure } from '@plc/link';
import { Platform } from 'react-native';
import { t } from './index';

export type Message = { title: string; text: string };

export const localAccessSteps = () =>
	t(Platform.OS === 'ios' ? 'localAccess.ios' : 'localAccess.other');

export function failureTitle(failure: RunFailure): string {
	switch (failure.code) {
		case 'damaged':
			return t('failure.damaged.title', {
				damage: t(`damage.${failure.damage}`),
			});
		case 'plcError':
			return t('failure.plcError.title', {
				digit: failure.digit,
				meaning: t(`plcError.${errorMeaning(failure.digit)}`),
			});
		default:
			return t(`failure.${failure.code}.title`);
	}
}

function nextStep({ code }: RunFailure, hasAnswered: boolean): string {
	if (code === 'noAnswer')
		return t('failure.noAnswer.next', { access: localAccessSteps() });
	if (code === 'silent' && !hasAnswered)
		return t('failure.silent.nextIfNeverAnswered');
	return t(`failure.${code}.next`);
}

/** What happened, and what to do next. Only a station that never answered may have a wrong number. */
export const failureMessage = (
	failure: RunFailure,
	{ hasAnswered = true } = {},
): Message => ({
	title: failureTitle(failure),
	text: nextStep(failure, hasAnswered),
});
