import { hasFault, type PlcDetail } from '@plc/fatek';
import type { Reading, TimedStatus } from '@plc/link';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Glyph, type GlyphName } from '#/ui/Glyph';
import { Grid, Row } from '#/ui/Layout';
import { Txt } from '#/ui/Txt';

type Shown = { text: string; isTrouble?: boolean };

function tile<T>(
	label: string,
	icon: GlyphName,
	reading: Reading<T> | undefined,
	show: (value: T) => Shown,
) {
	const { text, isTrouble }: Shown =
		reading && reading.state !== 'failed'
			? show(reading.value)
			: { text: t(reading ? 'value.none' : 'value.waiting') };
	const isStale = reading?.state === 'stale';
	return (
		<Card
			name={[isStale && t('value.stale'), label, text]
				.filter(Boolean)
				.join(', ')}
			ornament={icon}
		>
			<Txt kind="label" tone="muted">
				{label}
			</Txt>
			<Row gap={4}>
				{isTrouble && <Glyph name="alert-circle" tone="danger" />}
				<Txt kind="rowTitle" tone={isTrouble ? 'danger' : 'strong'}>
					{text}
				</Txt>
			</Row>
			{isStale && <Badge icon="time" tone="warning" text={t('value.stale')} />}
		</Card>
	);
}

const flag = (
	isTrouble: boolean,
	raised: string = t('dashboard.raised'),
): Shown => ({ isTrouble, text: isTrouble ? raised : t('dashboard.clear') });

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
					isTrouble: batteryLow,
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
