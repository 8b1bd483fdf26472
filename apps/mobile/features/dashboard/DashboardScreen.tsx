import type { PinnedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { NoProfile } from '#/features/plc/NoProfile';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { SwitchPlc } from '#/features/plc/SwitchPlc';
import { useLinkBlock } from '#/features/plc/change-guards';
import { t } from '#/i18n';
import { useDetail, useStatus } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor, useStation } from '#/states/selectors';
import { usePolling } from '#/states/usePolling';
import { Button } from '#/ui/Button';
import { Heading } from '#/ui/Heading';
import { EqualColumns } from '#/ui/Layout';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';
import { Diagnostics } from './Diagnostics';
import { RunStopSheet } from './RunStopSheet';
import { StateTile } from './StateTile';

const DETAIL_PERIOD_MS = 10_000;

function Dashboard({ profile }: { profile: Profile }) {
	const { link } = useRuntime();
	// The header polls the status.
	usePolling([{ target: profile, reads: 'detail' }], DETAIL_PERIOD_MS);
	const detail = useDetail(profile);
	const status = useStatus(profile);
	const isDisconnected = useStation(profile, 'disconnected');
	const block = useLinkBlock(profile);
	const [asked, setAsked] = useState<{
		kind: 'run' | 'stop';
		target: PinnedTarget;
	} | null>(null);
	const running =
		status?.state === 'live' && !block ? status.value.running : null;

	const button = (kind: 'run' | 'stop') => (
		<Button
			tall
			look="main"
			icon={kind === 'run' ? 'play' : 'stop'}
			label={t(`dashboard.${kind}.button`)}
			disabled={running !== (kind === 'stop')}
			onPress={() => {
				const target = link.pinTarget(null);
				if (target) setAsked({ kind, target });
			}}
		/>
	);

	return (
		<Screen
			isRoot
			title={t('tabs.dashboard')}
			pinned={<PlcHeader target={profile} action={<SwitchPlc />} />}
			actions={
				<Button
					look="quiet"
					label={t('dashboard.traffic')}
					onPress={() => router.navigate('/dashboard/traffic')}
				/>
			}
			footer={
				<>
					{profile.readOnly && block && (
						<ThemedText
							kind="caption"
							tone="muted"
						>{`${block.title}. ${block.text}`}</ThemedText>
					)}
					<EqualColumns least={60}>
						{button('run')}
						{button('stop')}
					</EqualColumns>
				</>
			}
		>
			<StateTile target={profile} status={status} />
			<Heading text={t('dashboard.diagnostics')}>
				{!isDisconnected && (
					<Button
						look="quiet"
						icon="unlink"
						label={t('link.disconnect')}
						onPress={() => link.disconnect(profile)}
					/>
				)}
			</Heading>
			<Diagnostics status={status} detail={detail} />
			{asked && <RunStopSheet {...asked} onClose={() => setAsked(null)} />}
		</Screen>
	);
}

export default function DashboardScreen() {
	const profile = useProfileFor(null);
	return profile ? (
		<Dashboard profile={profile} />
	) : (
		<NoProfile title={t('tabs.dashboard')} />
	);
}
