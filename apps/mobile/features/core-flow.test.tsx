import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
	fireGestureHandler,
	getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { setAppState } from '#/testing/fake-app-state';
import { setPhoneNetwork } from '#/testing/fake-netinfo';
import { layOutLists } from '#/testing/lay-out-lists';
import { openTab, press } from '#/testing/press';
import { renderApp } from '#/testing/render-app';
import { startStandIn } from '#/testing/stand-in';

const getButton = (name: string) =>
	screen.getByRole('button', { name, disabled: false });

const findButton = (name: string) => waitFor(() => getButton(name));

const type = async (label: string, text: string) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

const findRow = (name: string) =>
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

// One test, because the device's runtime lasts as long as this file does.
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
	await press('Read');
	await findRow('D0, 4321');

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
	await screen.findByText('Line 1: D5 now reads 1234.');
	expect(['D4', 'D5', 'D6'].map((label) => plc.get(label))).toEqual([
		0, 1234, 0,
	]);
	await findRow('D5, 1234');

	await openTab('Dashboard');
	await findButton('Run');
	expect(module.openSockets).toBe(1);
	await act(async () => setAppState('background'));
	await waitFor(() => expect(module.openSockets).toBe(0));
	plc.running = true;
	await act(async () => setAppState('active'));
	await screen.findByLabelText('PLC state, RUN');

	// Android rebuilds the screens, and reports its return before they listen again.
	await act(async () => setAppState('background'));
	screen.unmount();
	setAppState('active');
	renderApp();
	await openTab('Dashboard');
	await findButton('Stop');

	await openTab('Connections');
	await act(async () => setPhoneNetwork({ defaultType: 'cellular' }));
	await press('Discover');
	await screen.findByText('Connect to the plant network');

	expect(fetch).not.toHaveBeenCalled();
});
