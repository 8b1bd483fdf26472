import { cautionFor, type RegisterRef } from '@plc/fatek';
import type { Change, ChangeRecord, PinnedTarget, Target } from '@plc/link';
import { useEffect, useRef, useState } from 'react';
import { outlastDoubleTap } from '#/hooks/double-tap';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import {
	changeSummary,
	outcomeMessage,
	type OutcomeMessage,
} from '#/i18n/change-text';
import { failureMessage, type Message } from '#/i18n/failure-text';
import { haptics } from '#/services/haptics';
import { link } from '#/states/link';
import { notify } from '#/states/notify';
import { store } from '#/states/store';
import {
	isBatchRunning,
	useInvalidReason,
	usePreference,
	useStation,
} from '#/states/selectors';

/** Why this PLC's controls are disabled, if they are. */
export function useLinkBlock(
	target: Target & { readOnly: boolean },
	isChange = true,
): Message | null {
	const isOffline = useStation(target, 'state') === 'offline';
	const isDisconnected = useStation(target, 'disconnected');
	if (isChange && target.readOnly) return failureMessage({ code: 'readOnly' });
	if (isDisconnected) return failureMessage({ code: 'disconnected' });
	return isOffline
		? { title: t('link.isOffline'), text: t('link.offlineNext') }
		: null;
}

/** As `useLinkBlock`, for a sheet whose target was fixed when it opened. */
export function useSheetBlock(
	target: PinnedTarget,
	isChange = true,
): Message | null {
	const invalidReason = useInvalidReason(target);
	const block = useLinkBlock(target, isChange);
	return invalidReason ? failureMessage(invalidReason) : block;
}

/** System addresses ask even with confirmations off. */
export const useMustConfirm = (register: RegisterRef) =>
	usePreference('confirmWrites') || cautionFor(register) !== null;

/** Trouble outlasts its screen, so it also names the change and the PLC. */
export function notifyOutcome(record: ChangeRecord) {
	const message = outcomeMessage(record);
	const about = t('outcome.about', {
		change: changeSummary(record.change),
		name: record.target.name,
	});
	notify(
		message.tone === 'ok'
			? message
			: { ...message, text: `${about} ${message.text}` },
	);
}

/** Sends a sheet's change. A confirmed one closes the sheet; any other outcome stays in it. */
export function useChange(target: PinnedTarget, onConfirmed: () => void) {
	const [outcome, setOutcome] = useState<OutcomeMessage | null>(null);
	const isOpen = useRef(true);
	useEffect(() => {
		isOpen.current = true;
		return () => void (isOpen.current = false);
	}, []);

	const [send, isSending] = useSingleFlight(async (change: Change) => {
		const record = await link.change(target, change);
		if (isOpen.current && record.outcome !== 'confirmed') {
			haptics.failure();
			return setOutcome(outcomeMessage(record));
		}
		notifyOutcome(record);
		// "Stop batch" lies under the sheet's buttons.
		if (isBatchRunning(store.getState())) await outlastDoubleTap();
		if (isOpen.current) onConfirmed();
	});
	return { send, isSending, outcome, forgetOutcome: () => setOutcome(null) };
}
