import { readStatus, succeed, type Result } from '@plc/fatek';
import type { Cancellation } from './cancellation';
import type { Change, ChangeRecord, LogChange } from './changes/change';
import { ChangeExecutor } from './changes/change-executor';
import { openCancelScope, type CancelScope } from './changes/cancel-scope';
import type { Failure, InvalidTarget } from './failure';
import { Poller, type PollerOptions } from './polling/poller';
import { withRoundTrip } from './polling/status-source';
import type { Clock, Dial, Endpoint } from './ports';
import {
	Station,
	type StationEvent,
	type StationHost,
	type StationStatus,
	type TimedStatus,
} from './station';
import {
	moduleKey,
	plcKey,
	Targets,
	type PinnedTarget,
	type PlcAddress,
	type Target,
	type TargetProfile,
} from './targets';
import { Channel } from './wire/channel';
import { Priority } from './wire/queue';
import type { TrafficReport } from './wire/traffic';

const TEST_MS = 3000;

export type LinkOptions = {
	dial: Dial;
	clock: Clock;
	/** From 0 up to 1, for loop-back nonces. */
	random(): number;
	newId(): string;
	logChange: LogChange;
	/** `key` is the PLC's `plcKey`. */
	onStatus(key: string, status: StationStatus): void;
	onReachability: StationHost['onReachability'];
};

/** Everything that the app says to PLCs goes through the one Link. */
export class Link {
	private readonly targets = new Targets();
	private readonly channels = new Map<string, Channel>();
	private readonly stations = new Map<string, Station>();
	private readonly changeExecutor: ChangeExecutor;
	private isForeground = true;
	private hasRun = false;

	constructor(readonly options: LinkOptions) {
		this.changeExecutor = new ChangeExecutor(this.targets, options);
	}

	setProfiles(profiles: readonly TargetProfile[]): void {
		this.targets.setProfiles(profiles);
		this.notifyAll({ type: 'targetsChanged' });
	}

	/** The phone's own address changed: sockets are dead, and addresses may mean other PLCs. */
	noteNetworkChange(): void {
		this.targets.noteNetworkChange();
		this.notifyAll({ type: 'halt', reason: { code: 'networkChanged' } });
		for (const channel of this.channels.values())
			channel.closeSocket({ code: 'networkChanged' });
		this.startAfresh();
	}

	setForeground(isForeground: boolean): void {
		if (isForeground === this.isForeground) return;
		this.isForeground = isForeground;
		if (isForeground) return this.startAfresh();

		const reason: Failure = { code: 'background' };
		this.notifyAll({ type: 'halt', reason });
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

	/** The one way to change a PLC. `run` is set when a batch run asks. */
	change(
		target: PinnedTarget,
		change: Change,
		run?: Cancellation,
	): Promise<ChangeRecord> {
		return this.changeExecutor.make(this.station(target), target, change, run);
	}

	/** Cancelled by whatever must abort a batch run on this target. One run at a time. */
	openRunScope(target: PinnedTarget): CancelScope {
		const scope = openCancelScope(
			this.station(target),
			this.targets,
			target,
			true,
		);
		if (this.hasRun) {
			scope.cancellation.cancel({ code: 'alreadyPending' });
			return scope;
		}
		this.hasRun = true;
		return {
			...scope,
			close: () => {
				this.hasRun = false;
				scope.close();
			},
		};
	}

	poller<T>(target: Target, options: PollerOptions<T>): Poller<T> {
		return new Poller(
			this.station(target),
			target,
			this.options.clock,
			options,
		);
	}

	/** One status request, three seconds in all. It leaves a Disconnect in place. */
	async test(target: Target): Promise<Result<TimedStatus, Failure>> {
		const station = this.station(target);
		const reply = await station.readOnce(
			{ ...target, timeoutMs: TEST_MS },
			readStatus,
			{
				priority: Priority.user,
				withinMs: TEST_MS,
				beforeSend: () => (this.isForeground ? null : { code: 'background' }),
			},
		);
		if (station.halted) station.channel.closeWhenIdle();
		return reply.ok ? succeed(withRoundTrip(reply)) : reply;
	}

	connect(address: PlcAddress): void {
		this.station(address).connect();
	}

	disconnect(address: PlcAddress): void {
		this.station(address).disconnect();
	}

	traffic(endpoint: Endpoint): TrafficReport {
		return this.channel(endpoint).traffic.report();
	}

	/** For discovery, which must share a module's one socket. */
	channel(endpoint: Endpoint): Channel {
		const key = moduleKey(endpoint);
		const channel =
			this.channels.get(key) ?? new Channel(this.options, endpoint);
		this.channels.set(key, channel);
		return channel;
	}

	private station(address: PlcAddress): Station {
		const key = plcKey(address);
		const { clock, onStatus, onReachability } = this.options;
		const station =
			this.stations.get(key) ??
			new Station(this.channel(address), {
				clock,
				onReachability,
				isForeground: () => this.isForeground,
				onStatus: (status) => onStatus(key, status),
			});
		this.stations.set(key, station);
		return station;
	}

	private notifyAll(event: StationEvent): void {
		for (const station of this.stations.values()) station.notify(event);
	}

	private startAfresh(): void {
		this.notifyAll({ type: 'markStale' });
		for (const station of this.stations.values()) station.tryNow();
	}
}
