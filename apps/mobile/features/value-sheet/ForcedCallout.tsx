import { refLabel, type RegisterRef } from '@plc/fatek';
import { isCommsFailure, type Target } from '@plc/link';
import { FORCED_PERIOD_MS } from '#/features/plc/useForcedPoints';
import { t } from '#/i18n';
import { sentences } from '#/i18n/change-text';
import { useReading } from '#/states/readings';
import { usePolling } from '#/states/usePolling';
import { Callout } from '#/ui/Callout';
import { ThemedText } from '#/ui/ThemedText';

type Props = { target: Target | null; point: RegisterRef; isWritable: boolean };

/** Warns that a point is forced, or says that the PLC will not tell. */
export function ForcedCallout({ target, point, isWritable }: Props) {
	usePolling([{ target, reads: [point], aspect: 'forced' }], FORCED_PERIOD_MS);
	const forced = useReading(target, point, 'forced');
	if (forced?.state === 'failed')
		return (
			!isCommsFailure(forced.failure) && (
				<ThemedText kind="caption">{t('value.forcingUnseen')}</ThemedText>
			)
		);
	return (
		forced?.value === 1 && (
			<Callout
				isAnnounced
				tone="warning"
				title={t('value.forced')}
				text={sentences(
					t('valueSheet.forcedText', { address: refLabel(point) }),
					isWritable && t('valueSheet.forcedHolds'),
				)}
			/>
		)
	);
}
