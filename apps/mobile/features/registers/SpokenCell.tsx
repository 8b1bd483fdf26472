import { useEffect, useState, type ComponentProps } from 'react';
import { useRuntime } from '#/states/RuntimeProvider';
import { Tappable } from '#/ui/Tappable';

const SPOKEN_EVERY_MS = 3000;

/**
 * A cell's control under a screen reader, which speaks it again whenever its name
 * changes. The first change passes at once, and the next waits its turn.
 */
export function SpokenCell(props: ComponentProps<typeof Tappable>) {
	const { clock } = useRuntime();
	const name = props['aria-label'];
	const [spoken, setSpoken] = useState({ name, isHeld: false });
	if (!spoken.isHeld && spoken.name !== name) setSpoken({ name, isHeld: true });
	useEffect(() => {
		if (!spoken.isHeld) return;
		return clock.after(SPOKEN_EVERY_MS, () =>
			setSpoken({ ...spoken, isHeld: false }),
		);
	}, [clock, spoken]);
	return <Tappable {...props} aria-label={spoken.name} />;
}
