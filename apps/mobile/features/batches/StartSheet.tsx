import { cautionFor, refLabel } from '@plc/fatek';
import { isChange, switchesPlc } from '@plc/link';
import { TargetBar } from '#/features/plc/TargetBar';
import { useSheetBlock } from '#/features/plc/useChange';
import { t } from '#/i18n';
import { numberedStepText } from '#/i18n/run-text';
import { startBatch } from '#/states/batch-control';
import { isBatchRunning, useConsoleState } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { HoldButton } from '#/ui/HoldButton';
import { Column } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { Txt } from '#/ui/Txt';

/** A run's one confirmation. */
export function StartSheet({
	plan,
	onStarted,
	onClose,
}: {
	plan: RunPlan;
	onStarted?: () => void;
	onClose(): void;
}) {
	const { name, target, steps } = plan;
	const hasChanges = steps.some(isChange);
	const linkBlock = useSheetBlock(target, hasChanges);
	const block = useConsoleState(isBatchRunning)
		? { title: t('run.busy'), text: t('run.busyNext') }
		: linkBlock;
	const start = () => {
		void startBatch(plan);
		onClose();
		onStarted?.();
	};
	return (
		<Sheet
			title={name}
			onClose={onClose}
			footer={
				<>
					{block && <Callout isNews tone="warning" {...block} />}
					{switchesPlc(steps) ? (
						<HoldButton
							label={t('run.hold')}
							action={t('run.start')}
							disabled={!!block}
							onHeld={start}
						/>
					) : (
						<Button
							look="main"
							label={t('run.start')}
							disabled={!!block}
							onPress={start}
						/>
					)}
					<Button label={t('common.cancel')} onPress={onClose} />
				</>
			}
		>
			<TargetBar target={target} />
			<Txt tone="muted">{t(hasChanges ? 'run.changes' : 'run.noChanges')}</Txt>
			{steps.map((step, index) => {
				if (!isChange(step)) return null;
				const caution = step.kind === 'write' && cautionFor(step.ref);
				return (
					<Column key={index} gap={4}>
						<Txt kind="action" tone="strong">
							{numberedStepText(step, index)}
						</Txt>
						{caution && (
							<Callout
								tone="warning"
								title={t('caution.title', { address: refLabel(step.ref) })}
								text={t(`caution.${caution}`)}
							/>
						)}
						{step.kind !== 'write' && (
							<Callout
								tone="warning"
								text={t(`dashboard.${step.kind}.warning`)}
							/>
						)}
					</Column>
				);
			})}
			<Txt kind="caption" tone="muted">
				{t('run.keepOpen')}
			</Txt>
		</Sheet>
	);
}
