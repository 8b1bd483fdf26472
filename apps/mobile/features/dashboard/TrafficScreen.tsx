import { plcKey } from '@plc/fatek';
import type { TrafficFrame, TrafficReport } from '@plc/link';
import type { Profile } from '@plc/records';
import { useState } from 'react';
import { PlcHeader } from '#/features/plc/PlcHeader';
import GoneScreen from '#/features/shell/GoneScreen';
import { message, t } from '#/i18n';
import { frameLine } from '#/i18n/traffic-text';
import { addressText } from '#/i18n/value-text';
import { shareTextFile } from '#/services/files';
import { useSampled } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor, useStation } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { EqualColumns } from '#/ui/Layout';
import {
	BARS_WITH_PLC_HEIGHT,
	LEAST_DRAW_DISTANCE,
	LongList,
} from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';
import { FrameRow } from './FrameRow';

const ROW_HEIGHT = 80;

const keyOf = ({ id }: TrafficFrame) => String(id);

function Traffic({ profile }: { profile: Profile }) {
	const { link, notify } = useRuntime();
	const queued = useStation(profile, 'queued');
	const [paused, setPaused] = useState<TrafficReport | null>(null);
	const [resumeCount, setResumeCount] = useState(0);
	// Once a second, because a shared module can bring frames faster than anyone reads.
	const report = useSampled(() => paused ?? link.traffic(profile).report());
	const { frames, counts } = report;
	const totals = t('traffic.counts', counts);

	function resume() {
		setPaused(null);
		setResumeCount(resumeCount + 1);
	}

	function share() {
		const lines = [
			`${profile.name} ${addressText(profile)}`,
			totals,
			...frames.map((frame) => frameLine(frame, profile.station)),
		];
		shareTextFile(
			'plc-traffic.txt',
			`${lines.join('\n')}\n`,
			'text/plain',
		).catch((error: Error) =>
			notify({
				tone: 'danger',
				title: t('traffic.shareFailed'),
				text: error.message,
			}),
		);
	}

	return (
		<Screen
			ownScroll
			title={t(paused ? 'traffic.pausedTitle' : 'dashboard.traffic')}
			pinned={<PlcHeader target={profile} />}
			footer={
				<EqualColumns>
					<Button
						look={paused ? 'main' : 'plain'}
						icon={paused ? 'arrow-up' : 'pause'}
						label={t(paused ? 'traffic.resume' : 'traffic.pause')}
						onPress={paused ? resume : () => setPaused(report)}
					/>
					<Button
						icon="share-outline"
						label={t('traffic.share')}
						onPress={share}
					/>
				</EqualColumns>
			}
		>
			<LongList
				// A new list starts at the top, where the newest frames are.
				key={resumeCount}
				items={[...frames].reverse()}
				keyOf={keyOf}
				render={(frame) => (
					<FrameRow frame={frame} ownStation={profile.station} />
				)}
				rowHeight={ROW_HEIGHT}
				leastColumn={Infinity}
				gap={4}
				drawDistance={LEAST_DRAW_DISTANCE}
				barsHeight={BARS_WITH_PLC_HEIGHT}
				// New frames would push away the one that is being read.
				onScroll={(offset) => offset > ROW_HEIGHT && setPaused(report)}
				header={
					<>
						<ThemedText>{totals}</ThemedText>
						{queued > 0 && (
							<ThemedText>{t('traffic.queued', { queued })}</ThemedText>
						)}
					</>
				}
				empty={
					<EmptyState icon="swap-vertical" {...message('traffic.empty')} />
				}
			/>
		</Screen>
	);
}

export default function TrafficScreen() {
	const profile = useProfileFor(null);
	return profile ? (
		// A paused list belongs to one PLC.
		<Traffic key={plcKey(profile)} profile={profile} />
	) : (
		<GoneScreen />
	);
}
