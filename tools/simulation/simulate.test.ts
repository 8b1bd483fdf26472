import { describe, expect, it } from 'vitest';
import { FAULTS } from './faults';
import { GUARDS } from './guards';
import { simulateWithout } from './in-workers';
import { simulate } from './simulate';

describe('the fault simulation', () => {
	it('finds no violation, though every fault and outcome occurs', async () => {
		const counters = await simulate({ operations: 3000 });
		expect(counters.reports).toEqual([]);
		expect(Object.keys(counters.faults)).toEqual(
			expect.arrayContaining([
				...Object.keys(FAULTS),
				'halfOpen',
				'idleReset',
				'silence',
				'refusal',
				'heldFrame',
				'oneOffClient',
				'refuses 4E',
				'ignores 4E',
				'second client, replies to everyone',
				'second client, replies to lastWriter',
			]),
		);
		expect(Math.min(...Object.values(counters.outcomes))).toBeGreaterThan(0);
		expect(counters.runEndings.done).toBeGreaterThan(0);
		expect(counters.undetectable.keptLrc).toBeGreaterThan(0);
		expect(counters.valuesChecked).toBeGreaterThan(counters.operations / 2);
	}, 120_000);

	it('runs the same from the same seed', async () => {
		const options = { operations: 100, firstSeed: 7 };
		expect(await simulate(options)).toEqual(await simulate(options));
	});

	it.each(GUARDS.filter(({ showsQuickly }) => showsQuickly))(
		'fails without $name',
		async (guard) => {
			const { violations } = await simulateWithout(guard, 20_000);
			expect(violations[guard.prevents]).toBeGreaterThan(0);
		},
		120_000,
	);
});
