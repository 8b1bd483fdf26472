import { makeRef } from '@plc/fatek';
import { SAMPLE } from '@plc/records/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { setParams } from '#/testing/fake-router';
import { D, startHarness } from '#/testing/harness';
import { button, choose, expectText, type } from '#/testing/on-screen';
import BatchesScreen from './BatchesScreen';
import BatchScreen from './BatchScreen';
import RunScreen from './RunScreen';
import { StartSheet } from './StartSheet';

beforeEach(() => setParams({ id: 'pulse' }));

const [WRITE, DELAY, LAST_WRITE] = SAMPLE.records.steps;

async function startWith(records) {
	const harness = await startHarness({ records });
	const { open, tap } = harness;
	return {
		...harness,
		async startRun() {
			await open(<BatchesScreen />);
			await tap('Run Pulse D1', 'Start batch');
			await open(<RunScreen />);
		},
	};
}

test('the start sheet names the written points that are forced, for as long as they are', async () => {
	const { plc, pin, render, pass } = await startHarness();
	const refs = [makeRef('Y', 3), makeRef('M', 7), D(1), makeRef('Y', 3)];
	const steps = refs.map((ref) => ({ kind: 'write', ref, raw: 1 }) as const);
	plc.forcedPoints.add('Y3').add('Y4');
	render(
		<StartSheet
			plan={{ name: 'Flush', target: pin(), steps }}
			onClose={jest.fn()}
		/>,
	);
	await pass(100);
	expect(screen.getByText('Forced: Y3')).toBeOnTheScreen();
	expect(screen.getByText(/will hold/)).toBeOnTheScreen();

	plc.forcedPoints.clear();
	await pass(2000);
	expect(screen.queryByText(/Forced/)).toBeNull();
});

test('a write moved behind two waits is sent only after the time and the condition', async () => {
	const { open, startRun, tap, pass, clock, plc, changesSent } =
		await startWith({ steps: [WRITE] });
	await open(<BatchScreen />);
	async function saveStep() {
		fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]);
		await pass(1000);
	}
	await tap('Add step');
	choose('Kind', 'Wait until a time');
	type('Time', '24:00');
	await saveStep();
	expectText(/from 00:00 to 23:59/);
	type('Time', ' 7:30');
	await saveStep();
	await tap('Add step');
	choose('Kind', 'Wait for a condition');
	choose('Comparison', '<');
	type('Address', '2');
	type('Value', '−1');
	type('Timeout (ms)', '600000');
	await saveStep();

	await tap('Reorder');
	const down = 'Move down, Write 1 to D1';
	await tap(down, down, 'Done');
	expect(button('3. Write 1 to D1')).toBeOnTheScreen();
	await tap('Save');

	clock.setWallTime(new Date(2030, 2, 4, 22).getTime());
	await startRun();
	expectText(/Until Tue 5 Mar 2030, 07:30:00/);
	plc.set('D2', 40);
	clock.setWallTime(new Date(2030, 2, 5, 7, 30).getTime());
	await pass(2000);
	expectText(/Read 40/);
	expect(changesSent()).toEqual([]);
	plc.set('D2', -5);
	await pass(2000);
	expectText(/Changes made: step 3\./);
	expect(changesSent()).toHaveLength(1);
});

test('a condition that is not met in time fails the run before its next write', async () => {
	const waitFor = {
		...DELAY,
		kind: 'waitFor',
		ref: makeRef('X', 0),
		op: '=',
		value: 1,
		ms: null,
		timeoutMs: 500,
	};
	const { startRun, changesSent } = await startWith({
		steps: [WRITE, waitFor, LAST_WRITE],
	});
	await startRun();
	expectText(/The condition was not met in time/);
	expectText(/Not made: step 3\./);
	expect(changesSent()).toHaveLength(1);
});

test('one save moves a batch and its action to another profile, after asking', async () => {
	const { open, tap } = await startWith({});
	await open(<BatchScreen />);
	choose('Profile', 'Line 2');
	await tap('Save');
	expectText('Move to Line 2?');
	expectText(/its action Flush will both run on Line 2/);
	await tap('Move to Line 2');
	await open(<BatchesScreen />);
	expectText('3 steps · Line 2');
});
