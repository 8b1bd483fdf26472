import {
	formatValue,
	readingKey,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import type { PinnedTarget, Reading } from '@plc/link';
import { ValueAge } from '#/features/plc/ValueAge';
import { t } from '#/i18n';
import { failureTitle } from '#/i18n/failure-text';
import { valueText } from '#/i18n/value-text';
import { useInvalidReason } from '#/states/targets';
import { Card } from '#/ui/Card';
import { ThemedText } from '#/ui/ThemedText';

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

export function CurrentValue({
	target,
	reading,
	...shown
}: Props & { target: PinnedTarget; reading: Reading<number> | undefined }) {
	const isInvalid = useInvalidReason(target) !== null;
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
				<ValueAge
					isStale
					target={target}
					valueKey={readingKey(shown.register)}
				/>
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
