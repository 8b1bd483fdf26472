import { makeRef } from '@plc/fatek';
import { activateProfile } from '@plc/records';
import { first, SAMPLE } from '@plc/records/testing';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';

test('a flapping link logs one counted pair in ten minutes, for each PLC', async () => {
	const { runtime, clock, history } = await startHarness();
	async function flap(profile) {
		runtime.logReachability(profile, { code: 'silent' }, 1);
		await clock.advance(30_000);
		runtime.logReachability(profile, null, 1);
		await clock.advance(30_000);
	}
	await flap(LINE_2);
	for (let minute = 0; minute < 11; minute++) await flap(LINE_1);
	expect(
		(await history()).map(
			({ profileName, summary }) => `${profileName}: ${summary.split(',')[0]}`,
		),
	).toEqual([
		'Line 1: Back online',
		'Line 1: Went offline',
		'Line 1: Back online 10 times',
		'Line 1: Went offline 10 times',
		'Line 2: Back online',
		'Line 2: Went offline',
	]);
});

test('an entry takes the name that its own PLC has for the address', async () => {
	const { watchlists, watchItems, devices } = SAMPLE.records;
	const list = { ...first(watchlists), profileId: null };
	const actor = first(devices.filter((one) => one.kind === 'actor'));
	const Y9 = makeRef('Y', 9);
	const { runtime, history } = await startHarness({
		records: {
			watchlists: [list],
			watchItems: [
				{
					...first(watchItems),
					watchlistId: list.id,
					ref: D(9),
					label: 'Level',
				},
			],
			devices: [{ ...actor, profileId: LINE_1.id, ref: Y9, name: 'Pump' }],
		},
	});
	async function labelsOn(profile) {
		for (const ref of [D(9), Y9])
			runtime.logRequest(profile, 'read', 'Read', null, 1, ref);
		return (await history()).slice(0, 2).map(({ label }) => label);
	}
	expect(await labelsOn(LINE_1)).toEqual(['Pump', 'Level']);
	expect(await labelsOn(LINE_2)).toEqual([null, null]);
	await runtime.saveRecords((all) => activateProfile(all, LINE_2.id));
	expect(await labelsOn(LINE_2)).toEqual([null, 'Level']);
});
