import type { RegisterRef } from '@plc/fatek';
import {
	Link,
	type Clock,
	type Dial,
	type Failure,
	type Target,
} from '@plc/link';
import type { KeyValueStore } from '@plc/records';
import { newId } from '#/services/ids';
import { createBatchControl } from './batch-control';
import { createCommandLog } from './command-log';
import { createNotifier } from './notify';
import { createRecordAccess } from './record-store';
import { recordsSlice } from './slices/records';
import { stationsSlice } from './slices/stations';
import { createStore } from './store';

/** What a device supplies, and a test replaces. */
type PlatformServices = {
	dial: Dial;
	clock: Clock;
	storage: KeyValueStore;
	random(): number;
	/** Gets an exception that the link caught from one of its listeners. */
	onError(error: unknown): void;
};

/** Everything that outlives the screens: the store, the link, the records and the batch run. */
export type Runtime = ReturnType<typeof createRuntime>;

export function createRuntime({ storage, ...services }: PlatformServices) {
	const { clock } = services;
	const store = createStore();
	const notifier = createNotifier(store);
	const records = createRecordAccess(storage, notifier, (stored) => {
		link.setProfiles(stored.profiles);
		store.dispatch(recordsSlice.actions.stored(stored));
	});
	const log = createCommandLog(clock, records, notifier);
	const link: Link = new Link({
		...services,
		newId,
		logChange: log.logChange,
		onStatus: (key, status) =>
			store.dispatch(stationsSlice.actions.changed({ key, status })),
		onReachability: log.logReachability,
	});

	/** A user's read, recorded in History. The values go to the link's readings. */
	async function readAndLog(
		target: Target,
		refs: readonly RegisterRef[],
		summary: string,
	): Promise<Failure | null> {
		const startedAt = clock.now();
		const result = await link.read(target, refs);
		const failure = result.ok ? null : result.error;
		const durationMs = clock.now() - startedAt;
		const onlyRef = refs.length === 1 ? refs[0] : undefined;
		log.logRequest(target, 'read', summary, failure, durationMs, onlyRef);
		return failure;
	}

	return {
		store,
		link,
		clock,
		readAndLog,
		...notifier,
		...records,
		...log,
		...createBatchControl({ store, link, clock, records }, log, notifier),
	};
}
