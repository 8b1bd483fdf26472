import { useEffect, useState } from 'react';
import { useRuntime } from '#/states/RuntimeProvider';

const SPOKEN_EVERY_MS = 3000;

/**
 * A screen reader speaks the focused control again whenever its name changes.
 * Under one, the first change passes at once and the next waits its turn.
 */
export function useSpokenName(name: string, hasScreenReader: boolean): string {
	const { clock } = useRuntime();
	const [spoken, setSpoken] = useState({ name, isHeld: false });
	if (hasScreenReader && !spoken.isHeld && spoken.name !== name)
		setSpoken({ name, isHeld: true });
	useEffect(() => {
		if (!spoken.isHeld) return;
		return clock.after(SPOKEN_EVERY_MS, () =>
			setSpoken({ ...spoken, isHeld: false }),
		);
	}, [clock, spoken]);
	return hasScreenReader ? spoken.name : name;
}
