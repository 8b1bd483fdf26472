import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { bestEffort } from './best-effort';

let holds = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
	const tag = `hold-${holds++}`;
	const activated = bestEffort(activateKeepAwakeAsync(tag));
	// A release that overtook the request would leave the screen on for good.
	return () => void bestEffort(activated.then(() => deactivateKeepAwake(tag)));
}
