import { plcKey, type Aspect, type StationAddress } from '@plc/fatek';
import {
	detailSource,
	STATUS_KEY,
	statusSource,
	ValueSource,
	type Link,
	type Poller,
	type PollSource,
	type Target,
} from '@plc/link';
import { randomRefs } from './addresses';
import type { Plant } from './plant';
import type { Random } from './random';
import type { ValueChecker } from './value-checker';

const MOST_SCREENS = 3;
/** The live table's two rates, then a watchlist's. */
const PERIODS_MS = [50, 250, 250, 500, 1000, 1000, 2000, null];
const ASPECTS: Aspect[] = ['done', 'forced', ...Array<Aspect>(8).fill('value')];

/** What a screen's listener throws now and then, as a bug in the app would. */
export const LISTENER_ERROR = new Error('A listener failed');

type Screen = {
	target: Target;
	keys: readonly string[];
	poller: Poller;
	isPolling: boolean;
	close(): void;
};

/** The open screens. Each polls one source, and has every reading checked as it changes. */
export class Screens {
	private readonly open: Screen[] = [];
	/** By PLC and key: the readings that have not been live since `resumeAll`. */
	private readonly awaited = new Map<string, { target: Target; key: string }>();

	constructor(
		private readonly link: Link,
		private readonly plant: Plant,
		private readonly random: Random,
		private readonly values: ValueChecker,
	) {}

	/** The live value of a key, as a list of one or none. */
	shown(address: StationAddress, key: string): number[] {
		const reading = this.link.readings(address).get(key);
		return reading?.state === 'live' ? [reading.value] : [];
	}

	openOne(target: Target): void {
		const { random } = this;
		const periodMs = random.pick(PERIODS_MS);
		const source = this.randomSource();
		const { keys } = source === detailSource ? { keys: [] } : source;
		const poller = this.link.poll(target, source, periodMs);
		const stops = keys.map((key) =>
			this.link
				.readings(target)
				.subscribe(key, () => this.onReading(target, key)),
		);
		poller.resume();
		const close = () => {
			for (const stop of stops) stop();
			poller.close();
		};
		this.open.push({
			target,
			keys,
			poller,
			isPolling: periodMs !== null,
			close,
		});
		if (this.open.length > MOST_SCREENS) this.open.shift()?.close();
	}

	/** A screen goes out of view, or comes back. */
	switchOne(): void {
		this.open[this.random.below(MOST_SCREENS)]?.poller[
			this.random.pick(['pause', 'resume'] as const)
		]();
	}

	checkStillLive(): void {
		for (const { target, keys } of this.open)
			for (const key of keys.filter((each) => each !== STATUS_KEY))
				for (const value of this.shown(target, key))
					this.values.checkStillLive(this.plant.placeOf(target), key, value);
	}

	pauseAll(): void {
		for (const { poller } of this.open) poller.pause();
	}

	/** From now on, every polled value of a PLC that exists must turn live. */
	resumeAll(): void {
		for (const { target, poller, keys, isPolling } of this.open) {
			const { module, station } = this.plant.placeOf(target);
			if (isPolling && module.plcAt(station))
				for (const key of keys)
					if (this.reading(target, key)?.state !== 'live')
						this.awaited.set(`${plcKey(target)} ${key}`, { target, key });
			this.link.connect(target);
			poller.resume();
		}
	}

	get haveAllBeenLive(): boolean {
		return this.awaited.size === 0;
	}

	checkRecovered(): void {
		for (const [name, { target, key }] of this.awaited) {
			const { module, station } = this.plant.placeOf(target);
			const reading = this.reading(target, key);
			const seemedIgnored =
				reading?.state === 'failed' &&
				reading.failure.code === 'unsupported' &&
				module.plcAt(station)?.seemsToIgnore43;
			module.countViolation(
				'notRecovered',
				name,
				seemedIgnored ? 'seemedIgnored' : null,
			);
		}
	}

	closeAll(): void {
		for (const screen of this.open.splice(0)) screen.close();
	}

	private randomSource(): PollSource {
		const { random } = this;
		if (random.chance(0.25))
			return random.pick([statusSource, statusSource, detailSource]);
		const aspect = random.pick(ASPECTS);
		return new ValueSource(randomRefs(random, aspect), aspect);
	}

	private reading(target: Target, key: string) {
		const readings = this.link.readings(target);
		return key === STATUS_KEY ? readings.status() : readings.get(key);
	}

	private onReading(target: Target, key: string): void {
		const reading = this.reading(target, key);
		if (reading?.state !== 'live') return;
		const { value } = reading;
		this.awaited.delete(`${plcKey(target)} ${key}`);
		if (typeof value === 'number')
			this.values.checkShown(this.plant.placeOf(target), key, value);
		else this.values.checkStatus(this.plant.placeOf(target), value.running);
		if (this.random.chance(0.01)) throw LISTENER_ERROR;
	}
}
