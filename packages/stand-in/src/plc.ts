import { decodeFrame, encodeFrame, toHex, type Frame } from '@plc/fatek';
import { DataCommands } from './data-commands';
import { parseLabel } from './location';
import { Memory } from './memory';
import { ILLEGAL_FORMAT, Refusal, RequestReader } from './request-reader';

/** In the order of their bits in the status byte, after RUN. */
const FLAGS = [
	'batteryLow',
	'ladderChecksumError',
	'romPack',
	'watchdogError',
	'idSet',
	'emergencyStop',
] as const;

/** The rest of command 53's reply, as in the manual's example. */
const MEMORY_SIZES = '8000010001000064006407D203E800001F88100001000100'.padEnd(
	120,
	'0',
);

const LONGEST_LOOP_BACK = 256;

/** One FBs CPU: a request frame in, a reply frame or silence out. */
export class StandInPlc {
	running = true;
	readonly flags: Record<(typeof FLAGS)[number], boolean> = {
		batteryLow: false,
		ladderChecksumError: false,
		romPack: false,
		watchdogError: false,
		idSet: false,
		emergencyStop: false,
	};

	/** The bytes of command 53. At first an MC unit with 20 points and OS 4.0. */
	readonly model = { unitType: 0x01, points: 0x02, osVersion: 0x40 };

	answersStationZero = true;
	/** Labels such as D5. A command that touches one gets error A. */
	readonly refusedAddresses = new Set<string>();
	/** Codes such as 53 or 4E, which then get error 4. */
	readonly refusedCommands = new Set<string>();
	/** Codes such as 53 or 4E, which then get no reply. */
	readonly ignoredCommands = new Set<string>();
	/** Labels such as Y3. Command 43 reports them, and the ladder cannot change them. */
	readonly forcedPoints = new Set<string>();
	/** The error digit with which Run is refused. */
	runRefusal: string | null = null;
	/** Acknowledges Run and Stop, but stays as it is. */
	ignoresRunStop = false;
	/** Scanned before each request while in RUN. */
	ladder: ((plc: StandInPlc) => void) | null = null;

	private readonly memory = new Memory();
	private readonly data = new DataCommands(
		this.memory,
		this.refusedAddresses,
		this.forcedPoints,
	);
	private isScanning = false;

	constructor(readonly station = 1) {
		this.setScanTime({ now: 3, longest: 5, shortest: 2 });
	}

	/** The raw value at a label such as D5, Y3, T5, T5:done or R100:32. */
	get(label: string): number {
		return this.memory.read(parseLabel(label));
	}

	set(label: string, value: number): void {
		if (this.isScanning && this.forcedPoints.has(label)) return;
		this.memory.write(parseLabel(label), value);
	}

	/** In milliseconds. It only fills the registers: replies take no longer. */
	setScanTime(ms: { now: number; longest: number; shortest: number }): void {
		this.set('R4136', ms.now);
		this.set('R4137', ms.longest);
		this.set('R4138', ms.shortest);
	}

	/** Runs the ladder once, if in RUN. Every request does this first. */
	scan(): void {
		if (!this.running) return;
		this.isScanning = true;
		try {
			this.ladder?.(this);
		} finally {
			this.isScanning = false;
		}
	}

	listensTo(station: number): boolean {
		return (
			station === this.station || (station === 0 && this.answersStationZero)
		);
	}

	/** Null is silence: the frame was damaged, ignored or for another station. */
	answer(request: string): string | null {
		const frame = decodeFrame(request);
		if (!frame.ok || !this.listensTo(frame.value.station)) return null;
		if (this.ignoredCommands.has(frame.value.code)) return null;
		this.scan();
		return encodeFrame({
			station: this.station,
			code: frame.value.code,
			body: this.replyBody(frame.value),
		});
	}

	private replyBody({ code, body }: Frame): string {
		if (this.refusedCommands.has(code)) return ILLEGAL_FORMAT;
		if (code === '4E')
			return body.length > LONGEST_LOOP_BACK ? ILLEGAL_FORMAT : body;
		try {
			return `0${this.execute(code, new RequestReader(body))}`;
		} catch (error) {
			if (error instanceof Refusal) return error.digit;
			throw error;
		}
	}

	private execute(code: string, request: RequestReader): string {
		switch (code) {
			case '40':
				request.end();
				// Battery low is documented for command 53 only.
				return `${toHex(this.statusByte() & ~0x02, 2)}0000`;
			case '53': {
				request.end();
				const { unitType, points, osVersion } = this.model;
				const bytes = [this.statusByte(), unitType, points, osVersion];
				return bytes.map((byte) => toHex(byte, 2)).join('') + MEMORY_SIZES;
			}
			case '41':
				return this.runOrStop(request);
			default:
				return this.data.execute(code, request);
		}
	}

	private runOrStop(request: RequestReader): string {
		const run = request.flag() === 1;
		request.end();
		if (run && this.runRefusal) throw new Refusal(this.runRefusal);
		if (!this.ignoresRunStop) this.running = run;
		return '';
	}

	private statusByte(): number {
		return FLAGS.reduce(
			(byte, flag, index) => (this.flags[flag] ? byte | (2 << index) : byte),
			Number(this.running),
		);
	}
}
