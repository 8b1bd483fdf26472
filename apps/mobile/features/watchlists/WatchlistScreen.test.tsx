import { makeRef } from '@plc/fatek';
import { first, SAMPLE } from '@plc/records/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { setParams } from '#/testing/fake-router';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { layOutLists } from '#/testing/lay-out-lists';
import { AddToWatchlist } from './AddToWatchlist';
import WatchlistScreen from './WatchlistScreen';
import WatchlistsScreen from './WatchlistsScreen';

const FILLER = first(SAMPLE.records.watchlists);

beforeEach(() => setParams({ id: FILLER.id }));
const type = (label, text) =>
	fireEvent.changeText(screen.getByLabelText(label), text);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectRow = (name) =>
	expect(screen.getByLabelText(name)).toBeOnTheScreen();
const itemsAt = (refs, watchlistId = FILLER.id) =>
	refs.map((ref, position) => ({
		...first(SAMPLE.records.watchItems),
		id: `${watchlistId}-${position}`,
		label: '',
		watchlistId,
		ref,
		position,
	}));
const inputs = (count) =>
	Array.from({ length: count }, (_, address) => makeRef('X', address));

async function open(records = {}, element = <WatchlistScreen />) {
	const harness = await startHarness({ records });
	harness.render(element);
	layOutLists();
	await harness.pass(600);
	async function tap(...names) {
		for (const name of names) {
			fireEvent.press(screen.getByRole('button', { name, disabled: false }));
			await harness.pass(600);
		}
	}
	const stored = () => harness.runtime.store.getState().records;
	return { ...harness, tap, stored };
}

test('a row opens the value sheet, and shows a negative write beside the unsigned word', async () => {
	const { tap, pass, plc } = await open();
	await tap('Bottles, D0, 0', 'SDEC');
	type('New value', '−75');
	await tap('Save', 'Write -75 to D0', 'Close');
	await pass(1000);
	expect(plc.get('D0')).toBe(65461);
	expectRow('SDEC -75, Bottles, D0, 65461');
	expectText('65461 (-75)');

	await tap(/Bottles, D0/, 'Edit item');
	expect(screen.getByLabelText('Label')).toHaveDisplayValue('Bottles');
	expect(screen.queryByText(/already in this list/)).toBeNull();
	await tap('Format');
	fireEvent(
		screen.UNSAFE_getByProps({ mode: 'dropdown' }),
		'valueChange',
		'SDEC',
		3,
	);
	expectText(/SDEC is signed decimal/);
});

test('Add item keeps the last Type, takes a step relay, and points out a repeat', async () => {
	const { tap, pass, plc } = await open();
	plc.set('S20', 1);
	await tap('Add item');
	type('Address', '0');
	expectText('D0 is already in this list, as “Bottles”.');
	type('Address', 's20');
	expect(screen.queryByText(/already in this list/)).toBeNull();
	await tap('Save', 'Add item');
	type('Address', '20');
	expectText('S20 is already in this list.');
	type('Address', '21');
	await tap('Save');
	layOutLists();
	await pass(1000);
	expectRow('S20, ON');
	expectRow('S21, OFF');
});

test('a list whose profile was deleted is edited from its own screen', async () => {
	const { tap, pass, plc2 } = await open({
		watchlists: [{ ...FILLER, profileId: 'deleted' }],
	});
	plc2.set('D0', 7);
	await tap('No connection, Bottles, D0, —');
	expect(screen.getByLabelText('Label')).toHaveDisplayValue('Bottles');
	await tap('Cancel', 'Edit Filler', 'Profile');
	fireEvent(
		screen.UNSAFE_getByProps({ mode: 'dropdown' }),
		'valueChange',
		LINE_2.id,
		2,
	);
	await tap('Save');
	await pass(1000);
	expectRow('Bottles, D0, 7');
});

test('a list that follows the active profile is told apart from one tied to it', async () => {
	const watchlists = [
		{ ...FILLER, profileId: null },
		{ ...FILLER, id: 'tied', name: 'Tied' },
	];
	await open({ watchlists }, <WatchlistsScreen />);
	expectRow('Filler, 3 items · Active profile, now Line 1');
	expectRow('Tied, 0 items · Line 1');
	screen.unmount();
	await open({ watchlists });
	expectText('Active profile, now Line 1');
	screen.unmount();
	await open();
	expect(screen.queryByText(/Active profile/)).toBeNull();
});

test('a range is added without its repeats, and only to a list with room', async () => {
	const named = (id) => ({ ...FILLER, id, name: id });
	const onAdded = jest.fn();
	const { tap, stored, notices } = await open(
		{
			watchlists: [FILLER, named('Whole'), named('Crowded')],
			watchItems: [
				...itemsAt(inputs(2)),
				...itemsAt(inputs(24), 'Whole'),
				...itemsAt(
					Array.from({ length: 41 }, (_, address) => D(address)),
					'Crowded',
				),
			],
		},
		<AddToWatchlist
			registers={inputs(24)}
			format="DEC"
			profileId={LINE_1.id}
			onAdded={onAdded}
		/>,
	);
	expect(
		screen.getByLabelText(/^Whole.*24 addresses are already there/),
	).toBeDisabled();
	expect(screen.getByLabelText(/^Crowded.*only 23 more/)).toBeDisabled();
	await tap(/^Filler.*2 addresses are already there/);
	expect(
		stored()
			.watchItems.filter(({ watchlistId }) => watchlistId === FILLER.id)
			.map(({ ref }) => ref),
	).toEqual(inputs(24));
	expect(notices()).toMatchObject([
		{
			title: 'Added 22 addresses to Filler',
			text: '2 addresses are already there',
		},
	]);
	expect(onAdded).toHaveBeenCalled();
});
