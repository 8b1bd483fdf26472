import { describe, expect, it } from 'vitest';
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

	it('is dropped unless it leaves within twice the timeout', async () => {
		const rig = new Rig({ profile: { retries: 3 } });
		rig.module.silent = true;
		rig.clock.after(4050, () => (rig.module.silent = false));
		expect(await rig.change(write(D(5), 1))).toMatchObject({
			...notSent('expired'),
			durationMs: 4000,
		});
		await rig.clock.advance(60_000);
		expect(rig.changesSent).toEqual([]);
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

describe('the journal', () => {
	it('holds the change as unknown before it leaves, and its outcome after', async () => {
		const rig = new Rig();
		let storedAtSending: string[] = [];
		rig.whenSeen(
			'47',
			() => (storedAtSending = rig.logChange.map(({ outcome }) => outcome)),
		);
		const record = await rig.change(write(D(5), 1));
		expect(storedAtSending).toEqual(['unknown']);
		expect(rig.logChange).toMatchObject([{ id: record.id, before: 0 }, record]);
	});

	it.each([
		[write(D(5), 1), 200],
		[STOP, 0],
	])('holds up %j for %i ms when it hangs', async (change, waitMs) => {
		const rig = new Rig({ logChange: () => new Promise(() => undefined) });
		await rig.change(change);
		const [, read, sent] = rig.module.log.map(({ at }) => at);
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
