import type { InvalidTarget, PinnedTarget, Target } from '@plc/link';
import { useWhileInView } from './in-view';
import { useRuntime } from './RuntimeProvider';

/** Why a pinned target no longer stands. A profile itself always does. */
export function useInvalidReason(
	target: Target | PinnedTarget,
): InvalidTarget | null {
	const { link } = useRuntime();
	return useWhileInView(link.subscribeToTargets, () =>
		'pinnedAt' in target ? link.invalidReason(target) : null,
	);
}

/** The target to read from, or null once another PLC may be at its address. */
export const useValidTarget = <T extends Target>(target: T) =>
	useInvalidReason(target) ? null : target;
