import { useRef, useState } from 'react';

/** Ignores calls while one is under way, so a double tap acts once. */
export function useSingleFlight<Args extends unknown[]>(
	action: (...args: Args) => Promise<unknown>,
) {
	// State alone would let two taps through before the next render.
	const isUnderWay = useRef(false);
	const [isBusy, setIsBusy] = useState(false);

	async function run(...args: Args) {
		if (isUnderWay.current) return;
		isUnderWay.current = true;
		setIsBusy(true);
		await action(...args).finally(() => {
			isUnderWay.current = false;
			setIsBusy(false);
		});
	}
	return [run, isBusy] as const;
}
