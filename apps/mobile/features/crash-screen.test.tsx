import { screen, waitFor } from '@testing-library/react-native';
import { deviceRuntime } from '#/states/device-runtime';
import { isBatchRunning } from '#/states/selectors';
import { openTab, press } from '#/testing/press';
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
	renderApp();
	await openTab('More');
	await press('Batches', 'Run Pulse D1', 'Start batch');
	await screen.findByText('Step 2 of 3');

	// React reports every error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {});
	await openTab('Sites');
	await screen.findByText(/batch has been stopped.*A screen broke\./);
	await waitFor(() =>
		expect(isBatchRunning(deviceRuntime.store.getState())).toBe(false),
	);

	mockIsBroken = false;
	await press('Try again');
	await screen.findByLabelText('Sites');
	await screen.findByText(/Changes made: step 1\. Not made: step 3\./);
	expect(module.seen('47')).toHaveLength(1);
});
