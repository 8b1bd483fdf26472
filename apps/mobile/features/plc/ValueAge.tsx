import type { StationAddress } from '@plc/fatek';
import { t } from '#/i18n';
import { ageText, roundAge } from '#/i18n/value-text';
import { useReadings, useSampled } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { Badge } from '#/ui/Badge';
import { ThemedText } from '#/ui/ThemedText';

type Props = {
	target: StationAddress;
	valueKey: string;
	isStale: boolean;
	/** One short line, with no icon. */
	isCompact?: boolean;
};

/** Apart from its value, so that time passing redraws only this. */
export function ValueAge({ target, valueKey, isStale, isCompact }: Props) {
	const { link } = useRuntime();
	// A new value resets the age at once, without waiting for the next sample.
	useReadings(target, valueKey, (readings) => readings.get(valueKey));
	const seconds = useSampled((now) =>
		roundAge(now - (link.readings(target).readAt(valueKey) ?? now)),
	);
	const age = ageText(seconds);
	const staleText = seconds ? t('value.staleAged', { age }) : t('value.stale');
	if (isStale && !isCompact)
		return <Badge icon="time" tone="warning" text={staleText} />;
	return (
		<ThemedText
			kind="caption"
			tone={isStale ? 'warning' : 'muted'}
			numberOfLines={1}
		>
			{isStale ? staleText : age}
		</ThemedText>
	);
}
