import type { HistoryEntry } from '@plc/records';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '#/i18n';
import { joinParts, withDots } from '#/i18n/join';
import { addressText, runStateText, valueText } from '#/i18n/value-text';

const timeText = (at: string | number) =>
	lightFormat(new Date(at), 'yyyy-MM-dd HH:mm:ss');

/** As it was typed. An older entry has no format, and keeps its raw number. */
function recordedValueText(
	raw: number | null,
	{ kind, ref, format }: HistoryEntry,
): string {
	if (raw === null) return t('value.none');
	if (kind !== 'write') return runStateText(raw === 1);
	return ref && format ? valueText(raw, ref, format) : String(raw);
}

function resultOf({ kind, outcome, ok, after }: HistoryEntry) {
	if (kind === 'write' && outcome === 'accepted' && after !== null)
		return {
			tone: 'warning',
			result: t('outcome.overwritten'),
			explanation: t('outcome.overwrittenText'),
		} as const;
	if (outcome === 'unknown')
		return {
			tone: 'warning',
			result: t('outcome.unknown'),
			explanation: t('history.unknownText'),
		} as const;
	const plain = t(ok ? 'history.ok' : 'history.failed');
	return {
		tone: ok ? 'ok' : 'danger',
		result: outcome ? t(`outcome.${outcome}`) : plain,
		explanation: null,
	} as const;
}

/** An entry's words, for its card and for the shared text. */
export const describeEntry = (entry: HistoryEntry) => ({
	...resultOf(entry),
	kind: t(`history.kinds.${entry.kind}`),
	time: timeText(entry.at),
	duration: t('common.ms', { ms: entry.durationMs }),
	values:
		entry.outcome &&
		t('history.values', {
			before: recordedValueText(entry.before, entry),
			after: recordedValueText(entry.after, entry),
		}),
	source: `${entry.profileName} · ${addressText(entry)}`,
});

/** Plain text for a hand-over: a paragraph for each entry. */
export function historyText(entries: HistoryEntry[], now: number): string {
	const paragraphs = entries.map((entry) => {
		const words = describeEntry(entry);
		return joinParts('\n', [
			withDots(words.time, words.kind, words.source),
			joinParts(': ', [entry.label, entry.summary]),
			withDots(words.result, entry.error, words.values, words.duration),
			words.explanation,
		]);
	});
	const title = t('history.shareTitle', { time: timeText(now) });
	return `${[title, ...paragraphs].join('\n\n')}\n`;
}
