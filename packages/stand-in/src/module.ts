import {
	decodeFrame,
	encodeFrame,
	FrameSplitter,
	lineTimeMs,
	STX,
} from '@plc/fatek';
import type { Clock, RawSocket } from '@plc/link';
import { piecesOf, type Fault } from './fault';
import type { StandInPlc } from './plc';
import { SerialLine, type LineJob } from './serial-line';

/** A frame as it reached the module. */
export type SeenRequest = {
	/** By the clock's `now`. */
	at: number;
	/** Sockets are numbered from 1 as they open. */
	socket: number;
	frame: string;
	/** NaN, and the code and data empty, for a damaged frame. */
	station: number;
	code: string;
	data: string;
	fault: Fault | null;
	/** The PLC's own reply, before any fault. Null unless it has executed. */
	reply: string | null;
};

export type ModuleOptions = {
	/** Without it, bytes take no time. */
	baud?: number;
	scanMs?: number;
	/** Passes each reply on in pieces of this many bytes, as the line brings them. */
	pieceLength?: number;
	/** How many requests `log` keeps. */
	logLimit?: number;
};

/** Who gets a reply. A plain serial converter does not know who asked. */
export type Routing = 'sender' | 'everyone' | 'lastWriter';

/** Another client of the module, such as an HMI. */
export type OtherClient = {
	/** A whole request frame, or a function that gives the next one. */
	frame: string | (() => string);
	everyMs: number;
};

/** Stands for every other client's socket. What is sent to it is dropped. */
const OTHER_SOCKET = 0;

/** The far end of a socket. */
type Peer = { onData(chunk: string): void; onEnd(): void };

/** The Ethernet module: sockets on one side, one serial line to its stations on the other. */
export class StandInModule {
	routing: Routing = 'sender';
	/** Takes requests in and logs them, but passes none on. */
	silent = false;
	/** A reply whose socket has gone is sent to the newest socket, or the next. */
	handsOverLateReplies = false;
	/** Asked about each request for which no fault is queued. */
	chooseFault: ((request: SeenRequest) => Fault | null) | null = null;
	/** Called as a request arrives, with its fault already chosen. */
	onRequest: ((request: SeenRequest) => void) | null = null;
	/** Called once a PLC has answered a request, before the reply leaves. */
	onExecuted: ((request: SeenRequest) => void) | null = null;

	/** The latest requests, oldest first. */
	readonly log: SeenRequest[] = [];
	socketsOpened = 0;
	mostSocketsAtOnce = 0;

	private readonly peers = new Map<number, Peer>();
	private readonly queuedFaults: { code: string; fault: Fault }[] = [];
	private readonly line: SerialLine;
	private readonly clientTimers = new Map<symbol, () => void>();
	private lastWriter = OTHER_SOCKET;
	private leftover = '';

	constructor(
		readonly clock: Clock,
		readonly stations: readonly StandInPlc[],
		private readonly options: ModuleOptions = {},
	) {
		this.line = new SerialLine(clock);
	}

	get openSockets(): number {
		return this.peers.size;
	}

	/** The logged requests with one of these command codes. */
	seen(...codes: string[]): SeenRequest[] {
		return this.log.filter(({ code }) => codes.includes(code));
	}

	/** Spoils the next request with this command code, once. */
	queueFault(code: string, fault: Fault): void {
		this.queuedFaults.push({ code, fault });
	}

	/** A reply that takes no time reaches `peer` before `write` returns. */
	accept(peer: Peer): RawSocket {
		const socket = ++this.socketsOpened;
		const splitter = new FrameSplitter();
		this.peers.set(socket, peer);
		this.mostSocketsAtOnce = Math.max(this.mostSocketsAtOnce, this.peers.size);
		return {
			write: (text) => {
				for (const piece of splitter.push(text))
					if (this.peers.has(socket)) this.receive(socket, piece);
			},
			close: () => void this.peers.delete(socket),
		};
	}

	/**
	 * Starts a client that skips a turn while its last request is on the line.
	 * The log, the counts, the faults and the callbacks leave it out. Gives a
	 * function that stops it.
	 */
	addClient({ frame, everyMs }: OtherClient): () => void {
		const id = Symbol();
		let isWaiting = false;
		const takeTurn = () => {
			schedule();
			if (isWaiting || this.silent) return;
			isWaiting = true;
			this.lastWriter = OTHER_SOCKET;
			const request = typeof frame === 'string' ? frame : frame();
			this.line.add(this.otherExchange(request, () => (isWaiting = false)));
		};
		const schedule = () =>
			this.clientTimers.set(id, this.clock.after(everyMs, takeTurn));
		schedule();
		return () => {
			this.clientTimers.get(id)?.();
			this.clientTimers.delete(id);
		};
	}

	dropSockets(): void {
		for (const socket of [...this.peers.keys()]) this.drop(socket);
	}

	/** Leaves every socket half-open: its far end is not told. */
	forgetSockets(): void {
		this.peers.clear();
	}

	/** Drops the sockets, other clients and all that is on the line, leaving no timer. */
	reset(): void {
		for (const cancel of this.clientTimers.values()) cancel();
		this.clientTimers.clear();
		this.line.clear();
		this.leftover = '';
		this.dropSockets();
	}

	private drop(socket: number): void {
		const peer = this.peers.get(socket);
		this.peers.delete(socket);
		peer?.onEnd();
	}

	private receive(socket: number, piece: string): void {
		this.lastWriter = socket;
		const frame = piece.slice(Math.max(0, piece.lastIndexOf(STX)));
		const decoded = decodeFrame(frame);
		const { station, code, body } = decoded.ok
			? decoded.value
			: { station: NaN, code: '', body: '' };
		const request: SeenRequest = {
			at: this.clock.now(),
			socket,
			frame,
			station,
			code,
			data: body,
			fault: null,
			reply: null,
		};
		request.fault = this.silent
			? { kind: 'loseRequest' }
			: this.faultFor(request);
		if (this.log.push(request) > (this.options.logLimit ?? 1000))
			this.log.shift();
		this.onRequest?.(request);

		const { fault } = request;
		if (fault?.kind === 'dropSocket' && !fault.applied) this.drop(socket);
		else if (fault?.kind !== 'loseRequest')
			this.line.add(this.exchange(request));
	}

	private faultFor(request: SeenRequest): Fault | null {
		const index = this.queuedFaults.findIndex(
			({ code }) => code === request.code,
		);
		const [queued] = index < 0 ? [] : this.queuedFaults.splice(index, 1);
		return queued?.fault ?? this.chooseFault?.(request) ?? null;
	}

	private *exchange(request: SeenRequest): LineJob {
		yield this.requestMs(request.frame);
		const reply = this.execute(request);
		if (request.fault?.kind === 'dropSocket') return this.drop(request.socket);
		if (reply === null) return;
		for (const { afterMs, text } of piecesOf(reply, request.fault)) {
			yield afterMs;
			yield* this.transmit(request.socket, text);
		}
	}

	private *otherExchange(frame: string, onDone: () => void): LineJob {
		yield this.requestMs(frame);
		for (const plc of this.stations)
			yield* this.transmit(OTHER_SOCKET, plc.answer(frame) ?? '');
		onDone();
	}

	private requestMs(frame: string): number {
		const { baud = Infinity, scanMs = 0 } = this.options;
		return lineTimeMs(frame.length, baud) + scanMs;
	}

	private *transmit(sender: number, text: string): LineJob {
		const { baud = Infinity, pieceLength = text.length } = this.options;
		for (let start = 0; start < text.length; start += pieceLength) {
			const piece = text.slice(start, start + pieceLength);
			yield lineTimeMs(piece.length, baud);
			if (this.routing === 'everyone')
				for (const peer of [...this.peers.values()]) peer.onData(piece);
			else
				this.deliver(
					this.routing === 'sender' ? sender : this.lastWriter,
					piece,
				);
		}
	}

	private execute(request: SeenRequest): string | null {
		const { station, code, fault } = request;
		const plc = this.stations.find((each) => each.listensTo(station));
		if (!plc) return null;
		if (fault?.kind === 'errorDigit')
			return encodeFrame({ station: plc.station, code, body: fault.digit });
		request.reply = plc.answer(request.frame);
		this.onExecuted?.(request);
		return request.reply;
	}

	/** Bytes that found no socket wait, and go out ahead of the next reply. */
	private deliver(socket: number, text: string): void {
		if (socket === OTHER_SOCKET) return;
		let peer = this.peers.get(socket);
		if (!peer && this.handsOverLateReplies) {
			peer = [...this.peers.values()].pop();
			if (!peer) this.leftover += text;
		}
		if (!peer) return;
		const { leftover } = this;
		this.leftover = '';
		if (leftover) peer.onData(leftover);
		peer.onData(text);
	}
}
