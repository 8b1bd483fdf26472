import { refKey, setRunning, writeValue } from '@plc/fatek';
import { Cancellation, sleep } from '../cancellation';
import type { Failure } from '../failure';
import type { Clock } from '../ports';
import type { Station } from '../station';
import { plcKey, type PinnedTarget, type Targets } from '../targets';
import type { Channel } from '../wire/channel';
import { Priority } from '../wire/queue';
import {
	validateChange,
	wantedValue,
	type Change,
	type ChangeRecord,
	type LogChange,
} from './change';
import { openCancelScope } from './cancel-scope';
import { readCurrent } from './read-current';

const LOG_WAIT_MS = 200;
const STATE_SETTLES_MS = 500;

type Ending = Pick<
	ChangeRecord,
	'outcome' | 'ok' | 'before' | 'after' | 'failure'
>;

type PendingChange = {
	station: Station;
	target: PinnedTarget;
	change: Change;
	cancellation: Cancellation;
	expiresAt: number;
	record(ending: Ending): ChangeRecord;
	/** Lets other users' commands past again. */
	onSent(): void;
};

const failed = (
	outcome: Ending['outcome'],
	failure: Failure | null,
	before: number | null = null,
): Ending => ({
	outcome,
	ok: false,
	before,
	after: null,
	failure,
});

/** Every change to a PLC goes through here: read, send once, read back. */
export class ChangeExecutor {
	/** The latest unfinished change of each control. */
	private readonly pending = new Map<string, PendingChange>();
	private readonly committed = new Set<PendingChange>();

	constructor(
		private readonly targets: Targets,
		private readonly host: {
			clock: Clock;
			logChange: LogChange;
			newId(): string;
		},
	) {}

	/** Whether a change on this module may have left, and is not yet read back. */
	isInFlight(channel: Channel): boolean {
		return [...this.committed].some(
			({ station }) => station.channel === channel,
		);
	}

	/** `run` is the batch run that asks; without one, the user does. Never rejects. */
	async make(
		station: Station,
		target: PinnedTarget,
		change: Change,
		run?: Cancellation,
	): Promise<ChangeRecord> {
		const { clock, newId } = this.host;
		const identity = { id: newId(), change, target, at: clock.wallTime() };
		const startedAt = clock.now();
		const record = (ending: Ending) => ({
			...identity,
			...ending,
			durationMs: Math.round(clock.now() - startedAt),
		});
		const conclude = (ending: Ending) => {
			const final = record(ending);
			void this.store(final);
			return final;
		};

		const isStop = change.kind === 'stop';
		const control = `${plcKey(target)} ${change.kind === 'write' ? refKey(change.ref) : 'state'}`;
		const refusal =
			validateChange(target, change) ?? this.targets.invalidReason(target);
		if (refusal) return conclude(failed('notSent', refusal));
		// Stop jumps the queue, so a Run still waiting there would undo it.
		if (isStop && !run) station.notify({ type: 'manualStop' });
		const earlier = this.pending.get(control);
		// A Stop gives way only to one that can still do its work.
		if (
			earlier?.change.kind === change.kind &&
			!(isStop && earlier.cancellation.reason)
		)
			return conclude(failed('notSent', { code: 'alreadyPending' }));

		const releasePolls = station.channel.hold(Priority.user);
		const releaseUsers = station.channel.hold(
			isStop ? Priority.stop : Priority.user,
		);
		const { cancellation, close } = openCancelScope(
			station,
			this.targets,
			target,
			change.kind === 'run',
		);
		const lifeMs = 2 * target.timeoutMs;
		const stopExpiry = clock.after(lifeMs, () =>
			cancellation.cancel({ code: 'expired' }),
		);
		const leaveRun = run?.onCancel((reason) => cancellation.cancel(reason));
		const pendingChange = {
			station,
			target,
			change,
			cancellation,
			expiresAt: startedAt + lifeMs,
			record,
			onSent: releaseUsers,
		};

		this.pending.set(control, pendingChange);
		const ending = await this.carryOut(pendingChange);
		if (this.pending.get(control) === pendingChange)
			this.pending.delete(control);
		this.committed.delete(pendingChange);
		for (const cleanUp of [
			stopExpiry,
			close,
			leaveRun,
			releaseUsers,
			releasePolls,
		])
			cleanUp?.();
		return conclude(ending);
	}

	private async carryOut(pendingChange: PendingChange): Promise<Ending> {
		const { station, target, change, cancellation } = pendingChange;
		const { clock } = this.host;
		const priority = change.kind === 'stop' ? Priority.stop : Priority.user;

		const first = await cancellation.race(
			readCurrent(station, target, change, { priority, cancellation }),
		);
		if (!first) return failed('notSent', cancellation.reason);
		const before = first.reading.ok ? first.reading.value : null;
		// An error digit still proves the link, which is all that Stop needs.
		if (
			!first.reading.ok &&
			!(change.kind === 'stop' && first.reading.error.code === 'plcError')
		) {
			return failed('notSent', first.reading.error);
		}
		if (change.kind === 'run' && before === 1) {
			station.notify(first.news);
			return failed('notSent', { code: 'alreadyRunning' }, before);
		}

		const stored = this.store(
			pendingChange.record(failed('unknown', null, before)),
		);
		if (change.kind !== 'stop') await this.awaitBriefly(stored);

		const command =
			change.kind === 'write'
				? writeValue(change.ref, change.raw)
				: setRunning(change.kind === 'run');
		// A timer can fire late, so the clock itself has the last word on expiry.
		const beforeSend = (): Failure | null =>
			clock.now() > pendingChange.expiresAt ? { code: 'expired' } : null;
		this.committed.add(pendingChange);
		const reply = await station.attempt(target, command, {
			priority,
			cancellation,
			beforeSend,
		});
		pendingChange.onSent();
		if (!reply.ok && !reply.sent) return failed('notSent', reply.error, before);
		if (!reply.ok && reply.error.code === 'plcError')
			return failed('refused', reply.error, before);

		const readBack = await this.readBack(pendingChange);
		const after = readBack.ok ? readBack.value : null;
		if (!reply.ok) return { ...failed('unknown', reply.error, before), after };
		if (!readBack.ok) return failed('accepted', readBack.error, before);
		const isConfirmed = after === wantedValue(change);
		return {
			outcome: isConfirmed ? 'confirmed' : 'accepted',
			ok: isConfirmed || change.kind === 'write',
			before,
			after,
			failure: null,
		};
	}

	private async store(record: ChangeRecord): Promise<void> {
		try {
			await this.host.logChange(record);
		} catch {
			// The journal reports its own failures, and they block nothing.
		}
	}

	private async awaitBriefly(stored: Promise<unknown>): Promise<void> {
		const done = new Cancellation();
		void stored.then(() => done.cancel({ code: 'cancelled' }));
		await sleep(this.host.clock, LOG_WAIT_MS, done);
	}

	private async readBack({ station, target, change }: PendingChange) {
		if (change.kind !== 'write') await sleep(this.host.clock, STATE_SETTLES_MS);
		const beforeSend = () => this.targets.networkChangeSince(target);
		const { reading, news } = await readCurrent(station, target, change, {
			priority: Priority.user,
			beforeSend,
		});
		station.notify(news);
		return reading;
	}
}
