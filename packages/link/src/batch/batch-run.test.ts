import { describe, expect, it } from 'vitest';
import {
	detailSource,
	isUnderWay,
	switchesPlc,
	type RunProgress,
	type RunStep,
} from '..';
import { delay, startBatch } from '../../testing/batch';
import { D, OVEN, PRESS, Rig, RUN, STOP, write } from '../../testing/rig';

const HOUR = 3_600_000;
const stepStates = ({ reports }: RunProgress) =>
	reports.map(({ state }) => state);

describe('a batch run', () => {
	it('takes its frozen steps in order', async () => {
		const rig = new Rig();
		const steps: RunStep[] = [
			write(D(1), 1),
			delay(2000),
			{ kind: 'read', ref: D(1) },
			write(D(1), 0),
		];
		const batch = startBatch(rig, steps);
		steps.length = 0;
		await rig.clock.advance(1990);
		expect(rig.plc.get('D1')).toBe(1);
		expect(batch.updates.at(-1)).toMatchObject({
			state: 'waiting',
			stepIndex: 1,
		});
		expect(batch.updates.every(isUnderWay)).toBe(true);
		const end = await batch.finish();
		expect(end).toMatchObject({
			state: 'done',
			failure: null,
			reports: [
				{ record: { outcome: 'confirmed' } },
				{},
				{ raw: 1 },
				{ state: 'done' },
			],
		});
		expect([isUnderWay(end), rig.plc.get('D1')]).toEqual([false, 0]);
	});

	it('runs on its own PLC, not the active one', async () => {
		const rig = new Rig();
		await startBatch(rig, [write(D(1), 5)], rig.pin(OVEN.id)).finish();
		expect([rig.plc.get('D1'), rig.oven.get('D1')]).toEqual([0, 5]);
	});

	it('may stop the PLC, write and start it again', async () => {
		const rig = new Rig();
		expect(
			(await startBatch(rig, [STOP, write(D(1), 5), RUN]).finish()).state,
		).toBe('done');
		expect(rig.changesSent).toEqual(['41 0', '47 01D000010005', '41 1']);
	});

	it('goes on past a Run step on a PLC in RUN, and sends and logs nothing for it', async () => {
		const rig = new Rig();
		expect(await startBatch(rig, [RUN, write(D(1), 5)]).finish()).toMatchObject(
			{ state: 'done', reports: [{ wasAlreadyRunning: true }, {}] },
		);
		expect(rig.logged.map(({ change }) => change.kind)).toEqual([
			'write',
			'write',
		]);
	});

	it.each(['answers', 'refuses', 'ignores'])(
		'rides out an outage in a wait, on a PLC that %s command 53',
		async (how) => {
			const rig = new Rig();
			if (how !== 'answers')
				rig.plc[how === 'refuses' ? 'refusedCommands' : 'ignoredCommands'].add(
					'53',
				);
			rig.clock.after(5000, () => (rig.module.silent = true));
			rig.clock.after(20_000, () => (rig.module.silent = false));
			expect(
				(await startBatch(rig, [delay(60_000), write(D(1), 5)]).finish()).state,
			).toBe('done');
			expect(rig.reachability).toHaveLength(2);
		},
	);

	it('goes on with a fault that the PLC had from the start', async () => {
		const rig = new Rig();
		rig.plc.flags.watchdogError = true;
		expect(
			(await startBatch(rig, [delay(5000), write(D(1), 5)]).finish()).state,
		).toBe('done');
	});

	it('is the only one until it ends', async () => {
		const rig = new Rig();
		const first = startBatch(rig, [delay(1000)]);
		for (let tap = 0; tap < 2; tap++)
			expect(await startBatch(rig, [write(D(1), 1)]).finish()).toMatchObject({
				state: 'aborted',
				failure: { code: 'alreadyPending' },
			});
		await first.finish();
		expect(rig.changesSent).toEqual([]);
		expect((await startBatch(rig, [write(D(1), 1)]).finish()).state).toBe(
			'done',
		);
	});

	it('needs the hold only with Run or Stop', () => {
		expect(
			[[RUN], [delay(10), STOP], [write(D(0), 1)]].map(switchesPlc),
		).toEqual([true, true, false]);
	});
});

describe('a batch run fails', () => {
	it('on an unknown write, and says what was and was not done', async () => {
		const rig = new Rig();
		rig.module.chooseFault = ({ code, data }) =>
			code === '47' && data.includes('D00002') ? { kind: 'loseReply' } : null;
		const end = await startBatch(
			rig,
			[1, 2, 3].map((address) => write(D(address), 1)),
		).finish();
		expect(end).toMatchObject({
			state: 'failed',
			failure: { code: 'changeFailed' },
		});
		expect(stepStates(end)).toEqual(['done', 'halted', 'pending']);
		expect(end.reports.map(({ record }) => record?.outcome)).toEqual([
			'confirmed',
			'unknown',
			undefined,
		]);
		expect(rig.changesSent).toHaveLength(2);
	});

	it('on a Stop that did not take', async () => {
		const rig = new Rig();
		rig.plc.ignoresRunStop = true;
		expect((await startBatch(rig, [STOP, write(D(1), 1)]).finish()).state).toBe(
			'failed',
		);
		expect(rig.changesSent).toEqual(['41 0']);
	});

	it('on a failed read', async () => {
		const rig = new Rig();
		rig.plc.refusedAddresses.add('D1');
		expect(
			await startBatch(rig, [{ kind: 'read', ref: D(1) }, STOP]).finish(),
		).toMatchObject({ state: 'failed', failure: { code: 'plcError' } });
		expect(rig.changesSent).toEqual([]);
	});

	it('before an opening wait if the PLC cannot be reached', async () => {
		const rig = new Rig();
		rig.network.place(PRESS, 'connectionRefused');
		expect(
			await startBatch(rig, [delay(HOUR), STOP]).finish(100),
		).toMatchObject({
			state: 'failed',
			failure: { code: 'connectionRefused' },
		});
	});

	it('before step 1 on a read-only profile, unless it only reads', async () => {
		const rig = new Rig({ profile: { readOnly: true } });
		const read: RunStep = { kind: 'read', ref: D(1) };
		expect(
			await startBatch(rig, [read, write(D(1), 1)]).finish(),
		).toMatchObject({ state: 'failed', failure: { code: 'readOnly' } });
		expect(rig.network.dials).toBe(0);
		expect((await startBatch(rig, [read]).finish()).state).toBe('done');
	});
});

describe('a batch run is aborted', () => {
	it.each<[string, (rig: Rig, stopBatch: () => void) => unknown]>([
		['cancelled', (_, stopBatch) => stopBatch()],
		['disconnected', ({ link }) => link.disconnect(PRESS)],
		['background', ({ link }) => link.setForeground(false)],
		['profileDeleted', ({ link }) => link.setProfiles([])],
		['networkChanged', ({ link }) => link.noteNetworkChange()],
	])(
		'at once in a one-hour delay (%s), and sends nothing more',
		async (code, abort) => {
			const rig = new Rig();
			const batch = startBatch(rig, [
				write(D(1), 1),
				delay(HOUR),
				write(D(1), 0),
			]);
			await rig.clock.advance(60_000);
			const requests = rig.module.log.length;
			abort(rig, () => batch.run.stop());
			const end = await batch.finish(0);
			expect(end).toMatchObject({ state: 'aborted', failure: { code } });
			expect(stepStates(end)).toEqual(['done', 'halted', 'pending']);
			rig.link.setForeground(true);
			await rig.clock.advance(2 * HOUR);
			expect(rig.module.log).toHaveLength(requests);
		},
	);

	it('by a manual Stop while it waits, so that its Run never fires', async () => {
		const rig = new Rig();
		rig.plc.running = false;
		const batch = startBatch(rig, [delay(HOUR), RUN]);
		await rig.clock.advance(1000);
		await rig.change(STOP, rig.pin(OVEN.id));
		expect(batch.updates.at(-1)?.state).toBe('waiting');
		await rig.change(STOP);
		expect(await batch.finish(0)).toMatchObject({
			state: 'aborted',
			failure: { code: 'stoppedByUser' },
		});
		await rig.clock.advance(2 * HOUR);
		expect(rig.changesSent).toEqual(['41 0', '41 0']);
	});

	it('by a manual Stop, which is sent though the run had its own on the way', async () => {
		const rig = new Rig();
		const batch = startBatch(rig, [STOP]);
		await rig.clock.advance(8);
		expect((await rig.change(STOP)).outcome).toBe('confirmed');
		expect((await batch.finish()).state).toBe('aborted');
		expect(rig.changesSent).toEqual(['41 0']);
	});

	it('by a stop that it did not make', async () => {
		const rig = new Rig();
		const batch = startBatch(rig, [delay(1000), RUN]);
		await rig.clock.advance(500);
		rig.plc.running = false;
		expect(await batch.finish()).toMatchObject({
			state: 'aborted',
			failure: { code: 'plcStopped' },
		});
		expect(rig.changesSent).toEqual([]);
	});

	it.each<[string, (rig: Rig) => void]>([
		[
			'plcStopped',
			({ plc, clock }) => {
				plc.running = false;
				clock.after(2000, () => (plc.running = true));
			},
		],
		['plcFault', ({ plc }) => (plc.flags.ladderChecksumError = true)],
		[
			'plcReplaced',
			({ plc, module }) => {
				module.dropSockets();
				plc.model.points++;
			},
		],
		[
			'plcReplaced',
			({ plc, module }) => {
				module.dropSockets();
				plc.refusedCommands.add('53');
			},
		],
	])('in a wait, as %s', async (code, upset) => {
		const rig = new Rig();
		rig.clock.after(10_500, () => upset(rig));
		expect(
			await startBatch(rig, [delay(HOUR), write(D(1), 1)]).finish(12_000),
		).toMatchObject({ state: 'aborted', failure: { code } });
		expect(rig.changesSent).toEqual([]);
	});

	it('for another PLC, though the first two tries to describe the old one failed', async () => {
		const rig = new Rig();
		rig.module.queueFault('53', { kind: 'loseRequest' });
		rig.module.queueFault('53', { kind: 'badLrc' });
		rig.clock.after(10_500, () => {
			rig.module.dropSockets();
			rig.plc.model.points++;
		});
		expect(
			await startBatch(rig, [delay(HOUR), write(D(1), 1)]).finish(12_000),
		).toMatchObject({ failure: { code: 'plcReplaced' } });
	});

	it('by another PLC, though command 53 went unanswered before the run', async () => {
		const rig = new Rig();
		rig.plc.ignoredCommands.add('53');
		const { poller } = rig.poll(detailSource, 2000);
		await rig.clock.advance(10_000);
		poller.close();
		rig.plc.ignoredCommands.clear();
		rig.clock.after(5000, () => {
			rig.module.dropSockets();
			rig.plc.model.points++;
		});
		expect(
			(await startBatch(rig, [delay(10_000), write(D(1), 1)]).finish()).failure,
		).toEqual({ code: 'plcReplaced' });
	});

	it('only after reading back a change that has left', async () => {
		const rig = new Rig();
		const batch = startBatch(rig, [write(D(1), 1), write(D(2), 1)]);
		rig.whenSeen('47', () => batch.run.stop());
		const end = await batch.finish();
		expect(batch.updates.some(({ state }) => state === 'stopping')).toBe(true);
		expect(end).toMatchObject({
			state: 'aborted',
			reports: [{ record: { outcome: 'confirmed' } }, { state: 'pending' }],
		});
	});

	it('with a change that has not left', async () => {
		const rig = new Rig({ logChange: async () => batch.run.stop() });
		const batch = startBatch(rig, [write(D(1), 1)]);
		expect((await batch.finish()).state).toBe('aborted');
		expect(rig.changesSent).toEqual([]);
	});

	it('without lifting the Disconnect that it started under', async () => {
		const rig = new Rig();
		rig.link.disconnect(PRESS);
		expect((await startBatch(rig, [delay(10), STOP]).finish()).state).toBe(
			'aborted',
		);
		expect(rig.status().disconnected).toBe(true);
	});
});
