import { refLabel, widthOf, type ValueFormat } from '@plc/fatek';
import type { Change, ChangeRecord } from '@plc/link';
import { failureWording, type Wording } from './failure-text';
import { t } from './index';
import { runStateText, valueText, withWidth } from './value-text';

/** The verb and its target, as on a confirmation's button. */
export function changeText(
	change: Change,
	format: ValueFormat = 'DEC',
): string {
	if (change.kind !== 'write') return t(`change.${change.kind}`);
	const { ref, raw } = change;
	const address = refLabel(ref);
	if (widthOf(ref) === 1)
		return t(raw ? 'change.set' : 'change.reset', { address });
	return t('change.write', { value: valueText(raw, ref, format), address });
}

export const changeSummary = (change: Change, format?: ValueFormat) =>
	change.kind === 'write'
		? withWidth(changeText(change, format), change.ref)
		: changeText(change);

export type OutcomeWording = Wording & { tone: 'ok' | 'warning' | 'danger' };

const sentences = (...parts: (string | null)[]) =>
	parts.filter(Boolean).join(' ');

export function outcomeWording(
	record: ChangeRecord,
	format: ValueFormat = 'DEC',
): OutcomeWording {
	const { change, outcome, after, failure } = record;
	const isWrite = change.kind === 'write';
	const subject = isWrite ? refLabel(change.ref) : t('change.plc');
	const present =
		after === null
			? null
			: t('outcome.nowReads', {
					subject,
					value: isWrite
						? valueText(after, change.ref, format)
						: runStateText(after === 1),
				});
	const cause = failure && failureWording(failure);
	const reason = cause && sentences(`${cause.title}.`, cause.text);

	switch (outcome) {
		case 'confirmed':
			return {
				tone: 'ok',
				title: t('outcome.confirmed'),
				text: sentences(present),
			};
		case 'accepted': {
			if (!present)
				return {
					tone: 'warning',
					title: t('outcome.unchecked'),
					text: sentences(t('outcome.uncheckedText'), reason),
				};
			return isWrite
				? {
						tone: 'warning',
						title: t('outcome.overwritten'),
						text: sentences(present, t('outcome.overwrittenText')),
					}
				: {
						tone: 'danger',
						title: t('outcome.unchanged'),
						text: sentences(t('outcome.unchangedText'), present),
					};
		}
		case 'unknown':
			return {
				tone: 'warning',
				title: t('outcome.unknown'),
				text: sentences(
					t('outcome.unknownText'),
					present ?? t('outcome.unknownUnread', { subject }),
				),
			};
		default:
			return {
				tone: 'danger',
				title: t(`outcome.${outcome}`),
				text: sentences(reason),
			};
	}
}
