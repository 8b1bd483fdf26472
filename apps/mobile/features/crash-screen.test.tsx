import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isBatchRunning } from '#/states/selectors';
import { store } from '#/states/store';
import { setAppState } from '#/testing/fake-app-state';
import { press } from '#/testing/press';
import { renderApp } from '#/testing/render-app';
import { installSamplePlant } from '#/testing/sample-plant';

let mockIsBroken = true;

jest.mock('./sites/SitesScreen', () => ({
	__esModule: true,
	default() {
		if (mockIsBroken) throw new Error('A screen broke.');
		return null;
	},
}));

test('a crash stops the running batch, says so, and can be left', async () => {
	const { module } = await installSamplePlant();
	renderApp('/more/batches');
	await press('Run Pulse D1');
	await press('Start batch');
	await screen.findByText('Step 2 of 3');

	// React reports every error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {});
	fireEvent.press(screen.getByRole('tab', { name: 'Sites' }));
	await screen.findByText(/batch has been stopped.*A screen broke\./);
	await waitFor(() => expect(isBatchRunning(store.getState())).toBe(false));

	mockIsBroken = false;
	await press('Try again');
	await screen.findByRole('tab', { name: 'Sites' });
	await screen.findByText(/Changes made: step 1\. Not made: step 3\./);
	expect(module.seen('47')).toHaveLength(1);
	await act(async () => setAppState('background'));
});
