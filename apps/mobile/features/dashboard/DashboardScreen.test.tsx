import { activateProfile } from '@plc/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { LongPressGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LINE_1, LINE_2, startHarness } from '#/testing/harness';
import DashboardScreen from './DashboardScreen';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const press = (name: string | RegExp) =>
	act(async () => fireEvent.press(button(name)));
const expectTiles = (...names: (string | RegExp)[]) =>
	names.forEach((name) =>
		expect(screen.getByLabelText(name)).toBeOnTheScreen(),
	);

/** As the gesture library reports a whole hold. */
function hold() {
	const { handlers } = getByGestureTestId('hold') as LongPressGesture;
	act(() => handlers.onBegin?.({} as never));
	act(() => handlers.onStart?.({ duration: 1500 } as never));
}

test('it shows the scan time, and explains the flags that could mislead', async () => {
	const { plc, pass, render } = await startHarness();
	plc.setScanTime({ now: 7, longest: 12, shortest: 2 });
	render(<DashboardScreen />);
	await pass(200);
	expectTiles(
		'Scan time, 7 ms, Longest 12 ms',
		/^CPU emergency-stop flag, Not set, Not the machine’s button/,
		/^Battery, Not reported, The PLC only warns of a low battery/,
	);
});

test('it carries on when the scan time is refused', async () => {
	const { plc, pass, render } = await startHarness();
	plc.refusedAddresses.add('R4136').add('R4137');
	render(<DashboardScreen />);
	await pass(3000);
	expectTiles('Scan time, —, This PLC does not give it.', 'PLC state, RUN');
	expect(button('Stop')).toBeEnabled();
});

test('Stop stays enabled when command 53 is ignored and the timeout is 5 s', async () => {
	const { plc, pass, render } = await startHarness({
		records: { profiles: [{ ...LINE_1, timeoutMs: 5000 }] },
	});
	plc.ignoredCommands.add('53');
	render(<DashboardScreen />);
	for (let ms = 0; ms < 25_000; ms += 500) {
		await pass(500);
		expect(screen.getByLabelText('Stop')).toBeEnabled();
	}
	expectTiles('Model, —, This PLC does not give it.');
});

test('the Run sheet lists the faults', async () => {
	const { plc, pass, render } = await startHarness();
	plc.running = false;
	plc.flags.ladderChecksumError = plc.flags.watchdogError = true;
	render(<DashboardScreen />);
	await pass(200);
	await press('Run');
	expect(screen.getByText('Line 1 reports a fault')).toBeOnTheScreen();
	expect(
		screen.getByText(/^Ladder checksum error: .*\sWatchdog error: /),
	).toBeOnTheScreen();
});

test.each([
	{ isClosed: true, sent: 0 },
	{ isClosed: false, sent: 1 },
])(
	'a Run held while the PLC is silent shows as pending, and sends $sent with closed $isClosed',
	async ({ isClosed, sent }) => {
		const { plc, module, pass, render, changesSent, notices } =
			await startHarness();
		plc.running = false;
		render(<DashboardScreen />);
		await pass(200);
		await press('Run');
		await pass(200);
		module.silent = true;
		hold();
		await pass(500);
		expect(screen.getByText('Pending')).toBeOnTheScreen();
		if (isClosed) await press('Close');
		module.silent = false;
		await pass(6000);
		expect(changesSent()).toHaveLength(sent);
		expect(plc.running).toBe(!isClosed);
		expect(notices()).toMatchObject([
			{ title: isClosed ? 'Not sent' : 'Confirmed' },
		]);
	},
);

test('the result of a Stop names its own PLC, though another is active by then', async () => {
	const { runtime, module, plc, plc2, pass, render, notices } =
		await startHarness();
	await runtime.saveRecords((all) => activateProfile(all, LINE_2.id));
	render(<DashboardScreen />);
	await pass(200);
	await press('Stop');
	await pass(200);
	module.queueFault('41', { kind: 'delay', ms: 1000 });
	hold();
	await pass(100);
	await press('Close');
	await pass(200);
	await press('Switch PLC');
	await press(/^Line 1/);
	expect(notices()).toEqual([]);
	await pass(2000);
	expect([plc.running, plc2.running]).toEqual([true, false]);
	expect(notices()).toMatchObject([{ text: 'Line 2 now reads STOP.' }]);
	expectTiles('PLC state, RUN');
});

test('Switch PLC shows nothing of the old PLC under the new name, and ends a Disconnect', async () => {
	const { runtime, plc, plc2, pass, render } = await startHarness();
	plc.setScanTime({ now: 7, longest: 12, shortest: 2 });
	plc2.running = false;
	runtime.link.disconnect(LINE_2);
	render(<DashboardScreen />);
	await pass(200);
	await press('Switch PLC');
	await press(/^Line 2/);
	expect(screen.getByText('Line 2')).toBeOnTheScreen();
	expect(screen.queryByText(/RUN|Longest 12/)).toBeNull();
	await pass(200);
	expectTiles('PLC state, STOP');
});
