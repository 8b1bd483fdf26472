import { plcKey, refKey } from '@plc/fatek';
import { Cancellation, type Change, type LinkOptions } from '@plc/link';
import type { VirtualClock } from '@plc/stand-in/testing';
import { randomRefs, randomWrite } from './addresses';
import { BatchRuns, ObservedLink } from './batch-runs';
import { ChangeChecker, type Sheet } from './change-checker';
import type { Counters } from './counters';
import type { Plant } from './plant';
import { Profiles } from './profiles';
import type { Random } from './random';
import { LISTENER_ERROR, Screens } from './screens';
import { ValueChecker } from './value-checker';

const HOUR_MS = 3_600_000;

/** Works the real link at random, and passes all that it gives to the checkers. */
export class User {
	unsettled = 0;
	readonly screens: Screens;
	readonly batches: BatchRuns;
	private readonly link: ObservedLink;
	private readonly values: ValueChecker;
	private readonly changes: ChangeChecker;
	private readonly profiles: Profiles;
	private readonly disconnected = new Set<string>();
	private readonly actions: (() => void)[];
	private isForeground = true;

	constructor(
		private readonly clock: VirtualClock,
		private readonly random: Random,
		private readonly plant: Plant,
		private readonly counters: Counters,
	) {
		this.values = new ValueChecker(clock, counters);
		this.changes = new ChangeChecker(
			clock,
			counters,
			this.values,
			() => this.screens,
			plant.modules,
		);
		this.link = new ObservedLink(this.linkOptions());
		this.screens = new Screens(this.link, plant, random, this.values);
		this.profiles = new Profiles(this.link, plant, random);
		this.batches = new BatchRuns(
			this.link,
			clock,
			random,
			this.changes,
			counters,
		);
		const weighted: [number, () => void][] = [
			[140, () => this.read()],
			[140, () => this.change()],
			[28, () => this.screens.openOne(this.profiles.pick())],
			[20, () => this.screens.switchOne()],
			[40, () => this.runBatch()],
			[1, () => this.batches.stop()],
			[12, () => this.test()],
			[5, () => this.profiles.activate()],
			[8, () => this.profiles.edit()],
			[2, () => this.disconnect()],
			[2, () => this.leaveForAWhile()],
			[1, () => this.profiles.roam()],
			[18, () => plant.disturb()],
		];
		this.actions = weighted.flatMap(([weight, action]) =>
			Array<() => void>(weight).fill(action),
		);
	}

	act(): void {
		this.random.pick(this.actions)();
	}

	private linkOptions(): LinkOptions {
		const { clock, random, changes } = this;
		return {
			clock,
			dial: this.plant.observedDial(changes),
			random: random.fraction,
			newId: () => String(random.fraction()),
			logChange: (record) => {
				changes.onLogged(record);
				return new Promise((stored) =>
					clock.after(random.pick([1, 1, 20, 500]), () => stored(null)),
				);
			},
			onStatus: (key, { disconnected }) => {
				if (!disconnected) this.disconnected.delete(key);
			},
			onReachability: (address, failure) => {
				if (failure)
					changes.withdraw(({ target }) => plcKey(target) === plcKey(address));
			},
			onError: (error) => {
				if (error !== LISTENER_ERROR)
					this.counters.countViolation(
						'exception',
						() => `${(error as Error).stack}`,
					);
			},
		};
	}

	private track<T>(work: Promise<T>, onSettled?: (result: T) => void): void {
		this.unsettled++;
		void work.then((result) => {
			this.unsettled--;
			onSettled?.(result);
		});
	}

	private read(): void {
		const target = this.profiles.pick();
		const refs = randomRefs(this.random);
		const since = this.clock.now();
		this.track(this.link.read(target, refs), (result) => {
			if (!result.ok) return;
			refs
				.map(refKey)
				.forEach((key, index) =>
					this.values.checkResult(
						this.plant.placeOf(target),
						key,
						result.value[index] as number,
						since,
						this.screens.shown(target, key),
					),
				);
		});
	}

	private test(): void {
		const target = this.profiles.pick();
		this.track(this.link.test(target), (result) => {
			if (result.ok)
				this.values.checkStatus(
					this.plant.placeOf(target),
					result.value.running,
				);
		});
	}

	private change(): void {
		const { random } = this;
		const sheet = this.profiles.pickSheet();
		if (random.chance(0.15))
			return this.confirm(sheet, {
				kind: random.pick(['run', 'run', 'stop'] as const),
			});
		const write = randomWrite(random);
		const onSheet = sheet.module.plcAt(sheet.station)?.get(refKey(write.ref));
		this.confirm(sheet, write, random.chance(0.5) ? onSheet : undefined);
	}

	private confirm(sheet: Sheet, change: Change, expected?: number): void {
		const { random, changes, link } = this;
		const key = plcKey(sheet.target);
		if (change.kind === 'stop' && !sheet.isInvalid) {
			changes.withdraw(
				({ target }, { kind }) => kind === 'run' && plcKey(target) === key,
			);
			this.batches.expectAbort(key);
		}
		const cancellation = new Cancellation();
		changes.onConfirmed(sheet, change, this.isHalted(sheet), expected);
		this.track(
			link.change(sheet.target, change, { cancellation, expected }),
			(record) => {
				changes.onEnded(record);
				if (record.failure?.code === 'valueChanged')
					this.confirm(sheet, { ...change });
			},
		);
		// The checker is not told of a second tap, so any frame for it is a violation.
		if (random.chance(0.1))
			this.track(link.change(sheet.target, { ...change }));
		if (random.chance(0.1))
			this.clock.after(random.below(500), () => {
				changes.withdraw(
					(_, each) => each === change && change.kind !== 'stop',
				);
				cancellation.cancel({ code: 'cancelled' });
			});
	}

	private isHalted({ target }: Sheet): boolean {
		return !this.isForeground || this.disconnected.has(plcKey(target));
	}

	private runBatch(): void {
		if (this.batches.isRunning) return;
		const sheet = this.profiles.pickSheet();
		this.track(this.batches.run(sheet, this.isHalted(sheet)));
		// Left to chance alone, few waits would meet what must abort them.
		const { clock, random } = this;
		if (random.chance(0.3))
			clock.after(random.below(1500), () => this.plant.disturb(sheet));
		if (random.chance(0.5))
			clock.after(random.below(1500), () =>
				clock.setWallTime(clock.wallTime() + 9 * HOUR_MS),
			);
	}

	private disconnect(): void {
		const profile = this.profiles.pick();
		const key = plcKey(profile);
		this.changes.withdraw(({ target }) => plcKey(target) === key);
		this.batches.expectAbort(key);
		this.link.disconnect(profile);
		this.disconnected.add(key);
	}

	private leaveForAWhile(): void {
		const setForeground = (isForeground: boolean) =>
			this.link.setForeground((this.isForeground = isForeground));
		this.changes.withdraw(() => true);
		this.batches.expectAbort();
		setForeground(false);
		this.clock.after(this.random.below(3000), () => setForeground(true));
	}
}
