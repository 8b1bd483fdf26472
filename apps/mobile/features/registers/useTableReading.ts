import { readingKey, type RegisterRef, type StationAddress } from '@plc/fatek';
import { startTransition, useEffect, useState } from 'react';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';

/**
 * As `useReading`, for a table whose rows may all change at once. React draws
 * them in slices, so a refresh does not hold up typing or scrolling.
 */
export function useTableReading(address: StationAddress, ref: RegisterRef) {
	const readings = useRuntime().link.readings(address);
	const key = readingKey(ref);
	const isInView = useIsInView();
	const current = () => ({
		readings,
		key,
		isInView,
		reading: readings.get(key),
	});
	const [shown, setShown] = useState(current);
	// Another address, or a return to view, must not show the old reading even once.
	if (
		shown.readings !== readings ||
		shown.key !== key ||
		shown.isInView !== isInView
	)
		setShown(current());
	useEffect(() => {
		if (!isInView) return;
		const update = () => {
			const reading = readings.get(key);
			startTransition(() =>
				setShown((old) =>
					old.reading === reading ||
					old.key !== key ||
					old.readings !== readings
						? old
						: { ...old, reading },
				),
			);
		};
		update();
		return readings.subscribe(key, update);
	}, [readings, key, isInView]);
	return shown.reading;
}
