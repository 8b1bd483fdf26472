import { ETX, STX } from '@plc/fatek';
import type { TrafficFrame } from '@plc/link';
import type { Profile } from '@plc/records';
import { format } from 'date-fns/format';
import { PlcHeader } from '#/features/plc/PlcHeader';
import GoneScreen from '#/features/shell/GoneScreen';
import { t } from '#/i18n';
import { addressText } from '#/i18n/value-text';
import { shareTextFile } from '#/services/files';
import { useWhileInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor, useStation } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { EmptyState } from '#/ui/EmptyState';
import { LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';

const readable = (text: string) =>
	text
		.replaceAll(STX, '<STX>')
		.replaceAll(ETX, '<ETX>')
		.replace(/[^ -~]/g, (byte) => `<${byte.charCodeAt(0).toString(16)}>`);

const caption = ({ at, direction }: TrafficFrame) =>
	`${format(at, 'HH:mm:ss.SSS')} ${t(`traffic.${direction}`)}`;

const renderFrame = (frame: TrafficFrame) => (
	<Card>
		<ThemedText kind="caption" tone="muted">
			{caption(frame)}
		</ThemedText>
		<ThemedText
			selectable
			kind="code"
			tone={frame.direction === 'sent' ? 'address' : 'strong'}
		>
			{readable(frame.text)}
		</ThemedText>
	</Card>
);

function Traffic({ profile }: { profile: Profile }) {
	const { link, notify } = useRuntime();
	const queued = useStation(profile, 'queued');
	const traffic = link.traffic(profile);
	const { frames, counts } = useWhileInView(traffic.subscribe, () =>
		traffic.report(),
	);
	const totals = t('traffic.counts', counts);

	function share() {
		const lines = [
			`${profile.name} ${addressText(profile)}`,
			totals,
			...frames.map((frame) => `${caption(frame)} ${readable(frame.text)}`),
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
			title={t('dashboard.traffic')}
			pinned={<PlcHeader target={profile} />}
			footer={
				<Button
					icon="share-outline"
					label={t('traffic.share')}
					onPress={share}
				/>
			}
		>
			<LongList
				items={[...frames].reverse()}
				keyOf={({ id }) => String(id)}
				render={renderFrame}
				rowHeight={60}
				leastColumn={Infinity}
				header={
					<>
						<ThemedText>{totals}</ThemedText>
						{queued > 0 && (
							<ThemedText>{t('traffic.queued', { queued })}</ThemedText>
						)}
					</>
				}
				empty={
					<EmptyState
						icon="swap-vertical"
						title={t('traffic.emptyTitle')}
						text={t('traffic.emptyText')}
					/>
				}
			/>
		</Screen>
	);
}

export default function TrafficScreen() {
	const profile = useProfileFor(null);
	return profile ? <Traffic profile={profile} /> : <GoneScreen />;
}
