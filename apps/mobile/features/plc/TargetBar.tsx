import type { Target } from '@plc/link';
import { useIsFocused } from 'expo-router';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { t } from '#/i18n';
import { failureMessage } from '#/i18n/failure-text';
import { addressText, ageText, roundAge } from '#/i18n/value-text';
import { link } from '#/states/link';
import { stationOf, useConsoleState, useStation } from '#/states/selectors';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Column, Row } from '#/ui/Layout';
import { BarText, ThemedText } from '#/ui/ThemedText';

const LOOKS = {
	idle: { icon: 'ellipse-outline', tone: 'muted' },
	disconnected: { icon: 'unlink', tone: 'muted' },
	connecting: { icon: 'sync', tone: 'soft' },
	online: { icon: 'checkmark-circle', tone: 'ok' },
	offline: { icon: 'cloud-offline', tone: 'danger' },
} as const;

const QUIET_MS = 3000;

/** Names the PLC that a screen or sheet is about, and the state of the link to it. */
export function TargetBar({
	target,
}: {
	target: Target & { readOnly: boolean };
}) {
	const state = useStation(target, 'state');
	const isDisconnected = useStation(target, 'disconnected');
	const failure = useStation(target, 'failure');
	const quietFor = useConsoleState((all) => {
		const { lastReplyAt } = stationOf(all, target);
		const ms = lastReplyAt === null ? 0 : all.environment.now - lastReplyAt;
		return ms > QUIET_MS ? roundAge(ms) : null;
	});
	const shown = isDisconnected ? 'disconnected' : state;
	const cause = failure && failureMessage(failure);
	useAnnouncement(useIsFocused() && cause && `${target.name}. ${cause.title}`);
	return (
		<BarText>
			<Column gap={2}>
				<Row style={{ alignItems: 'flex-start' }}>
					<Column grow>
						<ThemedText kind="action" tone="strong">
							{target.name}
						</ThemedText>
					</Column>
					<Badge {...LOOKS[shown]} text={t(`link.${shown}`)} />
				</Row>
				<Row wrap spread>
					<ThemedText kind="caption" tone="address">
						{addressText(target)}
					</ThemedText>
					{target.readOnly && (
						<Badge icon="lock-closed" tone="soft" text={t('link.readOnly')} />
					)}
					{quietFor !== null && (
						<ThemedText kind="caption" tone="muted">
							{t('link.lastReply', { age: ageText(quietFor) })}
						</ThemedText>
					)}
				</Row>
				{cause && (
					<ThemedText
						role="alert"
						kind="caption"
						tone="danger"
					>{`${cause.title}. ${cause.text}`}</ThemedText>
				)}
				{isDisconnected && (
					<Button
						icon="link"
						label={t('link.connect')}
						onPress={() => link.connect(target)}
					/>
				)}
			</Column>
		</BarText>
	);
}
