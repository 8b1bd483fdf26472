import {
	Cancellation,
	type Change,
	type ChangeRecord,
	type PinnedTarget,
} from '@plc/link';
import { useEffect, useRef, useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { outcomeMessage } from '#/i18n/change-text';
import { haptics } from '#/services/haptics';
import { useRuntime } from '#/states/RuntimeProvider';

/**
 * Sends a sheet's change, one at a time, and keeps its record for the sheet to
 * show. Closing the sheet drops a change that has not left, unless it is Stop,
 * and the outcome then comes as a notice. With `onConfirmed`, which closes the
 * sheet, a confirmed change comes as a notice too. `onRecord` gets each record
 * that stays on the sheet.
 */
export function useChange(
	target: PinnedTarget,
	onConfirmed?: () => void,
	onRecord?: (record: ChangeRecord) => void,
) {
	const { link, notify } = useRuntime();
	const [record, setRecord] = useState<ChangeRecord | null>(null);
	const closing = useRef<Cancellation>(undefined);
	useEffect(() => {
		const cancellation = (closing.current = new Cancellation());
		return () => cancellation.cancel({ code: 'cancelled' });
	}, []);

	const [send, isSending] = useSingleFlight(
		/** `expected` is the raw value that the user confirmed against. */
		async (change: Change, expected?: number) => {
			const cancellation = closing.current;
			const ended = await link.change(target, change, {
				cancellation,
				expected,
			});
			const isOpen = !cancellation?.reason;
			const isConfirmed = ended.outcome === 'confirmed';
			if (isOpen && !(isConfirmed && onConfirmed)) {
				if (!isConfirmed) haptics.failure();
				setRecord(ended);
				return onRecord?.(ended);
			}
			notify(outcomeMessage(ended));
			if (isOpen) onConfirmed?.();
		},
	);
	return { send, isSending, record, forgetRecord: () => setRecord(null) };
}
