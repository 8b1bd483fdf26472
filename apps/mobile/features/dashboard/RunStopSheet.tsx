import { faultsOf, hasFault } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import { useLinkBlock, useWithdrawal } from '#/features/plc/change-guards';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { useChange } from '#/features/plc/useChange';
import { t } from '#/i18n';
import { outcomeMessage } from '#/i18n/change-text';
import { runStateText } from '#/i18n/value-text';
import { usePlcState } from '#/states/readings';
import { useValidTarget } from '#/states/targets';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { HoldButton } from '#/ui/HoldButton';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';

type Props = {
	kind: 'run' | 'stop';
	target: PinnedTarget;
	onClose(): void;
};

/** The confirmation of Run or Stop: the warning, the PLC's faults, the hold and the outcome. */
export function RunStopSheet({ kind, target, onClose }: Props) {
	const { name } = target;
	const block = useLinkBlock(target);
	const { withdrawn, renew } = useWithdrawal(target);
	const plc = usePlcState(useValidTarget(target));
	const { send, isSending, record } = useChange(target, onClose);
	const outcome = record && outcomeMessage(record);
	const stateProblem =
		!plc || plc.isStale
			? t('dashboard.unsure')
			: plc.running === (kind === 'run') &&
				t('dashboard.changed', { state: runStateText(plc.running) });
	const objection =
		block ?? withdrawn ?? (stateProblem ? { title: stateProblem } : null);
	const action = t(`dashboard.${kind}.action`, { name });
	const isOver = isSending || outcome !== null;

	return (
		<Sheet
			isSticky={isOver}
			title={action}
			pinned={<PlcHeader target={target} />}
			onClose={onClose}
			feedback={
				outcome ? (
					<Callout isAnnounced {...outcome} />
				) : isSending ? (
					<Callout
						isAnnounced
						tone="soft"
						title={t('dashboard.pending')}
						text={t(`dashboard.${kind}.pending`)}
					/>
				) : (
					objection && <Callout isAnnounced tone="warning" {...objection} />
				)
			}
			footer={
				<>
					{isSending && (
						<Button
							tall
							busy
							label={t('dashboard.sending')}
							onPress={onClose}
						/>
					)}
					{!isOver && withdrawn && (
						<Button
							tall
							label={t('confirmation.renew')}
							disabled={!!block}
							onPress={renew}
						/>
					)}
					{!isOver && !withdrawn && (
						<HoldButton
							look="machine"
							icon={kind === 'run' ? 'play' : 'stop'}
							label={t(`dashboard.${kind}.hold`, { name })}
							action={action}
							disabled={!!objection}
							onHeld={() => send({ kind })}
						/>
					)}
					<Button
						label={t(isOver ? 'common.close' : 'common.cancel')}
						onPress={onClose}
					/>
				</>
			}
		>
			<Callout tone="warning" text={t(`dashboard.${kind}.warning`)} />
			{plc && hasFault(plc) && (
				<Callout
					tone="danger"
					title={t('dashboard.hasFault', { name })}
					text={faultsOf(plc)
						.map((fault) => t(`dashboard.faultMeaning.${fault}`))
						.join('\n')}
				/>
			)}
			{!isOver && !withdrawn && (
				<ThemedText tone="muted">{t('dashboard.holdHint')}</ThemedText>
			)}
		</Sheet>
	);
}
