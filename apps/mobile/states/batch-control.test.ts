import { makeRef } from '@plc/fatek';
import { changesMadeText, sawText, stepText } from '#/i18n/run-text';
import { D, startHarness } from '#/testing/harness';

const Y1 = makeRef('Y', 1);
const set = (raw) => ({ kind: 'write', ref: Y1, raw });
const PULSE = [set(1), { kind: 'delay', ms: 60_000 }, set(0)];

async function startRun(steps, prepare?) {
	const harness = await startHarness();
	prepare?.(harness);
	void harness.runtime.startBatch({
		name: 'Pulse',
		target: harness.pin(),
		steps,
	});
	const entries = async (kind) =>
		(await harness.history()).filter((entry) => entry.kind === kind);
	return { ...harness, entries };
}

describe("a run's History entry", () => {
	it('calls a change unsure before it leaves, and ends as one entry', async () => {
		let atSending;
		const { clock, entries } = await startRun(PULSE, ({ module, history }) => {
			module.onRequest = ({ code }) => {
				if (code === '42') atSending ??= history();
			};
		});
		await clock.advance(61_000);
		expect((await atSending).at(-1).summary).toBe(
			'Pulse: Not finished. May have been made: step 1. Not made: step 3.',
		);
		expect(await entries('batch')).toMatchObject([
			{ summary: 'Pulse: Done. Changes made: steps 1 and 3.', ok: true },
		]);
	});

	it('tells the next launch, once, which changes a killed run did not make', async () => {
		const { clock, storage } = await startRun(PULSE);
		await clock.advance(1000);
		const { runtime, notices, history } = await startHarness({ storage });
		await runtime.reportInterruptedRun();
		const text = 'Changes made: step 1. Not made: step 3.';
		expect(notices()).toMatchObject([
			{ tone: 'danger', text: expect.stringContaining(text) },
		]);
		expect(
			(await history()).find(({ kind }) => kind === 'batch'),
		).toMatchObject({
			ok: false,
			summary: expect.stringContaining(text),
			error: 'The app was closed during the batch',
		});
		expect(await runtime.getRecordStore().findInterruptedRun()).toBeNull();
	});

	it('is not taken for an interrupted one while it runs', async () => {
		const { clock, runtime, notices } = await startRun(PULSE);
		await clock.advance(1000);
		await runtime.reportInterruptedRun();
		expect(notices()).toEqual([]);
	});
});

it('logs each Read step, with its value or its failure', async () => {
	const reads = [D(1), D(2)].map((ref) => ({ kind: 'read', ref }));
	const { clock, entries } = await startRun(reads, ({ plc }) => {
		plc.set('D1', 5);
		plc.refusedAddresses.add('D2');
	});
	await clock.advance(1000);
	expect(await entries('read')).toMatchObject([
		{
			summary: 'Read D2',
			ok: false,
			error: expect.stringContaining('illegal address'),
		},
		{ summary: 'Read D1: 5', ok: true },
	]);
});

it.each([
	[0, 'No changes were made. Not made: the last 50, from step 1 on.'],
	[3, 'Changes made: steps 1, 3 and 5. Not made: the last 47, from step 7 on.'],
	[
		27,
		'Changes made: the first 27, up to step 53. Not made: the last 23, from step 55 on.',
	],
	[50, 'All 50 changes were made.'],
])('words %i changes made of 50', (made, text) => {
	const steps = Array.from({ length: 100 }, (_, index) => PULSE[index % 2]);
	const reports = steps.map((_, index) =>
		index < 2 * made
			? { state: 'done', record: { ok: true } }
			: { state: 'pending' },
	);
	expect(changesMadeText(steps, { reports })).toBe(text);
});

it('says that a condition is signed, and what its value is unsigned', () => {
	const step = {
		kind: 'waitFor',
		ref: D(4),
		op: '>',
		value: 5,
		signed: true,
		timeoutMs: 900,
	};
	expect(stepText(step)).toBe('Wait for D4 > 5 (signed), up to 900 ms');
	expect(sawText(D(4), 40_000, true)).toBe(
		'Read -25536 as signed, which is 40000 unsigned',
	);
});
