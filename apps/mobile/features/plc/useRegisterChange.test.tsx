import { act } from '@testing-library/react-native';
import { D, startHarness } from '#/testing/harness';
import { useRegisterChange, type WriteChange } from './useRegisterChange';

const WRITE: WriteChange = { kind: 'write', ref: D(0), raw: 101 };

/** A sheet that shows D0 = 100, at the confirmation of 101. */
async function openConfirmation() {
	const harness = await startHarness();
	harness.plc.set('D0', 100);
	const target = harness.pin();
	const { result, unmount } = harness.renderHook(() =>
		useRegisterChange(target, D(0)),
	);
	await harness.pass(100);
	act(() => result.current.ask(WRITE));
	const confirm = () => act(() => result.current.confirm());
	return { ...harness, sheet: result, close: unmount, confirm };
}

test('a write is pending until it ends, is sent once, and its outcome names the PLC', async () => {
	const { sheet, confirm, pass, plc, changesSent } = await openConfirmation();
	expect(sheet.current.warning).toBeNull();
	confirm();
	confirm();
	expect(sheet.current.isSending).toBe(true);
	await pass(300);
	expect(sheet.current).toMatchObject({
		isSending: false,
		warning: null,
		outcome: { tone: 'ok', text: 'Line 1: D0 now reads 101. It was 100.' },
	});
	expect(plc.get('D0')).toBe(101);
	expect(changesSent()).toHaveLength(1);

	act(() => sheet.current.ask({ ...WRITE, raw: 100 }));
	expect(sheet.current).toMatchObject({
		canConfirm: true,
		outcome: null,
		warning: null,
	});
});

test('the confirmation says how the value has changed since the sheet opened', async () => {
	const { sheet, confirm, pass, plc } = await openConfirmation();
	plc.set('D0', 5000);
	await pass(1000);
	expect(sheet.current.warning?.text).toBe(
		'D0 on Line 1 changed from 100 to 5000.',
	);
	confirm();
	await pass(300);
	expect(plc.get('D0')).toBe(101);
});

test('a value that changes just before the tap is asked about once more, and only once', async () => {
	const { sheet, confirm, pass, plc, changesSent, history } =
		await openConfirmation();
	plc.set('D0', 5000);
	confirm();
	await pass(300);
	expect(changesSent()).toEqual([]);
	expect(sheet.current).toMatchObject({
		asked: WRITE,
		canConfirm: true,
		outcome: null,
	});
	expect(sheet.current.warning?.text).toMatch(
		/from 100 to 5000\. Nothing was sent to Line 1/,
	);

	plc.set('D0', 5001);
	confirm();
	await pass(300);
	expect(plc.get('D0')).toBe(101);
	expect(await history()).toMatchObject([
		{ outcome: 'confirmed', before: 5001 },
	]);
});

test('a stale value disables the confirmation, and going offline withdraws it for good', async () => {
	const { sheet, confirm, pass, module, changesSent } =
		await openConfirmation();
	module.silent = true;
	await pass(3200);
	expect(sheet.current).toMatchObject({
		asked: WRITE,
		canConfirm: false,
		warning: { title: 'The current value is stale' },
	});
	confirm();
	expect(sheet.current.isSending).toBe(false);

	await pass(7000);
	module.silent = false;
	await pass(6000);
	expect(sheet.current).toMatchObject({
		reading: { state: 'live' },
		block: null,
		asked: null,
		warning: { title: 'Confirmation withdrawn' },
	});
	confirm();
	await pass(300);
	expect(changesSent()).toEqual([]);

	act(() => sheet.current.ask(WRITE));
	expect(sheet.current).toMatchObject({ canConfirm: true, warning: null });
});

test('closing the sheet drops a write that has not left, and says so', async () => {
	const { confirm, close, pass, module, changesSent, notices } =
		await openConfirmation();
	module.chooseFault = () => ({ kind: 'delay', ms: 1000 });
	confirm();
	await pass(200);
	close();
	await pass(5000);
	expect(changesSent()).toEqual([]);
	expect(notices()).toMatchObject([
		{ title: 'Not sent', text: 'Write 101 to D0, on Line 1. Stopped by you.' },
	]);
});
