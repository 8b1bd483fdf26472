import { makeRef } from '@plc/fatek';
import { activateProfile } from '@plc/records';
import { makeEntry, SAMPLE, storeHolding } from '@plc/records/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as files from '#/services/files';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { layOutLists } from '#/testing/lay-out-lists';
import { choose, expectText, flip } from '#/testing/on-screen';
import { filterEntries, NO_FILTER, profileChoices } from './history-filter';
import HistoryScreen from './HistoryScreen';

const PUT_BACK = 'Put back -50 in D7 on Line 1';
const button = (name: string) => screen.getByRole('button', { name });

/** D7 on Line 1 went from −50 to −75, and then Line 2 became the active profile. */
async function afterAWrite() {
	const harness = await startHarness();
	const { runtime, plc, pass, pin, render } = harness;
	const write = async (change, target = pin()) => {
		void runtime.link.change(target, { kind: 'write', ...change });
		await pass(300);
	};
	plc.set('D7', 65486);
	await write({ ref: D(7), raw: 65461, format: 'SDEC', label: 'Offset' });
	await runtime.saveRecords((all) => activateProfile(all, LINE_2.id));
	return {
		...harness,
		write,
		editLine1: (change) =>
			runtime.saveRecords((all) => ({
				ok: true,
				value: {
					...all,
					profiles: all.profiles.map((profile) =>
						profile.id === LINE_1.id ? { ...profile, ...change } : profile,
					),
				},
			})),
		async open() {
			render(<HistoryScreen />);
			await pass(50);
			layOutLists();
			await pass(50);
		},
	};
}

test('Put back goes to the PLC that was written, and says that its value has moved on', async () => {
	const { open, pass, plc, plc2, changesSent } = await afterAWrite();
	plc.set('D7', 3);
	await open();
	expect(screen.getByText('Offset')).toBeOnTheScreen();
	expect(screen.getByText('Old value -50 · new value -75')).toBeOnTheScreen();

	fireEvent.press(button(PUT_BACK));
	await pass(1000);
	expect(screen.getByText('D7 no longer holds what was written')).toBeTruthy();
	expect(changesSent()).toHaveLength(1);
	fireEvent.press(button('Write -50 to D7'));
	await pass(300);
	expect([plc.get('D7'), plc2.get('D7')]).toEqual([65486, 0]);
});

test.each([
	[{ readOnly: true }, /^Line 1 is read-only/],
	[{ station: 9 }, /^No profile has this address/],
])('after %j, Put back is unavailable and says why', async (change, reason) => {
	const { open, editLine1 } = await afterAWrite();
	await editLine1(change);
	await open();
	expect(button(PUT_BACK)).toBeDisabled();
	expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('an older entry and a refused write offer no Put back', async () => {
	const { runtime, open, write, plc2 } = await afterAWrite();
	await runtime.logCommand(LINE_1, {
		kind: 'write',
		summary: 'Write 2 to D1',
		ok: true,
		error: null,
		durationMs: 9,
		outcome: 'confirmed',
		before: 65486,
		after: 2,
	});
	plc2.refusedCommands.add('47').add('49');
	await write({ ref: D(1), raw: 5 });
	await open();
	expect(screen.getByText('Refused')).toBeOnTheScreen();
	expect(screen.getByText('Old value 65486 · new value 2')).toBeOnTheScreen();
	expect(screen.getAllByRole('button', { name: /^Put back/ })).toHaveLength(1);
});

test('Share gives the filtered entries as text, with values as they were typed', async () => {
	const { runtime, open, write, plc2, pass } = await afterAWrite();
	plc2.set('D200:32', 1116798976);
	const float = { ref: makeRef('D', 200, true), format: 'FLOAT' };
	await write({ ...float, raw: 0x42a00000 });
	runtime.logRequest(LINE_1, 'read', 'Read D0', { code: 'silent' }, 7);
	await open();
	const shareFile = jest.spyOn(files, 'shareTextFile').mockResolvedValue();
	const share = async () => {
		fireEvent.press(button('Share'));
		await pass(50);
		return shareFile.mock.lastCall?.[1];
	};
	const all = await share();
	expect(all).toContain('Offset: Write -75 to D7\n');
	expect(all).toContain(
		'Write 80 to D200 and D201 (32-bit)\nConfirmed · Old value 72.5 · new value 80',
	);

	fireEvent.press(screen.getByRole('switch', { name: 'Failures only' }));
	const failures = await share();
	expect(failures).toContain('Read D0\nFailed · Connected, but no reply');
	expect(failures).not.toContain('Write');
});

test('the filters find a profile across a rename, a deleted one by name, and every change', async () => {
	const { runtime, editLine1, history } = await afterAWrite();
	const scrapped = { ...LINE_2, id: 'gone', name: 'Scrapped' };
	for (const kind of [
		'status',
		'read',
		'test',
		'run',
		'stop',
		'batch',
	] as const)
		await runtime.logCommand(scrapped, {
			kind,
			summary: kind,
			ok: true,
			error: null,
			durationMs: 1,
		});
	await editLine1({ name: 'Filler' });
	const entries = await history();
	const { profiles } = runtime.getRecordStore().records;
	const kinds = (filter) =>
		filterEntries(entries, { ...NO_FILTER, ...filter }, profiles).map(
			({ kind }) => kind,
		);
	expect(profileChoices(entries, profiles).map(({ label }) => label)).toEqual([
		'Filler',
		'Line 2',
		'Scrapped',
	]);
	expect(kinds({ profile: LINE_1.id })).toEqual(['write']);
	expect(kinds({ profile: 'Scrapped' })).toHaveLength(6);
	expect(kinds({ kind: 'changes' })).toEqual(['batch', 'stop', 'run', 'write']);
});

test('a filter finds an entry that is older than those the screen opened with', async () => {
	const { runtime, open, pass } = await afterAWrite();
	runtime.logRequest(LINE_1, 'read', 'The old failure', { code: 'silent' }, 1);
	for (let count = 0; count < 60; count++)
		runtime.logRequest(LINE_1, 'read', 'Read D0', null, 1);
	await open();
	expect(screen.getByText('62 of 62 entries')).toBeOnTheScreen();
	fireEvent.press(screen.getByRole('switch', { name: 'Failures only' }));
	expect(screen.queryByText('Nothing matches')).toBeNull();
	await pass(100);
	await act(async () => layOutLists());
	expect(screen.getByText('1 of 62 entries')).toBeOnTheScreen();
	expect(screen.getByText('The old failure')).toBeOnTheScreen();
});

test('it filters by profile and by failure, alone and together', async () => {
	const failed = { ok: false, error: 'Connection refused' };
	const unknown = { kind: 'write', ok: false, outcome: 'unknown' } as const;
	const history = [
		{ profileName: 'Line 1' },
		{ profileName: 'Line 1', ...failed },
		{ profileName: 'Scrapped line', station: 9 },
		{ profileName: 'Scrapped line', station: 9, ...unknown },
	].map((entry, index) =>
		makeEntry(-index, { ...entry, summary: `Command ${index}` }),
	);
	const { render, pass } = await startHarness({
		storage: await storeHolding({
			records: { ...SAMPLE.records, profiles: [LINE_1] },
			history,
		}),
	});
	async function shown() {
		await pass(600);
		layOutLists();
		return [0, 1, 2, 3].filter((index) =>
			screen.queryByText(`Command ${index}`),
		);
	}
	render(<HistoryScreen />);
	expect(await shown()).toEqual([0, 1, 2, 3]);
	flip('Failures only');
	expect(await shown()).toEqual([1, 3]);
	choose('Profile', 'Scrapped line');
	expect(await shown()).toEqual([3]);
	flip('Failures only');
	expect(await shown()).toEqual([2, 3]);
	choose('Kind', 'stop');
	expect(await shown()).toEqual([]);
	expectText('Nothing matches');
});
