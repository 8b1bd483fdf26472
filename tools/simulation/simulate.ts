import { VirtualClock } from '@plc/stand-in/testing';
import { Dice } from './dice';
import { Plant } from './plant';
import type { SitePlan } from './site';
import { Tally } from './tally';
import { User } from './user';

/** Each episode has a fresh link and its own seed, so that a breach is quick to replay. */
const EPISODE_OPERATIONS = 2000;
const PAUSES_MS = [0, 3, 10, 30, 300, 1000, 1000];
const WIND_DOWN_MS = 300_000;

async function runEpisode(
	seed: number,
	operations: number,
	tally: Tally,
	everySite: Partial<SitePlan>,
) {
	const clock = new VirtualClock();
	const dice = new Dice(seed);
	const plant = new Plant(clock, dice, tally, everySite);
	const user = new User(clock, dice, plant, tally);
	for (let done = 0; done < operations; done++) {
		user.act();
		tally.operations++;
		await clock.advance(dice.fraction() * dice.pick(PAUSES_MS));
	}
	user.closeScreens();
	await clock.advance(WIND_DOWN_MS);
	tally.breaches.unsettled += user.unsettled;
	tally.breaches.leftOver += clock.pendingTimers + plant.network.openSockets;
}

/** Runs the real link against faulty modules, on a virtual clock. */
export async function simulate(
	operations: number,
	firstSeed = 1,
	everySite: Partial<SitePlan> = {},
): Promise<Tally> {
	const tally = new Tally();
	for (let seed = firstSeed; tally.operations < operations; seed++) {
		await runEpisode(
			seed,
			Math.min(EPISODE_OPERATIONS, operations - tally.operations),
			tally,
			everySite,
		);
	}
	return tally;
}
