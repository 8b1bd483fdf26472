import {
	formatsFor,
	readingKey,
	refLabel,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import type { Reading, Target } from '@plc/link';
import { StyleSheet } from 'react-native';
import { VALUE_PERIOD_MS } from '#/features/plc/useRegisterChange';
import { ValueAge } from '#/features/plc/ValueAge';
import { t } from '#/i18n';
import { upperRegisterLabel } from '#/i18n/change-text';
import { failureTitle } from '#/i18n/failure-text';
import { useReading } from '#/states/readings';
import { usePolling } from '#/states/usePolling';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { groupedText, type ValueDisplay } from './value-display';
import { ValuePlot } from './ValuePlot';

const LONGEST_LARGE_VALUE = 11;

type Props = {
	/** Null once another PLC may be at the address. */
	target: Target | null;
	register: RegisterRef;
	reading: Reading<number> | undefined;
	display: ValueDisplay;
	/** The format of the large value, which the list of formats then leaves out. */
	format?: ValueFormat;
};

function DoneMark({ target, register }: Pick<Props, 'target' | 'register'>) {
	usePolling([{ target, reads: [register], aspect: 'done' }], VALUE_PERIOD_MS);
	const contact = useReading(target, register, 'done');
	return (
		contact?.state === 'live' &&
		contact.value === 1 && (
			<Badge icon="checkmark-done" tone="ok" text={t('value.done')} />
		)
	);
}

function OtherFormats({
	register,
	format,
	raw,
}: Pick<Props, 'register' | 'format'> & { raw: number | undefined }) {
	const upper = upperRegisterLabel(register);
	// Binary is the widest, so it comes last.
	const formats = formatsFor(register.is32 ? 32 : 16)
		.filter((other) => other !== format)
		.reverse();
	return (
		<Column gap={2}>
			<Row wrap gap={0} style={styles.formats}>
				{formats.map((other) => (
					<ThemedText
						key={other}
						kind="code"
						style={other === 'BIN' ? styles.whole : styles.half}
					>
						<ThemedText kind="caption">{`${other} `}</ThemedText>
						{raw === undefined
							? t('value.none')
							: groupedText(raw, register, other)}
					</ThemedText>
				))}
			</Row>
			<ThemedText kind="caption">{t('value.signedHint')}</ThemedText>
			{upper && (
				<ThemedText kind="caption">
					{t('valueSheet.pair', { lower: refLabel(register), upper })}
				</ThemedText>
			)}
		</Column>
	);
}

/** The current value in large type, in its other formats, and over the last minute. */
export function LiveValue({
	target,
	register,
	reading,
	display,
	format,
}: Props) {
	const raw = reading?.state === 'failed' ? undefined : reading?.value;
	const missing = reading || !target ? 'value.none' : 'value.waiting';
	const text = raw === undefined ? t(missing) : display.text(raw);
	const valueKey = readingKey(register);
	const isWord = widthOf(register) !== 1;
	return (
		<Card>
			<Row wrap spread style={styles.largeRow}>
				<ThemedText
					kind={text.length > LONGEST_LARGE_VALUE ? 'value' : 'largeValue'}
				>
					{text}
				</ThemedText>
				<Row wrap>
					{(register.type === 'T' || register.type === 'C') && (
						<DoneMark target={target} register={register} />
					)}
					{target && reading?.state === 'stale' && (
						<ValueAge isStale target={target} valueKey={valueKey} />
					)}
					{isWord && format && (
						<ThemedText kind="label" tone="muted">
							{format}
						</ThemedText>
					)}
				</Row>
			</Row>
			{reading?.state === 'failed' && reading.failure.code === 'plcError' && (
				<Badge
					icon="alert-circle"
					tone="danger"
					text={failureTitle(reading.failure)}
				/>
			)}
			<Column>
				{isWord && (
					<OtherFormats register={register} format={format} raw={raw} />
				)}
				{target && (
					<ValuePlot target={target} valueKey={valueKey} display={display} />
				)}
			</Column>
		</Card>
	);
}

// Sizes do not follow the value's length, or the bits below would move under the finger.
const styles = StyleSheet.create({
	largeRow: { minHeight: 58 },
	formats: { rowGap: 0 },
	half: { minWidth: '50%' },
	whole: { width: '100%' },
});
