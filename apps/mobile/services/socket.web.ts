import type { Dial, SocketFailure } from '@plc/link';
import type { RelayMessage } from './relay-message';

/** Chromium delays a handshake by seconds when many are pending, so they take turns. */
let lastHandshake: Promise<unknown> = Promise.resolve();

/** A browser has no TCP, so the preview's relay holds the socket. */
export const dial: Dial = ({ host, port }, timeoutMs, events) => {
	let relay: WebSocket | null = null;
	let opened = false;
	let isClosed = false;

	function close() {
		isClosed = true;
		// Closing during the handshake counts as a failure, which also delays later ones.
		if (relay?.readyState === WebSocket.OPEN) relay.close();
	}

	function end(failure: SocketFailure) {
		if (isClosed) return;
		close();
		events.onEnd(failure);
	}

	function receive({ data }: MessageEvent<string>) {
		if (isClosed) return;
		const message: RelayMessage = JSON.parse(data);
		if (message.kind === 'end') return end(message.failure);
		if (message.kind === 'data') return events.onData(message.chunk);
		opened = true;
		events.onOpen();
	}

	function openRelay(done: () => void) {
		if (isClosed) return done();
		const query = new URLSearchParams({
			host,
			port: String(port),
			timeoutMs: String(Math.ceil(timeoutMs)),
		});
		relay = new WebSocket(`ws://${location.host}/relay?${query}`);
		relay.onmessage = receive;
		relay.onopen = () => {
			done();
			if (isClosed) close();
		};
		relay.onclose = () => {
			done();
			end({ code: opened ? 'connectionClosed' : 'noNetwork' });
		};
	}

	lastHandshake = lastHandshake.then(() => new Promise<void>(openRelay));

	return {
		write(text) {
			if (relay?.readyState !== WebSocket.OPEN)
				throw new Error('The socket is not open.');
			relay.send(text);
		},
		close,
	};
};
