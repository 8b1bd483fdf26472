import { useEffect, useState } from 'react';
import { clock } from '#/services/clock';

const DOUBLE_TAP_MS = 500;
/** Half of the smallest control, so the middle of a neighbour is always free. */
export const TAP_RADIUS = 22;

/** A place in the window. */
type Spot = { x: number; y: number };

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

/** False at first, while a touch may still be meant for whatever was here before this component. */
export function useIsSettled(): boolean {
	const [isSettled, setIsSettled] = useState(false);
	useEffect(() => clock.after(DOUBLE_TAP_MS, () => setIsSettled(true)), []);
	return isSettled;
}
