import { t } from '#/i18n';
import { ageText, roundAge } from '#/i18n/value-text';
import { useConsoleState } from '#/states/selectors';
import { Badge } from '#/ui/Badge';
import { ThemedText } from '#/ui/ThemedText';

type Props = { poller: string; valueKey: string; isStale: boolean };

/** Apart from its value, so that time passing redraws only this. */
export function ValueAge({ poller, valueKey, isStale }: Props) {
	const seconds = useConsoleState(({ pollers, environment: { now } }) =>
		roundAge(now - (pollers[poller]?.readAt.get(valueKey) ?? now)),
	);
	const age = ageText(seconds);
	if (!isStale)
		return (
			<ThemedText kind="caption" tone="muted">
				{age}
			</ThemedText>
		);
	return (
		<Badge
			icon="time"
			tone="warning"
			text={seconds ? t('value.staleAged', { age }) : t('value.stale')}
		/>
	);
}
