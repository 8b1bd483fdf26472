import {
	makeRef,
	plcKey,
	type RegisterRef,
	type StationAddress,
} from '@plc/fatek';
import {
	StandInModule,
	StandInNetwork,
	StandInPlc,
	type ModuleOptions,
} from '@plc/stand-in';
import { VirtualClock } from '@plc/stand-in/testing';
import {
	IDLE_STATION,
	Link,
	type Change,
	type ChangeOptions,
	type ChangeRecord,
	type Failure,
	type PinnedTarget,
	type LinkOptions,
	type PollSource,
	type StationStatus,
	type Target,
	type TargetProfile,
} from '../src';

/** A new profile's defaults. */
export const PRESS: TargetProfile = {
	id: 'press',
	name: 'Press',
	host: '192.168.2.3',
	port: 500,
	station: 1,
	timeoutMs: 2000,
	retries: 1,
	readOnly: false,
	isActive: true,
};

/** A second station behind the same module. */
export const OVEN: TargetProfile = {
	...PRESS,
	id: 'oven',
	name: 'Oven',
	station: 2,
	isActive: false,
};

export const D = (address: number) => makeRef('D', address);

export const RUN: Change = { kind: 'run' };
export const STOP: Change = { kind: 'stop' };

export const write = (ref: RegisterRef, raw: number): Change => ({
	kind: 'write',
	ref,
	raw,
});

export type RigOptions = {
	profile?: Partial<TargetProfile>;
	module?: ModuleOptions;
	/** Stands between the link and the network. */
	wrapDial?(dial: LinkOptions['dial']): LinkOptions['dial'];
	logChange?: LinkOptions['logChange'];
};

/** The real link on a virtual clock, wired to one module with two PLCs. */
export class Rig {
	readonly clock = new VirtualClock();
	readonly network = new StandInNetwork(this.clock);
	readonly plc = new StandInPlc(PRESS.station);
	readonly oven = new StandInPlc(OVEN.station);
	readonly module: StandInModule;
	readonly profile: TargetProfile;
	readonly link: Link;
	readonly logged: ChangeRecord[] = [];
	readonly errors: unknown[] = [];
	/** A failure for each going offline, and null for each coming back. */
	readonly reachability: (Failure | null)[] = [];
	private readonly statuses = new Map<string, StationStatus>();

	constructor({ profile, module, wrapDial, logChange }: RigOptions = {}) {
		const { clock, network } = this;
		let serial = 0;
		this.profile = { ...PRESS, ...profile };
		this.module = new StandInModule(clock, [this.plc, this.oven], module);
		network.place(PRESS, this.module);
		this.link = new Link({
			clock,
			dial: wrapDial?.(network.dial) ?? network.dial,
			random: () => (++serial * Math.SQRT2) % 1,
			newId: () => `change-${++serial}`,
			logChange: logChange ?? (async (record) => this.logged.push(record)),
			onError: (error) => this.errors.push(error),
			onStatus: (key, status) => this.statuses.set(key, status),
			onReachability: (_, failure) => this.reachability.push(failure),
		});
		this.link.setProfiles([this.profile, OVEN]);
	}

	status(address: StationAddress = this.profile): StationStatus {
		return this.statuses.get(plcKey(address)) ?? IDLE_STATION;
	}

	/** The codes that reached the module, with every data read as "read". */
	get wire(): string[] {
		return this.module.log.map(({ code }) =>
			['44', '46', '48'].includes(code) ? 'read' : code,
		);
	}

	/** The requests that could change a PLC, as code and data. */
	get changesSent(): string[] {
		return this.module
			.seen('41', '42', '45', '47', '49')
			.map(({ code, data }) => `${code} ${data}`);
	}

	pin(profileId: string | null = null): PinnedTarget {
		const target = this.link.pinTarget(profileId);
		if (!target) throw new Error('No such profile');
		return target;
	}

	change(
		change: Change,
		target = this.pin(),
		options?: ChangeOptions,
	): Promise<ChangeRecord> {
		return this.clock.until(this.link.change(target, change, options));
	}

	/** A paused poller, and every reading that its keys have had. */
	open(
		source: PollSource,
		periodMs: number | null,
		target: Target = this.profile,
	) {
		const poller = this.link.poll(target, source, periodMs);
		const view = this.link.readings(target);
		const reading = (key: string) => view.get(key);
		const readings = () =>
			Object.fromEntries(source.keys.map((key) => [key, reading(key)]));
		const shown: unknown[] = [];
		for (const key of source.keys)
			view.subscribe(key, () => shown.push(reading(key)));
		return { poller, shown, reading, readings };
	}

	poll(source: PollSource, periodMs: number | null, target?: Target) {
		const view = this.open(source, periodMs, target);
		view.poller.resume();
		return view;
	}

	startRead(refs: RegisterRef[], target: Target = this.profile) {
		return this.link.read(target, refs);
	}

	/** A user's read of one value. */
	async read(ref: RegisterRef, target?: Target) {
		const result = await this.clock.until(this.startRead([ref], target));
		return result.ok ? live(result.value[0]) : failedWith(result.error);
	}

	/** Lets `fault` spoil the next data read, whichever command carries it. */
	spoilNextRead(fault: Parameters<StandInModule['queueFault']>[1]): void {
		this.module.chooseFault = ({ code }) => {
			if (code === '4E') return null;
			this.module.chooseFault = null;
			return fault;
		};
	}

	/** Calls back once, as the next request with this code reaches the module. */
	whenSeen(code: string, act: () => void): void {
		this.module.onRequest = (request) => {
			if (request.code !== code) return;
			this.module.onRequest = null;
			act();
		};
	}
}

export const live = <T>(value: T) => ({ state: 'live', value });
export const stale = <T>(value: T) => ({ state: 'stale', value });
export const failedWith = (failure: Failure) => ({ state: 'failed', failure });
export const notSent = (code: string) => ({
	outcome: 'notSent',
	ok: false,
	failure: { code },
});
