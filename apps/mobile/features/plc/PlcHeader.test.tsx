import { encodeFrame } from '@plc/fatek';
import { activateProfile } from '@plc/records';
import { act, screen } from '@testing-library/react-native';
import { LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { PlcHeader } from './PlcHeader';

const expectText = (...texts: (string | RegExp)[]) =>
	texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

test('it names the PLC, and follows its state and faults', async () => {
	const { plc, pass, render } = await startHarness();
	render(<PlcHeader target={LINE_1} />);
	expectText('Connecting');
	expect(screen.queryByText(/RUN|STOP/)).toBeNull();
	await pass(100);
	expectText(
		'Line 1',
		`${LINE_1.host}:${LINE_1.port} · station 1`,
		'Online',
		'RUN',
	);

	plc.running = false;
	plc.flags.ladderChecksumError = plc.flags.watchdogError = true;
	await pass(1000);
	expectText('STOP', 'Ladder checksum error · Watchdog error');
	expect(screen.queryByText(/Last reply/)).toBeNull();
});

test('a PLC that falls silent is marked, and is back within 5 s of answering', async () => {
	const { module, pass, render } = await startHarness();
	render(<PlcHeader target={LINE_1} />);
	await pass(100);
	module.silent = true;
	await pass(4000);
	expectText('RUN (stale)', 'Last reply 3 s ago');
	await pass(6000);
	expectText('Offline', /no reply in time\. Check the PLC’s power/);
	expect(screen.queryByText(/RUN/)).toBeNull();

	module.silent = false;
	await pass(5000);
	expectText('Online', 'RUN');
});

test('the station number is blamed only if the station never answered', async () => {
	const { pass, render } = await startHarness();
	render(<PlcHeader target={{ ...LINE_1, station: 9 }} />);
	await pass(15_000);
	expectText('Offline', /Check the station number/);
});

test('it says when another client shares the module', async () => {
	const { module, pass, render } = await startHarness();
	module.routing = 'everyone';
	const frame = encodeFrame({ station: 1, code: '46', body: '01R00000' });
	module.addClient({ frame, everyMs: 300 });
	render(<PlcHeader target={LINE_1} />);
	await pass(5000);
	expectText('Shared connection', 'RUN');
});

test('once a pinned target no longer stands, its address is not read or shown as live', async () => {
	const { runtime, module, pass, pin, render } = await startHarness();
	render(<PlcHeader target={pin()} />);
	await pass(100);
	expectText('RUN');
	await act(() =>
		runtime.saveRecords((all) => activateProfile(all, LINE_2.id)),
	);
	const requests = module.log.length;
	await pass(3000);
	expect(screen.queryByText(/RUN|Online/)).toBeNull();
	expect(module.log).toHaveLength(requests);
});
