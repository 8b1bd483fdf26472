import type { Failure } from '@plc/link';
import { activateProfile, recordTestResult, type Profile } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { failureMessage } from '#/i18n/failure-text';
import { addressText } from '#/i18n/value-text';
import { haptics } from '#/services/haptics';
import { useRuntime } from '#/states/RuntimeProvider';
import { useStation } from '#/states/selectors';
import { Badge, type BadgeProps } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

function lastTest({ lastTestOk, lastTestMs }: Profile): BadgeProps {
	if (lastTestOk === null)
		return {
			icon: 'ellipse-outline',
			tone: 'muted',
			text: t('connections.untested'),
		};
	return lastTestOk
		? {
				icon: 'checkmark-circle',
				tone: 'ok',
				text: t('connections.passed', { ms: lastTestMs ?? t('value.none') }),
			}
		: { icon: 'alert-circle', tone: 'danger', text: t('connections.failed') };
}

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
		logRequest(
			profile,
			'test',
			t('connections.testSummary'),
			error,
			clock.now() - startedAt,
		);
		setFailure(error);
		if (error) haptics.failure();
		await saveOrNotify((records) =>
			recordTestResult(
				records,
				profile,
				result.ok ? result.value.roundTripMs : null,
			),
		);
	});
	const [activate, isActivating] = useSingleFlight(async () => {
		if (!(await saveOrNotify((records) => activateProfile(records, id))))
			return;
		link.connect(profile);
		router.navigate('/dashboard');
	});

	return (
		<Card selected={profile.isActive}>
			<Row wrap spread>
				<ThemedText kind="rowTitle" tone="strong">
					{name}
				</ThemedText>
				{profile.isActive && (
					<Badge
						icon="radio-button-on"
						tone="accent"
						text={t('connections.active')}
					/>
				)}
			</Row>
			<ThemedText tone="address">{addressText(profile)}</ThemedText>
			<Row wrap>
				<Badge {...lastTest(profile)} />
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
							label={t('connections.activate')}
							name={t('connections.activateNamed', { name })}
							busy={isActivating}
							onPress={activate}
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
