import { startTransition, useLayoutEffect, useReducer, useState } from 'react';

/** More than this in one frame holds up typing and scrolling on a slow phone. */
export const REDRAWS_PER_FRAME = 8;

/** Spreads a table's redraws over frames, oldest first. A few are drawn at once, and only the rest wait. */
export class RedrawQueue {
	private readonly waiting = new Set<() => void>();
	private readonly started = new Set<() => void>();

	constructor(private readonly onFirstOfFrame: () => void) {}

	add(redraw: () => void): void {
		const { started } = this;
		if (started.size === REDRAWS_PER_FRAME && !started.has(redraw))
			return void this.waiting.add(redraw);
		// A transition, or React would draw it in the same task as the next typed key.
		startTransition(() => {
			if (started.size === 0) this.onFirstOfFrame();
			started.add(redraw);
			redraw();
		});
	}

	startFrame(): void {
		const waiting = [...this.waiting];
		this.waiting.clear();
		this.started.clear();
		for (const redraw of waiting) this.add(redraw);
	}
}

export function useRedrawQueue(): RedrawQueue {
	const [frames, countFrame] = useReducer((count: number) => count + 1, 0);
	const [queue] = useState(() => new RedrawQueue(countFrame));
	// Counted from the commit, because a busy device can pass several frames before React draws.
	useLayoutEffect(() => {
		const request = requestAnimationFrame(() => queue.startFrame());
		return () => cancelAnimationFrame(request);
	}, [queue, frames]);
	return queue;
}
