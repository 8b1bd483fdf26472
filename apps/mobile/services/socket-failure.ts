import type { SocketFailure } from '@plc/link';

// Android's text, then iOS's. Name errors go first, because they quote the host.
const KNOWN_MESSAGES: readonly [RegExp, SocketFailure['code']][] = [
	[/Unable to resolve host|nodename nor servname/, 'nameNotFound'],
	[/ECONNREFUSED|Connection refused/, 'connectionRefused'],
	[
		/Interface wifi unreachable|ENETUNREACH|ENETDOWN|ENONET|EPERM|Network is (unreachable|down)/,
		'noNetwork',
	],
	[/ECONNRESET|Connection reset|Socket disconnected/, 'connectionClosed'],
];

/**
 * The socket library passes on only the text of a native error. What is left
 * over before the socket opens is a timeout or "No route to host", which is
 * also how iOS shows that local network access was denied.
 */
export function failureFromMessage(
	message: string,
	wasOpen: boolean,
): SocketFailure {
	const known = KNOWN_MESSAGES.find(([pattern]) => pattern.test(message));
	return { code: known?.[1] ?? (wasOpen ? 'connectionClosed' : 'noAnswer') };
}
