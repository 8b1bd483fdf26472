import type { HistoryEntry } from '@plc/records';
import { format } from 'date-fns/format';
import { t } from '#/i18n';
import { addressText, runStateText } from '#/i18n/value-text';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Row } from '#/ui/Layout';
import { Txt } from '#/ui/Txt';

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
				<Txt kind="label" tone="accent">
					{t(`history.kinds.${kind}`)}
				</Txt>
				<Txt kind="caption" tone="muted">
					{format(entry.at, 'yyyy-MM-dd HH:mm:ss')}
				</Txt>
			</Row>
			<Txt kind="action" tone="strong">
				{entry.summary}
			</Txt>
			<Row wrap spread>
				<Badge
					icon={ok ? 'checkmark-circle' : 'alert-circle'}
					tone={ok ? 'ok' : outcome === 'unknown' ? 'warning' : 'danger'}
					text={result}
				/>
				<Txt kind="caption" tone="soft">
					{t('common.ms', { ms: entry.durationMs })}
				</Txt>
			</Row>
			{!!entry.error && <Txt>{entry.error}</Txt>}
			{outcome && (
				<Txt>
					{t('history.values', {
						before: value(entry.before),
						after: value(entry.after),
					})}
				</Txt>
			)}
			<Txt
				kind="caption"
				tone="address"
			>{`${entry.profileName} · ${addressText(entry)}`}</Txt>
		</Card>
	);
}
