import { StandInModule, StandInPlc } from '@plc/stand-in';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { networkSlice } from '#/states/slices/network';
import { LINE_1, startHarness } from '#/testing/harness';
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
