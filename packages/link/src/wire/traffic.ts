import { MAX_FRAME_LENGTH } from '@plc/fatek';
import { Listeners } from '../listeners';
import type { Clock } from '../ports';

const FRAMES_KEPT = 200;

export type TrafficFrame = {
	id: number;
	at: number;
	direction: 'sent' | 'received';
	text: string;
	/** The request that took this frame as its reply, if one did. */
	request?: string;
};

export type TrafficCounts = {
	requests: number;
	timeouts: number;
	badFrames: number;
	reconnects: number;
};

export type TrafficReport = { frames: TrafficFrame[]; counts: TrafficCounts };

/** What crossed one module's sockets lately. Memory only. */
export class Traffic {
	private readonly counts: TrafficCounts = {
		requests: 0,
		timeouts: 0,
		badFrames: 0,
		reconnects: 0,
	};
	private readonly frames: TrafficFrame[] = [];
	private readonly listeners: Listeners;
	private nextId = 0;
	private latestReport: TrafficReport | null = null;

	constructor(
		private readonly clock: Clock,
		onError: (error: unknown) => void,
	) {
		this.listeners = new Listeners(onError);
	}

	record(
		direction: TrafficFrame['direction'],
		text: string,
		request?: string,
	): void {
		if (direction === 'sent') this.counts.requests++;
		this.frames.push({
			id: this.nextId++,
			at: this.clock.wallTime(),
			direction,
			text: text.slice(0, MAX_FRAME_LENGTH),
			request,
		});
		if (this.frames.length > FRAMES_KEPT) this.frames.shift();
		this.onChange();
	}

	count(event: Exclude<keyof TrafficCounts, 'requests'>): void {
		this.counts[event]++;
		this.onChange();
	}

	/** The same object until something changes. */
	readonly report = (): TrafficReport =>
		(this.latestReport ??= {
			frames: [...this.frames],
			counts: { ...this.counts },
		});

	readonly subscribe = (listener: () => void) => this.listeners.add(listener);

	private onChange(): void {
		this.latestReport = null;
		this.listeners.emit();
	}
}
