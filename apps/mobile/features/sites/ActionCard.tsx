import { findById, type Device, type Profile } from '@plc/records';
import { planRun } from '#/features/batches/run-plan';
import { t } from '#/i18n';
import { stationOf, useCollection, useConsoleState } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { ControlCard } from '#/ui/ControlCard';
import type { GlyphName } from '#/ui/Glyph';
import { Txt } from '#/ui/Txt';

type Props = {
	device: Device;
	profile?: Profile;
	plcName?: string;
	ornament?: GlyphName;
	onPlan(plan: RunPlan | null): void;
};

export function ActionCard({
	device: { name, presetId },
	profile,
	plcName,
	ornament,
	onPlan,
}: Props) {
	const preset = findById(useCollection('presets'), presetId);
	const isOffline = useConsoleState(
		(state) => !!profile && stationOf(state, profile).state === 'offline',
	);
	const trouble =
		(!profile && t('link.noConnection')) ||
		(!preset && t('devices.noBatch')) ||
		(isOffline && t('link.isOffline'));
	return (
		<ControlCard
			ornament={ornament}
			controls={
				<Button
					icon="play"
					label={t('batches.run')}
					name={t('common.runNamed', { name })}
					disabled={!!trouble}
					onPress={() =>
						preset && profile && onPlan(planRun(preset, profile.id))
					}
				/>
			}
		>
			<Txt kind="action" tone="strong">
				{name}
			</Txt>
			{preset && (
				<Txt kind="caption" tone="muted">
					{[preset.name, plcName].filter(Boolean).join(' · ')}
				</Txt>
			)}
			{trouble && <Badge icon="alert-circle" tone="danger" text={trouble} />}
		</ControlCard>
	);
}
