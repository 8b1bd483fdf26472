import { MOST_AVOIDED, type Command, type Frame } from '@plc/fatek';
import type { Clock } from '../ports';

/** One or two extra frames may be a PLC's own late duplicates. */
const SHARED_AFTER_FRAMES = 3;
const QUIET_MS = 5 * 60_000;

const shapeOf = (station: number, code: string, bodyLength: number) =>
	`${station} ${code} ${bodyLength}`;

/**
 * The replies on one module that the app did not ask for. A serial converter
 * passes an HMI's replies on, and only their shape tells them from the app's.
 */
export class ForeignReplies {
	/** Oldest first. */
	private readonly shapes = new Set<string>();
	private frames = 0;
	private wasEverShared = false;
	private lastSeenAt = -Infinity;

	constructor(private readonly clock: Clock) {}

	/** Another client has used the module lately. */
	get isShared(): boolean {
		this.forgetIfQuiet();
		return this.frames >= SHARED_AFTER_FRAMES;
	}

	get haveBeenSeen(): boolean {
		this.forgetIfQuiet();
		return this.shapes.size > 0;
	}

	/** Whether a foreign reply could pass as the answer to this command. */
	resemble(station: number, { code, replyLength }: Command<unknown>): boolean {
		return (
			this.haveBeenSeen &&
			this.shapes.has(shapeOf(station, code, replyLength + 1))
		);
	}

	noteShape({ station, code, body }: Frame): void {
		this.forgetIfQuiet();
		this.lastSeenAt = this.clock.now();
		const shape = shapeOf(station, code, body.length);
		this.shapes.delete(shape);
		this.shapes.add(shape);
		if (this.shapes.size > MOST_AVOIDED)
			this.shapes.delete([...this.shapes][0] as string);
	}

	/** For frames that came as well as the app's own reply, not in its place. */
	countExtra(frames: number): void {
		this.frames += frames;
		this.wasEverShared ||= this.isShared;
	}

	/** An HMI comes back with the same requests, so its shapes are kept. */
	private forgetIfQuiet(): void {
		if (this.clock.now() - this.lastSeenAt < QUIET_MS) return;
		this.frames = 0;
		if (!this.wasEverShared) this.shapes.clear();
	}
}
