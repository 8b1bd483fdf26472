import { encodeFrame, ETX, toHex } from '@plc/fatek';

/** What goes wrong with one exchange. The PLC executes it unless noted. */
export type Fault =
	| { kind: 'badLrc' }
	| { kind: 'wrongStation' }
	/** Not executed. */
	| { kind: 'errorDigit'; digit: string }
	/** Holds up the reply, and with it everything behind it on the line. */
	| { kind: 'delay'; ms: number }
	| { kind: 'split'; pieceLength: number; gapMs?: number }
	/** Without a gap, both copies come in one piece. */
	| { kind: 'duplicate'; gapMs?: number }
	/** Another station's reply, with other values, ahead of the real one. */
	| { kind: 'foreignReply'; gapMs?: number }
	/** A well-formed reply with one word too many. */
	| { kind: 'overLong' }
	| { kind: 'loseReply' }
	/** Not executed. */
	| { kind: 'loseRequest' }
	/** Ends the socket in place of the reply. Executed only if `applied`. */
	| { kind: 'dropSocket'; applied?: boolean }
	/** Sends these in place of the reply, one after another. */
	| { kind: 'sequence'; frames: (reply: string) => string[]; gapMs: number }
	| { kind: 'rewrite'; rewrite: (reply: string) => string };

/** Bytes, and how long after the piece before them they leave. */
type Piece = { afterMs: number; text: string };

const now = (text: string): Piece => ({ afterMs: 0, text });

const inTurn = (first: string, second: string, gapMs = 0): Piece[] =>
	gapMs > 0
		? [now(first), { afterMs: gapMs, text: second }]
		: [now(first + second)];

/** The same frame with another body or station, and the LRC to match. */
function reframe(
	reply: string,
	edit: (body: string) => string,
	stationShift = 0,
): string {
	const station = parseInt(reply.slice(1, 3), 16);
	return encodeFrame({
		station: ((station - 1 + stationShift) % 254) + 1,
		code: reply.slice(3, 5),
		body: edit(reply.slice(5, -3)),
	});
}

/** Changes every value, yet keeps each bit a 0 or a 1. */
const otherValues = (body: string) =>
	body.charAt(0) +
	body.slice(1).replace(/./g, (digit) => (digit === '0' ? '1' : '0'));

/** What the module sends in place of `reply`. */
export function piecesOf(reply: string, fault: Fault | null): Piece[] {
	switch (fault?.kind) {
		case 'badLrc': {
			const wrong = parseInt(reply.slice(-3, -1), 16) ^ 0x01;
			return [now(reply.slice(0, -3) + toHex(wrong, 2) + ETX)];
		}
		case 'wrongStation':
			return [now(reframe(reply, (body) => body, 1))];
		case 'delay':
			return [{ afterMs: fault.ms, text: reply }];
		case 'split': {
			const { pieceLength, gapMs = 1 } = fault;
			const length = Math.ceil(reply.length / pieceLength);
			return Array.from({ length }, (_, index) => ({
				afterMs: index === 0 ? 0 : gapMs,
				text: reply.slice(index * pieceLength, (index + 1) * pieceLength),
			}));
		}
		case 'duplicate':
			return inTurn(reply, reply, fault.gapMs);
		case 'foreignReply':
			return inTurn(reframe(reply, otherValues, 1), reply, fault.gapMs);
		case 'overLong':
			return [
				now(reframe(reply, (body) => body.replace(/^.?/, (d) => `${d}0101`))),
			];
		case 'loseReply':
			return [];
		case 'sequence':
			return fault.frames(reply).map((text, index) => ({
				afterMs: index === 0 ? 0 : fault.gapMs,
				text,
			}));
		case 'rewrite':
			return [now(fault.rewrite(reply))];
		default:
			return [now(reply)];
	}
}
