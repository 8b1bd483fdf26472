import { cautionFor, type RegisterRef } from '@plc/fatek';
import type { Change, ChangeRecord, PinnedTarget, Target } from '@plc/link';
import { useEffect, useRef, useState } from 'react';
import { outlastDoubleTap } from '#/hooks/double-tap';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import {
	changeSummary,
	outcomeWording,
	type OutcomeWording,
} from '#/i18n/change-text';
import { failureWording, type Wording } from '#/i18n/failure-text';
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
): Wording | null {
	const isOffline = useStation(target, 'state') === 'offline';
	const isDisconnected = useStation(target, 'disconnected');
	if (isChange && target.readOnly) return failureWording({ code: 'readOnly' });
	if (isDisconnected) return failureWording({ code: 'disconnected' });
	return isOffline
		? { title: t('link.isOffline'), text: t('link.offlineNext') }
		: null;
}

/** As `useLinkBlock`, for a sheet whose target was fixed when it opened. */
export function useSheetBlock(
	target: PinnedTarget,
	isChange = true,
): Wording | null {
	const invalidReason = useInvalidReason(target);
	const block = useLinkBlock(target, isChange);
	return invalidReason ? failureWording(invalidReason) : block;
}

/** System addresses ask even with confirmations off. */
export const useMustConfirm = (register: RegisterRef) =>
	usePreference('confirmWrites') || cautionFor(register) !== null;

/** Trouble outlasts its screen, so it also names the change and the PLC. */
export function notifyOutcome(record: ChangeRecord) {
	const wording = outcomeWording(record);
	const about = t('outcome.about', {
		change: changeSummary(record.change),
		name: record.target.name,
	});
	notify(
		wording.tone === 'ok'
			? wording
			: { ...wording, text: `${about} ${wording.text}` },
	);
}

/** Sends a sheet's change. A confirmed one closes the sheet; any other outcome stays in it. */
export function useChange(target: PinnedTarget, onConfirmed: () => void) {
	const [outcome, setOutcome] = useState<OutcomeWording | null>(null);
	const isOpen = useRef(true);
	useEffect(() => {
		isOpen.current = true;
		return () => void (isOpen.current = false);
	}, []);

	const [send, isSending] = useSingleFlight(async (change: Change) => {
		const record = await link.change(target, change);
		if (isOpen.current && record.outcome !== 'confirmed') {
			haptics.failure();
			return setOutcome(outcomeWording(record));
		}
		notifyOutcome(record);
		// "Stop batch" lies under the sheet's buttons.
		if (isBatchRunning(store.getState())) await outlastDoubleTap();
		if (isOpen.current) onConfirmed();
	});
	return { send, isSending, outcome, forgetOutcome: () => setOutcome(null) };
}
