import type {
	Clock,
	Dial,
	Endpoint,
	RawSocket,
	SocketFailure,
} from '@plc/link';
import type { StandInModule } from './module';
import { SerialLine, type LineJob } from './serial-line';

/** Who is at a host:port. `noAnswer` takes the dial's whole timeout. */
type Listener = StandInModule | SocketFailure['code'];

const keyOf = ({ host, port }: Endpoint) => `${host}:${port}`;

function* held(ms: number, send: () => void): LineJob {
	yield ms;
	send();
}

/** Modules at addresses, and a `Dial` that reaches them in memory. */
export class StandInNetwork {
	/** What a dial meets where nothing was placed. */
	elsewhere: SocketFailure['code'] = 'noAnswer';
	/** How long TCP retransmits each write. Later writes on that socket wait behind it. */
	chooseHoldMs: ((text: string, endpoint: Endpoint) => number) | null = null;
	/** An ordinary close in place of a reset: held bytes still arrive after it. */
	closesGracefully = false;
	/** Dialled, and neither closed nor ended: half-open ones count. */
	openSockets = 0;
	mostSocketsAtOnce = 0;
	dials = 0;

	private readonly places = new Map<
		string,
		{ listener: Listener; acceptMs: number }
	>();

	/** `latencyMs` is one way. A connection takes that and its `acceptMs`. */
	constructor(
		private readonly clock: Clock,
		private readonly latencyMs = 1,
	) {}

	/** Takes effect from the next dial. */
	place(endpoint: Endpoint, listener: Listener, { acceptMs = 0 } = {}): void {
		this.places.set(keyOf(endpoint), { listener, acceptMs });
	}

	readonly dial: Dial = (endpoint, timeoutMs, events) => {
		const { listener, acceptMs } = this.places.get(keyOf(endpoint)) ?? {
			listener: this.elsewhere,
			acceptMs: 0,
		};
		const travel = (arrive: () => void) =>
			void this.clock.after(this.latencyMs, arrive);
		let far: RawSocket | null = null;
		let live = true;
		const sendBuffer = new SerialLine(this.clock);

		const release = () => {
			live = false;
			this.openSockets--;
		};
		const end = (code: SocketFailure['code']) => {
			if (!live) return;
			release();
			sendBuffer.clear();
			events.onEnd({ code });
		};
		const connect = (module: StandInModule) => {
			far = module.accept({
				onData: (chunk) => travel(() => live && events.onData(chunk)),
				onEnd: () => travel(() => end('connectionClosed')),
			});
			events.onOpen();
		};

		this.dials++;
		this.openSockets++;
		this.mostSocketsAtOnce = Math.max(this.mostSocketsAtOnce, this.openSockets);
		const connectMs = this.latencyMs + acceptMs;
		const cancelConnect =
			listener === 'noAnswer' || connectMs > timeoutMs
				? this.clock.after(timeoutMs, () => end('noAnswer'))
				: this.clock.after(connectMs, () =>
						typeof listener === 'string' ? end(listener) : connect(listener),
					);

		return {
			write: (text) => {
				const socket = far;
				if (!live || !socket) throw new Error('The socket is not open');
				const holdMs = this.chooseHoldMs?.(text, endpoint) ?? 0;
				sendBuffer.add(held(holdMs, () => travel(() => socket.write(text))));
			},
			close: () => {
				if (!live) return;
				release();
				cancelConnect();
				if (!this.closesGracefully) sendBuffer.clear();
				// Bytes that are already on their way arrive first.
				sendBuffer.add(held(0, () => far && travel(far.close)));
			},
		};
	};
}
