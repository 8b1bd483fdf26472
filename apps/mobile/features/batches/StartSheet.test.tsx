import { makeRef } from '@plc/fatek';
import { screen } from '@testing-library/react-native';
import { D, startHarness } from '#/testing/harness';
import { StartSheet } from './StartSheet';

test('it names the written points that are forced, for as long as they are', async () => {
	const { plc, pin, render, pass } = await startHarness();
	const refs = [makeRef('Y', 3), makeRef('M', 7), D(1), makeRef('Y', 3)];
	const steps = refs.map((ref) => ({ kind: 'write', ref, raw: 1 }) as const);
	plc.forcedPoints.add('Y3').add('Y4');
	render(
		<StartSheet
			plan={{ name: 'Flush', target: pin(), steps }}
			onClose={jest.fn()}
		/>,
	);
	await pass(100);
	expect(screen.getByText('Forced: Y3')).toBeOnTheScreen();
	expect(screen.getByText(/will hold/)).toBeOnTheScreen();

	plc.forcedPoints.clear();
	await pass(2000);
	expect(screen.queryByText(/Forced/)).toBeNull();
});
