import { cautionFor, type RegisterRef } from '@plc/fatek';
import type { PinnedTarget, Target } from '@plc/link';
import { useState } from 'react';
import { message, t } from '#/i18n';
import { failureMessage, type Message } from '#/i18n/failure-text';
import { usePreference, useStation } from '#/states/selectors';
import { useInvalidReason } from '#/states/targets';

/** Why the controls for this profile or pinned target are disabled, if they are. */
export function useLinkBlock(
	target: Target & { readOnly: boolean },
	isChange = true,
): Message | null {
	const invalidReason = useInvalidReason(target);
	const isOffline = useStation(target, 'state') === 'offline';
	const isDisconnected = useStation(target, 'disconnected');
	if (invalidReason) return failureMessage(invalidReason);
	if (isChange && target.readOnly) return failureMessage({ code: 'readOnly' });
	if (isDisconnected) return failureMessage({ code: 'disconnected' });
	return isOffline
		? { title: t('link.isOffline'), text: t('link.offlineNext') }
		: null;
}

/** System addresses ask even with confirmations off. */
export const useMustConfirm = (register: RegisterRef) =>
	usePreference('confirmWrites') || cautionFor(register) !== null;

export const withdrawnMessage = ({ name }: Target) =>
	message('confirmation.withdrawn', { name });

/**
 * For a sheet that is itself the confirmation. Once its PLC has gone from online
 * to offline, `withdrawn` says so until the user renews it: another PLC may come
 * back at that address.
 */
export function useWithdrawal(target: PinnedTarget) {
	const state = useStation(target, 'state');
	const [stage, setStage] = useState<'opened' | 'online' | 'withdrawn'>(
		'opened',
	);
	if (stage === 'opened' && state === 'online') setStage('online');
	if (stage === 'online' && state === 'offline') setStage('withdrawn');
	return {
		withdrawn: stage === 'withdrawn' ? withdrawnMessage(target) : null,
		renew: () => setStage('online'),
	};
}
