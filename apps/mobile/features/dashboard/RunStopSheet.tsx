import type { PinnedTarget } from '@plc/link';
import { TargetBar } from '#/features/plc/TargetBar';
import { useChange, useSheetBlock } from '#/features/plc/useChange';
import { t } from '#/i18n';
import { runStateText } from '#/i18n/value-text';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { HoldButton } from '#/ui/HoldButton';
import { Sheet } from '#/ui/Sheet';
import { ThemedText } from '#/ui/ThemedText';

type Props = {
	kind: 'run' | 'stop';
	target: PinnedTarget;
	/** Null unless the status is live. */
	running: boolean | null;
	onClose(): void;
};

export function RunStopSheet({ kind, target, running, onClose }: Props) {
	const { name } = target;
	const block = useSheetBlock(target);
	const { send, isSending, outcome } = useChange(target, onClose);
	const doubt =
		running === null
			? t('dashboard.unsure')
			: t('dashboard.changed', { state: runStateText(running) });
	const objection =
		block ?? (running === (kind === 'stop') ? null : { title: doubt });
	const action = t(`dashboard.${kind}.action`, { name });
	const isOver = isSending || outcome !== null;

	return (
		<Sheet
			isSticky={isOver}
			title={action}
			onClose={onClose}
			feedback={
				outcome ? (
					<Callout isAnnounced {...outcome} />
				) : (
					!isSending &&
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
					{!isOver && (
						<HoldButton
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
			<TargetBar target={target} />
			{!isOver && (
				<ThemedText tone="muted">{t('dashboard.holdHint')}</ThemedText>
			)}
		</Sheet>
	);
}
