// The whole app, on what only a phone has. One file, because each file loads the app again.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
	fireGestureHandler,
	getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { setAppState } from '#/testing/fake-app-state';
import { setPhoneNetwork } from '#/testing/fake-netinfo';
import { nativeSockets } from '#/testing/fake-tcp-sockets';
import { layOutLists } from '#/testing/lay-out-lists';
import { openTab, press } from '#/testing/press';
import { renderApp } from '#/testing/render-app';
import { installSamplePlant } from '#/testing/sample-plant';
import { startStandIn } from '#/testing/stand-in';
import { historyAtFirstFrame, storedHistory } from '#/testing/stored-history';

const mockScreenLocks = new Set<string>();
const mockPick = jest.fn();
const mockShare = jest.fn();
let mockCrash: Error | null = null;

jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
	activate: async (tag: string) => mockScreenLocks.add(tag),
	deactivate: async (tag: string) => mockScreenLocks.delete(tag),
}));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
	getDocumentAsync: () => mockPick(),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
	shareAsync: (uri: string, options: object) => mockShare(uri, options),
}));
jest.mock('./features/sites/SitesScreen', () => {
	const { default: SitesScreen } = jest.requireActual(
		'./features/sites/SitesScreen',
	);
	return {
		__esModule: true,
		default() {
			if (mockCrash) throw mockCrash;
			return <SitesScreen />;
		},
	};
});

beforeEach(() => {
	setAppState('active');
	mockScreenLocks.clear();
	mockCrash = null;
});

const getButton = (name: string) =>
	screen.getByRole('button', { name, disabled: false });

const findButton = (name: string) => waitFor(() => getButton(name));

const type = async (label: string, text: string) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

const findRow = (name: string | RegExp) =>
	waitFor(() => {
		layOutLists();
		const row = screen.getByLabelText(name);
		expect(row).toBeVisible();
		return row;
	});

/** Skips the hold's duration, which the native recogniser times. */
const hold = (name: string) =>
	waitFor(() => {
		getButton(name);
		fireGestureHandler(getByGestureTestId('hold'), [
			{ state: State.BEGAN },
			{ state: State.ACTIVE, duration: 1500 },
			{ state: State.END },
		]);
	});

const moveApp = (state: 'active' | 'inactive' | 'background') =>
	act(async () => setAppState(state));

const expectScreenKeptOn = (isKeptOn: boolean) =>
	waitFor(() => expect(mockScreenLocks.size > 0).toBe(isKeptOn));

const expectStored = (entry: object) =>
	waitFor(async () =>
		expect(await storedHistory()).toContainEqual(
			expect.objectContaining(entry),
		),
	);

async function launchInPlant(tab: string) {
	const plant = await installSamplePlant();
	renderApp();
	await openTab(tab);
	return plant;
}

test('a first launch connects to a PLC, stops it, reads and writes', async () => {
	const fetch = jest
		.spyOn(globalThis, 'fetch')
		.mockRejectedValue(new Error('The app must make no HTTP request'));
	const { plc, module, port } = await startStandIn();
	plc.set('D0', 4321);
	renderApp();

	await press('I understand');
	await press('Add');
	await type('Name', 'Line 1');
	await type('Host', '127.0.0.1');
	await type('Port', String(port));
	// The stand-in shares this thread, so a slow render delays its replies.
	await type('Timeout (ms)', '10000');
	await press('Save');

	fireEvent.press(await findRow('Test Line 1'));
	await screen.findByText(/^Test passed/);
	await press('Activate Line 1');
	await screen.findByLabelText('PLC state, RUN');

	await press('Stop');
	await findButton('Hold to stop Line 1');
	expect(plc.running).toBe(true);
	await hold('Hold to stop Line 1');
	await screen.findByLabelText('PLC state, STOP');
	expect(plc.running).toBe(false);
	expect(module.seen('41')).toHaveLength(1);

	await openTab('Registers');
	await expectScreenKeptOn(false);
	await press('Read');
	await findRow('D0, 4321');
	await expectScreenKeptOn(true);

	fireEvent.press(await findRow('D5, 0'));
	// Android keeps part of a mounted field's old keypad, so each keypad needs a new field.
	const decimalField = await screen.findByLabelText('New value');
	await press('HEX');
	await waitFor(() => expect(decimalField).not.toBeOnTheScreen());
	await type('New value', '4d2');
	await press('SDEC');
	await press('Save');
	await findButton('Write 1234 to D5');
	expect(plc.get('D5')).toBe(0);
	await press('Write 1234 to D5');
	await screen.findByText(/^Line 1: D5 now reads 1234\./);
	await press('Close');
	expect(['D4', 'D5', 'D6'].map((label) => plc.get(label))).toEqual([
		0, 1234, 0,
	]);
	await findRow('D5, 1234');

	await openTab('Dashboard');
	await findButton('Run');
	await expectScreenKeptOn(false);
	expect(module.openSockets).toBe(1);
	await moveApp('background');
	await waitFor(() => expect(module.openSockets).toBe(0));
	plc.running = true;
	await moveApp('active');
	await screen.findByLabelText('PLC state, RUN');

	// Android rebuilds the screens, and reports its return before they listen again.
	await moveApp('background');
	screen.unmount();
	setAppState('active');
	renderApp();
	await openTab('Dashboard');
	await findButton('Stop');

	expect(fetch).not.toHaveBeenCalled();
});

describe('a write', () => {
	async function openConfirmation() {
		const plant = await launchInPlant('Registers');
		await type('Count', '1');
		await press('Read', /D0, 0$/);
		await type('New value', '77');
		await press('Save');
		await findButton('Write 77 to D0');
		return plant;
	}

	test('is stored before it leaves, and ends before the background closes the socket', async () => {
		const { plc, module } = await openConfirmation();
		const history = historyAtFirstFrame('47');
		module.onRequest = ({ code }) => code === '47' && setAppState('background');
		await press('Write 77 to D0');
		expect((await history)[0]).toMatchObject({
			kind: 'write',
			outcome: 'unknown',
		});

		await expectStored({ kind: 'write', outcome: 'confirmed', after: 77 });
		await waitFor(() => expect(module.openSockets).toBe(0));
		expect(plc.get('D0')).toBe(77);
		expect(module.seen('47')).toHaveLength(1);
	});

	test('is cancelled when the phone gets another address', async () => {
		const { module } = await openConfirmation();
		await act(async () =>
			setPhoneNetwork({ defaultType: 'cellular', wifiAddress: '192.0.2.9' }),
		);
		await screen.findByText('This device changed network');
		expect(
			screen.queryByRole('button', { name: 'Write 77 to D0', disabled: false }),
		).toBeNull();
		expect(module.seen('47')).toEqual([]);
	});
});

describe('a batch', () => {
	const HALF_DONE = /Changes made: step 1\. Not made: step 3\./;

	async function runToItsDelay() {
		const plant = await launchInPlant('More');
		await press('Batches', 'Run Pulse D1');
		await expectScreenKeptOn(false);
		const history = historyAtFirstFrame('47');
		await press('Start batch');
		await screen.findByText('Step 2 of 3');
		// On iOS the Run screen waits for the sheet to close, and must not open in the next test.
		await screen.findByRole('heading', { name: 'Pulse D1' });
		return { ...plant, historyAtStart: await history };
	}

	test('is stored first, keeps the screen on, and is aborted by the background', async () => {
		const { module, historyAtStart } = await runToItsDelay();
		expect(historyAtStart).toContainEqual(
			expect.objectContaining({ kind: 'batch' }),
		);
		// iOS is `inactive` under a notification, which must not end the run.
		await moveApp('inactive');
		await moveApp('active');
		await findButton('Stop batch');
		await expectScreenKeptOn(true);

		await moveApp('background');
		await expectStored({
			kind: 'batch',
			summary: expect.stringMatching(HALF_DONE),
			error: 'The app went to the background',
		});
		await expectScreenKeptOn(false);
		await moveApp('active');
		await screen.findAllByText(HALF_DONE);
		expect(module.seen('47')).toHaveLength(1);
	});

	test('is stopped by a crash, which says so and can be left', async () => {
		const { module } = await runToItsDelay();
		// React reports every error that a boundary catches.
		const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
		mockCrash = new Error('A screen broke.');
		await openTab('Sites');
		await screen.findByText(/batch has been stopped.*A screen broke\./);
		await expectScreenKeptOn(false);
		quiet.mockRestore();

		mockCrash = null;
		await press('Try again');
		await screen.findAllByText(HALF_DONE);
		expect(module.seen('47')).toHaveLength(1);
	});
});

test('with no Wi-Fi, Discover dials nothing, and a PLC on a cable still answers', async () => {
	setPhoneNetwork({ defaultType: 'cellular', ethernetAddress: '127.0.0.1' });
	await launchInPlant('Connections');
	await press('Test Line 1');
	await screen.findByText(/^Test passed/);

	await press('Discover');
	await screen.findByText('Connect to the plant network');
	expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
	expect(new Set(nativeSockets.connects.map(({ host }) => host)).size).toBe(1);

	await act(async () =>
		setPhoneNetwork({ defaultType: 'wifi', wifiAddress: '127.0.0.1' }),
	);
	await findButton('Scan');
});

test('a backup goes out by the share sheet, and comes in by the document picker', async () => {
	await launchInPlant('More');
	await press('Settings', 'Export');
	await waitFor(() => expect(mockShare).toHaveBeenCalledTimes(1));
	const [uri, options] = mockShare.mock.lastCall;
	expect(uri).toMatch(/\/plc-console-[\d-]+\.json$/);
	expect(options).toMatchObject({ mimeType: 'application/json' });
	const backup = JSON.parse(await new File(uri).text());
	expect(backup.profiles).toMatchObject([{ name: 'Line 1' }]);

	backup.profiles[0].name = 'Line 9';
	const copy = new File(Paths.cache, 'picked.json');
	copy.write(JSON.stringify(backup));
	mockPick.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
	await press('Import', 'Replace all');
	await openTab('Connections');
	await findRow('Test Line 9');
	expect(copy.exists).toBe(false);
});

test('pulling a zone down reads it again, and spins until the PLC answers', async () => {
	const spinner = () => screen.UNSAFE_getByType(RefreshControl);
	const { plc, module } = await launchInPlant('Sites');
	plc.set('D10', 41);
	await press(/^Bottling plant/, /^Filling hall/);
	await findRow(/Chiller, D10, 4\.1 °C$/);
	expect(spinner().props.refreshing).toBe(false);

	plc.set('D10', 57);
	let wasSpinning = false;
	module.onRequest = () => (wasSpinning ||= spinner().props.refreshing);
	fireEvent(spinner(), 'refresh');
	await findRow(/Chiller, D10, 5\.7 °C$/);
	expect(wasSpinning).toBe(true);
	await waitFor(() => expect(spinner().props.refreshing).toBe(false));
});
