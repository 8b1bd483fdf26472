import { hasFault } from '@plc/fatek';
import type { Profile } from '@plc/records';
import { t } from '#/i18n';
import { faultsText, runStateText } from '#/i18n/value-text';
import { Badge } from '#/ui/Badge';

/** The badges for a profile's last test. A PLC that answered with a fault has not passed. */
export function TestResult({ profile }: { profile: Profile }) {
	const { lastTestOk, lastTestMs, lastTestStatus: status } = profile;
	if (lastTestOk === null)
		return (
			<Badge
				icon="ellipse-outline"
				tone="muted"
				text={t('connections.untested')}
			/>
		);
	if (!lastTestOk)
		return (
			<Badge icon="alert-circle" tone="danger" text={t('connections.failed')} />
		);
	const ms = lastTestMs ?? t('value.none');
	const isFaulty = status !== null && hasFault(status);
	return (
		<>
			{isFaulty ? (
				<Badge
					icon="warning"
					tone="warning"
					text={t('connections.faulty', { ms })}
				/>
			) : (
				<Badge
					icon="checkmark-circle"
					tone="ok"
					text={t('connections.passed', { ms })}
				/>
			)}
			{status && (
				<Badge
					icon={status.running ? 'play-circle' : 'stop-circle'}
					tone={status.running ? 'soft' : 'warning'}
					text={t('connections.stateWhenTested', {
						state: runStateText(status.running),
					})}
				/>
			)}
			{isFaulty && (
				<Badge icon="alert-circle" tone="danger" text={faultsText(status)} />
			)}
		</>
	);
}
