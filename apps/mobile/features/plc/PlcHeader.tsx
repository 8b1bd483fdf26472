import { hasFault, type StationAddress } from '@plc/fatek';
import type { Target } from '@plc/link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '#/i18n';
import {
	addressText,
	ageText,
	faultsText,
	roundAge,
	runStateText,
} from '#/i18n/value-text';
import { usePlcState, useSampled, type PlcState } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { stationOf, useConsoleState, useStation } from '#/states/selectors';
import { useValidTarget } from '#/states/targets';
import { usePolling } from '#/states/usePolling';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Column, Row } from '#/ui/Layout';
import { BarText, ThemedText } from '#/ui/ThemedText';
import { OfflineCause } from './OfflineCause';

const LINK_LOOKS = {
	disconnected: { icon: 'unlink', tone: 'muted' },
	connecting: { icon: 'sync', tone: 'soft' },
	online: { icon: 'link', tone: 'soft' },
	offline: { icon: 'cloud-offline', tone: 'danger' },
} as const;

const STATUS_PERIOD_MS = 1000;
const QUIET_MS = 3000;

const markedIfStale = (text: string, { isStale }: PlcState) =>
	isStale ? t('link.staleState', { text }) : text;

// Each part follows its own state, so that connecting redraws a badge and not the header.
type PartProps = { address: StationAddress };

/** Green only for a PLC that is known to be running, with no fault. */
function RunBadge({ address }: PartProps) {
	const plc = usePlcState(address);
	if (!plc) return null;
	const text = markedIfStale(runStateText(plc.running), plc);
	if (plc.isStale) return <Badge icon="time" tone="warning" text={text} />;
	if (!plc.running)
		return <Badge icon="stop-circle" tone="warning" text={text} />;
	const tone = hasFault(plc) ? 'strong' : 'ok';
	return <Badge icon="play-circle" tone={tone} text={text} />;
}

function LinkBadge({ address }: PartProps) {
	const shown = useConsoleState((all) => {
		const { state, disconnected } = stationOf(all, address);
		if (disconnected) return 'disconnected';
		// The header's own poll is about to dial, so Idle would only flicker.
		return state === 'idle' ? 'connecting' : state;
	});
	return <Badge {...LINK_LOOKS[shown]} text={t(`link.${shown}`)} />;
}

function FaultBadge({ address }: PartProps) {
	const plc = usePlcState(address);
	if (!plc || !hasFault(plc)) return null;
	const text = markedIfStale(faultsText(plc), plc);
	return <Badge icon="alert-circle" tone="danger" text={text} />;
}

function LastReply({ address }: PartProps) {
	const { link } = useRuntime();
	const seconds = useSampled((now) => {
		const ms = now - (link.lastReplyAt(address) ?? now);
		return ms > QUIET_MS ? roundAge(ms) : null;
	});
	return (
		seconds !== null && (
			<ThemedText kind="caption">
				{t('link.lastReply', { age: ageText(seconds) })}
			</ThemedText>
		)
	);
}

function ConnectButton({ address }: PartProps) {
	const { link } = useRuntime();
	return (
		useStation(address, 'disconnected') && (
			<Button
				icon="link"
				label={t('link.connect')}
				onPress={() => link.connect(address)}
			/>
		)
	);
}

type Props = {
	/** A profile, or the target that a sheet or run pinned. */
	target: Target & { readOnly: boolean };
	/** A button beside the two lines. */
	action?: ReactNode;
	/** The screen shows `OfflineCauses` under its rows instead. */
	isAboveRows?: boolean;
};

/**
 * Names the PLC that a screen or sheet is about, with its state and the link's.
 * It polls the status, which also brings an offline PLC back.
 */
export function PlcHeader({ target, action, isAboveRows }: Props) {
	const validTarget = useValidTarget(target);
	usePolling([{ target: validTarget, reads: 'status' }], STATUS_PERIOD_MS);
	const isShared = useStation(target, 'isShared');
	return (
		<Column gap={2}>
			<Row style={styles.top}>
				<BarText>
					<Column grow gap={0} style={styles.lines}>
						<Row wrap style={styles.line}>
							<ThemedText kind="action" style={styles.name}>
								{target.name}
							</ThemedText>
							<Row wrap style={styles.badges}>
								{validTarget && <RunBadge address={validTarget} />}
								{validTarget && <LinkBadge address={validTarget} />}
							</Row>
						</Row>
						<Row wrap spread style={styles.line}>
							<ThemedText kind="caption" tone="address">
								{addressText(target)}
							</ThemedText>
							{target.readOnly && (
								<ThemedText kind="caption" tone="soft">
									{t('link.readOnly')}
								</ThemedText>
							)}
							{validTarget && isShared && (
								<ThemedText kind="caption" tone="soft">
									{t('link.shared')}
								</ThemedText>
							)}
							{validTarget && <LastReply address={validTarget} />}
						</Row>
					</Column>
				</BarText>
				{action}
			</Row>
			{validTarget && (
				<BarText>
					<FaultBadge address={validTarget} />
					{!isAboveRows && <OfflineCause target={validTarget} />}
					<ConnectButton address={validTarget} />
				</BarText>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	top: { alignItems: 'flex-start' },
	lines: { alignSelf: 'center' },
	line: { rowGap: 0 },
	name: { flexGrow: 1 },
	badges: { flexShrink: 1 },
});
