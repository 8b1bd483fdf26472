import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '#/testing/fake-app-state';
import { openTab, press } from '#/testing/press';
import { renderApp } from '#/testing/render-app';
import { installSamplePlant } from '#/testing/sample-plant';

const mockLocks = new Set<string>();

jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
	activate: async (tag: string) => mockLocks.add(tag),
	deactivate: async (tag: string) => mockLocks.delete(tag),
}));

test('the screen stays on for as long as a batch runs', async () => {
	await installSamplePlant();
	renderApp();
	await openTab('More');
	await press('Batches', 'Run Pulse D1');
	expect(mockLocks.size).toBe(0);
	await press('Start batch');
	await screen.findByText('Step 2 of 3');
	expect(mockLocks.size).toBe(1);

	// iOS is `inactive` under a notification, which must not end the run.
	await act(async () => setAppState('inactive'));
	await act(async () => setAppState('active'));
	expect(mockLocks.size).toBe(1);

	await press('Stop batch');
	await screen.findByText('Stopped by you');
	await waitFor(() => expect(mockLocks.size).toBe(0));
});
