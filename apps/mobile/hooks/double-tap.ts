import { useEffect, useState } from 'react';
import { clock } from '#/services/clock';

export const DOUBLE_TAP_MS = 500;

/** False while a touch may still be meant for whatever was here before this component. */
export function useIsSettled(): boolean {
	const [isSettled, setIsSettled] = useState(false);
	useEffect(() => clock.after(DOUBLE_TAP_MS, () => setIsSettled(true)), []);
	return isSettled;
}
