import { encodeFrame } from '@plc/fatek';
import { StandInModule, StandInPlc } from '@plc/stand-in';
import { describe, expect, it } from 'vitest';
import {
	Cancellation,
	findStation,
	formatSubnet,
	parseSubnet,
	scanSubnet,
	statusSource,
	type ScanResult,
} from '..';
import { PRESS, Rig } from '../../testing/rig';

const FAR = { host: '192.168.2.200', port: 500 };
const PRESS_FOUND = {
	host: PRESS.host,
	port: 500,
	kind: 'plc',
	station: 1,
	running: true,
};

function startScan(rig: Rig) {
	const cancellation = new Cancellation();
	const probed: (ScanResult | null)[] = [];
	const done = scanSubnet(
		rig.link,
		{ subnet: '192.168.2', port: 500 },
		cancellation,
		(scanResult) => probed.push(scanResult),
	);
	const found = () => probed.filter(Boolean);
	return {
		cancellation,
		probed,
		found,
		finish: () => rig.clock.until(done).then(found),
	};
}

function withStation7(acceptMs = 0) {
	const rig = new Rig();
	const plc = new StandInPlc(7);
	const module = new StandInModule(rig.clock, [plc], { baud: 9600 });
	rig.network.place(PRESS, 'connectionRefused');
	rig.network.place(FAR, module, { acceptMs });
	return { rig, plc, module };
}

describe('a scan', () => {
	it('of a silent /24 takes under 18 s, 16 at once, with rows as they are found', async () => {
		const rig = new Rig();
		const scan = startScan(rig);
		await rig.clock.advance(10);
		expect(scan.found()).toEqual([PRESS_FOUND]);
		expect(await scan.finish()).toEqual([PRESS_FOUND]);
		expect(rig.clock.now()).toBeLessThan(18_000);
		expect(scan.probed).toHaveLength(254);
		expect(rig.network).toMatchObject({
			mostSocketsAtOnce: 16,
			openSockets: 0,
		});
		expect(rig.wire).toEqual(['40']);
	});

	it('finds station 7 through station 0, though it takes 800 ms to accept', async () => {
		const { rig, plc, module } = withStation7(800);
		plc.running = false;
		expect(await startScan(rig).finish()).toEqual([
			{ ...FAR, kind: 'plc', station: 7, running: false },
		]);
		expect(module.log.map(({ station }) => station)).toEqual([1, 0]);
	});

	it.each([
		[0, '0010000', { kind: 'plc', station: null, running: true }],
		[7, '4', { kind: 'plc', station: 7, running: null }],
		[7, '', { kind: 'silent' }],
	])('takes a reply from %i of "%s" as %j', async (station, body, finding) => {
		const { rig, module } = withStation7();
		module.chooseFault = () => ({
			kind: 'rewrite',
			rewrite: () => encodeFrame({ station, code: '40', body }),
		});
		expect(await startScan(rig).finish()).toEqual([{ ...FAR, ...finding }]);
	});

	it.each([{ kind: 'badLrc' }, { kind: 'dropSocket' }] as const)(
		'notes a host that answers with $kind apart from the PLCs',
		async (fault) => {
			const { rig, module } = withStation7();
			module.chooseFault = () => fault;
			expect(await startScan(rig).finish()).toEqual([
				{ ...FAR, kind: 'silent' },
			]);
		},
	);

	it.each<[string, (rig: Rig, cancellation: Cancellation) => void]>([
		[
			'cancelled',
			(_, cancellation) => cancellation.cancel({ code: 'cancelled' }),
		],
		['background', (rig) => rig.link.setForeground(false)],
		['networkChanged', (rig) => rig.link.noteNetworkChange()],
	])('ends at once when %s', async (code, end) => {
		const rig = new Rig();
		const scan = startScan(rig);
		await rig.clock.advance(1500);
		const [probed, dials] = [scan.probed.length, rig.network.dials];
		end(rig, scan.cancellation);
		await scan.finish();
		expect(scan.cancellation.reason).toEqual({ code });
		expect([rig.clock.now(), scan.probed.length]).toEqual([1500, probed]);
		expect(rig.network).toMatchObject({ dials, openSockets: 0 });
	});
});

describe('a module that the app is using', () => {
	it('is asked on the socket that it already has', async () => {
		const rig = new Rig();
		const view = rig.poll(statusSource, 1000);
		await rig.clock.advance(10);
		expect(await startScan(rig).finish()).toEqual([PRESS_FOUND]);
		expect(rig.module.socketsOpened).toBe(1);
		expect(view.shown).toMatchObject([{ state: 'live' }]);
	});

	it('is not listed once it has stopped answering', async () => {
		const rig = new Rig();
		await rig.clock.until(rig.link.test(PRESS));
		rig.module.silent = true;
		expect(await startScan(rig).finish()).toEqual([]);
	});

	it('is taken back from the scan at once, and still found', async () => {
		const rig = new Rig({ module: { scanMs: 100 } });
		const scan = startScan(rig);
		await rig.clock.advance(10);
		expect((await rig.clock.until(rig.link.test(PRESS))).ok).toBe(true);
		expect(await scan.finish()).toEqual([PRESS_FOUND]);
		expect(rig.module.mostSocketsAtOnce).toBe(1);
	});

	it('is found while the app tries it at the wrong station', async () => {
		const rig = new Rig({ profile: { station: 9 } });
		rig.poll(statusSource, 1000);
		expect(await startScan(rig).finish()).toEqual([PRESS_FOUND]);
	});

	it('is found though a withdrawn poll left a socket open', async () => {
		const rig = new Rig();
		rig.poll(statusSource, 1000).poller.pause();
		await rig.clock.advance(10);
		expect(await startScan(rig).finish()).toEqual([PRESS_FOUND]);
		expect(rig.module.mostSocketsAtOnce).toBe(1);
	});
});

describe('Find station', () => {
	it('sweeps on one socket to a PLC that ignores station 0', async () => {
		const { rig, plc, module } = withStation7();
		plc.answersStationZero = false;
		expect(await startScan(rig).finish()).toEqual([{ ...FAR, kind: 'silent' }]);
		const asked: number[] = [];
		const sweep = findStation(rig.link, FAR, new Cancellation(), (station) =>
			asked.push(station),
		);
		expect(await rig.clock.until(sweep)).toMatchObject({ station: 7 });
		expect(asked).toEqual([2, 3, 4, 5, 6, 7]);
		expect(module.socketsOpened).toBe(2);
	});

	it('takes the number from a late reply, not from the question', async () => {
		const { rig, module } = withStation7();
		module.chooseFault = () => ({ kind: 'delay', ms: 450 });
		const sweep = findStation(
			rig.link,
			FAR,
			new Cancellation(),
			() => undefined,
		);
		expect(await rig.clock.until(sweep)).toMatchObject({ station: 7 });
	});

	it('ends at 254, or when cancelled', async () => {
		const { rig, module } = withStation7();
		module.silent = true;
		const sweep = (cancelAt: number) => {
			const cancellation = new Cancellation();
			return rig.clock.until(
				findStation(
					rig.link,
					FAR,
					cancellation,
					(station) =>
						station === cancelAt && cancellation.cancel({ code: 'cancelled' }),
				),
			);
		};
		expect(await sweep(0)).toEqual({ ...FAR, kind: 'silent' });
		expect(module.log.at(-1)?.station).toBe(254);
		expect(await sweep(10)).toBeNull();
		expect(module.log.at(-1)?.station).toBe(9);
	});
});

describe('a typed subnet', () => {
	it.each([
		'192.168.2',
		' 192.168.2.x ',
		'192.168.002.0/24',
		'192.168.2.77',
		'192.168.2.',
	])('reads "%s"', (text) => {
		const subnet = parseSubnet(text);
		expect(subnet.ok && formatSubnet(subnet.value)).toBe('192.168.2.0/24');
	});

	it.each([
		'',
		'192.168',
		'192.168.256',
		'192.168.2.300',
		'192.168.2.0/16',
		'plant',
	])('refuses "%s"', (text) => {
		expect(parseSubnet(text)).toEqual({
			ok: false,
			error: { code: 'notSubnet' },
		});
	});
});
