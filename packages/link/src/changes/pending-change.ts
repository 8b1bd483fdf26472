import { setRunning, succeed, writeValue, type Result } from '@plc/fatek';
import { Cancellation, sleep } from '../cancellation';
import type { Failure } from '../failure';
import type { Clock } from '../ports';
import { checkLine } from '../reading/line-check';
import { readValues } from '../reading/read-values';
import type { Station } from '../station';
import type { PinnedTarget, Targets } from '../targets';
import { isAnswered } from '../wire/exchange';
import { Priority } from '../wire/queue';
import type { RequestOptions } from '../wire/request';
import { openCancelScope } from './cancel-scope';
import {
	wantedValue,
	type Change,
	type ChangeOptions,
	type ChangeRecord,
	type LogChange,
	type Outcome,
} from './change';

const LOG_WAIT_MS = 200;
const STATE_SETTLES_MS = 500;

export type ChangeHost = {
	clock: Clock;
	logChange: LogChange;
	newId(): string;
};

/** One change, from its confirmation to its outcome: read, send once, read back. */
export class PendingChange {
	mayHaveLeft = false;
	private cancellation = new Cancellation();
	private readonly identity: Pick<
		ChangeRecord,
		'id' | 'at' | 'change' | 'target'
	>;
	private readonly startedAt: number;
	private readonly expiresAt: number;
	private readonly priority: Priority;
	private before: number | null = null;
	private after: number | null = null;

	constructor(
		private readonly host: ChangeHost,
		private readonly targets: Targets,
		readonly station: Station,
		private readonly target: PinnedTarget,
		readonly change: Change,
		private readonly options: ChangeOptions,
	) {
		this.identity = {
			id: host.newId(),
			at: host.clock.wallTime(),
			change,
			target,
		};
		this.startedAt = host.clock.now();
		this.expiresAt = this.startedAt + station.timeouts.forChange();
		this.priority = change.kind === 'stop' ? Priority.stop : Priority.user;
	}

	get isCancelled(): boolean {
		return this.cancellation.reason !== null;
	}

	refuse(failure: Failure): ChangeRecord {
		const record = this.record('notSent', failure);
		void this.log(record);
		return record;
	}

	async run(): Promise<ChangeRecord> {
		const { station, change, options } = this;
		const scope = openCancelScope(
			station,
			this.targets,
			this.target,
			change.kind === 'run',
		);
		this.cancellation = scope.cancellation;
		const cancel = (reason: Failure) => scope.cancellation.cancel(reason);
		const survivesItsSheet = change.kind === 'stop' && !options.isBatchStep;
		const releaseQueue = station.channel.hold(this.priority);
		const cleanUps = [
			scope.close,
			releaseQueue,
			this.host.clock.after(this.expiresAt - this.startedAt, () =>
				cancel({ code: 'expired' }),
			),
			// Another PLC may come back at this address.
			station.events.add(
				(event) => event.type === 'offline' && cancel(event.failure),
			),
			survivesItsSheet ? undefined : options.cancellation?.onCancel(cancel),
		];
		let record: ChangeRecord;
		try {
			record = (await this.prepare()) ?? (await this.send(releaseQueue));
		} catch (error) {
			station.onError(error);
			record = this.record(this.mayHaveLeft ? 'unknown' : 'notSent', {
				code: 'internalError',
			});
		} finally {
			for (const cleanUp of cleanUps) cleanUp?.();
		}
		// The user is asked again, so this command has not ended yet.
		if (record.failure?.code !== 'valueChanged') void this.log(record);
		return record;
	}

	/** Reads the old value and logs the intent. Gives a record if nothing may be sent. */
	private async prepare(): Promise<ChangeRecord | null> {
		const { change, cancellation, priority } = this;
		const current = await cancellation.race(
			this.readCurrent({ priority, cancellation }),
		);
		if (!current) return this.record('notSent', cancellation.reason);
		// An error digit still shows that the link works, which is all that Stop needs.
		if (!current.ok && !(change.kind === 'stop' && isAnswered(current)))
			return this.record('notSent', current.error);
		this.before = current.ok ? current.value : null;
		if (change.kind === 'run' && this.before === 1)
			return this.record('notSent', { code: 'alreadyRunning' });
		const { expected = this.before } = this.options;
		if (change.kind === 'write' && expected !== this.before)
			return this.record('notSent', { code: 'valueChanged' });

		const logged = new Cancellation();
		void this.log(this.record('unknown', null)).then(() =>
			logged.cancel({ code: 'cancelled' }),
		);
		if (change.kind !== 'stop')
			await sleep(this.host.clock, LOG_WAIT_MS, logged);
		return null;
	}

	private async send(releaseQueue: () => void): Promise<ChangeRecord> {
		const { station, target, change, cancellation, priority } = this;
		const { clock } = this.host;
		const command =
			change.kind === 'write'
				? writeValue(change.ref, change.raw)
				: setRunning(change.kind === 'run');
		this.mayHaveLeft = true;
		const reply = await station.attempt(target, command, {
			priority,
			cancellation,
			isChange: true,
			// A timer can fire late, so the clock itself decides.
			beforeSend: () =>
				clock.now() > this.expiresAt ? { code: 'expired' } : null,
		});
		releaseQueue();
		if (!reply.ok && !reply.sent) return this.record('notSent', reply.error);

		const options = {
			priority: Priority.user,
			beforeSend: () => this.targets.networkChangeSince(target),
		};
		const isRefusal = !reply.ok && isAnswered(reply);
		if (isRefusal) {
			// It may be another client's refusal, with the true answer behind it. Refusals are rare, so each gets a nonce.
			const check = await checkLine(station, target, options, true);
			if (check.ok && check.value(command, reply))
				return this.record('refused', reply.error);
		}

		if (change.kind === 'write')
			station.events.emit({ type: 'written', ref: change.ref });
		else await sleep(clock, STATE_SETTLES_MS);
		const readBack = await this.readCurrent(options);
		this.after = readBack.ok ? readBack.value : null;
		if (!reply.ok)
			return this.record(
				'unknown',
				isRefusal ? { code: 'outOfStep' } : reply.error,
			);
		if (this.after === wantedValue(change))
			return this.record('confirmed', null, true);
		if (station.channel.foreign.resemble(target.station, command))
			return this.record('unknown', { code: 'outOfStep' });
		return readBack.ok
			? this.record('accepted', null, change.kind === 'write')
			: this.record('accepted', readBack.error);
	}

	/** The raw value that the change is about. 1 is RUN and 0 is STOP. */
	private async readCurrent(
		options: RequestOptions,
	): Promise<Result<number, Failure>> {
		const { station, target, change } = this;
		if (change.kind === 'write') {
			const values = await readValues(station, target, [change.ref], options);
			return values.ok ? succeed(values.value[0] as number) : values;
		}
		const status = await station.readStatus(target, options);
		return status.ok ? succeed(Number(status.value.running)) : status;
	}

	private record(
		outcome: Outcome,
		failure: Failure | null,
		ok = false,
	): ChangeRecord {
		const { before, after } = this;
		const durationMs = Math.round(this.host.clock.now() - this.startedAt);
		return {
			...this.identity,
			outcome,
			ok,
			before,
			after,
			failure,
			durationMs,
		};
	}

	private async log(record: ChangeRecord): Promise<void> {
		try {
			await this.host.logChange(record);
		} catch {
			// The log reports its own failures, and they block nothing.
		}
	}
}
