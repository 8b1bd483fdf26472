import { deleteSite } from '@plc/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigation, usePreventRemove } from '#/testing/fake-router';
import { startHarness } from '#/testing/harness';
import { EditorScreen } from './EditorScreen';
import { removalOf } from './removal';

const leave = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openEditor() {
	leave.mockClear();
	const { render, pass, runtime } = await startHarness();
	const [site] = runtime.getRecordStore().records.sites;
	await render(
		<EditorScreen
			title="Site"
			form={{ submit() {}, isSaving: false, isDirty: true, error: null }}
			isSaved={false}
			leave={leave}
			removal={removalOf('sites', site, deleteSite)}
		>
			{null}
		</EditorScreen>,
	);
	await pass(1000);
	return { pass, site };
}

it('leaves only after its Discard dialog has closed', async () => {
	const { pass } = await openEditor();
	const action = { type: 'GO_BACK' };
	act(() => usePreventRemove.mock.lastCall[1]({ data: { action } }));
	press('Discard changes');
	await pass(10);
	expect(screen.queryByText('Discard your changes?')).toBeNull();
	expect(navigation.dispatch).not.toHaveBeenCalled();

	await pass(150);
	expect(navigation.dispatch.mock.calls).toEqual([[action]]);
	expect(leave).not.toHaveBeenCalled();
});

it('leaves only after its Delete dialog has closed', async () => {
	const { pass, site } = await openEditor();
	press(`Delete ${site.name}`);
	await pass(150);
	press('Delete site');
	await pass(10);
	expect(screen.queryByText(`Delete ${site.name}?`)).toBeNull();
	expect(leave).not.toHaveBeenCalled();

	await pass(150);
	expect(leave).toHaveBeenCalledTimes(1);
});
