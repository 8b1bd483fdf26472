import type { Exchange } from './exchange';

/** Station, command and length. */
const shapeOf = (frame: string) => `${frame.slice(1, 5)} ${frame.length}`;

/** The second client's replies on one module, and when the link could first have known each shape. */
export class OtherReplies {
	private readonly replies = new Set<string>();
	private readonly knownSince = new Map<string, number>();

	add(reply: string): void {
		this.replies.add(reply);
	}

	/** Call once nothing more can come for `exchange`. A frame shows another client if it came besides the link's own. */
	learnFrom(exchange: Exchange, now: number): void {
		if (
			this.replies.size === 0 ||
			exchange.received === exchange.request?.reply
		)
			return;
		const { frames, fittingFrames } = exchange;
		// The first that fits may pass for its own, and a frame equal to that for a copy.
		for (const frame of frames)
			if (
				this.replies.has(frame) &&
				frame !== fittingFrames[0] &&
				!this.knownSince.has(shapeOf(frame))
			)
				this.knownSince.set(shapeOf(frame), now);
	}

	/** At another address, the link has seen none of them. */
	forgetShapes(): void {
		this.knownSince.clear();
	}

	/** Whether the link got one of these, of a shape that it had never seen, and nothing of its own reply. */
	tookThePlaceOf(exchange: Exchange): boolean {
		const isNew = (frame: string) =>
			(this.knownSince.get(shapeOf(frame)) ?? Infinity) > exchange.sentAt;
		return (
			!exchange.wasReplyReceived &&
			exchange.fittingFrames.some(
				(frame) => this.replies.has(frame) && isNew(frame),
			)
		);
	}
}
