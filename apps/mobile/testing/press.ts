import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layOutLists } from './lay-out-lists';

/** Presses each button in turn, as soon as it is there and enabled. */
export async function press(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names)
		await waitFor(() => {
			layOutLists();
			// A failed `getByRole` would print the whole app at every try.
			const button = screen.queryByRole('button', { name, disabled: false });
			if (!button) throw new Error(`No enabled button ${name}`);
			fireEvent.press(button);
		});
}

/** By label, because a tab's role differs between the platforms. */
export const openTab = async (name: string) =>
	fireEvent.press(await screen.findByLabelText(name));
