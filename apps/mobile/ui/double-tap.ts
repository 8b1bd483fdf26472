import { DOUBLE_TAP_MS } from '#/hooks/double-tap';
import { clock } from '#/services/clock';

/** Half of the smallest control, so the middle of a neighbour is always free. */
export const TAP_RADIUS = 22;

/** A place in the window. */
export type Spot = { x: number; y: number };

let guarded: Spot | null = null;
let cancelTimer: (() => void) | undefined;
const listeners = new Set<() => void>();

function guard(spot: Spot | null): void {
	guarded = spot;
	cancelTimer?.();
	if (spot) cancelTimer = clock.after(DOUBLE_TAP_MS, () => guard(null));
	for (const listener of listeners) listener();
}

/** Remembers where a control was last tapped, for as long as a second tap could follow. */
export const doubleTapGuard = {
	/** Guards `spot` from now on, or nothing if it is null. */
	guard,
	spot: () => guarded,
	covers: ({ x, y }: Spot) =>
		guarded !== null &&
		Math.abs(x - guarded.x) < TAP_RADIUS &&
		Math.abs(y - guarded.y) < TAP_RADIUS,
	subscribe(listener: () => void) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	},
};
