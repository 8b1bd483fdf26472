import type { Dial, SocketFailure } from '@plc/link';
import type { RelayMessage } from './relay-message';

/** A browser has no TCP, so the preview's relay holds the socket. */
export const dial: Dial = ({ host, port }, timeoutMs, events) => {
	const query = new URLSearchParams({
		host,
		port: String(port),
		timeoutMs: String(Math.ceil(timeoutMs)),
	});
	const relay = new WebSocket(`ws://${location.host}/relay?${query}`);
	let opened = false;

	function close() {
		relay.onmessage = relay.onclose = null;
		// Closing during the handshake counts as a failure, and browsers then delay later ones.
		if (relay.readyState === WebSocket.CONNECTING) relay.onopen = close;
		else relay.close();
	}

	function end(failure: SocketFailure) {
		close();
		events.onEnd(failure);
	}

	relay.onmessage = ({ data }: MessageEvent<string>) => {
		const message: RelayMessage = JSON.parse(data);
		if (message.kind === 'end') return end(message.failure);
		if (message.kind === 'data') return events.onData(message.chunk);
		opened = true;
		events.onOpen();
	};
	relay.onclose = () =>
		end({ code: opened ? 'connectionClosed' : 'noNetwork' });

	return {
		write(text) {
			if (relay.readyState !== WebSocket.OPEN)
				throw new Error('The socket is not open.');
			relay.send(text);
		},
		close,
	};
};
