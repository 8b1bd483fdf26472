import { readStatus, succeed, type Result } from '@plc/fatek';
import type { Cancellation } from './cancellation';
import type { Change, ChangeRecord, Journal } from './changes/change';
import { Changer } from './changes/changer';
import { openMandate, type Mandate } from './changes/mandate';
import type { Failure, TargetLapse } from './failure';
import { Feed, type FeedOptions } from './polling/feed';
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
	type FixedTarget,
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
	journal: Journal;
	/** `key` is the PLC's `plcKey`. */
	onStatus(key: string, status: StationStatus): void;
	onReachability: StationHost['onReachability'];
};

/** Everything that the app says to PLCs goes through the one Link. */
export class Link {
	private readonly targets = new Targets();
	private readonly channels = new Map<string, Channel>();
	private readonly stations = new Map<string, Station>();
	private readonly changer: Changer;
	private isForeground = true;
	private hasRun = false;

	constructor(readonly options: LinkOptions) {
		this.changer = new Changer(this.targets, options);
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
			if (!this.changer.isInFlight(channel)) channel.closeSocket(reason);
			channel.restWhenIdle();
		}
	}

	/** For a sheet or run that is opening. A null id means the active profile. */
	fixTarget(profileId: string | null): FixedTarget | null {
		const target = this.targets.fix(profileId);
		if (target) this.station(target).probe(target);
		return target;
	}

	lapse(target: FixedTarget): TargetLapse | null {
		return this.targets.lapse(target);
	}

	/** The one way to change a PLC. `run` is set when a batch run asks. */
	change(
		target: FixedTarget,
		change: Change,
		run?: Cancellation,
	): Promise<ChangeRecord> {
		return this.changer.make(this.station(target), target, change, run);
	}

	/** Cancelled by whatever must abort a batch run on this target. One run at a time. */
	mandateRun(target: FixedTarget): Mandate {
		const mandate = openMandate(
			this.station(target),
			this.targets,
			target,
			true,
		);
		if (this.hasRun) {
			mandate.cancellation.cancel({ code: 'alreadyPending' });
			return mandate;
		}
		this.hasRun = true;
		return {
			...mandate,
			close: () => {
				this.hasRun = false;
				mandate.close();
			},
		};
	}

	feed<T>(target: Target, options: FeedOptions<T>): Feed<T> {
		return new Feed(this.station(target), target, this.options.clock, options);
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
				veto: () => (this.isForeground ? null : { code: 'background' }),
			},
		);
		if (station.halted) station.channel.restWhenIdle();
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
		this.notifyAll({ type: 'doubt' });
		for (const station of this.stations.values()) station.tryNow();
	}
}
