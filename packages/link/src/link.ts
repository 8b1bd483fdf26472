import {
	fail,
	moduleKey,
	plcKey,
	readStatus,
	succeed,
	type Endpoint,
	type RegisterRef,
	type Result,
	type StationAddress,
} from '@plc/fatek';
import { PlcMonitor } from './batch/plc-monitor';
import { Cancellation } from './cancellation';
import { openCancelScope, type CancelScope } from './changes/cancel-scope';
import type { Change, ChangeOptions, ChangeRecord } from './changes/change';
import { ChangeExecutor } from './changes/change-executor';
import type { ChangeHost } from './changes/pending-change';
import type { Failure, InvalidTarget } from './failure';
import { Listeners } from './listeners';
import type { PollSource } from './polling/poll-source';
import { Poller } from './polling/poller';
import { readValues } from './reading/read-values';
import type { ReadingsView, TimedStatus } from './reading/readings';
import { Station, withRoundTrip, type StationHost } from './station';
import type { StationEvent, StationStatus } from './station-state';
import {
	Targets,
	type PinnedTarget,
	type Target,
	type TargetProfile,
} from './targets';
import { Channel, type ChannelHost } from './wire/channel';
import { Priority } from './wire/queue';
import type { Traffic } from './wire/traffic';

const TEST_MS = 3000;

export type LinkOptions = ChannelHost &
	ChangeHost & {
		/** `key` is the PLC's `plcKey`. */
		onStatus(key: string, status: StationStatus): void;
		onReachability: StationHost['onReachability'];
	};

/** The client. Everything that the app says to PLCs goes through the one Link. */
export class Link {
	private readonly targets = new Targets();
	private readonly channels = new Map<string, Channel>();
	private readonly stations = new Map<string, Station>();
	private readonly changeExecutor: ChangeExecutor;
	private readonly targetListeners: Listeners;
	private isForeground = true;
	private hasRun = false;

	constructor(readonly options: LinkOptions) {
		this.changeExecutor = new ChangeExecutor(this.targets, options);
		this.targetListeners = new Listeners(options.onError);
	}

	setProfiles(profiles: readonly TargetProfile[]): void {
		this.targets.setProfiles(profiles);
		this.emitToAll({ type: 'targetsChanged' });
		// A socket to an address that no profile has any more would only take up a slot.
		const inUse = new Set(profiles.map(moduleKey));
		for (const [key, channel] of this.channels)
			if (!inUse.has(key)) channel.closeWhenIdle();
		this.targetListeners.emit();
	}

	/** The phone's own address changed: sockets are dead, and addresses may mean other PLCs. */
	noteNetworkChange(): void {
		this.targets.noteNetworkChange();
		this.emitToAll({ type: 'halt', reason: { code: 'networkChanged' } });
		for (const channel of this.channels.values())
			channel.closeSocket({ code: 'networkChanged' });
		this.readAfresh();
		this.targetListeners.emit();
	}

	setForeground(isForeground: boolean): void {
		if (isForeground === this.isForeground) return;
		this.isForeground = isForeground;
		if (isForeground) return this.readAfresh();

		const reason: Failure = { code: 'background' };
		this.emitToAll({ type: 'halt', reason });
		for (const channel of this.channels.values()) {
			if (!this.changeExecutor.isInFlight(channel)) channel.closeSocket(reason);
			channel.closeWhenIdle();
		}
	}

	/** For a sheet or run that is opening. A null id means the active profile. */
	pinTarget(profileId: string | null): PinnedTarget | null {
		const target = this.targets.pin(profileId);
		if (target) this.station(target).probe(target);
		return target;
	}

	invalidReason(target: PinnedTarget): InvalidTarget | null {
		return this.targets.invalidReason(target);
	}

	/** Calls back whenever an `invalidReason` may have changed. */
	readonly subscribeToTargets = (listener: () => void) =>
		this.targetListeners.add(listener);

	/** The one way to change a PLC. Never rejects. */
	change(
		target: PinnedTarget,
		change: Change,
		options: ChangeOptions = {},
	): Promise<ChangeRecord> {
		return this.changeExecutor.execute(
			this.station(target),
			target,
			change,
			options,
		);
	}

	/** Cancelled by whatever must abort a batch run on this target. One run at a time. */
	openRunScope(target: PinnedTarget): CancelScope & { monitor: PlcMonitor } {
		const station = this.station(target);
		const { cancellation, close } = openCancelScope(
			station,
			this.targets,
			target,
			true,
		);
		const monitor = new PlcMonitor(station, target, cancellation);
		const isOnlyRun = !this.hasRun;
		if (!isOnlyRun) cancellation.cancel({ code: 'alreadyPending' });
		this.hasRun = true;
		return {
			cancellation,
			monitor,
			close: () => {
				if (isOnlyRun) this.hasRun = false;
				monitor.close();
				close();
			},
		};
	}

	/**
	 * A user's read: ahead of polls, and the end of a Disconnect. Gives the values in
	 * the order of `refs`, or the first failure. Each result also reaches the readings.
	 */
	async read(
		target: Target,
		refs: readonly RegisterRef[],
		caller?: Cancellation,
	): Promise<Result<number[], Failure>> {
		const refusal = caller?.reason ?? this.backgroundReason();
		if (refusal) return fail(refusal);
		const station = this.station(target);
		const cancellation = new Cancellation();
		const cleanUps = [
			station.events.add(
				(event) => event.type === 'halt' && cancellation.cancel(event.reason),
			),
			caller?.onCancel((reason) => cancellation.cancel(reason)),
		];
		try {
			const values = await station.runUserCommand(() => {
				if (station.status.disconnected) station.connect();
				return readValues(station, target, refs, {
					priority: Priority.user,
					cancellation,
				});
			});
			return cancellation.reason ? fail(cancellation.reason) : values;
		} finally {
			for (const cleanUp of cleanUps) cleanUp?.();
		}
	}

	poll(target: Target, source: PollSource, periodMs: number | null): Poller {
		return new Poller(this.station(target), target, source, periodMs);
	}

	readings(address: StationAddress): ReadingsView {
		return this.station(address).readings;
	}

	/** Wall time. */
	lastReplyAt(address: StationAddress): number | null {
		return this.station(address).lastReplyAt;
	}

	/** One status request, three seconds in all. It leaves a Disconnect in place. */
	async test(target: Target): Promise<Result<TimedStatus, Failure>> {
		const station = this.station(target);
		const reply = withRoundTrip(
			await station.readOnce({ ...target, timeoutMs: TEST_MS }, readStatus, {
				priority: Priority.user,
				withinMs: TEST_MS,
				beforeSend: () => this.backgroundReason(),
			}),
		);
		if (station.halted) station.channel.closeWhenIdle();
		return reply.ok ? succeed(reply.value) : reply;
	}

	connect(address: StationAddress): void {
		this.station(address).connect();
	}

	disconnect(address: StationAddress): void {
		this.station(address).disconnect();
	}

	traffic(endpoint: Endpoint): Pick<Traffic, 'report' | 'subscribe'> {
		return this.channel(endpoint).traffic;
	}

	/** For discovery, which must share a module's one socket. */
	channel(endpoint: Endpoint): Channel {
		const key = moduleKey(endpoint);
		const channel =
			this.channels.get(key) ?? new Channel(this.options, endpoint);
		this.channels.set(key, channel);
		return channel;
	}

	private station(address: StationAddress): Station {
		const key = plcKey(address);
		const { clock, random, onStatus, onReachability, onError } = this.options;
		const station =
			this.stations.get(key) ??
			new Station(this.channel(address), {
				clock,
				random,
				onReachability,
				onError,
				isForeground: () => this.isForeground,
				onStatus: (status) => onStatus(key, status),
			});
		this.stations.set(key, station);
		return station;
	}

	private backgroundReason(): Failure | null {
		return this.isForeground ? null : { code: 'background' };
	}

	private emitToAll(event: StationEvent): void {
		for (const station of this.stations.values()) station.events.emit(event);
	}

	private readAfresh(): void {
		for (const station of this.stations.values()) {
			station.readings.markStale();
			station.tryNow();
		}
	}
}
