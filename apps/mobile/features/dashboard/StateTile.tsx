import type { StationAddress } from '@plc/fatek';
import { STATUS_KEY, type Reading, type TimedStatus } from '@plc/link';
import { ValueAge } from '#/features/plc/ValueAge';
import { t } from '#/i18n';
import { failureTitle } from '#/i18n/failure-text';
import { runStateText } from '#/i18n/value-text';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Icon } from '#/ui/Icon';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

export function StateTile({
	target,
	status,
}: {
	target: StationAddress;
	status: Reading<TimedStatus> | undefined;
}) {
	const running =
		status && status.state !== 'failed' ? status.value.running : null;
	const isStale = status?.state === 'stale';
	const text =
		running === null
			? t(status ? 'value.none' : 'value.waiting')
			: runStateText(running);
	const tone = running && !isStale ? 'ok' : 'strong';
	return (
		<Column>
			<Card
				name={[isStale && t('value.stale'), t('dashboard.state'), text]
					.filter(Boolean)
					.join(', ')}
				cornerIcon="speedometer"
			>
				<ThemedText kind="label" tone="muted">
					{t('dashboard.state')}
				</ThemedText>
				<Row wrap>
					{running !== null && (
						<Icon
							name={running ? 'play-circle' : 'stop-circle'}
							tone={tone}
							size={44}
						/>
					)}
					<ThemedText kind="display" tone={tone}>
						{text}
					</ThemedText>
					{isStale && (
						<ValueAge isStale target={target} valueKey={STATUS_KEY} />
					)}
				</Row>
				{status?.state === 'failed' && status.failure.code === 'plcError' && (
					<Badge
						icon="alert-circle"
						tone="danger"
						text={failureTitle(status.failure)}
					/>
				)}
			</Card>
		</Column>
	);
}
