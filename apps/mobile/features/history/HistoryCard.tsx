import type { HistoryEntry } from '@plc/records';
import { format } from 'date-fns/format';
import { t } from '#/i18n';
import { addressText, runStateText } from '#/i18n/value-text';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

export function HistoryCard({ entry }: { entry: HistoryEntry }) {
	const { kind, outcome, ok } = entry;
	const value = (raw: number | null) =>
		raw === null
			? t('value.none')
			: kind === 'write'
				? raw
				: runStateText(raw === 1);
	const result = outcome
		? t(`outcome.${outcome}`)
		: t(ok ? 'history.ok' : 'history.failed');
	return (
		<Card>
			<Row wrap spread>
				<ThemedText kind="label" tone="accent">
					{t(`history.kinds.${kind}`)}
				</ThemedText>
				<ThemedText kind="caption" tone="muted">
					{format(entry.at, 'yyyy-MM-dd HH:mm:ss')}
				</ThemedText>
			</Row>
			<ThemedText kind="action" tone="strong">
				{entry.summary}
			</ThemedText>
			<Row wrap spread>
				<Badge
					icon={ok ? 'checkmark-circle' : 'alert-circle'}
					tone={ok ? 'ok' : outcome === 'unknown' ? 'warning' : 'danger'}
					text={result}
				/>
				<ThemedText kind="caption" tone="soft">
					{t('common.ms', { ms: entry.durationMs })}
				</ThemedText>
			</Row>
			{!!entry.error && <ThemedText>{entry.error}</ThemedText>}
			{outcome && (
				<ThemedText>
					{t('history.values', {
						before: value(entry.before),
						after: value(entry.after),
					})}
				</ThemedText>
			)}
			<ThemedText
				kind="caption"
				tone="address"
			>{`${entry.profileName} · ${addressText(entry)}`}</ThemedText>
		</Card>
	);
}
