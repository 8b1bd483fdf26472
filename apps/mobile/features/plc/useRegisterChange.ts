import { isInput, type RegisterRef } from '@plc/fatek';
import type { Change, PinnedTarget } from '@plc/link';
import { useState } from 'react';
import { t } from '#/i18n';
import { outcomeMessage, valueChangedText } from '#/i18n/change-text';
import { failureMessage, type Message } from '#/i18n/failure-text';
import { useReading } from '#/states/readings';
import { useStation } from '#/states/selectors';
import { useValidTarget } from '#/states/targets';
import { usePolling } from '#/states/usePolling';
import {
	useLinkBlock,
	useMustConfirm,
	withdrawnMessage,
} from './change-guards';
import { useChange } from './useChange';

export type WriteChange = Extract<Change, { kind: 'write' }>;

type Options = {
	/** Opens at the confirmation of this write. */
	proposed?: WriteChange;
	/** Closes the sheet. Without it, a confirmed write stays as the `outcome`. */
	onConfirmed?: () => void;
	periodMs?: number;
};

/** A sheet's write to one address: its live value, the confirmation and the outcome. */
export function useRegisterChange(
	target: PinnedTarget,
	register: RegisterRef,
	{ proposed, onConfirmed, periodMs = 1000 }: Options = {},
) {
	const validTarget = useValidTarget(target);
	usePolling([{ target: validTarget, reads: [register] }], periodMs);
	const reading = useReading(validTarget, register);
	const liveValue = reading?.state === 'live' ? reading.value : undefined;
	const isOffline = useStation(target, 'state') === 'offline';
	const mustConfirm = useMustConfirm(register);
	const linkBlock = useLinkBlock(target);
	const block = isInput(register)
		? failureMessage({ code: 'inputAddress' })
		: linkBlock;

	const change = useChange(target, onConfirmed);
	const { isSending, forgetRecord } = change;
	/** The link found another value than the one confirmed against, and sent nothing. */
	const isAskingAgain = change.record?.failure?.code === 'valueChanged';
	const record = isAskingAgain ? null : change.record;

	const [asked, setAsked] = useState(proposed ?? null);
	const [isWithdrawn, setIsWithdrawn] = useState(false);
	const [firstValue, setFirstValue] = useState<number>();
	if (firstValue === undefined && liveValue !== undefined)
		setFirstValue(liveValue);
	// Another PLC may come back at this address.
	if (isOffline && asked && !isSending && !record) {
		setAsked(null);
		setIsWithdrawn(true);
		forgetRecord();
	}

	const isConfirming = asked !== null && !record;
	const canConfirm =
		isConfirming && !block && !!reading && reading.state !== 'stale';

	function warning(): Message | null {
		if (isWithdrawn) return withdrawnMessage(target);
		if (!isConfirming) return null;
		if (reading?.state === 'stale' && !isSending)
			return {
				title: t('confirmation.stale'),
				text: t('confirmation.staleText', { name: target.name }),
			};
		const changed =
			firstValue !== undefined &&
			liveValue !== undefined &&
			liveValue !== firstValue &&
			valueChangedText(asked, target, firstValue, liveValue);
		if (!isAskingAgain)
			return changed
				? { title: t('failure.valueChanged.title'), text: changed }
				: null;
		return {
			title: t('confirmation.again'),
			text: [changed, t('confirmation.againText', { name: target.name })]
				.filter(Boolean)
				.join(' '),
		};
	}

	/** Back to choosing a value. The user's own write does not count as a change since opening. */
	function reset() {
		if (record) setFirstValue(undefined);
		forgetRecord();
		setAsked(null);
		setIsWithdrawn(false);
	}

	return {
		reading,
		/** Why no write can be asked for, if none can. */
		block,
		mustConfirm,
		/** The write that the confirmation is about, also while it is pending and afterwards. */
		asked,
		canConfirm,
		isAskingAgain,
		isSending,
		record,
		outcome: record && outcomeMessage(record),
		/** To show beside the buttons: withdrawn, stale, changed, or asked again. */
		warning: warning(),
		reset,
		/** Opens the confirmation, or sends at once where none is needed. */
		ask(write: WriteChange, { alwaysConfirm = false } = {}) {
			if (block || isSending) return;
			reset();
			if (mustConfirm || alwaysConfirm) setAsked(write);
			else void change.send(write);
		},
		/** The second confirmation sends whatever the value is, so that a running counter can be written. */
		confirm() {
			if (canConfirm)
				void change.send(asked, isAskingAgain ? undefined : liveValue);
		},
	};
}
