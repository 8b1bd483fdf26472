import type { Reading } from '@plc/link';
import { t } from '#/i18n';
import { withCommas } from '#/i18n/join';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Icon, type IconName } from '#/ui/Icon';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

/** What a tile says. `note` is a plain line for a word that could mislead. */
export type TileText = {
	text: string;
	note?: string;
	isProblem?: boolean;
	isStale?: boolean;
};

/** Words a reading, or the lack of one. */
export function tileText<T>(
	reading: Reading<T> | undefined,
	show: (value: T) => TileText,
): TileText {
	if (!reading) return { text: t('value.waiting') };
	if (reading.state !== 'failed')
		return { ...show(reading.value), isStale: reading.state === 'stale' };
	const { code } = reading.failure;
	const isRefused = code === 'plcError' || code === 'unsupported';
	return {
		text: t('value.none'),
		note: isRefused ? t('dashboard.notGiven') : undefined,
	};
}

type Props = TileText & {
	label: string;
	icon: IconName;
};

/** One of the Dashboard's facts. */
export function Tile({ label, icon, text, note, isProblem, isStale }: Props) {
	const fact = (
		<ThemedText kind="rowTitle" tone={isProblem ? 'danger' : 'strong'}>
			{text}
		</ThemedText>
	);
	return (
		<Card
			name={withCommas(isStale && t('value.stale'), label, text, note)}
			cornerIcon={icon}
		>
			<ThemedText kind="label" tone="muted">
				{label}
			</ThemedText>
			{isProblem || isStale ? (
				<Row wrap gap={4}>
					{isProblem && <Icon name="alert-circle" tone="danger" />}
					{fact}
					{isStale && (
						<Badge icon="time" tone="warning" text={t('value.stale')} />
					)}
				</Row>
			) : (
				fact
			)}
			{!!note && (
				<ThemedText kind="caption" tone="soft">
					{note}
				</ThemedText>
			)}
		</Card>
	);
}
