import {
	plcKey,
	type Failure,
	type Feed,
	type PlcAddress,
	type Source,
	type Target,
} from '@plc/link';
import { clock } from '#/services/clock';
import { logRequest } from './command-log';
import { link } from './link';
import { feedsSlice } from './slices/feeds';
import { store } from './store';

export type FeedSpec<T> = { target: Target; source: Source<T> };

/** Names a feed in the store, and carries the type of its values. */
export type FeedId<T> = string & { readonly valueType?: T };

type Entry<T> = { feed: Feed<T>; target: Target };

let groups = 0;

const asksAlike = (one: Target, other: Target) =>
	one.name === other.name &&
	one.timeoutMs === other.timeoutMs &&
	one.retries === other.retries;

/** One screen's feeds, one for each PLC, with their readings kept in the store. */
export class FeedGroup<T> {
	private readonly scope = groups++;
	private readonly entries = new Map<string, Entry<T>>();
	private isActive = false;

	/** The PLC is part of the id, so a view cannot show one PLC's values under another's name. */
	idFor(address: PlcAddress): FeedId<T> {
		return `${this.scope} ${plcKey(address)}`;
	}

	follow(specs: readonly FeedSpec<T>[], periodMs: number | null): void {
		const wanted = new Map(
			specs.map((spec) => [this.idFor(spec.target), spec]),
		);
		for (const [id, { feed, target }] of this.entries) {
			const spec = wanted.get(id);
			if (spec && asksAlike(spec.target, target)) continue;
			feed.close();
			this.entries.delete(id);
			store.dispatch(feedsSlice.actions.closed(id));
		}
		for (const [id, spec] of wanted) {
			const entry = this.entries.get(id);
			if (entry) entry.feed.retune(spec.source, periodMs);
			else this.open(id, spec, periodMs);
		}
	}

	setActive(isActive: boolean): void {
		if (isActive === this.isActive) return;
		this.isActive = isActive;
		for (const { feed } of this.entries.values()) {
			if (isActive) feed.resume();
			else feed.pause();
		}
	}

	/** A user's read of every PLC at once, recorded in History. Gives each one's failure. */
	refresh(summary: string): Promise<(Failure | null)[]> {
		return Promise.all(
			[...this.entries.values()].map(async ({ feed, target }) => {
				const startedAt = clock.now();
				const failure = await feed.refresh();
				logRequest(target, 'read', summary, failure, clock.now() - startedAt);
				return failure;
			}),
		);
	}

	clear(): void {
		this.follow([], null);
	}

	private open(
		id: string,
		{ target, source }: FeedSpec<T>,
		periodMs: number | null,
	): void {
		const feed = link.feed(target, {
			source,
			periodMs,
			onUpdate: (snapshot) =>
				store.dispatch(feedsSlice.actions.updated({ id, snapshot })),
		});
		this.entries.set(id, { feed, target });
		if (this.isActive) feed.resume();
	}
}
