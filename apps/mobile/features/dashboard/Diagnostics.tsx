import { hasFault, type PlcDetail } from '@plc/fatek';
import type { Reading, TimedStatus } from '@plc/link';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Icon, type IconName } from '#/ui/Icon';
import { Grid, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

type Shown = { text: string; isProblem?: boolean };

function tile<T>(
	label: string,
	icon: IconName,
	reading: Reading<T> | undefined,
	show: (value: T) => Shown,
) {
	const { text, isProblem }: Shown =
		reading && reading.state !== 'failed'
			? show(reading.value)
			: { text: t(reading ? 'value.none' : 'value.waiting') };
	const isStale = reading?.state === 'stale';
	return (
		<Card
			name={[isStale && t('value.stale'), label, text]
				.filter(Boolean)
				.join(', ')}
			cornerIcon={icon}
		>
			<ThemedText kind="label" tone="muted">
				{label}
			</ThemedText>
			<Row gap={4}>
				{isProblem && <Icon name="alert-circle" tone="danger" />}
				<ThemedText kind="rowTitle" tone={isProblem ? 'danger' : 'strong'}>
					{text}
				</ThemedText>
			</Row>
			{isStale && <Badge icon="time" tone="warning" text={t('value.stale')} />}
		</Card>
	);
}

const flag = (
	isProblem: boolean,
	raised: string = t('dashboard.raised'),
): Shown => ({ isProblem, text: isProblem ? raised : t('dashboard.clear') });

const modelName = ({ points, pointsCode, unitType: unit }: PlcDetail) =>
	points !== null && unit.startsWith('M')
		? t('dashboard.modelName', { points, unit })
		: t('dashboard.modelCodes', { unit, points: pointsCode });

export function Diagnostics({
	status,
	detail,
}: {
	status: Reading<TimedStatus> | undefined;
	detail: Reading<PlcDetail> | undefined;
}) {
	return (
		<Grid least={measures.tileColumn} gap={measures.tileGap}>
			{tile(t('dashboard.errorFlag'), 'flag', status, (value) =>
				flag(hasFault(value)),
			)}
			{tile(t('dashboard.roundTrip'), 'swap-horizontal', status, (value) => ({
				text: t('common.ms', { ms: value.roundTripMs }),
			}))}
			{tile(
				t('dashboard.ladderChecksumError'),
				'git-network',
				status,
				(value) => flag(value.ladderChecksumError),
			)}
			{tile(t('dashboard.watchdogError'), 'timer', status, (value) =>
				flag(value.watchdogError),
			)}
			{tile(t('dashboard.emergencyStop'), 'hand-left', status, (value) =>
				flag(value.emergencyStop, t('dashboard.stopActive')),
			)}
			{tile(
				t('dashboard.battery'),
				'battery-half',
				detail,
				({ batteryLow }) => ({
					isProblem: batteryLow,
					text: t(batteryLow ? 'dashboard.batteryLow' : 'dashboard.unreported'),
				}),
			)}
			{tile(t('dashboard.model'), 'hardware-chip', detail, (value) => ({
				text: modelName(value),
			}))}
			{tile(t('dashboard.os'), 'code-slash', detail, (value) => ({
				text: value.osVersion,
			}))}
		</Grid>
	);
}
