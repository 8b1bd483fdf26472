import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses the button as soon as it is there and enabled. */
export const press = (name: string) =>
	waitFor(() =>
		fireEvent.press(screen.getByRole('button', { name, disabled: false })),
	);
