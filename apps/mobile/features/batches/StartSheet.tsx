import { isChange, switchesPlc } from '@plc/link';
import { useLinkBlock, useWithdrawal } from '#/features/plc/change-guards';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { isBatchRunning, useConsoleState } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { HoldButton } from '#/ui/HoldButton';
import { afterModalCloses } from '#/ui/modal-sequence';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';
import { ForcedWarning, RunSteps, RunSummary } from './RunOutline';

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
			pinned={
				<>
					<PlcHeader target={target} />
					<ForcedWarning target={target} steps={steps} />
				</>
			}
			feedback={
				objection && <Callout isAnnounced tone="warning" {...objection} />
			}
			footer={
				<>
					<RunSummary steps={steps} />
					{withdrawn ? (
						<Button
							label={t('confirmation.renew')}
							disabled={!!block}
							onPress={renew}
						/>
					) : switchesPlc(steps) ? (
						<HoldButton
							look="machine"
							icon="play"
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
			<RunSteps steps={steps} />
			<ThemedText kind="caption">{t('run.keepOpen')}</ThemedText>
		</Sheet>
	);
}
