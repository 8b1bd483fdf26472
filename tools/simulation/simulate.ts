import { VirtualClock } from '@plc/stand-in/testing';
import { Counters, type Violation } from './counters';
import { Plant } from './plant';
import { Random } from './random';
import { User } from './user';

/** Each episode has a fresh link, new modules and its own seed, so that a violation is quick to replay. */
export const EPISODE_OPERATIONS = 500;
const PAUSES_MS = [0, 3, 10, 30, 300, 1000, 1000];
/** Long enough for every outage and held frame to end. */
const CALM_DOWN_MS = 15_000;
/** A user has only so many sheets and buttons, and then waits. */
const MOST_UNSETTLED = 10;
const SETTLING_MS = 600_000;
const STEP_MS = 500;
const LAST_OUTAGE_MS = 10_000;
/** A silent neighbour with a long timeout can keep the line for 10 s at a time. */
const RECOVERY_MS = 60_000;
const WIND_DOWN_MS = 60_000;

export type SimulationOptions = {
	operations: number;
	firstSeed?: number;
	/** Ends the simulation at the first of these. */
	until?: Violation;
};

async function advanceUntil(
	clock: VirtualClock,
	isDone: () => boolean,
	limitMs: number,
) {
	for (let ms = 0; ms < limitMs && !isDone(); ms += STEP_MS)
		await clock.advance(STEP_MS);
}

async function runEpisode(counters: Counters, isDone: () => boolean) {
	const clock = new VirtualClock();
	const random = new Random(counters.seed);
	const plant = new Plant(clock, random, counters);
	const user = new User(clock, random, plant, counters);
	for (let done = 0; done < EPISODE_OPERATIONS && !isDone(); done++) {
		await advanceUntil(
			clock,
			() => user.unsettled < MOST_UNSETTLED,
			SETTLING_MS,
		);
		user.act();
		counters.operations++;
		await clock.advance(random.fraction() * random.pick(PAUSES_MS));
		user.screens.checkStillLive();
	}

	plant.endFaults();
	user.batches.stop();
	user.screens.pauseAll();
	await clock.advance(CALM_DOWN_MS);
	await advanceUntil(clock, () => user.unsettled === 0, SETTLING_MS);
	plant.setSilent(true);
	user.screens.resumeAll();
	await clock.advance(LAST_OUTAGE_MS);
	plant.setSilent(false);
	await advanceUntil(clock, () => user.screens.haveAllBeenLive, RECOVERY_MS);
	user.screens.checkRecovered();

	user.screens.closeAll();
	for (const module of plant.modules) module.stopHmi();
	await clock.advance(WIND_DOWN_MS);
	const leftOver = clock.pendingTimers + plant.network.openSockets;
	if (user.unsettled > 0)
		counters.countViolation('unsettled', () => `${user.unsettled} requests`);
	if (leftOver > 0)
		counters.countViolation('leftOver', () => `${leftOver} timers and sockets`);
}

/** Runs the real link against faulty modules, on a virtual clock. */
export async function simulate({
	operations,
	firstSeed = 1,
	until,
}: SimulationOptions): Promise<Counters> {
	const counters = new Counters();
	const isDone = () =>
		counters.operations >= operations ||
		(until !== undefined && counters.violations[until] > 0);
	for (counters.seed = firstSeed; !isDone(); counters.seed++)
		await runEpisode(counters, isDone);
	return counters;
}
