import { describe, expect, it } from 'vitest';
import { FAULTS } from './faults';
import { GUARDS, simulateWithout } from './guards';
import { simulate } from './simulate';

describe('the fault simulation', () => {
	it('finds no breach, though every fault and outcome occurs', async () => {
		const tally = await simulate(12_000);
		expect(
			Object.entries(tally.breaches).filter(([, count]) => count > 0),
		).toEqual([]);
		expect(Object.keys(tally.faults)).toEqual(
			expect.arrayContaining([
				...Object.keys(FAULTS),
				'halfOpen',
				'idleReset',
				'silence',
				'refusal',
			]),
		);
		for (const counts of [tally.outcomes, tally.blindSpots])
			expect(Math.min(...Object.values(counts))).toBeGreaterThan(0);
		expect(tally.excused.keptLrc).toBeGreaterThan(0);
		expect(tally.valuesJudged).toBeGreaterThan(tally.operations);
	});

	it('finds only second requests where old refusals of the loop-back reach new sockets', async () => {
		const { breaches } = await simulate(12_000, 1, {
			refusesLoopBack: true,
			handsOverLateReplies: true,
		});
		expect(Object.entries(breaches).filter(([, count]) => count > 0)).toEqual([
			['secondRequest', expect.any(Number)],
		]);
	});

	it('runs the same from the same seed', async () => {
		expect(await simulate(300, 7)).toEqual(await simulate(300, 7));
	});

	it.each(GUARDS)('fails without $name', async (guard) => {
		const { breaches } = await simulateWithout(guard, 4000);
		expect(breaches[guard.prevents]).toBeGreaterThan(0);
	});
});
