import { makeRef } from '@plc/fatek';
import type { Fault } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import { D, live, notSent, PRESS, Rig, stale, write } from '../../testing/rig';
import { detailSource, ValueSource, type Change } from '..';

describe('the five outcomes', () => {
	it('confirmed: reads, sends once and reads back', async () => {
		const rig = new Rig();
		rig.plc.set('D5', 7);
		expect(await rig.change(write(D(5), 1234))).toMatchObject({
			outcome: 'confirmed',
			ok: true,
			before: 7,
			after: 1234,
			failure: null,
		});
		expect(rig.wire).toEqual(['4E', 'read', '40', '47', 'read', '40']);
		expect(rig.plc.get('D5')).toBe(1234);
	});

	it('accepted: the ladder overwrote the value', async () => {
		const rig = new Rig();
		rig.plc.ladder = (plc) => plc.set('D5', 9);
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			outcome: 'accepted',
			ok: true,
			after: 9,
		});
	});

	it('accepted: without a read-back it is no success', async () => {
		const rig = new Rig();
		rig.whenSeen('47', () => (rig.module.silent = true));
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			outcome: 'accepted',
			ok: false,
			after: null,
			failure: { code: 'silent' },
		});
	});

	it('refused: carries the error digit', async () => {
		const rig = new Rig();
		rig.module.queueFault('47', { kind: 'errorDigit', digit: '2' });
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			outcome: 'refused',
			ok: false,
			failure: { code: 'plcError', digit: '2' },
		});
		expect(rig.changesSent).toHaveLength(1);
	});

	it('not sent: the first read failed', async () => {
		const rig = new Rig();
		rig.network.place(PRESS, 'connectionRefused');
		expect(await rig.change(write(D(5), 1))).toMatchObject(
			notSent('connectionRefused'),
		);
	});

	it('not sent: the PLC refuses to read the address', async () => {
		const rig = new Rig();
		rig.plc.refusedAddresses.add('D5');
		expect(await rig.change(write(D(5), 1))).toMatchObject(notSent('plcError'));
		expect(rig.changesSent).toEqual([]);
	});

	it.each<[Fault, number]>([
		[{ kind: 'loseReply' }, 1],
		[{ kind: 'loseRequest' }, 0],
		[{ kind: 'badLrc' }, 1],
		[{ kind: 'dropSocket', applied: true }, 1],
		[{ kind: 'dropSocket' }, 0],
		[{ kind: 'delay', ms: 2500 }, 1],
	])(
		'unknown: after %o it is checked, never repeated',
		async (fault, after) => {
			const rig = new Rig({ profile: { retries: 3 } });
			rig.module.queueFault('47', fault);
			expect(await rig.change(write(D(5), 1))).toMatchObject({
				outcome: 'unknown',
				ok: false,
				before: 0,
				after,
			});
			expect(rig.wire).toEqual(['4E', 'read', '40', '47', '4E', 'read', '40']);
		},
	);
});

describe('a write', () => {
	it('retries its first read like any read', async () => {
		const rig = new Rig();
		rig.spoilNextRead({ kind: 'badLrc' });
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			outcome: 'confirmed',
		});
	});

	it('of a value that is live needs no check before it leaves', async () => {
		const rig = new Rig();
		rig.poll(new ValueSource([D(5)]), 1000);
		await rig.clock.advance(100);
		rig.module.log.length = 0;
		await rig.change(write(D(5), 1));
		expect(rig.wire).toEqual(['read', '47', 'read', '40']);
	});

	it('is held back, unlogged, if the register is not what the user confirmed against', async () => {
		const rig = new Rig();
		rig.plc.set('D0', 5000);
		expect(
			await rig.change(write(D(0), 101), rig.pin(), { expected: 100 }),
		).toMatchObject({ ...notSent('valueChanged'), before: 5000 });
		expect([rig.changesSent, rig.logged]).toEqual([[], []]);
		expect(
			(await rig.change(write(D(0), 101), rig.pin(), { expected: 5000 }))
				.outcome,
		).toBe('confirmed');
	});

	it('is not undone on screen by an older reply that is believed later', async () => {
		const rig = new Rig();
		rig.plc.set('D5', 7);
		const view = rig.poll(new ValueSource([D(5)]), 60_000);
		rig.whenSeen('48', () => void rig.link.change(rig.pin(), write(D(5), 8)));
		await rig.clock.advance(1000);
		expect(view.shown).toEqual([live(7), live(8)]);
	});

	it('sends 32 bits in one frame, and bits without the force codes', async () => {
		const rig = new Rig();
		await rig.change(write(makeRef('R', 2, true), 10_000_000));
		await rig.change(write(makeRef('Y', 3), 1));
		await rig.change(write(makeRef('Y', 3), 0));
		expect(rig.changesSent).toEqual([
			'47 01DR0000200989680',
			'42 3Y0003',
			'42 4Y0003',
		]);
	});

	it('lets no poll in between its steps', async () => {
		const rig = new Rig({ module: { baud: 9600 } });
		rig.poll(detailSource, 1);
		await rig.clock.advance(200);
		await rig.change(write(D(5), 1));
		expect(rig.wire.join()).toContain('read,40,47,read,40');
	});

	it('shows its read-back at once, and marks values that overlap it stale', async () => {
		const rig = new Rig();
		const view = rig.open(
			new ValueSource([D(5), D(6), makeRef('D', 4, true)]),
			null,
		);
		const bystander = rig.open(new ValueSource([D(9)]), null);
		await rig.clock.until(rig.startRead([D(5), D(6), makeRef('D', 4, true)]));
		await rig.change(write(D(5), 3));
		expect(view.readings()).toEqual({
			D5: live(3),
			D6: live(0),
			'D4:32': stale(0),
		});
		expect(bystander.shown).toEqual([]);
	});

	it('makes a screen in view read the overlapping values again', async () => {
		const rig = new Rig();
		const view = rig.poll(new ValueSource([makeRef('D', 4, true)]), null);
		await rig.clock.advance(10);
		await rig.change(write(D(5), 1));
		await rig.clock.advance(10);
		expect(view.reading('D4:32')).toEqual(live(65_536));
	});

	it('does not leave the old value on show when it cannot be read back', async () => {
		const rig = new Rig();
		const view = rig.open(new ValueSource([D(5)]), null);
		await rig.read(D(5));
		rig.whenSeen('47', () => (rig.module.silent = true));
		await rig.change(write(D(5), 3));
		expect(view.reading('D5')?.state).toBe('failed');
	});

	it.each<[Change, string]>([
		[write(makeRef('X', 0), 1), 'inputAddress'],
		[write(makeRef('R', 3839, true), 1), 'inputAddress'],
		[write(D(4096), 1), 'addressOutsideMap'],
		[write(D(0), 65_536), 'valueOutOfRange'],
		[write(D(0), -1), 'valueOutOfRange'],
		[write(D(0), 1.5), 'valueOutOfRange'],
		[write(makeRef('M', 0), 2), 'valueOutOfRange'],
	])('refuses %j as %s without dialling', async (change, code) => {
		const rig = new Rig();
		expect(await rig.change(change)).toMatchObject(notSent(code));
		expect(rig.network.dials).toBe(0);
	});
});
