import { encodeFrame, makeRef, planRead, requestFrame } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { statusSource, ValueSource } from '..';
import { sleep } from '../cancellation';
import { startBatch } from '../../testing/batch';
import { D, live, OVEN, Rig, write } from '../../testing/rig';

const frameFor = (refs) => requestFrame(1, planRead(refs)[0].command);
const reply = (code, body) => encodeFrame({ station: 1, code, body });
const ahead = (extra) => ({ kind: 'rewrite', rewrite: (own) => extra + own });
const words = (first, length) =>
	Array.from({ length }, (_, index) => D(first + index));

/** An HMI on the same 9,600-baud converter, reading five times a second. */
function sharedRig(routing, hmiRefs, phaseMs = 0) {
	const rig = new Rig({ module: { baud: 9600, scanMs: 10, pieceLength: 8 } });
	rig.module.routing = routing;
	rig.clock.after(phaseMs, () =>
		rig.module.addClient({ frame: frameFor(hmiRefs), everyMs: 203 }),
	);
	return rig;
}

describe('a refresh', () => {
	it('costs one status read if anything changed, however many frames it has, and otherwise none', async () => {
		const rig = new Rig();
		const refs = words(0, 192);
		const setAll = (base) =>
			refs.forEach(({ address }) => rig.plc.set(`D${address}`, base + address));
		setAll(0);
		rig.poll(new ValueSource(refs), 1000);
		await rig.clock.advance(500);
		rig.module.log.length = 0;
		await rig.clock.advance(1000);
		setAll(1000);
		await rig.clock.advance(1000);
		expect(rig.wire.join(' ')).toBe('read read read read read read 40');
	});

	it("never shows another address's reply, repeated ahead of the true one", async () => {
		const rig = new Rig();
		rig.plc.set('D0', 111);
		rig.plc.set('D100', 222);
		await rig.read(D(0));
		const view = rig.open(new ValueSource([D(100)]), null);
		rig.module.queueFault('48', {
			kind: 'rewrite',
			rewrite: () => reply('48', '0006F'),
		});
		rig.module.queueFault('40', ahead(reply('48', '000DE')));
		expect(await rig.read(D(100))).toEqual(live(222));
		expect(view.shown).toEqual([live(222)]);
	});

	it('reads again what may be a copy of the last reply, even if the true one is lost', async () => {
		const rig = new Rig();
		rig.plc.set('D64', 2);
		rig.module.queueFault('46', { kind: 'duplicate', gapMs: 5 });
		rig.module.queueFault('46', { kind: 'loseRequest' });
		const values = await rig.clock.until(rig.startRead(words(0, 128)));
		expect(values.value[64]).toBe(2);
	});

	it("does not take another client's refusal for its own", async () => {
		const rig = new Rig();
		rig.module.queueFault('48', ahead(reply('48', 'A')));
		expect(await rig.read(D(0))).toEqual(live(0));
	});

	it('leaves a marked gap if the line never comes into step', async () => {
		const rig = new Rig();
		rig.module.chooseFault = ({ code }) =>
			code === '48' ? { kind: 'rewrite', rewrite: (own) => `${own}?` } : null;
		expect(await rig.read(D(0))).toMatchObject({
			failure: { code: 'outOfStep' },
		});
	});
});

describe.each(['everyone', 'lastWriter'])(
	'a converter that hands replies to %s',
	(routing) => {
		it.each([
			{ phaseMs: 0, refusesLoopBack: false },
			{ phaseMs: 80, refusesLoopBack: false },
			{ phaseMs: 160, refusesLoopBack: true },
		])(
			"never shows the HMI's value, and is mostly live once it has noticed the HMI: %j",
			async ({ phaseMs, refusesLoopBack }) => {
				const rig = sharedRig(routing, [makeRef('R', 0)], phaseMs);
				if (refusesLoopBack) rig.plc.refusedCommands.add('4E');
				rig.plc.set('R0', 9999);
				rig.plc.set('D0', 1);
				const view = rig.poll(new ValueSource([D(0)]), 1000);
				rig.poll(statusSource, 1000);
				while (!rig.status().isShared && rig.clock.now() < 60_000)
					await rig.clock.advance(1000);
				let liveSeconds = 0;
				for (let second = 0; second < 30; second++) {
					await rig.clock.advance(1000);
					if (view.reading('D0')?.state === 'live') liveSeconds++;
				}
				expect(view.shown.filter(({ value = 1 }) => value !== 1)).toEqual([]);
				expect(liveSeconds).toBeGreaterThan(24);
				expect(rig.status().isShared).toBe(true);
			},
		);

		it("does not let the HMI's point pass a condition", async () => {
			const rig = sharedRig(routing, [makeRef('M', 100)]);
			rig.plc.set('M100', 1);
			const waitFor = {
				kind: 'waitFor',
				ref: makeRef('M', 0),
				op: '=',
				value: 1,
				signed: true,
				timeoutMs: 60_000,
			};
			const end = await startBatch(rig, [
				waitFor,
				write(makeRef('Y', 0), 1),
			]).finish();
			expect([end.failure, rig.changesSent]).toEqual([
				{ code: 'conditionTimeout' },
				[],
			]);
		});
	},
);

describe('a module known to be shared', () => {
	async function settled(hmiRefs) {
		const rig = sharedRig('everyone', hmiRefs);
		rig.poll(statusSource, 1000);
		await rig.clock.advance(10_000);
		return rig;
	}

	it("is not dialled again for the other client's frames", async () => {
		const rig = await settled([D(0)]);
		const { dials } = rig.network;
		await rig.clock.advance(60_000);
		expect(rig.network.dials).toBe(dials);
	});

	it.each([1, 8])(
		"is read with another reply length than the HMI's, so a lost request is no risk (%i words)",
		async (count) => {
			const rig = await settled(words(100, count));
			rig.plc.set('D100', 9999);
			rig.spoilNextRead({ kind: 'loseRequest' });
			expect(
				(await rig.clock.until(rig.startRead(words(0, count)))).value,
			).toEqual(Array(count).fill(0));
		},
	);

	it('is no longer called shared five minutes after the other client has left', async () => {
		const rig = await settled([D(0)]);
		rig.module.routing = 'sender';
		await rig.clock.advance(302_000);
		expect(rig.status().isShared).toBe(false);
	});
});

describe('stray frames on a module known to be shared', () => {
	async function settled() {
		const rig = new Rig({ module: { scanMs: 10 } });
		rig.module.routing = 'everyone';
		const stopHmi = rig.module.addClient({
			frame: reply('46', '08D00100'),
			everyMs: 50,
		});
		const status = rig.poll(statusSource, 100);
		await rig.clock.advance(2000);
		stopHmi();
		status.poller.close();
		await rig.clock.advance(100);
		expect(rig.status().isShared).toBe(true);
		rig.plc.set('D0', 111);
		rig.plc.set('D100', 222);
		return rig;
	}
	const replyWith = (text) => ({ kind: 'rewrite', rewrite: () => text });

	it('undo the replies before them, even if they only repeat the last', async () => {
		const rig = await settled();
		// A foreign refusal puts the line one behind, and the last two reads are alike.
		for (const body of ['A', '0006F', '000DE'])
			rig.module.queueFault('48', replyWith(reply('48', body)));
		rig.module.queueFault('4E', ahead(reply('48', '000DE')));
		const reads = [0, 100, 100].map((address) => rig.startRead([D(address)]));
		const results = await rig.clock.until(Promise.all(reads));
		expect(results.map(({ value }) => value)).toEqual([[111], [222], [222]]);
	});

	it.each([
		['damaged', `${reply('48', '0006F').slice(0, -2)}?\x03`],
		['cut short', reply('48', '0006F').slice(0, 8)],
	])('undo the reply before them if they are %s', async (_, trueReply) => {
		const rig = await settled();
		rig.module.queueFault('48', replyWith(reply('48', '0270F') + trueReply));
		expect(await rig.read(D(0))).toEqual(live(111));
	});

	it('are told apart on a station that refuses 4E, though its neighbour opened the socket', async () => {
		const rig = await settled();
		rig.oven.refusedCommands.add('4E');
		expect(await rig.read(D(0), OVEN)).toEqual(live(0));
	});

	it('do not let a silent neighbour keep new values off the screen', async () => {
		const rig = await settled();
		rig.poll(statusSource, 1000, { ...OVEN, station: 9, timeoutMs: 5000 });
		const view = rig.poll(new ValueSource([D(0)]), 1000);
		await rig.clock.advance(30_000);
		expect(view.shown).toContainEqual(live(111));
	});
});

describe("another client's answer to a write", () => {
	it('is not reported as a refusal', async () => {
		const rig = new Rig();
		rig.module.queueFault('47', ahead(reply('47', 'A')));
		expect(await rig.change(write(D(0), 1))).toMatchObject({
			outcome: 'unknown',
			after: 1,
		});
	});

	it('is not checked by a status read, if that client reads the status too', async () => {
		const rig = new Rig({ module: { scanMs: 10 } });
		const status = reply('40', '0010000');
		rig.module.queueFault('40', { kind: 'duplicate', gapMs: 5 });
		rig.module.queueFault('47', {
			kind: 'sequence',
			frames: (own) => [reply('47', 'A'), status, own],
			gapMs: 30,
		});
		expect(await rig.change(write(D(0), 1))).toMatchObject({
			outcome: 'unknown',
			after: 1,
		});
	});

	it('is not a copy of the answer to the write before, when the second was lost', async () => {
		const rig = new Rig({
			module: { scanMs: 10 },
			logChange: () => sleep(rig.clock, 100),
		});
		rig.module.queueFault('47', { kind: 'duplicate', gapMs: 5 });
		rig.module.queueFault('47', { kind: 'loseRequest' });
		const changes = [0, 1].map((address) =>
			rig.link.change(rig.pin(), write(D(address), 1)),
		);
		expect(await rig.clock.until(Promise.all(changes))).toMatchObject([
			{ outcome: 'confirmed' },
			{ outcome: 'unknown' },
		]);
	});

	it('is not reported as a refusal with a status reply behind it', async () => {
		const rig = new Rig();
		const frames = (own) => [reply('47', 'A'), reply('40', '0010000'), own];
		rig.module.queueFault('47', { kind: 'sequence', frames, gapMs: 30 });
		expect(await rig.change(write(D(0), 1))).toMatchObject({
			outcome: 'unknown',
			after: 1,
		});
	});

	it('is not reported as accepted when the write was lost', async () => {
		const rig = new Rig();
		rig.module.routing = 'everyone';
		rig.module.addClient({ frame: reply('47', '01D001000001'), everyMs: 200 });
		rig.poll(statusSource, 1000);
		await rig.clock.advance(10_000);
		rig.module.queueFault('47', { kind: 'loseRequest' });
		expect(await rig.change(write(D(0), 1))).toMatchObject({
			outcome: 'unknown',
			after: 0,
		});
	});
});
