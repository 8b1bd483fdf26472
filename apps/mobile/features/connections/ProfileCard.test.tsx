import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useCollection } from '#/states/selectors';
import { LINE_1, startHarness } from '#/testing/harness';
import { ProfileCard } from './ProfileCard';

const Cards = () =>
	useCollection('profiles').map((profile) => (
		<ProfileCard key={profile.id} profile={profile} onDelete={() => {}} />
	));
const button = (name: string) => screen.queryByRole('button', { name });
const press = (name: string) =>
	act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('Test shows RUN or STOP, and does not pass a PLC with a fault', async () => {
	const { plc, pass, render, history } = await startHarness({
		records: { profiles: [LINE_1] },
	});
	render(<Cards />);
	await press('Test Line 1');
	await pass(200);
	expect(screen.getByText(/^Test passed · \d+ ms$/)).toBeOnTheScreen();
	expect(screen.getByText('RUN when tested')).toBeOnTheScreen();

	plc.running = false;
	plc.flags.ladderChecksumError = true;
	await press('Test Line 1');
	await pass(200);
	expect(screen.queryByText(/passed/)).toBeNull();
	for (const text of [
		/^Test found a fault · \d+ ms$/,
		'STOP when tested',
		'Ladder checksum error',
	])
		expect(screen.getByText(text)).toBeOnTheScreen();
	expect((await history())[0]?.summary).toBe(
		'Test the connection: STOP · Ladder checksum error',
	);
});

test('the active card does not offer Activate, but can end a Disconnect', async () => {
	const { runtime, render } = await startHarness();
	render(<Cards />);
	expect(button('Activate Line 1')).toBeNull();
	expect(button('Activate Line 2')).toBeEnabled();

	act(() => runtime.link.disconnect(LINE_1));
	await press('Connect Line 1');
	expect(button('Open Line 1')).toBeEnabled();
	expect(router.navigate).toHaveBeenCalledWith('/dashboard');
});
