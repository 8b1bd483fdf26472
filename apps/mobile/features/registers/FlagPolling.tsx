import { isBitType, type RegisterRef } from '@plc/fatek';
import type { Target } from '@plc/link';
import { FORCED_PERIOD_MS } from '#/features/plc/useForcedPoints';
import { usePolling, type Poll } from '#/states/usePolling';

const DONE_PERIOD_MS = 250;

function Polling({ poll, periodMs }: { poll: Poll; periodMs: number | null }) {
	usePolling([poll], periodMs);
	return null;
}

type Props = {
	target: Target;
	refs: readonly RegisterRef[];
	isLive: boolean;
	/** Goes up with each Read. */
	readCount: number;
};

/** Reads Forced for points, and Done for timers and counters: with each Read, and then while live. */
export function FlagPolling({ target, refs, isLive, readCount }: Props) {
	const hasPoints = refs.some(({ type }) => isBitType(type));
	const poll: Poll = {
		target,
		reads: refs.filter(({ type }) => type !== 'R' && type !== 'D'),
		aspect: hasPoints ? 'forced' : 'done',
	};
	// Keeps the flags in view while a Read starts the polling afresh.
	usePolling([poll], null, { isPaused: true });
	const periodMs = hasPoints ? FORCED_PERIOD_MS : DONE_PERIOD_MS;
	return (
		<Polling key={readCount} poll={poll} periodMs={isLive ? periodMs : null} />
	);
}
