import type { StationAddress } from '@plc/fatek';
import type { Clock, Dial } from '@plc/link';
import { StandInNetwork } from '@plc/stand-in';
import type { Counters } from './counters';
import { Exchange } from './exchange';
import { FaultyModule, type PlcPlace } from './faulty-module';
import type { Random } from './random';

export const PORT = 500;
export const HOSTS = ['10.0.0.1', '10.0.0.2', '10.0.0.3'];
export const LATENCY_MS = 2;

const HOLD_RATE = 0.01;
/** TCP doubles its wait at each retransmission. */
const HOLDS_MS = [200, 600, 1400, 3000, 6200, 12_600];
const LONGEST_OUTAGE_MS = 6000;

/** What the link does on its sockets, as it happens. */
export type SocketObserver = {
	onSent(module: FaultyModule, exchange: Exchange): void;
	/** The first frame to fit an exchange has come. */
	onReply(host: string, exchange: Exchange): void;
	onClosed(module: FaultyModule, socket: number): void;
};

/** The modules, the network between them and the phone, and all that goes wrong there. */
export class Plant {
	readonly network: StandInNetwork;
	readonly modules: FaultyModule[];
	private readonly refusing = new Set<FaultyModule>();
	private readonly dialled = new Set<FaultyModule>();

	constructor(
		private readonly clock: Clock,
		private readonly random: Random,
		private readonly counters: Counters,
	) {
		this.network = new StandInNetwork(clock, LATENCY_MS);
		this.network.chooseHoldMs = () => {
			if (!random.chance(HOLD_RATE)) return 0;
			counters.countFault('heldFrame');
			return random.pick(HOLDS_MS);
		};
		this.modules = HOSTS.map(() => new FaultyModule(clock, random, counters));
		this.place();
	}

	moduleAt(host: string): FaultyModule {
		return this.modules[HOSTS.indexOf(host)] as FaultyModule;
	}

	placeOf({ host, station }: StationAddress): PlcPlace {
		return { module: this.moduleAt(host), station };
	}

	/** The phone joins another network, where each address is another module. */
	roam(): void {
		this.modules.push(...this.modules.splice(0, 1));
		for (const { otherReplies } of this.modules) otherReplies.forgetShapes();
		this.place();
	}

	/** An outage, a second client, or a PLC that someone else stops, faults or replaces. With `place`, one of the last three. */
	disturb(place?: PlcPlace): void {
		const { random } = this;
		const faulty = place?.module ?? random.pick(this.modules);
		const { module } = faulty;
		const plc = faulty.plcAt(place?.station ?? 0) ?? random.pick(faulty.plcs);
		const forAWhile = (set: (isOn: boolean) => unknown) => {
			const apply = (isOn: boolean) => {
				set(isOn);
				plc.logState();
			};
			apply(true);
			this.clock.after(random.below(LONGEST_OUTAGE_MS), () => apply(false));
		};
		const silence = () => forAWhile((isOn) => (module.silent = isOn));
		const [name, disturb] = random.pick(
			Object.entries({
				halfOpen: () => module.forgetSockets(),
				idleReset: () => module.dropSockets(),
				silence,
				refusal: () =>
					forAWhile((isOn) => {
						this.refusing[isOn ? 'add' : 'delete'](faulty);
						this.place();
					}),
				secondClient: () => faulty.changeHmi(),
				plcStop: () => forAWhile((isOn) => (plc.running = !isOn)),
				plcFault: () => forAWhile((isOn) => (plc.flags.watchdogError = isOn)),
				plcReplaced: () => {
					module.forgetSockets();
					plc.model.osVersion = (plc.model.osVersion + 1) % 256;
					silence();
				},
			}).filter(([each]) => !place || each.startsWith('plc')),
		);
		this.counters.countFault(name);
		disturb();
	}

	setSilent(isSilent: boolean): void {
		for (const { module } of this.modules) module.silent = isSilent;
	}

	endFaults(): void {
		this.network.chooseHoldMs = null;
		for (const module of this.modules) module.endFaults();
	}

	/** The network's dial, with every frame logged and the socket rules checked. */
	observedDial(observer: SocketObserver): Dial {
		return (endpoint, timeoutMs, events) => {
			const faulty = this.moduleAt(endpoint.host);
			let number = 0;
			let last: Exchange | null = null;
			let isAnswered = true;
			let isOpen = true;
			const release = () => {
				if (!isOpen) return;
				isOpen = false;
				if (last) faulty.otherReplies.learnFrom(last, this.clock.now());
				this.dialled.delete(faulty);
				observer.onClosed(faulty, number);
			};
			if (this.dialled.has(faulty))
				faulty.countViolation('secondSocket', 'dialled');
			this.dialled.add(faulty);
			const socket = this.network.dial(endpoint, timeoutMs, {
				onOpen() {
					number = faulty.module.socketsOpened;
					events.onOpen();
				},
				onData(chunk) {
					if (last) last.received += chunk;
					if (last && !isAnswered && last.fittingFrames.length > 0) {
						isAnswered = true;
						observer.onReply(endpoint.host, last);
					}
					events.onData(chunk);
				},
				onEnd(failure) {
					release();
					events.onEnd(failure);
				},
			});
			return {
				write: (frame) => {
					const exchange = new Exchange(number, frame, this.clock.now(), last);
					socket.write(frame);
					faulty.logSent(exchange);
					if (!isAnswered) faulty.countViolation('secondRequest', 'written');
					if (last) faulty.otherReplies.learnFrom(last, this.clock.now());
					last = exchange;
					isAnswered = false;
					observer.onSent(faulty, exchange);
				},
				close() {
					release();
					socket.close();
				},
			};
		};
	}

	private place(): void {
		for (const host of HOSTS) {
			const faulty = this.moduleAt(host);
			this.network.place(
				{ host, port: PORT },
				this.refusing.has(faulty) ? 'connectionRefused' : faulty.module,
				{ acceptMs: this.random.pick([0, 5, 300]) },
			);
		}
	}
}
