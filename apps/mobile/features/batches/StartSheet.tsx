import { cautionFor, refKey } from '@plc/fatek';
import { isChange, switchesPlc } from '@plc/link';
import { CautionCallout } from '#/features/plc/CautionCallout';
import { useLinkBlock, useWithdrawal } from '#/features/plc/change-guards';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { t } from '#/i18n';
import { numberedStepText } from '#/i18n/run-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { isBatchRunning, useConsoleState } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Button, GuardedButton } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { HoldButton } from '#/ui/HoldButton';
import { afterModalCloses } from '#/ui/modal-sequence';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';

/** The system addresses that the steps write, each once. */
function cautioned(steps: RunPlan['steps']) {
	const written = steps.flatMap((step) =>
		step.kind === 'write' ? step.ref : [],
	);
	return [...new Map(written.map((ref) => [refKey(ref), ref])).values()].filter(
		cautionFor,
	);
}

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
	const { startBatch } = useRuntime();
	const { name, target, steps } = plan;
	const hasChanges = steps.some(isChange);
	const linkBlock = useLinkBlock(target, hasChanges);
	const { withdrawn, renew } = useWithdrawal(target);
	const isRunning = useConsoleState(isBatchRunning);
	function start() {
		void startBatch(plan);
		onClose();
		if (onStarted) afterModalCloses(onStarted);
	}
	const block = isRunning
		? { title: t('run.busy'), text: t('run.busyNext') }
		: linkBlock;
	const objection = block ?? withdrawn;
	return (
		<Sheet
			title={name}
			onClose={onClose}
			pinned={<PlcHeader target={target} />}
			feedback={
				objection && <Callout isAnnounced tone="warning" {...objection} />
			}
			footer={
				<>
					{withdrawn ? (
						<Button
							label={t('confirmation.renew')}
							disabled={!!block}
							onPress={renew}
						/>
					) : switchesPlc(steps) ? (
						<HoldButton
							label={t('run.hold')}
							action={t('run.start')}
							disabled={!!block}
							onHeld={start}
						/>
					) : (
						<GuardedButton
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
			{(['run', 'stop'] as const).map(
				(kind) =>
					steps.some((step) => step.kind === kind) && (
						<Callout
							key={kind}
							tone="warning"
							text={t(`dashboard.${kind}.warning`)}
						/>
					),
			)}
			{cautioned(steps).map((register) => (
				<CautionCallout key={refKey(register)} register={register} />
			))}
			<ThemedText tone="muted">
				{t(hasChanges ? 'run.changes' : 'run.noChanges')}
			</ThemedText>
			{hasChanges && (
				<ThemedText kind="action" tone="strong" style={{ lineHeight: 26 }}>
					{steps
						.flatMap((step, index) =>
							isChange(step) ? numberedStepText(step, index) : [],
						)
						.join('\n')}
				</ThemedText>
			)}
			<ThemedText kind="caption" tone="muted">
				{t('run.keepOpen')}
			</ThemedText>
		</Sheet>
	);
}
