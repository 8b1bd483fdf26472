import { lastAddressOf, refLabel, widthOf, type RegisterRef } from '@plc/fatek';
import type { Change, ChangeRecord, Target } from '@plc/link';
import { failureMessage, type Message } from './failure-text';
import { t } from './index';
import { joinParts } from './join';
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

/** The register that holds the upper half of a 32-bit value. A 32-bit counter has none. */
export function upperRegisterLabel(ref: RegisterRef): string | null {
	const address = lastAddressOf(ref);
	return address === ref.address ? null : refLabel({ ...ref, address });
}

/** Names both registers of a 32-bit write, and a format that could pass for decimal. */
export function changeSummary(change: Change): string {
	const text = changeText(change);
	if (change.kind !== 'write' || widthOf(change.ref) === 1) return text;
	const { ref, format } = change;
	const upper = upperRegisterLabel(ref);
	const whole = withWidth(
		upper ? t('change.pair', { text, upper }) : text,
		ref,
	);
	return format === 'HEX' || format === 'BIN'
		? t('change.inFormat', { text: whole, format })
		: whole;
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

export const sentences = (...parts: (string | false | null)[]) =>
	joinParts(' ', parts);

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
	const { change, target, outcome, before, after, failure } = record;
	const isWrite = change.kind === 'write';
	const subject = isWrite ? refLabel(change.ref) : target.name;
	const show = (raw: number) =>
		isWrite
			? valueText(raw, change.ref, change.format ?? 'DEC')
			: runStateText(raw === 1);
	const present =
		after !== null && t('outcome.nowReads', { subject, value: show(after) });
	const past =
		isWrite && before !== null && t('outcome.was', { value: show(before) });
	const cause = failure && failureMessage(failure);
	const reason = cause && sentences(`${cause.title}.`, cause.text);

	switch (outcome) {
		case 'confirmed':
			return {
				tone: 'ok',
				title: t('outcome.confirmed'),
				text: sentences(present, past),
			};
		case 'accepted': {
			if (!present)
				return {
					tone: 'warning',
					title: t('outcome.unchecked'),
					text: sentences(t('outcome.uncheckedText'), past, reason),
				};
			return isWrite
				? {
						tone: 'warning',
						title: t('outcome.overwritten'),
						text: sentences(present, past, t('outcome.overwrittenText')),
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
					present || t('outcome.unknownUnread', { subject }),
					past,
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
