import {
	readingKey,
	refLabel,
	type RegisterRef,
	type StationAddress,
} from '@plc/fatek';
import type { ReactNode } from 'react';
import { t } from '#/i18n';
import { failureTitle } from '#/i18n/failure-text';
import { refText } from '#/i18n/value-text';
import { useReading } from '#/states/readings';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { ControlCard } from '#/ui/ControlCard';
import type { IconName } from '#/ui/Icon';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { ValueAge } from './ValueAge';

const LONGEST_LARGE_VALUE = 12;

type Parts = Record<'label' | 'address' | 'value', ReactNode>;

const InTile = ({ label, address, value }: Parts) => (
	<Column gap={0}>
		{label}
		{address}
		{value}
	</Column>
);
const InRow = ({ label, address, value }: Parts) => (
	<>
		{label}
		<Row wrap spread>
			{address}
			{value}
		</Row>
	</>
);
const LevelWithControls = ({ label, address, value }: Parts) => (
	<Row>
		<Column grow gap={2}>
			{label}
			{address}
		</Column>
		{value}
	</Row>
);

type Props = {
	target: StationAddress | undefined;
	/** Why there is no target. */
	missing?: string;
	register: RegisterRef;
	show(raw: number): string;
	label?: string;
	note?: string;
	showsAge?: boolean;
	cornerIcon?: IconName;
	onPress?: () => void;
	controls?: ReactNode;
};

/** One address's value: not read yet, live, stale or failed. */
export function ValueCard({
	target,
	missing,
	register,
	show,
	label,
	note,
	showsAge,
	cornerIcon,
	onPress,
	controls,
}: Props) {
	const reading = useReading(target, register);
	const error = target
		? reading?.state === 'failed' && failureTitle(reading.failure)
		: missing;
	const known =
		reading && reading.state !== 'failed' ? show(reading.value) : null;
	const value = error ? t('value.none') : known;
	const isStale = reading?.state === 'stale';
	const name = [
		error,
		isStale && t('value.stale'),
		label,
		refLabel(register),
		value ?? t('value.unread'),
	]
		.filter(Boolean)
		.join(', ');

	const Layout = cornerIcon ? InTile : controls ? LevelWithControls : InRow;
	const content = (
		<>
			<Layout
				label={
					!!label && (
						<ThemedText kind="action" tone="strong">
							{label}
						</ThemedText>
					)
				}
				address={
					<ThemedText kind="code" tone="address">
						{refText(register)}
					</ThemedText>
				}
				value={
					<ThemedText
						kind={
							value && value.length > LONGEST_LARGE_VALUE ? 'code' : 'value'
						}
						tone="strong"
					>
						{value ?? t('value.waiting')}
					</ThemedText>
				}
			/>
			{!!note && (
				<ThemedText kind="caption" tone="muted">
					{note}
				</ThemedText>
			)}
			{error ? (
				<Badge icon="alert-circle" tone="danger" text={error} />
			) : (
				target &&
				known !== null &&
				(showsAge || isStale) && (
					<ValueAge
						target={target}
						valueKey={readingKey(register)}
						isStale={isStale}
					/>
				)
			)}
		</>
	);
	if (!controls)
		return (
			<Card name={name} cornerIcon={cornerIcon} onPress={onPress}>
				{content}
			</Card>
		);
	return (
		<ControlCard name={name} cornerIcon={cornerIcon} controls={controls}>
			{content}
		</ControlCard>
	);
}
