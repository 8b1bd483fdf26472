import { faultsOf, readDetail, type PlcStatus, type Result } from '@plc/fatek';
import type { Cancellation } from '../cancellation';
import type { Failure } from '../failure';
import { Poller } from '../polling/poller';
import type { PollSource } from '../polling/poll-source';
import type { Station } from '../station';
import type { Target } from '../targets';
import { Priority } from '../wire/queue';
import type { RequestOptions } from '../wire/request';

const STATUS_POLL_MS = 1000;
/** Two silences show that a PLC ignores command 53, and the third try says so. */
const DETAIL_TRIES = 3;

/** Aborts a batch run when its PLC stops, gets a new fault, or turns out to be another. */
export class PlcMonitor {
	/** Set while the run's own Stop step is under way. */
	expectsStop = false;
	readonly close: () => void;
	private status: PlcStatus | null = null;
	/** From command 53. Null if the PLC gives none, and undefined until asked. */
	private description: string | null | undefined;
	private describedSocket: number | null = null;

	constructor(
		private readonly station: Station,
		private readonly target: Target,
		private readonly cancellation: Cancellation,
	) {
		station.timeouts.allowOneMoreTry(readDetail.code);
		this.close = station.events.add(
			(event) => event.type === 'status' && this.onStatus(event.status),
		);
	}

	get isRunning(): boolean {
		return this.status?.running ?? false;
	}

	/** Why the run may not make a change now, if so. */
	async check(): Promise<Failure | null> {
		const { cancellation } = this;
		const failure = await cancellation.race(
			this.station.runUserCommand(() =>
				this.read({ priority: Priority.user, cancellation }),
			),
		);
		return cancellation.reason ?? failure;
	}

	/** Polls the status until `wait` ends. An outage does not end it. */
	during<T>(wait: Promise<T>): Promise<T> {
		return this.poll(
			(_station, _target, options) => this.read(options),
			STATUS_POLL_MS,
			wait,
		);
	}

	/** Calls `refresh` every period until `wait` ends. */
	poll<T>(
		refresh: PollSource['refresh'],
		periodMs: number,
		wait: Promise<T>,
	): Promise<T> {
		const poller = new Poller(
			this.station,
			this.target,
			{ keys: [], refresh },
			periodMs,
		);
		if (!this.cancellation.reason) poller.resume();
		return wait.finally(() => poller.close());
	}

	private onStatus(status: PlcStatus): void {
		const old = this.status;
		this.status = status;
		if (!old) return;
		if (faultsOf(status).some((fault) => !old[fault]))
			this.cancellation.cancel({ code: 'plcFault' });
		if (old.running && !status.running && !this.expectsStop)
			this.cancellation.cancel({ code: 'plcStopped' });
	}

	private async read(options: RequestOptions): Promise<Failure | null> {
		const status = await this.station.readStatus(this.target, options);
		if (!status.ok) return status.error;
		// Only a new socket can lead to another PLC.
		const isSamePlc =
			status.socket !== null && status.socket === this.describedSocket;
		return isSamePlc || this.description === null
			? null
			: this.compareDescription(options);
	}

	private async compareDescription(
		options: RequestOptions,
	): Promise<Failure | null> {
		const { station, target } = this;
		const isInconclusive = (reply: Result<unknown, Failure>) =>
			!reply.ok && !['plcError', 'unsupported'].includes(reply.error.code);
		let detail = await station.readDetail(target, options);
		for (let tries = 1; tries < DETAIL_TRIES && isInconclusive(detail); tries++)
			detail = await station.readDetail(target, options);
		if (options.cancellation?.reason) return options.cancellation.reason;
		// A lost reply must not pass for a PLC without command 53, whose replacement cannot be seen.
		if (!detail.ok && isInconclusive(detail)) return detail.error;

		const description = detail.ok ? detail.value.description : null;
		if (this.description === undefined) this.description = description;
		if (description !== this.description)
			this.cancellation.cancel({ code: 'plcReplaced' });
		this.describedSocket = detail.socket;
		return null;
	}
}
