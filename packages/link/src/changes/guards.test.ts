import { describe, expect, it } from 'vitest';
import { Cancellation, statusSource } from '..';
import {
	D,
	notSent,
	OVEN,
	PRESS,
	Rig,
	RUN,
	STOP,
	write,
} from '../../testing/rig';

describe('every change', () => {
	const EACH_KIND = [write(D(5), 1), RUN, STOP];

	it.each(EACH_KIND)(
		'$kind is blocked by a read-only profile',
		async (change) => {
			const rig = new Rig({ profile: { readOnly: true } });
			expect(await rig.change(change)).toMatchObject(notSent('readOnly'));
			expect(rig.network.dials).toBe(0);
		},
	);

	it.each(EACH_KIND)(
		'$kind is sent once for a double tap, and again once it has ended',
		async (change) => {
			const rig = new Rig();
			rig.plc.running = false;
			rig.plc.ignoresRunStop = true;
			const first = rig.link.change(rig.pin(), change);
			await rig.clock.advance(6);
			expect(await rig.change(change)).toMatchObject(notSent('alreadyPending'));
			await rig.clock.until(first);
			expect(rig.changesSent).toHaveLength(1);
			await rig.change(change);
			expect(rig.changesSent).toHaveLength(2);
		},
	);

	it.each(EACH_KIND)(
		'$kind is dropped unless it leaves within 3 s, whatever the timeout',
		async (change) => {
			const rig = new Rig({ profile: { timeoutMs: 10_000, retries: 3 } });
			rig.plc.running = false;
			await rig.read(D(0));
			rig.spoilNextRead({ kind: 'delay', ms: 3050 });
			expect(await rig.change(change)).toMatchObject({
				...notSent('expired'),
				durationMs: 3000,
			});
			await rig.clock.advance(60_000);
			expect(rig.changesSent).toEqual([]);
		},
	);

	it('gets five round trips on a link that answers slowly', async () => {
		const rig = new Rig({ module: { scanMs: 1800 } });
		await rig.read(D(0));
		expect((await rig.change(write(D(5), 1))).outcome).toBe('confirmed');
	});

	it.each([
		[write(D(5), 1), []],
		[RUN, []],
		[STOP, ['41 0']],
	])('%j, its sheet closed before it left, sends %j', async (change, sent) => {
		const rig = new Rig();
		const cancellation = new Cancellation();
		rig.plc.running = false;
		rig.spoilNextRead({ kind: 'delay', ms: 1000 });
		rig.clock.after(500, () => cancellation.cancel({ code: 'cancelled' }));
		await rig.change(change, rig.pin(), { cancellation });
		await rig.clock.advance(10_000);
		expect(rig.changesSent).toEqual(sent);
	});

	it('is dropped when the PLC goes offline, since another may come back', async () => {
		const rig = new Rig({ profile: { timeoutMs: 500, retries: 0 } });
		await rig.read(D(0));
		rig.module.queueFault('40', { kind: 'loseReply' });
		rig.poll(statusSource, 1000);
		expect(await rig.change(write(D(5), 1))).toMatchObject(notSent('silent'));
		expect(rig.changesSent).toEqual([]);
	});

	it('held in the network never arrives once its socket is given up', async () => {
		const rig = new Rig();
		rig.plc.running = false;
		rig.network.chooseHoldMs = (text) => (text.includes('0141') ? 17_000 : 0);
		expect(await rig.change(RUN)).toMatchObject({
			outcome: 'unknown',
			after: 0,
		});
		await rig.clock.advance(60_000);
		expect(rig.plc.running).toBe(false);
	});

	it('expires by the clock when its timer is late', async () => {
		const rig = new Rig({
			logChange: async () => {
				const late = rig.clock.now() + 5000;
				rig.clock.now = () => late;
			},
		});
		expect(await rig.change(write(D(5), 1))).toMatchObject(notSent('expired'));
		expect(rig.changesSent).toEqual([]);
	});

	it.each<[string, (rig: Rig) => void]>([
		[
			'profileChanged',
			({ link }) => link.setProfiles([{ ...PRESS, station: 2 }]),
		],
		['profileDeleted', ({ link }) => link.setProfiles([])],
		[
			'noLongerActive',
			({ link }) =>
				link.setProfiles([
					{ ...PRESS, isActive: false },
					{ ...OVEN, isActive: true },
				]),
		],
		['networkChanged', ({ link }) => link.noteNetworkChange()],
		['background', ({ link }) => link.setForeground(false)],
		['disconnected', ({ link }) => link.disconnect(PRESS)],
	])(
		'is cancelled as %s, before it starts or on its way',
		async (code, upset) => {
			const early = new Rig();
			const target = early.pin();
			upset(early);
			expect(await early.change(write(D(5), 1), target)).toMatchObject(
				notSent(code),
			);
			expect(early.network.dials).toBe(0);

			const late: Rig = new Rig({
				logChange: async ({ outcome }) => outcome === 'unknown' && upset(late),
			});
			expect(await late.change(write(D(5), 1))).toMatchObject(notSent(code));
			await late.clock.advance(10_000);
			expect(late.changesSent).toEqual([]);
		},
	);

	it('ends first when the app leaves the foreground, and then the socket closes', async () => {
		const rig = new Rig();
		rig.whenSeen('41', () => rig.link.setForeground(false));
		expect(await rig.change(STOP)).toMatchObject({ outcome: 'confirmed' });
		expect(rig.network.openSockets).toBe(0);
	});

	it('no longer keeps the socket from closing once it has ended', async () => {
		const rig = new Rig();
		await rig.change(STOP);
		void rig.link.test(PRESS);
		rig.link.setForeground(false);
		expect(rig.network.openSockets).toBe(0);
	});

	it('is not read back on another network, where the address may be another PLC', async () => {
		const rig = new Rig();
		rig.whenSeen('47', () => rig.link.noteNetworkChange());
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			outcome: 'unknown',
			after: null,
		});
		expect(rig.network.dials).toBe(1);
	});
});

describe('the change log', () => {
	it('holds the change as unknown before it leaves, and its outcome after', async () => {
		const rig = new Rig();
		let storedAtSending: string[] = [];
		rig.whenSeen(
			'47',
			() => (storedAtSending = rig.logged.map(({ outcome }) => outcome)),
		);
		const record = await rig.change(write(D(5), 1));
		expect(storedAtSending).toEqual(['unknown']);
		expect(rig.logged).toMatchObject([{ id: record.id, before: 0 }, record]);
	});

	it.each([
		[write(D(5), 1), 200],
		[STOP, 0],
	])('holds up %j for %i ms when it hangs', async (change, waitMs) => {
		const rig = new Rig({ logChange: () => new Promise(() => undefined) });
		await rig.change(change);
		const index = rig.module.log.findIndex(({ code }) =>
			['41', '47'].includes(code),
		);
		const [read, sent] = rig.module.log.slice(index - 1).map(({ at }) => at);
		expect(sent).toBe(Number(read) + 2 + waitMs);
	});

	it.each([
		['rejects', () => Promise.reject(new Error('Disk full'))],
		[
			'throws',
			() => {
				throw new Error('Disk full');
			},
		],
	])('blocks nothing when it %s', async (_, logChange) => {
		expect(await new Rig({ logChange }).change(write(D(5), 1))).toMatchObject({
			outcome: 'confirmed',
		});
	});
});
