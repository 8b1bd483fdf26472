import { formatValue, refLabel, widthOf } from '@plc/fatek';
import type { WriteChange } from '#/features/plc/useRegisterChange';
import { WarningCallout } from '#/features/plc/WarningCallout';
import { t } from '#/i18n';
import { upperRegisterLabel } from '#/i18n/change-text';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { Column, EqualColumns } from '#/ui/Layout';
import { BarText, ThemedText } from '#/ui/ThemedText';
import type { Write } from './useWrite';
import { groupedText } from './value-display';

type SideProps = { write: WriteChange; raw?: number; isNew?: boolean };

/** The value as it was typed, and in whichever of decimal and hex that is not. */
function Side({ write: { ref, format = 'DEC' }, raw, isNew }: SideProps) {
	const width = widthOf(ref);
	const others =
		raw === undefined || width === 1
			? []
			: [
					(format === 'HEX' || format === 'BIN') &&
						t('valueSheet.inDecimal', { value: raw }),
					format !== 'HEX' &&
						t('valueSheet.inHex', { value: formatValue(raw, width, 'HEX') }),
				].filter(Boolean);
	return (
		<Column gap={0}>
			<ThemedText kind="label" tone={isNew ? 'accent' : 'muted'}>
				{t(isNew ? 'valueSheet.next' : 'valueSheet.current')}
			</ThemedText>
			<ThemedText kind={format === 'BIN' ? 'code' : 'value'} tone="strong">
				{raw === undefined ? t('value.none') : groupedText(raw, ref, format)}
			</ThemedText>
			{others.length > 0 && (
				<ThemedText kind="caption" tone="soft">
					{others.join(' · ')}
				</ThemedText>
			)}
		</Column>
	);
}

function OldAndNew({ write, old }: { write: WriteChange; old?: number }) {
	const upper = upperRegisterLabel(write.ref);
	return (
		<Card selected>
			<EqualColumns>
				<Side write={write} raw={old} />
				<Side write={write} raw={write.raw} isNew />
			</EqualColumns>
			{upper && (
				<ThemedText tone="strong">
					{t('valueSheet.pairChanges', { lower: refLabel(write.ref), upper })}
				</ThemedText>
			)}
		</Card>
	);
}

/** Above the buttons: what is about to be written, or what came of it. */
export function WriteFeedback({ write }: { write: Write }) {
	const { asked, outcome, warning, reading } = write;
	return (
		<BarText>
			{warning && <WarningCallout {...warning} />}
			{outcome && <Callout isAnnounced {...outcome} />}
			{asked && (
				<OldAndNew
					write={asked}
					old={reading?.state === 'live' ? reading.value : undefined}
				/>
			)}
		</BarText>
	);
}
