import { refLabel, widthOf } from '@plc/fatek';
import type { Change, ChangeRecord, Target } from '@plc/link';
import { failureMessage, type Message } from './failure-text';
import { t } from './index';
import { runStateText, valueText, withWidth } from './value-text';

/** The verb and its target, as on a confirmation's button. */
export function changeText(change: Change): string {
	if (change.kind !== 'write') return t(`change.${change.kind}`);
	const { ref, raw, format = 'DEC' } = change;
	const address = refLabel(ref);
	if (widthOf(ref) === 1)
		return t(raw ? 'change.set' : 'change.reset', { address });
	return t('change.write', { value: valueText(raw, ref, format), address });
}

export const changeSummary = (change: Change) =>
	change.kind === 'write'
		? withWidth(changeText(change), change.ref)
		: changeText(change);

/** History's old and new values are in DEC, so any other notation is spelled out. */
export function changeLogText(change: Change): string {
	const text = changeSummary(change);
	if (change.kind !== 'write') return text;
	const { ref, raw, format = 'DEC' } = change;
	return valueText(raw, ref, format) === valueText(raw, ref, 'DEC')
		? text
		: t('change.inNotation', { text, format, raw });
}

export function valueChangedText(
	{ ref, format = 'DEC' }: Extract<Change, { kind: 'write' }>,
	{ name }: Target,
	from: number,
	to: number,
): string {
	return t('confirmation.changed', {
		address: refLabel(ref),
		name,
		from: valueText(from, ref, format),
		to: valueText(to, ref, format),
	});
}

type OutcomeMessage = Message & { tone: 'ok' | 'warning' | 'danger' };

const sentences = (...parts: (string | null)[]) =>
	parts.filter(Boolean).join(' ');

/** Always names the PLC, because it may be read over another PLC's screen. */
export function outcomeMessage(record: ChangeRecord): OutcomeMessage {
	const { change, target, outcome } = record;
	const { name } = target;
	const message = describeOutcome(record);
	if (outcome !== 'confirmed') {
		const about = t('outcome.about', { change: changeSummary(change), name });
		return { ...message, text: sentences(about, message.text) };
	}
	return change.kind === 'write'
		? { ...message, text: t('outcome.onPlc', { name, text: message.text }) }
		: message;
}

function describeOutcome(record: ChangeRecord): OutcomeMessage {
	const { change, target, outcome, after, failure } = record;
	const isWrite = change.kind === 'write';
	const subject = isWrite ? refLabel(change.ref) : target.name;
	const present =
		after === null
			? null
			: t('outcome.nowReads', {
					subject,
					value: isWrite
						? valueText(after, change.ref, change.format ?? 'DEC')
						: runStateText(after === 1),
				});
	const cause = failure && failureMessage(failure);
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
