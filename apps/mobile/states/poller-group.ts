import {
	plcKey,
	type Failure,
	type Poller,
	type PlcAddress,
	type PollSource,
	type Target,
} from '@plc/link';
import { clock } from '#/services/clock';
import { logRequest } from './command-log';
import { link } from './link';
import { feedsSlice } from './slices/feeds';
import { store } from './store';

export type PollerSpec<T> = { target: Target; source: PollSource<T> };

/** Names a feed in the store, and carries the type of its values. */
export type PollerId<T> = string & { readonly valueType?: T };

type Entry<T> = { poller: Poller<T>; target: Target };

let groups = 0;

const asksAlike = (one: Target, other: Target) =>
	one.name === other.name &&
	one.timeoutMs === other.timeoutMs &&
	one.retries === other.retries;

/** One screen's feeds, one for each PLC, with their readings kept in the store. */
export class PollerGroup<T> {
	private readonly scope = groups++;
	private readonly entries = new Map<string, Entry<T>>();
	private isActive = false;

	/** The PLC is part of the id, so a view cannot show one PLC's values under another's name. */
	idFor(address: PlcAddress): PollerId<T> {
		return `${this.scope} ${plcKey(address)}`;
	}

	follow(specs: readonly PollerSpec<T>[], periodMs: number | null): void {
		const wanted = new Map(
			specs.map((spec) => [this.idFor(spec.target), spec]),
		);
		for (const [id, { poller, target }] of this.entries) {
			const spec = wanted.get(id);
			if (spec && asksAlike(spec.target, target)) continue;
			poller.close();
			this.entries.delete(id);
			store.dispatch(feedsSlice.actions.closed(id));
		}
		for (const [id, spec] of wanted) {
			const entry = this.entries.get(id);
			if (entry) entry.poller.reconfigure(spec.source, periodMs);
			else this.open(id, spec, periodMs);
		}
	}

	setActive(isActive: boolean): void {
		if (isActive === this.isActive) return;
		this.isActive = isActive;
		for (const { poller } of this.entries.values()) {
			if (isActive) poller.resume();
			else poller.pause();
		}
	}

	/** A user's read of every PLC at once, recorded in History. Gives each one's failure. */
	refresh(summary: string): Promise<(Failure | null)[]> {
		return Promise.all(
			[...this.entries.values()].map(async ({ poller, target }) => {
				const startedAt = clock.now();
				const failure = await poller.refresh();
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
		{ target, source }: PollerSpec<T>,
		periodMs: number | null,
	): void {
		const poller = link.poller(target, {
			source,
			periodMs,
			onUpdate: (snapshot) =>
				store.dispatch(feedsSlice.actions.updated({ id, snapshot })),
		});
		this.entries.set(id, { poller, target });
		if (this.isActive) poller.resume();
	}
}
