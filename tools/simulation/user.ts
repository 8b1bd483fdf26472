import { widthOf } from '@plc/fatek';
import {
	Link,
	plcKey,
	STATUS_KEY,
	statusSource,
	ValueSource,
	type Change,
	type Clock,
	type PollSnapshot,
	type PollSource,
	type Target,
	type TimedStatus,
} from '@plc/link';
import { ChangeJudge } from './change-judge';
import type { Dice } from './dice';
import type { Plant } from './plant';
import { Profiles } from './profiles';
import { REFS } from './site';
import type { Tally } from './tally';

const SCREENS = 3;

type Screen = {
	resume(): void;
	pause(): void;
	close(): void;
	refresh(): Promise<unknown>;
};

/** Works the real link at random, and passes all that it shows to the judges. */
export class User {
	unsettled = 0;
	private readonly link: Link;
	private readonly judge: ChangeJudge;
	private readonly profiles: Profiles;
	private readonly screens: Screen[] = [];
	private readonly disconnected = new Set<string>();
	private isForeground = true;
	private readonly habits: (() => void)[];

	constructor(
		private readonly clock: Clock,
		private readonly dice: Dice,
		private readonly plant: Plant,
		tally: Tally,
	) {
		this.judge = new ChangeJudge(clock, tally, plant.sites);
		this.link = new Link({
			clock,
			dial: plant.tappedDial(this.judge.wiretap),
			random: dice.fraction,
			newId: () => String(dice.fraction()),
			logChange: (record) => {
				this.judge.noteLogged(record);
				return new Promise((stored) =>
					clock.after(dice.pick([1, 1, 20, 500]), () => stored(null)),
				);
			},
			onStatus: (key, { disconnected }) => {
				if (!disconnected) this.disconnected.delete(key);
			},
			onReachability: () => undefined,
		});
		this.profiles = new Profiles(this.link, plant, dice);
		const weighted: [number, () => void][] = [
			[70, () => this.read()],
			[70, () => this.change()],
			[14, () => this.openScreen()],
			[10, () => this.useScreen()],
			[6, () => this.test()],
			[6, () => this.profiles.activate()],
			[6, () => this.profiles.edit()],
			[2, () => this.disconnect()],
			[2, () => this.leaveForAWhile()],
			[1, () => this.profiles.roam()],
			[6, () => plant.upset()],
		];
		this.habits = weighted.flatMap(([weight, habit]) =>
			Array<() => void>(weight).fill(habit),
		);
	}

	act(): void {
		this.dice.pick(this.habits)();
	}

	closeScreens(): void {
		for (const screen of this.screens.splice(0)) screen.close();
	}

	private track<T>(work: Promise<T>, onSettled?: (result: T) => void): void {
		this.unsettled++;
		void work.then((result) => {
			this.unsettled--;
			onSettled?.(result);
		});
	}

	private show(periodMs: number | null): Screen {
		const { dice } = this;
		const target = this.profiles.pick();
		if (dice.chance(0.25)) return this.poller(target, statusSource, periodMs);
		const length = dice.pick([1, 1, 1, 2, 8]);
		return this.poller(
			target,
			new ValueSource(Array.from({ length }, () => dice.pick(REFS))),
			periodMs,
		);
	}

	private poller<T extends number | TimedStatus>(
		target: Target,
		source: PollSource<T>,
		periodMs: number | null,
	): Screen {
		let last: PollSnapshot<T> = { readings: new Map(), readAt: new Map() };
		const onUpdate = (snapshot: PollSnapshot<T>) => {
			for (const [key, reading] of snapshot.readings) {
				const isOld =
					reading === last.readings.get(key) &&
					snapshot.readAt.get(key) === last.readAt.get(key);
				if (reading.state !== 'live' || isOld) continue;
				const { value } = reading;
				this.plant
					.siteAt(target.host)
					.judgeValue(
						target.station,
						key,
						typeof value === 'number' ? value : Number(value.running),
					);
			}
			last = snapshot;
		};
		return this.link.poller(target, { source, periodMs, onUpdate });
	}

	private read(): void {
		const screen = this.show(null);
		this.track(screen.refresh(), () => screen.close());
	}

	private openScreen(): void {
		const screen = this.show(this.dice.pick([null, 500, 1000, 2000]));
		screen.resume();
		if (this.screens.push(screen) > SCREENS) this.screens.shift()?.close();
	}

	private useScreen(): void {
		const screen = this.screens[this.dice.below(SCREENS)];
		const use = this.dice.pick(['pause', 'resume', 'refresh'] as const);
		const work = screen?.[use]();
		if (work) this.track(work);
	}

	private test(): void {
		const profile = this.profiles.pick();
		this.track(this.link.test(profile), (result) => {
			if (result.ok)
				this.plant
					.siteAt(profile.host)
					.judgeValue(
						profile.station,
						STATUS_KEY,
						Number(result.value.running),
					);
		});
	}

	private change(): void {
		const { dice, judge } = this;
		const sheet = this.profiles.pickSheet();
		const key = plcKey(sheet.target);
		const ref = dice.pick(REFS);
		const change: Change = dice.chance(0.7)
			? { kind: 'write', ref, raw: dice.below(2 ** widthOf(ref)) }
			: { kind: dice.pick(['run', 'stop'] as const) };
		if (change.kind === 'stop' && !sheet.isVoid)
			judge.withdraw(
				({ target }, { kind }) => kind === 'run' && plcKey(target) === key,
			);
		const isHalted = !this.isForeground || this.disconnected.has(key);
		judge.noteAsked(sheet, change, isHalted);
		this.track(this.link.change(sheet.target, change), (record) =>
			judge.noteEnded(record),
		);
		// The judge is not told of a second tap, so any frame for it is a breach.
		if (dice.chance(0.1))
			this.track(this.link.change(sheet.target, { ...change }));
	}

	private disconnect(): void {
		const profile = this.profiles.pick();
		const key = plcKey(profile);
		this.judge.withdraw(({ target }) => plcKey(target) === key);
		this.link.disconnect(profile);
		this.disconnected.add(key);
	}

	private leaveForAWhile(): void {
		const setForeground = (isForeground: boolean) =>
			this.link.setForeground((this.isForeground = isForeground));
		this.judge.withdraw(() => true);
		setForeground(false);
		this.clock.after(this.dice.below(3000), () => setForeground(true));
	}
}
