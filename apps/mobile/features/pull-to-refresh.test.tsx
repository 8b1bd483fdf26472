import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { layOutLists } from '#/testing/lay-out-lists';
import { openTab, press } from '#/testing/press';
import { renderApp } from '#/testing/render-app';
import { installSamplePlant } from '#/testing/sample-plant';

const findChiller = (value: string) =>
	waitFor(() => {
		layOutLists();
		screen.getByLabelText(`Chiller, D10, ${value} °C`, { exact: false });
	});

const spinner = () => screen.UNSAFE_getByType(RefreshControl);

test('pulling a zone down reads it again, and spins until the PLC answers', async () => {
	const { plc, module } = await installSamplePlant();
	plc.set('D10', 41);
	renderApp();
	await openTab('Sites');
	await press(/^Bottling plant/, /^Filling hall/);
	await findChiller('4.1');
	expect(spinner().props.refreshing).toBe(false);

	plc.set('D10', 57);
	let wasSpinning = false;
	module.onRequest = () => (wasSpinning = spinner().props.refreshing);
	fireEvent(spinner(), 'refresh');
	await findChiller('5.7');
	expect(wasSpinning).toBe(true);
	await waitFor(() => expect(spinner().props.refreshing).toBe(false));
});
