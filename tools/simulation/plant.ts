import type { Clock, Dial } from '@plc/link';
import { StandInNetwork } from '@plc/stand-in';
import type { Dice } from './dice';
import { LATENCY_MS, Site, type SitePlan } from './site';
import type { Tally } from './tally';

export const PORT = 500;
export const HOSTS = ['10.0.0.1', '10.0.0.2', '10.0.0.3'];

const PLANS: SitePlan[] = [
	{ baud: 115_200, handsOverLateReplies: true, refusesLoopBack: false },
	{ baud: 9600, handsOverLateReplies: true, refusesLoopBack: false },
	{ baud: 115_200, handsOverLateReplies: false, refusesLoopBack: true },
];

/** Hears a frame leave, and may ask to hear what comes back before the next one. */
export type Wiretap = (
	site: Site,
	socket: number,
	frame: string,
) => ((chunk: string) => void) | null;

/** The modules, the network between them and the phone, and its outages. */
export class Plant {
	readonly network: StandInNetwork;
	readonly sites: Site[];
	private readonly refusing = new Set<Site>();

	constructor(
		private readonly clock: Clock,
		private readonly dice: Dice,
		private readonly tally: Tally,
		everySite: Partial<SitePlan>,
	) {
		this.network = new StandInNetwork(clock, LATENCY_MS);
		this.sites = PLANS.map(
			(plan) => new Site(clock, dice, tally, { ...plan, ...everySite }),
		);
		this.place();
	}

	siteAt(host: string): Site {
		return this.sites[HOSTS.indexOf(host)] as Site;
	}

	/** The phone joins another network, where each address is another module. */
	roam(): void {
		this.sites.push(...this.sites.splice(0, 1));
		this.place();
	}

	upset(): void {
		const site = this.dice.pick(this.sites);
		const { module } = site;
		const forAWhile = (set: (isOn: boolean) => void) => {
			set(true);
			this.clock.after(this.dice.below(6000), () => set(false));
		};
		const [name, upset] = this.dice.pick(
			Object.entries({
				halfOpen: () => module.forgetSockets(),
				idleReset: () => module.dropSockets(),
				silence: () => forAWhile((isOn) => (module.silent = isOn)),
				refusal: () =>
					forAWhile((isOn) => {
						this.refusing[isOn ? 'add' : 'delete'](site);
						this.place();
					}),
			}),
		);
		this.tally.noteFault(name);
		upset();
	}

	tappedDial(wiretap: Wiretap): Dial {
		return (endpoint, timeoutMs, events) => {
			const site = this.siteAt(endpoint.host);
			let number = 0;
			let onData: ReturnType<Wiretap> = null;
			let isHeld = true;
			const release = () => {
				if (isHeld) site.dialled--;
				isHeld = false;
			};
			if (++site.dialled > 1) this.tally.noteBreach('secondSocket');
			const socket = this.network.dial(endpoint, timeoutMs, {
				onOpen() {
					number = site.module.socketsOpened;
					events.onOpen();
				},
				onData(chunk) {
					onData?.(chunk);
					events.onData(chunk);
				},
				onEnd(failure) {
					release();
					events.onEnd(failure);
				},
			});
			return {
				write(frame) {
					socket.write(frame);
					site.noteLeaving(number, frame.slice(3, 5));
					onData = wiretap(site, number, frame);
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
			const site = this.siteAt(host);
			this.network.place(
				{ host, port: PORT },
				this.refusing.has(site) ? 'connectionRefused' : site.module,
				{ acceptMs: this.dice.pick([0, 5, 300]) },
			);
		}
	}
}
