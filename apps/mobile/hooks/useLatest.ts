import { useLayoutEffect, useRef } from 'react';

/** For callbacks that outlive the render that made them. */
export function useLatest<T>(value: T) {
	const latest = useRef(value);
	useLayoutEffect(() => {
		latest.current = value;
	});
	return latest;
}
