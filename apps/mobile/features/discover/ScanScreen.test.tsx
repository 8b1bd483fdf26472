import { StandInModule, StandInPlc } from '@plc/stand-in';
import { act, fireEvent, screen } from '@testing-library/react-native';
import ProfileScreen from '#/features/connections/ProfileScreen';
import { networkSlice } from '#/states/slices/network';
import { LINE_1, startHarness } from '#/testing/harness';
import { button, type } from '#/testing/on-screen';
import ScanScreen from './ScanScreen';

const joined = (wifiAddress: string, wifiMask = '255.255.255.0') =>
	networkSlice.actions.changed({
		wifiAddress,
		wifiMask,
		ownAddress: wifiAddress,
	});
const rows = () =>
	screen
		.queryAllByRole('button', { name: /^127\./ })
		.map(({ props }) => props.accessibilityLabel)
		.sort();

test('the results and port outlast the screen but not the network, and saved PLCs are marked', async () => {
	const { runtime, network, clock, pass, render } = await startHarness();
	const { port } = LINE_1;
	network.place(
		{ host: '127.0.0.9', port },
		new StandInModule(clock, [new StandInPlc(1)]),
	);
	runtime.store.dispatch(joined('127.0.0.1'));
	const { unmount } = render(<ScanScreen />);
	await pass(50);
	expect(screen.queryByText(/wider/)).toBeNull();
	fireEvent.changeText(screen.getByLabelText('Port'), String(port));
	const scan = screen.getByRole('button', { name: 'Scan' });
	fireEvent.press(scan);
	fireEvent.press(scan);
	await act(() => clock.advance(20_000));
	unmount();

	render(<ScanScreen />);
	await pass(50);
	expect(screen.getByText(/^254 of 254/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Port')).toHaveDisplayValue(String(port));
	expect(rows()).toEqual([
		'127.0.0.1, Station 1 · RUN · Saved as Line 1',
		'127.0.0.9, Station 1 · RUN',
	]);

	act(() => void runtime.store.dispatch(joined('127.0.1.1', '255.255.252.0')));
	expect(rows()).toEqual([]);
	expect(
		screen.getByText(/^It is a \/22, and a scan covers one \/24/),
	).toBeOnTheScreen();
});

test('Find station finds a PLC that answers neither station 1 nor station 0, and prefills the form', async () => {
	const { runtime, network, clock, pass, tap, render } = await startHarness();
	const plc = new StandInPlc(7);
	plc.answersStationZero = false;
	const module = new StandInModule(clock, [plc]);
	network.place({ host: '127.0.0.9', port: 5611 }, module);
	runtime.store.dispatch(joined('127.0.0.1'));
	render(<ScanScreen />);
	await pass(50);
	type('Port', '5611');
	await tap('Scan');
	await act(() => clock.advance(20_000));
	expect(button(/^127\./)).toBeNull();
	const scanSockets = module.socketsOpened;

	await tap('Find station of 127.0.0.9');
	await pass(2000);
	await tap('127.0.0.9, Station 7 · RUN');
	expect(module.socketsOpened - scanSockets).toBe(1);
	expect(module.log).toEqual(module.seen('40'));

	render(<ProfileScreen />);
	expect(screen.getByLabelText('Station')).toHaveDisplayValue('7');
	expect(screen.getByLabelText('Port')).toHaveDisplayValue('5611');
});
