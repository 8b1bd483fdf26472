import { act, fireEvent, screen } from '@testing-library/react-native';
import { StartSheet } from '#/features/batches/StartSheet';
import { RunStopSheet } from '#/features/dashboard/RunStopSheet';
import { D, startHarness } from '#/testing/harness';
import { useChange } from './useChange';

test.each([
	{ kind: 'run', sent: 0, text: 'Run the PLC, on Line 1. Stopped by you.' },
	{ kind: 'stop', sent: 1, text: 'Line 1 now reads STOP.' },
] as const)(
	'closing the sheet of a pending $kind sends $sent',
	async ({ kind, sent, text }) => {
		const { module, plc, pass, pin, renderHook, changesSent, notices } =
			await startHarness();
		plc.running = kind === 'stop';
		const target = pin();
		const onConfirmed = jest.fn();
		const { result, unmount } = renderHook(() =>
			useChange(target, onConfirmed),
		);
		await pass(100);
		module.queueFault('40', { kind: 'delay', ms: 1000 });
		act(() => void result.current.send({ kind }));
		await pass(200);
		unmount();
		await pass(5000);
		expect(changesSent()).toHaveLength(sent);
		expect(notices()).toMatchObject([{ text }]);
		expect(onConfirmed).not.toHaveBeenCalled();
	},
);

type Pinned = Parameters<typeof useChange>[0];

const stopSheet = (target: Pinned) => (
	<RunStopSheet kind="stop" target={target} onClose={() => {}} />
);
const startSheet = (target: Pinned) => (
	<StartSheet
		plan={{
			name: 'Pulse',
			target,
			steps: [{ kind: 'write', ref: D(0), raw: 1 }],
		}}
		onClose={() => {}}
	/>
);
const button = (name: string) => screen.queryByRole('button', { name });

test.each([
	['Hold to stop Line 1', stopSheet],
	['Start batch', startSheet],
])(
	'"%s" is withdrawn by an outage, until the user asks again',
	async (name, sheet) => {
		const { module, pass, pin, render } = await startHarness();
		render(sheet(pin()));
		await pass(1000);
		expect(button(name)).toBeEnabled();

		module.silent = true;
		await pass(10_000);
		expect(button('Ask me again')).toBeDisabled();
		module.silent = false;
		await pass(5000);
		expect(button(name)).toBeNull();
		expect(screen.getByText('Confirmation withdrawn')).toBeOnTheScreen();

		fireEvent.press(screen.getByRole('button', { name: 'Ask me again' }));
		await pass(1000);
		expect(button(name)).toBeEnabled();
	},
);

test('a start sheet that opened on an unreachable PLC recovers by itself', async () => {
	const { module, pass, pin, render } = await startHarness();
	module.silent = true;
	render(startSheet(pin()));
	await pass(15_000);
	expect(button('Start batch')).toBeDisabled();
	module.silent = false;
	await pass(5000);
	expect(button('Start batch')).toBeEnabled();
});
