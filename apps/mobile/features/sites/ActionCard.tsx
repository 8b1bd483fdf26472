import { findById, type Device, type Profile } from '@plc/records';
import { planRun } from '#/features/batches/run-plan';
import { useRunBlock } from '#/features/batches/useRunBlock';
import { t } from '#/i18n';
import { withDots } from '#/i18n/join';
import { useRuntime } from '#/states/RuntimeProvider';
import { stationOf, useCollection, useConsoleState } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { ControlCard } from '#/ui/ControlCard';
import type { IconName } from '#/ui/Icon';
import { ThemedText } from '#/ui/ThemedText';

type Props = {
	device: Device;
	profile?: Profile;
	plcName?: string;
	cornerIcon?: IconName;
	onPlan(plan: RunPlan | null): void;
};

export function ActionCard({
	device: { name, presetId, profileId },
	profile,
	plcName,
	cornerIcon,
	onPlan,
}: Props) {
	const runtime = useRuntime();
	const preset = findById(useCollection('presets'), presetId);
	const isOffline = useConsoleState(
		(state) => !!profile && stationOf(state, profile).state === 'offline',
	);
	const block = useRunBlock(presetId, profileId);
	const problem = block ?? (isOffline && t('link.isOffline'));
	return (
		<ControlCard
			cornerIcon={cornerIcon}
			controls={
				<Button
					icon="play"
					label={t('batches.run')}
					name={t('common.runNamed', { name })}
					disabled={!!problem}
					onPress={() =>
						preset && profile && onPlan(planRun(runtime, preset, profile.id))
					}
				/>
			}
		>
			<ThemedText kind="action">{name}</ThemedText>
			{/* An outage takes this line's place, so that the card keeps its height. */}
			{preset && (!problem || !!block) && (
				<ThemedText kind="caption">{withDots(preset.name, plcName)}</ThemedText>
			)}
			{!!problem && <Badge icon="alert-circle" tone="danger" text={problem} />}
		</ControlCard>
	);
}
