import { makeRef } from '@plc/fatek';
import { first, SAMPLE } from '@plc/records/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { D, LINE_1, startHarness } from '#/testing/harness';
import { button, expectText } from '#/testing/on-screen';
import { ValueSheet } from './ValueSheet';

const field = () => screen.getByLabelText('New value');
const type = (text: string) => fireEvent.changeText(field(), text);

/** `values` are set on the PLC before the sheet opens. */
async function openSheet(
	props,
	values: Record<string, number> = {},
	{ confirmWrites = true, devices = SAMPLE.records.devices } = {},
) {
	const harness = await startHarness({ records: { devices } });
	await harness.runtime.savePreferences({ confirmWrites });
	for (const [label, value] of Object.entries(values))
		harness.plc.set(label, value);
	const onClose = jest.fn();
	harness.render(
		<ValueSheet
			target={harness.pin()}
			format="DEC"
			onClose={onClose}
			{...props}
		/>,
	);
	await harness.pass(1100);
	return { ...harness, onClose };
}

test('a write stays on the sheet as it was typed, and Put back undoes it', async () => {
	const onWritten = jest.fn();
	const { tap, plc, onClose, history } = await openSheet(
		{ register: D(7), onWritten },
		{ D7: 65486 },
	);
	expectText('SDEC -50');
	expectText('BIN 1111 1111 1100 1110');
	await tap('SDEC');
	type('−75');
	await tap('Save');
	expectText('hex FFCE');
	expectText('hex FFB5');
	await tap('Write -75 to D7');
	expectText('Line 1: D7 now reads -75. It was -50.');
	expectText('Lowest -75');
	expectText('Highest -50');
	expect(field()).toHaveDisplayValue('');
	expect(onWritten).toHaveBeenCalledWith('SDEC');

	await tap('Put back -50');
	expect(screen.queryByText(/no longer holds|has changed/)).toBeNull();
	await tap('Write -50 to D7');
	expect(plc.get('D7')).toBe(65486);
	expect(onClose).not.toHaveBeenCalled();
	expect((await history())[1]).toMatchObject({
		profileId: LINE_1.id,
		ref: D(7),
		format: 'SDEC',
		before: 65486,
		written: 65461,
	});
});

test('a tap on a bit edits the new value and sends nothing, even with confirmations off', async () => {
	const { tap, changesSent } = await openSheet(
		{ register: makeRef('R', 100) },
		{ R100: 0x0820 },
		{ confirmWrites: false },
	);
	await tap('R100.3, OFF', 'R100.11, ON');
	expect(field()).toHaveDisplayValue(String(0x0028));
	expect(button('R100.3, OFF')).toBeOnTheScreen();
	expect(changesSent()).toEqual([]);
});

test('a 32-bit write names both registers, and bits that are no FLOAT go into HEX', async () => {
	const { tap } = await openSheet(
		{ register: makeRef('D', 200, true), format: 'FLOAT' },
		{ 'D200:32': 0x3f800000 },
	);
	await tap('D200.31, OFF');
	expect(field()).toHaveDisplayValue('-1');
	await tap('D200.30, OFF');
	expect(field()).toHaveDisplayValue('FF800000');
	await tap('Save');
	expectText('This changes both D200 and D201.');
});

test('Reset is one step after Set, and Put back asks even with confirmations off', async () => {
	const { tap, plc, changesSent } = await openSheet(
		{ register: makeRef('Y', 5) },
		{},
		{ confirmWrites: false },
	);
	await tap('Set');
	expect(plc.get('Y5')).toBe(1);
	await tap('Reset', 'Put back ON');
	expect(plc.get('Y5')).toBe(0);
	expect(button('Set Y5')).toBeEnabled();
	expect(changesSent()).toHaveLength(2);
});

test('an outage withdraws the confirmation, keeps the typed value, and leaves a gap', async () => {
	const { tap, pass, module, changesSent } = await openSheet({
		register: D(7),
	});
	type('12');
	await tap('Save');
	module.silent = true;
	await pass(2500);
	expect(button('Write 12 to D7')).toBeDisabled();
	await pass(6000);
	expect(button('D7.0, —')).toBeDisabled();
	module.silent = false;
	await pass(6000);
	expect(button('Write 12 to D7')).toBeNull();
	expectText('Confirmation withdrawn');
	expectText(/shaded: no value/);
	expect(field()).toHaveDisplayValue('12');
	expect(button('Save')).toBeEnabled();
	expect(changesSent()).toEqual([]);
});

test('the first change under an open confirmation pauses its button, and a running counter can still be written', async () => {
	const { tap, pass, plc, changesSent } = await openSheet(
		{ register: D(7) },
		{ D7: 100 },
	);
	type('12');
	await tap('Save');
	async function countOn(ms: number) {
		plc.set('D7', plc.get('D7') + 1);
		await pass(ms);
	}
	await countOn(350);
	expectText('D7 on Line 1 changed from 100 to 101.');
	expect(button('Write 12 to D7')).toBeDisabled();
	await countOn(350);
	await countOn(350);
	await countOn(0);
	await tap('Write 12 to D7');
	expect(changesSent()).toEqual([]);
	await countOn(350);
	await countOn(0);
	await tap('Write 12 to D7');
	expect(plc.get('D7')).toBe(12);
});

test('an unknown outcome says what is there now, and that the write may still arrive', async () => {
	const { tap, pass, module } = await openSheet({ register: D(7) }, { D7: 4 });
	module.queueFault('47', { kind: 'dropSocket', applied: true });
	type('12');
	await tap('Save', 'Write 12 to D7');
	await pass(1000);
	expectText('Outcome unknown');
	expectText(/may still arrive\. D7 now reads 12\. It was 4\./);
	expect(field()).toHaveDisplayValue('12');
	expect(button('Put back 4')).toBeEnabled();
});

test('the keyboard takes the room of the last result, and gives it back', async () => {
	const { tap } = await openSheet({ register: D(7) });
	type('12');
	await tap('Save', 'Write 12 to D7');
	function typeWithKeyboard(text: string, isVisible: boolean) {
		jest.mocked(useKeyboardState).mockReturnValue(isVisible);
		type(text);
		return [screen.queryByText('Confirmed'), button('Put back 0')].map(Boolean);
	}
	expect(typeWithKeyboard('1', true)).toEqual([false, false]);
	expect(typeWithKeyboard('13', false)).toEqual([true, true]);
});

test('a forced point warns that a write will hold, and a PLC that hides forcing says so', async () => {
	const { plc, pass } = await openSheet({ register: makeRef('Y', 5) });
	expect(screen.queryByText('Forced')).toBeNull();
	plc.forcedPoints.add('Y5');
	await pass(2100);
	expectText('Forced');
	expectText(/What you write will hold/);
	plc.refusedCommands.add('43');
	await pass(2100);
	expectText(/^Forcing cannot be seen/);
});

test('a timer shows Done while its contact is on', async () => {
	const { plc, pass } = await openSheet(
		{ register: makeRef('T', 5) },
		{ 'T5:done': 1 },
	);
	expectText('Done');
	plc.set('T5:done', 0);
	await pass(600);
	expect(screen.queryByText('Done')).toBeNull();
});

test.each([
	[makeRef('S', 20), /step relay/],
	[makeRef('R', 4047), /cut this app’s own link/],
	[makeRef('R', 4043, true), /cut this app’s own link/],
])('%j has its warning', async (register, warning) => {
	await openSheet({ register });
	expectText(warning);
});

test('a sensor shows its name and scaled value, and cannot be written', async () => {
	const sensor = {
		...first(SAMPLE.records.devices.filter((one) => one.kind === 'sensor')),
		name: 'Chiller',
		ref: D(7),
		scale: 0.1,
		offset: 0,
		decimals: 1,
		unit: '°C',
	};
	await openSheet(
		{ register: D(7), sensor },
		{ D7: 65486 },
		{ devices: [sensor] },
	);
	expectText('Chiller · D7');
	expectText('−5.0 °C');
	expect(screen.queryByLabelText('New value')).toBeNull();
	expect(button('D7.1, ON')).toBeDisabled();
});

test.each([
	['D', 3999, false],
	['T', 5, true],
	['C', 5, true],
	['R', 3904, true],
	['D', 4000, true],
] as const)(
	'with confirmations off, %s%d warns and asks: %s',
	async (kind, address, asks) => {
		const label = `${kind}${address}`;
		const { tap, plc, changesSent } = await openSheet(
			{ register: makeRef(kind, address) },
			{},
			{ confirmWrites: false },
		);
		type('7');
		await tap('Save');
		expect(!!screen.queryByText(`Take care with ${label}`)).toBe(asks);
		expect(changesSent()).toHaveLength(asks ? 0 : 1);
		if (asks) await tap(`Write 7 to ${label}`);
		expect(plc.get(label)).toBe(7);
	},
);
