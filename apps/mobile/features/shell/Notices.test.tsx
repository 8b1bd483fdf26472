import { act, screen } from '@testing-library/react-native';
import { startHarness } from '#/testing/harness';
import { trackModal } from '#/ui/modal-sequence';
import { Notices } from './Notices';

it('drops a success when a sheet opens, and keeps an error', async () => {
	const { render, runtime } = await startHarness();
	runtime.notify({ tone: 'danger', title: 'Outcome unknown' });
	runtime.notify({ tone: 'ok', title: 'D5 now reads 7' });
	await render(<Notices />);
	expect(screen.getByText('D5 now reads 7')).toBeOnTheScreen();

	act(() => trackModal()());
	expect(screen.queryByText('D5 now reads 7')).toBeNull();
	expect(screen.getByText('Outcome unknown')).toBeOnTheScreen();
});
