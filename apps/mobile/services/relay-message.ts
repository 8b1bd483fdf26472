import type { SocketFailure } from '@plc/link';

/** What the preview's relay sends, as JSON. The page sends it bare latin1 text. */
export type RelayMessage =
	| { kind: 'open' }
	| { kind: 'data'; chunk: string }
	| { kind: 'end'; failure: SocketFailure };
