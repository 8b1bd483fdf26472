import type { PinnedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { NoProfile } from '#/features/plc/NoProfile';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { SwitchPlc } from '#/features/plc/SwitchPlc';
import { useLinkBlock } from '#/features/plc/change-guards';
import { t } from '#/i18n';
import { usePlcState } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Column, EqualColumns, Row, useColumns } from '#/ui/Layout';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';
import { Diagnostics } from './Diagnostics';
import { RunStopSheet } from './RunStopSheet';
import { StateTile } from './StateTile';
import { RoundTripTile, ScanTimeTile } from './Timings';

/** The state and the timings. On a tablet they take up the height that the tiles leave. */
function Overview({ target }: { target: Profile }) {
	const isWide = useColumns(measures.cardColumn) > 1;
	if (!isWide)
		return (
			<Column gap={measures.tileGap}>
				<StateTile target={target} />
				<EqualColumns least={measures.tileColumn}>
					<ScanTimeTile target={target} />
					<RoundTripTile target={target} />
				</EqualColumns>
			</Column>
		);
	return (
		<Row gap={measures.tileGap} style={{ flexGrow: 1, alignItems: 'stretch' }}>
			<Column style={{ flex: 2 }}>
				<StateTile isLarge target={target} />
			</Column>
			<Column grow gap={measures.tileGap}>
				<ScanTimeTile target={target} />
				<RoundTripTile target={target} />
			</Column>
		</Row>
	);
}

type Asked = { kind: 'run' | 'stop'; target: PinnedTarget };

function RunStopButtons({
	profile,
	onAsk,
}: {
	profile: Profile;
	onAsk(asked: Asked): void;
}) {
	const { link } = useRuntime();
	// The header polls the status.
	const plc = usePlcState(profile);
	const block = useLinkBlock(profile);
	const running = plc && !plc.isStale && !block ? plc.running : null;

	const button = (kind: Asked['kind']) => (
		<Button
			tall
			look="machine"
			icon={kind === 'run' ? 'play' : 'stop'}
			label={t(`dashboard.${kind}.button`)}
			disabled={running !== (kind === 'stop')}
			onPress={() => {
				const target = link.pinTarget(null);
				if (target) onAsk({ kind, target });
			}}
		/>
	);
	return (
		<>
			{profile.readOnly && block && (
				<ThemedText kind="caption">{`${block.title}. ${block.text}`}</ThemedText>
			)}
			<EqualColumns least={60}>
				{button('run')}
				{button('stop')}
			</EqualColumns>
		</>
	);
}

function Dashboard({ profile }: { profile: Profile }) {
	const [asked, setAsked] = useState<Asked | null>(null);
	return (
		<>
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
				footer={<RunStopButtons profile={profile} onAsk={setAsked} />}
			>
				<Overview target={profile} />
				<Diagnostics target={profile} />
			</Screen>
			{asked && <RunStopSheet {...asked} onClose={() => setAsked(null)} />}
		</>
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
