import {
	formatValue,
	refKey,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { ValueSource, type PinnedTarget } from '@plc/link';
import { useState } from 'react';
import { ValueAge } from '#/features/plc/ValueAge';
import { t } from '#/i18n';
import { failureTitle } from '#/i18n/failure-text';
import { valueText } from '#/i18n/value-text';
import { usePollers, useReading } from '#/states/poller-hooks';
import { useInvalidReason } from '#/states/selectors';
import { Card } from '#/ui/Card';
import { ThemedText } from '#/ui/ThemedText';

const NO_FEEDS: never[] = [];

type Props = { register: RegisterRef; format: ValueFormat };

/** In decimal and hex, whatever the notation, and in the notation too. */
function inFull(raw: number, { register, format }: Props): string {
	const width = widthOf(register);
	if (width === 1) return valueText(raw, register, format);
	const both = t('write.decAndHex', {
		dec: raw,
		hex: formatValue(raw, width, 'HEX'),
	});
	return format === 'DEC' || format === 'HEX'
		? both
		: `${formatValue(raw, width, format)}\n${both}`;
}

/** Read each second for as long as it shows. */
export function CurrentValue({
	target,
	...shown
}: Props & { target: PinnedTarget }) {
	const valueKey = refKey(shown.register);
	const [specs] = useState(() => [
		{ target, source: new ValueSource([shown.register]) },
	]);
	// Once the target has lapsed, its address may be another PLC's.
	const isInvalid = useInvalidReason(target) !== null;
	const poller = usePollers(isInvalid ? NO_FEEDS : specs, 1).idFor(target);
	const reading = useReading(poller, valueKey);
	return (
		<Card>
			<ThemedText kind="label" tone="muted">
				{t('write.current')}
			</ThemedText>
			<ThemedText kind="code" tone="strong">
				{reading && reading.state !== 'failed'
					? inFull(reading.value, shown)
					: t(reading || isInvalid ? 'value.none' : 'value.waiting')}
			</ThemedText>
			{reading?.state === 'stale' && (
				<ValueAge isStale poller={poller} valueKey={valueKey} />
			)}
			{reading?.state === 'failed' && reading.failure.code === 'plcError' && (
				<ThemedText tone="danger">{failureTitle(reading.failure)}</ThemedText>
			)}
		</Card>
	);
}

export const NewValue = ({ raw, ...shown }: Props & { raw: number }) => (
	<Card selected>
		<ThemedText kind="label" tone="accent">
			{t('write.next')}
		</ThemedText>
		<ThemedText kind="code" tone="strong">
			{inFull(raw, shown)}
		</ThemedText>
	</Card>
);
