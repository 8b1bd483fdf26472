import type { Failure } from '@plc/link';
import { recordTestResult, type Profile } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { ProfileTitle } from '#/features/plc/ProfileTitle';
import { useActivate } from '#/features/plc/useActivate';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { failureMessage } from '#/i18n/failure-text';
import { statusText } from '#/i18n/value-text';
import { haptics } from '#/services/haptics';
import { useRuntime } from '#/states/RuntimeProvider';
import { useStation } from '#/states/selectors';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { Column, Row } from '#/ui/Layout';
import { TestResult } from './TestResult';

/** A profile, its last test, and what can be done with it. */
export function ProfileCard({
	profile,
	onDelete,
}: {
	profile: Profile;
	onDelete(profile: Profile): void;
}) {
	const { link, clock, logRequest, saveOrNotify } = useRuntime();
	const { id, name } = profile;
	const hasAnswered = useStation(profile, 'hasAnswered');
	const [failure, setFailure] = useState<Failure | null>(null);

	const [test, isTesting] = useSingleFlight(async () => {
		setFailure(null);
		const startedAt = clock.now();
		const result = await link.test(profile);
		const error = result.ok ? null : result.error;
		const status = result.ok ? result.value : null;
		logRequest(
			profile,
			'test',
			status
				? t('connections.testSummaryWith', { status: statusText(status) })
				: t('connections.testSummary'),
			error,
			clock.now() - startedAt,
		);
		setFailure(error);
		if (error) haptics.failure();
		await saveOrNotify((records) =>
			recordTestResult(records, profile, status && status.roundTripMs, status),
		);
	});
	const [activate, isActivating] = useActivate(() =>
		router.navigate('/dashboard'),
	);
	const isDisconnected = useStation(profile, 'disconnected');
	const activeAction = isDisconnected ? 'connect' : 'open';
	const action = profile.isActive ? activeAction : 'activate';

	return (
		<Card selected={profile.isActive}>
			<ProfileTitle profile={profile} />
			<Row wrap>
				<TestResult profile={profile} />
				{profile.readOnly && (
					<Badge icon="lock-closed" tone="soft" text={t('link.readOnly')} />
				)}
			</Row>
			<Column style={{ marginTop: 6 }}>
				{failure && profile.lastTestOk === false && (
					<Callout
						tone="danger"
						{...failureMessage(failure, { hasAnswered })}
					/>
				)}
				<Row wrap spread>
					<Row wrap style={{ flexShrink: 1 }}>
						<Button
							label={t(`connections.${action}`)}
							name={t(`connections.${action}Named`, { name })}
							busy={isActivating}
							onPress={() => activate(profile)}
						/>
						<Button
							icon="pulse"
							label={t('connections.test')}
							name={t('connections.testNamed', { name })}
							busy={isTesting}
							onPress={test}
						/>
					</Row>
					<Row gap={0}>
						<Button
							iconOnly
							icon="create-outline"
							label={t('common.editNamed', { name })}
							onPress={() =>
								router.navigate({ pathname: '/profile', params: { id } })
							}
						/>
						<Button
							iconOnly
							icon="trash-outline"
							label={t('common.deleteNamed', { name })}
							onPress={() => onDelete(profile)}
						/>
					</Row>
				</Row>
			</Column>
		</Card>
	);
}
