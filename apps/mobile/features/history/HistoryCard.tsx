import type { HistoryEntry } from '@plc/records';
import { putBackOf } from '#/features/plc/put-back';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { describeEntry } from './entry-text';
import { PutBackAction, type PutBackRequest } from './PutBackAction';

const ICONS = {
	ok: 'checkmark-circle',
	warning: 'warning',
	danger: 'alert-circle',
} as const;

type Props = {
	entry: HistoryEntry;
	onPutBack(request: PutBackRequest): void;
};

export function HistoryCard({ entry, onPutBack }: Props) {
	const words = describeEntry(entry);
	const putBack = putBackOf(entry);
	return (
		<Card>
			<Row wrap spread>
				<ThemedText kind="label" tone="accent">
					{words.kind}
				</ThemedText>
				<ThemedText kind="caption">{words.time}</ThemedText>
			</Row>
			{!!entry.label && <ThemedText kind="rowTitle">{entry.label}</ThemedText>}
			<ThemedText kind="action">{entry.summary}</ThemedText>
			<Row wrap spread>
				<Badge icon={ICONS[words.tone]} tone={words.tone} text={words.result} />
				<ThemedText kind="caption" tone="soft">
					{words.duration}
				</ThemedText>
			</Row>
			{!!entry.error && <ThemedText>{entry.error}</ThemedText>}
			{words.explanation && (
				<ThemedText kind="caption" tone="soft">
					{words.explanation}
				</ThemedText>
			)}
			{words.values && <ThemedText>{words.values}</ThemedText>}
			<ThemedText kind="caption" tone="address">
				{words.source}
			</ThemedText>
			{putBack && (
				<PutBackAction entry={entry} putBack={putBack} onPutBack={onPutBack} />
			)}
		</Card>
	);
}
