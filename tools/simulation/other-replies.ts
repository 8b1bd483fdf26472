import type { Exchange } from './exchange';

/** Station, command and length. */
const shapeOf = (frame: string) => `${frame.slice(1, 5)} ${frame.length}`;

/** The second client's replies on one module, and when the link could first have known each shape. */
export class OtherReplies {
	private readonly replies = new Set<string>();
	private readonly knownSince = new Map<string, number>();

	get haveBeenSeen(): boolean {
		return this.knownSince.size > 0;
	}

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

	/**
	 * Whether one of these came and one true reply was lost, with every reply between
	 * them one behind. It must be a refusal, which fits any read, or of a shape that the link had never seen.
	 */
	tookThePlaceOf(exchange: Exchange, isAnyShapeEnough: boolean): boolean {
		let [first, last] = [exchange, exchange];
		while (first.isOneBehind && first.previous) first = first.previous;
		while (last.next?.isOneBehind) last = last.next;
		const couldPass = (frame: string) =>
			isAnyShapeEnough ||
			frame.charAt(5) !== '0' ||
			(this.knownSince.get(shapeOf(frame)) ?? Infinity) > first.sentAt;
		return (
			last.wasReplyLost &&
			first.fittingFrames.some(
				(frame) => this.replies.has(frame) && couldPass(frame),
			)
		);
	}
}
