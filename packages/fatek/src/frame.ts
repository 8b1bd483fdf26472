import { fail, succeed, type Result } from './result';
import { toHex } from './value';

export const STX = '\x02';
export const ETX = '\x03';

/** STX, station, command, LRC and ETX. */
export const FRAME_OVERHEAD = 8;
/** The longest reply: an error digit and 500 characters of data. */
export const MAX_FRAME_LENGTH = FRAME_OVERHEAD + 501;

/** In a reply, `body` starts with the error digit. */
export type Frame = { station: number; code: string; body: string };

export type FrameDamage = 'framing' | 'checksum';

function lrc(text: string): string {
	let sum = 0;
	for (let index = 0; index < text.length; index++)
		sum += text.charCodeAt(index);
	return toHex(sum % 256, 2);
}

export function encodeFrame({ station, code, body }: Frame): string {
	const head = STX + toHex(station, 2) + code + body;
	return head + lrc(head) + ETX;
}

const FRAME_SHAPE = new RegExp(
	`^${STX}[\\da-f]{4}[ -~]{0,501}[\\da-f]{2}${ETX}$`,
	'i',
);

export function decodeFrame(text: string): Result<Frame, FrameDamage> {
	if (!FRAME_SHAPE.test(text)) return fail('framing');
	if (lrc(text.slice(0, -3)) !== text.slice(-3, -1).toUpperCase())
		return fail('checksum');
	return succeed({
		station: parseInt(text.slice(1, 3), 16),
		code: text.slice(3, 5).toUpperCase(),
		body: text.slice(5, -3),
	});
}

/** Cuts a byte stream after each ETX, holding back at most one frame's worth. */
export class FrameSplitter {
	private partial = '';

	/** The bytes since the last ETX. */
	get unfinished(): string {
		return this.partial;
	}

	/** A run too long to be a frame comes out as a piece without an ETX. */
	push(chunk: string): string[] {
		const pieces = (this.partial + chunk).split(ETX);
		this.partial = pieces.pop() as string;
		const complete = pieces.map((piece) => piece + ETX);
		if (this.partial.length >= MAX_FRAME_LENGTH) {
			// What follows the last STX may yet become a frame.
			const start = this.partial.lastIndexOf(STX);
			const keep = start >= 0 && this.partial.length - start < MAX_FRAME_LENGTH;
			complete.push(keep ? this.partial.slice(0, start) : this.partial);
			this.partial = keep ? this.partial.slice(start) : '';
		}
		return complete;
	}
}

/** Time on the module's serial line, at 10 bits a byte. */
export const lineTimeMs = (bytes: number, baud: number) =>
	(bytes * 10_000) / baud;
