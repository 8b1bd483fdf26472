import { makeRef } from '@plc/fatek';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { isMet, nextOccurrence, ValueSource, type Condition } from '..';
import { startBatch } from '../../testing/batch';
import { D, Rig, write } from '../../testing/rig';

const MINUTE = 60_000;

const condition = (given: Partial<Condition> = {}): Condition => ({
	kind: 'waitFor',
	ref: D(1),
	op: '=',
	value: 1,
	signed: true,
	timeoutMs: 5000,
	...given,
});

afterEach(() => vi.unstubAllEnvs());

describe('Wait-until', () => {
	it.each([
		[
			'later today',
			'2027-01-04T08:00:30+01:00',
			'08:01',
			'2027-01-04T08:01+01:00',
		],
		[
			'across midnight',
			'2027-01-04T23:59+01:00',
			'00:10',
			'2027-01-05T00:10+01:00',
		],
		[
			'just missed',
			'2027-01-04T08:00:01+01:00',
			'08:00',
			'2027-01-05T08:00+01:00',
		],
		[
			'across clocks going forward',
			'2027-03-27T22:00+01:00',
			'06:00',
			'2027-03-28T06:00+02:00',
		],
		[
			'skipped by them',
			'2027-03-27T22:00+01:00',
			'02:30',
			'2027-03-28T03:00+02:00',
		],
		[
			'across clocks going back',
			'2027-10-30T22:00+02:00',
			'06:00',
			'2027-10-31T06:00+01:00',
		],
		[
			'repeated by them',
			'2027-10-30T22:00+02:00',
			'02:30',
			'2027-10-31T02:30+02:00',
		],
		[
			'between its two turns',
			'2027-10-31T02:45+02:00',
			'02:30',
			'2027-10-31T02:30+01:00',
		],
	])('resolves a time %s', (_, from, time, expected) => {
		vi.stubEnv('TZ', 'Europe/Berlin');
		expect(nextOccurrence(time, Date.parse(from))).toBe(Date.parse(expected));
	});

	function startAt(now: string, time: string) {
		vi.stubEnv('TZ', 'Europe/Berlin');
		const rig = new Rig();
		rig.clock.setWallTime(Date.parse(now));
		return {
			rig,
			...startBatch(rig, [{ kind: 'waitUntil', time }, write(D(1), 1)]),
		};
	}

	it('shows the moment, and goes on only then', async () => {
		const { rig, updates, finish } = startAt('2027-01-04T23:58+01:00', '00:01');
		await rig.clock.advance(3 * MINUTE - 1);
		expect(updates.at(-1)?.reports[0]).toEqual({
			state: 'active',
			until: Date.parse('2027-01-05T00:01+01:00'),
		});
		expect((await finish(100)).state).toBe('done');
	});

	it('refuses the 24½ hours of the day that clocks go back', async () => {
		expect(
			(await startAt('2027-10-30T12:00+02:00', '11:30').finish(100)).failure,
		).toEqual({ code: 'waitTooLong' });
	});

	it.each([
		['2027-01-04T12:00+01:00', null],
		['2027-01-04T21:00+01:00', { code: 'waitLate' }],
		['2027-01-02T08:00+01:00', { code: 'waitTooLong' }],
	])(
		"follows the device's clock when it is set to %s",
		async (setTo, failure) => {
			const { rig, finish } = startAt('2027-01-04T08:00+01:00', '12:00');
			await rig.clock.advance(MINUTE);
			rig.clock.setWallTime(Date.parse(setTo));
			expect((await finish(1100)).failure).toEqual(failure);
		},
	);

	it('ends at once on Stop batch', async () => {
		const { rig, run, finish } = startAt('2027-01-04T08:00+01:00', '12:00');
		await rig.clock.advance(1500);
		run.stop();
		expect((await finish(0)).state).toBe('aborted');
	});
});

describe('Wait-for-condition', () => {
	it.each<[Partial<Condition>, number, boolean]>([
		[{ op: '<', value: 0 }, 65_486, true],
		[{ op: '<', value: 0, signed: false }, 65_486, false],
		[{ op: '=', value: -1, ref: makeRef('D', 0, true) }, 2 ** 32 - 1, true],
		[{ op: '=', value: 1, ref: makeRef('M', 0) }, 1, true],
		[{ op: '!=', value: 3 }, 3, false],
		[{ op: '>', value: 3 }, 3, false],
		[{ op: '>', value: 3 }, 4, true],
	])('judges %j at raw %i as %s', (given, raw, met) => {
		expect(isMet(condition(given), raw)).toBe(met);
	});

	it('polls every 500 ms until it holds', async () => {
		const rig = new Rig();
		rig.clock.after(1200, () => rig.plc.set('D1', 1));
		expect(await startBatch(rig, [condition()]).finish()).toMatchObject({
			state: 'done',
			reports: [{ raw: 1 }],
		});
		await rig.clock.advance(5000);
		expect(rig.module.seen('48').map(({ at }) => Math.round(at / 100))).toEqual(
			[0, 5, 10, 15, 15],
		);
	});

	it('passes only on a fresh read, and fails at its timeout', async () => {
		const rig = new Rig();
		rig.plc.set('D1', 1);
		rig.poll(new ValueSource([D(1)]), 60_000);
		await rig.clock.advance(100);
		rig.plc.set('D1', 0);
		expect(await startBatch(rig, [condition()]).finish(5000)).toMatchObject({
			state: 'failed',
			failure: { code: 'conditionTimeout' },
		});
	});

	it('goes on after the PLC has been offline', async () => {
		const rig = new Rig();
		rig.clock.after(1200, () => (rig.module.silent = true));
		rig.clock.after(9000, () => {
			rig.module.silent = false;
			rig.plc.set('D1', 1);
		});
		expect(
			(await startBatch(rig, [condition({ timeoutMs: MINUTE })]).finish())
				.state,
		).toBe('done');
	});

	it('fails on an address that the PLC refuses', async () => {
		const rig = new Rig();
		rig.plc.refusedAddresses.add('D1');
		expect(
			(await startBatch(rig, [condition()]).finish(100)).failure,
		).toMatchObject({ code: 'plcError' });
	});

	it('is not passed by one corrupt reply that keeps its LRC', async () => {
		const rig = new Rig();
		rig.plc.set('D1', 0x10);
		rig.module.queueFault('48', {
			kind: 'rewrite',
			rewrite: (reply) => reply.replace('00010', '00001'),
		});
		expect((await startBatch(rig, [condition()]).finish()).failure).toEqual({
			code: 'conditionTimeout',
		});
	});

	it('ends at once on Stop batch', async () => {
		const rig = new Rig();
		const { run, finish } = startBatch(rig, [condition()]);
		await rig.clock.advance(1200);
		run.stop();
		expect((await finish(0)).state).toBe('aborted');
	});
});
