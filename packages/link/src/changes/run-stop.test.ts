import { describe, expect, it } from 'vitest';
import { STATUS_KEY, statusSource } from '..';
import { D, Rig, RUN, STOP, write } from '../../testing/rig';

describe('Stop', () => {
	it('is read back after 500 ms, and the status shows it at once', async () => {
		const rig = new Rig();
		const view = rig.open(statusSource, null);
		expect(await rig.change(STOP)).toMatchObject({
			outcome: 'confirmed',
			ok: true,
			before: 1,
			after: 0,
		});
		const [, , sent, check] = rig.module.log.map(({ at }) => at);
		expect(check).toBe(Number(sent) + 502);
		expect(view.reading(STATUS_KEY)).toMatchObject({
			state: 'live',
			value: { running: false },
		});
	});

	it('is sent to a PLC that is already stopped', async () => {
		const rig = new Rig();
		rig.plc.running = false;
		await rig.change(STOP);
		expect(rig.changesSent).toEqual(['41 0']);
	});

	it('is sent even if the status read gets an error digit', async () => {
		const rig = new Rig();
		rig.module.queueFault('40', { kind: 'errorDigit', digit: '4' });
		expect(await rig.change(STOP)).toMatchObject({
			outcome: 'confirmed',
			before: null,
		});
	});

	it('keeps "did not change state" apart from "could not check"', async () => {
		const rig = new Rig();
		const view = rig.open(statusSource, null);
		rig.plc.ignoresRunStop = true;
		expect(await rig.change(STOP)).toMatchObject({
			outcome: 'accepted',
			ok: false,
			after: 1,
			failure: null,
		});
		rig.whenSeen('41', () => (rig.module.silent = true));
		expect(await rig.change(STOP)).toMatchObject({
			outcome: 'accepted',
			ok: false,
			after: null,
			failure: { code: 'silent' },
		});
		expect(view.reading(STATUS_KEY)?.state).toBe('failed');
	});

	it('goes ahead of queued reads and writes, and none gets in between', async () => {
		const rig = new Rig({ module: { baud: 9600 } });
		await rig.read(D(0));
		rig.module.log.length = 0;
		void rig.startRead([D(1)]);
		void rig.startRead([D(2)]);
		void rig.link.change(rig.pin(), write(D(3), 1));
		await rig.change(STOP);
		expect(rig.wire.slice(0, 4)).toEqual(['read', '40', '41', 'read']);
	});

	it('cancels a Run that has not left, which would otherwise undo it', async () => {
		const rig = new Rig();
		rig.plc.running = false;
		const run = rig.link.change(rig.pin(), RUN);
		await rig.change(STOP);
		expect(await run).toMatchObject({
			outcome: 'notSent',
			failure: { code: 'stoppedByUser' },
		});
		expect(rig.changesSent).toEqual(['41 0']);
	});

	it('is sent again after a Run, though the first Stop is still being checked', async () => {
		const rig = new Rig();
		for (const change of [STOP, RUN]) {
			void rig.link.change(rig.pin(), change);
			await rig.clock.advance(50);
		}
		await rig.change(STOP);
		expect(rig.changesSent).toEqual(['41 0', '41 1', '41 0']);
	});

	it('is not taken in by an echo service, whose echo looks like consent', async () => {
		const rig = new Rig();
		rig.module.chooseFault = ({ frame }) => ({
			kind: 'rewrite',
			rewrite: () => frame,
		});
		expect(await rig.change(STOP)).toMatchObject({
			outcome: 'notSent',
			failure: { code: 'damaged' },
		});
	});
});

describe('Run', () => {
	it('starts a stopped PLC', async () => {
		const rig = new Rig();
		rig.plc.running = false;
		expect(await rig.change(RUN)).toMatchObject({
			outcome: 'confirmed',
			ok: true,
			before: 0,
			after: 1,
		});
	});

	it('is not sent if the status already shows RUN', async () => {
		const rig = new Rig();
		const view = rig.open(statusSource, null);
		expect(await rig.change(RUN)).toMatchObject({
			outcome: 'notSent',
			before: 1,
			failure: { code: 'alreadyRunning' },
		});
		expect(rig.changesSent).toEqual([]);
		expect(view.reading(STATUS_KEY)).toMatchObject({
			value: { running: true },
		});
	});

	it('is still guarded against a double tap after an earlier Stop has ended', async () => {
		const rig = new Rig();
		const stop = rig.link.change(rig.pin(), STOP);
		await rig.clock.advance(400);
		void rig.link.change(rig.pin(), RUN);
		await rig.clock.until(stop);
		expect((await rig.change(RUN)).failure).toEqual({ code: 'alreadyPending' });
	});

	it("gives the PLC's reason for refusing", async () => {
		const rig = new Rig();
		rig.plc.running = false;
		rig.plc.runRefusal = '5';
		expect(await rig.change(RUN)).toMatchObject({
			outcome: 'refused',
			failure: { code: 'plcError', digit: '5' },
		});
	});
});
