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

/** What happened, and what to do next. */
export const failureMessage = (failure: RunFailure): Message => ({
	title: failureTitle(failure),
	text:
		failure.code === 'noAnswer'
			? t('failure.noAnswer.next', { access: localAccessSteps() })
			: t(`failure.${failure.code}.next`),
});
