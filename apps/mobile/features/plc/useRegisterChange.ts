import { isInput, refLabel, type RegisterRef } from '@plc/fatek';
import type { Change, ChangeRecord, PinnedTarget } from '@plc/link';
import { useState } from 'react';
import { message, t } from '#/i18n';
import {
	outcomeMessage,
	sentences,
	valueChangedText,
} from '#/i18n/change-text';
import { failureMessage, type Message } from '#/i18n/failure-text';
import { valueText } from '#/i18n/value-text';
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

export const VALUE_PERIOD_MS = 250;

export type WriteChange = Extract<Change, { kind: 'write' }> & {
	/** For Put back: the raw value that the earlier write left. */
	undoes?: number;
};

type Options = {
	/** Closes the sheet. Without it, a confirmed write stays as the `outcome`. */
	onConfirmed?: () => void;
	/** Gets each write's record, except one that is asked about again. */
	onResult?: (record: ChangeRecord) => void;
	/** Opens at the confirmation of this write. */
	proposed?: WriteChange;
};

/** How the live value differs from what the user has reason to expect, if it does. */
function differenceMessage(
	write: WriteChange,
	target: PinnedTarget,
	seen: number | undefined,
	live: number | undefined,
): Message | null {
	const { ref, format = 'DEC', undoes } = write;
	if (live === undefined) return null;
	if (undoes !== undefined && live !== undoes)
		return message('confirmation.noLongerHeld', {
			address: refLabel(ref),
			name: target.name,
			written: valueText(undoes, ref, format),
			value: valueText(live, ref, format),
		});
	if (seen === undefined || live === seen) return null;
	return {
		title: t('failure.valueChanged.title'),
		text: valueChangedText(write, target, seen, live),
	};
}

/** A sheet's write to one address: its live value, the confirmation and the outcome. */
export function useRegisterChange(
	target: PinnedTarget,
	register: RegisterRef,
	{ proposed, onConfirmed, onResult }: Options = {},
) {
	const validTarget = useValidTarget(target);
	usePolling([{ target: validTarget, reads: [register] }], VALUE_PERIOD_MS);
	const reading = useReading(validTarget, register);
	const liveValue = reading?.state === 'live' ? reading.value : undefined;
	const isOffline = useStation(target, 'state') === 'offline';
	const mustConfirm = useMustConfirm(register);
	const linkBlock = useLinkBlock(target);
	const block = isInput(register)
		? failureMessage({ code: 'inputAddress' })
		: linkBlock;

	const [asked, setAsked] = useState(proposed ?? null);
	const [isWithdrawn, setIsWithdrawn] = useState(false);
	/** The value when the sheet opened, or after the user's own last write. */
	const [seenValue, setSeenValue] = useState<number>();
	const change = useChange(target, onConfirmed, (ended) => {
		if (ended.failure?.code === 'valueChanged') return;
		setAsked(null);
		if (ended.after !== null) setSeenValue(ended.after);
		onResult?.(ended);
	});
	const { isSending, forgetRecord } = change;
	/** The link found another value than the one confirmed against, and sent nothing. */
	const isAskingAgain = change.record?.failure?.code === 'valueChanged';
	const record = isAskingAgain ? null : change.record;

	if (seenValue === undefined && liveValue !== undefined)
		setSeenValue(liveValue);
	// Another PLC may come back at this address.
	if (isOffline && asked && !isSending) {
		setAsked(null);
		setIsWithdrawn(true);
		forgetRecord();
	}

	const canConfirm =
		asked !== null && !block && !!reading && reading.state !== 'stale';

	function warning(): Message | null {
		if (isWithdrawn) return withdrawnMessage(target);
		// While it is being sent, a new value may be the user's own.
		if (!asked || isSending) return null;
		if (reading?.state === 'stale')
			return message('confirmation.stale', { name: target.name });
		const difference = differenceMessage(asked, target, seenValue, liveValue);
		if (!isAskingAgain) return difference;
		return {
			title: t('confirmation.again'),
			text: sentences(
				difference && difference.text,
				t('confirmation.againText', { name: target.name }),
			),
		};
	}

	/** Back to choosing a value. */
	function reset() {
		forgetRecord();
		setAsked(null);
		setIsWithdrawn(false);
	}

	return {
		reading,
		/** Why no write can be asked for, if none can. */
		block,
		mustConfirm,
		/** The write that the confirmation is about, until it has ended. */
		asked,
		canConfirm,
		isAskingAgain,
		isSending,
		outcome: record && outcomeMessage(record),
		/** To show beside the buttons: withdrawn, stale, changed, or asked again. */
		warning: warning(),
		reset,
		/** Opens the confirmation, or sends at once where none is needed. Put back always asks. */
		ask(write: WriteChange) {
			if (block || isSending) return;
			reset();
			if (mustConfirm || write.undoes !== undefined) setAsked(write);
			else void change.send(write);
		},
		/** The second confirmation sends whatever the value is, so that a running counter can be written. */
		confirm() {
			if (canConfirm)
				void change.send(asked, isAskingAgain ? undefined : liveValue);
		},
	};
}
